import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import containers from '@/shared/data/containers.json';
import highlights from '@/shared/data/guide/highlights.json';
import marks from '@/shared/data/marks.json';
import { ASSOCIATIONS, MUNICIPALITIES } from '@/shared/domain/address';
import { CATEGORY_IDS } from '@/shared/domain/categories';
import { casesOf, listItems } from '@/shared/domain/guide';
import { isBag } from '@/shared/domain/search';
import { findRule, ITEM_STATES, searchGuide } from '@/shared/domain/sorting';
import { SORT_STREAM_IDS } from '@/shared/domain/streams';
import { foldText, LANGUAGES } from '@/shared/domain/text';

import { contextAt, EVERY_BODY } from '../../support/guide';

const GUIDE = join(__dirname, '../../../src/shared/data/guide');
const readFolder = (folder) =>
  readdirSync(join(GUIDE, folder)).map((name) =>
    JSON.parse(readFileSync(join(GUIDE, folder, name), 'utf8')),
  );

const items = readFolder('items').flat();
const advice = readFolder('advice').flatMap(Object.entries);
const repeated = (values) => values.filter((value, at) => values.indexOf(value) !== at);

const text = z.string().regex(/^\S(.*\S)?$/);
const localized = (value) => ({ nl: value, fr: value, en: value });
const terms = z.tuple([text.regex(/^[\p{Lu}\d]/u)], text);
const streamId = z.enum(SORT_STREAM_IDS);
const idsOf = (list) => z.array(z.enum(list.map(({ id }) => id))).min(1);
const inOneArea = (shape) =>
  z.union([
    z.strictObject({ ...shape, regions: z.array(z.enum(['flanders', 'wallonia', 'brussels'])) }),
    z.strictObject({ ...shape, associations: idsOf(ASSOCIATIONS) }),
    z.strictObject({ ...shape, municipalities: idsOf(MUNICIPALITIES) }),
  ]);
const invalid = (values, schema) => values.filter((value) => !schema.safeParse(value).success);

describe('the files', () => {
  it('hold well-formed items', () => {
    const cases = z
      .partialRecord(z.enum(ITEM_STATES), text)
      .refine((value) => Object.keys(value).length > 1);
    const schema = z.strictObject({
      id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
      advice: z.union([text, cases]),
      hazard: z.literal(true).optional(),
      ...localized(terms),
    });
    expect(invalid(items, schema)).toEqual([]);
  });

  it('hold well-formed advice, with one rule for an area', () => {
    const ruling = {
      stream: streamId,
      note: z.strictObject(localized(text)),
      checkLocally: z.literal(true).optional(),
    };
    const schema = z.strictObject({ ...ruling, overrides: z.array(inOneArea(ruling)).optional() });
    expect(invalid(advice, z.tuple([text, schema]))).toEqual([]);
    const areas = advice.flatMap(([id, { overrides = [] }]) =>
      overrides
        .flatMap((rule) => rule.regions ?? rule.associations ?? rule.municipalities)
        .map((area) => `${id} ${area}`),
    );
    expect(repeated(areas)).toEqual([]);
  });

  it('hold well-formed marks and containers', () => {
    const mark = z.strictObject({
      group: z.enum(['material', 'hazard', 'other']),
      code: text.optional(),
      aliases: z.array(text).optional(),
      meaning: z.strictObject(localized(text)),
      bin: z.strictObject({ streamId, category: z.enum(CATEGORY_IDS) }).optional(),
      ...localized(terms),
    });
    expect(invalid(Object.values(marks), mark)).toEqual([]);
    expect(
      invalid(Object.entries(containers), z.tuple([streamId, z.array(inOneArea(localized(text)))])),
    ).toEqual([]);
  });

  it('use each id once', () => {
    expect(repeated([...items.map(({ id }) => id), ...Object.keys(marks)])).toEqual([]);
    expect(repeated(advice.map(([id]) => id))).toEqual([]);
  });

  it('define exactly the advice that the items use', () => {
    const used = new Set(items.flatMap(casesOf).map(({ adviceId }) => adviceId));
    expect(advice.map(([id]) => id).sort()).toEqual([...used].sort());
  });

  it('highlight only items that exist', () => {
    const ids = [...highlights.common, ...Object.values(highlights.streams).flat()];
    expect(ids.filter((id) => !findRule(id, EVERY_BODY[0]))).toEqual([]);
  });

  it('are all bundled, with at least 800 items', () => {
    expect(listItems()).toHaveLength(items.length);
    expect(items.length).toBeGreaterThanOrEqual(800);
  });
});

describe.each(LANGUAGES)('the terms in %s', (language) => {
  it('number at least 2,500', () => {
    expect(
      new Set(items.flatMap((item) => item[language].map(foldText))).size,
    ).toBeGreaterThanOrEqual(2500);
  });

  it('each lead surely to their own item, and so to one stream', () => {
    const context = contextAt('9000', language);
    const astray = items.flatMap((item) =>
      item[language].filter((term) => {
        const { verdict, rules } = searchGuide(term, context);
        return verdict !== 'sure' || rules[0].id !== item.id;
      }),
    );
    expect(astray).toEqual([]);
  });
});

it('gives a term two meanings only where two languages spell different things alike', () => {
  const owners = new Map();
  for (const item of items) {
    for (const term of LANGUAGES.flatMap((language) => item[language]).map(foldText)) {
      owners.set(term, new Set(owners.get(term)).add(item.id));
    }
  }
  const shared = [...owners].filter(([, ids]) => ids.size > 1).map(([term]) => term);
  expect(shared.sort()).toEqual(['buis', 'carton', 'vis']);
});

describe('hazards', () => {
  it('include every chemical and battery', () => {
    const dangerous = listItems().filter(({ category }) =>
      ['chemicals', 'batteries'].includes(category),
    );
    expect(dangerous.filter(({ hazard }) => !hazard)).toEqual([]);
  });

  it('go in no bag, under any of the 35 waste bodies', () => {
    const bagged = EVERY_BODY.flatMap((context) =>
      items
        .filter(({ id, hazard }) => hazard && isBag(findRule(id, context).streamId))
        .map(({ id }) => `${id} at ${context.place.associationId}`),
    );
    expect(EVERY_BODY).toHaveLength(35);
    expect(bagged).toEqual([]);
  });

  it('are led to no bag by any of their terms', () => {
    const bagged = LANGUAGES.flatMap((language) => {
      const context = contextAt('9000', language);
      const hazardTerms = items.filter(({ hazard }) => hazard).flatMap((item) => item[language]);
      return hazardTerms.filter((term) => isBag(searchGuide(term, context).rules[0].streamId));
    });
    expect(bagged).toEqual([]);
  });
});
