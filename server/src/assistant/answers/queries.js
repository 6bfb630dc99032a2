import { sumOf } from '#domain/money.js';
import { MOST_ROWS, planOf, TIME_GROUPS } from '../query/plan.js';
import { runPlan } from '../query/run.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { answerCashAhead } from './cashAhead.js';
import { counted, figureOf, presentOutcome } from './outcome.js';
import { formatValue, periodName, refName, say, stateName } from './reading.js';

// "Oak shelves sold" may ask how many or for how much, so the answer has both.
function isOfOneItem({ subject, measure, groupBy, ask, refs, thresholds }) {
  const { isFigure, measures } = SUBJECTS[subject];
  const isPlainSum = measure === 'net' && ask === 'sum' && !groupBy && thresholds.length === 0;
  return isFigure && 'qty' in measures && isPlainSum && refs.some(({ kind, excluded }) => kind === 'item' && !excluded);
}

// A sum in one foreign currency is also told in that currency.
async function withOwnCurrency(ctx, plan, answer) {
  const sumIn = async (id) => {
    const own = {
      ...plan,
      groupBy: undefined,
      thenBy: undefined,
      order: undefined,
      refs: [...plan.refs, { kind: 'currency', id }],
    };
    return { currency: id, amount: (await runPlan(ctx, { ...planOf(own), inOwnCurrency: true })).sum };
  };
  const told = ({ amount, currency }) => say(ctx, 'inOwnCurrency', { figure: ctx.money(amount, currency), currency });
  const isSum =
    SUBJECTS[plan.subject].measures[plan.measure]?.hasOwnCurrency &&
    plan.ask !== 'average' &&
    !plan.limit &&
    !plan.without;
  const codes =
    plan.groupBy === 'currency'
      ? answer.result.rows.map(({ label }) => label)
      : plan.refs.filter((it) => it.kind === 'currency' && !it.excluded).map(({ id }) => id);
  const foreign = codes.filter((code) => code !== ctx.workspace.currency);
  if (!isSum || foreign.length === 0 || !answer.result.amount || plan.thresholds.some((it) => it.perGroup))
    return answer;
  const inCurrencies = await Promise.all(foreign.map(sumIn));
  return {
    ...answer,
    headline: [answer.headline, ...inCurrencies.map(told)].join(' '),
    result: { ...answer.result, inCurrencies },
  };
}

export async function answerPlan(ctx, plan) {
  if (plan.subject === 'cashAhead') return answerCashAhead(ctx, plan);
  const answer = await withOwnCurrency(ctx, plan, presentOutcome(ctx, await runPlan(ctx, plan)));
  if (!isOfOneItem(plan)) return answer;
  const { quantity, figure } = figureOf(ctx, 'quantity', (await runPlan(ctx, { ...plan, measure: 'qty' })).sum ?? 0);
  return {
    ...answer,
    headline: `${answer.headline} ${say(ctx, 'quantityBeside', { figure })}`,
    result: { ...answer.result, quantity },
  };
}

function labelOf(ctx, plan, varies, plans) {
  const isOwn = (key) => (value) => !plans.every((other) => JSON.stringify(other[key]).includes(JSON.stringify(value)));
  const states = plan.states.filter(isOwn('states')).map((name) => stateName(ctx, name));
  if (varies === 'period') return periodName(ctx, plan.periods[0]);
  if (varies === 'name')
    return plan.refs
      .filter(isOwn('refs'))
      .map((ref) => refName(ctx, ref))
      .join(', ');
  return [say(ctx, `subject.${plan.subject}`), ...states].join(', ');
}

// One line of an answer that has several.
export function rowOfPart(label, { figure, result: { amount, count, quantity }, seeAll }) {
  return { label, figure: figure ?? String(count), amount, count, quantity, href: seeAll };
}

function differenceOf(ctx, [first, second], unit) {
  const change = first.size - second.size;
  if (change === 0) return say(ctx, 'compared.same');
  const share = second.size > 0 && formatValue(ctx, 'percent', (100 * Math.abs(change)) / second.size);
  const by = formatValue(ctx, unit, Math.abs(change)) + (share ? ` (${share})` : '');
  return say(ctx, change > 0 ? 'compared.higher' : 'compared.lower', { first: first.label, second: second.label, by });
}

