import type { ZodType } from 'zod';

import { ServiceError } from '../service-error';

function parseJson(text: string, sender: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new ServiceError('bad-reply', `${sender} did not answer with JSON`, { cause });
  }
}

export function readJson<Reply>(text: string, schema: ZodType<Reply>, sender: string): Reply {
  const result = schema.safeParse(parseJson(text, sender));
  if (result.success) return result.data;

  const [problem] = result.error.issues.map(
    ({ path, message }) => `${['reply', ...path].join('.')}: ${message}`,
  );
  throw new ServiceError('bad-reply', `${sender} sent an unexpected reply (${problem})`, {
    cause: result.error,
  });
}
