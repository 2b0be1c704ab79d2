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

const STREET_THEN_NUMBER =
  /^(.*?\D)[\s,]+(\d{1,4} ?[a-z]?(?:[\s,/-]*(?:bus|bte|bo[iî]te|box|b|\/)\.? ?\w*)?)$/i;

/** People often type the house number after the street, as on an envelope. */
export function splitStreetLine(typed: string): { street: string; houseNumber?: string } {
  const line = typed.trim();
  const [, street = line, houseNumber] = STREET_THEN_NUMBER.exec(line) ?? [];
  return { street, houseNumber };
}
