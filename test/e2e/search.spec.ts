import { expect, test } from '@playwright/test';

import {
  button,
  choose,
  heading,
  openApp,
  openTab,
  press,
  visibleText,
} from '../support/browser-app';
import { outsideLink } from '../support/outside-link';
import { expectRewards, searchBox, sortBySearch } from '../support/scan-steps';

const path = '/scan';

test('check 7: offline, Scan shows a banner and "lipstick" gives the local rule', async ({
  page,
}) => {
  await openApp(page, { scenario: 'offline' });
  await page.context().setOffline(true);

  await openTab(page, 'Scan');
  await expect(page.getByRole('alert')).toContainText('You are offline');
  await expect(button(page, 'Take a photo')).toBeHidden();
  await searchBox(page).pressSequentially('lipstick');

  await expect(heading(page, 'Residual waste')).toBeVisible();
  await expect(visibleText(page, 'In Flanders, leftover make-up')).toBeVisible();
  await expect(visibleText(page, 'Rule in Flanders')).toBeVisible();
});

test('an item with two outcomes leads with the safe one and saves the chosen one', async ({
  page,
}) => {
  await openApp(page, { path });
  await searchBox(page).fill('pizza box');
  await expect(heading(page, 'Residual waste')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/greasy.*Residual waste/, /Clean.*Paper/]);

  await choose(page, 'Clean');
  await expect(heading(page, 'Paper and cardboard')).toBeVisible();
  await press(page, 'I sorted it');

  await openTab(page, 'Badges');
  await press(page, 'History');
  await expect(page.getByRole('main')).toContainText(/Pizza box.*Paper and cardboard/);
});

test('a searched answer saves once while typing goes on, and becomes a recent item', async ({
  page,
}) => {
  await openApp(page);
  await sortBySearch(page, 'lipstick');

  await searchBox(page).pressSequentially('s ');
  await page.clock.runFor(2000);
  await expect(visibleText(page, '+30 points')).toBeVisible();
  await press(page, 'Clear');

  await expect(page.getByRole('main')).toContainText('RecentLipstick');
  await expectRewards(page, 30, ['Lipstick']);
});

test('a doubtful, an unknown and an overlong search each offer a way on', async ({ page }) => {
  await openApp(page, { path });

  await searchBox(page).fill('a'.repeat(201));
  await expect(page.getByRole('alert')).toContainText('at most 200 characters');

  await searchBox(page).fill('xqzzvw');
  await expect(visibleText(page, 'Not in the guide')).toBeVisible();
  await expect(button(page, /^Browse the guide/)).toBeVisible();
  expect(await outsideLink(page, button(page, 'Website of IVAGO'))).toContain('ivago.be');

  await searchBox(page).fill('lipst');
  await expect(heading(page, 'Did you mean')).toBeVisible();
  await expect(button(page, 'I sorted it')).toBeHidden();
  await press(page, /^Lipstick/);
  await expect(heading(page, 'Residual waste')).toBeVisible();
  await press(page, 'Back');
  await expect(searchBox(page)).toHaveValue('lipst');
});

test('marks are found by search and by browsing', async ({ page }) => {
  await openApp(page, { path });
  await searchBox(page).fill('PP 5');
  await expect(visibleText(page, 'Polypropylene (5 PP)')).toBeVisible();
  await expect(heading(page, 'PMD')).toBeVisible();

  await searchBox(page).fill('green dot');
  await expect(visibleText(page, 'Green Dot')).toBeVisible();
  await expect(button(page, 'I sorted it')).toBeHidden();

  await press(page, 'Clear');
  await press(page, /^Symbols and codes/);
  await choose(page, 'Hazard');
  await press(page, 'Flame');
  await expect(page.getByRole('dialog')).toContainText('Hazardous waste');
});

test('"Find a drop-off point" opens the map on the right filter, from search and guide', async ({
  page,
}) => {
  const filter = page.getByRole('radio', { checked: true });
  await openApp(page, { path });
  await searchBox(page).fill('champagne bottle');
  await press(page, 'Find a drop-off point');
  await expect(filter).toHaveAccessibleName('Glass');

  await openTab(page, 'Scan');
  await press(page, 'Clear');
  await press(page, /^Browse the guide/);
  await press(page, /^Batteries/);
  await press(page, 'Battery Batteries');
  await press(page, 'Find a drop-off point');

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await expect(filter).toHaveAccessibleName('Collection point');
});
