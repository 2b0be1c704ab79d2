import { z } from 'zod';

import { type Address, getAssociation, type Street } from '@/shared/domain/address';

import { type HttpClient, httpsUrlSchema } from '../../http';
import { ServiceError } from '../../service-error';
import { codeSchema } from '../code-schema';
import type { Feed } from '../feed';
import { splitHouseNumber } from '../house-number';
import { matchingStreets } from '../street-name';
import { patternRounds } from './pattern-rounds';
import { weeklyPatternSchema } from './weekly-pattern';

const BASE_URL = 'https://formsv2.arp-gan.eu';
const ADDRESS_URL = `${BASE_URL}/StreetEngine/GetAdress.aspx`;
const CALENDAR_URL = `${BASE_URL}/GetCalendarv5/GetCalendarWeb.aspx`;
const SOURCE = 'Bruxelles-Propreté';

const streetsSchema = z.array(
  z.object({ Street: z.string().trim(), Zip: codeSchema, City: z.string() }),
);

const validationSchema = z.array(z.object({ Statut: z.string(), Value: codeSchema.nullish() }));

const calendarSchema = z
  .object({
    desc_ramassage: weeklyPatternSchema,
    SacsVerts: z.array(z.iso.date()).nullish(),
    img_ramassage: z.string().trim().pipe(httpsUrlSchema).optional().catch(undefined),
    Exception: z.null().optional(),
  })
  .transform(({ desc_ramassage: pattern, SacsVerts, img_ramassage: pictureUrl }, context) => {
    if (!SacsVerts && pattern.some((day) => day?.streamIds.includes('garden'))) {
      context.addIssue('the green bag is named, but its dates are missing');
    }
    return { pattern, greenDates: SacsVerts ?? [], pictureUrl };
  });

/** The service has no street ids, so ours is the name with the language that it is listed in. */
async function streetsIn(
  http: HttpClient,
  language: 'nl' | 'fr',
  postcode: string,
  term: string,
): Promise<Street[]> {
  const inRegion = await http.request({
    url: ADDRESS_URL,
    params: { operation: 'SEARCH', Lang: language, rue: term },
    schema: streetsSchema,
  });
  return inRegion
    .filter(({ Zip }) => Zip === postcode)
    .map(({ Street: name, City }) => ({ id: `${language}:${name}`, name, areaId: City }));
}

/** A house that is not listed with its letter shares the round of the plain number. */
async function findHouse(
  http: HttpClient,
  address: Address,
): Promise<{ id: string; numero: string }> {
  const { streetId, streetName: rue, postcode: zip, houseNumber } = address;
  const language = streetId.startsWith('fr:') ? 'fr' : 'nl';
  let isStreetKnown = false;
  for (const numero of new Set([houseNumber, splitHouseNumber(houseNumber).digits])) {
    const [match] = await http.request({
      url: ADDRESS_URL,
      params: { operation: 'VALIDATION', Lang: language, rue, numero, zip },
      schema: validationSchema,
    });
    if (match?.Value?.startsWith('F_')) isStreetKnown = true;
    else if (match?.Statut === 'OK' && match.Value) return { id: match.Value, numero };
  }
  throw isStreetKnown
    ? new ServiceError('number-not-found', `${SOURCE} does not list this number in the street`)
    : new ServiceError('street-not-found', `${SOURCE} does not recognise this address`);
}

export const brusselsFeed: Feed = {
  source: SOURCE,

  findAreaIds: (_http, { postcode }) => Promise.resolve([postcode]),

  async findStreets(http, postcode, term) {
    const dutch = matchingStreets(await streetsIn(http, 'nl', postcode, term), term);
    return dutch.length > 0 ? dutch : streetsIn(http, 'fr', postcode, term);
  },

  async readCalendar(http, address, today) {
    const fields = {
      ...(await findHouse(http, address)),
      rue: address.streetName,
      zip: address.postcode,
      commune: address.areaId,
      // Dutch is the only wording that we can read.
      Lang: 'nl',
      operation: 'VALIDATION',
    };
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);

    const { pattern, greenDates, pictureUrl } = await http.request({
      method: 'POST',
      url: CALENDAR_URL,
      body,
      schema: calendarSchema,
    });
    return {
      rounds: patternRounds(pattern, greenDates, today),
      officialCalendarUrl: pictureUrl ?? getAssociation(address.associationId).website,
    };
  },
};
