import { z } from 'zod';

import { CATEGORY_IDS } from '@/shared/domain/categories';
import { type ScanRecord, SORT_SOURCES } from '@/shared/domain/rewards';
import { SORT_STREAM_IDS } from '@/shared/domain/streams';

import { openRow, readableItems, type Row } from '../storage';

export const PAGE_PREFIX = 'history.';

/** A busy month goes on in a further page, so that a save never rewrites more than this. */
export const PAGE_SIZE = 200;

// A record is stored as a list: its field names would nearly double the size of the history.
const recordSchema = z
  .tuple([
    z.string(),
    z.iso.datetime(),
    z.string(),
    z.string().nullable(),
    z.enum(SORT_STREAM_IDS),
    z.enum(CATEGORY_IDS).nullable(),
    z.number().min(0).max(1),
    z.enum(SORT_SOURCES),
    z.int().nonnegative(),
  ])
  .transform(
    ([id, createdAt, itemName, itemId, streamId, category, confidence, source, pointsAwarded]) => ({
      id,
      createdAt,
      itemName,
      itemId: itemId ?? undefined,
      streamId,
      category: category ?? undefined,
      confidence,
      source,
      pointsAwarded,
    }),
  );

export function packPage(records: readonly ScanRecord[]): z.input<typeof recordSchema>[] {
  return records.map((record) => [
    record.id,
    record.createdAt,
    record.itemName,
    record.itemId ?? null,
    record.streamId,
    record.category ?? null,
    record.confidence,
    record.source,
    record.pointsAwarded,
  ]);
}

/** A page's name is this and its number within the month, from 1. */
export function monthPrefix({ createdAt }: Pick<ScanRecord, 'createdAt'>): string {
  return `${PAGE_PREFIX}${createdAt.slice(0, 'YYYY-MM'.length)}.`;
}

export function openPage(name: string): Row<ScanRecord[]> {
  return openRow<ScanRecord[]>({
    name,
    schema: z.array(recordSchema),
    salvage: readableItems(recordSchema),
    pack: packPage,
  });
}
