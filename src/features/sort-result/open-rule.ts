import { router } from 'expo-router';

import type { SortRule } from '@/shared/domain/sorting';

export function openRule({ id, state }: SortRule): void {
  router.navigate({ pathname: '/item/[id]', params: { id, state } });
}
