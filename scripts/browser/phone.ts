import type { BrowserContextOptions, Locator, Page } from '@playwright/test';

import type { Profile } from '@/shared/domain/profile';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Brussels',
} satisfies BrowserContextOptions;

/** A Tuesday morning. */
const NOW = '2027-01-12T10:00:00+01:00';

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
} satisfies Profile;

interface Stored {
  /** Null for a fresh install. */
  profile?: Profile | null;
  /** Raw rows by storage key. */
  rows?: Record<string, string>;
}

interface Opening extends Stored {
  path?: string;
  scenario?: string;
  now?: string;
}

export function storedRow(state: unknown): string {
  return JSON.stringify({ state, version: 1 });
}

export async function seedStorage(
  page: Page,
  { profile = GHENT, rows = {} }: Stored = {},
): Promise<void> {
  await page.addInitScript(
    (stored) => {
      // Once only, so that a reload is a restart.
      if (sessionStorage.getItem('seeded')) return;
      sessionStorage.setItem('seeded', 'yes');
      for (const [key, value] of Object.entries(stored)) localStorage.setItem(key, value);
    },
    { ...(profile && { 'sortenda.profile': storedRow({ profile }) }), ...rows },
  );
}

export async function openApp(
  page: Page,
  { path = '/', scenario = '', now = NOW, ...stored }: Opening = {},
): Promise<void> {
  await page.clock.install({ time: new Date(now) });
  await seedStorage(page, stored);
  await page.goto(scenario ? `${path}${path.includes('?') ? '&' : '?'}scenario=${scenario}` : path);
  await page.getByRole('heading').first().waitFor();
}

export function press(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function visibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}
