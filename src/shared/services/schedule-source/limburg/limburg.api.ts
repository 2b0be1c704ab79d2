import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { type Address, getMunicipality } from '@/shared/domain/address';
import { type IsoDate, shiftDate } from '@/shared/domain/dates';
import { foldText } from '@/shared/domain/text';

import type { HttpClient } from '../../http';
import { ServiceError } from '../../service-error';
import { codeSchema } from '../code-schema';
import type { Feed, Round } from '../feed';
import { splitHouseNumber } from '../house-number';
import { monthSchema } from './month';

const BASE_URL = 'https://limburg.net/api-proxy/public';
const SOURCE = 'Limburg.net';

// Each month costs a request.
const DAYS_AHEAD = 90;

// The service may still list a municipality that merged in 2025 under its former name.
const FORMER_MUNICIPALITIES = [
  { name: 'Tongeren', postcodes: ['3700'] },
  { name: 'Kortessem', postcodes: ['3720', '3721', '3722', '3723', '3724'] },
  { name: 'Hoeselt', postcodes: ['3730', '3732'] },
  { name: 'Bilzen', postcodes: ['3740', '3742', '3746'] },
  { name: 'Borgloon', postcodes: ['3840'] },
  { name: 'Ham', postcodes: ['3945'] },
  { name: 'Tessenderlo', postcodes: ['3980'] },
];

const municipalitySchema = z.object({ nisCode: codeSchema, naam: z.string() });
const streetSchema = z.object({ nummer: codeSchema, naam: z.string().trim() });
const houseSchema = z.object({ huisNummer: codeSchema, toevoeging: z.string().catch('') });

type House = z.infer<typeof houseSchema>;

function search<Item>(
  http: HttpClient,
  list: string,
  query: string,
  item: z.ZodType<Item>,
): Promise<Item[]> {
  const url = `${BASE_URL}/afval-kalender/${list}/search`;
  return http.request({ url, params: { query }, schema: z.array(item) });
}

async function readMonths(
  http: HttpClient,
  { areaId, streetId }: Address,
  house: House,
  today: IsoDate,
): Promise<Round[]> {
  const period = { start: parseISO(today), end: parseISO(shiftDate(today, DAYS_AHEAD)) };
  const rounds: Round[] = [];
  for (const month of eachMonthOfInterval(period)) {
    const url = `${BASE_URL}/kalender/${encodeURIComponent(areaId)}/${lightFormat(month, 'yyyy-MM')}`;
    const params = { straatNummer: streetId, ...house };
    rounds.push(...(await http.request({ url, params, schema: monthSchema })));
  }
  return rounds;
}

/** The house as the service spells it, else another entrance with the same number. */
async function findListedHouse(http: HttpClient, streetId: string, house: House): Promise<House> {
  const list = `straat/${encodeURIComponent(streetId)}/huisnummers`;
  const found = await search(http, list, house.huisNummer, houseSchema);
  const entrances = found.filter(({ huisNummer }) => huisNummer === house.huisNummer);
  const listed =
    entrances.find(({ toevoeging }) => toevoeging.toUpperCase() === house.toevoeging) ??
    entrances[0];
  if (listed) return listed;
  throw new ServiceError('number-not-found', `${SOURCE} does not list this number in the street`);
}

export const limburgFeed: Feed = {
  source: SOURCE,

  async findAreaIds(http, { postcode, municipalityId }) {
    const former = FORMER_MUNICIPALITIES.filter(({ postcodes }) => postcodes.includes(postcode));
    const areaIds = new Set<string>();
    for (const { name } of [...former, getMunicipality(municipalityId)]) {
      const found = await search(http, 'gemeenten', name, municipalitySchema);
      for (const { nisCode, naam } of found) {
        if (foldText(naam) === foldText(name)) areaIds.add(nisCode);
      }
    }
    return [...areaIds];
  },

  async findStreets(http, areaId, term) {
    const list = `gemeente/${encodeURIComponent(areaId)}/straten`;
    const streets = await search(http, list, term, streetSchema);
    return streets.map(({ nummer, naam }) => ({ id: nummer, name: naam, areaId }));
  },

  async readCalendar(http, address, today) {
    const { digits, letter } = splitHouseNumber(address.houseNumber);
    const house = { huisNummer: digits, toevoeging: letter };
    const rounds = await readMonths(http, address, house, today);
    if (rounds.length > 0) return { rounds };

    const listed = await findListedHouse(http, address.streetId, house);
    if (listed.toevoeging === letter) return { rounds };
    return { rounds: await readMonths(http, address, listed, today) };
  },
};
