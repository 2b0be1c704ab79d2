import '../support/install-xhr';
import { testTransitGuards } from '../support/transit-guards';

const { server, get } = testTransitGuards();

test('runs on XMLHttpRequest, as on a phone', async () => {
  const send = jest.spyOn(XMLHttpRequest.prototype, 'send');
  server.answer(() => 'ok');

  await Promise.allSettled([get()]);

  expect(send).toHaveBeenCalledTimes(1);
});
