import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

import { z } from 'zod';

import { createHttpClient } from '@/shared/services/http/axios-client';

import { LOOPBACK, rawReply, serveHttps } from './https-server';

// Unlike a phone, jsdom applies CORS.
const ANY_ORIGIN = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'User-Agent, Cache-Control',
};

const reply = (status, body, headers) => () =>
  rawReply(status, body, { ...ANY_ORIGIN, ...headers });

/** Keeps sending until the client hangs up, which `closed` then reports. */
function endlessReply(chunk) {
  const endless = () => (response) => {
    response.writeHead(200, ANY_ORIGIN);
    const timer = setInterval(() => response.write(chunk), 10);
    endless.closed = once(response, 'close').then(() => clearInterval(timer));
  };
  return endless;
}

/** The guards that must hold under each of axios's adapters. */
export function testTransitGuards() {
  const server = serveHttps();
  const stranger = serveHttps({ trusted: false });
  const onPlainRequest = jest.fn((_request, response) =>
    response.writeHead(200, ANY_ORIGIN).end('"plain"'),
  );
  const plain = createServer(onPlainRequest);
  const plainOrigin = () => `http://${LOOPBACK}:${plain.address().port}`;
  const answer = (handler) =>
    server.answer((request) => (request.method === 'OPTIONS' ? reply(204) : handler)(request));
  const get = (options, http = server.http) =>
    http.request({ url: `${server.origin}/feed`, schema: z.string(), ...options });

  beforeAll(() => once(plain.listen(0, LOOPBACK), 'listening'));
  beforeEach(() => onPlainRequest.mockClear());
  afterAll(() => plain.close().closeAllConnections());

  test('reads JSON whatever the content type', async () => {
    answer(reply(200, '\uFEFF"Liège"', { 'Content-Type': 'text/html' }));

    expect(await get()).toBe('Liège');
  });

  test('refuses an http URL or origin before sending', async () => {
    const toPlain = createHttpClient({ userAgent: 'Sortenda/test', origin: plainOrigin() });

    await expect(get({ url: plainOrigin() })).rejects.toMatchObject({ failure: 'misconfigured' });
    await expect(get({}, toPlain)).rejects.toThrow('only https URLs are allowed');
    expect(server.requests).toEqual([]);
    expect(onPlainRequest).not.toHaveBeenCalled();
  });

  test('refuses an untrusted certificate', async () => {
    stranger.answer(reply(200, '"secret"'));

    await expect(get({}, stranger.http)).rejects.toMatchObject({ failure: 'unreachable' });
    expect(stranger.requests).toEqual([]);
  });

  test('follows a redirect that stays on https', async () => {
    answer(({ path }) =>
      (path === '/feed' ? reply(302, '', { Location: '/new' }) : reply(200, '"moved"'))(),
    );

    expect(await get()).toBe('moved');
  });

  test('refuses a redirect to http', async () => {
    answer(reply(302, '', { Location: plainOrigin() }));

    await expect(get()).rejects.toThrow('redirected away from https');
    // XMLHttpRequest follows it unasked; on a phone the system's ban on cleartext stops that.
    expect(onPlainRequest).toHaveBeenCalledTimes(globalThis.XMLHttpRequest ? 1 : 0);
  });

  test('gives up on a server that never answers', async () => {
    answer(() => () => {});

    await expect(get({ deadlineMs: 500 })).rejects.toMatchObject({ failure: 'timeout' });
  });

  test('gives up on a reply that keeps trickling in', async () => {
    const trickle = endlessReply(' ');
    answer(trickle);

    await expect(get({ deadlineMs: 500 })).rejects.toMatchObject({ failure: 'timeout' });
    await trickle.closed;
  });

  test('hangs up on a reply that grows past the size limit', async () => {
    const flood = endlessReply(' '.repeat(1000));
    answer(flood);

    await expect(get({ maxReplyBytes: 5000 })).rejects.toThrow('too large a reply');
    await flood.closed;
  });

  test.each([
    ['plain', (text) => reply(200, text)],
    ['compressed', (text) => reply(200, gzipSync(text), { 'Content-Encoding': 'gzip' })],
  ])('accepts a %s reply of 2 MB, but not a byte more', async (_kind, replyWith) => {
    const jsonOfSize = (bytes) => JSON.stringify('x'.repeat(bytes - 2));

    answer(replyWith(jsonOfSize(2_000_000)));
    expect(await get()).toHaveLength(1_999_998);

    answer(replyWith(jsonOfSize(2_000_001)));
    await expect(get()).rejects.toThrow('too large a reply');
  });

  test('sends no cookie back', async () => {
    answer(reply(200, '"ok"', { 'Set-Cookie': 'visitor=1; SameSite=None; Secure' }));

    await get();
    await get();

    expect(server.requests.at(-1).headers).not.toHaveProperty('cookie');
  });

  test('hangs up when the caller cancels, and then sends nothing more', async () => {
    const caller = new AbortController();
    const onRequest = jest.fn(() => () => caller.abort());
    answer(onRequest);

    await expect(get({ signal: caller.signal })).rejects.toThrow('no longer needed');
    await expect(get({ signal: caller.signal })).rejects.toThrow('no longer needed');
    expect(onRequest).toHaveBeenCalledTimes(1);
  });

  return { server, get };
}
