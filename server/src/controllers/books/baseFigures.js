import { sql } from 'kysely';
import { sideOf } from '#domain/documents.js';
import { baseTotalsOf, inBase, toBase } from '#domain/exchange.js';
import { LIMITS } from '#domain/limits.js';
import { sumOf } from '#domain/money.js';
import { taxesOf } from '#domain/pricing/index.js';
import { invalid } from '#server/errors.js';
import { linesOf } from './linesOf.js';

// A line's figures in the workspace's currency, once its document is in the books. Every sum over lines uses these.
export const BOOKED_AMOUNT = sql`coalesce("baseAmount", amount)`;
export const BOOKED_TAX = sql`coalesce("baseTax", tax)`;
export const BOOKED_COLUMNS = ['kind', 'amount', 'taxes', 'baseAmount', 'baseTaxes'];
export const asBooked = (line) => (line.baseTaxes ? { ...line, amount: line.baseAmount, taxes: line.baseTaxes } : line);

export const bookedLinesOf = async (ctx, documentId) => (await linesOf(ctx, documentId)).map(asBooked);

// The base columns of a document that nothing has come off yet.
export function baseFiguresOf({ workspace: { currency } }, document) {
  const totals = baseTotalsOf(document, currency);
  if (totals.baseTotal > LIMITS.amount) throw invalid({ exchangeRate: 'tooLarge' });
  return { baseTaxExpense: toBase(document.taxExpense, document, currency), ...totals };
}

// Writes down what each line is worth, as a document in another currency enters the books. Answers its baseTaxExpense.
export async function fixLineValues(ctx, document) {
  const lines = inBase(await linesOf(ctx, document.id), document, ctx.workspace.currency);
  for (const { position, amount, tax, taxes } of lines) {
    const line = ctx.db.updateTable('documentLines').where('documentId', '=', document.id);
    await line.where('position', '=', position).set({ baseAmount: amount, baseTax: tax, baseTaxes: taxes }).execute();
  }
  return sideOf(document) === 'purchases' ? sumOf(taxesOf(lines), 'unrecoverable') : 0;
}
