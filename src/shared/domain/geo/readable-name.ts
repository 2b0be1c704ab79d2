const MAX_LENGTH = 120;

const SMALL_WORDS = new Set(
  'à aan au aux conteneurs d de den der des du en et het l la le les lez op sous sur t ter van'.split(
    ' ',
  ),
);
const WORD = /[\dA-ZÀ-ÖØ-ÞŒ]+/g;
const CODE_OR_NUMERAL = /\d|^[IVX]+$/;

/** Tidies a publisher's text, and turns `RUE DE L'EGLISE` into `Rue de l'Eglise`. */
export function readableName(published: string): string {
  const text = published.replace(/\s+/g, ' ').trim().slice(0, MAX_LENGTH);
  if (text !== text.toUpperCase()) return text;

  return text.replace(/\b(PARCS?|BULLES?) A /, '$1 À ').replace(WORD, (word, offset: number) => {
    if (CODE_OR_NUMERAL.test(word)) return word;
    const lower = word.toLowerCase();
    const isInitial = text[offset + word.length] === '.';
    return offset > 0 && SMALL_WORDS.has(lower) && !isInitial
      ? lower
      : word.charAt(0) + lower.slice(1);
  });
}
