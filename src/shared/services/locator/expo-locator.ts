import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type PermissionResponse,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { Locator } from './locator';

const RECENT_FIX = { maxAge: 60_000, requiredAccuracy: 200 };
const PATIENCE_MS = 15_000;

async function obtainPermission(askAgain: boolean): Promise<PermissionResponse> {
  const current = await getForegroundPermissionsAsync();
  const shouldAsk =
    current.status === PermissionStatus.UNDETERMINED || (askAgain && !current.granted);
  return shouldAsk ? requestForegroundPermissionsAsync() : current;
}

/** The library sets no time limit, and indoors a fix may never come. */
function newFix(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, PATIENCE_MS);
    void getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocator: Locator = {
  async locate(options) {
    try {
      if (!(await hasServicesEnabledAsync())) return 'switched-off';
      const { granted, canAskAgain } = await obtainPermission(options?.askAgain ?? false);
      if (!granted) return canAskAgain ? 'denied' : 'blocked';

      const { coords } = (await getLastKnownPositionAsync(RECENT_FIX)) ?? (await newFix());
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      return 'not-found';
    }
  },
};
