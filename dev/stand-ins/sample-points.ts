import { getAssociation, getMunicipality, type Place } from '@/shared/domain/address';
import {
  type DropPoint,
  dropPointAt,
  type DropPointType,
  type Facility,
  KM_PER_DEGREE,
  summariseWeek,
  tidyPoints,
  type Timetable,
} from '@/shared/domain/geo';

// Each point turns this far from the one before, which spreads them evenly like sunflower seeds.
const GOLDEN_ANGLE = 2.39996;
const KM_PER_DEGREE_EAST = 70;

const WORDS = {
  nl: {
    streets: [
      'Kerkstraat',
      'Molenweg',
      'Lindelaan',
      'Vaartkaai',
      'Schoolstraat',
      'Beukendreef',
      'Marktplein',
    ],
    parks: ['Recyclagepark De Vaart', 'Recyclagepark De Meers', 'Recyclagepark Het Veld'],
    shops: ['Buurtwinkel Lotte', 'Elektro De Vonk', 'Kringwinkel De Zolder', 'Het Lichthuis'],
  },
  fr: {
    streets: [
      'Rue de l’Église',
      'Rue du Moulin',
      'Avenue des Tilleuls',
      'Quai du Canal',
      'Rue de l’École',
      'Drève des Hêtres',
      'Place du Marché',
    ],
    parks: ['Recyparc du Canal', 'Recyparc des Prés', 'Recyparc du Plateau'],
    shops: ['Épicerie Lucie', 'Électro L’Étincelle', 'Ressourcerie Le Grenier', 'La Lanterne'],
  },
};
const SHOP_FACILITIES: Facility[] = ['battery-box', 'appliance-box', 'reuse-shop', 'lamp-box'];

const weekday = [
  { from: '09:00', until: '12:00' },
  { from: '13:00', until: '17:45' },
];
const saturday = [{ from: '09:00', until: '16:15' }];
const FIRST_DAY = '2020-01-01';
const timetable: Timetable = {
  periods: [
    {
      firstDay: FIRST_DAY,
      lastDay: '2099-12-31',
      week: [[], weekday, weekday, weekday, weekday, saturday, []],
    },
  ],
  exceptions: [],
};

/** Made-up points round any municipality, the same each time. */
export function samplePoints(place: Place, type: DropPointType): DropPoint[] {
  const centre = getMunicipality(place.municipalityId);
  const { region } = getAssociation(place.associationId);
  const { streets, parks, shops } = WORDS[region === 'flanders' ? 'nl' : 'fr'];

  function scatter(
    facility: Facility,
    count: number,
    radiusKm: number,
    names: string[] = [],
  ): DropPoint[] {
    const seed = facility.length + facility.charCodeAt(0);
    return Array.from({ length: count }, (_, index) => {
      const km = radiusKm * Math.sqrt((index + 0.5) / count);
      const angle = seed + index * GOLDEN_ANGLE;
      const listing = {
        id: `sample-${index}`,
        lat: centre.lat + (km * Math.sin(angle)) / KM_PER_DEGREE,
        lng: centre.lng + (km * Math.cos(angle)) / KM_PER_DEGREE_EAST,
        name: names[index % names.length],
        street: streets[(seed + index) % streets.length],
        houseNumber: String(1 + ((seed + index * 17) % 149)),
        postcode: place.postcode,
        city: centre.name,
      };
      return dropPointAt(listing, facility);
    });
  }

  const byType = {
    park: () =>
      scatter('park', parks.length, 4, parks).map((park) => ({
        ...park,
        timetable,
        hours: summariseWeek(timetable, FIRST_DAY),
      })),
    glass: () =>
      region === 'brussels' ? scatter('glass-bank', 1100, 7) : scatter('glass-bank', 36, 4),
    // As in real life, Antwerp has no list of textile containers.
    textile: () => (centre.name === 'Antwerpen' ? [] : scatter('textile-container', 16, 4)),
    collection: () =>
      SHOP_FACILITIES.flatMap((facility, shop) =>
        scatter(facility, 3, 3 + shop / 2, shops.slice(shop, shop + 1)),
      ),
  };
  return tidyPoints(byType[type](), centre);
}
