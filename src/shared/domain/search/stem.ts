import { foldText } from '../text';

const IRREGULAR_PLURALS = new Map([
  ['eieren', 'ei'],
  ['bladeren', 'blad'],
  ['bladen', 'blad'],
  ['blaadje', 'blad'],
  ['glazen', 'glas'],
  ['glaasje', 'glas'],
  ['vaten', 'vat'],
  ['sloten', 'slot'],
  ['delen', 'deel'],
  ['middelen', 'middel'],
  ['leave', 'leaf'],
  ['knive', 'knife'],
  ['shelve', 'shelf'],
  ['scarve', 'scarf'],
]);
const IRREGULAR_ENDING = new RegExp(`(${[...IRREGULAR_PLURALS.keys()].join('|')})$`);

// The t of "kaartje" and "plantje" belongs to the word; that of "schaaltje" does not.
const DIMINUTIVE =
  /(?:(?<=ll|nn|mm|rr|ng)etje|(?<=[lnrw]|ij|[eu]i)(?<!aar|[^a]an|hur|hir|lin)tje|(?<=[eou][eio]m)pje|(?<=...)je)$/;

// The e of "boxes", "cassée" and "vochtige".
const INFLECTED_E = /(x|[cs]h|ss|o|[^u]e|..ig|lijk|...end|erd)e$/;

/** Folded words, with digits apart from letters so that `PP5` and `05 PP` read alike. */
export function tokenize(text: string): string[] {
  return foldText(text).match(/[a-z]+|[1-9]\d*|0\b/g) ?? [];
}

function dropPluralS(word: string): string {
  return word.length > 3 && word.endsWith('s') && !word.endsWith('ss') ? word.slice(0, -1) : word;
}

function dropDoubledEnd(word: string): string {
  return word.at(-1) === word.at(-2) ? word.slice(0, -1) : word;
}

/** Undoes Dutch spelling rules too: flessen → fles, dozen → doos, appelen → appel. */
function dropPluralEn(word: string): string {
  if (!/(..[^aeiou]|ui)en$/.test(word)) return word;
  const base = word
    .slice(0, -2)
    .replace(/(?<![aeiou])([aou]|e(?![lr]$))([^aeiouw])$/, '$1$1$2')
    .replace(/z$/, 's')
    .replace(/v$/, 'f');
  return dropDoubledEnd(base);
}

/**
 * One key for a word's singular, plural and diminutive. People mix the three languages, so the
 * rules of all three apply to every word; the key need not be a word itself.
 */
export function stem(word: string): string {
  let key = dropPluralS(word);
  if (key.endsWith('y')) return `${key.slice(0, -1)}ie`;
  if (key.endsWith('ux')) return key.replace(/(?<![ey])aux$/, 'al').replace(/x$/, '');
  if (!key.endsWith('e') && !key.endsWith('en')) return key;
  key = key.replace(IRREGULAR_ENDING, (ending) => IRREGULAR_PLURALS.get(ending) ?? ending);
  if (key.endsWith('je')) key = dropDoubledEnd(key.replace(DIMINUTIVE, ''));
  if (key.endsWith('en')) key = dropPluralEn(key);
  return key.endsWith('e') ? key.replace(INFLECTED_E, '$1') : dropPluralS(key);
}
