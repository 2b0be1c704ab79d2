import { once } from 'node:events';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import tls from 'node:tls';

import { generate } from 'selfsigned';

import { createHttpClient } from '@/shared/services/http/axios-client';

export const LOOPBACK = '127.0.0.1';

function createCertificate() {
  return generate([{ name: 'commonName', value: `Test ${Math.random()}` }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: LOOPBACK }] }],
  });
}

/** Adds one root to this process's trust store, as NODE_EXTRA_CA_CERTS does. Every check stays on. */
function trust(certificate) {
  const { createSecureContext } = tls;
  tls.createSecureContext = (options) => {
    const secureContext = createSecureContext(options);
    secureContext.context.addCACert(certificate);
    return secureContext;
  };
  return () => (tls.createSecureContext = createSecureContext);
}

/** An answer other than JSON with status 200, for a handler to return. */
export function rawReply(status, body = '', headers = {}) {
  return (response) => response.writeHead(status, headers).end(body);
}

/**
 * Runs an HTTPS server on the loopback address for the tests of a file.
 *
 * `server.answer(handler)` sets what it says in one test. The handler gets
 * `{ method, path, query, headers, body }` and returns a value to send as JSON, a function that
 * writes the response itself, or nothing for a 404. `server.requests` lists what came in, and
 * `server.http` is the production client with every request pointed at this server.
 */
export function serveHttps({ trusted = true } = {}) {
  let listener;
  let handler;
  let distrust;
  const server = {
    requests: [],
    answer(next) {
      handler = next;
    },
  };

  async function respond(incoming, response) {
    const { method, headers, url } = incoming;
    const { pathname: path, searchParams } = new URL(url, server.origin);
    const query = Object.fromEntries(searchParams);
    const request = { method, path, query, headers, body: await text(incoming) };
    server.requests.push(request);

    const reply = (await handler?.(request)) ?? rawReply(404);
    response.setHeader('Content-Type', 'application/json');
    if (typeof reply === 'function') reply(response);
    else response.end(JSON.stringify(reply));
  }

  beforeAll(async () => {
    const { cert, private: key } = await createCertificate();
    listener = https.createServer({ cert, key }, respond).listen(0, LOOPBACK);
    await once(listener, 'listening');
    if (trusted) distrust = trust(cert);
    server.certificate = cert;
    server.origin = `https://${LOOPBACK}:${listener.address().port}`;
    server.http = createHttpClient({ userAgent: 'Sortenda/test', origin: server.origin });
  });

  afterEach(() => {
    handler = undefined;
    server.requests = [];
  });

  afterAll(() => {
    distrust?.();
    listener.close().closeAllConnections();
  });

  return server;
}
