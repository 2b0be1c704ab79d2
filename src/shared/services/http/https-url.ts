import { z } from 'zod';

import { ServiceError } from '../service-error';

export const httpsUrlSchema = z.url({ protocol: /^https$/ });

export function httpsUrl(text: string): URL {
  if (httpsUrlSchema.safeParse(text).success) return new URL(text);
  throw new ServiceError('misconfigured', `Refused "${text}": only https URLs are allowed`);
}
