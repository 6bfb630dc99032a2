import { whole } from '../query/calendar.js';
import { areasOf, canGroup, flawOf, mayViewAll, planOf } from '../query/plan.js';
import { writtenPlan } from '../query/schema.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { groupName, partsOf, periodName, say, stateName } from './reading.js';

const GROUPS = ['month', 'quarter', 'year', 'client', 'item', 'age', 'status', 'method', 'category', 'user', 'kind'];
const NEIGHBOURS = [
  [
    'revenue',
    'collected',
    'expenses',
    'paidOut',
    'profit',
    'invoices',
    'bills',
    'payments',
    'proposals',
    'creditNotes',
  ],
  ['interactions', 'followUps', 'inquiries', 'tickets'],
];
const UNRANKED = { order: undefined, limit: undefined, skip: undefined };
const UNGROUPED = {
  ...UNRANKED,
  groupBy: undefined,
  thenBy: undefined,
  without: false,
  also: undefined,
  countsGroups: false,
};

function subjectsBeside(ctx, plan) {
  const names = NEIGHBOURS.find((it) => it.includes(plan.subject)) ?? [SUBJECTS[plan.subject].words.twin];
  return names.filter(Boolean).map((subject) => {
    const [date] = Object.keys(SUBJECTS[subject].dates);
    const periods = plan.periods.slice(0, 1).map((it) => ({ ...it, date }));
    return [say(ctx, `subject.${subject}`), { subject, refs: plan.refs, periods, groupBy: plan.groupBy }];
  });
}

function periodsFor(ctx, plan, at) {
  const { dates } = SUBJECTS[plan.subject];
  const date = plan.periods[at]?.date ?? Object.keys(dates)[0];
  const offsets = dates[date]?.looksAhead ? [0, 1, -1] : [0, -1];
  return ['month', 'quarter', 'year']
    .flatMap((unit) => offsets.map((offset) => whole(ctx.today, unit, offset)))
    .map((period) => [
      periodName(ctx, period),
      { ...plan, periods: plan.periods.toSpliced(at, 1, { ...period, date }) },
    ]);
}

const withStates = (plan, states) => ({ ...plan, states, measure: undefined, ...(!plan.limit && UNRANKED) });

function statesBeside(ctx, plan, name) {
  const { states } = SUBJECTS[plan.subject];
  const others = plan.states.filter((it) => it !== name && it !== states[name].within);
  return Object.keys(states)
    .filter((it) => states[it].family && states[it].family === states[name].family)
    .map((it) => [stateName(ctx, it), withStates(plan, [...others, it])]);
}

const groupsFor = (ctx, plan) =>
  GROUPS.filter((groupBy) => canGroup(SUBJECTS[plan.subject], groupBy)).map((groupBy) => [
    say(ctx, `by.${groupName({ ...plan, groupBy })}`),
    { ...plan, ...UNGROUPED, groupBy, thresholds: plan.thresholds.filter((it) => !it.perGroup) },
  ]);

// For each kind of chip: the plan without it, and what it can be changed to.
function editsOf(ctx, plan, { part, at, name }) {
  const dropped = () => ({ ...plan, [part]: plan[part].toSpliced(at, 1) });
  const edits = {
    subject: () => [undefined, subjectsBeside(ctx, plan)],
    states: () => [
      withStates(
        plan,
        plan.states.filter((it) => it !== name),
      ),
      statesBeside(ctx, plan, name),
    ],
    periods: () => [plan.periods[at] && dropped(), periodsFor(ctx, plan, at)],
    groupBy: () => [plan.groupBy && { ...plan, ...UNGROUPED, ask: undefined }, groupsFor(ctx, plan)],
    thenBy: () => [{ ...plan, thenBy: undefined }],
    limit: () => [{ ...plan, ...UNRANKED }],
    search: () => [{ ...plan, search: undefined }],
    also: () => [{ ...plan, also: undefined }],
  };
  return edits[part]?.() ?? [dropped()];
}

// The reading of a plan as { kind, label, without, options }. Each edit is a whole plan that the role may run.
export function chipsOf(ctx, plan) {
  const sendable = (parts) => {
    const edited = parts && planOf(parts);
    return edited && !flawOf(edited) && mayViewAll(ctx, areasOf(edited)) ? writtenPlan({ plans: [edited] }) : undefined;
  };
  const parts = partsOf(ctx, plan);
  const offered = [
    !parts.some(({ part }) => part === 'periods') && {
      part: 'periods',
      at: 0,
      label: say(ctx, 'chip.period'),
      isUnset: true,
    },
    !plan.groupBy && { part: 'groupBy', label: say(ctx, 'chip.group'), isUnset: true },
  ];
  return [...parts, ...offered.filter(Boolean)]
    .map((chip) => {
      const [without, options = []] = editsOf(ctx, plan, chip);
      const others = options.map(([label, edited]) => ({ label, plan: sendable(edited) }));
      return {
        ...{ kind: chip.part, label: chip.label, isUnset: chip.isUnset, without: sendable(without) },
        options: others.filter((it) => it.plan && !chip.label.endsWith(it.label)),
      };
    })
    .filter((chip) => !chip.isUnset || chip.options.length > 0);
}
