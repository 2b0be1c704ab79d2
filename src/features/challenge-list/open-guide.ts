import { router } from 'expo-router';

import type { CategoryId } from '@/shared/domain/categories';

export function openGuide(category: CategoryId): void {
  router.navigate({ pathname: '/guide/[category]', params: { category } });
}
