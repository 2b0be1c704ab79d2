import { EventEmitter } from 'node:events';

/** The native side of XMLHttpRequest and fetch. It opens no socket: `answer` plays every host. */
export function createNetwork() {
  const events = new EventEmitter();
  const network = { requests: [], answer: () => undefined };

  async function sendRequest(method, _name, url, headers, body, ...options) {
    const [, , , onCreated] = options;
    const { pathname, searchParams } = new URL(url);
    const id = network.requests.push({ method, url, headers, body });
    onCreated(id);
    const reply = await network.answer({ path: pathname, query: Object.fromEntries(searchParams) });
    if (reply) {
      events.emit('didReceiveNetworkResponse', [id, 200, {}, url]);
      events.emit('didReceiveNetworkData', [id, JSON.stringify(reply)]);
    }
    events.emit('didCompleteNetworkResponse', [id, reply ? '' : 'No route to host', false]);
  }

  function addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  }

  return { network, networking: { sendRequest, addListener, abortRequest() {} } };
}
