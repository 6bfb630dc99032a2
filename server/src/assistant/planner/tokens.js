import { fold } from '#domain/text.js';

const DATE = /\d{4}-\d\d-\d\d|\d{1,2}([/.-])\d{1,2}\1\d{2}(?:\d\d)?(?!\d)|\d{1,2}\/\d{1,4}/;
const NUMBER = /\d+(?:[.,]\d+|[ \u00a0\u202f]\d{3}(?!\d))*/;
const WORD = /[\p{L}\p{M}]+/u;
const SIGN = /[<>]=?|[=+#%&≤≥\p{Sc}]|(?<=\d ?)[-–](?= ?\p{Sc}?\d)/u;
const TOKEN = new RegExp([DATE, NUMBER, WORD, SIGN].map(({ source }) => source).join('|'), 'gu');
const PAUSE = /^[¿¡]?$|[,;:.!?–-] [ ¿¡]?$|— ?$/;
const WHOLE_DATE = new RegExp(`^(?:${DATE.source})$`);

function typeOf(text) {
  if (WHOLE_DATE.test(text)) return 'date';
  return /^\d/.test(text) ? 'number' : 'word';
}

// Questions, phrases and names are all cut up alike: "Q1" is "q 1", and "hasn't" is "hasn t".
export const tokensOf = (text) =>
  Array.from(text.matchAll(TOKEN), ({ 0: typed, index }) => ({
    typed,
    word: typed === '-' ? '–' : fold(typed),
    type: typeOf(typed),
    start: index,
    end: index + typed.length,
    opensClause: PAUSE.test(text.slice(Math.max(0, index - 3), index)),
  }));

// "Logos" should find "logo".
export const withoutPlural = (text) => text.replace(/(?<=\p{L}{4})(?<!s)s$/u, '');

export const wordsOf = (text) => tokensOf(text).map((token) => token.word);

// Marks the tokens that a name covers.
export const claim = (tokens, name) => tokens.slice(name.first, name.last + 1).forEach((token) => (token.name = name));
