import { z } from 'zod';

import institutionalPostcodes from '@/shared/data/institutional-postcodes.json';

import { foldText } from '../text';
import { municipalitiesWithPostcode } from './municipality';

/** The schemas below report these as their messages; each interface words them itself. */
export type AddressInputProblem =
  'postcodeMalformed' | 'postcodeInstitutional' | 'postcodeUnknown' | 'houseNumberMalformed';

const stopWith = (error: AddressInputProblem): { error: string; abort: true } => ({
  error,
  abort: true,
});

/** Reads `9000`, `B-9000`, `BE 9 000` and `9000 Gent` alike. */
export const postcodeSchema = z
  .string()
  .overwrite((typed) =>
    foldText(typed)
      .replaceAll(' ', '')
      .replace(/^(?:be?)?(\d{4})[a-z]*$/, '$1'),
  )
  .regex(/^[1-9]\d{3}$/, stopWith('postcodeMalformed'))
  .refine((code) => !institutionalPostcodes.includes(code), stopWith('postcodeInstitutional'))
  .refine((code) => municipalitiesWithPostcode(code).length > 0, stopWith('postcodeUnknown'));

// The letter belongs to the house unless it starts a word ("bus") or is the "b" of "b 3" (box 3).
const HOUSE_NUMBER =
  /^(?:n[a-z]* ?)?0*([1-9]\d{0,3})(?!\d)(?:([a-z])\b| ?(?!b ?\d)([a-z])(?![a-z]))?/;

/** Reads `12A bus 3`, `nr. 12 a` and `12a/3` as `12A`: a box number never changes the round. */
export const houseNumberSchema = z
  .string()
  .overwrite((typed) => HOUSE_NUMBER.exec(foldText(typed))?.slice(1).join('').toUpperCase() ?? '')
  .min(1, stopWith('houseNumberMalformed'));

const POSTCODE_AND_TOWN =
  /(?:,\s*|\s+)(?:be?-)?[1-9]\d{3}\s+(?!(?:bus|bte|bo[iî]te|box)\b)[^\d\s/]\D+$/i;
const STREET_THEN_NUMBER =
  /^(.{2,}?[^\d\s,])[\s,]*(?:\bn[ro°]\.? ?)?(\d{1,4} ?[a-z]?(?:[\s,-]*(?:\/|-\d|(?:bus|bis|bte|bo[iî]te|box|ap[pt]|b)(?![a-zà-ÿ])).*)?)[\s,.]*$/i;
// French names have two words or more, unlike "11 Novemberlaan".
const NUMBER_THEN_STREET = /^(\d{1,4}[a-z]?)[\s,]+([^\d\s,]+\s.+)$/i;

/** People often type the house number with the street, as on an envelope. */
export function splitStreetLine(typed: string): { street: string; houseNumber?: string } {
  const line = typed.trim().replace(POSTCODE_AND_TOWN, '');
  const [, streetBefore, numberAfter] = STREET_THEN_NUMBER.exec(line) ?? [];
  if (streetBefore) return { street: streetBefore, houseNumber: numberAfter };
  const [, houseNumber, street = line] = NUMBER_THEN_STREET.exec(line) ?? [];
  return { street, houseNumber };
}

const numbersIn = (text = ''): string[] => text.match(/\d+/g) ?? [];

/** The house number on a typed line, unless it was the 11 of "Rue du 11 Novembre". */
export function houseNumberOnLine(typed: string, streetName: string): string | undefined {
  const { street, houseNumber } = splitStreetLine(typed);
  const [digits = ''] = numbersIn(houseNumber);
  const partOfName = numbersIn(streetName).includes(digits) && !numbersIn(street).includes(digits);
  return partOfName ? undefined : houseNumber;
}
