import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { isBag } from '@/shared/domain/search';
import { searchGuide } from '@/shared/domain/sorting';

import { contextAt } from '../support/guide';

const HAZARD_STREAM_IDS = ['hazardous', 'batteries', 'electronics', 'medicine', 'specialist'];

export const BATCHES = readdirSync(__dirname).filter((name) => name.endsWith('.tsv'));

function answer(line) {
  const [language, postcode, query, streams] = line.split('\t');
  const expected = streams.split('|');
  const { verdict, rules } = searchGuide(query, contextAt(postcode, language));
  const { id, streamId } = rules[0] ?? {};
  return { query, postcode, expected, verdict, id, streamId };
}

/** A batch is model-labelled; a query lists several streams where the rules allow each. */
export function scoreBatch(name) {
  const [, ...lines] = readFileSync(join(__dirname, name), 'utf8').trim().split(/\r?\n/);
  const answers = lines.map(answer);
  const wrong = answers.filter(({ expected, streamId }) => !expected.includes(streamId));
  return {
    answers,
    wrong,
    sure: answers.filter(({ verdict }) => verdict === 'sure'),
    sureButWrong: wrong.filter(({ verdict }) => verdict === 'sure'),
    hazardToBag: wrong.filter(
      ({ expected, streamId }) =>
        expected.every((id) => HAZARD_STREAM_IDS.includes(id)) && isBag(streamId),
    ),
  };
}
