import { createContext, use } from 'react';

import type { BackgroundRefresh } from './background-refresh';
import type { Connectivity } from './connectivity';
import type { DropPointSource } from './drop-point-source';
import type { FileSharing } from './file-sharing';
import type { Locator } from './locator';
import type { MapView } from './map-view';
import type { PhotoSource } from './photo-source';
import type { ReminderScheduler } from './reminder-scheduler';
import type { ScheduleSource } from './schedule-source';
import type { SortClassifier } from './sort-classifier';
import type { SystemLinks } from './system-links';

/** Everything outside the app, handed in by the entry point. */
export interface Services {
  scheduleSource: ScheduleSource;
  reminderScheduler: ReminderScheduler;
  backgroundRefresh: BackgroundRefresh;
  fileSharing: FileSharing;
  photoSource: PhotoSource;
  /** Null in a build without a photo endpoint. */
  sortClassifier: SortClassifier | null;
  connectivity: Connectivity;
  dropPointSource: DropPointSource;
  locator: Locator;
  /** Null in a build without a Maps key. */
  MapView: MapView | null;
  systemLinks: SystemLinks;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The entry point handed in no services.');
  return services;
}
