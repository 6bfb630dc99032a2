import { fromMajorText } from '#domain/money.js';
import { choice, date, decimal, flag, integer, list, object, text } from '#domain/schemas/fields.js';
import { checkInput } from '#domain/validation.js';
import { answerBrief } from '../answers/overviews.js';
import { answerPlan } from '../answers/queries.js';
import { recordsNamed } from '../planner/names.js';
import { areasOf, ASKS, canGroup, flawOf, mayViewAll, MOST_ROWS, planOf } from '../query/plan.js';
import { SUBJECTS } from '../query/subjects/index.js';

const GROUPS = ['client', 'item', 'month', 'quarter', 'year', 'status', 'warehouse', 'employee'];
const MOST_AMOUNT = 1e11;

// Tells the model what was wrong with a call, so that it can try again.
export class BadCall extends Error {}

// Ends the exchange: only the user can say which of several records is meant.
export class NeedsChoice extends Error {
  constructor(typed, matches) {
    super(typed);
    Object.assign(this, { typed, matches });
  }
}

const viewableSubjects = (ctx) => Object.keys(SUBJECTS).filter((name) => mayViewAll(ctx, SUBJECTS[name].areas));

const ARGUMENTS = {
  ask: [choice(ASKS), { enum: ASKS }],
  measure: [text()],
  states: [list(text(), 4), { type: 'array', items: { type: 'string' } }],
  client: [text(), { description: 'Name of a client or supplier' }],
  item: [text(), { description: 'Name of a product or service' }],
  from: [date(), { description: 'YYYY-MM-DD' }],
  to: [date(), { description: 'YYYY-MM-DD' }],
  date: [text(), { description: 'Which date from and to apply to' }],
  over: [decimal(0, MOST_AMOUNT), { type: 'number' }],
  under: [decimal(0, MOST_AMOUNT), { type: 'number' }],
  daysLateOver: [integer(0, 3650), { type: 'integer' }],
  groupBy: [choice(GROUPS), { enum: GROUPS }],
  without: [flag(), { type: 'boolean', description: 'With groupBy client or item: those that have no match' }],
  order: [choice(['largest', 'smallest', 'newest', 'oldest']), { enum: ['largest', 'smallest', 'newest', 'oldest'] }],
  limit: [integer(1, MOST_ROWS), { type: 'integer' }],
};

const mapValues = (table, map) => Object.fromEntries(Object.entries(table).map(([name, it]) => [name, map(it)]));
const tool = (name, description, properties, required) => ({
  type: 'function',
  function: { name, description, parameters: { type: 'object', properties, required } },
});

// The model is told only of the subjects that this user may view.
export function toolsFor(ctx) {
  const subjects = viewableSubjects(ctx);
  const describe = (name) => {
    const parts = ['states', 'measures', 'dates'].map((it) => [it, Object.keys(SUBJECTS[name][it]).join(' ')]);
    return `${name}: ${parts.flatMap(([label, names]) => (names ? `${label} ${names}` : [])).join('; ')}`;
  };
  const properties = mapValues(ARGUMENTS, ([, json]) => ({ type: 'string', ...json }));
  return [
    tool(
      'query',
      `Finds, counts and adds up records. Subjects:\n${subjects.map(describe).join('\n')}`,
      { subject: { type: 'string', enum: subjects }, ...properties },
      ['subject'],
    ),
    tool('client_brief', 'How one client or supplier stands', { client: { type: 'string' } }, ['client']),
  ];
}

// An argument that the tool does not have could change the answer, so it is refused instead of dropped.
function checked(fields, json) {
  let given;
  try {
    given = Object.entries(JSON.parse(json)).filter(([, value]) => value !== null && value !== '');
  } catch {
    throw new BadCall('The arguments are not a JSON object');
  }
  const { value, problems } = checkInput(object(fields), Object.fromEntries(given));
  const wrong = [
    ...Object.keys(problems ?? {}),
    ...given.map(([name]) => name).filter((it) => !Object.hasOwn(fields, it)),
  ];
  if (wrong.length) throw new BadCall(`Wrong or unknown arguments: ${wrong.join(', ').slice(0, 200)}`);
  return value;
}

