import { weekOf, WEEKS_AHEAD } from '#domain/cashAhead.js';
import { addDays, daysBetween } from '#domain/dates.js';
import { sumOf } from '#domain/money.js';
import { REPORTS } from '#domain/reports.js';
import { encodeCursor, total } from '#server/db/queries.js';
import { offsetOf } from '../paging.js';
import { expectedItems } from './expected.js';

// An estimate of the bank balance at the end of each week from today. `doubtful` is what it does not count on.
export async function cashAhead(ctx) {
  const accounts = ctx.db.selectFrom('bankAccounts').where('archived', '=', false);
  const { opening } = await accounts.select(total('balance').as('opening')).executeTakeFirst();
  const rows = Array.from({ length: WEEKS_AHEAD }, (_, week) => ({
    from: addDays(ctx.today, 7 * week),
    to: addDays(ctx.today, 7 * week + 6),
    moneyIn: 0,
    moneyOut: 0,
  }));
  let [doubtful, balance] = [0, opening];
  for (const item of await expectedItems(ctx)) {
    const row = rows[weekOf(item)];
    if (row) row[item.amount > 0 ? 'moneyIn' : 'moneyOut'] += Math.abs(item.amount);
    else if (item.day === null) doubtful += item.amount;
  }
  for (const row of rows) row.balance = balance += row.moneyIn - row.moneyOut;
  const lowest = rows.reduce((least, row) => (row.balance < least.balance ? row : least));
  const [moneyIn, moneyOut] = [sumOf(rows, 'moneyIn'), sumOf(rows, 'moneyOut')];
  return { date: ctx.today, opening, moneyIn, moneyOut, balance, doubtful, lowest, rows };
}

async function columnById(ctx, table, column, ids) {
  const rows = ids.length ? await ctx.db.selectFrom(table).select(['id', column]).where('id', 'in', ids).execute() : [];
  return new Map(rows.map((row) => [row.id, row[column]]));
}

// These rows are worked out here, and not by the database, so its keys and sums are functions of them.
export const CASH_ITEM_TABLE = {
  sorted: { date: ({ day }) => day, amount: ({ amount }) => amount },
  sums: { amount: (items) => sumOf(items, 'amount') },
};

// What is expected in the week that holds `date`. Unless a `sort` is asked for, the largest sums come first.
export async function listCashAheadItems(ctx, { date, limit = 50, cursor, sort, direction, withTotals }) {
  for (const area of REPORTS.cashAhead.areas) ctx.demand(area, 'view');
  const week = weekOf({ day: daysBetween(ctx.today, date ?? ctx.today) });
  const all = week < 0 ? [] : (await expectedItems(ctx)).filter((item) => weekOf(item) === week);
  const start = offsetOf({ cursor });
  const keyOf = CASH_ITEM_TABLE.sorted[sort] ?? (({ amount }) => -Math.abs(amount));
  const shown = all.sort((a, b) => (keyOf(a) - keyOf(b)) * (direction === 'desc' ? -1 : 1)).slice(start, start + limit);
  const idsIn = (key) => shown.map((item) => item[key]);
  const numbers = await columnById(ctx, 'documents', 'number', idsIn('id'));
  const names = await columnById(ctx, 'clients', 'name', idsIn('partyId'));
  const present = ({ id, day, ...item }) => ({
    ...item,
    recordId: id,
    date: addDays(ctx.today, day),
    number: numbers.get(id),
    partyName: names.get(item.partyId),
  });
  return {
    items: shown.map(present),
    nextCursor: start + limit < all.length ? encodeCursor([start + limit]) : null,
    totals: withTotals ? { count: all.length, amount: CASH_ITEM_TABLE.sums.amount(all) } : undefined,
  };
}

export const cashItemCsvRow = (item, t) => ({
  ...item,
  kind: t(`reports:cashAhead.kind.${item.kind}`),
  reason: t(`reports:cashAhead.reason.${item.reason}`),
});
