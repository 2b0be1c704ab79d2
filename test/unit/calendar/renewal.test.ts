import { homeIn, phoneInUse, publishing } from '../../support/calendar-phone';
import { round, SAME_EVENING, weekly } from '../../support/rounds';

const PMD_TOMORROW = [round('2027-01-13', 'pmd')];
const texts = (phone) => phone.pending().map(({ title, body }) => `${title} | ${body}`);
const eraseAll = (phone) =>
  phone.act(async (app) => {
    await app.eraseStorage();
    await app.eraseCalendar(phone.services);
  });

test('a moved round loses its old reminder and says that it moved', async () => {
  const phone = await phoneInUse(publishing(PMD_TOMORROW));
  phone.feed.mockImplementation(
    publishing([round('2027-01-14', 'pmd', { movedFrom: '2027-01-13' })]),
  );

  await phone.refresh();

  expect(phone.reminders()).toEqual(['2027-01-13 19:00 Tomorrow: PMD']);
  expect(phone.pending()[0].body).toBe(
    'Collection on Thursday 14 January. Moved from Wednesday 13 January.',
  );
});

test('a switch outlasts a gap and a new name, and a new stream is on', async () => {
  const phone = await phoneInUse(publishing([round('2027-01-13', 'garden')]));
  await phone.act((app) => app.changeReminderSetting('garden', { enabled: false }));
  phone.feed.mockImplementation(publishing(PMD_TOMORROW));
  await phone.refresh();
  await phone.launch();

  const name = { nl: 'Snoeihout', fr: 'Branchages', en: 'Prunings' };
  phone.feed.mockImplementation(
    publishing([round('2027-01-14', 'garden', { name }), round('2027-01-15', 'glass')]),
  );
  await phone.refresh();

  expect(phone.reminders()).toEqual(['2027-01-14 19:00 Tomorrow: Glass']);
});

test('words the put-out window, the nudge, and a round to book', async () => {
  const phone = await phoneInUse(
    publishing([
      round('2027-01-13', 'pmd', SAME_EVENING),
      round('2027-01-13', 'glass', SAME_EVENING),
      round('2027-01-15', 'bulky', { onRequest: true }),
    ]),
  );
  const evening =
    'Collection on Wednesday 13 January. Put it out on the day itself, between 18:00 and 20:00.';

  expect(texts(phone)).toEqual([
    `Tomorrow: PMD | ${evening}`,
    `Tomorrow: Glass | ${evening}`,
    'Put out now: PMD, Glass | The truck comes this evening. Put it out before 20:00.',
    'Tomorrow: Bulky waste | Collection on Friday 15 January. On request only: book first.',
    'Your reminders are running out | Open Sortenda to get the next collection dates.',
  ]);
});

test('a setting lists the ids of its notifications', async () => {
  const phone = await phoneInUse(publishing(PMD_TOMORROW));

  expect(phone.app.useReminderSettingsStore.getState().settings).toEqual([
    { streamId: 'pmd', enabled: true, notificationIds: [phone.pending()[0].id] },
  ]);
});

test('a renewal leaves a test reminder alone', async () => {
  const phone = await phoneInUse(publishing([]));
  await phone.scheduler.schedule(
    null,
    new Date(Date.now() + 5000),
    phone.app.wordNotice('test', 'en'),
  );

  await phone.foreground();

  expect(phone.reminders()).toEqual(['2027-01-12 10:00 Your reminders work']);
});

test('a refusal by the phone is reported, and the next renewal makes it good', async () => {
  const phone = await phoneInUse(publishing(PMD_TOMORROW));
  const status = () => phone.app.useReminderStatusStore.getState();
  phone.beforeWrite = jest.fn().mockRejectedValueOnce(new Error('Refused'));

  await phone.act((app) => app.updateProfile({ reminderTime: '20:00' }));
  expect([status().failed, ...phone.reminders()]).toEqual([true, '2027-01-12 19:00 Tomorrow: PMD']);

  await phone.foreground();
  expect([status().failed, ...phone.reminders()]).toEqual([
    false,
    '2027-01-12 20:00 Tomorrow: PMD',
  ]);
});

describe('the background task', () => {
  test('refreshes, stores and renews with no screen, in the language of the profile', async () => {
    const phone = await phoneInUse(publishing(PMD_TOMORROW));
    await phone.act((app) => app.updateProfile({ language: 'nl' }));
    phone.kill();
    phone.wait(7 * 24);
    phone.feed.mockImplementation(publishing([round('2027-01-22', 'residual')]));

    await phone.wakeInBackground();
    phone.kill();

    expect(texts(phone)[0]).toBe('Morgen: Restafval | Ophaling op vrijdag 22 januari.');
    expect(phone.disk.get('sortenda.calendar')).toContain('2027-01-22');
  });

  test('does not undo what a running app has yet to store', async () => {
    const phone = await phoneInUse(publishing(PMD_TOMORROW));

    const task = phone.wakeInBackground();
    await phone.act((app) => app.updateProfile({ reminderTime: '21:00' }));
    await task;

    expect(phone.reminders()).toEqual(['2027-01-12 21:00 Tomorrow: PMD']);
  });
});

describe('erasing', () => {
  test('leaves nothing, though a renewal is halfway and a reminder is shown', async () => {
    const phone = await phoneInUse(publishing(weekly('2027-01-13', 'pmd', 8)));
    phone.wait(25);
    phone.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 2));
    await phone.foreground();

    await eraseAll(phone);
    await phone.foreground();
    await phone.wakeInBackground();

    expect(phone.scheduler.scheduled.getState()).toEqual([]);
    expect([...phone.disk]).toEqual([]);
    expect(phone.app.cachedSchedule(homeIn('Veldstraat'))).toBeUndefined();
    expect(phone.services.backgroundRefresh.stop).toHaveBeenCalled();
    expect(phone.services.fileSharing.removeFiles).toHaveBeenCalled();
  });

  test('lets a new household start in the same run, with every reminder on', async () => {
    const phone = await phoneInUse(publishing(PMD_TOMORROW));
    await phone.act((app) => app.changeReminderSetting('pmd', { enabled: false }));

    await eraseAll(phone);
    await phone.onboard();

    expect(phone.reminders()).toEqual(['2027-01-12 19:00 Tomorrow: PMD']);
    expect(phone.disk.get('sortenda.calendar')).toContain('2027-01-13');
  });
});
