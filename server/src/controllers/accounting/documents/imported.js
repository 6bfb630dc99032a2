import { addDays } from '#domain/dates.js';
import { formatMoney } from '#domain/money.js';
import { memoize } from '#domain/memoize.js';
import { translator } from '#server/config/translate.js';
import { newId } from '#server/db/scope.js';
import { fixCurrency, removeUnused } from '../../workspace/index.js';
import { addToStoredTotals, documentSearchText } from './change.js';
import { partiesWith } from './parties.js';

const wholeInvoice = memoize((language) => translator(language)('imports:line.whole'));

function describe(ctx, language, { balance, originalTotal }) {
  if (!(originalTotal > balance)) return wholeInvoice(language);
  const total = formatMoney(originalTotal, ctx.workspace.currency, language);
  return translator(language)('imports:line.rest', { total });
}

function documentOf(ctx, type, { party, number, supplierNumber, orderReference, issueDate, dueDate, balance }) {
  return {
    id: newId(),
    createdAt: ctx.now,
    createdById: ctx.user.id,
    type,
    status: 'sent',
    imported: true,
    number,
    supplierNumber,
    orderReference,
    partyId: party.id,
    partyName: party.name,
    parties: partiesWith(ctx, party),
    searchText: documentSearchText({ number, supplierNumber, orderReference, partyName: party.name }),
    subtotal: balance,
    total: balance,
    balance,
    unpaid: true,
    issueDate,
    dueDate: dueDate ?? addDays(issueDate, party.paymentTerms ?? ctx.workspace.paymentTerms),
  };
}

// A draft counts toward nothing.
const asDraft = (document) => ({ ...document, status: 'draft' });

// Invoices that another tool issued. Each is one untaxed line for what is still owed: the rest is in that tool's books.
export async function createOpenInvoices(ctx, type, invoices) {
  const documents = invoices.map((invoice) => documentOf(ctx, type, invoice));
  const lines = documents.map(({ id, total, parties }, at) => ({
    id: newId(),
    documentId: id,
    qty: 1,
    unitPrice: total,
    amount: total,
    description: describe(ctx, parties.language, invoices[at]),
  }));
  await ctx.db.insertTogether('documents', documents);
  await ctx.db.insertMany('documentLines', lines);
  for (const document of documents) await addToStoredTotals(ctx, asDraft(document), document);
  await fixCurrency(ctx);
  return documents;
}

// Signs that the client has been told of an invoice, none of which would stop it from being deleted.
const TRACES = { documentEvents: 'documentId', invoiceReminders: 'documentId', outbox: 'recordId' };

async function tracedAmong(ctx, ids) {
  const traced = [];
  for (const [table, column] of Object.entries(TRACES)) {
    const rows = await ctx.db.selectFrom(table).select(column).distinct().where(column, 'in', ids).execute();
    traced.push(...rows.map((row) => row[column]));
  }
  return traced;
}

export async function removeUnusedInvoices(ctx, ids) {
  const outcome = await removeUnused(ctx, 'documents', ids, () => tracedAmong(ctx, ids));
  for (const document of outcome.removed) await addToStoredTotals(ctx, document, asDraft(document));
  return outcome;
}
