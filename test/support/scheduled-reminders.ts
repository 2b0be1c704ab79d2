import { expect } from '@playwright/test';

import { press } from './browser-app';

/** Opens the sample data control, and gives the rows that list the scheduled reminders. */
export async function openScheduledReminders(page) {
  await press(page, 'Sample data');
  const list = page.getByRole('group', { name: 'Scheduled reminders' });
  await expect(list).toBeVisible();
  return list.getByRole('button');
}

/** Each as `2027-01-12 19:00 · Tomorrow: PMD`. */
export async function scheduledReminders(page) {
  const rows = await (await openScheduledReminders(page)).allInnerTexts();
  await press(page, 'Done');
  return rows.map((row) => row.split('\n')[0]);
}
