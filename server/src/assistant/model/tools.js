import { object, text } from '#domain/schemas/fields.js';
import { checkInput } from '#domain/validation.js';
import { inputSchemaOf } from '#server/pipeline/openapi.js';
import { areasAskedAbout, respond } from '../answers/respond.js';
import { meaningOfPlan, UnsoundPlan } from '../planner/given.js';
import { DIRECTORIES } from '../query/directories.js';
import { canGroup, mayViewAll, TIME_GROUPS } from '../query/plan.js';
import { planSchema } from '../query/schema.js';
import { SUBJECTS } from '../query/subjects/index.js';

// Tells the model what was wrong with a call, so that it can try again.
export class BadCall extends Error {}

const viewableSubjects = (ctx) => Object.keys(SUBJECTS).filter((name) => mayViewAll(ctx, SUBJECTS[name].areas));

function describe(name) {
  const subject = SUBJECTS[name];
  const groups = [...Object.keys({ ...DIRECTORIES, ...subject.groups }), 'age'].filter((it) => canGroup(subject, it));
  const parts = ['states', 'measures', 'dates', 'refs'].map((it) => [it, Object.keys(subject[it])]);
  const listed = [...parts, ['groupBy', [...new Set(groups)]]].filter(([, names]) => names.length);
  return `${name}${subject.isFigure ? ' (one figure)' : ''}: ${listed.map(([label, names]) => `${label} ${names.join(' ')}`).join('; ')}`;
}

const ABOUT_PLANS = `Finds, counts and adds up records. Money is in minor units, such as cents. A ref takes a name or an id.
A subject's first measure and date are its defaults. One with dates can be grouped by ${TIME_GROUPS.join(', ')}.
"daysLate" is a threshold's measure for overdue invoices. "without" lists the clients or items that have no match.
"thenBy" breaks each group of a time or a ref down again. "also" keeps to the clients of a second plan.
"beside" holds further plans to compare with. Subjects:`;

// Each tool is a plan: its arguments, and how they make one.
const TOOLS = {
  query: {
    input: planSchema,
    description: (ctx) => [ABOUT_PLANS, ...viewableSubjects(ctx).map(describe)].join('\n'),
    planOf: (plan) => plan,
  },
  client_brief: {
    input: object({ client: text().required() }),
    description: () => 'How one client or supplier stands, by name',
    planOf: ({ client }) => ({ subject: 'brief', refs: [{ kind: 'client', name: client }] }),
  },
};

// A model is told only of the subjects that this user may view.
export const toolsFor = (ctx) =>
  Object.entries(TOOLS).map(([name, { input, description }]) => ({
    name,
    description: description(ctx),
    inputSchema: JSON.parse(JSON.stringify(inputSchemaOf(input.describe()))),
  }));

const pathsIn = (value, path = '') =>
  Object.entries(typeof value === 'object' && value !== null ? value : {}).flatMap(([name, it]) => [
    path + name,
    ...pathsIn(it, `${path}${name}.`),
  ]);

// An argument that the tool does not have could change the answer, so it is refused instead of dropped.
function checked(schema, given) {
  const { value, problems } = checkInput(schema, given);
  const kept = new Set(pathsIn(value));
  const wrong = problems ? Object.keys(problems) : pathsIn(given).filter((path) => !kept.has(path));
  if (wrong.length) throw new BadCall(`Wrong or unknown arguments: ${wrong.join(', ').slice(0, 200)}`);
  return value;
}

// Runs a call as the asking user, and answers as the planner would have.
export async function runTool(ctx, name, given, chosenIds) {
  if (!Object.hasOwn(TOOLS, name)) throw new BadCall('There is no such tool');
  const said = Object.fromEntries(Object.entries(given ?? {}).filter(([, value]) => value !== null && value !== ''));
  const plan = TOOLS[name].planOf(checked(TOOLS[name].input, said));
  if (name === 'query' && !viewableSubjects(ctx).includes(plan.subject)) throw new BadCall('There is no such subject');
  const meaning = await meaningOfPlan(ctx, plan, chosenIds).catch((error) => {
    throw error instanceof UnsoundPlan ? new BadCall(`There is no such ${error.message} for that subject`) : error;
  });
  if (!mayViewAll(ctx, areasAskedAbout(meaning))) throw new BadCall('The user may not view this');
  return respond(ctx, meaning);
}
