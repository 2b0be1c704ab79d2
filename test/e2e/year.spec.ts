import { expect, test } from '@playwright/test';

import { i18n } from '@/shared/i18n';

import { moveTo, onboard } from '../support/address-steps';
import { heading, openApp, toggleScenario } from '../support/browser-app';
import { HOUSEHOLDS } from '../support/households';
import { restartAt, resumeAt } from '../support/passing-time';
import { scheduledReminders } from '../support/scheduled-reminders';

const nextCollectionCard = (page, language) =>
  page
    .locator('div', { has: heading(page, i18n.t('calendar:next', { lng: language })) })
    .filter({ has: page.getByRole('button') })
    .last();

function setTextSize(size) {
  addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = size));
}

for (const { title, language, sees, ...household } of HOUSEHOLDS) {
  test.describe(title, () => {
    test.use({ locale: `${language}-BE` });

    test('has the right dates and reminders for a year', async ({ page }) => {
      test.slow();
      const firstReminder = async () => (await scheduledReminders(page))[0]?.replace(/\s/g, ' ');

      async function expectToSee([card, reminder]) {
        const inOrder = new RegExp(card.replaceAll(', ', '.*'));
        await expect(nextCollectionCard(page, language)).toContainText(inOrder);
        await expect.poll(firstReminder).toBe(reminder);
      }

      await test.step('the first day', async () => {
        await page.addInitScript(setTextSize, household.textSize);
        await openApp(page, { profile: null, now: '2026-12-22T10:00:00+01:00' });
        await onboard(page, household.home, language);
        await expectToSee(sees.firstDay);
      });

      await test.step('open through midnight into the New Year holiday', async () => {
        await resumeAt(page, '2026-12-31T23:50:00+01:00');
        await page.clock.fastForward('11:00');
        await expectToSee(sees.holiday);
      });

      await test.step('planned before the clocks go forward, 19:00 is 17:00 UTC', async () => {
        await resumeAt(page, '2027-03-27T23:00:00+01:00');
        await expect.poll(firstReminder).toBe(sees.spring[1]);
        await resumeAt(page, '2027-03-30T16:50:00Z');
        await expectToSee(sees.spring);
        await resumeAt(page, '2027-03-30T17:01:00Z');
        await expectToSee(sees.springReminded);
      });

      await test.step('a move', async () => {
        await resumeAt(page, '2027-05-04T10:00:00+02:00');
        await moveTo(page, household.newHome, language);
        await expectToSee(sees.moved);
      });

      await test.step('three months unopened, with a warning when reminders end', async () => {
        expect((await scheduledReminders(page)).at(-1)).toBe(household.closingNotice);
        await restartAt(page, '2027-08-18T10:00:00+02:00');
        await expectToSee(sees.reopened);
      });

      await test.step('a week offline', async () => {
        await restartAt(page, '2027-08-25T10:00:00+02:00', 'offline');
        await expect(page.getByRole('alert')).toContainText(household.offlineBanner);
        await expectToSee(sees.offline);
        await toggleScenario(page, 'Offline');
        await expect(page.getByRole('alert')).toBeHidden();
      });

      await test.step('planned before the clocks go back, 19:00 is 18:00 UTC', async () => {
        await resumeAt(page, '2027-10-30T23:00:00+02:00');
        await expect.poll(firstReminder).toBe(sees.autumn[1]);
        await resumeAt(page, '2027-11-03T17:50:00Z');
        await expectToSee(sees.autumn);
        await resumeAt(page, '2027-11-03T18:01:00Z');
        await expectToSee(sees.autumnReminded);
      });

      await test.step('the next New Year', async () => {
        await resumeAt(page, '2027-12-31T10:00:00+01:00');
        await expectToSee(sees.yearEnd);
      });
    });
  });
}
