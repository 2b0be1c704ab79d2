import { z } from 'zod';

import { CATEGORY_IDS } from '@/shared/domain/categories';
import { NO_REWARDS, type Rewards } from '@/shared/domain/rewards';

import { createStoredStore, readableItems } from '../storage';

const countSchema = z.int().nonnegative();
const categorySchema = z.enum(CATEGORY_IDS);
const unlockSchema = z.object({ badgeId: z.string(), unlockedAt: z.iso.datetime() });

export const useRewardsStore = createStoredStore<Rewards>({
  name: 'rewards',
  initial: NO_REWARDS,
  schema: z.object({
    points: countSchema,
    unlocks: z.array(unlockSchema),
    paidCategories: z.array(categorySchema),
    recordCount: countSchema,
    recordsByCategory: z.partialRecord(categorySchema, countSchema),
    recentSorts: z.array(
      z.object({
        itemName: z.string(),
        itemId: z.string().optional(),
        createdAt: z.iso.datetime(),
      }),
    ),
  }),
  // The counts are left at 0, which has them rebuilt from the history.
  salvage: z
    .object({
      points: countSchema.catch(0),
      unlocks: readableItems(unlockSchema),
      paidCategories: readableItems(categorySchema),
    })
    .transform((remains) => ({ ...NO_REWARDS, ...remains })),
});
