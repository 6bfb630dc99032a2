import { forbidden } from '#server/errors.js';
import { runAgeing, runGroups, runOverTime } from './groups.js';
import { areasOf, flawOf, mayViewAll, TIME_GROUPS } from './plan.js';
import { runRecords, runWithout } from './records.js';
import { SUBJECTS } from './subjects/index.js';

const MOST_BROKEN_DOWN = 12;

function run(ctx, plan) {
  if (plan.without) return runWithout(ctx, plan);
  const { shortcut = (_ctx, it, list) => list(it) } = SUBJECTS[plan.subject];
  if (!plan.groupBy) return shortcut(ctx, plan, (it) => runRecords(ctx, it));
  if (plan.groupBy === 'age') return runAgeing(ctx, plan);
  return TIME_GROUPS.includes(plan.groupBy) ? runOverTime(ctx, plan) : runGroups(ctx, plan);
}

function narrowedTo({ groupBy, thenBy, ...plan }, { key, period }) {
  const parts = { ...plan, groupBy: thenBy, order: undefined, limit: undefined, skip: undefined };
  parts.thresholds = plan.thresholds.filter((it) => !it.perGroup);
  if (!period) return { ...parts, refs: [...plan.refs, { kind: groupBy, id: key }] };
  const [{ date = Object.keys(SUBJECTS[plan.subject].dates)[0], from = period.from, to = period.to } = {}] =
    plan.periods;
  const within = { date, from: [from, period.from].sort()[1], to: [to, period.to].sort()[0] };
  return { ...parts, periods: [within, ...plan.periods.slice(1)] };
}

// The largest or latest groups, each with its `parts` by the second grouping.
async function brokenDown(ctx, plan, outcome) {
  const isSeries = TIME_GROUPS.includes(plan.groupBy) && !plan.order;
  const shown = isSeries ? outcome.rows.slice(-MOST_BROKEN_DOWN) : outcome.rows.slice(0, MOST_BROKEN_DOWN);
  const partsOf = (row) => shown.includes(row) && row.key !== null && run(ctx, narrowedTo(plan, row));
  return {
    ...outcome,
    rows: await Promise.all(outcome.rows.map(async (row) => ({ ...row, parts: await partsOf(row) }))),
  };
}

// Which clients a ranking picks is known only by running it.
const withKeys = async (ctx, also) =>
  also?.limit && !also.without ? { ...also, keys: (await run(ctx, also)).rows.map(({ key }) => key) } : also;

// The one way from a plan to data, for the planner and the model alike. It only reads.
export async function runPlan(ctx, given) {
  const flaw = flawOf(given);
  if (flaw) throw new Error(`A plan about ${given.subject} has unsound ${flaw}`);
  if (!mayViewAll(ctx, areasOf(given))) throw forbidden();
  const plan = { ...given, also: await withKeys(ctx, given.also) };
  const outcome = await run(ctx, plan);
  return plan.thenBy ? brokenDown(ctx, plan, outcome) : outcome;
}
