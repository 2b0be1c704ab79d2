import type { BackgroundRefresh } from '@/shared/services/background-refresh';

export const idleBackgroundRefresh: BackgroundRefresh = {
  start: () => Promise.resolve(),
  stop: () => Promise.resolve(),
};
