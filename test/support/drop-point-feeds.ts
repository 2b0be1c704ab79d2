import { municipalitiesWithPostcode, placeIn } from '@/shared/domain/address';
import { createPublicDropPointSource } from '@/shared/services/drop-point-source/public-drop-point-source';

// Made-up replies. The shapes follow the real services; the values are invented.

export const placeOf = (postcode) => placeIn(municipalitiesWithPostcode(postcode)[0], postcode);

export const onePage = (...items) => ({ items, pages: 1 });

export const feature = (lat, lng, properties = {}) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties,
});

export const geoJson = (...features) => ({ type: 'FeatureCollection', features });

export const recupelPoint = (name, lat, lng, ...categories) =>
  feature(lat, lng, { name, locations_categories: ['ForRecycling', ...categories] });

export const openingDay = (day, ...slots) => ({
  day,
  openingHours: slots.map((slot) => slot.split('-')).map(([from, until]) => ({ from, until })),
});

export const recyclePark = (name, latitude, longitude, extra = {}) => ({
  id: name,
  displayName: { nl: name },
  latitude,
  longitude,
  openingPeriods: [
    {
      from: '2027-01-01T00:00:00.000Z',
      until: '2027-12-31T00:00:00.000Z',
      openingDays: [openingDay(2, '09:00-17:00')],
    },
  ],
  ...extra,
});

/** Answers by a part of the path, with a reply or a function of the query. Knows every postcode. */
export function dropPointFeeds(replies) {
  const routes = { '/zipcodes': ({ q }) => onePage({ id: `${q}-1`, code: q }), ...replies };
  return ({ path, query }) => {
    const reply = Object.entries(routes).find(([part]) => path.includes(part))?.[1];
    return typeof reply === 'function' ? reply(query) : reply;
  };
}

/** Reads one production feed on Tuesday 12 January 2027. */
export function readFeed(http, postcode, feedId) {
  const feeds = createPublicDropPointSource(http).feedsFor(placeOf(postcode));
  return feeds.find(({ id }) => id === feedId).read(new Date('2027-01-12T09:00:00Z'));
}
