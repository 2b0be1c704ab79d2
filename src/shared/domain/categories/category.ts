import categories from '@/shared/data/categories.json';

import type { Localized } from '../text';

export type CategoryId = keyof typeof categories;

export const CATEGORY_IDS = Object.keys(categories) as CategoryId[];

export function getCategory(id: CategoryId): { label: Localized; icon: string } {
  return categories[id];
}
