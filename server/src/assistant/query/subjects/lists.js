import { addDays } from '#domain/dates.js';

// "See all" opens one of the app's own lists, as { path, filters }. It is offered only where the list's filters say
// all that the plan does.
const hasOnly = (plan, kinds) =>
  ['states', 'notStates', 'refs', 'periods', 'thresholds'].every((it) => kinds.includes(it) || plan[it].length === 0) &&
  plan.refs.every(({ kind, excluded }) => kind === 'client' && !excluded) &&
  !plan.search &&
  !plan.also;

// `byState` gives the filters for no state (`all`), and for each single state that the list knows.
export const listWith = (path, byState) => (plan) => {
  const filters = hasOnly(plan, ['states']) && plan.states.length <= 1 && byState[plan.states[0] ?? 'all'];
  return filters && { path, filters };
};

// A list that is narrowed by one client and one period.
export function plainList(path, plan, filters) {
  const [{ id: partyId } = {}, { from, to } = {}] = [plan.refs[0], plan.periods[0]];
  return hasOnly(plan, ['refs', 'periods']) && { path, filters: { ...filters, partyId, from, to } };
}

const DAYS_LATE = { '>': ['dueTo', -1], '>=': ['dueTo', 0], '<': ['dueFrom', 1], '<=': ['dueFrom', 0] };

export function documentList(type, plan, statuses, today) {
  const states = plan.states.filter((name) => name !== 'unpaid' || !plan.states.includes('overdue'));
  const period = (...names) => plan.periods.find(({ date }) => names.includes(date));
  const [issued, due] = [period('issued'), period('due', 'expires')];
  const fits =
    hasOnly(plan, ['states', 'refs', 'periods', 'thresholds']) &&
    states.length <= 1 &&
    states.every((name) => statuses.includes(name)) &&
    plan.periods.every((it) => it === issued || it === due) &&
    plan.thresholds.every(({ measure, op }) => measure === 'daysLate' && op in DAYS_LATE && !due);
  if (!fits) return null;
  const late = plan.thresholds.map(({ op, value }) => [DAYS_LATE[op][0], addDays(today, DAYS_LATE[op][1] - value)]);
  const dates = { from: issued?.from, to: issued?.to, dueFrom: due?.from, dueTo: due?.to, ...Object.fromEntries(late) };
  return { path: '/documents', filters: { type, status: states[0], partyId: plan.refs[0]?.id, ...dates } };
}
