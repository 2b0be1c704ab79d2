import { z } from 'zod';

import type { Listing, Position } from '@/shared/domain/geo';

/** Under lower-case names, since publishers differ in that too. */
export type Properties = ReadonlyMap<string, unknown>;

export const propertiesSchema = z
  .record(z.string(), z.unknown())
  .catch({})
  .transform(
    (record): Properties =>
      new Map(Object.entries(record).map(([name, value]) => [name.toLowerCase(), value])),
  );

export const geoJsonPointSchema = z
  .object({ coordinates: z.tuple([z.number(), z.number()], z.unknown()) })
  .transform(({ coordinates: [lng, lat] }): Position => ({ lat, lng }));

function firstText(properties: Properties, ...names: string[]): string | undefined {
  return names
    .map((name) => properties.get(name))
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .map((value) => String(value).trim())
    .find(Boolean);
}

/** Finds a name and an address under the usual property names, none of which need be there. */
export function nameAndAddress(properties: Properties): Omit<Listing, 'id' | 'lat' | 'lng'> {
  const text = (...names: string[]): string | undefined => firstText(properties, ...names);
  const streetWithNumber = text('address', 'adresse', 'adres', 'address_fr', 'adresse_fr');
  return {
    name: text('name', 'naam', 'nom', 'denomination', 'name_fr', 'nom_fr'),
    street: streetWithNumber ?? text('street', 'straatnaam', 'straat', 'rue', 'locations_street1'),
    houseNumber: streetWithNumber
      ? undefined
      : text('housenumber', 'huisnummer', 'numero', 'n_rue', 'locations_housenumber'),
    postcode: text(
      'zipcode',
      'postcode',
      'postalcode',
      'code_postal',
      'cp',
      'locations_postalcode',
    ),
    city: text(
      'city',
      'gemeente',
      'localite',
      'ville',
      'commune',
      'municipality_fr',
      'locations_city',
    ),
  };
}
