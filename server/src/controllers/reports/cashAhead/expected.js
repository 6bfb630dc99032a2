import { sql } from 'kysely';
import { DAYS_AHEAD, expectedIn, payableIn } from '#domain/cashAhead.js';
import { addDays, addMonths, daysBetween } from '#domain/dates.js';
import { toBase } from '#domain/exchange.js';
import { memoize } from '#domain/memoize.js';
import { missedPeriods, periodAfter } from '#domain/recurrence.js';
import { daysFrom } from '#server/db/queries.js';
import { IS_OPEN_PROMISE, openPromiseOf, progressOf } from '../../crm/index.js';
import { draw, mapOf, owedOnSide } from './owed.js';
import { exchangeTermsOf } from '../../books/index.js';

// The mean days past the due date, over what each client paid in the last year. Those who pay on time are left out.
function latenessByClient(ctx) {
  const mean = sql`cast(round(avg(${daysFrom('dueDate', 'paidOn')(ctx)})) as integer)`;
  const paid = ctx.db
    .selectFrom('documents')
    .where(sql`"paidOn" is not null and "paidAmount" > 0 and type = 'salesInvoice'`)
    .where('paidOn', '>', addMonths(ctx.today, -12));
  return mapOf(
    paid
      .select(['partyId as id', mean.as('value')])
      .groupBy('partyId')
      .having(mean, '>', 0),
  );
}

async function promisesByClient(ctx) {
  const open = ctx.db.selectFrom('interactions').where(IS_OPEN_PROMISE).where('promisedDate', '>=', ctx.today);
  const promises = new Map();
  for (const { clientId } of await open.select('clientId').distinct().execute()) {
    const promise = await openPromiseOf(ctx, clientId);
    if (promise) promises.set(clientId, { ...promise, missing: (await progressOf(ctx, promise)).missing });
  }
  return promises;
}

const itemOf = (kind, { id, partyId }, amount, { day, reason }) => ({ kind, id, partyId, amount, day, reason });

// What is still missing of a promise covers a client's oldest invoices.
async function invoiceItems(ctx, lateness) {
  const promises = await promisesByClient(ctx);
  const promised = new Map([...promises].map(([id, { missing }]) => [id, missing]));
  const items = [];
  for (const invoice of await owedOnSide(ctx, 'sales', [...promises.keys()])) {
    const { partyId, balance, dueIn } = invoice;
    const share = draw(promised, partyId, balance);
    const day = share && daysBetween(ctx.today, promises.get(partyId).promisedDate);
    if (share) items.push(itemOf('invoice', invoice, share, { day, reason: 'promised' }));
    items.push(itemOf('invoice', invoice, balance - share, expectedIn(dueIn, lateness.get(partyId))));
  }
  return items;
}

const SCHEDULE_COLUMNS =
  'id partyId status frequency anchorDate nextDate endDate catchUpTo paymentTerms currency total'.split(' ');

async function recurringItems(ctx, lateness) {
  const horizon = addDays(ctx.today, DAYS_AHEAD);
  const schedules = await ctx.db
    .selectFrom('recurringInvoices')
    // An inner join would have SQLite start from every client.
    .leftJoin('clients', 'clients.id', 'recurringInvoices.partyId')
    .select(SCHEDULE_COLUMNS.map((name) => `recurringInvoices.${name}`))
    .select(['clients.paymentTerms as partyTerms', 'clients.archived'])
    .where('status', '=', 'active')
    .where('nextDate', '<', horizon)
    .execute();
  // Reckoning with dates is slow, and thousands of schedules share a few.
  const daysUntil = memoize((date) => daysBetween(ctx.today, date));
  const dateAfter = memoize((frequency, anchorDate, date) => periodAfter({ frequency, anchorDate }, date));
  const isRunning = (it) => !it.archived && (it.nextDate >= ctx.today || !missedPeriods(it, ctx.today));
  const items = [];
  for (const schedule of schedules.filter(isRunning)) {
    const { frequency, anchorDate } = schedule;
    const terms = schedule.paymentTerms ?? schedule.partyTerms ?? ctx.workspace.paymentTerms;
    const total = toBase(schedule.total, exchangeTermsOf(ctx, schedule), ctx.workspace.currency);
    const isBilled = (date) => date < horizon && !(date > schedule.endDate);
    for (let date = schedule.nextDate; isBilled(date); date = dateAfter(frequency, anchorDate, date)) {
      const when = expectedIn(daysUntil(date) + terms, lateness.get(schedule.partyId));
      items.push(itemOf('recurring', schedule, total, when));
    }
  }
  return items;
}

// Every sum that is still to come or go, as { kind, id, partyId, amount, day, reason }. Money out is negative.
export async function expectedItems(ctx) {
  const lateness = await latenessByClient(ctx);
  const bills = (await owedOnSide(ctx, 'purchases')).map((it) => itemOf('bill', it, -it.balance, payableIn(it.dueIn)));
  const items = (await invoiceItems(ctx, lateness)).concat(await recurringItems(ctx, lateness), bills);
  return items.filter(({ amount }) => amount);
}
