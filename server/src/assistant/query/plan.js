import { DIRECTORIES, mayView } from './directories.js';
import { SUBJECTS } from './subjects/index.js';

export const ASKS = ['list', 'count', 'sum', 'average'];
export const TIME_GROUPS = ['day', 'week', 'month', 'quarter', 'year'];

export const LISTED_GROUPS = ['client', 'item', 'employee'];
export const MOST_ROWS = 50;

// Who is listed when a plan asks for those that nothing matches.
export const subjectListing = ({ groupBy, subject }) => {
  if (groupBy === 'item' || groupBy === 'employee') return `${groupBy}s`;
  return SUBJECTS[subject].areas.join() === 'purchases' ? 'suppliers' : 'clients';
};

const impliedBy = (subject, states, key) => states.map((name) => subject.states[name]?.[key]).findLast(Boolean);

function defaultOrder(subject, states) {
  const [date] = Object.keys(subject.dates);
  return impliedBy(subject, states, 'order') ?? subject.order ?? { by: date, direction: 'desc' };
}

export const defaultMeasure = (subject, states) =>
  impliedBy(subject, states, 'measure') ?? (subject.unmeasured ? undefined : Object.keys(subject.measures)[0]);

// A plan with every part that was left out filled in.
export function planOf(parts) {
  const subject = SUBJECTS[parts.subject];
  const plan = { states: [], notStates: [], refs: [], periods: [], thresholds: [], ...parts };
  plan.measure ??= defaultMeasure(subject, plan.states);
  const measure = subject.measures[plan.measure];
  plan.states = [...new Set([...plan.states, measure?.state].filter(Boolean))];
  plan.ask = measure?.averaged ? 'average' : (plan.ask ?? (subject.isFigure ? 'sum' : 'list'));
  if (!plan.groupBy) plan.order ??= defaultOrder(subject, plan.states);
  return plan;
}

export const hasColumnFor = (subject, kind) => kind in subject.refs && typeof subject.refs[kind] !== 'function';

export function canGroup(subject, name) {
  if (TIME_GROUPS.includes(name))
    return Object.keys(subject.dates).length > 0 && (subject.timeGroups ?? TIME_GROUPS).includes(name);
  if (name === 'age') return 'overdue' in subject.states && 'balance' in subject.measures;
  return (
    Object.hasOwn(subject.groups, name) ||
    (Object.hasOwn(DIRECTORIES, name) && hasColumnFor(subject, name) && name !== subject.lists)
  );
}

// A second grouping is run for each group of the first, which takes a first whose groups a plan can be narrowed to.
export const canNarrowTo = (subject, name) =>
  TIME_GROUPS.includes(name) || (Object.hasOwn(subject.refs, name) && name !== 'currency');

const hasSoundThenBy = (subject, { groupBy, thenBy, without }) =>
  canNarrowTo(subject, groupBy) && canGroup(subject, thenBy) && thenBy !== groupBy && !without;

// The name of the first part of a plan that its subject does not have, or undefined when the plan is sound.
export function flawOf(plan) {
  const subject = SUBJECTS[plan.subject];
  const has = (table) => (name) => Object.hasOwn(subject[table], name);
  const isComparable = ({ measure, perGroup }) =>
    perGroup
      ? Boolean(plan.groupBy) && !TIME_GROUPS.includes(plan.groupBy) && ['count', plan.measure].includes(measure)
      : has('measures')(measure) || (measure === 'daysLate' && has('states')('overdue'));
  const by = plan.order?.by;
  const checks = {
    measure: plan.measure
      ? has('measures')(plan.measure)
      : plan.ask !== 'sum' && (plan.ask !== 'average' || plan.groupBy),
    ask: plan.ask !== 'average' || !subject.isFigure || plan.groupBy,
    states: [...plan.states, ...plan.notStates].every(has('states')),
    refs: plan.refs.every(({ kind }) => has('refs')(kind)),
    periods: plan.periods.every(
      ({ date }, at) => has('dates')(date) && plan.periods.findIndex((it) => it.date === date) === at,
    ),
    thresholds: plan.thresholds.every(isComparable),
    groupBy: !plan.groupBy || canGroup(subject, plan.groupBy),
    thenBy: !plan.thenBy || hasSoundThenBy(subject, plan),
    without: !plan.without || (LISTED_GROUPS.includes(plan.groupBy) && plan.ask !== 'average'),
    order:
      !by || has('measures')(by) || has('dates')(by) || (by === 'count' && Boolean(plan.groupBy) && !subject.isFigure),
    also:
      !plan.also ||
      ([subject, SUBJECTS[plan.also.subject]].every((it) => hasColumnFor(it, plan.also.groupBy)) &&
        (plan.also.limit || plan.also.thresholds.every((it) => !it.perGroup))),
    search: !plan.search || subject.searchable,
  };
  return Object.keys(checks).find((name) => !checks[name]);
}

// Every area whose data the answer to a plan would show.
export function areasOf(plan) {
  const subject = SUBJECTS[plan.subject];
  const measures = [plan.measure, plan.order?.by, ...plan.thresholds.map((it) => it.measure)];
  const directory = DIRECTORIES[plan.groupBy];
  return [
    ...subject.areas,
    ...measures.flatMap((name) => subject.measures[name]?.areas ?? []),
    ...[...plan.states, ...plan.notStates].flatMap((name) => subject.states[name]?.areas ?? []),
    ...plan.refs.flatMap((ref) => (ref.area ? [ref.area] : [])),
    ...(directory && (plan.without || !directory.onDocuments) ? [directory.area] : []),
    ...(plan.also ? areasOf(plan.also) : []),
    ...(plan.thenBy ? areasOf({ ...plan, groupBy: plan.thenBy, thenBy: undefined }) : []),
  ];
}

export const mayViewAll = (ctx, areas) => areas.every((area) => mayView(ctx, area));
