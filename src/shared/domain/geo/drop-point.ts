import { z } from 'zod';

import typeNames from '@/shared/data/drop-point-types.json';

import { SORT_STREAM_IDS, type StreamId } from '../streams';
import { LANGUAGES, type Localized } from '../text';
import { timetableSchema } from './timetable';

export const DROP_POINT_TYPES = ['park', 'textile', 'glass', 'collection'] as const;

export type DropPointType = (typeof DROP_POINT_TYPES)[number];

export const DROP_POINT_TYPE_NAMES: Record<DropPointType, Localized> = typeNames;

const streamPartSchema = z.enum(['lamps', 'small-appliances', 'frying-oil']);

export type StreamPart = z.infer<typeof streamPartSchema>;

export const dropPointSchema = z.object({
  id: z.string(),
  type: z.enum(DROP_POINT_TYPES),
  name: z.string(),
  names: z.record(z.enum(LANGUAGES), z.string()).optional(),
  lat: z.number(),
  lng: z.number(),
  /** With the house number. */
  street: z.string().optional(),
  /** With the postcode. */
  town: z.string().optional(),
  /** The usual week on one line. The timetable also knows seasons and holidays. */
  hours: z.string().nullable(),
  timetable: timetableSchema.optional(),
  streams: z.array(z.enum(SORT_STREAM_IDS)),
  /** Set where the point takes just these parts of a stream. */
  only: z.array(streamPartSchema).optional(),
});

export type DropPoint = z.infer<typeof dropPointSchema>;

export type NearbyPoint = DropPoint & { km: number };

const TYPE_BY_STREAM: Partial<Record<StreamId, DropPointType>> = {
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
export function dropPointTypeFor(streamId: StreamId): DropPointType | undefined {
  return TYPE_BY_STREAM[streamId];
}
