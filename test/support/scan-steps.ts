import { expect } from '@playwright/test';

import { openTab, press, visibleText } from './browser-app';

export const searchBox = (page) => page.getByRole('textbox', { name: 'Search an item' });

/** A bottle on a table, larger than what the app may send. */
async function drawPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 1600 });
    const brush = canvas.getContext('2d');
    brush.fillStyle = 'burlywood';
    brush.fillRect(0, 0, 1200, 1600);
    brush.fillStyle = 'lightblue';
    brush.fillRect(400, 500, 400, 900);
    brush.fillRect(530, 250, 140, 250);
    return canvas.toDataURL('image/jpeg');
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Presses the button that opens the camera or the gallery, and hands it a photo. */
export async function givePhoto(page, button, content = undefined) {
  const buffer = content ?? (await drawPhoto(page));
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await picker.setFiles({ name: 'bottle.jpg', mimeType: 'image/jpeg', buffer });
}

export async function takeFirstPhoto(page, content = undefined) {
  await press(page, 'Take a photo');
  await givePhoto(page, 'Agree and continue', content);
}

export async function sortBySearch(page, query) {
  await openTab(page, 'Scan');
  await searchBox(page).fill(query);
  await press(page, 'I sorted it');
  await expect(visibleText(page, /^\+\d+ points$/)).toBeVisible();
}

/** Reads the Badges tab and History, where `itemNames` stand newest first. */
export async function expectRewards(page, points, itemNames) {
  await openTab(page, 'Badges');
  await expect(visibleText(page, new RegExp(`^${points} points$`))).toBeVisible();
  await press(page, 'History');
  await expect(visibleText(page, itemNames[0] ?? 'Nothing sorted yet')).toBeVisible();
  const records = page.getByRole('button', { name: /^Delete / });
  await expect(records).toHaveCount(itemNames.length);
  for (const [index, name] of itemNames.entries()) {
    await expect(records.nth(index)).toHaveAccessibleName(`Delete ${name}`);
  }
  await press(page, 'Back');
}
