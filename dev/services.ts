import type { Services } from '@/shared/services';

import { idleBackgroundRefresh } from './stand-ins/background-refresh';
import { scenarioConnectivity } from './stand-ins/connectivity';
import { DrawnMap } from './stand-ins/drawn-map/drawn-map';
import { sampleDropPointSource } from './stand-ins/drop-point-source';
import { devFileSharing } from './stand-ins/file-sharing';
import { sampleLocator } from './stand-ins/locator';
import { browserPhotoSource } from './stand-ins/photo-source';
import { scenarioReminderScheduler } from './stand-ins/reminder-scheduler';
import { sampleScheduleSource } from './stand-ins/schedule-source';
import { fixedClassifier } from './stand-ins/sort-classifier';
import { browserSystemLinks } from './stand-ins/system-links';

export const devServices: Services = {
  scheduleSource: sampleScheduleSource,
  reminderScheduler: scenarioReminderScheduler,
  backgroundRefresh: idleBackgroundRefresh,
  fileSharing: devFileSharing,
  photoSource: browserPhotoSource,
  sortClassifier: fixedClassifier,
  connectivity: scenarioConnectivity,
  dropPointSource: sampleDropPointSource,
  locator: sampleLocator,
  MapView: DrawnMap,
  systemLinks: browserSystemLinks,
};

export const devServicesWithoutKeys: Services = {
  ...devServices,
  sortClassifier: null,
  MapView: null,
};
