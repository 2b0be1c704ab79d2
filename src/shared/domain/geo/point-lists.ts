import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';

import { type DropPoint, dropPointSchema } from './drop-point';
import { mergePoints } from './merge-points';
import { AROUND_BELGIUM, isInside, nearestFirst, type Position } from './position';

const MAX_POINTS_PER_LIST = 2000;

export const MAX_SAVED_BYTES = 1_000_000;

/** What one feed last gave, nearest to the home municipality's centre first. */
export const pointListSchema = z.object({
  feedId: z.string(),
  /** In milliseconds. */
  fetchedAt: z.int().positive(),
  points: z.array(dropPointSchema),
});

export type PointList = z.infer<typeof pointListSchema>;

/** Leaves out impossible positions, such as 0, 0 or swapped coordinates, and doubles. */
export function tidyPoints(points: readonly DropPoint[], centre: Position): DropPoint[] {
  const plausible = points.filter((point) => isInside(point, AROUND_BELGIUM));
  return nearestFirst(mergePoints(plausible), centre).slice(0, MAX_POINTS_PER_LIST);
}

/** The longest lists lose their farthest points until the whole fits in a storage row. */
export function trimToFit(lists: PointList[]): PointList[] {
  if (new TextEncoder().encode(JSON.stringify(lists)).length <= MAX_SAVED_BYTES) return lists;
  const limit = Math.floor(Math.max(...lists.map(({ points }) => points.length)) * 0.8);
  return trimToFit(lists.map((list) => ({ ...list, points: list.points.slice(0, limit) })));
}

/** A week after a success, but no sooner than an hour after a failure. Times are in milliseconds. */
export function isListDue(fetchedAt: number, failedAt: number, now: number): boolean {
  return now - fetchedAt >= millisecondsInWeek && now - failedAt >= millisecondsInHour;
}
