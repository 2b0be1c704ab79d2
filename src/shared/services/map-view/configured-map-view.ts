import { Platform } from 'react-native';

import { GoogleMapView } from './google-map-view';
import type { MapView } from './map-view';

/** Null without a key for this platform: Android crashes when such a map is mounted. */
export function configuredMapView(keys: { ios?: string; android?: string }): MapView | null {
  const key = Platform.OS === 'ios' ? keys.ios : keys.android;
  return key?.trim() ? GoogleMapView : null;
}
