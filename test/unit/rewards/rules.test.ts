import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import { CATEGORY_IDS } from '@/shared/domain/categories';
import {
  activeChallenges,
  awardSort,
  badgeCollection,
  CHALLENGES,
  levelOf,
  milestoneBetween,
  NO_REWARDS,
  rankOf,
  reinstateRecord,
  withdrawRecord,
} from '@/shared/domain/rewards';

import { lipsticks, sortAt } from '../../support/sorts';

function play(sorts) {
  let rewards = NO_REWARDS;
  const records = sorts.map((sort) => {
    const award = awardSort(rewards, sort);
    rewards = award.rewards;
    return award.record;
  });
  return { rewards, records, points: records.map((record) => record.pointsAwarded) };
}

describe('points', () => {
  it.each([
    ['another item', sortAt(1, { itemName: 'Mascara' }), 10],
    ['a new category', sortAt(1, { itemName: 'Brick', category: 'rubble' }), 30],
    ['an item outside the guide', sortAt(1, { itemName: 'Thing', category: undefined }), 10],
    ['the same item within a minute', sortAt(59.999), 0],
    ['the same item after a minute', sortAt(60), 10],
    ['the same name in another case', sortAt(5, { itemName: ' LÏPSTICK ' }), 0],
    [
      'the same item in another language',
      sortAt(5, { itemName: 'Lippenstift', itemId: 'lipstick' }),
      0,
    ],
    ['the same item after the clock was put back a day', sortAt(-86_400), 10],
  ])('after a first lipstick, %s', (_, next, expected) => {
    expect(play([sortAt(0, { itemId: 'lipstick' }), next]).points).toEqual([30, expected]);
  });

  it('sees a duplicate behind another item', () => {
    expect(play([sortAt(0), sortAt(1, { itemName: 'Mascara' }), sortAt(2)]).points).toEqual([
      30, 10, 0,
    ]);
  });

  it('tells names in another alphabet apart', () => {
    const sorts = ['Помада', 'Тушь', 'тушь'].map((itemName, second) =>
      sortAt(second, { itemName }),
    );
    expect(play(sorts).points).toEqual([30, 10, 0]);
  });

  it('does not spend a bonus on a duplicate', () => {
    expect(play([sortAt(0, { category: undefined }), sortAt(5), sortAt(100)]).points).toEqual([
      10, 0, 30,
    ]);
  });

  it('pays neither the bonus nor the minute again after a deletion', () => {
    const { rewards, records } = play([sortAt(0)]);
    const emptied = withdrawRecord(rewards, records[0]).rewards;

    expect(awardSort(emptied, sortAt(5)).rewards.points).toBe(0);
    expect(awardSort(emptied, sortAt(100)).rewards.points).toBe(10);
  });

  it('stops at 0, and gives back only what it took', () => {
    const { rewards, records } = play([sortAt(0)]);
    const before = { ...rewards, points: 10 };
    const withdrawn = withdrawRecord(before, records[0]);

    expect(withdrawn.rewards.points).toBe(0);
    expect(reinstateRecord(withdrawn.rewards, withdrawn.deletion, sortAt(9).createdAt)).toEqual(
      before,
    );
  });

  it.each([
    [0, 1, 'newcomer'],
    [199, 1, 'newcomer'],
    [200, 2, 'apprentice'],
    [1799, 9, 'champion'],
    [1800, 10, 'hero'],
    [100_000, 501, 'hero'],
  ])('%i points make level %i, %s', (points, level, rank) => {
    expect([levelOf(points), rankOf(levelOf(points))]).toEqual([level, rank]);
  });
});

describe('challenges', () => {
  it('cover every category, each badge with its own name, glyph and colour', () => {
    expect(activeChallenges(NO_REWARDS).map(({ category }) => category)).toEqual(CATEGORY_IDS);
    expect(CHALLENGES).toHaveLength(36);
    expect(CHALLENGES.filter(({ icon }) => !(icon in glyphs))).toEqual([]);

    const traits = CHALLENGES.flatMap(({ icon, colour, title }) => [
      icon,
      colour,
      title.nl,
      title.fr,
      title.en,
    ]);
    expect(new Set(traits).size).toBe(traits.length);
  });

  it('unlock the cosmetics badge at the fifth sort, and then offer the next tier', () => {
    const [before, after] = [4, 5].map((count) => play(lipsticks(count)).rewards);

    expect(before.unlocks).toEqual([]);
    expect(badgeCollection(after)[0]).toMatchObject({
      badgeId: 'cosmetics-bronze',
      unlockedAt: '2027-01-10T13:00:00.000Z',
    });
    expect(milestoneBetween(before, after)).toMatchObject({
      badge: { id: 'cosmetics-bronze' },
      isNewLevel: false,
    });
    expect(activeChallenges(after)[0]).toMatchObject({ id: 'cosmetics-silver', progress: 5 });
  });

  it('come nearest to done first', () => {
    const { rewards } = play([
      ...lipsticks(3),
      sortAt(-100, { category: 'paper' }),
      sortAt(-200, { category: 'rubble' }),
    ]);
    const [first, second, third] = activeChallenges(rewards).map(({ category }) => category);

    expect([first, second, third]).toEqual(['cosmetics', 'rubble', 'paper']);
  });
});