// What part of the whole a narrower plan makes up, by count or by amount.
function shareOf(ctx, [part, whole], plan) {
  const field = plan.ask === 'count' ? 'count' : 'amount';
  if (!(whole.result[field] > 0)) return whole;
  const { percent, figure } = figureOf(ctx, 'percent', (100 * (part.result[field] ?? 0)) / whole.result[field]);
  const [some, all] =
    field === 'count'
      ? [part.figure, counted(ctx, plan.subject, whole.result.count)]
      : [part.figure ?? ctx.money(0), whole.figure];
  return { ...part, headline: say(ctx, 'share', { figure, some, all }), figure, result: { ...part.result, percent } };
}

// Two periods of one breakdown: each client or item, with its figure in the other period beneath.
function rowsBeside([own, other], [{ groupBy, limit }], otherLabel) {
  if (!groupBy || limit || TIME_GROUPS.includes(groupBy) || other.result.rows.length === MOST_ROWS) return undefined;
  const matchIn = ({ result }, row) => result.rows.find(({ id, label }) => id === row.id && label === row.label);
  const gone = other.result.rows.filter((row) => own.result.rows.length < MOST_ROWS && !matchIn(own, row));
  return [...own.result.rows, ...gone.map(({ type, id, label }) => ({ type, id, label, figure: '–' }))].map((row) => ({
    ...row,
    detail: `${otherLabel}: ${matchIn(other, row)?.figure ?? '–'}`,
  }));
}

// The answer to one plan, or to several that are compared, added up or just set side by side.
export async function answerPlans(ctx, { plans, joined, varies, asksDifference }) {
  const parts = await Promise.all(plans.map((plan) => answerPlan(ctx, plan)));
  if (parts.length === 1) return parts[0];
  if (joined === 'share') return shareOf(ctx, parts, plans[1]);

  const fields = parts.map(
    ({ result }, at) => (plans[at].ask !== 'count' && ['amount', 'quantity'].find((it) => it in result)) || 'count',
  );
  const field = fields.every((it) => it === fields[0]) && fields[0];
  const unit = { amount: 'money', quantity: 'quantity' }[field];
  const rows = parts.map((part, at) => ({
    ...rowOfPart(labelOf(ctx, plans[at], varies, plans), part),
    detail: SUBJECTS[plans[at].subject].isFigure && !plans[at].limit ? undefined : part.headline,
    size: field ? part.result[field] : undefined,
  }));
  const adds =
    joined === 'added' && field && plans.every(({ ask, limit, groupBy }) => ask !== 'average' && !limit && !groupBy);
  const whole = (name) => (rows.every((row) => row[name] !== undefined) ? sumOf(rows, name) : undefined);
  const { amount, count, quantity } = adds
    ? { amount: whole('amount'), count: whole('count'), quantity: whole('quantity') }
    : rows[0];
  const together = adds && figureOf(ctx, unit, whole(field)).figure;
  const isPair = joined === 'compared' && rows.length === 2 && field && rows.every((row) => row.size !== undefined);
  const beside = isPair && varies === 'period' && rowsBeside(parts, plans, rows[1].label);
  return {
    headline: [
      ...rows.map((row) => `${row.label}: ${row.detail && plans[0].limit ? row.detail : `${row.figure}.`}`),
      together && say(ctx, 'together', { figure: together }),
      isPair && differenceOf(ctx, rows, unit),
    ]
      .filter(Boolean)
      .join(' '),
    reading: [...new Set(parts.flatMap((part) => part.reading))],
    figure: together || undefined,
    view: field && !beside ? 'bars' : 'list',
    links: parts.flatMap((part) => part.result.rows.slice(0, 5)),
    result:
      isPair && asksDifference
        ? { [field]: Math.abs(rows[0].size - rows[1].size), rows }
        : { amount, count, quantity, rows: beside || rows },
  };
}
