import { z } from 'zod';

// React Native's own XMLHttpRequest, over a native module that this test plays.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const { default: EventEmitter } = require('react-native/Libraries/vendor/emitter/EventEmitter');
  const native = Object.assign(new EventEmitter(), {
    sendRequest: jest.fn(),
    abortRequest: jest.fn(),
  });
  return { __esModule: true, default: native };
});

globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
const { default: native } = require('react-native/Libraries/Network/RCTNetworking');

const { createHttpClient } = require('@/shared/services/http/axios-client');

const REQUEST_ID = 7;
const ORIGIN = 'https://127.0.0.1';

beforeEach(() => jest.clearAllMocks());

async function startRequest(options) {
  const sending = new Promise((resolve) =>
    native.sendRequest.mockImplementation((...sent) => resolve(sent)),
  );
  const http = createHttpClient({ userAgent: 'Sortenda/test', origin: ORIGIN });
  const reply = http.request({ url: ORIGIN, schema: z.string(), ...options });
  const [, , , headers, body, , incremental, , onCreated, withCredentials] = await sending;
  onCreated(REQUEST_ID);
  return { reply, headers, body, incremental, withCredentials };
}

function receive(finalUrl, text) {
  native.emit('didReceiveNetworkResponse', [REQUEST_ID, 200, {}, finalUrl]);
  // Android reports -1 bytes of -1 for a compressed reply.
  native.emit('didReceiveNetworkIncrementalData', [REQUEST_ID, text, -1, -1]);
}

const complete = () => native.emit('didCompleteNetworkResponse', [REQUEST_ID, '', false]);

test('asks the platform for progress, our name, no cookies and no caching', async () => {
  const { reply, ...sent } = await startRequest();
  receive(ORIGIN, '"ok"');
  complete();

  expect(await reply).toBe('ok');
  expect(sent).toMatchObject({
    headers: { 'user-agent': 'Sortenda/test', 'cache-control': 'no-store' },
    incremental: true,
    withCredentials: false,
  });
});

test('leaves the multipart boundary of a form to the platform', async () => {
  const form = new FormData();
  form.append('rue', 'Lindelaan');

  const { reply, headers, body } = await startRequest({ method: 'POST', body: form });
  receive(ORIGIN, '"ok"');
  complete();
  await reply;

  expect(body).toBe(form);
  expect(headers).not.toHaveProperty('content-type');
});

test('refuses a reply that ended on http', async () => {
  const { reply } = await startRequest();
  receive('http://127.0.0.1', '"ok"');
  complete();

  await expect(reply).rejects.toThrow('redirected away from https');
});

test('stops an oversized reply whose bytes the platform does not count', async () => {
  const { reply } = await startRequest({ maxReplyBytes: 100 });
  receive(ORIGIN, ' '.repeat(101));

  await expect(reply).rejects.toThrow('too large a reply');
  expect(native.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});
