import streams from '@/shared/data/streams.json';

import type { Localized } from '../text';

/** The streams that a sorting answer can name. */
export const SORT_STREAM_IDS = [
  'pmd',
  'residual',
  'paper',
  'glass',
  'organic',
  'garden',
  'textile',
  'bulky',
  'hazardous',
  'batteries',
  'electronics',
  'medicine',
  'rubble',
  'park',
  'deposit',
  'reuse',
  'specialist',
] as const;

export const STREAM_IDS = [...SORT_STREAM_IDS, 'christmas-tree', 'other'] as const;

export type SortStreamId = (typeof SORT_STREAM_IDS)[number];
export type StreamId = (typeof STREAM_IDS)[number];

export interface Stream {
  id: StreamId;
  label: Localized;
  colour: string;
  icon: string;
}

export function getStream(id: StreamId): Stream {
  return { id, ...streams[id] };
}
