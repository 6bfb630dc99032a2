import { sql } from 'kysely';
import { daysBetween, todayIn } from '#domain/dates.js';
import { AGEING_BANDS } from '#domain/figures.js';
import { sumOf } from '#domain/money.js';
import { moved, startOf, whole } from './calendar.js';
import { DIRECTORIES, mayView, namedRows } from './directories.js';
import { columnOf, compare, rowsOf, sourceFor } from './filters.js';
import { MOST_ROWS } from './plan.js';
import { limitFor, reportedRows, withoutRunnersUp } from './records.js';
import { SUBJECTS } from './subjects/index.js';

// Enough for a year by day. A longer span keeps only the buckets that hold something.
const MOST_EMPTY_BUCKETS = 400;

function groupedBy(ctx, plan, key, keepsBlank) {
  const source = sourceFor(plan);
  const measure = source.measures[plan.measure];
  const sum = measure ? sql`sum(${measure.of(ctx, plan)})` : sql`count(*)`;
  return rowsOf(ctx, plan, source)
    .select([key.as('key'), sum.as('sum'), sql`count(*)`.as('count')])
    .$if(!keepsBlank, (it) => it.where(sql`${key} is not null`))
    .groupBy(key);
}

const isAveraged = (plan) => SUBJECTS[plan.subject].measures[plan.measure]?.averaged || plan.averageEach;
const byCount = (plan) => !plan.measure || (plan.order ? plan.order.by === 'count' : plan.countEach);

async function labelled(ctx, plan, groups) {
  const blank = ctx.t('assistant:other');
  const declared = SUBJECTS[plan.subject].groups[plan.groupBy];
  const nameOf = (await declared?.namer?.(ctx)) ?? ((key) => declared.label(ctx, key));
  if (declared) return groups.map((it) => ({ ...it, label: it.key === null ? blank : nameOf(it.key) }));
  const directory = DIRECTORIES[plan.groupBy];
  const ids = groups.map((group) => group.key).filter(Boolean);
  const named = ids.length ? await namedRows(ctx, directory).where('id', 'in', ids).execute() : [];
  const opens = directory.link && mayView(ctx, directory.area);
  return groups.map((group) => {
    const record = named.find(({ id }) => id === group.key);
    return {
      ...group,
      ...(opens && record && { type: directory.link, id: record.id }),
      label: record?.name ?? group.key ?? blank,
    };
  });
}

// Groups by client, item, status and the like, largest first. The totals cover every group, listed or not.
export async function runGroups(ctx, plan) {
  const [subject, source] = [SUBJECTS[plan.subject], sourceFor(plan)];
  const key = columnOf(
    source.groups[plan.groupBy]?.column ?? source.groupKeys[plan.groupBy] ?? source.refs[plan.groupBy],
  );
  const { by, direction = 'desc' } = plan.order ?? {};
  const date = subject.dates[by];
  // A plain breakdown must add up, so it keeps the rows that belong to nobody. A ranking or a count leaves them out.
  const isBreakdown = !plan.order && !plan.countsGroups && plan.thresholds.every((it) => !it.perGroup);
  const grouped = groupedBy(ctx, plan, key, isBreakdown).$if(Boolean(date), (it) =>
    it.select(sql`${sql.raw(direction === 'asc' ? 'min' : 'max')}(${sql.ref(date.column)})`.as('dated')),
  );
  const value = isAveraged(plan) ? sql`1.0 * sum / count` : sql`sum`;
  const ranking = date ? sql`dated` : byCount(plan) ? sql`count` : value;
  const groups = await plan.thresholds
    .filter((it) => it.perGroup)
    .reduce(
      (it, { measure, op, value: edge }) =>
        it.where(compare(measure === 'count' ? sql`count` : value, op, sql.lit(edge))),
      ctx.db.selectFromQuery(grouped, 'grouped'),
    )
    .$if(Boolean(subject.isFigure), (it) => it.where('sum', plan.countsGroups ? '>' : '<>', 0))
    .select(['key', 'count', value.as('value'), ranking.as('ranking')])
    .select([
      sql`count(key) over ()`.as('groups'),
      sql`sum(sum) over ()`.as('allSum'),
      sql`sum(count) over ()`.as('allCount'),
    ])
    .orderBy(sql`key is null`)
    .orderBy('ranking', direction)
    .orderBy('key')
    .limit(sql.lit(limitFor(plan)))
    .execute();
  const [{ groups: groupCount = 0, allSum = 0, allCount = 0 } = {}] = groups;
  const shown = withoutRunnersUp(plan, groups, (group) => group.ranking);
  const rows = (await labelled(ctx, plan, shown)).map(({ type, id, key: group, label, value: own, count }) => ({
    ...{ type, id, label, key: group },
    value: plan.measure ? own : undefined,
    count: subject.isFigure ? undefined : count,
  }));
  return { plan, rows, groupCount, sum: allSum, count: allCount, divisor: isAveraged(plan) ? allCount : groupCount };
}

