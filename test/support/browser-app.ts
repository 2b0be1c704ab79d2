import { expect } from '@playwright/test';
import axe from 'axe-core';

/** A Tuesday morning. */
export const NOW = '2027-01-12T10:00:00+01:00';

export const GHENT = {
  id: 'household-1',
  postcode: '9000',
  municipalityId: '44021',
  associationId: 'ivago',
  streetId: 'sample-veldstraat',
  streetName: 'Veldstraat',
  areaId: '9000-44021',
  houseNumber: '12',
  reminderTime: '19:00',
  language: 'en',
  createdAt: '2027-01-01T09:00:00.000Z',
};

export const storedRow = (state) => JSON.stringify({ state, version: 1 });

/** Opens the app on a phone that holds `profile` (null for a fresh install) and the raw `rows`. */
export async function openApp(
  page,
  { path = '/', scenario = '', now = NOW, profile = GHENT, rows = {} } = {},
) {
  await page.clock.install({ time: new Date(now) });
  await page.addInitScript(
    (stored) => {
      // Once only, so that a reload is a restart.
      if (sessionStorage.getItem('seeded')) return;
      sessionStorage.setItem('seeded', 'yes');
      for (const [key, value] of Object.entries(stored)) localStorage.setItem(key, value);
    },
    { ...(profile && { 'sortenda.profile': storedRow({ profile }) }), ...rows },
  );
  await page.goto(scenario ? `${path}${path.includes('?') ? '&' : '?'}scenario=${scenario}` : path);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const visibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();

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
