/** Where a household lives, as far as sorting rules and the map need to know. */
export interface Place {
  postcode: string;
  municipalityId: string;
  associationId: string;
}

/** A street as a calendar service lists it. Its ids can expire, so the name is kept too. */
export interface Street {
  id: string;
  name: string;
  /** The service's own id for the postcode or municipality that lists the street. */
  areaId: string;
}

export interface Address extends Place {
  streetId: string;
  streetName: string;
  areaId: string;
  /** Digits and an optional letter, such as `12A`; never the box number. */
  houseNumber: string;
}

/** The street is optional: without one there is no calendar, but the rest works. */
export type Home = Place | Address;

export function hasStreet<Given extends Home>(home: Given): home is Given & Address {
  return 'streetId' in home;
}

export function isSamePlace(first: Place, second: Place): boolean {
  return first.postcode === second.postcode && first.municipalityId === second.municipalityId;
}
