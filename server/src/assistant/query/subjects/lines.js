import { sql } from 'kysely';
import { formatDate } from '#domain/dates.js';
import { formatDecimal } from '#domain/money.js';
import { BOOKED_AMOUNT, IS_BOOKED, linesWithDocuments } from '#server/controllers/books/index.js';
import { DOCUMENT_ROW } from './documents.js';
import { linesOf } from './figures.js';
import { details, money, quantity } from './parts.js';

const LINE_ROW = {
  columns: [...DOCUMENT_ROW.columns, 'description', 'qty', 'unitPrice', 'currency'],
  present: (ctx, row) => ({
    ...DOCUMENT_ROW.present(ctx, row),
    detail: details(
      row.description.slice(0, 80),
      `${formatDecimal(Number(row.qty), ctx.language)} × ${ctx.money(row.unitPrice, row.currency)}`,
      formatDate(row.issueDate, ctx.language),
    ),
  }),
};

const ofType = (type) => sql`type = ${type} and ${IS_BOOKED}`;
const MEASURES = { net: money(BOOKED_AMOUNT), qty: quantity('qty') };
// In another currency, a price is worth what its line is.
const PRICE = sql`coalesce(cast(round(1.0 * "baseAmount" / nullif(amount, 0) * "unitPrice") as bigint), "unitPrice")`;

// Single lines of invoices: what was charged for an item, when, and at what price.
const invoiceLines = (type, area) => ({
  ...linesOf(ofType(type)),
  isFigure: false,
  isLines: true,
  areas: [area],
  from: (ctx) => linesWithDocuments(ctx).where(ofType(type)),
  measures: { ...MEASURES, price: money(PRICE, { unsummed: true }) },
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
