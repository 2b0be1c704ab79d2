import { z } from 'zod';

import type { PutOutWindow } from '@/shared/domain/schedule';
import type { StreamId } from '@/shared/domain/streams';

export interface CollectionDay {
  streamIds: StreamId[];
  putOut: PutOutWindow;
}

/** Sunday first, as `getDay` counts. A day without a round is null. */
export type WeeklyPattern = (CollectionDay | null)[];

export const MORNING_WINDOW: PutOutWindow = { day: 'same-day', from: '05:00', until: '12:00' };
const EVE_WINDOW: PutOutWindow = { day: 'day-before', from: '18:00', until: '24:00' };

const STREAM_BY_BAG: Partial<Record<string, StreamId>> = {
  WIT: 'residual',
  BLAUW: 'pmd',
  GEEL: 'paper',
  VOEDINGSAFVAL: 'organic',
  ORANJE: 'organic',
  GROEN: 'garden',
};

const SENTENCE =
  /^(\w+), Zet je zakken ([A-Z, ]+) buiten tussen ([\d:]{5}) en ([\d:]{5})(?:\. Je zakken worden opgehaald vanaf ([\d:]{5}))?\.?$/;

const isClockTime = (text: string): boolean => z.iso.time().safeParse(text).success;

function readWindow(from: string, until: string, collectedFrom?: string): PutOutWindow | undefined {
  if (collectedFrom === undefined) {
    return [EVE_WINDOW, MORNING_WINDOW].find(
      (known) => known.from === from && known.until === until,
    );
  }
  const truckFollows = [from, until].every(isClockTime) && from < until && until === collectedFrom;
  return truckFollows ? { day: 'same-day', from, until } : undefined;
}

function readSentence(sentence: string, dayName: string): CollectionDay | undefined {
  const [, day, bags = '', from = '', until = '', collectedFrom] = SENTENCE.exec(sentence) ?? [];
  const streamIds = bags.split(',').map((bag) => STREAM_BY_BAG[bag.trim()]);
  const putOut = readWindow(from, until, collectedFrom);
  if (day !== dayName || !putOut || !streamIds.every((id) => id !== undefined)) return undefined;
  return { streamIds, putOut };
}

function daySchema(dayName: string): z.ZodType<CollectionDay | null> {
  return z.string().transform((text, context) => {
    const sentence = text.replace(/\s+/g, ' ').trim();
    if (sentence === '') return null;

    const day = readSentence(sentence, dayName);
    if (!day) context.addIssue(`unrecognised wording ${JSON.stringify(sentence)}`);
    return day ?? z.NEVER;
  });
}

/** The keys are French whatever the language of the sentences. */
export const weeklyPatternSchema = z
  .object({
    dimanche: daySchema('Zondag'),
    lundi: daySchema('Maandag'),
    mardi: daySchema('Dinsdag'),
    mercredi: daySchema('Woensdag'),
    jeudi: daySchema('Donderdag'),
    vendredi: daySchema('Vrijdag'),
    samedi: daySchema('Zaterdag'),
  })
  .transform(({ dimanche, lundi, mardi, mercredi, jeudi, vendredi, samedi }): WeeklyPattern => {
    return [dimanche, lundi, mardi, mercredi, jeudi, vendredi, samedi];
  });
