import { z } from 'zod';

import type { StreamId } from '@/shared/domain/streams';

import { recycleTextSchema } from '../../recycle';
import { kindNamed, type RoundKind, streamNamed } from '../round-name';

// Unlike a fraction's own id and name, its logo id is the same all over the country.
const LOGO_ID_PREFIX = '5d610b86162c063cc0400';

const LOGOS: [StreamId, string[]][] = [
  ['pmd', ['125', '126']],
  ['paper', ['123', '124']],
  ['residual', ['112', '133']],
  ['organic', ['108', '111']],
  ['garden', ['107', '127', '128']],
  ['glass', ['110']],
  ['textile', ['131']],
  ['christmas-tree', ['102']],
  ['bulky', ['116', '117']],
  ['batteries', ['101']],
  ['hazardous', ['114', '115']],
  ['reuse', ['129']],
  // Scrap metal has no stream of its own.
  ['other', ['105', '122']],
];

const ON_REQUEST_LOGOS = ['117', '128'];

// A plain wheelie bin: residual waste, unless the name says otherwise.
const CONTAINER_LOGO = '609a4b94e85d9b1e58b530e8';

/** Never fails: a round whose fraction is unreadable is still a truck that comes. */
export const fractionSchema = z
  .object({
    name: recycleTextSchema.optional().catch(undefined),
    logo: z.object({ id: z.string() }).optional().catch(undefined),
  })
  .catch({});

export function kindOfFraction({ name, logo }: z.infer<typeof fractionSchema>): RoundKind {
  const code = logo?.id.replace(LOGO_ID_PREFIX, '') ?? '';
  const streamId =
    code === CONTAINER_LOGO
      ? (streamNamed(name) ?? 'residual')
      : LOGOS.find(([, codes]) => codes.includes(code))?.[0];
  return {
    ...kindNamed(name, streamId),
    ...(ON_REQUEST_LOGOS.includes(code) && { onRequest: true }),
  };
}
