import { formatDate, formatMonth } from '#domain/dates.js';
import { formatDecimal } from '#domain/money.js';
import { whole } from '../query/calendar.js';
import { keepsToUsual } from '../query/filters.js';
import { subjectListing } from '../query/plan.js';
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
  const isWhole = (unit) => whole(from, unit).from === from && whole(from, unit).to === to;
  if (from === to) return dates.from;
  if (isWhole('month')) return formatMonth(from.slice(0, 7), ctx.language);
  if (isWhole('quarter'))
    return say(ctx, 'period.quarter', { number: Math.ceil(from.slice(5, 7) / 3), year: from.slice(0, 4) });
  return isWhole('year') ? from.slice(0, 4) : say(ctx, 'period.between', dates);
}

export const stateName = (ctx, name) => ctx.t([`assistant:state.${name}`, `terms:method.${name}`]);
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

function conditionsOf(ctx, plan) {
  const subject = SUBJECTS[plan.subject];
  const isImplied = (name) => name === 'held' || plan.states.some((other) => subject.states[other].within === name);
  return [
    say(ctx, `subject.${plan.subject}`),
    ...plan.states.filter((name) => !isImplied(name)).map((name) => stateName(ctx, name)),
    ...plan.notStates.map((name) =>
      ctx.t([`assistant:notState.${name}`, 'assistant:not'], { state: stateName(ctx, name) }),
    ),
    ...plan.refs.map((ref) => refName(ctx, ref)),
    plan.search && say(ctx, 'mentioning', { text: plan.search }),
    ...plan.periods.map((period) => `${say(ctx, `dateName.${period.date}`)}: ${periodName(ctx, period)}`),
    subject.isFigure && plan.periods.length === 0 && say(ctx, 'period.all'),
    ...plan.thresholds.map((threshold) => thresholdName(ctx, subject, threshold)),
  ].filter(Boolean);
}

// How a question was read, as short phrases: the subject, each condition, and what the figure means.
export function readingOf(ctx, plan) {
  const [subject, { also }] = [SUBJECTS[plan.subject], plan];
  return [
    ...conditionsOf(ctx, plan),
    plan.groupBy && say(ctx, plan.without ? `without.${plan.groupBy}` : `by.${groupName(plan)}`),
    orderName(ctx, subject, plan),
    plan.measure &&
      plan.measure !== 'amount' &&
      !plan.without &&
      !subject.unsummed &&
      say(ctx, `measure.${plan.measure}`),
    subject.note && say(ctx, `note.${subject.note}`),
    subject.usualNote && keepsToUsual(subject, plan) && say(ctx, `note.${subject.usualNote}`),
    also && say(ctx, also.without ? 'alsoWithout' : 'also', { conditions: conditionsOf(ctx, also).join(', ') }),
  ].filter(Boolean);
}
