import { expect, test } from '@playwright/test';

import { historyRows, rowsAfter } from '../../scripts/bench/history-rows';
import { expectAccessible, openApp, openTab, press, visibleText } from '../support/browser-app';
import { lipsticks } from '../support/sorts';

const deleteButtons = (page) => page.getByRole('button', { name: /^Delete / });
const expectText = (page, text) => expect(visibleText(page, text)).toBeVisible();

async function findLipstick(page) {
  await openTab(page, 'Scan');
  await page.getByRole('textbox').fill('lipstick');
}

async function sortLipstick(page) {
  await findLipstick(page);
  await press(page, 'I sorted it');
}

test('check 8: the fifth cosmetics sort unlocks a badge, which outlives its record', async ({
  page,
}) => {
  await openApp(page, { path: '/badges', rows: rowsAfter(lipsticks(4)) });
  await expectText(page, 'Cosmetics: 4 of 5');

  await sortLipstick(page);
  await expect(page.getByRole('dialog', { name: 'New badge' })).toContainText('Lip Service');
  await expectAccessible(page);
  await press(page, 'Continue');
  await expectText(page, 'Cosmetics: 5 of 5');

  await page.goto('/badges');
  const badge = page.getByRole('button', { name: 'Lip Service 12 Jan 2027' });
  await expect(badge).toBeVisible();
  await expectText(page, /^70 points$/);

  await press(page, 'History');
  await deleteButtons(page).first().click();
  await press(page, 'Back');
  await expectText(page, /^60 points$/);
  await expect(badge).toBeVisible();
});

test('a double tap saves once, and the same item again earns nothing', async ({ page }) => {
  await openApp(page);
  await findLipstick(page);
  await page.getByRole('button', { name: 'I sorted it' }).evaluate((button) => {
    button.click();
    button.click();
  });
  await expectText(page, '+10 for sorting, +20 for a new category.');

  await page.goto('/');
  await sortLipstick(page);
  await expectText(page, 'the same item less than a minute ago');

  await page.goto('/badges');
  await expectText(page, /^30 points$/);
  await press(page, 'History');
  await expect(deleteButtons(page)).toHaveCount(2);
});

for (const { records, level, rank } of [
  { records: 9, level: 'Level 2', rank: 'Bin Apprentice' },
  { records: 169, level: 'Level 10', rank: 'Sorting Hero' },
]) {
  test(`${level} is celebrated and titled ${rank}`, async ({ page }) => {
    await openApp(page, { rows: historyRows(records) });
    await sortLipstick(page);
    await expect(page.getByRole('dialog', { name: 'New level' })).toContainText(level + rank);

    await page.goto('/badges');
    await expect(page.getByText(rank, { exact: true })).toBeVisible();
    await expectAccessible(page);
  });
}

test('a locked badge says how to earn it, and a challenge opens the guide', async ({ page }) => {
  await openApp(page, { path: '/badges' });
  await press(page, 'Rubble Rouser Sort 3: Rubble and building');
  await expect(page.getByRole('dialog')).toContainText('Sort 3 items from “Rubble and building”');
  await expectAccessible(page);
  await press(page, 'Close');

  await press(page, 'Show all 24 challenges');
  await page.getByRole('button', { name: 'Cosmetics: 0 of 5' }).click();
  await expect(page).toHaveURL('/guide/cosmetics');
});

test('quick deletes, by swipe and by button, are undone one by one', async ({ page }) => {
  await openApp(page, { path: '/badges', rows: historyRows(3) });
  await expectText(page, /^90 points$/);
  await press(page, 'History');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expectText(page, 'PMD · Photo · 04:20');
  await expectAccessible(page);

  const { y } = await visibleText(page, 'Jam jar').boundingBox();
  await page.mouse.move(280, y);
  await page.mouse.down();
  await page.mouse.move(60, y, { steps: 10 });
  await page.mouse.up();
  await expectText(page, 'Deleted: Jam jar');
  await press(page, 'Delete Plastic bottle');
  await press(page, 'Delete Newspaper');
  await expectText(page, 'Nothing sorted yet');

  for (const item of ['Newspaper', 'Plastic bottle', 'Jam jar']) {
    await expectText(page, `Deleted: ${item}`);
    await press(page, 'Undo');
    await expect(page.getByRole('button', { name: `Delete ${item}` })).toBeInViewport();
  }
  await page.reload();
  await expect(deleteButtons(page)).toHaveCount(3);
  await press(page, 'Back');
  await openTab(page, 'Badges');
  await expectText(page, /^90 points$/);
});

test('an empty history leads to Scan', async ({ page }) => {
  await openApp(page, { path: '/badges' });
  await press(page, 'History');
  await expectText(page, 'Nothing sorted yet');
  await expectAccessible(page);
  await press(page, 'Sort something');
  await expect(page.getByRole('tab', { name: 'Scan', selected: true })).toBeVisible();
});

test('a full history refuses a sort, and still opens', async ({ page }) => {
  await openApp(page, { rows: historyRows(15_000) });
  await sortLipstick(page);
  await expectText(page, 'Your history is full at 15,000 sorts');

  await press(page, 'History');
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  expect(await deleteButtons(page).count()).toBeLessThan(50);
});
