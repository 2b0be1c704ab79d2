import type { Services } from '@/shared/services';

import { idleBackgroundRefresh } from './stand-ins/background-refresh';
import { scenarioConnectivity } from './stand-ins/connectivity';
import { devFileSharing } from './stand-ins/file-sharing';
import { scenarioReminderScheduler } from './stand-ins/reminder-scheduler';
import { sampleScheduleSource } from './stand-ins/schedule-source';
import { browserSystemLinks } from './stand-ins/system-links';

export const devServices: Services = {
  scheduleSource: sampleScheduleSource,
  reminderScheduler: scenarioReminderScheduler,
  backgroundRefresh: idleBackgroundRefresh,
  fileSharing: devFileSharing,
  connectivity: scenarioConnectivity,
  systemLinks: browserSystemLinks,
};
