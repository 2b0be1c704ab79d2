import { getMunicipality, type Place } from '@/shared/domain/address';
import { DROP_POINT_TYPES, type DropPoint, tidyPoints, typeOfFacility } from '@/shared/domain/geo';

import { type HttpClient, withSignal } from '../http';
import { datasetsCovering } from './datasets';
import type { DropPointFeed, DropPointSource } from './drop-point-source';
import { readDataset } from './read-dataset';
import { fetchRecycleParks } from './recycle-parks.api';
import { fetchRecyclePoints } from './recycle-points.api';

interface PublicFeed extends Omit<DropPointFeed, 'read'> {
  request: (http: HttpClient, now: Date) => Promise<DropPoint[]>;
}

function publicFeeds(place: Place): PublicFeed[] {
  const centre = getMunicipality(place.municipalityId);
  const parks: PublicFeed = {
    id: 'recycle-parks',
    types: ['park'],
    request: (http, now) => fetchRecycleParks(http, place, now),
  };
  const datasets = datasetsCovering(place).map((dataset): PublicFeed => ({
    id: dataset.id,
    types: dataset.kind === 'recupel' ? ['collection', 'park'] : [typeOfFacility(dataset.kind)],
    request: (http) => readDataset(http, dataset, centre),
  }));
  const generalPoints = DROP_POINT_TYPES.filter((type) => type !== 'park').map(
    (type): PublicFeed => ({
      id: `recycle-${type}`,
      types: [type],
      unconfirmed: true,
      request: (http) => fetchRecyclePoints(http, type, centre),
    }),
  );
  return [parks, ...datasets, ...generalPoints];
}

export function createPublicDropPointSource(http: HttpClient): DropPointSource {
  return {
    feedsFor: (place) =>
      publicFeeds(place).map(({ request, ...feed }) => ({
        ...feed,
        read: async (now, signal) =>
          tidyPoints(
            await request(withSignal(http, signal), now),
            getMunicipality(place.municipalityId),
          ),
      })),
  };
}
