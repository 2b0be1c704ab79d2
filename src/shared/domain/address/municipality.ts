import municipalities from '@/shared/data/municipalities.json';

import type { Place } from './address';
import type { LocallyNamed } from './local-name';

export interface Municipality extends LocallyNamed {
  /** The NIS code. */
  id: string;
  postcodes: string[];
  associationId: string;
  lat: number;
  lng: number;
  /** Postcodes that mostly belong to a neighbour. */
  partialPostcodes?: string[];
  /** Postcodes that kept their own association through a merger. */
  postcodeAssociations?: { postcode: string; associationId: string }[];
  /** Set where the sources leave the municipality's association in doubt. */
  otherLikelyAssociationId?: string;
}

export const MUNICIPALITIES: readonly Municipality[] = municipalities;

export function getMunicipality(id: string): Municipality {
  const municipality = MUNICIPALITIES.find((candidate) => candidate.id === id);
  if (!municipality) throw new Error(`Unknown municipality: ${id}`);
  return municipality;
}

/** The municipalities that use a postcode, the main one first. */
export function municipalitiesWithPostcode(postcode: string): Municipality[] {
  const rank = ({ partialPostcodes }: Municipality): number =>
    partialPostcodes?.includes(postcode) ? 1 : 0;
  return MUNICIPALITIES.filter(({ postcodes }) => postcodes.includes(postcode)).sort(
    (first, second) => rank(first) - rank(second),
  );
}

export function placeIn(municipality: Municipality, postcode: string): Place {
  const { associationId } =
    municipality.postcodeAssociations?.find((own) => own.postcode === postcode) ?? municipality;
  return { postcode, municipalityId: municipality.id, associationId };
}

/** More than one where a merger or an unclear source leaves the association in doubt. */
export function likelyAssociationIds(municipality: Municipality): string[] {
  const { associationId, postcodeAssociations = [], otherLikelyAssociationId } = municipality;
  return [
    associationId,
    ...postcodeAssociations.map((own) => own.associationId),
    ...(otherLikelyAssociationId ? [otherLikelyAssociationId] : []),
  ];
}
