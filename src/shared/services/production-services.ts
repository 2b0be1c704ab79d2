import { createNetInfoConnectivity } from './connectivity/net-info-connectivity';
import type { Services } from './services';
import { expoSystemLinks } from './system-links/expo-system-links';

export function createProductionServices(): Services {
  return {
    connectivity: createNetInfoConnectivity(),
    systemLinks: expoSystemLinks,
  };
}
