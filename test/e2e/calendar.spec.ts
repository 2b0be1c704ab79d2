import { expect, test } from '@playwright/test';

import {
  button,
  choose,
  heading,
  openApp,
  openTab,
  press,
  toggleScenario,
  visibleText,
} from '../support/browser-app';
import { restartAt, resumeAt } from '../support/passing-time';
import { searchBox } from '../support/scan-steps';

async function swipeMonth(page, distance) {
  const { y } = await button(page, 'Next month').boundingBox();
  await page.mouse.move(195 - distance / 2, y + 120);
  await page.mouse.down();
  await page.mouse.move(195 + distance / 2, y + 120, { steps: 8 });
  await page.mouse.up();
}

test('the month starts on Monday, shows a picked day, and turns within the known dates', async ({
  page,
}) => {
  await openApp(page);
  await choose(page, 'Month');
  await expect(visibleText(page, 'MoTuWeThFrSaSu')).toBeVisible();
  await expect(button(page, 'Previous month')).toBeDisabled();

  await choose(page, 'Saturday 23 January: Residual waste');
  await expect(visibleText(page, 'Moved from Friday 22 January.')).toBeVisible();

  await swipeMonth(page, -200);
  await expect(heading(page, 'February 2027')).toBeVisible();
  await press(page, 'Next month');
  await press(page, 'Next month');
  await expect(heading(page, 'April 2027')).toBeVisible();
  await expect(button(page, 'Next month')).toBeDisabled();
  await swipeMonth(page, -200);
  await swipeMonth(page, 200);
  await expect(heading(page, 'March 2027')).toBeVisible();
});

test('a month that was left open stays put until it has passed', async ({ page }) => {
  await openApp(page);
  await choose(page, 'Month');
  await press(page, 'Next month');

  await resumeAt(page, '2027-02-02T10:00:00+01:00');
  await expect(visibleText(page, 'Last updated 2 February')).toBeVisible();
  await expect(heading(page, 'February 2027')).toBeVisible();

  await resumeAt(page, '2027-03-02T10:00:00+01:00');
  await expect(heading(page, 'March 2027')).toBeVisible();
});

test('a chip opens what goes in and stays out, and each item its own answer', async ({ page }) => {
  await openApp(page);

  await button(page, 'PMD')
    .first()
    .evaluate((chip) => {
      // A double tap must not stack the screen twice.
      chip.click();
      chip.click();
    });

  await expect(visibleText(page, 'Next collection: tomorrow')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(/Goes in.*Drink can.*Stays out.*Motor oil/);
  await press(page, /^Motor oil bottle/);
  await expect(heading(page, 'Hazardous waste')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Back');
  await expect(heading(page, 'Next collection')).toBeVisible();
});

test('a failed refresh keeps the dates and says how old they are', async ({ page }) => {
  await openApp(page);
  await expect(visibleText(page, 'Reminder: today at 19:00')).toBeVisible();

  await restartAt(page, '2027-01-14T10:00:00+01:00', 'feeds-down');
  await expect(page.getByRole('alert')).toContainText(/Could not update.*Last updated 12 January/);
  await press(page, 'Show later dates');
  await expect(heading(page, 'Friday 5 March')).toBeVisible();

  await restartAt(page, '2027-01-14T10:05:00+01:00');
  await press(page, 'Try again');
  await expect(visibleText(page, 'Last updated 14 January')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('offline without stored dates, the calendar loads once connected', async ({ page }) => {
  await openApp(page, { scenario: 'offline' });
  await expect(
    visibleText(page, 'Your calendar loads as soon as you are connected.'),
  ).toBeVisible();

  await toggleScenario(page, 'Offline');

  await expect(visibleText(page, 'Reminder: today at 19:00')).toBeVisible();
});

test('without a calendar for the street, sorting and the map still work', async ({ page }) => {
  await openApp(page, { scenario: 'no-calendar' });
  await expect(visibleText(page, 'No calendar available for this street')).toBeVisible();
  await press(page, 'Check my address');
  await press(page, 'Back');

  await openTab(page, 'Scan');
  await searchBox(page).fill('champagne bottle');
  await expect(heading(page, 'Glass')).toBeVisible();
  await openTab(page, 'Map');
  await expect(visibleText(page, /\d\.\d\skm/)).toBeVisible();
});
