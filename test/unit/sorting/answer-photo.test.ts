import fc from 'fast-check';

import { answerPhoto } from '@/shared/domain/sorting';
import { SORT_STREAM_IDS } from '@/shared/domain/streams';

import { contextAt } from '../../support/guide';

const BRUSSELS = contextAt('1000', 'fr');
const EGGSHELLS = {
  itemName: 'Coquilles',
  searchTerm: 'eggshells',
  streamId: 'organic',
  confidence: 0.9,
  alternatives: ['garden', 'garden', 'organic'],
};
const answerTo = (changes) => answerPhoto({ ...EGGSHELLS, ...changes }, BRUSSELS);

describe('answerPhoto', () => {
  it("lets the local rule win over the helper's stream", () => {
    expect(answerTo({})).toMatchObject({
      verdict: 'sure',
      itemName: 'Coquilles',
      streamId: 'residual',
      confidence: 0.9,
      rule: { id: 'eggshells', scope: 'region' },
    });
  });

  it("reads the search term as English, whatever the app's language", () => {
    expect(answerTo({ searchTerm: 'carton' }).rule).toMatchObject({
      itemName: 'Carton à boissons',
      streamId: 'pmd',
    });
  });

  it('is sure from a confidence of 0.6', () => {
    expect(answerTo({ confidence: 0.6 }).verdict).toBe('sure');
    expect(answerTo({ confidence: 0.59 })).toMatchObject({
      verdict: 'unsure',
      rule: undefined,
      options: ['organic', 'garden', 'residual'],
    });
  });

  it('is unsure of a photo without an item', () => {
    expect(answerTo({ searchTerm: ' ', confidence: 1 }).verdict).toBe('unsure');
  });

  it("keeps the helper's stream, without a rule, when the guide has no clear match", () => {
    expect(
      answerTo({ searchTerm: 'theremin', streamId: 'electronics', alternatives: [] }),
    ).toMatchObject({
      verdict: 'sure',
      streamId: 'electronics',
      rule: undefined,
      options: ['electronics', 'park', 'residual'],
    });
  });

  it('suggests no bag when the guide suspects a hazard', () => {
    const answer = answerTo({
      searchTerm: 'battery box',
      streamId: 'pmd',
      alternatives: ['residual', 'paper', 'glass'],
    });
    expect(answer).toMatchObject({ verdict: 'unsure', options: ['batteries', 'pmd', 'residual'] });
  });

  it('always offers three different streams', () => {
    const streamId = fc.constantFrom(...SORT_STREAM_IDS);
    const reply = fc.record({
      streamId,
      searchTerm: fc.oneof(
        fc.string({ maxLength: 400, size: 'max' }),
        fc.constantFrom('', 'bottle', 'paint'),
      ),
      confidence: fc.double({ min: 0, max: 1, noNaN: true }),
      alternatives: fc.array(streamId, { maxLength: 3 }),
    });
    fc.assert(
      fc.property(reply, (changes) => {
        const { options } = answerTo(changes);
        expect([options.length, new Set(options).size]).toEqual([3, 3]);
      }),
      { seed: 1000 },
    );
  });
});
