import { sql } from 'kysely';
import { formatDate } from '#domain/dates.js';
import { formatDecimal } from '#domain/money.js';
import { IS_BOOKED, linesWithDocuments } from '#server/controllers/books/index.js';
import { DOCUMENT_ROW } from './documents.js';
import { linesOf } from './figures.js';
import { details, money, quantity } from './parts.js';

const LINE_ROW = {
  columns: [...DOCUMENT_ROW.columns, 'description', 'qty', 'unitPrice'],
  present: (ctx, row) => ({
    ...DOCUMENT_ROW.present(ctx, row),
    detail: details(
      row.description.slice(0, 80),
      `${formatDecimal(Number(row.qty), ctx.language)} × ${ctx.money(row.unitPrice)}`,
      formatDate(row.issueDate, ctx.language),
    ),
  }),
};

const ofType = (type) => sql`type = ${type} and ${IS_BOOKED}`;
const MEASURES = { net: money('amount'), qty: quantity('qty') };

// Single lines of invoices: what was charged for an item, when, and at what price.
const invoiceLines = (type, area) => ({
  ...linesOf(ofType(type)),
  isFigure: false,
  isLines: true,
  areas: [area],
  from: (ctx) => linesWithDocuments(ctx).where(ofType(type)),
  measures: { ...MEASURES, price: money('unitPrice', { unsummed: true }) },
  row: LINE_ROW,
});

export const LINE_SUBJECTS = {
  salesLines: invoiceLines('salesInvoice', 'invoices'),
  purchaseLines: invoiceLines('purchaseInvoice', 'purchases'),
  returned: {
    ...linesOf(ofType('salesReturn')),
    areas: ['invoices'],
    measures: MEASURES,
    withoutReturns: undefined,
    row: LINE_ROW,
  },
};
