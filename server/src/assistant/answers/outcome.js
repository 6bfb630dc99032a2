import Big from 'big.js';
import { formatShortMonth } from '#domain/dates.js';
import { roundToMinor, sumOf } from '#domain/money.js';
import { whole } from '../query/calendar.js';
import { LISTED_GROUPS, subjectListing, TIME_GROUPS } from '../query/plan.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { formatValue, groupName, periodName, readingOf, refName, say, stateName } from './reading.js';

const FIELD_OF_UNIT = { money: 'amount', quantity: 'quantity', days: 'days', hours: 'hours', percent: 'percent' };
const ROWS_IN_SUMMARY = 12;
const DECIMALS = { quantity: 4, hours: 2 };

const tidy = (unit, value) =>
  unit === 'money' ? roundToMinor(Big(value)) : Number(Big(value).round(DECIMALS[unit] ?? 1)) + 0;

// A figure under the name that the API gives its kind, and as people read it.
export function figureOf(ctx, unit, exact) {
  if (exact == null) return {};
  const value = tidy(unit, exact);
  return { [FIELD_OF_UNIT[unit] ?? 'average']: value, figure: formatValue(ctx, unit, value) };
}

export const counted = (ctx, subject, count) => say(ctx, `counted.${subject}`, { count });

const unitOf = ({ subject, measure }) => SUBJECTS[subject].measures[measure]?.unit;

function axisLabelOf(ctx, { from, unit }) {
  if (unit === 'month') return formatShortMonth(from.slice(0, 7), ctx.language);
  return unit === 'day' || unit === 'week'
    ? String(Number(from.slice(8)))
    : periodName(ctx, whole(from, unit)).split(' ')[0];
}

function rowsOf(ctx, { plan, listing = plan, rows }) {
  const isCounting = plan.groupBy && !plan.without && (plan.countEach || plan.order?.by === 'count' || !plan.measure);
  return rows.map(({ type, id, label, detail, value, count, period, parts }) => {
    const own = figureOf(ctx, unitOf(listing), value);
    const tally = count === undefined ? undefined : counted(ctx, plan.subject, count);
    return {
      ...{ type, id, count, label: label ?? periodName(ctx, period) },
      ...own,
      ...(isCounting
        ? { figure: formatValue(ctx, undefined, count), detail: own.figure }
        : { detail: detail || tally }),
      size: isCounting ? count : value,
      shortLabel: period && axisLabelOf(ctx, period),
      parts: parts ? rowsOf(ctx, parts).filter((part) => part.size) : undefined,
    };
  });
}

// The one figure that a question asks for. Of a ranking, that is the figure of the rows that it names.
function valueOf({ plan, listing = plan, rows, sum, count, divisor }) {
  const subject = SUBJECTS[listing.subject];
  const measure = subject.measures[listing.measure];
  if (plan.ask === 'average' && !plan.limit)
    return divisor ? Big(plan.countEach ? count : sum).div(divisor) : undefined;
  if (!measure) return undefined;
  if (plan.limit === 1 || (rows.length === 1 && count === 1 && !plan.groupBy)) return rows[0]?.value;
  if (subject.unsummed || measure.unsummed || measure.averaged) return undefined;
  return plan.limit ? sumOf(rows, 'value') : sum;
}

const described = (ctx, plan, figure) =>
  ctx.t([`assistant:figure.${plan.measure}`, 'assistant:figure.amount'], { figure });

function titleOf(ctx, plan) {
  const title = ctx.t([`assistant:title.${plan.subject}.${plan.measure}`, `assistant:subject.${plan.subject}`]);
  return [
    title,
    ...plan.states.map((name) => stateName(ctx, name)),
    ...plan.refs.map((ref) => refName(ctx, ref)),
    ...plan.periods.map((it) => periodName(ctx, it)),
  ].join(', ');
}

