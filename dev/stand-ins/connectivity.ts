import type { Connectivity } from '@/shared/services/connectivity';

import { inScenario, useScenarioStore } from '../scenario.store';

export const scenarioConnectivity: Connectivity = {
  isOnline: () => !inScenario('offline'),
  subscribe: useScenarioStore.subscribe,
};
