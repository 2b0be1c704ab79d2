import batteries from '@/shared/data/guide/items/batteries.json';
import chemicals from '@/shared/data/guide/items/chemicals.json';
import cleaning from '@/shared/data/guide/items/cleaning.json';
import cosmetics from '@/shared/data/guide/items/cosmetics.json';
import diy from '@/shared/data/guide/items/diy.json';
import electronics from '@/shared/data/guide/items/electronics.json';
import food from '@/shared/data/guide/items/food.json';
import garden from '@/shared/data/guide/items/garden.json';
import glass from '@/shared/data/guide/items/glass.json';
import hygiene from '@/shared/data/guide/items/hygiene.json';
import medicine from '@/shared/data/guide/items/medicine.json';
import packaging from '@/shared/data/guide/items/packaging.json';
import paper from '@/shared/data/guide/items/paper.json';
import rubble from '@/shared/data/guide/items/rubble.json';
import vehicle from '@/shared/data/guide/items/vehicle.json';

import { CATEGORY_IDS, type CategoryId } from '../categories';
import type { GuideItem, StoredItem } from './guide-item';
import { lazy } from './lazy';

const FILES: Partial<Record<CategoryId, StoredItem[]>> = {
  batteries,
  chemicals,
  cleaning,
  cosmetics,
  diy,
  electronics,
  food,
  garden,
  glass,
  hygiene,
  medicine,
  packaging,
  paper,
  rubble,
  vehicle,
};

export const listItems = lazy((): GuideItem[] =>
  CATEGORY_IDS.flatMap((category) =>
    (FILES[category] ?? []).map((item) => ({ ...item, category })),
  ),
);

const itemsById = lazy(() => new Map(listItems().map((item) => [item.id, item])));

export function findItem(id: string): GuideItem | undefined {
  return itemsById().get(id);
}
