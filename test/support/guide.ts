import {
  ASSOCIATIONS,
  MUNICIPALITIES,
  municipalitiesWithPostcode,
  placeIn,
} from '@/shared/domain/address';

export function contextAt(postcode, language = 'en') {
  const [municipality] = municipalitiesWithPostcode(postcode);
  return { place: placeIn(municipality, postcode), language };
}

/** One household for each of the waste bodies. */
export const EVERY_BODY = ASSOCIATIONS.map(({ id }) => {
  const municipality = MUNICIPALITIES.find(({ associationId }) => associationId === id);
  const place = {
    postcode: municipality.postcodes[0],
    municipalityId: municipality.id,
    associationId: id,
  };
  return { place, language: 'en' };
});
