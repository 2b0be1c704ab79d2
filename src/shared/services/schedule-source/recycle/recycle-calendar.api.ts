import { z } from 'zod';

import { shiftDate } from '@/shared/domain/dates';

import { findZipcodes, readRecyclePages } from '../../recycle';
import type { Feed } from '../feed';
import { splitHouseNumber } from '../house-number';
import { entrySchema } from './entry';

const DAYS_AHEAD = 365;

const streetSchema = z
  .object({
    id: z.string(),
    name: z.string().nullish(),
    names: z.record(z.string(), z.string().nullable()).default({}),
  })
  .transform(({ id, name, names }) => ({
    id,
    names: [...new Set([name, ...Object.values(names)])].flatMap((known) => known?.trim() || []),
  }))
  .refine(({ names }) => names.length > 0, 'a street without a name');

export const recycleFeed: Feed = {
  source: 'Recycle!',

  async findAreaIds(http, place) {
    const zipcodes = await findZipcodes(http, place);
    return zipcodes.filter(({ available }) => available).map(({ id }) => id);
  },

  async findStreets(http, areaId, term) {
    const streets = await readRecyclePages(http, {
      method: 'POST',
      path: '/streets',
      params: { q: term, zipcodes: areaId },
      body: {},
      schema: streetSchema,
    });
    return streets.flatMap(({ id, names }) => names.map((name) => ({ id, name, areaId })));
  },

  async readCalendar(http, { areaId, streetId, houseNumber }, today) {
    const entries = await readRecyclePages(http, {
      path: '/collections',
      params: {
        zipcodeId: areaId,
        streetId,
        houseNumber: splitHouseNumber(houseNumber).digits,
        fromDate: today,
        untilDate: shiftDate(today, DAYS_AHEAD),
      },
      schema: entrySchema,
    });
    return { rounds: entries.flat() };
  },
};
