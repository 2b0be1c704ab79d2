import { SORT_STREAM_IDS, type SortStreamId } from '../streams';
import { takesStream } from './accepted-waste';
import {
  DROP_POINT_TYPES,
  type DropPoint,
  type DropPointType,
  dropPointTypeFor,
  type NearbyPoint,
} from './drop-point';
import { haversineKm, nearestFirst, type Position } from './position';

export interface PointFilter {
  type?: DropPointType;
  /** Narrows collection points, the only kind whose members take different things. */
  streamId?: SortStreamId;
}

/** Reads the parameters of a link to the map, ignoring what it does not know. */
export function readPointFilter(link: { type?: unknown; stream?: unknown }): PointFilter {
  const type = DROP_POINT_TYPES.find((known) => known === link.type);
  if (type !== 'collection') return { type };
  return {
    type,
    streamId: SORT_STREAM_IDS.find((id) => id === link.stream && dropPointTypeFor(id) === type),
  };
}

function matches(point: DropPoint, { type, streamId }: PointFilter): boolean {
  return (!type || point.type === type) && (!streamId || takesStream(point, streamId));
}

/** The points that pass the filter, nearest first. */
export function listNearby(
  points: readonly DropPoint[],
  origin: Position,
  filter: PointFilter = {},
): NearbyPoint[] {
  const matching = points.filter((point) => matches(point, filter));
  return nearestFirst(matching, origin).map((point) => ({
    ...point,
    km: haversineKm(origin, point),
  }));
}
