import { isIssued, isReturn, isUnpaid, statusOf, typesBookedOn } from '#domain/documents.js';
import { figuresOf, issuedTotalOf } from '#domain/figures.js';
import { sumOf } from '#domain/money.js';
import { taxesOf } from '#domain/pricing/index.js';
import { linesWithDocuments } from '#server/controllers/books/index.js';
import { total } from '#server/db/queries.js';

const COLUMNS = `id type status partyId issueDate imported total paidAmount creditedAmount balance
  baseSubtotal baseTaxExpense baseTotal baseBalance`.split(/\s+/);

const documentsIn = (db) => db.selectFrom('documents').select(COLUMNS).execute();

const ledgerSums = (db, groups, sums) =>
  db
    .selectFrom('ledgerEntries')
    .select([...groups, ...Object.entries(sums).map(([name, column]) => total(column).as(name))])
    .groupBy(groups.map((group) => group.split(' ')[0]));

const totalsFromLines = (db) =>
  db
    .selectFrom('documentLines')
    .select(['documentId as id', total('amount').as('subtotal'), total('tax').as('taxTotal')])
    .where((eb) => eb.or([eb('optional', '=', false), eb('selected', '=', true)]))
    .groupBy('documentId')
    .execute();

async function taxExpenseFromLines(db) {
  const lines = await linesWithDocuments({ db })
    .select(['documentId', 'amount', 'taxes'])
    .where('type', 'in', typesBookedOn('purchases'))
    .execute();
  return lines.map((line) => ({ id: line.documentId, taxExpense: sumOf(taxesOf([line]), 'unrecoverable') }));
}

async function settledFromLedger(db) {
  const sums = ledgerSums(db, ['documentId as id'], { paidAmount: 'paid', creditedAmount: 'credited' });
  const fromDocuments = (await documentsIn(db)).map((document) => ({
    id: document.id,
    creditedAmount: isReturn(document) && isIssued(document) ? document.total : 0,
    // A status that does not follow from the amounts shows up as a wrong flag.
    unpaid: statusOf(document) === document.status ? isUnpaid(document) : -1,
  }));
  const writeOffs = ledgerSums(db, ['documentId as id'], { writtenOff: 'credited' }).where('kind', '=', 'writeOff');
  return [
    ...fromDocuments,
    ...(await sums.where('documentId', 'is not', null).execute()),
    ...(await writeOffs.execute()),
  ];
}

async function dailyFigures(db) {
  const collected = await ledgerSums(db, ['date'], { collected: 'cash' }).where('side', '=', 'sales').execute();
  return [
    ...collected,
    ...(await documentsIn(db)).map((document) => ({ date: document.issueDate, ...figuresOf(document) })),
  ];
}

async function partyFigures(db) {
  const creditOn = (side, name) =>
    ledgerSums(db, ['partyId as id'], { [name]: 'baseCredit' })
      .where('side', '=', side)
      .execute();
  const fromDocuments = (await documentsIn(db)).map((document) => {
    const { revenue, unpaid, payable } = figuresOf(document);
    return { id: document.partyId, revenue, balance: unpaid, payable };
  });
  return [...fromDocuments, ...(await creditOn('sales', 'credit')), ...(await creditOn('purchases', 'supplierCredit'))];
}

const issuedTotals = async (db) => (await documentsIn(db)).map((it) => ({ type: it.type, total: issuedTotalOf(it) }));

export default [
  { table: 'issuedTotals', key: ['type'], columns: ['total'], expected: issuedTotals },
  { table: 'documents', key: ['id'], columns: ['subtotal', 'taxTotal'], expected: totalsFromLines },
  { table: 'documents', key: ['id'], columns: ['taxExpense'], expected: taxExpenseFromLines },
  {
    table: 'documents',
    key: ['id'],
    columns: ['paidAmount', 'creditedAmount', 'writtenOff', 'unpaid'],
    expected: settledFromLedger,
  },
  {
    table: 'dailyTotals',
    key: ['date'],
    columns: ['revenue', 'expenses', 'collected', 'unpaid', 'unpaidCount', 'payable'],
    expected: dailyFigures,
  },
  {
    table: 'clients',
    key: ['id'],
    columns: ['revenue', 'balance', 'credit', 'payable', 'supplierCredit'],
    expected: partyFigures,
  },
];
