import { forbidden } from '#server/errors.js';
import { runAgeing, runGroups, runOverTime } from './groups.js';
import { areasOf, flawOf, mayViewAll, TIME_GROUPS } from './plan.js';
import { runRecords, runWithout } from './records.js';

// The one way from a plan to data, for the planner and the model alike. It only reads.
export function runPlan(ctx, plan) {
  const flaw = flawOf(plan);
  if (flaw) throw new Error(`A plan about ${plan.subject} has unsound ${flaw}`);
  if (!mayViewAll(ctx, areasOf(plan))) throw forbidden();
  if (plan.without) return runWithout(ctx, plan);
  if (!plan.groupBy) return runRecords(ctx, plan);
  if (plan.groupBy === 'age') return runAgeing(ctx, plan);
  return TIME_GROUPS.includes(plan.groupBy) ? runOverTime(ctx, plan) : runGroups(ctx, plan);
}
