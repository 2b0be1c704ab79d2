import { AROUND_BELGIUM, haversineKm, isInside, type Position } from './position';

/** After `denied` the phone will ask again; after `blocked` only its settings can help. */
export type LocationProblem = 'denied' | 'blocked' | 'switched-off' | 'not-found';

export interface Whereabouts {
  state: 'near-home' | 'away' | 'abroad' | 'locating' | LocationProblem;
  /** The centre of the map, from which distances are measured. */
  origin: Position;
  userPosition?: Position;
}

const NEAR_HOME_KM = 20;

export function whereaboutsFrom(
  located: Position | LocationProblem | 'locating',
  homeCentre: Position,
): Whereabouts {
  if (typeof located === 'string') return { state: located, origin: homeCentre };
  if (!isInside(located, AROUND_BELGIUM)) return { state: 'abroad', origin: homeCentre };
  const state = haversineKm(located, homeCentre) <= NEAR_HOME_KM ? 'near-home' : 'away';
  return { state, origin: located, userPosition: located };
}
