import { CATEGORY_IDS } from '@/shared/domain/categories';
import {
  commonRules,
  findRule,
  localContainer,
  rulesInCategory,
  searchGuide,
  streamContents,
} from '@/shared/domain/sorting';
import { SORT_STREAM_IDS } from '@/shared/domain/streams';

import { contextAt, EVERY_BODY } from '../../support/guide';

const POSTCODES = {
  Ghent: '9000',
  Hasselt: '3500',
  Aalst: '9300',
  Brussels: '1000',
  Liège: '4000',
  Wavre: '1300',
  Namur: '5000',
  Mons: '7000',
};
const ids = (rules) => rules.map(({ id }) => id);

describe('local rules', () => {
  it.each([
    ['eggshells', 'Ghent', 'organic', 'national'],
    ['eggshells', 'Brussels', 'residual', 'region'],
    ['nutshells', 'Brussels', 'residual', 'region'],
    ['tea-bag', 'Brussels', 'organic', 'region'],
    ['tea-bag', 'Mons', 'organic', 'region'],
    ['bones', 'Ghent', 'residual', 'national'],
    ['bones', 'Liège', 'organic', 'association'],
    ['bones', 'Mons', 'residual', 'region'],
    ['mussel-shells', 'Wavre', 'organic', 'association'],
    ['plant-based-cat-litter', 'Ghent', 'residual', 'national'],
    ['plant-based-cat-litter', 'Liège', 'organic', 'association'],
    ['pizza-box', 'Ghent', 'residual', 'national'],
    ['pizza-box', 'Namur', 'organic', 'association'],
    ['grass', 'Ghent', 'organic', 'region'],
    ['grass', 'Hasselt', 'garden', 'association'],
    ['grass', 'Brussels', 'garden', 'region'],
    ['crisp-tube', 'Aalst', 'paper', 'association'],
  ])('send %s in %s to %s, by a rule of %s scope', (id, town, streamId, scope) => {
    expect(findRule(id, contextAt(POSTCODES[town]))).toMatchObject({ streamId, scope });
  });

  it.each([
    ['leftovers', 'organic'],
    ['nappy', 'residual'],
    ['cat-litter', 'residual'],
    ['compostable-packaging', 'residual'],
  ])('send %s to %s everywhere', (id, streamId) => {
    expect(new Set(EVERY_BODY.map((context) => findRule(id, context).streamId))).toEqual(
      new Set([streamId]),
    );
  });

  it.each(['crisp-tube', 'kitchen-foil', 'foam-tray', 'tea-bag', 'filament-bulb', 'fireworks'])(
    'say "check locally" for %s',
    (id) => {
      expect(findRule(id, contextAt('9000')).checkLocally).toBe(true);
    },
  );
});

describe('findRule', () => {
  it('leads with the safe outcome and lists the others, in the language of the app', () => {
    expect(findRule('perfume', contextAt('9000', 'fr'))).toMatchObject({
      id: 'perfume',
      associationId: 'ivago',
      itemName: expect.stringMatching(/parfum/i),
      category: 'cosmetics',
      state: 'filled',
      streamId: 'hazardous',
      otherOutcomes: [{ state: 'empty', streamId: 'glass' }],
    });
  });

  it.each(['no-such-item', 'constructor', 'green-dot'])('has no rule for %s', (id) => {
    expect(findRule(id, contextAt('9000'))).toBeUndefined();
  });
});

describe('browsing', () => {
  it('lists a category in alphabetical order, accents aside', () => {
    const names = rulesInCategory('food', contextAt('5000', 'fr')).map(({ itemName }) => itemName);
    expect(names.indexOf('Épi de maïs')).toBeGreaterThan(names.indexOf('Chou'));
    expect(names.indexOf('Épi de maïs')).toBeLessThan(names.indexOf('Fromage'));
  });

  it('has items in every category, and common ones', () => {
    const context = contextAt('9000');
    expect(CATEGORY_IDS.filter((id) => rulesInCategory(id, context).length < 10)).toEqual([]);
    expect(ids(commonRules(context))).toContain('pizza-box');
  });
});

describe('streamContents', () => {
  it('moves an item to the side where the local rule puts it', () => {
    expect(ids(streamContents('organic', contextAt('9000')).goesIn)).toContain('eggshells');
    expect(ids(streamContents('organic', contextAt('1000')).staysOut)).toContain('eggshells');
  });

  it.each(SORT_STREAM_IDS)('fills both sides of %s everywhere, as the search would', (streamId) => {
    for (const context of EVERY_BODY) {
      const { goesIn, staysOut } = streamContents(streamId, context);
      const isFoundIn = ({ itemName }) =>
        searchGuide(itemName, context).rules[0].streamId === streamId;
      expect(Math.min(goesIn.length, staysOut.length)).toBeGreaterThanOrEqual(5);
      if (streamId !== 'reuse') expect(ids(goesIn.filter(isFoundIn))).toEqual(ids(goesIn));
      expect(ids(staysOut.filter(isFoundIn))).toEqual([]);
    }
  });

  it('lists things for reuse in their usable state', () => {
    const { goesIn } = streamContents('reuse', contextAt('9000'));
    expect(goesIn).toContainEqual(
      expect.objectContaining({ id: 'sofa', state: 'usable', streamId: 'reuse' }),
    );
  });

  it('takes only the bare, real tree on the Christmas round', () => {
    const { goesIn, staysOut } = streamContents('christmas-tree', contextAt('1000'));
    expect(ids(goesIn)).toEqual(['christmas-tree']);
    expect(ids(staysOut)).toContain('artificial-christmas-tree');
  });

  it('claims nothing about a round that it does not know', () => {
    expect(streamContents('other', contextAt('9000'))).toEqual({ goesIn: [], staysOut: [] });
  });
});

describe('localContainer', () => {
  it.each([
    ['paper', '1000', 'Yellow bag'],
    ['residual', '8000', 'Yellow bag'],
    ['residual', '3000', 'Brown bag'],
    ['residual', '3200', undefined],
    ['residual', '9300', undefined],
    ['other', '1000', undefined],
  ])('for %s at %s is %s', (streamId, postcode, container) => {
    expect(localContainer(streamId, contextAt(postcode))).toBe(container);
  });

  it('is the blue bag for PMD everywhere', () => {
    expect(new Set(EVERY_BODY.map((context) => localContainer('pmd', context)))).toEqual(
      new Set(['Blue bag']),
    );
  });
});
