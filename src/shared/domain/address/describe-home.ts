import type { Language } from '../text';
import { hasStreet, type Home } from './address';
import { localName } from './local-name';
import { getMunicipality } from './municipality';

export function describeHome(home: Home, language: Language): string {
  const town = `${home.postcode} ${localName(getMunicipality(home.municipalityId), language)}`;
  return hasStreet(home) ? `${home.streetName} ${home.houseNumber}, ${town}` : town;
}
