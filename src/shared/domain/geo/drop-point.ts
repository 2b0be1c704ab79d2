import type { SortStreamId } from '../streams';

export interface Position {
  lat: number;
  lng: number;
}

export const DROP_POINT_TYPES = ['park', 'textile', 'glass', 'collection'] as const;

export type DropPointType = (typeof DROP_POINT_TYPES)[number];

export interface DropPoint extends Position {
  id: string;
  type: DropPointType;
  name: string;
  hours: string | null;
  streams: SortStreamId[];
}

const TYPE_BY_STREAM: Partial<Record<SortStreamId, DropPointType>> = {
  glass: 'glass',
  textile: 'textile',
  batteries: 'collection',
  electronics: 'collection',
  reuse: 'collection',
  garden: 'park',
  bulky: 'park',
  hazardous: 'park',
  rubble: 'park',
  park: 'park',
};

/** The kind of point that takes a stream, if the map has one. */
export function dropPointTypeFor(streamId: SortStreamId): DropPointType | undefined {
  return TYPE_BY_STREAM[streamId];
}
