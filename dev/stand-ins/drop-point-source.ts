import { DROP_POINT_TYPES } from '@/shared/domain/geo';
import { ServiceError } from '@/shared/services';
import type { DropPointSource } from '@/shared/services/drop-point-source';

import { inScenario } from '../scenario.store';
import { samplePoints } from './sample-points';

export const sampleDropPointSource: DropPointSource = {
  feedsFor: (place) =>
    DROP_POINT_TYPES.map((type) => ({
      id: `sample-${type}`,
      types: [type],
      read: () =>
        inScenario('offline') || inScenario('feeds-down')
          ? Promise.reject(new ServiceError('unreachable', 'The sample feed is down'))
          : Promise.resolve(samplePoints(place, type)),
    })),
};
