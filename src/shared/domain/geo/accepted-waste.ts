import type { SortStreamId } from '../streams';
import type { DropPoint, StreamPart } from './drop-point';

export interface AcceptedWaste {
  streamId: SortStreamId;
  /** Absent where the whole stream is welcome. */
  part?: StreamPart;
}

const STREAM_OF_PART: Record<StreamPart, SortStreamId> = {
  lamps: 'electronics',
  'small-appliances': 'electronics',
  'frying-oil': 'park',
};

export function acceptedWaste({ streams, only = [] }: DropPoint): AcceptedWaste[] {
  return streams.flatMap((streamId) => {
    const parts = only.filter((part) => STREAM_OF_PART[part] === streamId);
    return parts.length > 0 ? parts.map((part) => ({ streamId, part })) : [{ streamId }];
  });
}

/** A box for small appliances serves most electricals. One for lamps or frying oil is too narrow. */
export function takesStream(point: DropPoint, wanted: SortStreamId): boolean {
  return acceptedWaste(point).some(
    ({ streamId, part }) => streamId === wanted && (!part || part === 'small-appliances'),
  );
}
