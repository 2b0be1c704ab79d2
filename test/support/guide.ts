import { municipalitiesWithPostcode, placeIn } from '@/shared/domain/address';

export function contextAt(postcode, language = 'en') {
  const [municipality] = municipalitiesWithPostcode(postcode);
  return { place: placeIn(municipality, postcode), language };
}
