import { DATASETS, type Licence } from './datasets';

interface DropPointCredit {
  credit: string;
  /** Where the data is published. */
  url: string;
  licence: Licence | null;
}

const datasetCredits = DATASETS.filter(
  (dataset) => dataset === DATASETS.find(({ credit }) => credit === dataset.credit),
).map(({ credit, url, licence }) => ({ credit, url: new URL(url).origin, licence }));

/** Everyone whose points the map shows, once each. */
export const DROP_POINT_CREDITS: readonly DropPointCredit[] = [
  { credit: 'Recycle! (Fost Plus)', url: 'https://www.recycleapp.be', licence: null },
  ...datasetCredits,
];
