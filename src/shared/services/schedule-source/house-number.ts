import { ServiceError } from '../service-error';

export function splitHouseNumber(houseNumber: string): { digits: string; letter: string } {
  const [, digits, letter = ''] = /^(\d+)([A-Z]?)/.exec(houseNumber) ?? [];
  if (!digits) throw new ServiceError('number-not-found', 'The house number has no digits');
  return { digits, letter };
}
