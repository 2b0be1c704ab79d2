import { failureOf } from '@/shared/services';
import { createHttpClient } from '@/shared/services/http/axios-client';
import { createPublicScheduleSource } from '@/shared/services/schedule-source/public-schedule-source';

import { homeIn, phoneInUse } from '../support/calendar-phone';
import { rawReply, serveHttps } from '../support/https-server';
import { entry, recycleFeed, streetIdOf } from '../support/recycle-feed';

const server = serveHttps();
const stranger = serveHttps({ trusted: false });

const HOME = { ...homeIn('Veldstraat'), streetId: streetIdOf('9000-44021', 'Veldstraat') };
const feedWith = (date) =>
  recycleFeed({ '9000-44021': { Veldstraat: [entry(date, 'new', 'PMD')] } });
const through = (http) => createPublicScheduleSource(http).fetchSchedule;
const plainOrigin = () => server.origin.replace('https:', 'http:');

function answering(handler, limits = {}) {
  server.answer(handler);
  return { request: (request) => server.http.request({ ...request, ...limits }) };
}

const firstPageOnly = ({ query }) =>
  Number(query.page ?? 1) === 1
    ? { items: [entry('2027-01-20', 'new', 'PMD')], pages: 2 }
    : rawReply(503);

test.each([
  [
    'plain http',
    'misconfigured',
    () => createHttpClient({ userAgent: 'Sortenda/test', origin: plainOrigin() }),
  ],
  ['an untrusted certificate', 'unreachable', () => stranger.http],
  [
    'a downgrade redirect',
    'unreachable',
    () => answering(() => rawReply(302, '', { Location: plainOrigin() })),
  ],
  [
    'a stalled reply',
    'timeout',
    () => answering(() => (response) => response.write('{'), { deadlineMs: 300 }),
  ],
  [
    'an oversized reply',
    'bad-reply',
    () =>
      answering((request) => ({
        ...feedWith('2027-01-20')(request),
        padding: 'x'.repeat(2_000_000),
      })),
  ],
  ['an HTML page', 'bad-reply', () => answering(() => rawReply(200, '<html>Blocked</html>'))],
  ['a second page that fails', 'unreachable', () => answering(firstPageOnly)],
])('the cache and its reminders are intact after %s', async (_fault, failure, faultyClient) => {
  server.answer(feedWith('2027-01-13'));
  stranger.answer(feedWith('2027-01-20'));
  const phone = await phoneInUse(through(server.http), HOME);
  await phone.refresh();
  const before = phone.cached().data;

  phone.feed.mockImplementation(through(faultyClient()));
  await phone.refresh();
  expect(phone.cached().status).toBe('error');
  expect(failureOf(phone.cached().error)).toBe(failure);

  await phone.launch();
  expect(phone.cached().data).toEqual(before);
  expect(phone.reminders()).toEqual(['2027-01-12 19:00 Tomorrow: PMD']);
});
