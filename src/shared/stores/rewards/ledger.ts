import { Mutex } from 'async-mutex';

import {
  type Award,
  awardSort,
  type Deletion,
  MAX_RECORDS,
  type Milestone,
  milestoneBetween,
  rebuildRewards,
  recount,
  reinstateRecord,
  type Sort,
  withdrawRecord,
} from '@/shared/domain/rewards';

import { onErase } from '../storage';
import { findPageFor, readAllPages, recordsOn, useHistoryStore, writePage } from './history.store';
import { useRewardsStore } from './rewards.store';

// Each change here sets the rewards and the history in one tick, so that they share a write.

export type SavedSort = Award & { status: 'saved'; milestone?: Milestone };
export type SaveOutcome = SavedSort | { status: 'full' | 'unreadable' };
export type UndoableDeletion = Deletion & { page: string };

const turns = new Mutex();
let erasures = 0;

onErase(() => (erasures += 1));

/** Tells whether the rewards can be relied on. Those of a damaged row come back from the history. */
async function readRewards(): Promise<boolean> {
  await useRewardsStore.load();
  if (!useRewardsStore.isWritable()) return false;
  if (useRewardsStore.getState().recordCount > 0) return true;
  const records = await readAllPages();
  if (records?.length) useRewardsStore.setState((remains) => rebuildRewards(remains, records));
  return records !== undefined;
}

export async function loadRewards(): Promise<void> {
  await turns.runExclusive(readRewards);
}

/** Tells whether the whole history could be read. */
export function loadHistory(): Promise<boolean> {
  return turns.runExclusive(async () => {
    const rewardsRead = await readRewards();
    const records = await readAllPages();
    if (!records || !rewardsRead) return false;
    if (records.length !== useRewardsStore.getState().recordCount) {
      useRewardsStore.setState((rewards) => recount(rewards, records));
    }
    return true;
  });
}

export function saveSort(sort: Sort): Promise<SaveOutcome> {
  const erasuresBefore = erasures;
  return turns.runExclusive(async (): Promise<SaveOutcome> => {
    const page = (await readRewards()) && (await findPageFor(sort));
    if (!page || erasures !== erasuresBefore) return { status: 'unreadable' };
    const before = useRewardsStore.getState();
    if (before.recordCount >= MAX_RECORDS) return { status: 'full' };

    const award = awardSort(before, sort);
    useRewardsStore.setState(award.rewards);
    writePage(page, [...recordsOn(page), award.record]);
    return { ...award, status: 'saved', milestone: milestoneBetween(before, award.rewards) };
  });
}

/** Gives nothing when the record is gone already, or its points could not be taken with it. */
export function deleteRecord(id: string): UndoableDeletion | undefined {
  if (!useRewardsStore.isWritable()) return undefined;
  for (const [page, records] of Object.entries(useHistoryStore.getState())) {
    const record = records.find((candidate) => candidate.id === id);
    if (!record) continue;
    const { rewards, deletion } = withdrawRecord(useRewardsStore.getState(), record);
    const others = records.filter((other) => other !== record);
    useRewardsStore.setState(rewards);
    writePage(page, others);
    return { ...deletion, page };
  }
  return undefined;
}

/** Does nothing the second time, or after all data was erased. */
export function undoDeletion(deletion: UndoableDeletion, now: Date): Milestone | undefined {
  const { page, record } = deletion;
  const records = useHistoryStore.getState()[page];
  if (!records || records.some(({ id }) => id === record.id)) return undefined;
  const before = useRewardsStore.getState();
  const after = reinstateRecord(before, deletion, now.toISOString());
  useRewardsStore.setState(after);
  writePage(page, [...records, record]);
  // A level that is only given back is no news.
  return milestoneBetween({ ...before, points: after.points }, after);
}
