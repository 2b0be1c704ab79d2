import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useCalendar } from '@/shared/hooks/use-calendar';
import { useCalendarExport } from '@/shared/hooks/use-calendar-export';
import { ServiceError, ServicesContext } from '@/shared/services';
import { createProfile } from '@/shared/stores/profile';
import { queryClient } from '@/shared/stores/query-client';

import { createMemoryReminderScheduler } from '../../dev/stand-ins/memory-reminder-scheduler';
import { homeIn, publishing } from '../support/calendar-phone';
import { round } from '../support/rounds';

jest.mock('@/shared/ui', () => ({ showToast: jest.fn() }));

const BULKY = [round('2027-01-13', 'bulky', { onRequest: true })];
const fetchSchedule = jest.fn();
const services = {
  scheduleSource: { fetchSchedule },
  reminderScheduler: createMemoryReminderScheduler(() => 'granted'),
  fileSharing: { share: jest.fn() },
};
const wrapper = ({ children }) => (
  <ServicesContext value={services}>
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  </ServicesContext>
);

const settle = (action) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(10);
  });

async function refreshWith({ result }, reply) {
  fetchSchedule.mockImplementation(reply);
  await settle(result.current.refresh);
  return result.current;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T10:00:00+01:00') });
  queryClient.clear();
  createProfile(homeIn('Veldstraat'), { reminderTime: '19:00', language: 'en' });
});

test('tells no calendar from a failure, and shows cached dates beside a failure', async () => {
  const hook = renderHook(useCalendar, { wrapper });
  const timeOut = () => Promise.reject(new ServiceError('timeout', 'Made up'));

  expect(hook.result.current.status).toBe('loading');
  expect(await refreshWith(hook, publishing([]))).toMatchObject({ status: 'no-calendar' });
  expect(await refreshWith(hook, timeOut)).toMatchObject({ status: 'failed', failure: 'timeout' });
  expect(await refreshWith(hook, publishing(BULKY))).toMatchObject({
    status: 'ready',
    failure: undefined,
    knownUntil: '2027-01-13',
  });
  expect(await refreshWith(hook, timeOut)).toMatchObject({
    status: 'ready',
    failure: 'timeout',
    collections: BULKY,
  });
});

test('a refresh outlives the screen that started it', async () => {
  const hook = renderHook(useCalendar, { wrapper });
  let answer;
  await refreshWith(
    hook,
    (...request) =>
      new Promise((resolve) => (answer = () => resolve(publishing(BULKY)(...request)))),
  );

  hook.unmount();
  await settle(answer);

  expect(renderHook(useCalendar, { wrapper }).result.current.collections).toEqual(BULKY);
});

test('shares the known dates with their notes', async () => {
  await refreshWith(renderHook(useCalendar, { wrapper }), publishing(BULKY));

  await settle(renderHook(useCalendarExport, { wrapper }).result.current.share);

  const [{ name, text }] = services.fileSharing.share.mock.lastCall;
  expect(name).toBe('sortenda.ics');
  expect(text).toContain('SUMMARY:Collection: Bulky waste');
  expect(text).toContain('DESCRIPTION:On request only: book first.');
});
