import { chatReply } from '../support/chat-reply';
import { rawReply, serveHttps } from '../support/https-server';
import { entry, recycleFeed, shift } from '../support/recycle-feed';
import { runProbe } from '../support/run-probe';

const server = serveHttps();
const failure = (error) => ({ exitCode: 1, results: [], error });

describe('calendar', () => {
  const calendar = (street, ...more) =>
    runProbe(server, [
      'calendar',
      '--postcode=B-9000',
      '--number=12 bus 3',
      '--now=2027-03-22T10:00:00Z',
      `--street=${street}`,
      ...more,
    ]);

  beforeEach(() => {
    const entries = [
      entry('2027-03-23', '123'),
      ...Object.values(shift('2027-03-29', '2027-03-31', '125')),
    ];
    server.answer(
      recycleFeed({ '9000-44021': { 'Dr. Andrélaan': entries, 'Korte Dr. Andrélaan': [] } }),
    );
  });

  test('prints collections and reminders for an address as people type it', async () => {
    expect(await calendar(' dr andrelaan')).toMatchObject({
      exitCode: 0,
      results: [
        {
          collections: [
            { date: '2027-03-23', streamId: 'paper' },
            { date: '2027-03-31', streamId: 'pmd' },
          ],
          reminders: [
            { at: '2027-03-22T18:00:00.000Z', date: '2027-03-23', streamId: 'paper' },
            { at: '2027-03-30T17:00:00.000Z', date: '2027-03-31', streamId: 'pmd' },
          ],
        },
      ],
    });
    expect(server.requests.at(-1)).toMatchObject({
      query: { houseNumber: '12' },
      headers: { 'user-agent': expect.stringMatching(/^Sortenda\/\d/) },
    });
  });

  test.each([
    ['andré', 'Several streets match "andré": Dr. Andrélaan, Korte Dr. Andrélaan'],
    ['Nergensweg', 'Street not found: nothing in this postcode matches "Nergensweg"'],
  ])('does not guess which street "%s" is', async (street, cause) => {
    expect(await calendar(street)).toEqual(failure(cause));
  });

  test('names each wrong option before asking anything', async () => {
    expect(await calendar('Andrélaan', '--postcode=123', '--number=bus')).toEqual(
      failure(
        '--postcode "123" must be four digits, from 1000 to 9999; --number "bus" is not a house number such as 12 or 12A',
      ),
    );
    expect(server.requests).toEqual([]);
  });

  test('says in one line that the service is down', async () => {
    server.answer(() => rawReply(503));

    expect(await calendar('Andrélaan')).toEqual(
      failure(expect.stringMatching(/^Service unreachable: .* status 503$/)),
    );
  });
});

describe('sort', () => {
  const question = (query, postcode = '9000') =>
    JSON.stringify({ query, postcode, language: 'nl' });

  test('answers each line of a file saved on Windows', async () => {
    const input = `\uFEFF${question('krant')}\r\n\r\n${question('qqxxzz', 5000)}`;

    expect((await runProbe(server, ['sort'], { input })).results).toMatchObject([
      { query: 'krant', verdict: 'sure', streamId: 'paper', category: 'paper' },
      { query: 'qqxxzz', verdict: 'none', streamId: null },
    ]);
  });

  test('names the line that it cannot read', async () => {
    expect(await runProbe(server, ['sort'], { input: '\n{"query": "krant"}' })).toEqual(
      failure('Line 2: postcode is missing'),
    );
  });
});

describe('photo', () => {
  // The probe sends a file as it is, so any will do.
  const file = __filename;
  const photo = (files, env) => runProbe(server, ['photo', '--postcode=9000', ...files], { env });

  test('answers each file, and lets the guide overrule the model', async () => {
    const replies = [chatReply({ searchTerm: 'newspaper' }), chatReply({ confidencePercent: 40 })];
    server.answer(() => replies.shift());

    expect((await photo([file, file])).results).toMatchObject([
      { file, verdict: 'sure', streamId: 'paper', confidence: 0.93 },
      { file, verdict: 'unsure', confidence: 0.4, options: ['pmd', 'glass', 'residual'] },
    ]);
  });

  test("uses the publisher's path, model and key", async () => {
    server.answer(() => chatReply());

    await photo([file], {
      EXPO_PUBLIC_PHOTO_URL: `${server.origin}/ai`,
      EXPO_PUBLIC_PHOTO_MODEL: 'sorter',
      EXPO_PUBLIC_PHOTO_KEY: 'made-up',
    });

    const [{ path, headers, body }] = server.requests;
    expect([path, JSON.parse(body).model, headers.authorization]).toEqual([
      '/ai/v1/chat/completions',
      'sorter',
      'Bearer made-up',
    ]);
  });
});
