import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // Left on, NetInfo pings a third party every minute on iOS.
  configure({ reachabilityShouldRun: () => false });
  const online = createStore<boolean>(() => true);
  addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return { isOnline: online.getState, subscribe: online.subscribe };
}
