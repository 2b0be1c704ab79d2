import { expect, test } from '@playwright/test';

import {
  button,
  choose,
  heading,
  openApp,
  press,
  toggleScenario,
  visibleText,
} from '../support/browser-app';
import { expectRewards, givePhoto, searchBox, takeFirstPhoto } from '../support/scan-steps';

const path = '/scan';

test('check 5: a photo of a plastic bottle is PMD, and sorting it earns points', async ({
  page,
}) => {
  await openApp(page, { path });

  await takeFirstPhoto(page);

  await expect(heading(page, 'PMD')).toBeVisible();
  await expect(visibleText(page, '93% sure')).toBeVisible();
  await expect(visibleText(page, 'Next collection: tomorrow')).toBeVisible();
  await press(page, 'I sorted it');
  await expect(visibleText(page, '+10 for sorting, +20 for a new category.')).toBeVisible();

  await page.clock.fastForward('01:01');
  await press(page, 'Scan another item');
  await givePhoto(page, 'Choose from gallery');
  await press(page, 'I sorted it');
  await expect(visibleText(page, '+10 points')).toBeVisible();
  await expectRewards(page, 40, ['Plastic bottle', 'Plastic bottle']);
});

test('check 6: confidence 0.4 gives "Not sure" with three options and search', async ({ page }) => {
  await openApp(page, { path, scenario: 'low-confidence' });

  await takeFirstPhoto(page);

  await expect(page.getByRole('alert')).toContainText('Not sure');
  await expect(page.getByRole('radio')).toHaveText([/Residual waste/, /PMD/, /Paper/]);
  await expect(button(page, 'I sorted it')).toBeHidden();
  await press(page, 'Search instead');
  await expect(searchBox(page)).toBeFocused();

  await choose(page, 'PMD');
  await expect(visibleText(page, 'not a rule from the guide')).toBeVisible();
  await press(page, 'I sorted it');
  await expect(visibleText(page, '+10 points')).toBeVisible();
  await choose(page, 'Residual waste');
  await expect(button(page, 'I sorted it')).toBeHidden();
  await expectRewards(page, 10, ['Shiny pouch']);
});

test('the app says where a photo goes until that is agreed to', async ({ page }) => {
  await openApp(page, { path });
  await press(page, 'Choose from gallery');
  await expect(visibleText(page, 'to our AI helper at photos.example')).toBeVisible();
  await press(page, 'Cancel');

  await takeFirstPhoto(page);
  await expect(heading(page, 'PMD')).toBeVisible();
  await page.reload();

  await givePhoto(page, 'Take a photo');
  await expect(heading(page, 'PMD')).toBeVisible();
  // Every JPEG starts like this in base64.
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('/9j/');
});

test('an answer that comes after Cancel is ignored', async ({ page }) => {
  await openApp(page, { path });
  await page.clock.pauseAt('2027-01-12T10:30:00+01:00');
  await takeFirstPhoto(page);
  await expect(visibleText(page, 'Looking at your photo…')).toBeVisible();

  await press(page, 'Cancel');
  await page.clock.runFor(3000);

  await expect(button(page, 'Take a photo')).toBeEnabled();
  await expect(heading(page, 'PMD')).toBeHidden();
});

test('a broken file and a timeout each say so, and the next photo works', async ({ page }) => {
  await openApp(page, { path, scenario: 'timeout' });

  await takeFirstPhoto(page, Buffer.from('not a photo'));
  await expect(page.getByRole('alert')).toContainText('That photo did not work');
  await givePhoto(page, 'Take a photo');
  await expect(page.getByRole('alert')).toContainText('Try again or search');
  await press(page, 'Search instead');
  await expect(searchBox(page)).toBeFocused();

  await toggleScenario(page, 'Photo: timeout');
  await givePhoto(page, 'Take a photo');
  await expect(heading(page, 'PMD')).toBeVisible();
});

test('a denied camera points to the settings, and the gallery still works', async ({ page }) => {
  await openApp(page, { path, scenario: 'camera-denied' });
  await press(page, 'Take a photo');
  await press(page, 'Agree and continue');

  await expect(page.getByRole('alert')).toContainText('No access to the camera');
  await expect(button(page, 'Open phone settings')).toBeVisible();
  await expect(searchBox(page)).toBeVisible();

  await givePhoto(page, 'Choose from gallery');
  await expect(heading(page, 'PMD')).toBeVisible();
});

test('a build without a photo endpoint says so and offers search', async ({ page }) => {
  await openApp(page, { path, scenario: 'no-keys' });
  await expect(visibleText(page, 'Photo sorting is not available')).toBeVisible();
  await expect(button(page, 'Take a photo')).toBeHidden();

  await searchBox(page).fill('battery');

  await expect(heading(page, 'Batteries')).toBeVisible();
});

test('"Wrong?" leads to search, and only the corrected answer is saved', async ({ page }) => {
  await openApp(page, { path });
  await takeFirstPhoto(page);

  await press(page, 'Wrong? Search instead');
  await page.keyboard.type('wine bottle');
  await expect(visibleText(page, 'Wine bottle · without a deposit')).toBeVisible();
  await press(page, 'I sorted it');

  await expectRewards(page, 30, ['Wine bottle']);
});

test('a photo answer saves once, also after typing and clearing the search', async ({ page }) => {
  await openApp(page, { path });
  await takeFirstPhoto(page);
  await button(page, 'I sorted it').dblclick();
  await expect(visibleText(page, '+30 points')).toBeVisible();

  await searchBox(page).fill('battery');
  await expect(heading(page, 'Batteries')).toBeVisible();
  await press(page, 'Clear');

  await expect(heading(page, 'Often asked')).toBeVisible();
  await expect(button(page, 'I sorted it')).toBeHidden();
  await expectRewards(page, 30, ['Plastic bottle']);
});
