import { getAssociation, type Place } from '@/shared/domain/address';
import type { Facility } from '@/shared/domain/geo';

export interface Licence {
  name: string;
  url?: string;
}

export interface Dataset {
  id: string;
  /** A municipality's NIS code, an association's id, a region, or `belgium`. */
  area: string;
  /** Recupel's list mixes kinds, and says per point which it is. */
  kind: Facility | 'recupel';
  format: 'geojson' | 'arcgis';
  url: string;
  /** For a set too large to fetch whole: the field by which the portal cuts out the home area. */
  positionField?: string;
  credit: string;
  /** Null where no licence is known. */
  licence: Licence | null;
}

type Endpoint = Pick<Dataset, 'format' | 'url'>;

const CC_BY = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const CC_BY_NC = { name: 'CC BY-NC 4.0', url: 'https://creativecommons.org/licenses/by-nc/4.0/' };
const ANTWERP_LICENCE = { name: 'Gratis Open Data Licentie' };

const ANTWERP = '11002';
const CITY_OF_BRUSSELS = '21004';
const HANNUT = '64034';
const LIEGE = '62063';
const NAMUR = '92094';
const TOURNAI = '57081';
const VERVIERS = '63079';

const opendatasoft =
  (host: string) =>
  (set: string): Endpoint => ({
    format: 'geojson',
    url: `https://${host}/api/explore/v2.1/catalog/datasets/${set}/exports/geojson`,
  });
const brusselsPortal = opendatasoft('opendata.bruxelles.be');
const liegePortal = opendatasoft('opendata.liege.be');
const walloonPortal = opendatasoft('www.odwb.be');
const antwerpLayer = (layer: number): Endpoint => ({
  format: 'arcgis',
  url: `https://geodata.antwerpen.be/arcgissql/rest/services/P_Portal/portal_publiek1/MapServer/${layer}/query`,
});

/** Where two rows list the same place, the earlier one names it. */
// prettier-ignore
export const DATASETS: readonly Dataset[] = [
  { id: 'antwerp-glass', area: ANTWERP, kind: 'glass-bank', ...antwerpLayer(10), credit: 'Stad Antwerpen', licence: ANTWERP_LICENCE },
  { id: 'antwerp-parks', area: ANTWERP, kind: 'park', ...antwerpLayer(6), credit: 'Stad Antwerpen', licence: ANTWERP_LICENCE },
  { id: 'brussels-glass', area: 'brussels', kind: 'glass-bank', ...brusselsPortal('bulles-a-verre-glasbollen'), credit: 'Bruxelles-Propreté', licence: CC_BY },
  { id: 'brussels-parks', area: 'brussels', kind: 'park', ...brusselsPortal('points-de-collecte-parcs-a-containers-recypark'), credit: 'Open Data Bruxelles', licence: null },
  { id: 'brussels-textile', area: CITY_OF_BRUSSELS, kind: 'textile-container', ...brusselsPortal('points-de-collecte-textiles-vetements-vbx'), credit: 'Ville de Bruxelles', licence: CC_BY },
  { id: 'brussels-oil', area: CITY_OF_BRUSSELS, kind: 'oil-box', ...brusselsPortal('points-de-collecte-des-huiles-usagees-oliobox-vbx'), credit: 'Ville de Bruxelles', licence: CC_BY },
  { id: 'liege-glass', area: LIEGE, kind: 'glass-bank', ...liegePortal('bulles-a-verre'), credit: 'Ville de Liège', licence: CC_BY },
  { id: 'liege-textile', area: LIEGE, kind: 'textile-container', ...liegePortal('bulles-textile'), credit: 'Ville de Liège', licence: CC_BY },
  { id: 'bep-glass', area: 'bep-environnement', kind: 'glass-bank', ...walloonPortal('repertoire-des-bulles-a-verre'), credit: 'BEP Environnement', licence: CC_BY },
  { id: 'namur-textile', area: NAMUR, kind: 'textile-container', ...walloonPortal('propretecabinesvetements'), credit: 'Ville de Namur', licence: CC_BY },
  { id: 'idelux-glass', area: 'idelux-environnement', kind: 'glass-bank', ...walloonPortal('bulles-a-verres'), credit: 'IDELUX Environnement', licence: CC_BY },
  { id: 'tournai-glass', area: TOURNAI, kind: 'glass-bank', ...walloonPortal('bulles_a_verre'), credit: 'Ville de Tournai', licence: CC_BY },
  { id: 'verviers-glass', area: VERVIERS, kind: 'glass-bank', ...walloonPortal('bulles-a-verre-verviers'), credit: 'Ville de Verviers', licence: CC_BY },
  { id: 'verviers-textile', area: VERVIERS, kind: 'textile-container', ...walloonPortal('bulles-a-vetements-verviers'), credit: 'Ville de Verviers', licence: CC_BY },
  { id: 'hannut-glass', area: HANNUT, kind: 'glass-bank', ...walloonPortal('bulles-a-verre-entite-de-hannut'), credit: 'Ville de Hannut', licence: CC_BY },
  { id: 'wallonia-parks', area: 'wallonia', kind: 'park', ...walloonPortal('dechets-recyparcs'), credit: 'Open Data Wallonie-Bruxelles', licence: null },
  { id: 'recupel', area: 'belgium', kind: 'recupel', ...walloonPortal('recupel-points-collecte'), positionField: 'point_geo', credit: 'Recupel', licence: CC_BY_NC },
];

export function datasetsCovering({ municipalityId, associationId }: Place): Dataset[] {
  const areas = [municipalityId, associationId, getAssociation(associationId).region, 'belgium'];
  return DATASETS.filter(({ area }) => areas.includes(area));
}
