import snapshot from '../../fixtures/storage-v1.json';
import { createPhone } from '../../support/phone-storage';

jest.mock('expo-crypto', () => ({}));

// Phones hold these rows. When this fails, add a migration: never change the snapshot.
it('opens everything that version 1 stored', async () => {
  const phone = createPhone(snapshot);
  const app = {
    ...phone.start(),
    ...require('@/shared/stores/calendar-cache'),
    ...require('@/shared/stores/drop-points'),
    ...require('@/shared/stores/load-stores'),
    ...require('@/shared/stores/own-days'),
    ...require('@/shared/stores/profile'),
    ...require('@/shared/stores/reminders'),
    ...require('@/shared/stores/scan'),
  };
  await app.loadStores();
  await Promise.all([app.loadHistory(), app.loadPointLists(), app.loadNotices()]);
  await app.flushStorage();

  expect(phone.rows).toEqual(snapshot);
  expect(Object.keys(snapshot).filter((key) => !phone.log.reads.includes(key))).toEqual([
    'sortenda.set-aside.1.reminders',
  ]);

  const { profile } = app.useProfileStore.getState();
  expect(profile).toMatchObject({
    postcode: '9000',
    streetName: 'Veldstraat',
    houseNumber: '12',
    reminderTime: '19:00',
  });
  expect(app.useReminderSettingsStore.getState().settings).toContainEqual({
    streamId: 'pmd',
    enabled: false,
    notificationIds: [],
  });
  expect(app.useOwnDaysStore.getState().ownDays).toMatchObject([
    { streamId: 'glass', everyWeeks: 4, firstDate: '2027-01-20' },
  ]);
  expect(app.cachedSchedule(profile).data.collections[0]).toMatchObject({
    streamId: 'pmd',
    date: '2027-01-13',
  });
  expect(app.savedPointList(profile, 'sample-park').points).toMatchObject([
    { name: 'Recyclagepark De Vaart' },
  ]);
  expect(app.useScanStore.getState()).toEqual({
    recentItemIds: ['lipstick'],
    acceptedPhotoHost: 'photos.example',
  });
  expect(app.useNoticesStore.getState()).toEqual({ setAsideSeen: 1 });

  expect(app.useRewardsStore.getState()).toMatchObject({
    points: 80,
    unlocks: [{ badgeId: 'cosmetics-bronze' }],
    recordsByCategory: { cosmetics: 5 },
  });
  expect(Object.values(app.useHistoryStore.getState()).flat()).toMatchObject([
    {
      itemName: 'Garden gnome',
      streamId: 'park',
      category: undefined,
      confidence: 0.71,
      source: 'ai',
      pointsAwarded: 10,
    },
    ...[30, 10, 10, 10, 10].map((pointsAwarded) => ({ itemId: 'lipstick', pointsAwarded })),
  ]);
});
