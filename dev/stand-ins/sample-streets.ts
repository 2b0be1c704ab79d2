import { getAssociation, type Place, type Region, type Street } from '@/shared/domain/address';
import { foldText } from '@/shared/domain/text';
import { capitalise } from '@/shared/i18n';

const STREET_NAMES: Record<Region, string[]> = {
  flanders: [
    'Veldstraat',
    'Kerkstraat',
    'Stationsstraat',
    'Molenstraat',
    'Sint-Jansplein',
    'Korenveldlaan',
  ],
  wallonia: [
    'Rue de la Station',
    'Rue de l’Église',
    'Rue du Moulin',
    'Avenue des Tilleuls',
    'Place Saint-Jean',
  ],
  brussels: [
    'Rue de l’École',
    'Schoolstraat',
    'Avenue du Parc',
    'Parklaan',
    'Chaussée de Gand',
    'Gentsesteenweg',
  ],
};

/** A name that is not in the list is made up on the spot, so that anyone finds their own street. */
export function sampleStreets(place: Place, query: string): Street[] {
  const typed = foldText(query);
  if (typed === '') return [];
  const { region } = getAssociation(place.associationId);
  const listed = STREET_NAMES[region].filter((name) => foldText(name).includes(typed));
  return (listed.length > 0 ? listed : [capitalise(query.trim())]).map((name) => ({
    id: `sample-${foldText(name).replaceAll(' ', '-')}`,
    name,
    areaId: `${place.postcode}-${place.municipalityId}`,
  }));
}
