import building from '@/shared/data/guide/advice/building.json';
import care from '@/shared/data/guide/advice/care.json';
import electronics from '@/shared/data/guide/advice/electronics.json';
import food from '@/shared/data/guide/advice/food.json';
import garden from '@/shared/data/guide/advice/garden.json';
import hazardous from '@/shared/data/guide/advice/hazardous.json';
import household from '@/shared/data/guide/advice/household.json';
import leisure from '@/shared/data/guide/advice/leisure.json';
import packaging from '@/shared/data/guide/advice/packaging.json';
import pets from '@/shared/data/guide/advice/pets.json';
import textile from '@/shared/data/guide/advice/textile.json';

export const ADVICE_FILES: readonly object[] = [
  building,
  care,
  electronics,
  food,
  garden,
  hazardous,
  household,
  leisure,
  packaging,
  pets,
  textile,
];
