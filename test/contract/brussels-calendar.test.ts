import { callFeedFor, datedStreams } from '../support/feed-calls';
import { rawReply } from '../support/https-server';

const { server, search, refresh } = callFeedFor({
  postcode: '1030',
  areaId: 'Schaarbeek',
  streetId: 'nl:Lindelaan',
  streetName: 'Lindelaan',
  houseNumber: '12',
});

const NAMES = { nl: 'Lindelaan', fr: 'Avenue des Tilleuls' };
const EVE = { day: 'day-before', from: '18:00', until: '24:00' };
const SAME_EVENING = { day: 'same-day', from: '18:00', until: '20:00' };
const MORNING = { day: 'same-day', from: '05:00', until: '12:00' };

const onEve = (day, bags) => `${day}, Zet je zakken ${bags} buiten tussen 18:00 en 24:00`;
const sameEvening = (day, bags) =>
  `${day}, Zet je zakken ${bags} buiten tussen 18:00 en 20:00. Je zakken worden opgehaald vanaf 20:00`;

function addressReply({ operation, Lang, rue, numero }) {
  const Street = NAMES[Lang];
  if (!Street.toLowerCase().includes(rue.toLowerCase())) return [];
  if (operation === 'VALIDATION') return [{ Statut: 'OK', Value: numero === '12' ? 4711 : 'F_1' }];
  return [
    { Street, Zip: '1180', City: 'Ukkel' },
    { Street, Zip: 1030, City: 'Schaarbeek' },
  ];
}

function serve(calendar) {
  server.answer(({ path, query }) =>
    ({
      '/StreetEngine/GetAdress.aspx': () => addressReply(query),
      '/GetCalendarv5/GetCalendarWeb.aspx': () => calendar,
    })[path](),
  );
}

function calendarWith(days, extra) {
  const week = {
    lundi: '',
    mardi: '',
    mercredi: '',
    jeudi: '',
    vendredi: '',
    samedi: '',
    dimanche: '',
  };
  return {
    desc_ramassage: { ...week, message: 'Sorteer.', ...days },
    SacsVerts: [],
    img_ramassage: '',
    ...extra,
  };
}

async function postedForm() {
  const { body, headers } = server.requests.at(-1);
  return Object.fromEntries(await new Response(body, { headers }).formData());
}

beforeEach(() => serve(calendarWith({ mardi: onEve('Dinsdag', 'WIT') })));

test('derives half a year of dates and put-out windows from the weekly text', async () => {
  serve(
    calendarWith({
      lundi: onEve('Maandag', 'WIT,BLAUW'),
      vendredi: sameEvening('Vrijdag', 'GEEL,VOEDINGSAFVAL,ORANJE'),
    }),
  );

  const { collections } = await refresh();

  expect(collections.slice(0, 5)).toMatchObject([
    { date: '2027-03-01', streamId: 'pmd', putOut: EVE },
    { date: '2027-03-01', streamId: 'residual', putOut: EVE },
    { date: '2027-03-05', streamId: 'organic', putOut: SAME_EVENING },
    { date: '2027-03-05', streamId: 'paper', putOut: SAME_EVENING },
    { date: '2027-03-08', streamId: 'pmd', putOut: EVE },
  ]);
  expect(collections).toHaveLength(26 * 4);
  expect(server.requests).toHaveLength(2);
  expect(server.requests[1].headers['content-type']).toMatch(/^multipart\/form-data/);
  expect(await postedForm()).toEqual({
    rue: 'Lindelaan',
    numero: '12',
    zip: '1030',
    commune: 'Schaarbeek',
    id: '4711',
    Lang: 'nl',
    operation: 'VALIDATION',
  });
});

test.each([
  ['that evening', { mardi: sameEvening('Dinsdag', 'GROEN') }, '2027-03-09', SAME_EVENING],
  ['the next day', { mercredi: onEve('Woensdag', 'GROEN') }, '2027-03-10', EVE],
  [
    'that morning',
    { mardi: onEve('Dinsdag', 'WIT'), mercredi: onEve('Woensdag', 'GEEL') },
    '2027-03-09',
    MORNING,
  ],
])(
  'collects the green bag of a listed day %s, and in no other week',
  async (_case, days, date, putOut) => {
    serve(calendarWith(days, { SacsVerts: ['2027-03-09'] }));

    const { collections } = await refresh();

    expect(collections.filter(({ streamId }) => streamId === 'garden')).toMatchObject([
      { date, putOut },
    ]);
  },
);

test("keeps today's green round, whose bag went out yesterday", async () => {
  serve(
    calendarWith({ lundi: onEve('Maandag', 'GROEN') }, { SacsVerts: ['2027-02-14', '2027-02-28'] }),
  );

  expect(datedStreams(await refresh())).toEqual(['2027-03-01 garden']);
});

test.each([
  ['an unknown bag', onEve('Dinsdag', 'WIT,PAARS')],
  ['the name of another day', onEve('Maandag', 'WIT')],
  ['an unknown window', 'Dinsdag, Zet je zakken WIT buiten tussen 20:00 en 22:00'],
  ['an added condition', `${onEve('Dinsdag', 'WIT')}, enkel in even weken`],
  ['another language', 'Mardi, sortez vos sacs BLANC entre 18:00 et 24:00'],
])('does not guess at %s', async (_case, mardi) => {
  serve(calendarWith({ lundi: onEve('Maandag', 'WIT'), mardi }));

  await expect(refresh()).rejects.toMatchObject({
    failure: 'bad-reply',
    message: expect.stringContaining(mardi),
  });
});

test.each([
  ['an exception', { Exception: 'Something failed' }],
  ['an HTML page', rawReply(200, '<html></html>')],
  [
    'a green bag without dates',
    calendarWith({ lundi: onEve('Maandag', 'GROEN') }, { SacsVerts: undefined }),
  ],
])('fails on %s', async (_case, reply) => {
  serve(reply);

  await expect(refresh()).rejects.toMatchObject({ failure: 'bad-reply' });
});

test.each([
  [' https://example.org/week.png\n', 'https://example.org/week.png'],
  ['http://example.org/week.png', 'https://www.arp-gan.be'],
  ['', 'https://www.arp-gan.be'],
])('links to the picture %j only if it is https', async (img_ramassage, link) => {
  serve(calendarWith({ lundi: onEve('Maandag', 'WIT') }, { img_ramassage }));

  expect((await refresh()).officialCalendarUrl).toBe(link);
});

test.each([
  ['linde', 'Lindelaan'],
  ['tilleuls', 'Avenue des Tilleuls'],
])('finds "%s" within the postcode, and reads its calendar in Dutch', async (typed, name) => {
  const streets = await search(typed);
  expect(streets).toMatchObject([{ name, areaId: 'Schaarbeek' }]);

  await refresh({ streetId: streets[0].id, streetName: name });
  expect(await postedForm()).toMatchObject({ rue: name, id: '4711', Lang: 'nl' });
});

test('gives an unlisted 12A the round of number 12', async () => {
  await refresh({ houseNumber: '12A' });

  expect(server.requests[0].query.numero).toBe('12A');
  expect(await postedForm()).toMatchObject({ numero: '12' });
});

test.each([
  [{ houseNumber: '999' }, 'number-not-found'],
  [{ streetId: 'nl:Nergensweg', streetName: 'Nergensweg' }, 'street-not-found'],
])('reports %j as %s', async (address, failure) => {
  await expect(refresh(address)).rejects.toMatchObject({ failure });
});
