import { is } from './clues.js';
import { cluesOf } from './lexicon.js';

// The places of everyday words that stand where a name would: "what does May owe", "invoices for Bill".
export function suspectsIn({ tokens, lexicon }) {
  const clues = cluesOf(
    lexicon,
    tokens.map((token) => ({ ...token, name: undefined })),
  );
  const isCapital = (at) => /^\p{Lu}\p{Ll}/u.test(tokens[at].typed);
  const capitalisesMost =
    lexicon.language === 'de' || tokens.filter((_, at) => isCapital(at)).length > tokens.length * 0.7;
  return tokens.flatMap((token, at) => {
    const own = clues.find(({ first, last }) => first <= at && at <= last);
    const next = clues.find(({ first }) => first > at);
    const before = clues.findLast(({ last }) => last < at);
    const acts =
      next?.first === at + 1 && is(next, 'verb.owe verb.pay verb.buy verb.spend') && !clues.some((it) => is(it, 'we'));
    const isAlone = !own || own.first === own.last;
    const isActor =
      acts &&
      isAlone &&
      is(own, 'month noun rank do ask.sum future beyond') &&
      (!before || is(before, 'which ask tense yesNo'));
    const isProper = at > 0 && isCapital(at) && !capitalisesMost && !is(own, 'month weekday we quarter');
    const isSubject =
      isActor &&
      (/^(owes?|pay|buy|spend)$/.test(tokens[at + 1].word) || isCapital(at)) &&
      (at > 0 || tokens[1].word === 'owes');
    const owns = tokens[at + 1]?.word === 's' && isAlone && is(own, 'do future noun.invoices');
    const isStore = isAlone && is(own, 'rank') && (is(next, 'noun.warehouses') || (is(before, 'in') && !next));
    return token.word.length > 2 &&
      (lexicon.words.has(token.word) || owns) &&
      (isProper || isSubject || owns || isStore)
      ? [at]
      : [];
  });
}
