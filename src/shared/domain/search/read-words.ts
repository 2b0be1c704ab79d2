import { isFunctionWord, LONGEST_PHRASE, meaningOf, type Meaning, type Trait } from './lexicon';
import { stem, tokenize } from './stem';

/** How a word hangs on the item: "bottle (`main`) of oil (`about`) with cap (`with`)". */
type Link = 'main' | 'about' | 'with';

export interface Word extends Meaning {
  text: string;
  stem: string;
  link: Link;
  /** Counts up at each link, comma and bracket. */
  clause: number;
  inBrackets: boolean;
  negated: boolean;
}

const MAX_PMD_LITRES = 8;
const LITRES = /(\d+(?:[.,]\d+)?) ?(?:l|liters?|litres?)\b/i;

const OPPOSITES: Partial<Record<Trait, Trait>> = {
  empty: 'filled',
  clean: 'soiled',
  soiled: 'clean',
  'safety-cap': 'no-safety-cap',
  deposit: 'no-deposit',
  usable: 'broken',
  broken: 'usable',
  electric: 'manual',
};

export function wordMeaning(text: string): Meaning {
  return meaningOf(text) ?? { role: /^(.|\d+)$/.test(text) ? 'weak' : 'noun' };
}

/** Gives each token the meaning of the longest phrase that it is part of. */
function label(tokens: string[], longest: number): (Meaning & { text: string })[] {
  const [first] = tokens;
  if (first === undefined) return [];
  for (let length = Math.min(longest, tokens.length); length > 1; length--) {
    const phrase = tokens.slice(0, length);
    const meaning = meaningOf(phrase.join(' '));
    if (!meaning) continue;
    const kept = phrase.filter((text) => !isFunctionWord(text));
    return [...kept.map((text) => ({ ...meaning, text })), ...label(tokens.slice(length), longest)];
  }
  return [{ ...wordMeaning(first), text: first }, ...label(tokens.slice(1), longest)];
}

function read(text: string, longestPhrase: number): Word[] {
  const words: Word[] = [];
  let link: Link = 'main';
  let clause = 0;
  let inBrackets = false;
  for (const part of text.split(/(?=[(),;/+&])/)) {
    if (/^[()]/.test(part)) inBrackets = part.startsWith('(');
    else if (words.length > 0) link = 'with';
    clause++;
    let negated = false;
    for (const token of label(tokenize(part), longestPhrase)) {
      if (token.role === 'not') {
        negated = true;
      } else if (token.role === 'about' || token.role === 'with') {
        if (words.length > 0 && link !== 'with') link = token.role;
        clause++;
      } else if (token.role !== 'filler') {
        const meaning = negated ? negate(token) : token;
        words.push({
          ...meaning,
          text: token.text,
          stem: stem(token.text),
          link,
          clause,
          inBrackets,
          negated,
        });
        // The words of one phrase ("sans bouchon de sécurité") are negated together.
        negated &&= token.trait === 'safety-cap' || token.role === 'weak';
      }
    }
  }
  return words;
}

function negate({ trait }: Meaning): Meaning {
  const opposite = trait && OPPOSITES[trait];
  return opposite ? { role: 'trait', trait: opposite } : { role: 'weak' };
}

/** The words of a query or a term that carry meaning. */
export function readWords(text: string): Word[] {
  const words = read(text, LONGEST_PHRASE);
  // "In the blue bag" is filler in a question, but not when it is all there is.
  return words.length > 0 ? words : read(text, 1);
}

export function traitsIn(text: string, words: readonly Word[]): Trait[] {
  const litres = Number(LITRES.exec(text)?.[1]?.replace(',', '.'));
  const named = words.flatMap((word) => word.trait ?? []);
  return litres > MAX_PMD_LITRES ? [...named, 'large', 'oversize'] : named;
}
