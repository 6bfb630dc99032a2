import { addDays } from '#domain/dates.js';
import { whole } from '../query/calendar.js';
import { is } from './clues.js';
import { isAdjective } from './states.js';

const DORMANT_AFTER_DAYS = 90;

// Few subjects keep a date for these. For the others, "archived last week" cannot be answered.
export const UNDATED = 'is.resolved is.closed is.done is.handled is.void is.archived is.viewed';

// The words that say which of a record's dates a period is about.
const DATES_OF_CUE = [
  ['is.due is.overdue is.expiring is.expired soft.byDue', ['due', 'expires']],
  ['verb.pay verb.collect is.paidLate is.paidOnTime', ['paid']],
  ['is.resolved is.closed is.done', ['answered', 'resolved']],
  ['is.accepted is.declined is.won is.lost is.handled', ['answered']],
  [UNDATED, []],
  ['verb.issue verb.add verb.invoice verb.get verb.quote', []],
];
export const DATE_CUES = DATES_OF_CUE.map(([tags]) => tags).join(' ');
export const datesNamedBy = (cue) => DATES_OF_CUE.find(([tags]) => is(cue, tags))?.[1] ?? [];

function dateFor(clues, subject, clue, usualDate) {
  const isCue = (it) =>
    is(it, DATE_CUES) && !clues.negationOf(it) && (!isAdjective(clues, it) || is(it, 'is.due is.expiring'));
  const cues = clues.list.filter(isCue);
  const before = cues.findLast((it) => clues.precedes(it, clue));
  // "Overdue from March" were issued then, while "overdue in March" fell due then.
  const isOrigin = is(clues.before(clue), 'from for') && !is(before, 'is.due is.expiring');
  const cue = isOrigin
    ? undefined
    : (before ?? cues.find((it) => clues.after(clue, 'noun ask we') === it && !is(it, 'is.overdue')));
  const isArrival = is(cue, 'verb.collect') && subject.documentType === 'purchaseInvoice';
  const names = isArrival ? [] : datesNamedBy(cue);
  return { cue, date: names.find((name) => name in subject.dates) ?? usualDate ?? Object.keys(subject.dates)[0] };
}

function periodOfDays(limits, today, direction) {
  const period = direction > 0 ? { from: today } : { to: today };
  for (const [op, days] of limits) {
    const slack = { '>': 1, '<': -1 }[op] ?? 0;
    const date = addDays(today, direction * (days + slack));
    if (op === '=') return { from: date, to: date };
    period[op.startsWith('>') === direction > 0 ? 'from' : 'to'] = date;
  }
  return period;
}

function readDays(clues, plan, subject, today, clue) {
  const { cue, date } = dateFor(clues, subject, clue, plan.usualDate);
  const lengths = (measure) => plan.thresholds.push(...clue.limits.map(([op, value]) => ({ measure, op, value })));
  const lastDays = { date, ...periodOfDays([['<=', clue.limits[0][1]]], today, -1) };
  const isOwing = plan.states.some((name) => ['unpaid', 'overdue', 'partiallyPaid'].includes(name));
  const isOfIssue = is(cue, 'verb') && !is(cue, 'verb.pay') && clue.ago;
  const looksAhead = subject.dates[date].looksAhead === true && !is(cue, 'is.overdue is.expired');

  if (plan.without) return plan.periods.push(lastDays);
  if (looksAhead && (clue.within || clue.ahead))
    return plan.periods.push({ date, ...periodOfDays(clue.limits, today, 1) });
  if (plan.states.includes('paidLate')) return false;
  if (date === 'paid' && 'daysToPay' in subject.measures && !clue.ago) return lengths('daysToPay');
  if (clue.within && isOwing && clues.has('not'))
    return plan.thresholds.push({ measure: 'daysLate', op: '>', value: clue.limits[0][1] });
  if ('overdue' in subject.states && 'due' in subject.dates && !isOfIssue) {
    const isImplied =
      plan.states.length === 0 && !clues.has('old') && !clue.ago && !clue.within && 'unpaid' in subject.states;
    if (isImplied) plan.states.push('unpaid');
    if (isOwing || isImplied) return lengths('daysLate');
  }
  const isRecent = clue.bare && plan.states.length === 0 && !clues.has('old');
  return plan.periods.push(isRecent ? lastDays : { date, ...periodOfDays(clue.limits, today, -1) });
}

