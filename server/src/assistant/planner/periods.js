import { addDays, addMonths, endOfMonth } from '#domain/dates.js';
import { followsCalendar, REPORT_PERIODS } from '#domain/periods.js';
import { moved, whole } from '../query/calendar.js';
import { is, nameOf, rewriteAll } from './clues.js';
import { dateOf, recurring } from './dates.js';
import { isSpan } from './numbers.js';

const OFFSETS = { last: -1, this: 0, next: 1 };
const MONTHS_IN = { month: 1, quarter: 3, half: 6 };
const DAYS_AWAY = { yesterday: -1, today: 0, tomorrow: 1 };
const MONTHS = Array.from({ length: 12 }, (_, at) => at + 1);
const SOON_DAYS = 7;
const RECENT_DAYS = 30;

const backTo = (date, years) =>
  date === endOfMonth(date) ? endOfMonth(addMonths(date, 12 * years)) : addMonths(date, 12 * years);
const period = (value, more) => value && { tag: 'period', value, ...more };
const yearOf = (clue) => (is(clue, 'year') ? clue.value : Number(clue.value.from.slice(0, 4)));
const isYear = (clue) => is(clue, 'year') || clue.value.unit === 'year';

// "March", "Q2" or "first half" in a given year.
function partOfYear({ tag }) {
  const [unit, number] = tag.split('.');
  return (year) => whole(dateOf(year, (number - 1) * MONTHS_IN[unit] + 1), unit);
}

// A year is the calendar's unless it is called fiscal. Only this one and the last can be named where the two differ.
function fiscalRules(today, workspace) {
  if (followsCalendar(workspace)) return [[['fiscal', 'unit.year'], (_, unit) => unit]];
  return [[['this last', 'fiscal', 'unit.year'], ({ tag }) => period(REPORT_PERIODS[`${tag}Year`](today, workspace))]];
}

function relativeRules(today) {
  const rolling = (direction, count, unit) => {
    if (is(direction, 'next')) return period({ from: today, to: moved(today, unit, count) });
    if (unit === 'quarter') return period({ from: whole(today, unit, -count).from, to: whole(today, unit, -1).to });
    return period({ from: moved(today, unit, -count), to: today }, { rolling: { count, unit } });
  };
  const counted = (direction, number, unit) => isSpan(number) && rolling(direction, number.value, nameOf(unit));
  const ago = (number, unit) =>
    (!number || isSpan(number)) && period(whole(today, nameOf(unit), -(number?.value ?? 1)));
  return [
    [['day'], (day) => period(whole(today, 'day', DAYS_AWAY[nameOf(day)]))],
    [
      ['this last next?', 'weekend'],
      (which) => {
        const { to } = whole(today, 'week', is(which, 'last') ? -1 : 0);
        return period({ from: addDays(to, -1), to });
      },
    ],
    [['soon'], () => period({ from: today, to: addDays(today, SOON_DAYS) })],
    [['recently'], () => period({ from: addDays(today, -RECENT_DAYS), to: today })],
    // "2026-09"
    [
      ['year', 'to', 'number'],
      (year, _, { value }) => MONTHS.includes(value) && period(whole(dateOf(year.value, value), 'month')),
    ],
    // "For the year 2025"
    [['this', 'unit.year', 'year'], (_, __, year) => year],
    [['unit.year', 'year'], (_, year, { before }) => !is(before, 'this last next per by') && year],
    [['last', 'unit.quarter', 'last', 'unit.year'], () => period(whole(whole(today, 'year', -1).to, 'quarter'))],
    [['last', 'unit.quarter', 'year'], (_, __, year) => period(whole(dateOf(year.value, 12), 'quarter'))],
    [['last past next', 'number', 'unit'], counted],
    [['number', 'last past next', 'unit'], (number, direction, unit) => counted(direction, number, unit)],
    [['past', 'unit'], (past, unit) => rolling(past, 1, nameOf(unit))],
    [['this last next', 'unit'], (which, unit) => period(whole(today, nameOf(unit), OFFSETS[which.tag]))],

    [['unit', 'beforeLast'], (unit) => period(whole(today, nameOf(unit), -2))],
    [['number?', 'unit', 'ago'], ago],
    [['ago', 'number?', 'unit'], (_, number, unit) => ago(number, unit)],
    [
      ['unit', 'soFar'],
      (unit, _, { before }) =>
        !(is(before, 'rank per by') || (is(before, 'which') && before.last + 1 === unit.first)) &&
        period({ from: whole(today, nameOf(unit)).from, to: today }),
    ],
  ];
}

