import Constants from 'expo-constants';

import { expoBackgroundRefresh } from './background-refresh/expo-background-refresh';
import { createNetInfoConnectivity } from './connectivity/net-info-connectivity';
import { createPublicDropPointSource } from './drop-point-source/public-drop-point-source';
import { expoFileSharing } from './file-sharing/expo-file-sharing';
import { createHttpClient } from './http/axios-client';
import { userAgentFor } from './http/user-agent';
import { expoLocator } from './locator/expo-locator';
import { configuredMapView } from './map-view/configured-map-view';
import { expoPhotoSource } from './photo-source/expo-photo-source';
import { createExpoReminderScheduler } from './reminder-scheduler/expo-reminder-scheduler';
import { createPublicScheduleSource } from './schedule-source/public-schedule-source';
import type { Services } from './services';
import { configuredClassifier } from './sort-classifier/configured-classifier';
import { expoSystemLinks } from './system-links/expo-system-links';

export function createProductionServices(): Services {
  const http = createHttpClient({
    userAgent: userAgentFor(
      Constants.expoConfig?.version ?? 'unknown',
      process.env.EXPO_PUBLIC_CONTACT,
    ),
  });
  return {
    scheduleSource: createPublicScheduleSource(http),
    reminderScheduler: createExpoReminderScheduler(),
    backgroundRefresh: expoBackgroundRefresh,
    fileSharing: expoFileSharing,
    photoSource: expoPhotoSource,
    sortClassifier: configuredClassifier(http),
    connectivity: createNetInfoConnectivity(),
    dropPointSource: createPublicDropPointSource(http),
    locator: expoLocator,
    MapView: configuredMapView({
      ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
      android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
    }),
    systemLinks: expoSystemLinks,
  };
}
