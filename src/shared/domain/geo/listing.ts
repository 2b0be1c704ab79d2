import { DROP_POINT_TYPE_NAMES, type DropPoint, type DropPointType } from './drop-point';
import type { Position } from './position';
import { readableName } from './readable-name';

const FACILITIES = {
  // No source says what a park takes, so these are the streams that nearly every park does.
  park: {
    type: 'park',
    streams: [
      'bulky',
      'garden',
      'rubble',
      'hazardous',
      'electronics',
      'batteries',
      'paper',
      'glass',
      'textile',
      'park',
    ],
  },
  'glass-bank': { type: 'glass', streams: ['glass'] },
  'textile-container': { type: 'textile', streams: ['textile'] },
  'battery-box': { type: 'collection', streams: ['batteries'] },
  'appliance-box': { type: 'collection', streams: ['electronics'], only: ['small-appliances'] },
  'lamp-box': { type: 'collection', streams: ['electronics'], only: ['lamps'] },
  'oil-box': { type: 'collection', streams: ['park'], only: ['frying-oil'] },
  'reuse-shop': { type: 'collection', streams: ['reuse', 'electronics'] },
} satisfies Record<string, Pick<DropPoint, 'type' | 'streams' | 'only'>>;

/** What stands at a drop point, which settles its type and its streams. */
export type Facility = keyof typeof FACILITIES;

/** A place as a publisher lists it. */
export interface Listing extends Position, Partial<Pick<DropPoint, 'name' | 'names'>> {
  id: string;
  street?: string;
  houseNumber?: string;
  postcode?: string;
  city?: string;
}

export function typeOfFacility(facility: Facility): DropPointType {
  return FACILITIES[facility].type;
}

function addressLine(...parts: (string | undefined)[]): string | undefined {
  return (
    parts
      .map((part = '') => readableName(part))
      .join(' ')
      .trim() || undefined
  );
}

export function dropPointAt(listing: Listing, facility: Facility): DropPoint {
  const { id, lat, lng, name = '', names } = listing;
  const street = listing.street ? addressLine(listing.street, listing.houseNumber) : undefined;
  const town = addressLine(listing.postcode, listing.city);
  const point = {
    id: `${facility}:${id}`,
    ...FACILITIES[facility],
    lat,
    lng,
    street,
    town,
    hours: null,
  };

  // Some publishers give a container's serial number as its name.
  const plainName = /[a-z]{2}/i.test(name) ? readableName(name) : street;
  if (plainName && !names) return { ...point, name: plainName };

  const { nl, fr, en } = names ?? DROP_POINT_TYPE_NAMES[point.type];
  const readable = { nl: readableName(nl), fr: readableName(fr), en: readableName(en) };
  return { ...point, name: readable.nl, names: readable };
}
