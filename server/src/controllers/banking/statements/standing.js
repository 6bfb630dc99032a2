import { sql } from 'kysely';
import { sumOf } from '#domain/money.js';
import { signedAmountOf } from '#domain/otherMoney.js';
import { total } from '#server/db/queries.js';
import { waitingLines } from '../lines/books.js';
import { bookableBy, suggestionsFor } from '../lines/suggestions.js';

const sumIn = async (query, column) => (await query.select(total(column).as('sum')).executeTakeFirst()).sum;

async function balanceOn(ctx, id, date) {
  const later = (table, filters) =>
    ctx.db
      .selectFrom(table)
      .where((eb) => eb.and(filters))
      .where('date', '>', date);
  const cashOn = (side) => sumIn(later('ledgerEntries', { bankAccountId: id, side }), 'cash');
  const transfers = (column) => sumIn(later('bankTransfers', { [column]: id }), 'amount');
  const other = await later('otherMoney', { bankAccountId: id }).select(['kind', 'amount']).execute();
  const moved =
    (await cashOn('sales')) -
    (await cashOn('purchases')) +
    (await transfers('toAccountId')) -
    (await transfers('fromAccountId'));
  const { balance } = await ctx.db.find('bankAccounts', id);
  return other.reduce((left, row) => left - signedAmountOf(row), balance - moved);
}

// The bank's balance beside ours at the end of the same day.
// `waiting` is what the lines not yet explained add up to, and `setAside` and `bookedLater` those that ours leaves out.
export async function compareClosing(ctx, id, { date, amount: bank }, arriving = []) {
  const ours = await balanceOn(ctx, id, date);
  const sumUntil = (lines) => sumIn(lines.where('bankAccountId', '=', id).where('date', '<=', date), 'amount');
  const stored = await sumUntil(waitingLines(ctx));
  const setAside = await sumUntil(ctx.db.selectFrom('bankLines').where(sql`"setAside"`));
  const bookedLater = await sumUntil(ctx.db.selectFrom('bankLines').where('bookedOn', '>', date));
  const waiting =
    stored +
    sumOf(
      arriving.filter((line) => line.date <= date),
      'amount',
    );
  return { date, bank, ours, difference: bank - ours, waiting, setAside, bookedLater };
}

export async function showStanding(ctx, { id }) {
  await ctx.db.find('bankAccounts', id);
  const waiting = [...(await suggestionsFor(ctx, id)).values()];
  const latest = await ctx.db
    .selectFrom('bankStatements')
    .select(['closingDate as date', 'closingBalance as amount'])
    .where('bankAccountId', '=', id)
    .orderBy((eb) => eb.fn.coalesce('closingDate', eb.val('')), 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    hasStatements: Boolean(latest),
    unexplained: waiting.length,
    sure: waiting.filter(([first]) => first?.sure && bookableBy(ctx, first)).length,
    closing: latest?.date ? await compareClosing(ctx, id, latest) : null,
  };
}