function namedRules(today, unit, namesThisOne) {
  const shifted = (which, part) => {
    const [inYear, year] = [partOfYear(part), Number(today.slice(0, 4))];
    if (is(which, 'this')) return period(inYear(year));
    if (is(which, 'next')) return period(inYear(inYear(year).from > today ? year : year + 1));
    return period(inYear(inYear(year).to < today && !namesThisOne ? year : year - 1));
  };
  const inYear = (part, year) => part.inYear && isYear(year) && period(part.inYear(yearOf(year)));
  return [
    [['this last next', 'month quarter half'], shifted],
    [['month', 'unit.month'], (month) => month],
    [['unit.month', 'month'], (_, month, { before }) => !is(before, 'rank which per by') && month],
    [['month quarter half'], (part) => recurring(today, partOfYear(part))],
    [['period', 'in?', 'year period'], (part, _, year) => inYear(part, year)],
    [['year period', 'in?', 'period'], (year, _, part) => inYear(part, year)],
    [['weekOf', 'period'], (_, { value }) => value.unit === 'day' && period(whole(value.from, 'week'))],
    // "The year ended 31 December"
    [
      ['period unit', 'ended', 'period'],
      (span, _, { value: { to } }) => {
        const length = span.value?.unit ?? (is(span, 'unit') && nameOf(span));
        return length && period({ from: moved(addDays(to, 1), length, -1), to });
      },
    ],
    [['year'], (year) => period(whole(dateOf(year.value, 1), 'year'))],
    // "This month against last" leaves the unit unsaid.
    [['last'], (_, { before, after }) => !after && is(before, 'versus') && unit && period(whole(today, unit, -1))],
  ];
}

// "From March to June 2025" gives March the year that puts it first.
function spanning(today, start, end, recurs = start.inYear && end.inYear) {
  const [startYear, endYear] = [yearOf(start), yearOf(end)];
  const ends = end.inYear && !start.inYear ? [startYear, startYear + 1].map(end.inYear) : [end.value];
  const to = ends.find((it) => start.inYear || it?.to >= start.value.from)?.to;
  const starts = start.inYear ? [endYear, endYear - 1].map(start.inYear) : [start.value];
  const from = starts.find((it) => it?.from <= to)?.from;
  // With no year given, it recurs like a month does.
  const inYear = (year) => ({
    from: addMonths(from, 12 * (year - to.slice(0, 4))),
    to: backTo(to, year - to.slice(0, 4)),
  });
  return from && (recurs ? recurring(today, inYear) : period({ from, to }));
}

function rangeRules(today, { comparesPeriods, asksWho }) {
  const isRange = (lead, link) => !comparesPeriods && (is(link, 'to until') || is(lead, 'between'));
  const sameMonth = (number, { value }) =>
    value.unit === 'day' &&
    number.value <= Number(endOfMonth(value.from).slice(8)) &&
    period(whole(addDays(value.from, number.value - Number(value.from.slice(8))), 'day'));
  const daysOfMonth = (start, end, recurs) => start && end && spanning(today, start, end, Boolean(recurs));
  const bounded =
    (make) =>
    (_, { value, ahead }) =>
      period(make(value), { ahead: ahead && make(ahead) });
  const complete = (clue) => clue.value.from && clue.value.to;
  return [
    [['since until', 'unit'], (edge, unit) => ({ ...period(whole(today, nameOf(unit))), edge: edge.tag })],
    [
      ['between from since?', 'number', 'ordinal?', 'and to until', 'period'],
      (lead, day, _, link, end) =>
        isRange(lead, link) && daysOfMonth(sameMonth(day, end), period(end.value), end.inYear),
    ],
    [
      ['between from since?', 'period', 'and to until', 'number', 'ordinal?', 'period?'],
      (lead, start, link, day, _, year) => {
        const first = period(year && start.inYear && isYear(year) ? start.inYear(yearOf(year)) : start.value);
        return first && isRange(lead, link) && daysOfMonth(first, sameMonth(day, first), start.inYear && !year);
      },
    ],
    [
      ['between from since?', 'period', 'and to until', 'period'],
      (lead, start, link, end) => isRange(lead, link) && spanning(today, start, end),
    ],
    [['from since', 'period', 'to until', 'now'], (_, { value }) => period({ from: value.from, to: today })],
    [['from?', 'period', 'onwards'], (_, { value }) => period({ from: value.from })],
    // "Last year to date"
    [
      ['period', 'soFar'],
      ({ value }) =>
        value.to === whole(today, 'year', -1).to &&
        value.unit === 'year' &&
        period({ from: value.from, to: addMonths(today, -12) }),
    ],
    [['period', 'soFar'], ({ value }) => value.to > today && period({ from: value.from, to: today })],
    [
      ['soFar', 'period'],
      (_, { value }) => value.to > today && value.from <= today && period({ from: value.from, to: today }),
    ],
    // What has grown "since last year" is compared with that year.
    [
      ['since', 'period'],
      (_, it, { before }) =>
        is(before, 'soft.trend') ? { ...it, isBaseline: true } : period({ from: it.value.from, to: today }),
    ],
    [
      ['before ago', 'period'],
      (edge, it) => complete(it) && bounded(({ from }) => ({ to: addDays(from, -1) }))(edge, it),
    ],
    [['after', 'period'], (edge, it) => complete(it) && bounded(({ to }) => ({ from: addDays(to, 1) }))(edge, it)],
    // In "who were we paid by last week", "by" sets no deadline.
    [['soft.passive us', 'by'], (passive, _, { after }) => is(after, 'period') && asksWho && passive],
    [['until by', 'period'], bounded(({ to }) => ({ to }))],
    [
      ['period'],
      ({ edge, value }) => edge && period(edge === 'since' ? { from: value.from, to: today } : { to: value.to }),
    ],
    // "On the 10th" is of this month.
    [
      ['on', 'number', 'ordinal'],
      (_, day) => day.value <= Number(today.slice(8)) && sameMonth(day, { value: whole(today, 'day') }),
    ],
    [['soFar'], () => ({ tag: 'ever' })],
  ];
}

