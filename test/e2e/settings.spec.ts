import { expect, test } from '@playwright/test';

import { enterPostcode, field, moveTo, onboard } from '../support/address-steps';
import {
  button,
  choose,
  heading,
  openApp,
  openTab,
  press,
  visibleText,
} from '../support/browser-app';
import { expectRewards, searchBox, sortBySearch } from '../support/scan-steps';
import { scheduledReminders } from '../support/scheduled-reminders';

const NAMUR = { postcode: '5000', street: 'Rue du Moulin', houseNumber: '3' };
const BORSBEEK = { postcode: '2150', street: 'Kerkstraat', houseNumber: '1' };

test('check 11: deleting all data returns to onboarding with nothing left', async ({ page }) => {
  await openApp(page);
  await expect(visibleText(page, 'Reminder: today at 19:00')).toBeVisible();
  await sortBySearch(page, 'lipstick');
  await openTab(page, 'Settings');
  await press(page, 'Delete all my data');
  await press(page, 'Cancel');
  await expectRewards(page, 30, ['Lipstick']);

  await openTab(page, 'Settings');
  await press(page, 'Delete all my data');
  await press(page, 'Delete everything');

  await expect(button(page, 'Get started')).toBeVisible();
  expect(await scheduledReminders(page)).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  await onboard(page, NAMUR);
  await expectRewards(page, 0, []);
});

test('a household that starts again after a reset is stored and reminded', async ({ page }) => {
  await openApp(page);
  await sortBySearch(page, 'lipstick');
  await openTab(page, 'Map');
  await openTab(page, 'Settings');
  await press(page, 'Delete all my data');
  await press(page, 'Delete everything');

  await onboard(page, NAMUR);
  await expect(visibleText(page, 'Reminder: tomorrow at 19:00')).toBeVisible();
  await sortBySearch(page, 'lipstick');
  await page.goto('/?scenario=offline');

  await expect(visibleText(page, 'Rue du Moulin 3, 5000 Namur')).toBeVisible();
  await expect(visibleText(page, 'Thursday 14 January')).toBeVisible();
  await expectRewards(page, 30, ['Lipstick']);
});

test('moving house changes dates, reminders and rules, and keeps points and history', async ({
  page,
}) => {
  await openApp(page);
  await sortBySearch(page, 'lipstick');

  await moveTo(page, NAMUR);

  await expect(visibleText(page, 'Rue du Moulin 3, 5000 Namur')).toBeVisible();
  await expect(visibleText(page, 'Reminder: tomorrow at 19:00')).toBeVisible();
  expect((await scheduledReminders(page))[0]).toBe('2027-01-13 19:00 · Tomorrow: PMD');
  await openTab(page, 'Scan');
  await expect(searchBox(page)).toHaveValue('lipstick');
  await expect(visibleText(page, 'Rule in Flanders')).toBeHidden();
  await expectRewards(page, 30, ['Lipstick']);
});

test('another postcode does not propose the former street and number', async ({ page }) => {
  await openApp(page, { path: '/settings/address' });

  await enterPostcode(page, '5000');

  await expect(field(page, 'Street')).toHaveValue('');
  await field(page, 'Street').fill('moulin');
  await press(page, 'Rue du Moulin');
  await expect(field(page, 'House number')).toHaveValue('');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('another street in the same town asks for its own number', async ({ page }) => {
  await openApp(page, { path: '/settings/address' });
  await enterPostcode(page, '9000');

  await field(page, 'Street').fill('kerk');
  await press(page, 'Kerkstraat');

  await expect(field(page, 'House number')).toHaveValue('');
  await expect(button(page, 'Save')).toBeDisabled();
});

test('skipping the street without moving keeps the calendar', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await press(page, /^Address/);

  await enterPostcode(page, '9000');
  await press(page, 'Skip for now');

  await expect(button(page, 'Address Veldstraat 12, 9000 Gent')).toBeVisible();
});

test('2150 can correct its association, which lasts until it moves away', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await expect(button(page, /^Waste association/)).toBeHidden();
  await moveTo(page, BORSBEEK);
  await expect(page.getByRole('link', { name: 'Website of IGEAN' })).toBeVisible();

  await openTab(page, 'Settings');
  await press(page, /^Waste association/);
  await choose(page, 'Antwerpen');
  await press(page, 'Back');

  await moveTo(page, { ...BORSBEEK, street: 'Molenstraat' });
  await expect(page.getByRole('link', { name: /Website of .*Antwerpen/ })).toBeVisible();
  await moveTo(page, NAMUR);
  await expect(page.getByRole('link', { name: 'Website of BEP' })).toBeVisible();
});

test('the language changes screens, answers and reminders at once', async ({ page }) => {
  await openApp(page, { path: '/scan' });
  await searchBox(page).fill('plastic bottle');
  await expect(visibleText(page, 'Next collection: tomorrow')).toBeVisible();
  await openTab(page, 'Settings');

  await choose(page, 'Français');

  expect((await scheduledReminders(page))[0]).toMatch(/^2027-01-12 19:00 · Demain\s: PMC$/);
  await openTab(page, 'Scan');
  await expect(heading(page, 'PMC')).toBeVisible();
  await expect(visibleText(page, 'Bouteille en plastique')).toBeVisible();
  await openTab(page, 'Calendrier');
  await expect(visibleText(page, 'Veldstraat 12, 9000 Gand')).toBeVisible();
  await expect(heading(page, 'Vendredi 15 janvier')).toBeVisible();
});

test('a double tap on Back closes one screen', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await press(page, /^About Sortenda/);

  await button(page, 'Back').evaluate((back) => {
    back.click();
    back.click();
  });

  await expect(visibleText(page, 'Who receives what')).toBeHidden();
  await expect(heading(page, 'Settings')).toBeVisible();
});
