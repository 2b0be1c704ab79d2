import fc from 'fast-check';

import { foldText, pickLanguage } from '@/shared/domain/text';

test.each([
  ['  Rue de l’ÉGLISE ', 'rue de l eglise'],
  ['Coquille d’Œuf', 'coquille d oeuf'],
  ['Hauptstraße', 'hauptstrasse'],
  ['ĳzer', 'ijzer'],
  ['pizza\u00addoos', 'pizzadoos'],
  ['C/PAP\u00a084 ♻️', 'c pap 84'],
  ['?!', ''],
])('"%s" folds to "%s"', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});

test('any text folds to plain words, which fold to themselves', () => {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  const property = fc.property(anyText, (text) => {
    const folded = foldText(text);
    expect(folded).toMatch(/^(?:[a-z\d]+(?: [a-z\d]+)*)?$/);
    expect(foldText(folded)).toBe(folded);
    expect(foldText(text.normalize('NFD'))).toBe(folded);
  });
  fc.assert(property, { seed: 9000, numRuns: 300 });
});

test.each([
  [['nl', 'fr'], 'nl'],
  [['de', null, 'fr', 'nl'], 'fr'],
  [['de'], 'en'],
  [[], 'en'],
])('a phone that prefers %j gets %s', (preferred, language) => {
  expect(pickLanguage(preferred)).toBe(language);
});