// In "March vs April 2025" both months are of that year.
function withSharedYear(clues) {
  const dated = clues.find((clue) => is(clue, 'period') && !clue.inYear && clue.value.unit in MONTHS_IN);
  const follows = (clue) => dated?.first > clue.first && clue.inYear && clue.value.unit === dated.value.unit;
  return clues.map((clue) => (follows(clue) ? { ...clue, value: clue.inYear(yearOf(dated)), ahead: undefined } : clue));
}

// "The same period last year" and "the month before" lean on the question's other period, or on the last question's.
function withYearBefore(clues, today, earlier) {
  const standsAlone = clues.some((clue) => is(clue, 'noun verb')) && !is(clues[0], 'follow and');
  const other = clues.find((clue) => is(clue, 'period'))?.value ?? (standsAlone ? undefined : earlier);
  return clues.map((clue) => {
    if (is(clue, 'unitBefore') && other?.unit && [other.unit, 'any'].includes(nameOf(clue)))
      return { ...clue, ...period(whole(other.from, other.unit, -1)) };
    if (is(clue, 'unitBefore') && !other && nameOf(clue) !== 'any')
      return { ...clue, ...period(whole(today, nameOf(clue), -1)) };
    // "That month" is the one that this question or the last has named.
    if (is(clue, 'thatTime') && clues.some((it) => is(it, 'period'))) return { ...clue, tag: 'soft' };
    if (is(clue, 'thatTime') && earlier) return { ...clue, ...period(earlier) };
    if (!is(clue, 'yearBefore')) return clue;
    const unit = nameOf(clue);
    const current = unit in MONTHS_IN ? whole(today, unit) : { from: whole(today, 'year').from, to: today };
    const base = other ?? current;
    return {
      ...clue,
      ...period({ ...base, from: base.from && addMonths(base.from, -12), to: base.to && backTo(base.to, -1) }),
      current,
    };
  });
}

// Every way of naming a time becomes a "period" clue whose value is { from, to }, both days included.
export function withPeriods(clues, { today, earlierPeriod, workspace }) {
  const unit = nameOf(clues.find((clue) => is(clue, 'unit')));
  // Beside "this August", "last August" is a year earlier.
  const namesThisOne = clues.some((clue, at) => is(clue, 'this') && is(clues[at + 1], 'month quarter half'));
  // After this month, "and last?" is last month. After a quarter, "and the second?" is one too.
  const isBare = clues.filter((it) => !is(it, 'follow and in for from soft') && !it.isHarmless).length === 1;
  const earlierUnit = isBare && earlierPeriod?.unit;
  const quarterAt = (place) =>
    partOfYear({ tag: `quarter.${is(place, 'place') ? nameOf(place) : 1}` })(earlierPeriod.from.slice(0, 4));
  const named = rewriteAll(clues, [
    [
      ['last next this'],
      ({ tag }) =>
        earlierUnit && (earlierPeriod.to >= today || tag === 'this') && period(whole(today, earlierUnit, OFFSETS[tag])),
    ],
    [['place rank.oldest'], (it) => earlierUnit === 'quarter' && period(quarterAt(it))],
    ...fiscalRules(today, workspace),
    ...relativeRules(today),
    ...namedRules(today, unit, namesThisOne),
  ]);
  const comparesPeriods = named.some((it) => is(it, 'versus')) && named.filter((it) => is(it, 'period')).length === 2;
  const asksWho = named.some((it) => is(it, 'who'));
  const periods = withSharedYear(rewriteAll(named, rangeRules(today, { comparesPeriods, asksWho })));
  return withYearBefore(periods, today, earlierPeriod).map((clue) =>
    is(clue, 'period') &&
    clue.value.to > today &&
    (clue.value.from > today || (!clue.value.unit && clue.value.from === today))
      ? { ...clue, isAhead: true }
      : clue,
  );
}
