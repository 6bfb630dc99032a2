import { sql } from 'kysely';
import { addDays, daysBetween } from '#domain/dates.js';
import { areaOf } from '#domain/documents.js';
import { periodOfMonth } from '#domain/periods.js';
import { page } from '#server/db/queries.js';
import { searchDocuments } from '../invoicing/index.js';
import { countsByPeriod, onDays } from './zonedCounts.js';

// Documents that are still open, on their due date.
function dueDatesOf(filters, amount) {
  const dueIn = (ctx, { from, to }) => searchDocuments(ctx, { ...filters, dueFrom: from, dueTo: to });
  return {
    area: areaOf(filters),
    countsIn: (ctx, period) =>
      dueIn(ctx, period)
        .select(['dueDate as date', sql`count(*)`.as('count')])
        .groupBy('dueDate')
        .execute(),
    entriesOn(ctx, date, paging) {
      const due = dueIn(ctx, { from: date, to: date });
      return page(due.select(['id', 'number', 'currency', 'partyName as name', `${amount} as amount`]), paging, ['id']);
    },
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
  invoices: dueDatesOf({ type: 'salesInvoice', unpaid: true }, 'balance'),
  bills: dueDatesOf({ type: 'purchaseInvoice', unpaid: true }, 'balance'),
  proposals: dueDatesOf({ type: 'proposal', status: 'sent' }, 'total'),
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
