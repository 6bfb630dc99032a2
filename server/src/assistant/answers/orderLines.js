import Big from 'big.js';
import { LIMITS } from '#domain/limits.js';
import { fromMajorText } from '#domain/money.js';
import { is } from '../planner/clues.js';

const MOST_LINES = 20;
const WORDING = 'unknown beyond outlay name.item name.costs name.tag name.account';

export const minorOf = (ctx, { value }) => fromMajorText(Big(value).toFixed(), ctx.workspace.currency);
export const numbersIn = (list) => list.filter((it) => is(it, 'number year') && !it.isHarmless);

// In German, an invoice is "over" its amount.
export const withAmounts = (list) =>
  list.map((it) =>
    is(it, 'threshold') && it.limits.length === 1 ? { ...it, tag: 'number', value: it.limits[0][1] } : it,
  );

export const typedFrom = (question, start, end) =>
  question
    .slice(start, end)
    .replace(/\s+\p{L}{1,4}\s+$/u, '')
    .replace(/^["“'\s]+|["”'.,!?\s]+$/g, '')
    .slice(0, LIMITS.name);

// A new line starts at an "and" or a comma that a number or an item follows.
function partsOf(list, question) {
  const parts = [[]];
  for (const [at, clue] of list.entries()) {
    const isLinked = is(list[at - 1], 'and') || /, *$/.test(question.slice(0, clue.start));
    if (
      isLinked &&
      (is(clue, 'number name.item') || (is(clue, WORDING) && numbersIn(parts.at(-1)).length > 1)) &&
      parts.at(-1).some((it) => is(it, WORDING))
    )
      parts.push([]);
    parts.at(-1).push(clue);
  }
  return parts.slice(0, MOST_LINES);
}

function lineOf(ctx, part, question, end) {
  const first = part.find((it) => is(it, WORDING));
  const item = part.find((it) => is(it, 'name.item'))?.match;
  const numbers = numbersIn(part);
  const counts = (number) => {
    const next = part[part.indexOf(number) + 1];
    return (
      !number.isMoney &&
      number.start < first?.start &&
      (is(next, `${WORDING} of.hours of.qty unit`) || next?.typed === 'x')
    );
  };
  const qty = numbers.find(counts);
  const price = numbers.find((it) => it !== qty);
  if (!first && !price) return [];
  const stop = part.find((it) => it.start > first?.start && (it === price || is(it, 'name.client period')))?.start;
  // "3 hours for 300" is a price for all of them, so the quantity stays in the wording.
  const isEach =
    item ||
    !price ||
    part.some((it) => is(it, 'per of.price')) ||
    /(\bat|@|à) *\S?$/.test(question.slice(0, price.start));
  const isWhole = qty && price && is(part[part.indexOf(price) - 1], 'for') && !part.some((it) => is(it, 'per'));
  const keepsQty = isEach && !isWhole;
  return {
    itemId: keepsQty ? item?.id : undefined,
    description:
      first && !(item && keepsQty)
        ? typedFrom(question, (keepsQty ? first : (qty ?? first)).start, stop ?? end)
        : undefined,
    qty: keepsQty ? qty?.value : undefined,
    amount: price && minorOf(ctx, price),
  };
}

// "3 hours of design and 2 oak shelves at 40", as lines of { itemId, description, qty, amount }.
export function linesOrdered(ctx, list, question) {
  const parts = partsOf(list, question);
  return parts.flatMap((part, at) => lineOf(ctx, part, question, parts[at + 1]?.[0].start));
}
