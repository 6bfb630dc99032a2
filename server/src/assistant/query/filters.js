import { expressionBuilder, sql } from 'kysely';
import { addDays } from '#domain/dates.js';
import { matching } from '#server/db/queries.js';
import { startOfDay } from '#domain/zonedDays.js';
import { hasColumnFor, TIME_GROUPS } from './plan.js';
import { completed, SUBJECTS } from './subjects/index.js';

const MIRRORED = { '>': '<', '>=': '<=', '<': '>', '<=': '>=', '=': '=' };

export const columnOf = (value) => (typeof value === 'string' ? sql.ref(value) : value);

export const compare = (left, op, right) => expressionBuilder()(left, op, right);

// A row whose column is empty is not "equal", so it belongs to the opposite.
const not = (condition) => sql`not coalesce(${condition}, false)`;

function ofPeriod(ctx, { column, isInstant, since }, { from, to }) {
  const edge = (date) => (isInstant ? startOfDay(date, ctx.workspace.timeZone) : date);
  return [
    from && (since?.(ctx, { from, to }) ?? sql`${sql.ref(column)} >= ${edge(from)}`),
    to && sql`${sql.ref(column)} < ${edge(addDays(to, 1))}`,
  ];
}

function ofRef(ctx, ref, { id, excluded }) {
  const condition = typeof ref === 'function' ? ref(ctx, id) : sql`${columnOf(ref)} = ${id}`;
  return excluded ? not(condition) : condition;
}

const ofThreshold = (ctx, source, { measure, op, value }) =>
  measure === 'daysLate'
    ? compare(sql`"dueDate"`, MIRRORED[op], addDays(ctx.today, -value))
    : compare(source.measures[measure].of(ctx), op, sql.lit(value));

// The clients or items that a plan's rows belong to. One who only got a credit note has not bought anything.
export function keysOf(ctx, plan) {
  const { refs, states, withoutReturns } = SUBJECTS[plan.subject];
  const conditions = [plan.states, plan.notStates, plan.refs, plan.periods, plan.thresholds].flat();
  const shortcut =
    plan.groupBy === 'client' && conditions.length === 1 && !plan.also && states[plan.states[0]]?.clients;
  if (shortcut) return shortcut(ctx);
  const key = columnOf(refs[plan.groupBy]);
  return rowsOf(ctx, plan)
    .select(key.as('key'))
    .where(sql`${key} is not null`)
    .$if(Boolean(withoutReturns), (it) => it.where(withoutReturns));
}

// `also` is a second plan about the same clients, which they must match too.
// One that ranks them or sets them a limit has been run already, and brings its `keys`.
const ofAlso = (ctx, source, also) =>
  sql`${columnOf(source.refs[also.groupBy])} ${sql.raw(also.without ? 'not in' : 'in')} ${also.keys ? sql`(${sql.join(['', ...also.keys])})` : keysOf(ctx, also)}`;

export const keepsToUsual = (subject, plan) => !plan.states.some((name) => subject.states[name].alone);

// The rows that a plan is about, with nothing selected yet.
export function rowsOf(ctx, plan, source = SUBJECTS[plan.subject]) {
  const conditions = [
    keepsToUsual(source, plan) && source.usual,
    ...plan.states.map((name) => source.states[name].where(ctx)),
    ...plan.notStates.map((name) => not(source.states[name].where(ctx))),
    ...plan.refs.map((ref) => ofRef(ctx, source.refs[ref.kind], ref)),
    ...(source.readsPeriod ? [] : plan.periods.flatMap((period) => ofPeriod(ctx, source.dates[period.date], period))),
    ...plan.thresholds.filter((it) => !it.perGroup).map((it) => ofThreshold(ctx, source, it)),
    plan.also && ofAlso(ctx, source, plan.also),
  ];
  const query = conditions.filter(Boolean).reduce((it, where) => it.where(sql`(${where})`), source.from(ctx, plan));
  return matching(query, plan.search);
}

function covers(source, plan) {
  if (source.hasEveryRow) return source.fits(plan);
  const needsRows =
    [...plan.states, ...plan.notStates].some((name) => !(name in source.states)) ||
    (plan.order?.by in SUBJECTS[plan.subject].dates && Boolean(plan.groupBy)) ||
    plan.order?.by === 'count' ||
    plan.thresholds.some((it) => !it.perGroup || it.measure === 'count') ||
    (plan.ask === 'average' && !plan.groupBy) ||
    plan.without ||
    plan.also;
  const hasDates = Object.keys(source.dates).length > 0;
  return (
    !needsRows &&
    (source.fits?.(plan) ?? true) &&
    plan.measure in source.measures &&
    plan.refs.every(({ kind }) => kind in source.refs) &&
    (plan.periods.length === 0 || hasDates || source.readsPeriod) &&
    (!plan.groupBy ||
      (TIME_GROUPS.includes(plan.groupBy)
        ? hasDates
        : plan.groupBy in source.groups || hasColumnFor(source, plan.groupBy)))
  );
}

// Stored totals that can answer the plan, or else the subject's own rows.
export function sourceFor(plan) {
  const subject = SUBJECTS[plan.subject];
  return subject.stored.map(completed).find((source) => covers(source, plan)) ?? subject;
}
