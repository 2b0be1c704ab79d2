import { z } from 'zod';

/** For a `salvage` schema: a list that keeps its valid items and drops the others. */
export function readableItems<Item>(schema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(schema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null))
    .catch([]);
}
