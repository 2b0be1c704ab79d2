import { callFeedFor, datedStreams } from '../support/feed-calls';
import { rawReply } from '../support/https-server';
import { entry, recycleFeed, streetIdOf } from '../support/recycle-feed';

const OLD_AREA = '2070-11056';
const NEW_AREA = '2070-46030';
const ROUNDS = [entry('2027-03-02', '125')];
const idsIn = (areaId) => ({ areaId, streetId: streetIdOf(areaId, 'Heirbaan') });

const { server, search, refresh } = callFeedFor({
  postcode: '2070',
  ...idsIn(OLD_AREA),
  streetName: 'Heirbaan',
  houseNumber: '5',
});
const namesFor = async (typed) => (await search(typed)).map(({ name }) => name);

describe('searching', () => {
  const NAMES = [
    'Achterste Heirbaan',
    'Heirbaan',
    'Heirbaanpad',
    'Burg. J. Maesstraat',
    "Rue de l'Église",
    'Avenue du Château',
    'Sint-Annalaan',
    'Italiëlei',
  ];

  beforeEach(() =>
    server.answer(recycleFeed({ [NEW_AREA]: Object.fromEntries(NAMES.map((name) => [name, []])) })),
  );

  test('puts the exact name first', async () => {
    expect(await namesFor(' heirbaan ')).toEqual(['Heirbaan', 'Heirbaanpad', 'Achterste Heirbaan']);
  });

  test.each([
    ['Burg. J. Maesstraat', 'Burg. J. Maesstraat'],
    ['burg j maesstr.', 'Burg. J. Maesstraat'],
    ['Rue de l’Église', "Rue de l'Église"],
    ["RUE DE L'EGLISE", "Rue de l'Église"],
    ['avenue du chateau', 'Avenue du Château'],
    ['st. anna  laan', 'Sint-Annalaan'],
    ['italielei', 'Italiëlei'],
  ])('finds "%s" and sends no dot', async (typed, name) => {
    expect(await namesFor(typed)).toEqual([name]);
    expect(server.requests.filter(({ query }) => query.q.includes('.'))).toEqual([]);
  });

  test('costs one request a keystroke', async () => {
    await search('heir');
    await search('heirb');

    expect(server.requests.map(({ query }) => query.q)).toEqual(['2070', 'heir', 'heirb']);
  });

  test('asks nothing for too short or too long a text', async () => {
    expect(await search('he ')).toEqual([]);
    await expect(search('x'.repeat(81))).rejects.toThrow('at most 80 characters');
    expect(server.requests).toEqual([]);
  });

  test.each([400, 404, 500])('tells an unknown street apart from status %i', async (status) => {
    expect(await search('Nergensweg')).toEqual([]);

    server.answer(() => rawReply(status));
    await expect(search('Heirbaan')).rejects.toMatchObject({ failure: 'unreachable' });
  });

  test('names a bilingual street once, in the language typed', async () => {
    await search('heir');
    const street = {
      id: 's',
      name: 'Mozartlaan',
      names: { nl: 'Mozartlaan', fr: 'Avenue Mozart' },
    };
    server.answer(() => ({ items: [street], pages: 1 }));

    expect(await namesFor('avenue moz')).toEqual(['Avenue Mozart']);
    expect(await namesFor('mozart')).toEqual(['Mozartlaan']);
  });

  test('says that a postcode has no calendar here', async () => {
    server.answer(() => ({ items: [{ id: NEW_AREA, code: '2070', available: false }], pages: 1 }));

    await expect(search('Heirbaan')).rejects.toMatchObject({ failure: 'no-calendar' });
  });
});

describe('after a merger', () => {
  test('searches under both ids of the postcode, and lists a street once', async () => {
    server.answer(
      recycleFeed({ [OLD_AREA]: { Heirbaan: [], Heirweg: [] }, [NEW_AREA]: { Heirbaan: [] } }),
    );

    expect(await search('heir')).toMatchObject([
      { name: 'Heirbaan', areaId: NEW_AREA },
      { name: 'Heirweg', areaId: OLD_AREA },
    ]);
  });

  test.each([
    [OLD_AREA, NEW_AREA],
    [NEW_AREA, OLD_AREA],
  ])('leaves the empty %s for the id that has collections', async (empty, working) => {
    server.answer(recycleFeed({ [empty]: { Heirbaan: [] }, [working]: { Heirbaan: ROUNDS } }));

    const schedule = await refresh(idsIn(empty));

    expect(datedStreams(schedule)).toEqual(['2027-03-02 pmd']);
    expect(schedule.street.areaId).toBe(working);
  });

  test('finds the street again by name when the stored ids are refused', async () => {
    server.answer(recycleFeed({ [NEW_AREA]: { Heirbaan: ROUNDS } }));

    expect((await refresh()).street).toEqual({
      id: idsIn(NEW_AREA).streetId,
      name: 'Heirbaan',
      areaId: NEW_AREA,
    });
  });

  test('never takes a street with a similar name instead', async () => {
    server.answer(recycleFeed({ [NEW_AREA]: { 'Oude Heirbaan': ROUNDS } }));

    await expect(refresh()).rejects.toMatchObject({ failure: 'street-not-found' });
  });

  test('blames the service when it refuses a street that it still lists', async () => {
    const feed = recycleFeed({ [OLD_AREA]: { Heirbaan: ROUNDS } });
    server.answer((request) =>
      request.path.endsWith('/collections') ? rawReply(404) : feed(request),
    );

    await expect(refresh()).rejects.toMatchObject({ failure: 'unreachable', status: 404 });
  });
});
