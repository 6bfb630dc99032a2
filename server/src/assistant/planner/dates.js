import { addDays, daysBetween, isCalendarDate } from '#domain/dates.js';
import { whole } from '../query/calendar.js';
import { is, rewriteAll } from './clues.js';

// A period with no year is the latest that has begun. `ahead` is the next one, when that is nearer.
export function recurring(today, inYear) {
  const year = Number(today.slice(0, 4));
  const near = [year - 1, year, year + 1].map(inYear).filter(Boolean);
  const [past, next] = [near.findLast(({ from }) => from <= today), near.find(({ to }) => to >= today)];
  const isNearer = next && past && daysBetween(today, next.from) <= daysBetween(past.to, today);
  return past && { tag: 'period', value: past, ahead: isNearer ? next : undefined, inYear };
}

const twoDigits = (number) => String(number).padStart(2, '0');
export const dateOf = (year, month, day = 1) => `${year}-${twoDigits(month)}-${twoDigits(day)}`;

// English speakers put either the day or the month first, so 3/4 has no safe reading.
function isAmbiguous(text, language) {
  const [, a, b] = /^(\d\d?)\D(\d\d?)(?!\d)/.exec(text) ?? [];
  return language === 'en' && /^[\d/.-]+$/.test(text) && Number(a) !== Number(b) && a <= 12 && b <= 12;
}

const isDayNumber = (clue) => Number.isInteger(clue.value) && clue.value >= 1 && clue.value <= 31 && !clue.isMoney;

// Single days ("March 3rd", "15.03.2026", "last Friday") are read by chrono, which is loaded when first needed.
export async function withDates(clues, { question, tokens, language, today }) {
  const namesADay = (clue, at) =>
    is(clue, 'typed.date weekday') ||
    (is(clue, 'month') && [clues[at - 1], clues[at + 1]].some((it) => is(it, 'number ordinal')));
  if (!clues.some(namesADay)) return clues;
  const { casual } = await import(`chrono-node/${language}`);

  function read(span, options) {
    const parts = span.filter(Boolean);
    const text = question.slice(tokens[parts[0].first].start, tokens[parts.at(-1).last].end);
    const [found] = isAmbiguous(text, language) ? [] : casual.parse(text, new Date(`${today}T12:00`), options);
    if (found?.text.length !== text.length) return null;
    const [year, month, day] = ['year', 'month', 'day'].map((part) => found.start.get(part));
    const unit = found.start.isCertain('day') || found.start.isCertain('weekday') ? 'day' : 'month';
    const inYear = (it) => {
      const date = dateOf(it, month, unit === 'day' ? day : 1);
      return isCalendarDate(date) ? whole(date, unit) : null;
    };
    return { value: inYear(year), inYear, hasYear: found.start.isCertain('year') };
  }

  function calendarDay(...span) {
    const found = read(span);
    return found?.value && (found.hasYear ? { tag: 'period', value: found.value } : recurring(today, found.inYear));
  }

  function weekday(which, name) {
    const next = read([name], { forwardDate: true })?.value;
    const past = next && whole(addDays(next.from, next.from === today && !is(which, 'last') ? 0 : -7), 'day');
    return (
      next && { tag: 'period', value: is(which, 'next') ? next : past, ahead: is(which, 'last') ? undefined : next }
    );
  }

  return rewriteAll(clues, [
    [['typed.date'], (date) => calendarDay(date)],
    [
      ['number', 'ordinal?', 'month'],
      (day, _, month, { before }) => isDayNumber(day) && !is(before, 'rank cmp last') && calendarDay(day, month),
    ],
    [
      ['month', 'number', 'ordinal?'],
      (month, day, ordinal, { after }) => isDayNumber(day) && !is(after, 'unit') && calendarDay(month, day, ordinal),
    ],
    [['this last next?', 'weekday'], weekday],
  ]);
}
