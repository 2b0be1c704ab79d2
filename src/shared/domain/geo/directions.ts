import type { Position } from './position';

/** Names the destination only: the maps app finds the start itself. */
export function directionsUrl({ lat, lng }: Position, platform: string): string {
  return platform === 'android'
    ? `geo:${lat},${lng}?q=${lat},${lng}`
    : `https://maps.apple.com/?daddr=${lat},${lng}`;
}
