import { z } from 'zod';

import { createStoredStore } from '../storage';

const MAX_RECENT_ITEMS = 6;

export const useScanStore = createStoredStore({
  name: 'scan',
  schema: z.object({
    recentItemIds: z.array(z.string()),
    /** The household agreed that its photos go there; another host is a new question. */
    acceptedPhotoHost: z.string().nullable(),
  }),
  initial: { recentItemIds: [], acceptedPhotoHost: null },
});

export function rememberItem(itemId: string): void {
  useScanStore.setState(({ recentItemIds }) => ({
    recentItemIds: [...new Set([itemId, ...recentItemIds])].slice(0, MAX_RECENT_ITEMS),
  }));
}

export function acceptPhotoHost(acceptedPhotoHost: string): void {
  useScanStore.setState({ acceptedPhotoHost });
}
