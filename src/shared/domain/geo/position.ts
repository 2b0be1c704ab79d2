export interface Position {
  lat: number;
  lng: number;
}

export interface Box {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** The country with a margin of some 20 km. */
export const AROUND_BELGIUM: Box = { south: 49.3, west: 2.25, north: 51.7, east: 6.7 };

export function haversineKm(from: Position, to: Position): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const ofAngle = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, ofAngle)));
}

export function nearestFirst<Point extends Position>(
  points: readonly Point[],
  origin: Position,
): Point[] {
  return points
    .map((point) => ({ point, km: haversineKm(origin, point) }))
    .sort((first, second) => first.km - second.km)
    .map(({ point }) => point);
}

export function boxAround({ lat, lng }: Position, radiusKm: number): Box {
  const latSpan = radiusKm / KM_PER_DEGREE;
  const lngSpan = latSpan / Math.cos(lat * RADIANS_PER_DEGREE);
  const round = (degrees: number): number => Number(degrees.toFixed(5));
  return {
    south: round(lat - latSpan),
    west: round(lng - lngSpan),
    north: round(lat + latSpan),
    east: round(lng + lngSpan),
  };
}

export function isInside({ lat, lng }: Position, { south, west, north, east }: Box): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
