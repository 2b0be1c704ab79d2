import { expect } from '@playwright/test';
import axe from 'axe-core';

import { press } from '../../scripts/browser/phone';

export * from '../../scripts/browser/phone';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export const choose = (page, name) => page.getByRole('radio', { name }).click();

export async function toggleScenario(page, label) {
  await press(page, 'Sample data');
  await page.getByRole('switch', { name: label }).click();
  await press(page, 'Done');
}

export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
    [],
  );
}
