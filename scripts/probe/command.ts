import { parseArgs } from 'node:util';

import type { HttpClient } from '@/shared/services/http';

const TEXT = { type: 'string' } as const;

const OPTIONS = {
  origin: TEXT,
  now: TEXT,
  postcode: TEXT,
  street: TEXT,
  number: TEXT,
  language: TEXT,
};

interface Arguments {
  options: Partial<Record<keyof typeof OPTIONS, string>>;
  files: string[];
}

export interface Probe extends Arguments {
  http: HttpClient;
  now: Date;
  /** Prints one line of JSON. */
  print: (result: object) => void;
}

export function readCommandLine(): Arguments & { name: string } {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [name = '', ...files] = positionals;
  return { name, options: values, files };
}
