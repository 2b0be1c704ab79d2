import { expect, test } from '@playwright/test';

import {
  expectAccessible,
  GHENT,
  openApp,
  openTab,
  press,
  toggleScenario,
} from '../support/browser-app';

const BRUSSELS = {
  ...GHENT,
  postcode: '1000',
  municipalityId: '21004',
  associationId: 'bruxelles-proprete',
};
const ANTWERP = {
  ...GHENT,
  postcode: '2000',
  municipalityId: '11002',
  associationId: 'stad-antwerpen',
};

const rows = (page) => page.getByRole('button', { name: /\d\.\d km/ });
const filterTo = (page, name) => page.getByRole('radio', { name }).click();
const drawnMap = (page) => page.getByRole('img', { name: 'Sample map' });

/** From top to bottom: the list recycles its rows, so their order in the page says nothing. */
const distances = (page) =>
  rows(page).evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => Number(/^([\d.]+) km$/m.exec(row.innerText)[1])),
  );

test('check 9: the glass filter lists only glass points, nearest first, with distances', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Map');
  await expect(rows(page).filter({ hasText: 'Textile container' }).first()).toBeVisible();

  await filterTo(page, 'Glass');

  await expect(rows(page).filter({ hasNotText: 'Glass bank' })).toHaveCount(0);
  await expect(page.getByText('Nearest first, from your location')).toBeVisible();
  await expect(drawnMap(page)).toHaveAccessibleName('Sample map centred on 51.044, 3.726');
  const listed = await distances(page);
  expect(listed.slice(0, 3)).toEqual([0.6, 0.7, 0.7]);
  expect(listed).toEqual([...listed].sort((first, second) => first - second));
  await expectAccessible(page);
});

test('check 10: with location denied, the map is centred on the home municipality', async ({
  page,
}) => {
  const crashes = [];
  page.on('pageerror', (error) => crashes.push(error));
  await openApp(page, { scenario: 'location-denied' });

  await openTab(page, 'Map');

  await expect(page.getByText('Distances are from the centre of Gent.')).toBeVisible();
  await expect(rows(page).first()).toBeVisible();
  await expect(drawnMap(page)).toHaveAccessibleName('Sample map centred on 51.050, 3.717');
  await expect(page.getByTestId('map-user')).toHaveCount(0);
  await expectAccessible(page);
  expect(crashes).toEqual([]);
});

test("a park's marker opens its details", async ({ page }) => {
  await openApp(page, { path: '/map?type=park' });

  await page.getByTestId('map-marker').first().click();

  const sheet = page.getByRole('dialog', { name: 'Recyclagepark De Meers' });
  await expect(sheet).toContainText('Beukendreef 134, 9000 Gent');
  await expect(sheet).toContainText('Open now, until 12:00');
  await expect(sheet).toContainText('may admit only residents');
  await expect(sheet).toContainText('Hazardous waste');
  await expect(sheet.getByRole('listitem').nth(4)).toHaveText('Saturday09:00–16:15');
  await expect(sheet.getByRole('button', { name: 'Directions' })).toBeInViewport();
  await expect(sheet.getByText('Textiles')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await press(page, 'Close');
  await expect(sheet).toHaveCount(0);
});

test("only a few of Brussels' 1,100 glass banks are drawn at a time", async ({ page }) => {
  await openApp(page, { path: '/map?type=glass', profile: BRUSSELS });

  await expect(page.getByTestId('map-marker')).toHaveCount(60);
  await expect(rows(page).first()).toBeVisible();
  expect(await rows(page).count()).toBeLessThan(40);

  await openTab(page, 'Badges');
  await expect(page.getByRole('button', { name: 'History' })).toBeVisible();
  expect(await page.getByText(/\d\.\d\skm/).count()).toBeLessThan(40);
});

test('where no list exists, the map says so and offers the nearest park', async ({ page }) => {
  await openApp(page, { path: '/map?type=textile&stream=textile', profile: ANTWERP });

  await expect(page.getByText('No list available for Antwerpen')).toBeVisible();
  await expect(rows(page)).toHaveText([/Recyclagepark/]);
  await expectAccessible(page);
});

test('without a Maps key, the list stands alone', async ({ page }) => {
  await openApp(page, { path: '/map' });

  await toggleScenario(page, 'Maps key');

  await expect(rows(page).nth(5)).toBeInViewport();
  await expect(drawnMap(page)).toHaveCount(0);
});

test('offline, the map waits for a connection, and later serves what it saved', async ({
  page,
}) => {
  await openApp(page, { path: '/map', scenario: 'offline' });
  await expect(page.getByText('No list of these places is saved yet.')).toBeVisible();
  await expectAccessible(page);

  await toggleScenario(page, 'Offline');
  await expect(rows(page).first()).toBeVisible();

  await page.goto('/map?scenario=offline');
  await expect(page.getByText('This list was saved on 12 Jan 2027.')).toBeVisible();
  await expect(rows(page).first()).toContainText('Molenweg 114');
});

test('a failed load can be tried again, also over a damaged cache', async ({ page }) => {
  const damaged = { 'sortenda.drop-points': '{"state":' };
  await openApp(page, { path: '/map', scenario: 'feeds-down', rows: damaged });
  await expect(page.getByText('The list did not load')).toBeVisible();
  await expectAccessible(page);

  await toggleScenario(page, 'Public feeds down');
  await press(page, 'Try again');

  await expect(rows(page).first()).toBeVisible();
});
