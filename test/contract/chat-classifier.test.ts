import { SORT_STREAM_IDS } from '@/shared/domain/streams';
import { createChatClassifier } from '@/shared/services/sort-classifier/chat-classifier';

import { chatReply } from '../support/chat-reply';
import { rawReply, serveHttps } from '../support/https-server';

const server = serveHttps();
const JPEG = '/9j/2Q==';

function classify(endpoint, http = server.http) {
  return createChatClassifier(http, {
    baseUrl: server.origin,
    model: 'sorter',
    ...endpoint,
  }).classify(JPEG, 'fr');
}

test('posts the photo, the language and the schema, and reads the answer', async () => {
  server.answer(() => chatReply({ alternatives: ['glass', 'pmd', 'glass'] }));

  expect(await classify()).toEqual({
    itemName: 'Bottle',
    searchTerm: 'plastic bottle',
    streamId: 'pmd',
    confidence: 0.93,
    alternatives: ['glass'],
  });

  const [{ method, path, headers, body }] = server.requests;
  const { messages, response_format, ...settings } = JSON.parse(body);
  expect([method, path, headers.authorization]).toEqual([
    'POST',
    '/v1/chat/completions',
    undefined,
  ]);
  expect(settings).toEqual({
    model: 'sorter',
    stream: false,
    temperature: 0,
    max_tokens: 200,
    reasoning_effort: 'none',
  });
  expect(messages[1].content).toEqual([
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${JPEG}` } },
    { type: 'text', text: 'What is this item? Name it in Belgian French.' },
  ]);
  const { required, properties } = response_format.json_schema.schema;
  expect(properties.streamId.enum).toEqual(SORT_STREAM_IDS);
  for (const name of [...required, ...SORT_STREAM_IDS])
    expect(messages[0].content).toContain(`\n${name}: `);
});

test.each(['/ai', '/ai/', '/ai/v1', '/ai/v1/'])(
  'sends the key to the base path %s',
  async (base) => {
    server.answer(() => chatReply());

    await classify({ baseUrl: server.origin + base, apiKey: 'made-up' });

    expect(server.requests).toMatchObject([
      { path: '/ai/v1/chat/completions', headers: { authorization: 'Bearer made-up' } },
    ]);
  },
);

test.each([
  ['a cut-off answer', chatReply({}, { finish_reason: 'length' })],
  ['a refusal', chatReply({}, { message: { ...chatReply().choices[0].message, refusal: 'No.' } })],
  ['only reasoning', chatReply({}, { message: { content: '', reasoning: 'Hmm.' } })],
  ['prose', chatReply({}, { message: { content: 'This is a bottle.' } })],
  ['no choice', { choices: [] }],
  ['an unknown stream', chatReply({ streamId: 'landfill' })],
  ['a confidence out of range', chatReply({ confidencePercent: 522 })],
  ['a confidence on another scale', chatReply({ confidencePercent: 0.9 })],
  ['an endless name', chatReply({ itemName: 'x'.repeat(61) })],
])('rejects %s', async (_case, reply) => {
  server.answer(() => reply);

  await expect(classify()).rejects.toMatchObject({ failure: 'bad-reply' });
});

test.each([
  [401, 'misconfigured'],
  [403, 'misconfigured'],
  [404, 'misconfigured'],
  [400, 'unreachable'],
  [503, 'unreachable'],
])('reports status %i as %s, without a retry', async (status, failure) => {
  server.answer(() => rawReply(status, JSON.stringify(chatReply())));

  await expect(classify()).rejects.toMatchObject({ failure });
  expect(server.requests).toHaveLength(1);
});

test('allows ten seconds for upload and answer together', async () => {
  server.answer(() => chatReply());
  const request = jest.fn(server.http.request);

  await classify({}, { request });

  expect(request.mock.calls).toMatchObject([[{ deadlineMs: 10_000 }]]);
});
