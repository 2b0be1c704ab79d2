import { shiftDate } from '@/shared/domain/dates';

import { callFeedFor, datedStreams, NOW } from '../support/feed-calls';
import { rawReply } from '../support/https-server';
import { entry, recycleFeed, shift, streetIdOf } from '../support/recycle-feed';

const areaId = '9000-44021';
const streetId = streetIdOf(areaId, 'Lindelaan');
const { server, refresh } = callFeedFor({
  postcode: '9000',
  areaId,
  streetId,
  streetName: 'Lindelaan',
  houseNumber: '12A',
});

function scheduleOf(entries, now) {
  server.answer(recycleFeed({ [areaId]: { Lindelaan: entries } }));
  return refresh({}, now);
}

test('reads a year in one request, for the digits of the house number', async () => {
  const fetchedAt = NOW.toISOString();

  expect(await scheduleOf([entry('2027-03-02', '125')])).toEqual({
    collections: [
      {
        id: '2027-03-02-pmd',
        date: '2027-03-02',
        streamId: 'pmd',
        streetId,
        source: 'Recycle!',
        fetchedAt,
      },
    ],
    fetchedAt,
    street: { id: streetId, name: 'Lindelaan', areaId },
  });
  expect(server.requests).toMatchObject([
    {
      query: {
        zipcodeId: areaId,
        streetId,
        houseNumber: '12',
        fromDate: '2027-03-01',
        untilDate: '2028-02-29',
      },
    },
  ]);
});

test('reads past the first page', async () => {
  const entries = Array.from({ length: 250 }, (_, day) =>
    entry(shiftDate('2027-03-01', day), '112'),
  );

  expect((await scheduleOf(entries)).collections).toHaveLength(250);
});

test('takes Belgian dates, for today and for either kind of midnight', async () => {
  const entries = ['2027-03-01T00:00:00Z', '2027-03-01T23:00:00Z', '2027-06-30T22:00:00Z'].map(
    (timestamp) => ({ ...entry('', '125'), timestamp }),
  );

  const schedule = await scheduleOf(entries, new Date('2027-03-01T23:30:00Z'));

  expect(datedStreams(schedule)).toEqual(['2027-03-02 pmd', '2027-07-01 pmd']);
});

describe('a holiday shift', () => {
  const { oldHalf, newHalf } = shift('2027-03-29', '2027-03-31', '125');

  test.each([
    ['both halves', [oldHalf, newHalf]],
    ['only the old half', [oldHalf]],
    ['only the new half', [newHalf]],
  ])('gives the new date and the reason from %s', async (_case, entries) => {
    expect((await scheduleOf(entries)).collections).toMatchObject([
      { date: '2027-03-31', movedFrom: '2027-03-29', moveReason: { fr: 'Jour férié' } },
    ]);
  });

  test('to a day that has passed leaves nothing', async () => {
    const early = shift('2027-03-02', '2027-02-27', '125');

    expect((await scheduleOf([early.oldHalf])).collections).toEqual([]);
  });

  test.each([
    ['moved again', { exception: { replacedBy: 'an-id' } }],
    ['cancelled', { isDeleted: true }],
  ])('does not bring back a new date that was %s', async (_case, change) => {
    const replacedBy = { ...oldHalf.exception.replacedBy, ...change };

    expect((await scheduleOf([{ ...oldHalf, exception: { replacedBy } }])).collections).toEqual([]);
  });
});

test('skips events, and keeps rounds whose fraction is unknown or missing', async () => {
  const { collections } = await scheduleOf([
    { type: 'event', timestamp: '2027-03-02T00:00:00Z', fraction: { variations: [] } },
    { type: 'announcement' },
    entry('2027-03-03', 'new-logo', 'Zachte plastics'),
    entry('2027-03-03', '105', 'Oud ijzer'),
    entry('2027-03-04', '125', 'PMD', { fraction: undefined }),
    entry('2027-03-05', '125', 'PMD', { exception: null }),
  ]);

  expect(collections.map(({ date, streamId, name }) => [date, streamId, name?.en])).toEqual([
    ['2027-03-03', 'other', 'Oud ijzer'],
    ['2027-03-03', 'other', 'Zachte plastics'],
    ['2027-03-04', 'other', undefined],
    ['2027-03-05', 'pmd', undefined],
  ]);
});

test('lists a stream once a day, and asks to book only if no truck comes anyway', async () => {
  const { collections } = await scheduleOf([
    entry('2027-03-02', '128'),
    entry('2027-03-02', '107'),
    entry('2027-03-02', '107'),
    entry('2027-03-09', '128'),
  ]);

  expect(collections.map(({ id, onRequest }) => [id, onRequest])).toEqual([
    ['2027-03-02-garden', undefined],
    ['2027-03-09-garden', true],
  ]);
});

test.each([
  ['no date', { timestamp: undefined }],
  ['an impossible date', { timestamp: '2027-02-30T00:00:00Z' }],
  ['a shift to nowhere', { exception: { replacedBy: {} } }],
])('fails rather than leave out a collection with %s', async (_case, damage) => {
  const entries = [entry('2027-03-02', '125'), entry('2027-03-09', '125', 'PMD', damage)];

  await expect(scheduleOf(entries)).rejects.toMatchObject({ failure: 'bad-reply' });
});

test('gives an empty schedule while next year is not published', async () => {
  expect(await scheduleOf([], new Date('2027-12-30'))).toMatchObject({
    collections: [],
    street: { id: streetId },
  });
});

test.each([
  ['a retired path', rawReply(401, '{"status":401}'), 'unreachable'],
  ['a block', rawReply(403, '<html>Forbidden</html>'), 'unreachable'],
  ['an HTML page', rawReply(200, '<html>Maintenance</html>'), 'bad-reply'],
])('reports %s as a failure, and does not insist', async (_case, reply, failure) => {
  server.answer(() => reply);

  await expect(refresh()).rejects.toMatchObject({ failure });
  expect(server.requests).toHaveLength(1);
});

test('sends nothing once it is cancelled', async () => {
  await expect(refresh({}, NOW, AbortSignal.abort())).rejects.toThrow('no longer needed');
  expect(server.requests).toEqual([]);
});
