import highlights from '@/shared/data/guide/highlights.json';

import { findItem } from '../guide';
import type { SortStreamId, StreamId } from '../streams';
import { toSortRule, type GuideContext, type SortRule } from './sort-rule';

export interface StreamContents {
  goesIn: SortRule[];
  staysOut: SortRule[];
}

/** Typical and often confused items, on the side where the household's own rules put them. */
export function streamContents(streamId: StreamId, context: GuideContext): StreamContents {
  // Only the calendar service knows what a round of its own takes.
  if (streamId === 'other') return { goesIn: [], staysOut: [] };
  const accepted: SortStreamId = streamId === 'christmas-tree' ? 'garden' : streamId;
  const rules = highlights.streams[streamId]
    .flatMap((id) => findItem(id) ?? [])
    .map((item) => toSortRule(item, context));
  return {
    goesIn: rules.filter((rule) => rule.streamId === accepted),
    staysOut: rules.filter((rule) => rule.streamId !== accepted),
  };
}
