import { choice, date, decimal, flag, integer, list, object, text } from '#domain/schemas/fields.js';
import { DIRECTORIES } from './directories.js';
import { ASKS, MOST_ROWS } from './plan.js';

const name = () => text(64);
const MOST_AMOUNT = 1e13;

const ref = object({
  kind: choice([
    ...Object.keys(DIRECTORIES),
    'manager',
    'tag',
    'place',
    'wording',
    'costs',
    'tax',
    'currency',
  ]).required(),
  id: text(),
  name: text(),
  excluded: flag(),
});

const threshold = object({
  measure: name().required(),
  op: choice(['>', '>=', '<', '<=', '=']).required(),
  value: decimal(-MOST_AMOUNT, MOST_AMOUNT).required(),
  perGroup: flag(),
});

const conditions = {
  subject: name().required(),
  ask: choice(ASKS),
  measure: name(),
  states: list(name(), 8),
  notStates: list(name(), 8),
  refs: list(ref, 8),
  periods: list(object({ date: name(), from: date(), to: date() }), 3),
  thresholds: list(threshold, 6),
  search: text(),
  groupBy: name(),
  without: flag(),
  order: object({ by: name().required(), direction: choice(['asc', 'desc']).required() }).default(undefined),
  limit: integer(1, MOST_ROWS),
  skip: integer(0, MOST_ROWS),
};

const queryFields = {
  ...conditions,
  thenBy: name(),
  ...{ countEach: flag(), countsGroups: flag(), averageEach: flag() },
  also: object(conditions).default(undefined),
};

// The one way to say what is asked: for suggestions and chips, the operator's model and MCP alike.
export const planSchema = object({
  ...queryFields,
  beside: list(object(queryFields), 5),
  joined: choice(['compared', 'listed', 'added', 'share']),
}).default(undefined);

const isSaid = (value) =>
  Array.isArray(value) ? value.length > 0 : value !== undefined && value !== null && value !== false;
const only = (names, record) => Object.fromEntries(names.map((it) => [it, record[it]]).filter(([, it]) => isSaid(it)));

// A plan as it is sent: without names, areas and defaults, which are looked up again when it comes back.
function written(plan) {
  return only(Object.keys(queryFields), {
    ...plan,
    refs: plan.refs?.map((it) => only(['kind', 'id', 'excluded'], it)),
    periods: plan.periods?.map((it) => only(['date', 'from', 'to'], it)),
    order: plan.order?.by && only(['by', 'direction'], plan.order),
    limit: plan.limit && Math.min(plan.limit, MOST_ROWS),
    also: plan.also && written(plan.also),
  });
}

export function writtenPlan({ plans: [first, ...others], joined }) {
  return { ...written(first), ...(others.length > 0 && { beside: others.map(written), joined }) };
}