async function named(ctx, kind, typed, chosenIds) {
  const matches = (await recordsNamed(ctx, typed)).filter((match) => match.kind === kind);
  const chosen = matches.find(({ id }) => chosenIds.includes(id));
  if (matches.length === 0) throw new BadCall(`No ${kind} has that name`);
  if (!chosen && (matches.length > 1 || matches[0].isAmongMany)) throw new NeedsChoice(typed, matches);
  return chosen ?? matches[0];
}

function planFrom(
  ctx,
  { client: _client, item: _item, from, to, date: dateName, over, under, daysLateOver, order, ...rest },
  refs,
) {
  const subject = SUBJECTS[rest.subject];
  const [firstDate] = Object.keys(subject.dates);
  const states = [...(rest.states ?? []), ...(daysLateOver === undefined ? [] : ['overdue'])];
  const periods = from || to ? [{ date: dateName ?? firstDate, from, to }] : [];
  const plan = planOf({ ...rest, states, refs, periods, countEach: rest.ask === 'count' });
  const isMoney = subject.measures[plan.measure]?.unit === 'money';
  const limit = (op, value) => ({
    ...{ measure: plan.measure, op, perGroup: Boolean(plan.groupBy) && !plan.without },
    value: isMoney ? fromMajorText(value.toFixed(4), ctx.workspace.currency) : value,
  });
  if (over !== undefined) plan.thresholds.push(limit('>', over));
  if (under !== undefined) plan.thresholds.push(limit('<', under));
  if (daysLateOver !== undefined) plan.thresholds.push({ measure: 'daysLate', op: '>', value: daysLateOver });
  const bySize = plan.groupBy && (plan.countEach || !plan.measure) ? 'count' : plan.measure;
  const by = ['newest', 'oldest'].includes(order) ? firstDate : bySize;
  if (order) plan.order = { by: by ?? 'nothing', direction: ['largest', 'newest'].includes(order) ? 'desc' : 'asc' };
  return plan;
}

async function query(ctx, json, chosenIds) {
  const given = checked(
    { subject: choice(viewableSubjects(ctx)).required(), ...mapValues(ARGUMENTS, ([it]) => it) },
    json,
  );
  const subject = SUBJECTS[given.subject];
  if (given.groupBy && !canGroup(subject, given.groupBy)) throw new BadCall('That subject has no such groupBy');
  if (subject.isFigure && !given.groupBy && (given.order || given.limit || given.ask === 'count')) {
    throw new BadCall('That subject is one figure. Use groupBy, or a subject that has records');
  }
  const refs = [];
  for (const kind of ['client', 'item'].filter((it) => given[it])) {
    const { id, name, area } = await named(ctx, kind, given[kind], chosenIds);
    refs.push({ kind, id, name, area });
  }
  const plan = planFrom(ctx, given, refs);
  if (flawOf(plan)) throw new BadCall(`That subject has no such ${flawOf(plan)}`);
  if (!mayViewAll(ctx, areasOf(plan))) throw new BadCall('The user may not view this');
  return { ...(await answerPlan(ctx, plan)), areas: areasOf(plan), plan };
}

async function brief(ctx, json, chosenIds) {
  const { client } = checked({ client: text().required() }, json);
  return answerBrief(ctx, { client: await named(ctx, 'client', client, chosenIds) });
}

// Runs one of the model's calls as the asking user, and answers as the planner would have.
export function runTool(ctx, { name, arguments: json } = {}, chosenIds = []) {
  if (name === 'query') return query(ctx, json, chosenIds);
  if (name === 'client_brief') return brief(ctx, json, chosenIds);
  throw new BadCall('There is no such tool');
}
