import { whole } from '../query/calendar.js';
import { addMonths, daysBetween, endOfMonth } from '#domain/dates.js';
import { MOST_ROWS } from '../query/plan.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { has, is, nameOf, without } from './clues.js';
import { PARTIES, UNSPOKEN } from './pronouns.js';

// Questions of a few words, which say too little to show whether they go on from the last.
export const LEADS_IN = 'follow and for to from with by in on only';

// "Which invoices?" and "how many bills" name records and say nothing about them.
export const namesOnlyRecords = (list) =>
  has(list, 'noun') &&
  !has(list, `${PARTIES} noun.employees`) &&
  without(list, `noun side which ask.count ask.list those that ${has(list, 'those that') ? 'tense' : ''}`).length === 0;

export function inYearOf({ from, to }, year) {
  const months = from && to && 12 * (year.from.slice(0, 4) - from.slice(0, 4));
  if (!months) return year;
  return {
    from: addMonths(from, months),
    to: to === endOfMonth(to) ? endOfMonth(addMonths(to, months)) : addMonths(to, months),
  };
}

// After a single winner, "and the second?", "who's next?" and "the one before that" go down the same ranking.
export function nextInLine(list, last) {
  const [clue, ...more] = list.filter((it) => !it.isHarmless && !is(it, `${LEADS_IN} who which tense soft that`));
  // "Who is it for?" is in the row.
  if (last.limit === 1 && !last.groupBy && !clue && has(list, 'who') && has(list, 'soft.it that'))
    return { plans: [last] };
  // "And the other account?"
  const [ref, another] = last.refs.filter((it) => !it.excluded);
  if (is(clue, 'others') && ref && !another && more.every((it) => is(it, `noun.${ref.kind}s`)))
    return { plans: [{ ...last, refs: [{ ...ref, excluded: true }] }] };
  // "Make it 5"
  if (
    last.limit &&
    is(clue, 'number') &&
    !clue.isMoney &&
    more.length === 0 &&
    Number.isInteger(clue.value) &&
    clue.value > 0 &&
    clue.value <= MOST_ROWS
  )
    return { plans: [{ ...last, limit: clue.value }] };
  const isNext = is(
    clue,
    last.order?.by in (SUBJECTS[last.subject]?.dates ?? {}) && last.order.direction === 'desc'
      ? 'unitBefore.any'
      : 'rank.next',
  );
  if (last.limit !== 1 || more.length > 0 || !(isNext || is(clue, 'place'))) return undefined;
  return { plans: [{ ...last, skip: isNext ? (last.skip ?? 0) + 1 : nameOf(clue) - 1 }] };
}

// The question as it would go on from the last plan, where its own words do not say so.
export function spelledOut(list, { refs, periods: [period] }) {
  const [clue, ...more] = without(list, `side ${LEADS_IN}`);
  if (!clue || more.length > 0) return undefined;
  // "All customers", after one of them.
  if (is(clue, 'noun.clients noun.suppliers') && clue.first === 1 && list[0] === clue && !clue.singular)
    return refs.some(({ kind }) => kind === 'client') ? [{ ...clue, tag: 'soft.everyone' }] : undefined;
  // "And last year?", after one month.
  if (
    clue.value?.unit === 'year' &&
    period?.from &&
    period.to &&
    daysBetween(period.from, period.to) < 100 &&
    !period.from.startsWith(clue.value.from.slice(0, 4))
  )
    return [{ ...clue, value: inYearOf(period, clue.value), isAsLikely: true }];
  // "Next quarter", after one that is over.
  const unit = clue.isAhead && clue.value.unit;
  return unit && period?.from ? [{ ...clue, isAhead: false, value: whole(period.from, unit, 1) }] : undefined;
}

// What follows "which one do you mean?" goes on from the question that is still open, and not from an older answer.
export function afterOpenChoice(list, { clues: open }) {
  const unsettled = open.find((it) => it.matches?.length > 1);
  if (!unsettled) return undefined;
  const [name, ...more] = without(list, LEADS_IN);
  if (name?.matches && more.length === 0 && list.length > 1) {
    const isAlike = name.matches.some(({ kind }) => kind === unsettled.matches[0].kind);
    const { first, last, start } = unsettled;
    return isAlike ? open.with(open.indexOf(unsettled), { ...name, first, last, start }) : undefined;
  }
  if (has(list, 'name document') || !has(list, 'they field')) return undefined;
  const at = list.findIndex((it) => is(it, 'they'));
  const { first, last, start } = list[at] ?? UNSPOKEN;
  const named = { ...unsettled, first, last, start };
  return at < 0 ? [...list, named] : list.with(at, named);
}
