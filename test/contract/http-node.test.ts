import { z } from 'zod';

import { userAgentFor } from '@/shared/services/http/user-agent';

import { rawReply } from '../support/https-server';
import { testTransitGuards } from '../support/transit-guards';

const { server, get } = testTransitGuards();

test('names the app, and its publisher where a contact is set', async () => {
  server.answer(() => 'ok');

  await get();

  expect(server.requests[0].headers['user-agent']).toBe('Sortenda/test');
  expect(userAgentFor('1.2.0')).toBe('Sortenda/1.2.0');
  expect(userAgentFor('1.2.0', 'app@example.org')).toBe('Sortenda/1.2.0 (app@example.org)');
});

test('keeps typed text inside its own parameter', async () => {
  server.answer(() => 'ok');
  const q = "l'Été + 100% &size=1#/../";

  await get({ params: { q } });

  expect(server.requests.map(({ path, query }) => [path, query])).toEqual([['/feed', { q }]]);
});

test.each([
  ['an HTML page', rawReply(200, '<html></html>'), 'bad-reply', 'did not answer with JSON'],
  ['an empty body', rawReply(200), 'bad-reply', 'did not answer with JSON'],
  ['another shape', { items: 3 }, 'bad-reply', 'reply.items'],
  ['an error status', rawReply(503, '{"items":[]}'), 'unreachable', 'HTTP status 503'],
])('reports %s without repeating the query', async (_case, reply, failure, cause) => {
  server.answer(() => reply);
  const schema = z.object({ items: z.array(z.string()) });

  const error = await get({ schema, params: { street: 'Lindelaan' } }).catch((thrown) => thrown);

  expect(error).toMatchObject({ failure, message: expect.stringContaining(cause) });
  expect(error.message).not.toContain('Lindelaan');
});
