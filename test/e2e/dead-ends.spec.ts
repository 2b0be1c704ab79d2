import { expect, test } from '@playwright/test';

import { onboard } from '../support/address-steps';
import { button, heading, openApp, openTab, press, visibleText } from '../support/browser-app';

test('a link to something unknown lands on the calendar or the guide', async ({ page }) => {
  await openApp(page, { path: '/no/such/page' });
  await expect(heading(page, 'Next collection')).toBeVisible();

  await page.goto('/stream/constructor');
  await expect(heading(page, 'Next collection')).toBeVisible();

  await page.goto('/item/constructor');
  await expect(heading(page, 'Browse the guide')).toBeVisible();
  await press(page, 'Back');
  await expect(heading(page, 'Next collection')).toBeVisible();
});

test('before onboarding, every link lands on the welcome screen', async ({ page }) => {
  await openApp(page, { path: '/no/such/page', profile: null });
  await expect(button(page, 'Get started')).toBeVisible();

  await page.goto('/stream/pmd');
  await onboard(page);

  await page.goto('/welcome');
  await expect(heading(page, 'Next collection')).toBeVisible();
});

test('a screen that keeps failing shows the crash screen, which leads back', async ({ page }) => {
  async function expectWayOn() {
    await expect(visibleText(page, 'Something went wrong')).toBeVisible();
    await press(page, 'Try again');
    await expect(visibleText(page, 'Reminder: today at 19:00')).toBeVisible();
  }
  await page.addInitScript(() => {
    const { sort } = Array.prototype;
    // eslint-disable-next-line no-extend-native -- breaks the A to Z list of items, and only that
    Array.prototype.sort = function (compare) {
      if (this[0]?.rule) throw new Error('Unexpected');
      return sort.call(this, compare);
    };
  });

  await openApp(page, { path: '/guide/batteries' });
  await expectWayOn();

  await openTab(page, 'Scan');
  await press(page, /^Browse the guide/);
  await press(page, /^Batteries/);
  await expectWayOn();
});
