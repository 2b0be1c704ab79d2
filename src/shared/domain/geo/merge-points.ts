import { foldText } from '../text';
import type { DropPoint } from './drop-point';
import { haversineKm, KM_PER_DEGREE } from './position';

const SAME_SPOT_KM = 0.015;
// One publisher marks a park's gate, the next its middle, a third only its street.
const SAME_GROUNDS_KM = 0.3;
const SAME_STREET_KM = 2;

const streetName = ({ street = '' }: DropPoint): string => foldText(street.replace(/ [\d(].*/, ''));

function isSamePark(first: DropPoint, second: DropPoint, km: number): boolean {
  if (first.timetable && second.timetable) return km <= SAME_SPOT_KM;
  if (km <= SAME_GROUNDS_KM) return true;
  return (
    km <= SAME_STREET_KM && streetName(first) !== '' && streetName(first) === streetName(second)
  );
}

function isSamePlace(first: DropPoint, second: DropPoint): boolean {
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

/** One point per place. The first to list it gives its name and position; others fill the gaps. */
export function mergePoints(points: readonly DropPoint[]): DropPoint[] {
  const merged: DropPoint[] = [];
  // Filed by type and band of latitude, so that each point meets only its neighbours.
  const bands = new Map<string, DropPoint[]>();

  for (const point of points) {
    const reachKm = point.type === 'park' ? SAME_STREET_KM : SAME_SPOT_KM;
    const band = Math.floor((point.lat * KM_PER_DEGREE) / reachKm);
    const keyOf = (offset: number): string => `${point.type} ${band + offset}`;
    const filed = (offset: number): DropPoint[] => bands.get(keyOf(offset)) ?? [];

    const known = [0, -1, 1].flatMap(filed).find((other) => isSamePlace(other, point));
    if (known) {
      absorb(known, point);
    } else {
      const copy = { ...point };
      merged.push(copy);
      bands.set(keyOf(0), [...filed(0), copy]);
    }
  }
  return merged;
}
