import { expect, test } from '@playwright/test';

import { rowsAfter } from '../../scripts/bench/history-rows';
import { openApp, press, visibleText } from '../support/browser-app';
import { lipsticks } from '../support/sorts';

const stored = (page, key) => page.evaluate((name) => localStorage.getItem(name), key);

test('a damaged row is set aside and announced, and the points come back', async ({ page }) => {
  const damaged = '{"state":{"points":7';
  await openApp(page, {
    path: '/badges',
    rows: { ...rowsAfter(lipsticks(5)), 'sortenda.rewards': damaged },
  });
  const notice = visibleText(page, 'Some saved data could not be read');
  await expect(notice).toBeVisible();
  await expect(page.getByRole('button', { name: 'Lip Service 10 Jan 2027' })).toBeVisible();

  await press(page, 'Got it');
  await page.reload();
  await expect(visibleText(page, /^70 points$/)).toBeVisible();
  await expect(notice).toBeHidden();
  expect(await stored(page, 'sortenda.set-aside.1.rewards')).toBe(damaged);
});

test('a failed write is shown until it is stored after all', async ({ page }) => {
  await openApp(page, { path: '/history', rows: rowsAfter(lipsticks(2)) });
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.freeSpace = () => void (Storage.prototype.setItem = setItem);
    Storage.prototype.setItem = () => {
      throw new Error('The disk is full');
    };
  });
  await page.getByRole('button', { name: 'Delete Lipstick' }).first().click();
  const notice = visibleText(page, 'Your latest changes are not saved yet');
  await expect(notice).toBeVisible();
  expect(await stored(page, 'sortenda.rewards')).toContain('"points":40');

  await page.evaluate(() => window.freeSpace());
  await page.clock.fastForward(15_000);
  await expect(notice).toBeHidden();
  expect(await stored(page, 'sortenda.rewards')).toContain('"points":30');
});
