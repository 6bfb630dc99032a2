import { sql } from 'kysely';
import { priceDocument, pricingOptionsOf } from '#domain/pricing/index.js';
import { missedPeriods } from '#domain/recurrence.js';
import { filtered, pointingAtMatches, total } from '#server/db/queries.js';
import { ascending, tablePage } from '#server/db/sorting.js';
import { taxFinder } from '../documents/lineTaxes.js';

export const recurringLinesOf = (ctx, recurringId) =>
  ctx.db.selectFrom('recurringLines').selectAll().where('recurringId', '=', recurringId).orderBy('position').execute();

// A schedule follows the saved taxes and the workspace's rounding as they stand on the day.
export const pricingOfSchedule = (ctx, schedule) =>
  pricingOptionsOf({ ...schedule, taxRounding: ctx.workspace.taxRounding });

export async function priceSchedule(ctx, schedule) {
  const stored = await recurringLinesOf(ctx, schedule.id);
  const taxesFor = await taxFinder(ctx, stored);
  const lines = stored.map((line, index) => ({ ...line, taxes: taxesFor(line, index) }));
  return priceDocument(lines, pricingOfSchedule(ctx, schedule));
}

const schedules = (ctx) =>
  ctx.db
    .selectFrom('recurringInvoices')
    .innerJoin('clients', 'clients.id', 'recurringInvoices.partyId')
    .selectAll('recurringInvoices')
    .select('clients.name as partyName');

// A failure that was met on a wrong clock is none once the clock is right.
function withProblem(ctx, schedule) {
  const { failure, nextDate } = schedule;
  const problem = failure && nextDate <= ctx.today ? ctx.t(failure.key, failure.params) : null;
  return { ...schedule, problem, missed: missedPeriods(schedule, ctx.today) };
}

// A schedule has no exchange rate yet, so those in several currencies have no sum.
const sumInOwnCurrency = ({ workspace }) =>
  sql`case when count(*) filter (where "recurringInvoices".currency <> ${workspace.currency}) = 0 then ${total('total')} end`;

export const RECURRING_TABLE = {
  ids: ['recurringInvoices.id'],
  indexed: { nextDate: ascending('nextDate', 'recurringInvoices.id') },
  sorted: { partyName: 'clients.sortName', total: 'total' },
  sums: { total: sumInOwnCurrency },
};

export async function listRecurring(ctx, { q, status, partyId, ...input }) {
  const query = filtered(schedules(ctx), { 'recurringInvoices.status': status, partyId });
  const found = await tablePage(ctx, pointingAtMatches(ctx.db, query, 'partyId', 'clients', q), input, RECURRING_TABLE);
  return { ...found, items: found.items.map((schedule) => withProblem(ctx, schedule)) };
}

export async function showRecurring(ctx, { id }) {
  const schedule = await ctx.db.find('recurringInvoices', id);
  const party = await ctx.db.find('clients', schedule.partyId);
  return withProblem(ctx, {
    ...schedule,
    partyName: party.name,
    ...pricingOfSchedule(ctx, schedule),
    ...(await priceSchedule(ctx, schedule)),
  });
}
