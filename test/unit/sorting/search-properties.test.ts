import fc from 'fast-check';

import { listItems } from '@/shared/domain/guide';
import { isBag } from '@/shared/domain/search';
import { MAX_QUERY_LENGTH, searchGuide } from '@/shared/domain/sorting';
import { LANGUAGES } from '@/shared/domain/text';

import { EVERY_BODY } from '../../support/guide';

const RUNS = { seed: 9000, numRuns: 400 };
const WITH = { nl: 'met', fr: 'avec', en: 'with' };

const context = fc
  .tuple(fc.constantFrom(...EVERY_BODY), fc.constantFrom(...LANGUAGES))
  .map(([{ place }, language]) => ({ place, language }));

function termsOf(languages, isWanted = () => true) {
  const items = listItems().filter(isWanted);
  return fc.constantFrom(
    ...items.flatMap((item) => languages.flatMap((language) => item[language])),
  );
}

const phrase = fc
  .array(fc.oneof(termsOf(LANGUAGES), fc.string({ unit: 'grapheme' }), fc.string()), {
    maxLength: 5,
  })
  .map((parts) => parts.join(' ').slice(0, MAX_QUERY_LENGTH));

it('answers any text with a few different rules that fit the verdict', () => {
  fc.assert(
    fc.property(phrase, context, (query, where) => {
      const { verdict, rules, marks } = searchGuide(query, where);
      expect(new Set(rules.map(({ id }) => id)).size).toBe(rules.length);
      expect(rules.length).toBeLessThanOrEqual(6);
      expect(rules.length + marks.length === 0).toBe(verdict === 'none');
      if (verdict === 'sure') expect(rules).not.toEqual([]);
    }),
    RUNS,
  );
});

it('gives the same answer whatever the case, accents and spacing', () => {
  fc.assert(
    fc.property(termsOf(LANGUAGES), context, (term, where) => {
      const sloppy = ` ${term.normalize('NFD').replace(/\p{M}/gu, '').toUpperCase().replaceAll(' ', '  ')} ?`;
      expect(searchGuide(sloppy, where)).toEqual(searchGuide(term, where));
    }),
    RUNS,
  );
});

it('is never sure of random letters', () => {
  const mash = fc.stringMatching(/^[b-df-hj-np-tv-xz]{2}[a-z]{5,12}$/);
  fc.assert(
    fc.property(fc.array(mash, { minLength: 1, maxLength: 3 }), context, (words, where) => {
      expect(searchGuide(words.join(' '), where).verdict).not.toBe('sure');
    }),
    RUNS,
  );
});

it.each(LANGUAGES)(
  'never leads a pack with a chemical or battery in it to a bag, in %s',
  (language) => {
    const pack = termsOf([language], ({ category }) =>
      ['packaging', 'glass', 'paper'].includes(category),
    );
    const hazard = termsOf([language], ({ category }) =>
      ['chemicals', 'batteries'].includes(category),
    );
    fc.assert(
      fc.property(pack, hazard, context, (outer, inner, { place }) => {
        // An "olive oil bottle with oil" holds no chemical.
        fc.pre(!outer.includes(inner));
        const { rules } = searchGuide(`${outer} ${WITH[language]} ${inner}`, { place, language });
        expect(isBag(rules[0].streamId)).toBe(false);
      }),
      RUNS,
    );
  },
);
