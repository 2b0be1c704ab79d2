import { expect, test } from '@playwright/test';

import { acceptReminders, enterPostcode, field, onboard } from '../support/address-steps';
import {
  button,
  choose,
  heading,
  openApp,
  press,
  toggleScenario,
  visibleText,
} from '../support/browser-app';
import { scheduledReminders } from '../support/scheduled-reminders';

const municipality = (page) => page.getByRole('combobox', { name: 'Municipality' });

async function start(page, scenario = '') {
  await openApp(page, { profile: null, scenario });
  await press(page, 'Get started');
}

test('check 1: a fresh install for 9000 ends on collections with coloured chips', async ({
  page,
}) => {
  await openApp(page, { profile: null });
  await expect(visibleText(page, 'not affiliated with or authorised by')).toBeVisible();
  await press(page, 'Get started');
  await field(page, 'Postcode').fill('9000');
  await press(page, 'Continue');
  await municipality(page).selectOption({ label: 'Gent' });
  await press(page, 'Continue');
  await field(page, 'Street').pressSequentially('veld');
  await press(page, 'Veldstraat');
  await field(page, 'House number').fill('12');
  await press(page, 'Continue');
  await acceptReminders(page);

  await expect(visibleText(page, 'Veldstraat 12, 9000 Gent')).toBeVisible();
  await expect(visibleText(page, 'Wednesday 13 January')).toBeVisible();
  await expect(heading(page, 'Friday 15 January')).toBeVisible();
  for (const [stream, colour] of [
    ['PMD', 'rgb(90, 184, 255)'],
    ['Paper and cardboard', 'rgb(255, 210, 63)'],
  ]) {
    const chip = button(page, stream).first().locator('> div');
    await expect(chip).toHaveCSS('background-color', colour);
  }
  expect((await scheduledReminders(page))[0]).toBe('2027-01-12 19:00 · Tomorrow: PMD');
});

test('check 2: postcode 123 gives an inline error and disables Continue', async ({ page }) => {
  await start(page);

  await field(page, 'Postcode').pressSequentially('123');

  await expect(page.getByRole('alert')).toHaveText(
    'A Belgian postcode has 4 digits, from 1000 to 9999.',
  );
  await expect(button(page, 'Continue')).toBeDisabled();
});

test('check 4: without permission the calendar works and links to the settings', async ({
  page,
}) => {
  await openApp(page, { profile: null, scenario: 'notifications-denied' });
  await onboard(page);

  await expect(heading(page, 'Friday 15 January')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Reminders off');
  await expect(visibleText(page, 'Reminder: today')).toBeHidden();
  expect(await scheduledReminders(page)).toEqual([]);

  await press(page, 'Open reminder settings');
  await expect(button(page, 'Open phone settings')).toBeVisible();
});

test('a postcode where nobody lives says why, and a shared one offers a choice', async ({
  page,
}) => {
  await start(page);
  for (const [postcode, reason] of [
    ['1044', 'belongs to an institution'],
    ['9999', 'No Belgian municipality has this postcode'],
  ]) {
    await field(page, 'Postcode').fill(postcode);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toContainText(reason);
    await expect(button(page, 'Continue')).toBeDisabled();
  }

  await field(page, 'Postcode').fill('1050');
  await page.keyboard.press('Enter');
  await expect(visibleText(page, 'Postcode 1050 is shared')).toBeVisible();
  await expect(municipality(page).getByRole('option')).toHaveText(['Ixelles', 'Bruxelles']);
  await municipality(page).selectOption({ label: 'Bruxelles' });
  await press(page, 'Continue');
  await press(page, 'Skip for now');
  await acceptReminders(page);

  await expect(visibleText(page, '1050 Bruxelles')).toBeVisible();
});

test('an address typed as on an envelope gives the same home', async ({ page }) => {
  await start(page);
  await enterPostcode(page, ' B-9000 ');
  await field(page, 'Street').fill('veldstraat 12');
  await press(page, 'Veldstraat');
  await expect(field(page, 'House number')).toHaveValue('12');

  await field(page, 'House number').fill('bus 3');
  await expect(page.getByRole('alert')).toHaveText('Start with the number, such as 12 or 12A.');
  await expect(button(page, 'Continue')).toBeDisabled();
  await field(page, 'House number').fill('12 bus 3');
  await page.keyboard.press('Enter');
  await acceptReminders(page);

  await expect(visibleText(page, 'Veldstraat 12, 9000 Gent')).toBeVisible();
});

test('going back keeps every answer, also when going forward again', async ({ page }) => {
  await start(page);
  await enterPostcode(page, '9000');
  await field(page, 'Street').fill('Kerkstraat 7a');
  await press(page, 'Kerkstraat');
  await press(page, 'Continue');
  await page.getByLabel('Hour').selectOption('20');

  await press(page, 'Back');
  await expect(field(page, 'House number')).toHaveValue('7a');
  await press(page, 'Back');
  await expect(field(page, 'Street')).toHaveValue('Kerkstraat');
  await press(page, 'Back');
  await press(page, 'Back');
  await expect(field(page, 'Postcode')).toHaveValue('9000');

  await enterPostcode(page, '9000');
  await press(page, 'Kerkstraat');
  await press(page, 'Continue');
  await acceptReminders(page);
  await expect(visibleText(page, 'Kerkstraat 7A, 9000 Gent')).toBeVisible();
  await expect(visibleText(page, 'Reminder: today at 20:00')).toBeVisible();
});

test('offline the street is skipped, and set later from the calendar', async ({ page }) => {
  await start(page, 'offline');
  await enterPostcode(page, '9000');
  await expect(page.getByRole('alert')).toContainText('Connect to find your street');
  await press(page, 'Skip for now');
  await acceptReminders(page);
  await expect(visibleText(page, 'No street set yet')).toBeVisible();

  await toggleScenario(page, 'Offline');
  await press(page, 'Set address');
  await expect(field(page, 'Postcode')).toHaveValue('9000');
  await enterPostcode(page, '9000');
  await field(page, 'Street').fill('Veldstraat 12');
  await press(page, 'Veldstraat');
  await press(page, 'Save');

  await expect(visibleText(page, 'Reminder: today at 19:00')).toBeVisible();
});

test('a street search that fails can be tried again', async ({ page }) => {
  await start(page, 'feeds-down');
  await enterPostcode(page, '9000');
  await field(page, 'Street').fill('veld');
  await expect(page.getByRole('alert')).toContainText('We could not reach the calendar service.');

  await toggleScenario(page, 'Public feeds down');
  await press(page, 'Try again');

  await expect(button(page, 'Veldstraat')).toBeVisible();
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-BE' });

  test('the app starts in English, and keeps the language chosen there', async ({ page }) => {
    await openApp(page, { profile: null });
    await expect(button(page, 'Get started')).toBeVisible();

    await choose(page, 'Français');
    await onboard(page, undefined, 'fr');
    await expect(heading(page, 'Prochaine collecte')).toBeVisible();
    await page.reload();

    await expect(heading(page, 'Vendredi 15 janvier')).toBeVisible();
  });
});