function addUp(buckets, rows, bucketOf) {
  for (const { key, sum, count } of rows) {
    const name = bucketOf(key);
    const bucket = buckets.get(name) ?? { sum: 0, count: 0 };
    buckets.set(name, { sum: bucket.sum + sum, count: bucket.count + count });
  }
  return [...buckets].map(([key, bucket]) => ({ key, ...bucket }));
}

function outcomeOf(plan, buckets, shown = buckets) {
  const { isFigure } = SUBJECTS[plan.subject];
  const [sum, count] = [sumOf(buckets, 'sum'), sumOf(buckets, 'count')];
  const valueOf = (bucket) => (isAveraged(plan) ? bucket.sum / (bucket.count || 1) : bucket.sum);
  const rows = shown.map((bucket) => ({
    ...bucket,
    value: plan.measure ? valueOf(bucket) : undefined,
    count: isFigure ? undefined : bucket.count,
  }));
  return { plan, rows, sum, count, groupCount: buckets.length, divisor: isAveraged(plan) ? count : buckets.length };
}

// Every bucket of the period up to today, so that a quiet month shows as zero and counts toward an average.
function emptyBuckets(ctx, plan, days) {
  const { from = days[0], to = ctx.today } = plan.periods[0] ?? {};
  const last = [to < ctx.today ? to : ctx.today, days.at(-1) ?? ''].sort().at(-1);
  const buckets = new Map();
  for (let start = from && startOf(from, plan.groupBy); start <= last; start = moved(start, plan.groupBy, 1)) {
    if (buckets.size === MOST_EMPTY_BUCKETS) return new Map();
    buckets.set(start, { sum: 0, count: 0 });
  }
  return buckets;
}

export async function runOverTime(ctx, plan) {
  const { dates } = sourceFor(plan);
  const { column, isInstant } = dates[plan.periods[0]?.date] ?? Object.values(dates)[0];
  const key = isInstant ? sql`substr(${sql.ref(column)}, 1, 16)` : sql.ref(column);
  const found = await (reportedRows(ctx, plan) ?? groupedBy(ctx, plan, key).orderBy('key').execute());
  const byDay = found
    .filter((row) => row.sum !== 0 || !SUBJECTS[plan.subject].isFigure)
    .map((row) => (isInstant ? { ...row, key: todayIn(ctx.workspace.timeZone, `${row.key}Z`) } : row));
  const days = byDay.map((row) => row.key);
  const buckets = addUp(emptyBuckets(ctx, plan, days), byDay, (date) => startOf(date, plan.groupBy)).map((bucket) => ({
    ...bucket,
    period: whole(bucket.key, plan.groupBy),
  }));
  if (!plan.order) return outcomeOf(plan, buckets, buckets.slice(-MOST_ROWS));
  const rankOf = (bucket) => (byCount(plan) ? bucket.count : bucket.sum / (isAveraged(plan) ? bucket.count || 1 : 1));
  const sign = plan.order.direction === 'asc' ? 1 : -1;
  // A month that has only begun is not the worst.
  const finished = buckets.filter(({ period }) => sign < 0 || period.to < ctx.today || buckets.length === 1);
  const ranked = finished.toSorted((a, b) => sign * (rankOf(a) - rankOf(b))).slice(0, limitFor(plan));
  return outcomeOf(plan, buckets, withoutRunnersUp(plan, ranked, rankOf));
}

export async function runAgeing(ctx, plan) {
  const rows = await groupedBy(ctx, plan, sql.ref('dueDate')).execute();
  const bandOf = (due) => AGEING_BANDS.find(({ to }) => to === null || daysBetween(due, ctx.today) <= to).name;
  const bands = addUp(new Map(AGEING_BANDS.map(({ name }) => [name, { sum: 0, count: 0 }])), rows, bandOf);
  return outcomeOf(
    plan,
    bands.map((band) => ({ ...band, label: ctx.t(`assistant:ageing.${band.key}`) })),
  );
}
