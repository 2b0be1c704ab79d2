import { getMunicipality } from '@/shared/domain/address';
import { listNearby, mergePoints } from '@/shared/domain/geo';
import { createPublicDropPointSource } from '@/shared/services/drop-point-source/public-drop-point-source';

import type { Probe } from './command';
import { describeFailure } from './failure';
import { placeSchema, readOptions } from './input';

export async function points({ http, now, options, print }: Probe): Promise<void> {
  const { postcode: place } = readOptions({ postcode: placeSchema }, options);
  const feeds = createPublicDropPointSource(http).feedsFor(place);
  const replies = await Promise.all(
    feeds.map(({ id, unconfirmed, read }) =>
      read(now).then(
        (found) => ({ id, unconfirmed, found, failure: undefined }),
        (error: unknown) => ({ id, unconfirmed, found: [], failure: describeFailure(error) }),
      ),
    ),
  );

  const merged = mergePoints(replies.flatMap(({ found }) => found));
  const failed = replies.filter(({ failure, unconfirmed }) => failure && !unconfirmed);
  if (merged.length === 0 && failed.length > 0) {
    throw new Error(failed.map(({ id, failure }) => `${id}: ${failure}`).join('\n'));
  }

  print({
    ...place,
    feeds: replies.map(({ found, ...feed }) => ({ ...feed, count: found.length })),
    points: listNearby(merged, getMunicipality(place.municipalityId)),
  });
}
