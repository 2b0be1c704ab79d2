import fc from 'fast-check';

import institutionalPostcodes from '@/shared/data/institutional-postcodes.json';
import {
  houseNumberOnLine,
  houseNumberSchema,
  MUNICIPALITIES,
  postcodeSchema,
  splitStreetLine,
} from '@/shared/domain/address';

const SEEDED = { seed: 9000, numRuns: 500 };
const problemsOf = (schema, typed) =>
  schema.safeParse(typed).error?.issues.map(({ message }) => message);

const digits = fc.integer({ min: 1, max: 1999 });
const letter = fc.constantFrom('', 'a', 'B', 'c');
const box = fc.constantFrom(
  '',
  ' bus 3',
  ', bte 12',
  ' boîte A',
  ' box 0.1',
  '/3',
  ' / 3',
  ' b3',
  ' app 2',
  '-14',
);

describe('a postcode', () => {
  test('reads the same however it is written, for every municipality', () => {
    const misread = MUNICIPALITIES.flatMap(({ name, postcodes }) =>
      postcodes.flatMap((code) =>
        [
          code,
          ` ${code}\u00a0`,
          `B-${code}`,
          `be ${code[0]} ${code.slice(1)}`,
          `${code} ${name}`,
        ].filter((typed) => postcodeSchema.safeParse(typed).data !== code),
      ),
    );
    expect(misread).toEqual([]);
  });

  test.each([
    ['postcodeMalformed', ['', '123', '0999', '90000', 'Gent', '9OOO', '9000 9040']],
    ['postcodeUnknown', ['1001', '9999']],
    ['postcodeInstitutional', institutionalPostcodes.filter((code) => code >= '1000')],
  ])('is refused as %s', (problem, inputs) => {
    expect(inputs.filter((typed) => String(problemsOf(postcodeSchema, typed)) !== problem)).toEqual(
      [],
    );
  });
});

describe('a house number', () => {
  test.each([
    ['nr. 12 a', '12A'],
    ['n° 012', '12'],
    ['12 b', '12B'],
    ['12 B 3', '12'],
    ['12b3', '12'],
    ['12bis', '12'],
    ['１２', '12'],
  ])('%s is %s', (typed, read) => {
    expect(houseNumberSchema.parse(typed)).toBe(read);
  });

  test.each(['', ' ', '0', 'bus 3', 'A', '12345'])('"%s" is refused', (typed) => {
    expect(problemsOf(houseNumberSchema, typed)).toEqual(['houseNumberMalformed']);
  });

  test('keeps its letter and loses its box', () => {
    const property = fc.property(digits, letter, box, (number, suffix, flat) => {
      expect(houseNumberSchema.parse(number + suffix + flat)).toBe(number + suffix.toUpperCase());
    });
    fc.assert(property, SEEDED);
  });

  test('comes out as digits and at most a letter, whatever follows it', () => {
    const property = fc.property(digits, fc.string(), (number, rest) => {
      expect(houseNumberSchema.parse(`${number} ${rest}`)).toMatch(new RegExp(`^${number}[A-Z]?$`));
    });
    fc.assert(property, SEEDED);
  });
});

describe('a street line', () => {
  const STREETS = [
    'Veldstraat',
    'Sint-Jansplein',
    'Rue de l’Église',
    'Rue Saint-Bruno',
    'Rue du 11 Novembre',
    'Place du 11-Novembre',
    'Rue des 4 Bras',
    '11 Novemberlaan',
    'Boulevard Albert 1er',
  ];

  test.each(STREETS)('%s alone stays whole', (street) => {
    expect(splitStreetLine(` ${street} `)).toEqual({ street });
  });

  test('gives the street and the house, in any envelope style', () => {
    const property = fc.property(
      fc.constantFrom(...STREETS),
      fc.constantFrom(' ', ', ', '  ', ' nr. ', ' n°', ''),
      fc.tuple(fc.integer({ min: 1, max: 999 }), letter).map((parts) => parts.join('')),
      box,
      fc.constantFrom('', ',', ', 9000 Gent', ' B-1420 Braine-l’Alleud'),
      (street, gap, house, flat, town) => {
        const read = splitStreetLine(street + gap + house + flat + town);
        expect(read.street).toBe(street);
        expect(houseNumberSchema.parse(read.houseNumber)).toBe(house.toUpperCase());
      },
    );
    fc.assert(property, SEEDED);
  });

  test.each([
    ['12, rue du Moulin', 'rue du Moulin', '12'],
    ['12A Rue du Moulin', 'Rue du Moulin', '12A'],
    ['Chaussée de Waterloo 1151 B', 'Chaussée de Waterloo', '1151 B'],
    ['Chaussée de Waterloo 1151 bte A', 'Chaussée de Waterloo', '1151 bte A'],
    ['Chaussée de Waterloo 1151, 1180 Uccle', 'Chaussée de Waterloo', '1151'],
    ['Veldstraat, 9000 Gent', 'Veldstraat', undefined],
  ])('%s is %s and %s', (typed, street, houseNumber) => {
    expect(splitStreetLine(typed)).toEqual({ street, houseNumber });
  });

  test.each([
    ['Rue du 11', undefined],
    ['Rue du 11 N', undefined],
    ['Rue du 11 Novembre 1', '1'],
    ['Rue du 11 Novembre 11', '11'],
    ['novembre 5', '5'],
  ])('"%s" for Rue du 11 Novembre proposes number %s', (typed, houseNumber) => {
    expect(houseNumberOnLine(typed, 'Rue du 11 Novembre')).toBe(houseNumber);
  });
});
