import type { Place } from '@/shared/domain/address';
import type { DropPoint } from '@/shared/domain/geo';
import { ServiceError } from '@/shared/services';
import type { DropPointFeed } from '@/shared/services/drop-point-source';
import { savedPointList, savePointList } from '@/shared/stores/drop-points';

export async function refreshFeed(
  feed: DropPointFeed,
  place: Place,
  signal: AbortSignal,
): Promise<DropPoint[]> {
  const now = new Date();
  const points = await feed.read(now, signal);
  // Recycle! has lost its parks for a day before.
  if (points.length === 0 && savedPointList(place, feed.id)?.points.length) {
    throw new ServiceError('bad-reply', `${feed.id} suddenly lists nothing`);
  }
  savePointList(place, { feedId: feed.id, fetchedAt: now.getTime(), points });
  return points;
}
