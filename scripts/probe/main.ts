import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { createHttpClient } from '@/shared/services/http/axios-client';
import { userAgentFor } from '@/shared/services/http/user-agent';

import { calendar } from './calendar';
import { readCommandLine } from './command';
import { describeFailure } from './failure';
import { readOptions } from './input';
import { photo } from './photo';
import { points } from './points';
import { sort } from './sort';
import { version } from '../../package.json';

const COMMANDS = new Map(Object.entries({ calendar, sort, photo, points }));

const USAGE = `Usage: npm run -s probe -- COMMAND [--origin URL] [--now ISO]
  calendar --postcode 9000 --street Veldstraat --number 12A
  sort < lines of {"query", "postcode", "language"}
  photo --postcode 9000 [--language nl] FILE.jpg...
  points --postcode 2000`;

const nowSchema = z
  .string()
  .transform((text) => parseISO(text))
  .pipe(z.date('is not an ISO instant such as 2027-03-01T10:00:00Z'))
  .default(() => new Date());

async function main(): Promise<void> {
  const { name, options, files } = readCommandLine();
  const command = COMMANDS.get(name);
  if (!command) throw new Error(USAGE);

  const userAgent = userAgentFor(version, process.env.EXPO_PUBLIC_CONTACT);
  await command({
    options,
    files,
    ...readOptions({ now: nowSchema }, options),
    http: createHttpClient({ userAgent, origin: options.origin }),
    print: (result) => console.log(JSON.stringify(result)),
  });
}

main().catch((error: unknown) => {
  console.error(describeFailure(error));
  process.exitCode = 1;
});
