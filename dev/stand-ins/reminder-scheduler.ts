import { renewReminders } from '@/shared/upkeep';

import { inScenario, useScenarioStore } from '../scenario.store';
import { createMemoryReminderScheduler } from './memory-reminder-scheduler';

export const scenarioReminderScheduler = createMemoryReminderScheduler(() =>
  inScenario('notifications-denied') ? 'denied' : 'granted',
);

// On a phone the permission changes in its settings, and coming back from there renews.
useScenarioStore.subscribe((next, previous) => {
  if (next['notifications-denied'] !== previous['notifications-denied']) {
    void renewReminders(scenarioReminderScheduler);
  }
});