function headlineOf(ctx, outcome, rows, { figure }, count) {
  const { plan, listing = plan, groupCount } = outcome;
  const subject = SUBJECTS[listing.subject];
  const withFigure = (text) => (figure ? `${text}, ${described(ctx, listing, figure)}.` : `${text}.`);
  const named = ({ label, figure: own, detail }) =>
    `${label}${own ? `: ${own}` : ''}${detail ? ` (${detail})` : ''}.`.replace(/\.\.$/, '.');
  const isNamedGroup = LISTED_GROUPS.includes(plan.groupBy) && !plan.without;

  if (plan.limit === 1 || (listing.refs.some(({ kind }) => kind === subject.lists) && count === 1)) {
    return rows.length ? rows.map(named).join(' ') : say(ctx, 'nothing');
  }
  if (plan.ask === 'average' && !plan.limit) {
    const title = say(ctx, subject.measures[plan.measure]?.averaged ? `title.${plan.measure}` : 'title.average');
    const basis =
      plan.groupBy && !plan.averageEach && !subject.measures[plan.measure]?.averaged
        ? say(ctx, `by.${groupName(plan)}`)
        : counted(ctx, plan.subject, outcome.count);
    return figure ? `${title}: ${figure} (${basis}).` : say(ctx, 'nothing');
  }
  if (isNamedGroup && groupCount > 0) {
    const groups = counted(ctx, subjectListing(plan), plan.limit ? rows.length : groupCount);
    return `${withFigure(groups)} ${say(ctx, 'first', { row: named(rows[0]) })}`;
  }
  if (isNamedGroup && subject.isFigure && rows.length === 0) return say(ctx, 'nothing');
  if (subject.isFigure) return `${titleOf(ctx, plan)}: ${figure}.`;
  const asksAllOwed = plan.states.join() === 'unpaid' && plan.periods.length + plan.thresholds.length === 0;
  if (outcome.count === 0) return say(ctx, asksAllOwed ? 'nothingOwed' : 'nothing');
  if (plan.subject === 'stockLevels') return `${titleOf(ctx, { ...plan, states: [] })}: ${figure}.`;
  if (plan.limit && !plan.groupBy && rows.length < count)
    return withFigure(say(ctx, 'someOf', { shown: rows.length, all: counted(ctx, plan.subject, count) }));
  return withFigure(counted(ctx, listing.subject, outcome.count));
}

// Whom and when an answer is about comes first, so that what was carried over is read before the figure.
function withSetting(ctx, { refs, periods }, headline) {
  const names = [...refs.map((ref) => refName(ctx, ref)), ...periods.map((period) => periodName(ctx, period))];
  const unsaid = names.filter((name) => !headline.includes(name));
  return unsaid.length ? `${unsaid.join(', ')}: ${headline}` : headline;
}

function seeAllOf(ctx, { plan }) {
  const list = !plan.without && SUBJECTS[plan.subject].seeAll?.(plan, ctx);
  if (!list) return undefined;
  const filters = Object.entries(list.filters).filter(([, value]) => value != null);
  return filters.length ? `${list.path}?${new URLSearchParams(filters)}` : list.path;
}

// The rows in words, where the headline only counts them.
function summaryOf({ plan }, rows, headline) {
  const areShown = plan.groupBy || !SUBJECTS[plan.subject].isFigure;
  const listed = (some) =>
    some.map(({ label, figure, parts }) =>
      [figure ? `${label}: ${figure}` : label, parts?.length && `(${listed(parts).join(', ')})`]
        .filter(Boolean)
        .join(' '),
    );
  if (plan.thenBy) return `${listed(rows.filter(({ parts }) => parts)).join('; ')}.`;
  if (!areShown || rows.every(({ label }) => headline.includes(label))) return undefined;
  if (!plan.groupBy && plan.ask !== 'list') return undefined;
  const named = listed(rows.slice(0, ROWS_IN_SUMMARY));
  return named.join('; ') + (rows.length > named.length ? '; …' : '.');
}

// Turns what a plan found into an answer.
export function presentOutcome(ctx, outcome) {
  const { plan, listing = plan, groupCount } = outcome;
  const rows = rowsOf(ctx, outcome);
  const isOverTime = TIME_GROUPS.includes(plan.groupBy);
  const countsGroups = LISTED_GROUPS.includes(plan.groupBy) && !plan.without && !plan.countEach;
  const allCount = SUBJECTS[listing.subject].isFigure ? undefined : outcome.count;
  const count = countsGroups ? groupCount : allCount;
  const total = figureOf(ctx, plan.ask === 'average' && plan.countEach ? undefined : unitOf(listing), valueOf(outcome));
  const { figure, ...amounts } = total;
  const isChart = (isOverTime && !plan.order) || plan.groupBy === 'age';
  const headline = withSetting(ctx, plan, headlineOf(ctx, outcome, rows, total, count));
  return {
    headline,
    summary: summaryOf(outcome, rows, headline),
    reading: readingOf(ctx, plan),
    figure: plan.ask === 'count' && !plan.limit ? formatValue(ctx, undefined, count) : figure,
    subjectParty: outcome.rows.length === 1 ? outcome.rows[0].party : undefined,
    view: !plan.groupBy || plan.without || plan.thenBy ? 'list' : isChart ? 'chart' : 'bars',
    seeAll: seeAllOf(ctx, outcome),
    result: { ...(!plan.measure && count === 1 && outcome.rows[0]?.facts), ...amounts, count, rows },
  };
}
