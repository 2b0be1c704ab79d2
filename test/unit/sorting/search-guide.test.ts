import { listMarks, MAX_QUERY_LENGTH, searchGuide } from '@/shared/domain/sorting';
import { LANGUAGES } from '@/shared/domain/text';

import { BATCHES, scoreBatch } from '../../accuracy/score';
import { contextAt } from '../../support/guide';

const GHENT = contextAt('9000', 'nl');

function answer(query, context = GHENT) {
  const { verdict, rules } = searchGuide(query, context);
  return { verdict, ...rules[0] };
}

describe('searchGuide', () => {
  it.each([
    ['another language', 'lipstick', 'lipstick'],
    ['capitals without accents', 'TELEVISEUR', 'television'],
    ['a Dutch plural', 'pizzadozen', 'pizza-box'],
    ['a French plural', 'bocaux en verre', 'glass-jar'],
    ['a diminutive', 'wijnflesjes', 'wine-bottle'],
    ['a split compound', 'yoghurt potje', 'yoghurt-pot'],
    ['a compound turned round', 'potje van yoghurt', 'yoghurt-pot'],
    ['a compound that the guide lacks', 'lachgasbus', 'nitrous-oxide-cylinder'],
    ['a compound with another end', 'espressoapparaat', 'coffee-machine'],
    ['an inflected adjective', 'vochtige doekjes', 'wet-wipe'],
    ['a missing letter', 'baterijen', 'household-battery'],
    ['swapped letters', 'frigoltie', 'polystyrene'],
    ['a Dutch question', 'waar moet een kapotte koffiezet', 'coffee-machine'],
    ['a French question', 'la frigolite va dans le sac bleu ?', 'polystyrene'],
    ['an English question', 'where can I throw soup', 'soup'],
    ['the bin in the question', 'mag een spiegel bij het glas', 'mirror'],
    ['brackets', "Bouteille d'huile (vide)", 'cooking-oil-bottle'],
    ['a list', 'Plumes, poils', 'pet-hair'],
    ['a Dutch head noun', 'gsm hoesje', 'phone-case'],
    ['a French head noun', 'chargeur de gsm', 'charger'],
    ['a product after its pack', 'aérosol de déodorant vide', 'deodorant-spray'],
    ['the form of a chemical', 'gel décapant', 'paint-stripper'],
    ['a name without its material', 'opbergdoos', 'storage-box'],
    ['an English pile', 'pile of dry leaves', 'leaves'],
    ['a lid on the item', 'glass jam jar with metal lid', 'jam-jar'],
    ['a material code on the item', 'emmer PP 5', 'bucket'],
  ])('understands %s: %s', (_, query, id) => {
    expect(answer(query)).toMatchObject({ verdict: 'sure', id });
  });

  it.each([
    ['glazen fles', 'glass'],
    ['plastic fles', 'pmd'],
    ['fles motorolie', 'hazardous'],
    ['plastic fles met motorolie', 'hazardous'],
    ['fles met doodshoofd', 'hazardous'],
    ['bouteille avec huile', 'hazardous'],
    ['verf of vernis', 'hazardous'],
    ['éclairage', 'electronics'],
    ['fles met frietvet', 'park'],
    ['puin met asbest', 'park'],
    ['lege deo', 'pmd'],
    ['deo niet leeg', 'hazardous'],
    ['deo bijna leeg', 'hazardous'],
    ['lege javelfles met kinderveilige dop', 'hazardous'],
    ['flacon de javel vide sans bouchon de sécurité', 'pmd'],
    ['shampoofles met kinderslot', 'hazardous'],
    ['bouteille de bière', 'deposit'],
    ['bouteille de bière non consignée', 'glass'],
    ['speelgoed met batterij', 'electronics'],
    ['laptop zonder batterij', 'electronics'],
    ['talking teddy bear', 'electronics'],
    ['jumper with led lights', 'electronics'],
    ['trottinette sans moteur', 'park'],
    ['souche', 'garden'],
    ['plastic egg carton', 'pmd'],
    ['plastic rond een tijdschrift', 'pmd'],
    ['boîte de médicaments', 'medicine'],
    ['boîte de médicaments vide', 'paper'],
    ['pizza box with grease stains', 'residual'],
    ['metalen elektrische kurkentrekker', 'electronics'],
    ['bonbonne de gaz rechargeable', 'deposit'],
    ['propere pizzadoos', 'paper'],
    ['vuile krant', 'residual'],
    ['natte trui', 'residual'],
    ['plastic wijnfles', 'pmd'],
    ['confituurpot met statiegeld', 'deposit'],
    ['composteerbaar yoghurtpotje', 'residual'],
    ['metalen balpen', 'park'],
    ['houten zetel', 'park'],
    ['four au gaz', 'park'],
    ['fles van 0,75 l', 'pmd'],
    ['fles van 10 liter', 'park'],
  ])('sends %s to %s', (query, streamId) => {
    expect(answer(query)).toMatchObject({ verdict: 'sure', streamId });
  });

  it.each([
    ['unknown contents', 'fles tetrachloorethaan'],
    ['a material that the item does not have', 'glazen shampoofles'],
    ['a state that its bag refuses', 'volle colafles'],
    ['another item', 'krant en luier'],
    ['a word in another sense', 'fer à gaufrer les cols'],
    ['a word that happens to end in an item', 'together'],
    ['a state without an item', 'empty'],
    ['half a word', 'koffiez'],
  ])('only suggests for %s: %s', (_, query) => {
    expect(answer(query).verdict).toBe('unsure');
  });

  it.each([
    ['an English word that ends in an item', 'redcoat'],
    ['an English word that splits in Dutch', 'tearoom'],
    ['a word that sounds like an item in another language', 'cousin'],
    ['an anagram of an item', 'falcon'],
    ['an item after a Dutch prefix', 'verzekering'],
    ['a Dutch compound that ends in a place', 'verfwinkel'],
    ['a chemical that ends in a food', 'etspasta'],
    ['a medicine in the shape of a pen', 'Victoza pen'],
  ])('is not sure of %s: %s', (_, query) => {
    expect(answer(query, contextAt('9000', 'en')).verdict).not.toBe('sure');
  });

  it("reads a word of two languages in the app's", () => {
    expect(answer('vis').id).toBe('fish');
    expect(answer('vis', contextAt('9000', 'fr')).id).toBe('screws-nails');
  });

  it.each([
    '',
    '  ',
    '???',
    '🙂',
    'asdfgh',
    'lorem ipsum dolor',
    'waar moet',
    'democratie',
    '12345',
  ])('finds nothing for "%s"', (query) => {
    expect(searchGuide(query, GHENT)).toEqual({ verdict: 'none', rules: [], marks: [] });
  });

  it('refuses a query past the limit', () => {
    expect(answer('verf'.padEnd(MAX_QUERY_LENGTH)).id).toBe('paint');
    expect(() => answer('verf'.padEnd(MAX_QUERY_LENGTH + 1))).toThrow('at most 200 characters');
  });

  it.each(BATCHES)('meets the accuracy targets on %s', (name) => {
    const { answers, wrong, sureButWrong, hazardToBag } = scoreBatch(name);
    expect(wrong.length / answers.length).toBeLessThanOrEqual(0.03);
    expect(sureButWrong.length / answers.length).toBeLessThanOrEqual(0.01);
    expect(hazardToBag).toEqual([]);
  });
});

