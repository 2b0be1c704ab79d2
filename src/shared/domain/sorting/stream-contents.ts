import highlights from '@/shared/data/guide/highlights.json';

import type { SortStreamId, StreamId } from '../streams';
import { findRule } from './browse';
import type { GuideContext, SortRule } from './sort-rule';

export interface StreamContents {
  goesIn: SortRule[];
  staysOut: SortRule[];
}

/** Typical and often confused items, on the side where the household's own rules put them. */
export function streamContents(streamId: StreamId, context: GuideContext): StreamContents {
  // Only the calendar service knows what a round of its own takes.
  if (streamId === 'other') return { goesIn: [], staysOut: [] };
  const accepted: SortStreamId = streamId === 'christmas-tree' ? 'garden' : streamId;
  const state = streamId === 'reuse' ? 'usable' : undefined;
  const rules = highlights.streams[streamId].flatMap((id) => findRule(id, context, state) ?? []);
  return {
    goesIn: rules.filter((rule) => rule.streamId === accepted),
    staysOut: rules.filter((rule) => rule.streamId !== accepted),
  };
}
