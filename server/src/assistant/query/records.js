import { sql } from 'kysely';
import { sumOf } from '#domain/money.js';
import { keysOf, rowsOf, sourceFor } from './filters.js';
import { MOST_ROWS, planOf, subjectListing } from './plan.js';
import { SUBJECTS } from './subjects/index.js';

const ROWS_UNDER_A_FIGURE = 5;
const MOST_TIED = 5;

// Rows that tie with a single winner are shown with it, as none of them comes first. The second biggest skips one.
export const limitFor = ({ limit = MOST_ROWS, skip = 0 }) =>
  limit === 1 ? skip + MOST_TIED : Math.min(limit, MOST_ROWS);
export const withoutRunnersUp = ({ limit, skip = 0 }, rows, rankOf) =>
  limit === 1 ? rows.filter((row) => rows[skip] && rankOf(row) === rankOf(rows[skip])) : rows;

const totalsIn = (ctx, plan, source, over = sql``) => [
  sql`count(*) ${over}`.as('count'),
  ...(plan.measure ? [sql`coalesce(sum(${source.measures[plan.measure].of(ctx, plan)}) ${over}, 0)`.as('sum')] : []),
];

async function listed(ctx, plan, query, { most = limitFor(plan), tieBreak } = {}) {
  const subject = SUBJECTS[plan.subject];
  const { by, column, direction } = plan.order;
  const ranking = subject.measures[by]?.of(ctx, plan);
  const rows = await query
    .select(subject.row.columns)
    .$if(Boolean(plan.measure), (it) => it.select(subject.measures[plan.measure].of(ctx, plan).as('value')))
    .$if(Boolean(subject.isDerived), (it) => it.select(totalsIn(ctx, plan, subject, sql`over ()`)))
    .$if(Boolean(ranking), (it) => it.select(ranking.as('ranking')))
    .$if(by in subject.dates, (it) => it.where(subject.dates[by].column, 'is not', null))
    .orderBy(ranking ?? column ?? subject.dates[by].column, direction)
    .orderBy(
      tieBreak ?? subject.row.columns.find((it) => typeof it === 'string' && /(^|\.)id$/.test(it)) ?? 'id',
      direction,
    )
    .limit(sql.lit(most))
    .execute();
  const dateName = plan.periods[0]?.date ?? by;
  return withoutRunnersUp(plan, rows, (row) => row.ranking ?? row).map((row) => ({
    ...subject.row.present(ctx, row, dateName),
    value: row.value,
    totals: subject.isDerived && { sum: row.sum, count: row.count },
  }));
}

// A figure is shown with the latest records behind it.
function recordsBehind(ctx, plan) {
  const subject = SUBJECTS[plan.subject];
  // Finding the latest lines of a whole kind of item would read every one of them.
  if ((!subject.row && !subject.records) || ('item' in subject.refs && plan.refs.length === 0)) return [];
  const shown = subject.row ? plan : planOf({ ...plan, subject: subject.records, order: undefined });
  return listed(ctx, shown, rowsOf(ctx, shown), { most: plan.limit ?? ROWS_UNDER_A_FIGURE });
}

// A figure that only a report can work out, as rows of { key: date, sum }.
export const reportedRows = (ctx, plan) => SUBJECTS[plan.subject].reported?.[plan.measure]?.(ctx, plan.periods[0]);

// Sums and counts are taken over every match, however few rows are listed.
export async function runRecords(ctx, plan, query) {
  const { isFigure, isDerived } = SUBJECTS[plan.subject];
  const reported = await reportedRows(ctx, plan);
  if (reported) return { plan, rows: [], sum: sumOf(reported, 'sum') };
  const source = sourceFor(plan);
  const ranked = source.hasEveryRow && plan.order.by === plan.measure ? source : undefined;
  const [totals, rows] = await Promise.all([
    !isDerived && (query ?? rowsOf(ctx, plan, source)).select(totalsIn(ctx, plan, source)).executeTakeFirst(),
    isFigure ? recordsBehind(ctx, plan) : listed(ctx, plan, query ?? rowsOf(ctx, plan, ranked), ranked),
  ]);
  // Rows that are slow to derive bring their totals with them.
  const { sum = 0, count = 0 } = totals || rows[0]?.totals || {};
  return { plan, rows, sum, count: isFigure ? undefined : count, divisor: count };
}

// The clients or items that nothing in the plan matches.
export async function runWithout(ctx, plan) {
  const subject = subjectListing(plan);
  // "Products that have not sold" are no services, and "retail clients with no invoices" are all tagged so.
  const listing = planOf({
    subject,
    states: plan.states.filter((name) => name in SUBJECTS[subject].states),
    refs: plan.refs.filter(({ kind }) => kind in SUBJECTS[subject].refs),
  });
  const query = rowsOf(ctx, listing).where('id', 'not in', keysOf(ctx, plan));
  return { ...(await runRecords(ctx, listing, query)), plan, listing };
}
