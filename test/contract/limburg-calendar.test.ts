import { callFeedFor, datedStreams } from '../support/feed-calls';
import { rawReply } from '../support/https-server';

const { server, search, refresh } = callFeedFor({
  postcode: '3500',
  areaId: '1',
  streetId: '100',
  streetName: 'Lindelaan',
  houseNumber: '12',
});

const MARCH = { events: [{ date: '2027-03-02T23:59:00+01:00', title: 'Pmd' }] };

/** A made-up service whose municipalities are numbered from 1 and have a Lindelaan 12 each. */
function serve({ municipalities = ['Hasselt'], months = { '2027-03': MARCH } }) {
  server.answer(({ path, query }) => {
    const [section, first, second] = path.replace('/api-proxy/public/', '').split('/');
    if (section === 'kalender') {
      const isListed =
        query.straatNummer === `${first}00` && query.huisNummer + query.toevoeging === '12';
      return (isListed && months[second]) || { events: [] };
    }
    return {
      gemeenten: municipalities
        .map((naam, index) => ({ nisCode: String(index + 1), naam }))
        .filter(({ naam }) => naam.includes(query.query)),
      gemeente: [{ nummer: second * 100, naam: 'Lindelaan' }],
      straat: query.query === '12' ? [{ huisNummer: '12', toevoeging: '' }] : [],
    }[first];
  });
}

test('reads the months of the next 90 days, over New Year too, ignoring the time of day', async () => {
  const events = [
    { date: '2027-12-06T00:00:01+01:00', title: 'Papier & karton' },
    { date: '2027-12-31T23:59:00+01:00', title: 'Keukenafval' },
  ];
  serve({
    months: {
      '2027-12': { events },
      '2028-01': {},
      '2028-02': { activiteitenLegende: [], ophalingen: [] },
    },
  });

  const schedule = await refresh({}, new Date('2027-11-20T10:00:00Z'));

  expect(datedStreams(schedule)).toEqual(['2027-12-06 paper', '2027-12-31 organic']);
  expect(server.requests.map(({ path }) => path.slice(-7))).toEqual([
    '2027-11',
    '2027-12',
    '2028-01',
    '2028-02',
  ]);
});

test('reads the coded list when there are no events, and keeps an unknown code', async () => {
  const lijstVanOphaalDagen = ['5', 5, '77'].map((activiteitCode) => ({
    datum: '2027-03-04T21:00:00+01:00',
    activiteitCode,
  }));
  serve({
    months: {
      '2027-03': {
        activiteitenLegende: { 5: { omschrijving: 'Gft ' } },
        ophalingen: { lijstVanOphaalDagen },
      },
    },
  });

  expect(datedStreams(await refresh())).toEqual(['2027-03-04 organic', '2027-03-04 other']);
});

test.each([
  ['is down', rawReply(500), 'unreachable'],
  ['is not found', rawReply(404), 'unreachable'],
  ['holds an error', { error: 'Storing' }, 'bad-reply'],
  ['has an unreadable date', { events: [{ date: '06/04/2027', title: 'Pmd' }] }, 'bad-reply'],
])('fails as a whole when one month %s', async (_case, april, failure) => {
  serve({ months: { '2027-03': MARCH, '2027-04': april } });

  await expect(refresh()).rejects.toMatchObject({ failure });
});

test('sends the letter of 12A apart, and falls back on number 12', async () => {
  serve({});

  expect(datedStreams(await refresh({ houseNumber: '12A' }))).toEqual(['2027-03-02 pmd']);
  expect(server.requests[0].query).toEqual({
    straatNummer: '100',
    huisNummer: '12',
    toevoeging: 'A',
  });
});

test('tells an unknown number apart from an empty calendar', async () => {
  serve({ months: {} });

  expect((await refresh()).collections).toEqual([]);
  await expect(refresh({ houseNumber: '999' })).rejects.toMatchObject({
    failure: 'number-not-found',
  });
});

test('follows a municipality to its new code', async () => {
  serve({ municipalities: ['Genk', 'Hasselt'] });

  expect((await refresh({ streetId: 'expired' })).street).toEqual({
    id: '200',
    name: 'Lindelaan',
    areaId: '2',
  });
});

test.each([
  ['3290', ['Genk', 'Diest']],
  ['3945', ['Hamont-Achel', 'Ham', 'Tessenderlo']],
  ['3945', ['Hamont-Achel', 'Tessenderlo-Ham']],
  ['3720', ['Hasselt', 'Kortessem']],
  ['3720', ['Genk', 'Hasselt']],
])('finds the streets of %s in the second of %j', async (postcode, municipalities) => {
  serve({ municipalities });

  expect(await search('linde', postcode)).toEqual([{ id: '200', name: 'Lindelaan', areaId: '2' }]);
});
