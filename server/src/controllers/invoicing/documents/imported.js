import { addDays } from '#domain/dates.js';
import { figuresOf } from '#domain/figures.js';
import { formatMoney, sumOf } from '#domain/money.js';
import { memoize } from '#domain/memoize.js';
import { unnamedTax } from '#domain/pricing/index.js';
import { translator } from '#server/config/translate.js';
import { newId } from '#server/db/scope.js';
import { eachInTurns, inTurns } from '#server/formats/slices.js';
import { addToClientTotals } from '../../crm/index.js';
import { removeUnused } from '../../workspace/index.js';
import { baseFiguresOf, demandOpenDay, documentSearchText, exchangeTermsOf } from '../../books/index.js';
import { partiesWith } from './parties.js';

const wholeInvoice = memoize((language) => translator(language)('imports:line.whole'));

function describe(ctx, language, { balance, originalTotal, currency }) {
  if (!(originalTotal > balance)) return wholeInvoice(language);
  const total = formatMoney(originalTotal, currency ?? ctx.workspace.currency, language);
  return translator(language)('imports:line.rest', { total });
}

function documentOf(ctx, type, invoice) {
  const { party, number, supplierNumber, orderReference, issueDate, dueDate, balance } = invoice;
  const figures = { ...exchangeTermsOf(ctx, invoice), subtotal: balance, taxExpense: 0, total: balance, balance };
  const baseFigures = baseFiguresOf(ctx, figures);
  return {
    id: newId(),
    createdAt: ctx.now,
    createdById: ctx.user.id,
    type,
    status: 'sent',
    imported: true,
    deliveredAt: ctx.now,
    number,
    supplierNumber,
    orderReference,
    partyId: party.id,
    partyName: party.name,
    parties: partiesWith(ctx, party),
    searchText: documentSearchText({ number, supplierNumber, orderReference, partyName: party.name }),
    ...figures,
    ...baseFigures,
    baseBalance: baseFigures.baseTotal,
    unpaid: true,
    issueDate,
    dueDate: dueDate ?? addDays(issueDate, party.paymentTerms ?? ctx.workspace.paymentTerms),
  };
}

async function addUpBy(key, invoices, sign, add) {
  const sums = new Map();
  await eachInTurns(invoices, (invoice) => {
    const sum = sums.get(invoice[key]) ?? {};
    for (const [name, figure] of Object.entries(figuresOf(invoice))) sum[name] = (sum[name] ?? 0) + sign * figure;
    sums.set(invoice[key], sum);
  });
  for await (const some of inTurns([...sums])) for (const [value, sum] of some) await add(value, sum);
}

// As much of an imported invoice as `addToOwedTotals` reads.
export function debtOf({ type, status, imported, issueDate, partyId, balance, baseBalance }) {
  return { type, status, imported, issueDate, partyId, balance, baseBalance };
}

// Adds imported invoices to the stored totals, once for each day and each party. The sign -1 takes them off.
export async function addToOwedTotals(ctx, invoices, sign = 1) {
  if (invoices.length === 0) return;
  await ctx.db.accumulate('issuedTotals', { type: invoices[0].type }, { total: sign * sumOf(invoices, 'baseBalance') });
  await addUpBy('issueDate', invoices, sign, async (date, figures) => {
    await demandOpenDay(ctx, date);
    await ctx.db.accumulate('dailyTotals', { date }, figures);
  });
  await addUpBy('partyId', invoices, sign, (id, { unpaid, payable }) =>
    addToClientTotals(ctx, id, { balance: unpaid, payable }),
  );
}

// Invoices that another tool issued. Each is one untaxed line for what is still owed: the rest is in that tool's books.
// The caller ends with addToOwedTotals.
export async function createOpenInvoices(ctx, type, invoices, { pauseReminders }) {
  const documents = invoices.map((invoice) => documentOf(ctx, type, invoice));
  const lines = documents.map(({ id, total, parties }, at) => ({
    id: newId(),
    documentId: id,
    qty: 1,
    unitPrice: total,
    lineTotal: total,
    amount: total,
    taxes: [{ ...unnamedTax(0), amount: 0 }],
    description: describe(ctx, parties.language, invoices[at]),
  }));
  await ctx.db.insertTogether('documents', documents);
  await ctx.db.insertMany('documentLines', lines);
  if (pauseReminders)
    await ctx.db.insertMany(
      'invoiceReminders',
      documents.map(({ id }) => ({ documentId: id, paused: true })),
    );
  return documents;
}

// Signs that the client has been told of an invoice, none of which would stop it from being deleted.
const TRACES = { documentEvents: 'documentId', invoiceReminders: 'documentId', outbox: 'recordId' };

async function tracedAmong(ctx, ids) {
  const traced = [];
  for (const [table, column] of Object.entries(TRACES)) {
    const query = ctx.db.selectFrom(table).select(column).distinct().where(column, 'in', ids);
    // A pause tells the client nothing.
    const rows = await (table === 'invoiceReminders' ? query.where('remindedAt', 'is not', null) : query).execute();
    traced.push(...rows.map((row) => row[column]));
  }
  return traced;
}

export async function removeUnusedInvoices(ctx, ids) {
  const outcome = await removeUnused(ctx, 'documents', ids, () => tracedAmong(ctx, ids));
  await addToOwedTotals(ctx, outcome.removed, -1);
  return outcome;
}
