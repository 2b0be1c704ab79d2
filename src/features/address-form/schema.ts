import { z } from 'zod';

import { houseNumberSchema, postcodeSchema, type Street } from '@/shared/domain/address';

export const addressFormSchema = z.object({
  postcode: postcodeSchema,
  /** The postcode that the answers below were given for. */
  confirmedPostcode: z.string(),
  municipalityId: z.string(),
  streetQuery: z.string(),
  street: z.custom<Street>().nullable(),
  houseNumber: houseNumberSchema,
});

export type AddressFormValues = z.infer<typeof addressFormSchema>;
