import type { Services } from '@/shared/services';

import { scenarioConnectivity } from './stand-ins/connectivity';
import { browserSystemLinks } from './stand-ins/system-links';

export const devServices: Services = {
  connectivity: scenarioConnectivity,
  systemLinks: browserSystemLinks,
};
