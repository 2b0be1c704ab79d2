import { expect, test } from '@playwright/test';

import {
  expectAccessible,
  openApp,
  press,
  toggleScenario,
  visibleText,
} from '../support/browser-app';
import { openScheduledReminders, scheduledReminders } from '../support/scheduled-reminders';

const path = '/settings/reminders';
const PMD_TONIGHT = '2027-01-12 19:00 · Tomorrow: PMD';
const flip = (page, name) => page.getByRole('switch', { name }).click();

async function openReminders(page) {
  await openApp(page, { path });
  await expect(visibleText(page, 'Reminders set until 12 March')).toBeVisible();
}

test('check 3: PMD tomorrow is reminded of today at 19:00, until PMD is switched off', async ({
  page,
}) => {
  await openReminders(page);
  await expectAccessible(page);
  const before = await scheduledReminders(page);
  expect(before[0]).toBe(PMD_TONIGHT);
  expect(before.at(-1)).toBe('2027-03-12 19:00 · Your reminders are running out');

  await flip(page, 'PMD');

  const withoutPmd = before.filter((reminder) => !reminder.includes('PMD'));
  expect(await scheduledReminders(page)).toEqual(withoutPmd);
  await page.goto(`${path}?scenario=offline`);
  await expect(page.getByRole('switch', { name: 'PMD' })).not.toBeChecked();
  expect(await scheduledReminders(page)).toEqual(withoutPmd);
});

test('the time moves every reminder, and the master switch stops them all', async ({ page }) => {
  await openReminders(page);

  await page.getByLabel('Hour').selectOption('20');
  await page.getByLabel('Minute').selectOption('30');
  await expect(page.getByRole('switch', { name: 'PMD' })).toContainText('today at 20:30');
  const times = (await scheduledReminders(page)).map((reminder) => reminder.slice(11, 16));
  expect([...new Set(times)]).toEqual(['20:30']);

  await flip(page, 'Remind me');
  expect(await scheduledReminders(page)).toEqual([]);
});

test('a test reminder is sent beside the real ones', async ({ page }) => {
  await openReminders(page);

  await press(page, 'Send a test reminder');

  await expect(visibleText(page, 'The test reminder arrives in a few seconds.')).toBeVisible();
  expect((await scheduledReminders(page)).slice(0, 2)).toEqual([
    expect.stringContaining('Your reminders work'),
    PMD_TONIGHT,
  ]);
});

test('without permission nothing is scheduled, and granting it starts the reminders', async ({
  page,
}) => {
  await openApp(page, { path, scenario: 'notifications-denied' });
  await expect(page.getByRole('switch', { name: 'PMD' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
  await expectAccessible(page);
  expect(await scheduledReminders(page)).toEqual([]);

  await toggleScenario(page, 'Notifications denied');

  expect((await scheduledReminders(page))[0]).toBe(PMD_TONIGHT);
});

for (const from of [path, '/badges']) {
  test(`tapping a reminder opens the calendar from ${from}`, async ({ page }) => {
    await openApp(page, { path: from });

    await (await openScheduledReminders(page)).first().click();

    await expect(page.getByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
  });
}

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the day rolls over at Belgian midnight while the app is open', async ({ page }) => {
    await openApp(page, { path, now: '2027-01-12T23:50:00+01:00' });
    const residual = page.getByRole('switch', { name: 'Residual waste' });
    await expect(residual).toContainText('Thursday 14 January at 19:00');

    await page.clock.fastForward('11:00');

    await expect(residual).toContainText('tomorrow at 19:00');
  });
});
