import { expect, test } from '@playwright/test';

import { expectAccessible, openApp, press, storedRow, visibleText } from '../support/browser-app';
import { scheduledReminders } from '../support/scheduled-reminders';

const start = { path: '/settings/own-days', scenario: 'no-calendar' };

const glassIn = (streetName) => ({
  'sortenda.own-days': storedRow({
    ownDays: [
      {
        id: 'glass',
        streamId: 'glass',
        everyWeeks: 4,
        firstDate: '2026-12-24',
        createdAt: '2026-12-20T10:00:00.000Z',
        postcode: '9000',
        streetName,
      },
    ],
  }),
});

test('a street without a calendar gets reminders from its own days', async ({ page }) => {
  await openApp(page, start);
  await expectAccessible(page);
  await press(page, 'Add a collection day');

  await press(page, 'Save');
  await expect(visibleText(page, 'Choose what is collected.')).toBeVisible();
  await expect(visibleText(page, 'Choose the date of the next collection.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Glass' }).click();
  await page.getByRole('radio', { name: 'Every 4 weeks' }).click();
  await page.getByRole('combobox', { name: 'Next collection' }).selectOption('2027-01-14');
  await press(page, 'Save');
  await expect(visibleText(page, 'Every 4 weeks, next on Thursday 14 January')).toBeVisible();

  await page.goto(`${start.path}?scenario=offline`);
  await expect(visibleText(page, 'Every 4 weeks')).toBeVisible();
  expect(await scheduledReminders(page)).toEqual([
    '2027-01-13 19:00 · Tomorrow: Glass',
    '2027-02-10 19:00 · Tomorrow: Glass',
    '2027-03-10 19:00 · Tomorrow: Glass',
    '2027-03-11 19:00 · Your reminders are running out',
  ]);
});

test('removing an own day can be undone', async ({ page }) => {
  await openApp(page, { ...start, rows: glassIn('Veldstraat') });
  const row = visibleText(page, 'Every 4 weeks, next on Thursday 21 January');

  await row.click();
  await press(page, 'Remove');
  await press(page, 'Undo');
  await row.click();
  await press(page, 'Remove');

  await expect(visibleText(page, 'Is a round missing?')).toBeVisible();
  expect(await scheduledReminders(page)).toEqual([]);
});

test('an own day from a former street is paused until it is saved again', async ({ page }) => {
  await openApp(page, { ...start, rows: glassIn('Kerkstraat') });
  await expect(visibleText(page, 'Paused since your move')).toBeVisible();
  await expectAccessible(page);
  expect(await scheduledReminders(page)).toEqual([]);

  await visibleText(page, 'Every 4 weeks').click();
  await press(page, 'Save');

  await expect(page.getByText('Paused since your move')).toHaveCount(0);
  expect((await scheduledReminders(page))[0]).toBe('2027-01-20 19:00 · Tomorrow: Glass');
});
