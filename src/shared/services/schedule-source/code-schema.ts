import { z } from 'zod';

/** An id, postcode or house number, which a service may send as a number or as text. */
export const codeSchema = z.union([z.string().trim(), z.number().transform(String)]);
