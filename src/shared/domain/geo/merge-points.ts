import { foldText } from '../text';
import type { DropPoint } from './drop-point';
import { haversineKm, KM_PER_DEGREE } from './position';

const SAME_SPOT_KM = 0.015;
// One publisher marks a park's gate, the next its middle, a third only its street.
const SAME_GROUNDS_KM = 0.3;
const SAME_STREET_KM = 2;

const SQUARES_PER_ROW = 2 ** 21;
const STEPS = [0, -1, 1];
const NEIGHBOURHOOD = STEPS.flatMap((rows) =>
  STEPS.map((columns) => rows * SQUARES_PER_ROW + columns),
);

type Grid = Map<number, DropPoint[]>;

const streetName = ({ street = '' }: DropPoint): string => foldText(street.replace(/ [\d(].*/, ''));

function isSamePark(first: DropPoint, second: DropPoint, km: number): boolean {
  if (first.timetable && second.timetable) return km <= SAME_SPOT_KM;
  if (km <= SAME_GROUNDS_KM) return true;
  return (
    km <= SAME_STREET_KM && streetName(first) !== '' && streetName(first) === streetName(second)
  );
}

function isSamePlace(first: DropPoint, second: DropPoint): boolean {
  if (first.type !== second.type) return false;
  const km = haversineKm(first, second);
  if (first.type === 'park') return isSamePark(first, second, km);
  if (km > SAME_SPOT_KM) return false;
  // Shops under one roof share a position, but not what they take.
  return first.type !== 'collection' || foldText(first.name) === foldText(second.name);
}

function union<Item>(first: Item[] = [], second: Item[] = []): Item[] {
  return [...new Set([...first, ...second])];
}

function absorb(kept: DropPoint, double: DropPoint): void {
  kept.street ??= double.street;
  kept.town ??= double.town;
  kept.hours ??= double.hours;
  kept.timetable ??= double.timetable;
  kept.streams = union(kept.streams, double.streams);
  if (double.only) kept.only = union(kept.only, double.only);
}

/** The point's square on a grid so coarse that its doubles are in that square or one beside it. */
function squareOf({ type, lat, lng }: DropPoint): number {
  const squaresPerDegree = KM_PER_DEGREE / (type === 'park' ? SAME_STREET_KM : SAME_SPOT_KM);
  const row = Math.floor(lat * squaresPerDegree);
  // Up to 60° north, a degree of longitude is at least half as long as one of latitude.
  const column = Math.floor((lng * squaresPerDegree) / 2);
  return row * SQUARES_PER_ROW + column;
}

function findDouble(grid: Grid, square: number, point: DropPoint): DropPoint | undefined {
  const isDouble = (other: DropPoint): boolean => isSamePlace(other, point);
  for (const offset of NEIGHBOURHOOD) {
    const double = grid.get(square + offset)?.find(isDouble);
    if (double) return double;
  }
  return undefined;
}

/** One point per place. The first to list it gives its name and position; others fill the gaps. */
export function mergePoints(points: readonly DropPoint[]): DropPoint[] {
  const merged: DropPoint[] = [];
  const grid: Grid = new Map();

  for (const point of points) {
    const square = squareOf(point);
    const known = findDouble(grid, square, point);
    if (known) {
      absorb(known, point);
    } else {
      const copy = { ...point };
      merged.push(copy);
      grid.set(square, [...(grid.get(square) ?? []), copy]);
    }
  }
  return merged;
}
