import { create } from 'zustand';

import type { ScanRecord, Sort } from '@/shared/domain/rewards';

import { listRows, onErase, type Row } from '../storage';
import { monthPrefix, openPage, PAGE_PREFIX, PAGE_SIZE } from './history-page';

/** The pages that were read so far, by name. */
export const useHistoryStore = create<Record<string, ScanRecord[]>>(() => ({}));

const rows = new Map<string, Row<ScanRecord[]>>();
let listed = false;

onErase(() => {
  rows.clear();
  useHistoryStore.setState({}, true);
});

/** Tells whether the stored pages are known. */
async function listPages(): Promise<boolean> {
  if (listed) return true;
  const pages = await listRows(PAGE_PREFIX).catch(() => undefined);
  pages?.forEach((page) => rows.set(page, openPage(page)));
  listed = pages !== undefined;
  return listed;
}

export function recordsOn(page: string): ScanRecord[] {
  return useHistoryStore.getState()[page] ?? [];
}

/** Tells whether the page could be read. One that could not is tried again the next time. */
async function readPage(page: string): Promise<boolean> {
  const row = rows.get(page) ?? openPage(page);
  rows.set(page, row);
  if (!row.isWritable()) useHistoryStore.setState({ [page]: (await row.read()) ?? [] });
  return row.isWritable();
}

/** Gives every record, or nothing when a page could not be read. */
export async function readAllPages(): Promise<ScanRecord[] | undefined> {
  if (!(await listPages())) return undefined;
  const pages = [...rows.keys()];
  const readable = await Promise.all(pages.map(readPage));
  return readable.every(Boolean) ? pages.flatMap(recordsOn) : undefined;
}

/** Reads only the last page of the sort's month. Gives nothing when no page can be written. */
export async function findPageFor(sort: Sort): Promise<string | undefined> {
  if (!(await listPages())) return undefined;
  const month = monthPrefix(sort);
  const parts = [...rows.keys()]
    .filter((page) => page.startsWith(month))
    .map((page) => Number(page.slice(month.length)));
  const lastPart = Math.max(1, ...parts);
  for (const page of [`${month}${lastPart}`, `${month}${lastPart + 1}`]) {
    if ((await readPage(page)) && recordsOn(page).length < PAGE_SIZE) return page;
  }
  return undefined;
}

export function writePage(page: string, records: ScanRecord[]): void {
  useHistoryStore.setState({ [page]: records });
  rows.get(page)?.write(records);
}
