import { LANGUAGES } from '#domain/languages.js';
import { decimalsOf } from '#domain/money.js';
import { readNumber } from '#domain/numbers.js';
import { is } from '../planner/clues.js';
import { cluesOf } from '../planner/lexicon.js';
import { tokensOf } from '../planner/tokens.js';

const YEAR = /^20\d\d$/;
// What may stand between a day and its month: "7th of May", "7. Mai", "7 de mayo", "1er mai".
const DAY_TO_MONTH = /^(?:st|nd|rd|th|er|\.)?\s*(?:of|de)?\s*$/i;
const MONTH_TO_DAY = /^\.?\s*$/;
const SPACE = /^\s*$/;

// Every figure in a text as { kind, readings }. The words around it tell its kind: an amount, a part of a date,
// a span of time, a plain number, or vague. "1.234" has one reading for each way of writing numbers.
export function figuresIn(text, lexicon, currency) {
  const tokens = tokensOf(text);
  const clues = cluesOf(lexicon, tokens);
  const typedAt = (clue) => tokens[clue?.first]?.typed;
  const isCurrency = (clue) => is(clue, 'currency') || typedAt(clue) === currency;
  const joined = (a, b, gap) => a && b && gap.test(text.slice(tokens[a.last].end, tokens[b.first].start));

  function kindOfNumber(before, clue, after) {
    if ((isCurrency(before) && joined(before, clue, SPACE)) || (isCurrency(after) && joined(clue, after, SPACE)))
      return 'amount';
    if (is(after, 'unit') && joined(clue, after, SPACE)) return 'span';
    if (is(after, 'noun') && joined(clue, after, SPACE) && !YEAR.test(typedAt(clue))) return 'plain';
    const isDay =
      (is(before, 'month') && joined(before, clue, MONTH_TO_DAY)) ||
      (is(after, 'month') && joined(clue, after, DAY_TO_MONTH));
    return isDay || YEAR.test(typedAt(clue)) ? 'date' : 'plain';
  }

  return clues.flatMap((clue, at) => {
    const [typed, after] = [typedAt(clue), clues[at + 1]];
    const isAmountInWords =
      is(clue, 'count unknown') &&
      isCurrency(after) &&
      joined(clue, after, SPACE) &&
      /^\p{L}+$/u.test(typedAt(after)) &&
      !is(clues[at + 2], 'typed.number');
    if (is(clue, 'scale') || isAmountInWords) return { kind: 'vague', readings: [] };
    if (is(clue, 'typed.date')) return typed.match(/\d+/g).map((part) => ({ kind: 'date', readings: [Number(part)] }));
    if (!is(clue, 'typed.number')) return [];
    const month = clues.slice(at + 1, at + 4).find((it) => is(it, 'month') && joined(clue, it, DAY_TO_MONTH));
    return {
      kind: kindOfNumber(clues[at - 1], clue, month ?? after),
      readings: LANGUAGES.map((it) => Number(readNumber(typed, it, Math.max(2, decimalsOf(currency))).text)),
    };
  });
}
