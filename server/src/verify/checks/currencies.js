import { isReturn, sideOf } from '#domain/documents.js';
import { baseTotalsOf, inBase } from '#domain/exchange.js';
import { isBooked } from '#domain/figures.js';
import { groupBy } from '#domain/groupBy.js';
import { sumOf } from '#domain/money.js';
import { taxesOf } from '#domain/pricing/index.js';
import { total } from '#server/db/queries.js';

const COLUMNS = 'id type status imported currency exchangeRate subtotal total taxExpense baseTaxExpense'.split(' ');

async function documentsIn(db, within) {
  const { currency: base } = await db.selectFrom('workspaces').select('currency').executeTakeFirst();
  return { base, documents: await within(db.selectFrom('documents'), 'id').select(COLUMNS).execute() };
}

// The lines of booked documents in other currencies, converted anew, by document.
async function convertedLines(db, { base, documents }) {
  const foreign = documents.filter(({ currency }) => currency !== base).map(({ id }) => id);
  if (foreign.length === 0) return new Map();
  const lines = db.selectFrom('documentLines').selectAll().where('documentId', 'in', foreign).orderBy('position');
  const byId = groupBy(await lines.execute(), (line) => line.documentId);
  const booked = documents.filter((it) => isBooked(it) && byId.has(it.id));
  return new Map(booked.map((it) => [it.id, inBase(byId.get(it.id), it, base)]));
}

async function documentValues(db, within) {
  const { base, documents } = await documentsIn(db, within);
  const lines = await convertedLines(db, { base, documents });
  function taxExpenseOf(document) {
    if (document.currency === base || sideOf(document) === 'sales') return document.taxExpense;
    // A draft's is an estimate that no figure uses.
    return lines.has(document.id) ? sumOf(taxesOf(lines.get(document.id)), 'unrecoverable') : document.baseTaxExpense;
  }
  const valued = documents.map((document) => {
    const totals = baseTotalsOf(document, base);
    const isClosed = document.status === 'void' || (isReturn(document) && document.status !== 'draft');
    return {
      ...document,
      ...totals,
      baseTaxExpense: taxExpenseOf(document),
      baseBalance: isClosed ? 0 : totals.baseTotal,
    };
  });
  const settled = await within(db.selectFrom('ledgerEntries'), 'documentId')
    .select(['documentId as id', total('baseSettled').as('sum')])
    .groupBy('documentId')
    .execute();
  return [...valued, ...settled.map(({ id, sum }) => ({ id, baseBalance: -sum }))];
}

export default [
  {
    table: 'documents',
    key: ['id'],
    columns: ['baseSubtotal', 'baseTaxTotal', 'baseTaxExpense', 'baseTotal', 'baseBalance'],
    pagedBy: 'id',
    inPage: documentValues,
  },
];
