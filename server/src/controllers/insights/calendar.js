import { sql } from 'kysely';
import { addDays, daysBetween } from '#domain/dates.js';
import { areaOf } from '#domain/documents.js';
import { periodOfMonth } from '#domain/periods.js';
import { between, page } from '#server/db/queries.js';
import { IS_UNPAID, openOfInstalment, searchDocuments } from '../invoicing/index.js';
import { countsByPeriod, onDays } from './zonedCounts.js';

const ENTRY = ['documents.id', 'number', 'currency', 'partyName as name'];

const wholeDocuments =
  (filters, amount) =>
  (ctx, { from, to }) =>
    searchDocuments(ctx, { ...filters, dueFrom: from, dueTo: to }).select([...ENTRY, 'dueDate', `${amount} as amount`]);

// A split invoice is on the day of each open instalment, with that amount.
function invoicesDue(ctx, period) {
  const open = openOfInstalment('balance', 'later', 'instalments.amount');
  const parts = between(ctx.db.selectFrom('instalments'), 'instalments.dueDate', period.from, period.to)
    .innerJoin('documents', 'documents.id', 'instalments.documentId')
    .select([...ENTRY, 'instalments.dueDate', open.as('amount')])
    .where(IS_UNPAID)
    .where(open, '>', 0);
  const whole = wholeDocuments({ type: 'salesInvoice', unpaid: true }, 'balance');
  return whole(ctx, period).where('hasInstalments', '=', false).unionAll(parts);
}

// Documents that are still open, on their due date.
function dueDatesOf(type, rowsIn) {
  const dueIn = (ctx, period) => ctx.db.selectFromQuery(rowsIn(ctx, period), 'due');
  return {
    area: areaOf({ type }),
    countsIn: (ctx, period) =>
      dueIn(ctx, period)
        .select(['dueDate as date', sql`count(*)`.as('count')])
        .groupBy('dueDate')
        .execute(),
    entriesOn: (ctx, date, paging) => page(dueIn(ctx, { from: date, to: date }).selectAll(), paging, ['id']),
  };
}

// A shift belongs to the day on which it starts.
const SHIFTS = {
  area: 'hr',
  countsIn(ctx, { from, to }) {
    const days = Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
    return countsByPeriod(
      ctx,
      'shifts',
      'start',
      days.map((day) => ({ from: day, to: day })),
    );
  },
  entriesOn(ctx, date, paging) {
    const shifts = ctx.db
      .selectFrom('shifts')
      .innerJoin('employees', 'employees.id', 'shifts.employeeId')
      .select(['shifts.id', 'name', 'start', 'end']);
    return page(onDays(ctx, shifts, 'start', { from: date, to: date }), paging, ['start', 'shifts.id']);
  },
};

const SOURCES = {
  invoices: dueDatesOf('salesInvoice', invoicesDue),
  bills: dueDatesOf('purchaseInvoice', wholeDocuments({ type: 'purchaseInvoice', unpaid: true }, 'balance')),
  proposals: dueDatesOf('proposal', wholeDocuments({ type: 'proposal', status: 'sent' }, 'total')),
  shifts: SHIFTS,
};

export const CALENDAR_KINDS = Object.keys(SOURCES);

// How many entries of each kind fall on each day, for the kinds that this role may view.
export async function showCalendar(ctx, { month = ctx.today.slice(0, 7) }) {
  const kinds = CALENDAR_KINDS.filter((kind) => ctx.can(SOURCES[kind].area));
  const days = {};
  for (const kind of kinds) {
    for (const { date, count } of await SOURCES[kind].countsIn(ctx, periodOfMonth(month))) {
      if (count) (days[date] ??= { date })[kind] = count;
    }
  }
  return {
    kinds,
    days: Object.keys(days)
      .sort()
      .map((date) => days[date]),
  };
}

export function listCalendarEntries(ctx, { kind, date, ...paging }) {
  ctx.demand(SOURCES[kind].area, 'view');
  return SOURCES[kind].entriesOn(ctx, date, paging);
}
