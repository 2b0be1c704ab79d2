import { rawReply } from './https-server';

// A made-up Recycle! service. The shapes follow real replies; the values are invented.

const inEveryLanguage = (text) => ({ nl: text, fr: text, en: text, de: text });

export function entry(date, logo, name = 'Ophaling', extra = {}) {
  const id = logo.length === 3 ? `5d610b86162c063cc0400${logo}` : logo;
  const fraction = { name: inEveryLanguage(name), logo: { id } };
  return { type: 'collection', timestamp: `${date}T00:00:00.000Z`, fraction, ...extra };
}

/** The two entries of a round that moves for a holiday. */
export function shift(oldDate, newDate, logo) {
  const reason = { name: { nl: 'Feestdag', fr: 'Jour férié', en: 'Public holiday' } };
  const nested = (date, exception) => ({ ...entry(date, logo), fraction: 'an-id', exception });
  return {
    oldHalf: {
      ...entry(oldDate, logo),
      exception: { replacedBy: nested(newDate, { reason, replaces: 'an-id' }) },
    },
    newHalf: {
      ...entry(newDate, logo),
      exception: { reason, replaces: nested(oldDate, { replacedBy: 'an-id' }) },
    },
  };
}

function pageOf(items, { page = 1, size = 20 }) {
  return {
    items: items.slice((page - 1) * size, page * size),
    pages: Math.ceil(items.length / size),
  };
}

export const streetIdOf = (zipcodeId, name) => `https://example.org/${zipcodeId}/${name}`;

/** Takes `{ zipcodeId: { streetName: entries } }`. Its search is as literal as the real one may be. */
export function recycleFeed(areas) {
  return ({ path, query }) => {
    switch (path.replace('/recyclecms/public/v1', '')) {
      case '/zipcodes':
        return pageOf(
          Object.keys(areas).map((id) => ({ id, code: id.slice(0, 4), available: true })),
          query,
        );
      case '/streets': {
        if (/[.']/.test(query.q)) return rawReply(400);
        const streets = Object.keys(areas[query.zipcodes])
          .filter((name) => name.toLowerCase().includes(query.q.toLowerCase()))
          .sort()
          .map((name) => ({
            id: streetIdOf(query.zipcodes, name),
            name,
            names: inEveryLanguage(name),
          }));
        return pageOf(streets, query);
      }
      case '/collections': {
        const streets = Object.entries(areas[query.zipcodeId] ?? {});
        const street = streets.find(
          ([name]) => streetIdOf(query.zipcodeId, name) === query.streetId,
        );
        return street && pageOf(street[1], query);
      }
    }
  };
}
