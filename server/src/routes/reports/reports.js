import { AREA_OF_SIDE } from '#domain/documents.js';
import { AGEING_BANDS } from '#domain/figures.js';
import { LIMITS } from '#domain/limits.js';
import { REPORTS } from '#domain/reports.js';
import { choice, currency, date, id, integer, listOf, object, sorting, text } from '#domain/schemas/fields.js';
import { csvStyleSchema, periodSchema, taxPeriodSchema } from '#domain/schemas/reports.js';
import {
  CASH_ITEM_TABLE,
  cashItemCsvRow,
  COLLECTION_TABLE,
  downloadReportCsv,
  downloadReportPdf,
  listCashAheadItems,
  listCollections,
  showReport,
} from '#server/controllers/reports/index.js';
import { entryCsvRow } from '#server/controllers/payments/index.js';
import { staff } from '#server/pipeline/access.js';
import { get } from '#server/pipeline/declare.js';
import { fields, pageOf, RAW } from '#server/pipeline/shapes.js';

const paged = (row, sums) => ({ total: 'integer', ...sums, count: 'integer', rows: [row], nextCursor: 'string' });

const BY_MONTH = { total: 'integer', rows: [{ month: 'string', amount: 'integer' }] };
const PARTY = fields('string', 'partyId name');
const ITEM = { ...fields('string', 'itemId sku name'), qty: 'number', amount: 'integer' };
const BANDS = fields('integer', `total credit net ${AGEING_BANDS.map(({ name }) => name).join(' ')}`);
const AGEING = paged({ ...PARTY, ...BANDS }, { ...BANDS, date: 'date' });
const TAX = fields('integer', 'sales salesTax purchases purchasesTax expensedTax due');
const ENTRY = { date: 'date', ...fields('string', 'kind documentId number'), ...fields('integer', 'amount balance') };
const STATEMENT = {
  party: fields('string', 'id name kind'),
  ...fields('string', 'side currency nextCursor'),
  currencies: ['string'],
  ...fields('integer', 'opening closing'),
  rows: [ENTRY],
};
const COLLECTION = {
  date: 'date',
  ...fields('string', 'id kind partyName number method documentId'),
  amount: 'integer',
};
const PROFIT = {
  ...fields('integer', 'revenue expenses writeOffs exchangeGain profit'),
  categories: [{ ...fields('string', 'categoryId name'), amount: 'integer' }],
};
const CASH_FLOW = fields('integer', 'moneyIn moneyOut balance');
const WEEK = { ...fields('date', 'from to'), ...CASH_FLOW };
const CASH_AHEAD = { date: 'date', ...fields('integer', 'opening doubtful'), ...CASH_FLOW, lowest: WEEK, rows: [WEEK] };
const CASH_ITEM = { date: 'date', ...fields('string', 'kind recordId number partyName reason'), amount: 'integer' };

const onDay = object({ asOf: date() });
const ofParty = periodSchema.shape({
  partyId: id().required(),
  currency: currency(),
  side: choice(Object.keys(AREA_OF_SIDE)),
});
const paging = object({ limit: integer(1, LIMITS.printedRows), cursor: text(100) });

// Each report answers JSON at its address, and a file at the same with .csv or .pdf.
// The paged ones read a row for each document or item, and so run off the main thread.
function report(name, filters, output, longRead = Boolean(output.nextCursor)) {
  const { path, areas, columns, sortedBy } = REPORTS[name];
  const input = sortedBy ? filters.shape(sorting(Object.keys(columns))) : filters;
  const access = staff(areas.length ? areas : Object.values(AREA_OF_SIDE), 'view');
  const at = (extension, run, options) => get(`/reports/${path}${extension}`, access, run, { longRead, ...options });
  return [
    at('', showReport(name), { input: output.nextCursor ? input.concat(paging) : input, output }),
    at('.csv', downloadReportCsv(name), { input: input.concat(csvStyleSchema), output: RAW }),
    at('.pdf', downloadReportPdf(name), { input, output: RAW }),
  ];
}

export default [
  report('revenue', periodSchema, BY_MONTH),
  report('expenses', periodSchema, BY_MONTH),
  report('collected', periodSchema, BY_MONTH),
  report('receivables', onDay, AGEING),
  report('payables', onDay, AGEING),
  report('salesByClient', periodSchema, paged({ ...PARTY, ...fields('integer', 'invoices amount') })),
  report('salesByItem', periodSchema, paged(ITEM)),
  report('tax', taxPeriodSchema, {
    ...TAX,
    basis: 'string',
    rows: [{ taxRate: 'number', ...fields('string', 'name category taxKey'), ...TAX }],
  }),
  report('euSales', periodSchema, paged({ ...PARTY, ...fields('string', 'vatId category'), amount: 'integer' })),
  report('profit', taxPeriodSchema, { ...PROFIT, basis: 'string', rows: [{ month: 'string', ...PROFIT }] }, true),
  get('/reports/profit', staff(REPORTS.profit.areas, 'view'), showReport('profit'), {
    input: taxPeriodSchema,
    output: fields('integer', 'revenue expenses exchangeGain profit'),
    longRead: true,
  }),
  report('cashAhead', object({}), CASH_AHEAD, true),
  get('/reports/cash-ahead/items', staff(REPORTS.cashAhead.areas, 'view'), listCashAheadItems, {
    input: listOf({ date: date() }),
    output: pageOf(CASH_ITEM),
    table: CASH_ITEM_TABLE,
    csv: { rowOf: cashItemCsvRow },
    longRead: true,
  }),
  report('stockValue', object({}), paged({ ...ITEM, cost: 'integer' })),
  report('statement', ofParty, STATEMENT),
  get('/reports/collections', staff('invoices', 'view'), listCollections, {
    input: periodSchema.concat(listOf()),
    output: pageOf(COLLECTION),
    table: COLLECTION_TABLE,
    csv: { rowOf: entryCsvRow },
  }),
].flat();
