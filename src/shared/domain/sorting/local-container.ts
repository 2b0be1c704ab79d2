import containers from '@/shared/data/containers.json';

import { mostLocal, type Local } from '../guide';
import type { StreamId } from '../streams';
import type { Localized } from '../text';
import type { GuideContext } from './sort-rule';

const CONTAINERS = containers as Partial<Record<StreamId, (Local & Localized)[]>>;

/** The bag or bin that a stream goes in at this place, where a source names it. */
export function localContainer(
  streamId: StreamId,
  { place, language }: GuideContext,
): string | undefined {
  return mostLocal(CONTAINERS[streamId] ?? [], place)?.[language];
}
