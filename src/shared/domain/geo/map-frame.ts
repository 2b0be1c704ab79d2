import { nearestFirst, type Position } from './position';

export const MAX_MARKERS = 60;

const POINTS_IN_VIEW = 5;
const SMALLEST_RADIUS_KM = 0.4;
const TOWN_RADIUS_KM = 4;
const MARGIN = 1.3;

/** Wide enough for the nearest point, and for the next few if they are in town. */
export function radiusToShow(nearest: readonly { km: number }[]): number {
  const inView = nearest
    .slice(0, POINTS_IN_VIEW)
    .filter(({ km }, rank) => rank === 0 || km <= TOWN_RADIUS_KM);
  return Math.max(SMALLEST_RADIUS_KM, (inView.at(-1)?.km ?? TOWN_RADIUS_KM) * MARGIN);
}

export function pointsToMark<Point extends Position>(
  points: readonly Point[],
  centre: Position,
): Point[] {
  return nearestFirst(points, centre).slice(0, MAX_MARKERS);
}
