import { MAX_RECORDS } from '@/shared/domain/rewards';

import { historyRows, rowsAfter, sampleSorts } from '../../../scripts/bench/history-rows';
import { createPhone } from '../../support/phone-storage';
import { lipsticks, sortAt } from '../../support/sorts';

const REWARDS = 'sortenda.rewards';
const JANUARY = 'sortenda.history.2027-01.1';
const NEXT = sortAt(500_000);

const recordsIn = (app) => Object.values(app.useHistoryStore.getState()).flat();

describe('a long history', () => {
  it('is not read at the start, and a save touches one page of 10,000 records in one month', async () => {
    const phone = createPhone(rowsAfter(sampleSorts(10_050, { minutesApart: 1 })));
    const app = phone.start();
    await app.loadRewards();
    expect(phone.log.reads).toEqual([REWARDS]);

    await app.saveSort(NEXT);
    await app.flushStorage();
    expect(phone.log.reads).toEqual([REWARDS, 'sortenda.history.2027-01.51']);
    expect(phone.log.writes).toEqual([phone.log.reads]);
  });

  it('goes on in a new page when one is full', async () => {
    const phone = createPhone(rowsAfter(sampleSorts(199, { minutesApart: 1 })));
    const app = phone.start();
    await Promise.all(lipsticks(3).map(app.saveSort));
    await app.flushStorage();

    const restarted = phone.start();
    await restarted.loadHistory();
    expect(Object.values(restarted.useHistoryStore.getState()).map((page) => page.length)).toEqual([
      200, 2,
    ]);
  });

  it('fits Android at its limit, even with the longest names', () => {
    const sorts = sampleSorts(MAX_RECORDS).map((sort) => ({
      ...sort,
      itemName: 'Crème '.repeat(50),
      itemId: 'x'.repeat(40),
    }));
    const sizes = Object.values(rowsAfter(sorts)).map((text) => Buffer.byteLength(text));

    expect(Math.max(...sizes)).toBeLessThan(50_000);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(3_500_000);
  });

  it('refuses a sort past its limit, changes nothing, and takes it after a deletion', async () => {
    const phone = createPhone(historyRows(MAX_RECORDS));
    const app = phone.start();
    expect(await app.saveSort(NEXT)).toEqual({ status: 'full' });
    await app.flushStorage();
    expect(phone.log.writes).toEqual([]);

    await app.loadHistory();
    app.deleteRecord(recordsIn(app)[0].id);
    expect(await app.saveSort(NEXT)).toMatchObject({ status: 'saved' });
  });
});

describe('after damage', () => {
  const BADGE = { badgeId: 'cosmetics-bronze', unlockedAt: '2027-01-10T13:00:00.000Z' };
  let phone;
  beforeEach(() => {
    phone = createPhone(rowsAfter(lipsticks(6)));
  });

  it('points, bonuses and badge dates come back from the history', async () => {
    phone.rows[REWARDS] = '{"state":';
    const app = phone.start();
    await app.loadRewards();

    expect(app.useRewardsStore.getState()).toMatchObject({
      points: 80,
      unlocks: [BADGE],
      paidCategories: ['cosmetics'],
      recordsByCategory: { cosmetics: 6 },
    });
    expect(phone.rows['sortenda.set-aside.1.rewards']).toBe('{"state":');
  });

  it('a readable badge is kept from a damaged row, though its records are gone', async () => {
    delete phone.rows[JANUARY];
    phone.rows[REWARDS] = phone.rows[REWARDS].replace('"points":80', '"points":null');
    const app = phone.start();
    await app.loadRewards();

    expect(app.useRewardsStore.getState()).toMatchObject({ points: 0, unlocks: [BADGE] });
  });

  it('the readable records of a page are kept, and progress follows them', async () => {
    const damaged = phone.rows[JANUARY].replace('"residual"', '42');
    phone.rows[JANUARY] = damaged;
    await phone.start().loadHistory();
    const app = phone.start();
    await app.loadHistory();

    expect(recordsIn(app)).toHaveLength(5);
    expect(app.useRewardsStore.getState()).toMatchObject({
      points: 80,
      recordsByCategory: { cosmetics: 5 },
    });
    expect(phone.rows['sortenda.set-aside.1.history.2027-01.1']).toBe(damaged);
  });

  it('a sort goes beside a page that cannot be read, which is there again later', async () => {
    phone.faults.read = /2027-01\.1$/;
    const app = phone.start();
    expect(await app.saveSort(NEXT)).toMatchObject({ status: 'saved' });
    expect(await app.loadHistory()).toBe(false);
    expect(app.useRewardsStore.getState().recordCount).toBe(7);

    phone.faults.read = undefined;
    expect(await app.loadHistory()).toBe(true);
    expect(recordsIn(app)).toHaveLength(7);
  });

  it('nothing is saved or deleted while the points cannot be read', async () => {
    phone.faults.read = /rewards/;
    const app = phone.start();
    await app.loadHistory();

    expect(await app.saveSort(NEXT)).toEqual({ status: 'unreadable' });
    expect(app.deleteRecord('sort-0')).toBeUndefined();
    await app.flushStorage();
    expect(phone.log.writes).toEqual([]);
  });
});

it('lets neither a save under way nor an undo outlive the erasing of all data', async () => {
  const phone = createPhone(rowsAfter(lipsticks(2)));
  const app = phone.start();
  await app.loadHistory();
  const deletion = app.deleteRecord('sort-0');
  await Promise.all([app.eraseStorage(), app.saveSort(sortAt(40 * 86_400))]);
  app.resumeStorage();
  app.undoDeletion(deletion, new Date());
  await app.flushStorage();

  expect(phone.rows).toEqual({});
  expect(await app.saveSort(NEXT)).toMatchObject({ rewards: { points: 30, recordCount: 1 } });
});
