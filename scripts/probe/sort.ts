import { createInterface } from 'node:readline';

import { z } from 'zod';

import { searchGuide } from '@/shared/domain/sorting';

import type { Probe } from './command';
import { concerning } from './failure';
import { languageSchema, placeSchema, readFields } from './input';

const questionSchema = z.object(
  { query: z.string('must be text'), postcode: placeSchema, language: languageSchema },
  'expected an object with "query", "postcode" and "language"',
);

const NO_RULE = { itemName: null, streamId: null, category: null, note: null };

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch (cause) {
    throw new Error('not valid JSON; each line must hold one whole object', { cause });
  }
}

function answer(line: string): object {
  const { query, postcode: place, language } = readFields(questionSchema, parseLine(line));
  const { verdict, rules } = searchGuide(query, { place, language });
  return { query, verdict, ...(rules[0] ?? NO_RULE) };
}

export async function sort({ print }: Probe): Promise<void> {
  let lineNumber = 0;
  for await (const text of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    // Trimming also removes a byte order mark.
    const line = text.trim();
    if (line) await concerning(`Line ${lineNumber}`, () => print(answer(line)));
  }
}
