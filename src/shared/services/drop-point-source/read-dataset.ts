import {
  boxAround,
  type DropPoint,
  dropPointAt,
  type Facility,
  isInside,
  type Position,
} from '@/shared/domain/geo';

import type { HttpClient } from '../http';
import type { Dataset } from './datasets';
import { FEATURE_READERS } from './features.api';
import { nameAndAddress, type Properties } from './properties';

const HOME_AREA_RADIUS_KM = 18;

const RECUPEL_FACILITIES = new Map<string, Facility>([
  ['RecycleStore', 'reuse-shop'],
  ['RecyclePointElectro', 'appliance-box'],
  ['RecyclePointLamps', 'lamp-box'],
]);

/** None for a scrap firm, nor for a shop that only takes an appliance back when it sells one. */
function recupelFacilities(properties: Properties): Facility[] {
  const categories = String(properties.get('locations_categories')).split(/\W+/);
  if (categories.includes('Recycler')) return [];
  if (categories.includes('ContainerPark')) return ['park'];
  return categories.flatMap((category) => RECUPEL_FACILITIES.get(category) ?? []);
}

export async function readDataset(
  http: HttpClient,
  dataset: Dataset,
  centre: Position,
): Promise<DropPoint[]> {
  const { id, kind, format, positionField } = dataset;
  const homeArea = boxAround(centre, HOME_AREA_RADIUS_KM);
  const features = await FEATURE_READERS[format](http, dataset, homeArea);

  return features
    .filter((feature) => !positionField || isInside(feature, homeArea))
    .flatMap(({ lat, lng, properties }, index) => {
      const listing = { id: `${id}:${index}`, lat, lng, ...nameAndAddress(properties) };
      const facilities = kind === 'recupel' ? recupelFacilities(properties) : [kind];
      return facilities.map((facility) => dropPointAt(listing, facility));
    });
}