function readPeriod(clues, plan, subject, today, clue) {
  const { cue, date } = plan.datedBy
    ? { cue: { tag: plan.datedBy === 'due' ? 'is.due' : 'verb.issue' }, date: plan.datedBy }
    : dateFor(clues, subject, clue, plan.usualDate);
  // The future holds due dates and plans, but no figures.
  if (clue.isAhead && !subject.dates[date].looksAhead) return false;
  const isToday = clue.value.from === today && clue.value.to === today;
  const isBalance = plan.states.some((name) => ['unpaid', 'overdue'].includes(name)) && !is(cue, 'is.due verb');
  if (isToday && isBalance && !is(clues.before(clue), 'from')) return true;
  // What was owed on a past day is not what is still owed from then.
  const isOfThen = (isBalance || (plan.states.includes('open') && !cue)) && !is(clues.before(clue), 'from for');
  if (isOfThen && clues.has('tense.past')) return false;
  // "Not due this month" leaves out a period, which no plan can.
  if (is(clues.before(clue), 'is.due') && clues.negationOf(clues.before(clue))) return false;
  if (plan.periods.some((period) => period.date === date)) return false;
  // No date is kept for "voided this year". Those issued then are the nearest reading, which is only offered.
  if (is(cue, `${UNDATED} is.won is.lost`) && !datesNamedBy(cue).includes(date)) {
    plan.periods.push({ date, ...clue.value });
    // What was issued in a period that still runs can only have been voided in it.
    return is(cue, 'is.void') && clue.value.to >= today;
  }
  const { looksAhead } = subject.dates[date];
  const isFuture = looksAhead === true && !clues.has('tense.past') && !is(cue, 'is.overdue is.expired');
  // With a period, "due" and "expiring" only say which date is meant.
  plan.states = plan.states.flatMap(
    (name) =>
      ({
        expiring: [clue.value.to < today ? 'expired' : 'awaiting'],
        due: [],
        ...((clue.isAhead || clues.has('future')) && 'unpaid' in subject.states && { overdue: ['unpaid'] }),
      })[name] ?? [name],
  );
  // By month, the last six months are six whole bars.
  const { count, unit } = clue.rolling ?? {};
  const bars = plan.groupBy === 'month' && unit === 'month' && { from: whole(today, unit, 1 - count).from, to: today };
  return plan.periods.push({ date, ...(bars || (isFuture && clue.ahead) || clue.value) });
}

// "When does it expire?" and "which is due first?" may be answered with any day.
function openWindows(clues, plan, subject) {
  const asksOfOne =
    clues.has('yesNo') && clues.has('name') && plan.anchor?.singular && plan.states.includes('expiring');
  const isToCome = 'notDue' in subject.states && plan.order?.by === 'due' && clues.has('rank.next future');
  const meant = {
    ...((clues.has('when soft.date') || plan.order?.looksAhead || asksOfOne) && { expiring: ['awaiting'], due: [] }),
    ...(isToCome && { overdue: ['notDue'] }),
  };
  plan.states = plan.states.flatMap((name) => meant[name] ?? [name]);
  if (plan.order?.looksAhead || isToCome) clues.takeAll('future');
}

export function readTimes(clues, plan, subject, today) {
  const dateNames = Object.keys(subject.dates);
  // "Clients in March" could mean new ones or buying ones.
  const isSnapshot = dateNames.length === 0 || (Boolean(subject.lists) && !clues.has('verb is.new') && !plan.usualDate);
  for (const clue of clues.all('period days')) {
    const isToday = clue.value?.from === today && clue.value.to === today;
    const read = is(clue, 'days') ? readDays : readPeriod;
    if (isSnapshot ? isToday : read(clues, plan, subject, today, clue)) clues.use(clue);
  }
  openWindows(clues, plan, subject);
  const ahead = dateNames.find((name) => subject.dates[name].looksAhead);
  const imply = (date, period) => plan.periods.length === 0 && plan.periods.push({ date, ...period });
  if (ahead && (clues.take('upcoming') || plan.order?.fromToday)) {
    if ('unpaid' in subject.states && plan.states.length === 0) plan.states.push('unpaid');
    if ('awaiting' in subject.states) plan.states = ['awaiting'];
    imply(ahead, { from: today });
  }
  if (ahead && plan.periods.some(({ date }) => date === ahead)) clues.takeAll('future');
  if (plan.without && clues.take('is.inactive'))
    imply(dateNames[0], { from: addDays(today, -DORMANT_AFTER_DAYS), to: today });
  if (['added', 'hired'].includes(dateNames[0]) && clues.take('is.new')) imply(dateNames[0], whole(today, 'month'));
  if ('onDuty' in subject.states && plan.periods.length === 0 && !plan.order) {
    if (clues.has('now')) plan.states.push('onDuty');
    else if (!clues.has('tense.past ask of.hours ever'))
      imply(ahead, clues.has('who') ? whole(today, 'day') : { from: today });
  }
  // The last meeting is one that has happened.
  if (plan.order?.direction === 'desc' && !plan.order.looksAhead && subject.dates[plan.order.by]?.looksAhead)
    imply(plan.order.by, { to: today });
}
