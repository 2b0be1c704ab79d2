import { isFunctionWord, LONGEST_PHRASE, meaningOf, type Meaning } from './lexicon';
import { stem, tokenize } from './stem';
import { OPPOSITES } from './traits';

/** How a word hangs on the item: "bottle (`main`) of oil (`about`) with cap (`with`)". */
type Link = 'main' | 'about' | 'with';

interface Position {
  link: Link;
  /** Counts up at each link, comma and bracket. */
  clause: number;
  inBrackets: boolean;
  negated: boolean;
}

export interface Word extends Meaning, Position {
  text: string;
  stem: string;
}

interface Phrase {
  meaning: Meaning;
  tokens: string[];
}

export function wordMeaning(text: string): Meaning {
  return meaningOf(text) ?? { role: /^(.|\d+)$/.test(text) ? 'weak' : 'noun' };
}

/** Groups the tokens into the longest phrases that the lexicon has. */
function toPhrases(tokens: string[], longest: number): Phrase[] {
  for (let length = Math.min(longest, tokens.length); length > 0; length--) {
    const text = tokens.slice(0, length).join(' ');
    const meaning = length > 1 ? meaningOf(text) : wordMeaning(text);
    if (meaning)
      return [
        { meaning, tokens: tokens.slice(0, length) },
        ...toPhrases(tokens.slice(length), longest),
      ];
  }
  return [];
}

function negate({ trait }: Meaning): Meaning {
  const opposite = trait && OPPOSITES[trait];
  return opposite ? { role: 'trait', trait: opposite } : { role: 'weak' };
}

function toWords({ meaning, tokens }: Phrase, at: Position): Word[] {
  if (meaning.role === 'filler') return [];
  const { role, trait } = at.negated ? negate(meaning) : meaning;
  return tokens
    .filter((text) => !isFunctionWord(text))
    .map((text) => ({ ...at, role, trait, text, stem: stem(text) }));
}

function read(text: string, longestPhrase: number): Word[] {
  const words: Word[] = [];
  const at: Position = { link: 'main', clause: 0, inBrackets: false, negated: false };
  const startClause = (link: Link): void => {
    if (words.length > 0 && at.link !== 'with') at.link = link;
    at.clause++;
  };
  for (const part of text.split(/(?=[(),;/+&])/)) {
    const isBracket = /^[()]/.test(part);
    if (isBracket) at.inBrackets = part.startsWith('(');
    startClause(isBracket ? at.link : 'with');
    at.negated = false;
    for (const phrase of toPhrases(tokenize(part), longestPhrase)) {
      // A trait such as "met batterij" opens with its own link.
      const opening = (phrase.meaning.trait ? wordMeaning(phrase.tokens[0] ?? '') : phrase.meaning)
        .role;
      if (opening === 'about' || opening === 'with') startClause(opening);
      const added = toWords(phrase, at);
      words.push(...added);
      // A denial reaches as far as the next word of substance.
      if (phrase.meaning.role === 'not') at.negated = true;
      else if (added.length > 0 && phrase.meaning.role !== 'weak') at.negated = false;
    }
  }
  return words;
}

function isSame(first: Word, second: Word): boolean {
  return (
    first.stem === second.stem && first.trait === second.trait && first.negated === second.negated
  );
}

/** The words of a query or a term that carry meaning, each once. */
export function readWords(text: string): Word[] {
  const inPhrases = read(text, LONGEST_PHRASE);
  // "In the blue bag" is filler in a question, but not when it is all there is.
  const words = inPhrases.length > 0 ? inPhrases : read(text, 1);
  return words.filter((word) => word === words.find((other) => isSame(other, word)));
}

/** A second thing that comes with the item, and not an example of it in brackets. */
export function isAdded(word: Word): boolean {
  return word.link === 'with' && !word.inBrackets;
}
