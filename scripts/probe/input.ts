import { z } from 'zod';

import {
  type AddressInputProblem,
  municipalitiesWithPostcode,
  placeIn,
  postcodeSchema,
} from '@/shared/domain/address';
import { LANGUAGES } from '@/shared/domain/text';

const ADDRESS_PROBLEMS: Partial<Record<string, string>> = {
  postcodeMalformed: 'must be four digits, from 1000 to 9999',
  postcodeInstitutional: 'belongs to an institution, not to homes',
  postcodeUnknown: 'is not a Belgian postcode',
  houseNumberMalformed: 'is not a house number such as 12 or 12A',
} satisfies Record<AddressInputProblem, string>;

/** A postcode that municipalities share stands for the main one. */
export const placeSchema = z.coerce
  .string()
  .pipe(postcodeSchema)
  .transform((postcode) => placeIn(municipalitiesWithPostcode(postcode)[0]!, postcode));

export const languageSchema = z.coerce
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.enum(LANGUAGES, `must be one of ${LANGUAGES.join(', ')}`))
  .default('en');

/** Throws an error that names each wrong field and its value. */
export function readFields<Fields>(schema: z.ZodType<Fields>, given: unknown, prefix = ''): Fields {
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path: [field], message }) => {
    if (typeof field !== 'string') return message;
    const value = JSON.stringify((given as Record<string, unknown>)[field]);
    const problem = value ? `${value} ${ADDRESS_PROBLEMS[message] ?? message}` : 'is missing';
    return `${prefix}${field} ${problem}`;
  });
  throw new Error(problems.join('; '));
}

export function readOptions<Shape extends z.ZodRawShape>(
  shape: Shape,
  options: object,
): z.output<z.ZodObject<Shape>> {
  return readFields(z.object(shape), options, '--');
}
