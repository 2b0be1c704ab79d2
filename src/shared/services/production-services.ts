import Constants from 'expo-constants';

import { expoBackgroundRefresh } from './background-refresh/expo-background-refresh';
import { createNetInfoConnectivity } from './connectivity/net-info-connectivity';
import { expoFileSharing } from './file-sharing/expo-file-sharing';
import { createHttpClient } from './http/axios-client';
import { userAgentFor } from './http/user-agent';
import { createExpoReminderScheduler } from './reminder-scheduler/expo-reminder-scheduler';
import { createPublicScheduleSource } from './schedule-source/public-schedule-source';
import type { Services } from './services';
import { expoSystemLinks } from './system-links/expo-system-links';

export function createProductionServices(): Services {
  const http = createHttpClient({
    userAgent: userAgentFor(Constants.expoConfig?.version ?? 'unknown'),
  });
  return {
    scheduleSource: createPublicScheduleSource(http),
    reminderScheduler: createExpoReminderScheduler(),
    backgroundRefresh: expoBackgroundRefresh,
    fileSharing: expoFileSharing,
    connectivity: createNetInfoConnectivity(),
    systemLinks: expoSystemLinks,
  };
}
