import { setTimeout as pause } from 'node:timers/promises';

import { createStore } from 'zustand';

import { belgianClockTime, belgianDate } from '@/shared/domain/dates';

import { createMemoryReminderScheduler } from '../../dev/stand-ins/memory-reminder-scheduler';

// These hold no household, so a restart need not spend time on loading them again.
const KEPT_MODULES = [
  'zod',
  'zustand',
  'zustand/middleware',
  'async-mutex',
  '@tanstack/react-query',
  '@tanstack/react-query-persist-client',
  '@tanstack/query-async-storage-persister',
  '@/shared/domain/address',
  '@/shared/i18n',
  '@/shared/services',
].map((name) => [name, jest.requireActual(name)]);

const REAL_TIMERS = ['nextTick', 'queueMicrotask', 'hrtime', 'performance'].concat(
  ['Timeout', 'Interval', 'Immediate'].flatMap((timer) => [`set${timer}`, `clear${timer}`]),
);

export const homeIn = (streetName) => ({
  postcode: '9000',
  municipalityId: '44021',
  associationId: 'ivago',
  streetId: streetName,
  streetName,
  areaId: '9000-44021',
  houseNumber: '12',
});

/** A `fetchSchedule` that answers with these collections. */
export const publishing =
  (collections, street = undefined) =>
  async ({ streetId, streetName, areaId }, now) => ({
    collections,
    fetchedAt: now.toISOString(),
    street: street ?? { id: streetId, name: streetName, areaId },
  });

/** Loads the app's modules afresh, as a new process does. */
function loadApp(storage, appState) {
  const addEventListener = (_event, listener) => ({
    remove: appState.subscribe(() => listener('active')),
  });
  jest.resetModules();
  for (const [name, exports] of [
    ...KEPT_MODULES,
    ['@react-native-async-storage/async-storage', storage],
    ['expo-crypto', require('node:crypto')],
    // Where Babel points React Native's AppState in Node.
    ['react-native-web/dist/exports/AppState', { addEventListener }],
  ]) {
    jest.doMock(name, () => exports);
  }
  const stores = ['calendar-cache', 'load-stores', 'own-days', 'profile', 'reminders', 'storage'];
  return Object.assign(
    {},
    require('@/shared/upkeep'),
    ...stores.map((store) => require(`@/shared/stores/${store}`)),
  );
}

/**
 * A phone without screens. Its disk, clock and notification queue outlive the app, whose modules
 * are `phone.app`. `phone.beforeWrite` runs ahead of each change to the queue.
 */
function createPhone(fetchSchedule, now = '2027-01-12T10:00:00+01:00') {
  jest.useFakeTimers({ now: new Date(now), doNotFake: REAL_TIMERS as never });
  const disk = new Map();
  const online = createStore(() => true);
  const scheduler = createMemoryReminderScheduler(() => phone.permission);
  let running;

  function startProcess() {
    const appState = (running = createStore(() => ({})));
    // Whatever a killed process was waiting for never happens.
    const whileAlive =
      (call) =>
      async (...args) =>
        running === appState ? call(...args) : new Promise(() => {});
    const write = (call) =>
      whileAlive(async (...args) => {
        await phone.beforeWrite?.();
        return whileAlive(call)(...args);
      });

    phone.app = loadApp(
      {
        getItem: whileAlive((key) => disk.get(key) ?? null),
        getAllKeys: whileAlive(() => [...disk.keys()]),
        setItem: whileAlive((key, text) => disk.set(key, text)),
        multiSet: whileAlive((rows) => rows.forEach(([key, text]) => disk.set(key, text))),
        removeItem: whileAlive((key) => disk.delete(key)),
        multiRemove: whileAlive((keys) => keys.forEach((key) => disk.delete(key))),
      },
      appState,
    );
    phone.services = {
      scheduleSource: { fetchSchedule: whileAlive(phone.feed) },
      reminderScheduler: {
        ...scheduler,
        schedule: write(scheduler.schedule),
        cancel: write(scheduler.cancel),
      },
      connectivity: { isOnline: online.getState, subscribe: online.subscribe },
      backgroundRefresh: { stop: jest.fn() },
      fileSharing: { removeFiles: jest.fn() },
    };
  }

  const phone: Record<string, any> = {
    disk,
    scheduler,
    permission: 'granted',
    feed: jest.fn(fetchSchedule),

    /** Does something in the app, and lets everything that follows from it finish. */
    async act(action) {
      await action(phone.app);
      await pause();
      await pause();
    },
    kill: () => (running = undefined),
    async launch() {
      startProcess();
      await phone.app.loadStores();
      await phone.act((app) => app.startUpkeep(phone.services));
    },
    async wakeInBackground() {
      if (!running) startProcess();
      await phone.app.runInBackground(phone.services);
    },
    onboard: (home = homeIn('Veldstraat')) =>
      phone.act((app) => app.createProfile(home, { reminderTime: '19:00', language: 'en' })),
    foreground: () => phone.act(() => running.setState({})),
    setOnline: (value) => phone.act(() => online.setState(value)),
    refresh: () => phone.act((app) => app.refreshCalendar(phone.services)),
    wait: (hours) => jest.setSystemTime(Date.now() + hours * 3_600_000),

    cached: () => phone.app.cachedSchedule(phone.app.useProfileStore.getState().profile),
    pending: () => scheduler.scheduled.getState().filter(({ at }) => at > new Date()),
    reminders: () =>
      phone
        .pending()
        .filter(({ kind }) => kind !== 'closing')
        .map(({ at, title }) => `${belgianDate(at)} ${belgianClockTime(at)} ${title}`),
  };
  return phone;
}

export async function phoneInUse(fetchSchedule, home = undefined) {
  const phone = createPhone(fetchSchedule);
  await phone.launch();
  await phone.onboard(home);
  return phone;
}