describe('marks', () => {
  it.each([
    ['PP 5', 'code-5', 'pmd'],
    ['5 pp', 'code-5', 'pmd'],
    ['pp05', 'code-5', 'pmd'],
    ['01 PET', 'code-1', 'pmd'],
    ['PE-HD 02', 'code-2', 'pmd'],
    ['PAP 21', 'code-21', 'paper'],
    ['C/PAP 84', 'code-84', 'pmd'],
    ['C/PAP 82', 'code-82', 'residual'],
    ['tête de mort', 'ghs-toxic', 'hazardous'],
    ['doorkruiste vuilnisbak', 'crossed-out-bin', 'electronics'],
    ['OK compost', 'ok-compost', 'residual'],
  ])('%s is %s, for %s', (query, id, streamId) => {
    expect(answer(query)).toMatchObject({ verdict: 'sure', id, streamId });
  });

  it('name no bin for the Green Dot', () => {
    expect(searchGuide('groene punt', GHENT)).toMatchObject({
      verdict: 'unsure',
      rules: [],
      marks: [{ id: 'green-dot', streamId: undefined }],
    });
  });

  it.each(LANGUAGES)('are each found by name and by code in %s', (language) => {
    const context = contextAt('9000', language);
    const astray = listMarks(context).flatMap(({ id, name, code = name }) =>
      [name, code].filter((query) => {
        const { rules, marks } = searchGuide(query, context);
        return (rules[0] ?? marks[0])?.id !== id;
      }),
    );
    expect(astray).toEqual([]);
  });
});
