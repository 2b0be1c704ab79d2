import { expect } from '@playwright/test';

import { i18n } from '@/shared/i18n';

import { openTab, press } from './browser-app';

const VELDSTRAAT = { postcode: '9000', street: 'Veldstraat', houseNumber: '12' };

export const field = (page, name) => page.getByRole('textbox', { name });

/** From the postcode step to the street step, accepting the proposed municipality. */
export async function enterPostcode(page, postcode, language = 'en') {
  const t = i18n.getFixedT(language, ['common', 'address']);
  await field(page, t('address:postcode.label')).fill(postcode);
  await press(page, t('continue'));
  await expect(page.getByRole('combobox')).toBeVisible();
  await press(page, t('continue'));
}

async function enterAddress(page, { postcode, street, houseNumber }, language) {
  const t = i18n.getFixedT(language, 'address');
  await enterPostcode(page, postcode, language);
  await field(page, t('street.label')).fill(street);
  await press(page, street);
  await field(page, t('houseNumber.label')).fill(houseNumber);
}

/** From the reminder time to the calendar. */
export async function acceptReminders(page, language = 'en') {
  const t = i18n.getFixedT(language, ['common', 'onboarding']);
  await expect(page.getByRole('heading')).toHaveText(t('onboarding:reminderTime.title'));
  await press(page, t('continue'));
  await press(page, t('onboarding:permission.allow'));
  await expect(page.getByRole('tab', { name: t('tabs.index'), selected: true })).toBeVisible();
}

export async function onboard(page, address = VELDSTRAAT, language = 'en') {
  const t = i18n.getFixedT(language, ['common', 'onboarding']);
  await press(page, t('onboarding:welcome.start'));
  await enterAddress(page, address, language);
  await press(page, t('continue'));
  await acceptReminders(page, language);
}

/** Through Settings, and back to the calendar. */
export async function moveTo(page, address, language = 'en') {
  const t = i18n.getFixedT(language, ['common', 'settings']);
  await openTab(page, t('tabs.settings'));
  await page.getByRole('button', { name: t('settings:address') }).click();
  await enterAddress(page, address, language);
  await press(page, t('save'));
  await openTab(page, t('tabs.index'));
}
