import { has, is } from './clues.js';
import { cluesOf } from './lexicon.js';

const isCapital = (token) => /^\p{Lu}\p{Ll}/u.test(token.typed);

// "What does May owe": it does what the verb after it says.
function acts({ token, following, own, before, next }, clues) {
  const precedesVerb = next?.first === own.last + 1 && is(next, 'verb.owe verb.pay verb.buy verb.spend');
  return (
    precedesVerb &&
    !has(clues, 'we') &&
    is(own, 'month noun rank do ask.sum future beyond') &&
    (!before || is(before, 'which ask tense yesNo')) &&
    (/^(owes?|pay|buy|spend)$/.test(following.word) || isCapital(token)) &&
    (own.first > 0 || following.word === 'owes')
  );
}

// "Mark's invoices"
const owns = ({ following, own }) => following?.word === 's' && is(own, 'do future noun.invoices');

// "The main warehouse"
const isStore = ({ own, before, next }) =>
  is(own, 'rank') && (is(next, 'noun.warehouses') || (is(before, 'in') && !next));

// The places of everyday words that stand where a name would, or have a capital in mid-sentence: "invoices for Bill".
export function suspectsIn({ tokens, lexicon }) {
  const clues = cluesOf(
    lexicon,
    tokens.map((token) => ({ ...token, name: undefined })),
  );
  const capitalisesMost = lexicon.language === 'de' || tokens.filter(isCapital).length > tokens.length * 0.7;
  return tokens.flatMap((token, at) => {
    const own = clues.find(({ first, last }) => first <= at && at <= last);
    const place = {
      ...{ token, own, following: tokens[at + 1] },
      before: clues.findLast(({ last }) => last < at),
      next: clues.find(({ first }) => first > at),
    };
    const isProper =
      at > 0 &&
      isCapital(token) &&
      !capitalisesMost &&
      lexicon.words.has(token.word) &&
      !is(own, 'month weekday we quarter');
    const standsAsName = own && own.first === own.last && [acts, owns, isStore].some((test) => test(place, clues));
    return token.word.length > 2 && (isProper || standsAsName || clues.length === 0) ? [at] : [];
  });
}
