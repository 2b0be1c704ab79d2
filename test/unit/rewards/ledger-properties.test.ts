import fc from 'fast-check';

import { CHALLENGES, newestFirst } from '@/shared/domain/rewards';

import { createPhone } from '../../support/phone-storage';
import { sortAt } from '../../support/sorts';

const ITEMS = [
  { thing: 'brick', itemName: 'Brick', itemId: 'brick', category: 'rubble' },
  { thing: 'brick', itemName: 'Baksteen', itemId: 'brick', category: 'rubble' },
  { thing: 'tile', itemName: 'Tile', itemId: 'tile', category: 'rubble' },
  { thing: 'lipstick', itemName: 'Lipstick', itemId: 'lipstick', category: 'cosmetics' },
  { thing: 'gadget', itemName: 'Gadget', category: undefined },
  { thing: 'gadget', itemName: 'GADGET', category: undefined },
];
const TWENTY_DAYS = 20 * 86_400;

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(
      'save',
      'save',
      'save',
      'save',
      'remove',
      'remove',
      'undo',
      'undo',
      'restart',
      'losePoints',
    ),
    item: fc.constantFrom(...ITEMS),
    pick: fc.nat(),
    wait: fc.constantFrom(0, 1, 30, 59, 60, 61, TWENTY_DAYS),
  }),
  { maxLength: 50, size: 'max' },
);

/** Each action drives the real stores and keeps, in `model`, a naive account of what must hold. */
const ACTIONS = {
  async save({ app, model, now }, { item: { thing, ...item } }) {
    const sort = sortAt(now, { ...item, id: `sort-${model.saves.length}` });
    const repeated = model.saves.some((save) => save.thing === thing && now - save.at < 60);
    const paid = model.saves.some((save) => save.category === item.category && !save.repeated);
    const pointsAwarded = repeated ? 0 : 10 + (item.category && !paid ? 20 : 0);
    await app.saveSort(sort);
    model.saves.push({ thing, at: now, category: item.category, repeated });
    model.records.push({ ...sort, pointsAwarded });
    model.points += pointsAwarded;
  },
  async remove({ app, model }, { pick }) {
    if (model.records.length === 0) return;
    const [record] = model.records.splice(pick % model.records.length, 1);
    const taken = Math.min(model.points, record.pointsAwarded);
    await app.loadHistory();
    model.deletions.push({ record, taken, deletion: app.deleteRecord(record.id) });
    model.points -= taken;
    expect(app.deleteRecord(record.id)).toBeUndefined();
  },
  undo({ app, model, now }, { pick }) {
    if (model.deletions.length === 0) return;
    const [{ record, taken, deletion }] = model.deletions.splice(pick % model.deletions.length, 1);
    const tap = () => app.undoDeletion(deletion, new Date(sortAt(now).createdAt));
    tap();
    tap();
    model.records.push(record);
    model.points += taken;
  },
  async restart(world) {
    await world.app.flushStorage();
    world.app = world.phone.start();
    await world.app.loadRewards();
    world.model.deletions = [];
  },
  // Only a total below the records' sum meets the floor.
  losePoints({ app, model }) {
    model.points = Math.min(model.points, 10);
    app.useRewardsStore.setState({ points: model.points });
  },
};

function expectRules({ app, model, now }) {
  const progress = (category) =>
    model.records.filter((record) => record.category === category).length;
  for (const { badgeId, category, target } of CHALLENGES) {
    if (progress(category) >= target)
      model.unlocks[badgeId] ??= { badgeId, unlockedAt: sortAt(now).createdAt };
  }
  const { points, unlocks, recordCount, recordsByCategory } = app.useRewardsStore.getState();
  expect({ points, unlocks, recordCount, rubble: 0, cosmetics: 0, ...recordsByCategory }).toEqual({
    points: model.points,
    unlocks: Object.values(model.unlocks),
    recordCount: model.records.length,
    rubble: progress('rubble'),
    cosmetics: progress('cosmetics'),
  });
}

it('keeps the rules over any sequence of save, delete, undo and restart', async () => {
  const property = fc.asyncProperty(steps, async (sequence) => {
    const phone = createPhone();
    const model = { points: 0, records: [], saves: [], deletions: [], unlocks: {} };
    const world = { phone, app: phone.start(), model, now: 0 };
    for (const step of [...sequence, { action: 'restart', wait: 0 }]) {
      world.now += step.wait;
      await ACTIONS[step.action](world, step);
      expectRules(world);
    }

    await world.app.loadHistory();
    const stored = Object.values(world.app.useHistoryStore.getState()).flat();
    expect(newestFirst(stored)).toEqual(newestFirst(model.records));
    expect(phone.log.writes.filter((keys) => !keys.includes('sortenda.rewards'))).toEqual([]);
  });
  await fc.assert(property, { seed: 9000, numRuns: 60 });
});
