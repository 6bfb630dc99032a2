import { formatDate, formatMonth } from '#domain/dates.js';
import { formatDecimal } from '#domain/money.js';
import { unitOf } from '../query/calendar.js';
import { keepsToUsual } from '../query/filters.js';
import { defaultMeasure, subjectListing } from '../query/plan.js';
import { SUBJECTS } from '../query/subjects/index.js';

const SIGNS = { '>': 'over', '>=': 'atLeast', '<': 'under', '<=': 'atMost', '=': 'exactly' };

export const say = (ctx, key, values) => ctx.t(`assistant:${key}`, values);

export function formatValue(ctx, unit, value) {
  if (unit === 'money') return ctx.money(value);
  const number = formatDecimal(unit === 'quantity' ? value : Math.round(value * 10) / 10, ctx.language);
  return unit ? say(ctx, `unit.${unit}`, { number, count: value }) : number;
}

export function periodName(ctx, { from, to }) {
  const dates = Object.fromEntries(
    Object.entries({ from, to }).map(([edge, it]) => [edge, it && formatDate(it, ctx.language)]),
  );
  if (!from || !to) return say(ctx, from ? 'period.from' : 'period.until', dates);
  const isWhole = (unit) => unitOf({ from, to }) === unit;
  if (from === to) return dates.from;
  if (isWhole('month')) return formatMonth(from.slice(0, 7), ctx.language);
  if (isWhole('quarter'))
    return say(ctx, 'period.quarter', { number: Math.ceil(from.slice(5, 7) / 3), year: from.slice(0, 4) });
  return isWhole('year') ? from.slice(0, 4) : say(ctx, 'period.between', dates);
}

export const stateName = (ctx, name) =>
  ctx.t([`assistant:state.${name}`, `terms:method.${name}`, `terms:ledger.${name}`]);
export const refName = (ctx, { name, excluded, kind }) =>
  excluded ? say(ctx, 'except', { name }) : ctx.t([`assistant:ref.${kind}`, 'assistant:ref.any'], { name });

function thresholdName(ctx, subject, { measure, op, value }) {
  const unit = measure === 'daysLate' ? 'days' : subject.measures[measure]?.unit;
  const limit = say(ctx, `limit.${SIGNS[op]}`, { value: formatValue(ctx, unit, value) });
  return measure === 'daysLate' ? say(ctx, 'pastDue', { limit }) : `${limit} (${say(ctx, `measure.${measure}`)})`;
}

function orderName(ctx, subject, { order, limit, skip, measure }) {
  if (!limit) return null;
  const kind = order.by in subject.dates ? 'date' : 'size';
  const first = say(ctx, `order.${kind}.${order.direction}`, { limit: limit + (skip ?? 0) });
  const name = skip ? say(ctx, 'order.place', { place: skip + 1, first }) : first;
  if (order.by === measure) return name;
  return `${name} (${say(ctx, kind === 'date' ? `dateName.${order.by}` : `measure.${order.by}`)})`;
}

export const groupName = (plan) =>
  plan.groupBy === 'client' && subjectListing(plan) === 'suppliers' ? 'supplier' : plan.groupBy;

const each = (plan, part, labelOf) => plan[part].map((it, at) => ({ part, at, name: it, label: labelOf(it) }));

function conditionsOf(ctx, plan) {
  const subject = SUBJECTS[plan.subject];
  const isImplied = (name) => name === 'held' || plan.states.some((other) => subject.states[other].within === name);
  const denied = (name) => ctx.t([`assistant:notState.${name}`, 'assistant:not'], { state: stateName(ctx, name) });
  return [
    { part: 'subject', label: say(ctx, `subject.${plan.subject}`) },
    ...each(plan, 'states', (name) => !isImplied(name) && stateName(ctx, name)),
    ...each(plan, 'notStates', denied),
    ...each(plan, 'refs', (ref) => refName(ctx, ref)),
    { part: 'search', label: plan.search && say(ctx, 'mentioning', { text: plan.search }) },
    ...each(plan, 'periods', (period) => `${say(ctx, `dateName.${period.date}`)}: ${periodName(ctx, period)}`),
    { part: 'periods', at: 0, label: subject.isFigure && plan.periods.length === 0 && say(ctx, 'period.all') },
    ...each(plan, 'thresholds', (threshold) => thresholdName(ctx, subject, threshold)),
  ].filter(({ label }) => label);
}

const labelsOf = (parts) => parts.map(({ label }) => label);

// The parts of a plan that a user can change, each as { part, at, label }.
export function partsOf(ctx, plan) {
  const { also, groupBy } = plan;
  const conditions = also && labelsOf(partsOf(ctx, also).filter(({ part }) => part !== 'groupBy')).join(', ');
  return [
    ...conditionsOf(ctx, plan),
    { part: 'groupBy', label: groupBy && say(ctx, plan.without ? `without.${groupBy}` : `by.${groupName(plan)}`) },
    { part: 'thenBy', label: plan.thenBy && say(ctx, `by.${groupName({ ...plan, groupBy: plan.thenBy })}`) },
    { part: 'limit', label: orderName(ctx, SUBJECTS[plan.subject], plan) },
    { part: 'also', label: also && say(ctx, also.without ? 'alsoWithout' : 'also', { conditions }) },
  ].filter(({ label }) => label);
}

// What the figure means.
function notesOf(ctx, plan) {
  const subject = SUBJECTS[plan.subject];
  const isMeasured = plan.measure && plan.measure !== 'amount' && !plan.without && !subject.unsummed;
  return [
    isMeasured && say(ctx, `measure.${plan.measure}`),
    plan.thenBy && say(ctx, 'note.brokenDown'),
    subject.note && say(ctx, `note.${subject.note}`),
    subject.usualNote && keepsToUsual(subject, plan) && say(ctx, `note.${subject.usualNote}`),
  ].filter(Boolean);
}

// How a question was read, as short phrases.
export const readingOf = (ctx, plan) => [...labelsOf(partsOf(ctx, plan)), ...notesOf(ctx, plan)];

// A plan in one line, with what is measured where that is not the usual.
export function labelOfPlan(ctx, plan) {
  const isUsual = plan.measure === defaultMeasure(SUBJECTS[plan.subject], plan.states);
  const asked = { count: 'measure.count', average: 'title.average' }[plan.ask];
  return [...labelsOf(partsOf(ctx, plan)), !isUsual && say(ctx, `measure.${plan.measure}`), asked && say(ctx, asked)]
    .filter(Boolean)
    .join(' · ');
}
