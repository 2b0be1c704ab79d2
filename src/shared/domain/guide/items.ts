import baby from '@/shared/data/guide/items/baby.json';
import batteries from '@/shared/data/guide/items/batteries.json';
import chemicals from '@/shared/data/guide/items/chemicals.json';
import cleaning from '@/shared/data/guide/items/cleaning.json';
import cosmetics from '@/shared/data/guide/items/cosmetics.json';
import decoration from '@/shared/data/guide/items/decoration.json';
import diy from '@/shared/data/guide/items/diy.json';
import electronics from '@/shared/data/guide/items/electronics.json';
import food from '@/shared/data/guide/items/food.json';
import furniture from '@/shared/data/guide/items/furniture.json';
import garden from '@/shared/data/guide/items/garden.json';
import glass from '@/shared/data/guide/items/glass.json';
import hygiene from '@/shared/data/guide/items/hygiene.json';
import kitchenware from '@/shared/data/guide/items/kitchenware.json';
import medicine from '@/shared/data/guide/items/medicine.json';
import office from '@/shared/data/guide/items/office.json';
import packaging from '@/shared/data/guide/items/packaging.json';
import paper from '@/shared/data/guide/items/paper.json';
import pets from '@/shared/data/guide/items/pets.json';
import rubble from '@/shared/data/guide/items/rubble.json';
import sport from '@/shared/data/guide/items/sport.json';
import textile from '@/shared/data/guide/items/textile.json';
import toys from '@/shared/data/guide/items/toys.json';
import vehicle from '@/shared/data/guide/items/vehicle.json';

import { CATEGORY_IDS, type CategoryId } from '../categories';
import type { GuideItem, StoredItem } from './guide-item';
import { lazy } from './lazy';

const FILES: Record<CategoryId, StoredItem[]> = {
  baby,
  batteries,
  chemicals,
  cleaning,
  cosmetics,
  decoration,
  diy,
  electronics,
  food,
  furniture,
  garden,
  glass,
  hygiene,
  kitchenware,
  medicine,
  office,
  packaging,
  paper,
  pets,
  rubble,
  sport,
  textile,
  toys,
  vehicle,
};

export const listItems = lazy((): GuideItem[] =>
  CATEGORY_IDS.flatMap((category) => FILES[category].map((item) => ({ ...item, category }))),
);

const itemsById = lazy(() => new Map(listItems().map((item) => [item.id, item])));

export function findItem(id: string): GuideItem | undefined {
  return itemsById().get(id);
}
