import { isIssued, isReturn, isUnpaid, statusOf, typesBookedOn } from '#domain/documents.js';
import { figuresOf, issuedTotalOf } from '#domain/figures.js';
import { sumOf } from '#domain/money.js';
import { taxesOf } from '#domain/pricing/index.js';
import { linesWithDocuments } from '#server/controllers/books/index.js';
import { total } from '#server/db/queries.js';

const COLUMNS = `id type status partyId issueDate imported total paidAmount creditedAmount balance
  baseSubtotal baseTaxExpense baseTotal baseBalance`.split(/\s+/);

const documentsIn = (db, within) => within(db.selectFrom('documents'), 'id').select(COLUMNS).execute();

const ledgerSums = (db, groups, sums) =>
  db
    .selectFrom('ledgerEntries')
    .select([...groups, ...Object.entries(sums).map(([name, column]) => total(column).as(name))])
    .groupBy(groups.map((group) => group.split(' ')[0]));

const totalsFromLines = (db, within) =>
  within(db.selectFrom('documentLines'), 'documentId')
    .select(['documentId as id', total('amount').as('subtotal'), total('tax').as('taxTotal')])
    .where((eb) => eb.or([eb('optional', '=', false), eb('selected', '=', true)]))
    .groupBy('documentId')
    .execute();

async function taxExpenseFromLines(db, within) {
  const lines = await within(linesWithDocuments({ db }), 'documents.id')
    .select(['documentId', 'amount', 'taxes'])
    .where('type', 'in', typesBookedOn('purchases'))
    .execute();
  return lines.map((line) => ({ id: line.documentId, taxExpense: sumOf(taxesOf([line]), 'unrecoverable') }));
}

async function settledFromLedger(db, within) {
  const sums = ledgerSums(db, ['documentId as id'], { paidAmount: 'paid', creditedAmount: 'credited' });
  const fromDocuments = (await documentsIn(db, within)).map((document) => ({
    id: document.id,
    creditedAmount: isReturn(document) && isIssued(document) ? document.total : 0,
    // A status that does not follow from the amounts shows up as a wrong flag.
    unpaid: statusOf(document) === document.status ? isUnpaid(document) : -1,
  }));
  const writeOffs = ledgerSums(db, ['documentId as id'], { writtenOff: 'credited' }).where('kind', '=', 'writeOff');
  return [
    ...fromDocuments,
    ...(await within(sums, 'documentId').execute()),
    ...(await within(writeOffs, 'documentId').execute()),
  ];
}

const collectedByDay = (db) => ledgerSums(db, ['date'], { collected: 'cash' }).where('side', '=', 'sales').execute();

async function creditByParty(db) {
  const creditOn = (side, name) =>
    ledgerSums(db, ['partyId as id'], { [name]: 'baseCredit' })
      .where('side', '=', side)
      .execute();
  return [...(await creditOn('sales', 'credit')), ...(await creditOn('purchases', 'supplierCredit'))];
}

function partyFiguresOf(document) {
  const { revenue, unpaid, payable } = figuresOf(document);
  return { id: document.partyId, revenue, balance: unpaid, payable };
}

const ofEachDocument = (rowOf) => async (db, within) => (await documentsIn(db, within)).map(rowOf);
const ON_DOCUMENTS = { table: 'documents', key: ['id'], pagedBy: 'id' };

export default [
  {
    table: 'issuedTotals',
    key: ['type'],
    columns: ['total'],
    inPage: ofEachDocument((it) => ({ type: it.type, total: issuedTotalOf(it) })),
  },
  { ...ON_DOCUMENTS, columns: ['subtotal', 'taxTotal'], inPage: totalsFromLines },
  { ...ON_DOCUMENTS, columns: ['taxExpense'], inPage: taxExpenseFromLines },
  { ...ON_DOCUMENTS, columns: ['paidAmount', 'creditedAmount', 'writtenOff', 'unpaid'], inPage: settledFromLedger },
  {
    table: 'dailyTotals',
    key: ['date'],
    columns: ['revenue', 'expenses', 'collected', 'unpaid', 'payable'],
    expected: collectedByDay,
    inPage: ofEachDocument((it) => ({ date: it.issueDate, ...figuresOf(it) })),
  },
  {
    table: 'clients',
    key: ['id'],
    columns: ['revenue', 'balance', 'credit', 'payable', 'supplierCredit'],
    expected: creditByParty,
    inPage: ofEachDocument(partyFiguresOf),
  },
];
