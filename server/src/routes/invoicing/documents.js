import { DOCUMENT_AREAS, STATUSES, TYPE_NAMES } from '#domain/documents.js';
import { EU_CATEGORIES } from '#domain/euSales.js';
import { BASES } from '#domain/reports.js';
import { documentSchema, returnSchema, writeOffSchema } from '#domain/schemas/documents.js';
import { missingDetailsSchema, sendingSchema } from '#domain/schemas/sending.js';
import { byId, changesTo, choice, date, flag, id, listOf, object, percent, text } from '#domain/schemas/fields.js';
import { keepingExpenses, passingOnExpenses } from '#server/controllers/expenses/index.js';
import * as invoicing from '#server/controllers/invoicing/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, patch, post, remove } from '#server/pipeline/declare.js';
import { fields, pageOf, pick } from '#server/pipeline/shapes.js';
import { DOCUMENT, DOCUMENT_SUMMARY, LINE } from './shapes.js';

const EVENT = { ...fields('string', 'id kind userName relatedId note'), amount: 'integer', at: 'instant' };
const HISTORY = { events: [EVENT], related: [DOCUMENT_SUMMARY], recurringId: 'string', writtenOff: 'integer' };
const TAKEN = pick(LINE, 'qty discountShare amount tax taxes');

const filters = listOf({
  type: choice(TYPE_NAMES),
  status: choice(STATUSES),
  partyId: id(),
  sourceDocId: id(),
  recurringId: id(),
  unpaid: flag(),
  overdue: flag(),
  writtenOff: flag(),
  from: date(),
  to: date(),
  dueFrom: date(),
  dueTo: date(),
});
const behindFigure = filters.shape({
  booked: choice(['sales', 'purchases']),
  itemId: id(),
  withoutItem: flag(),
  categoryId: id(),
  taxRate: percent(),
  taxKey: text().matches(/^[\w-]*:\d{1,3}(\.\d+)?:\w+$/),
  ofTax: flag(),
  ofExpensedTax: flag(),
  basis: choice(BASES),
  euCategory: choice(EU_CATEGORIES),
  vatId: text(),
});

const may = (action) => staff(DOCUMENT_AREAS, action);
const one = { input: byId, output: DOCUMENT };
const SENT_OR_ASKED = { ...DOCUMENT, question: 'string', missing: 'json' };
const saving = (schema) => ({ input: schema.shape({ send: sendingSchema.default(undefined) }), output: SENT_OR_ASKED });

export default [
  get('/documents', may('view'), invoicing.listDocuments, {
    input: filters,
    output: pageOf(DOCUMENT_SUMMARY),
    table: invoicing.DOCUMENT_TABLE,
  }),
  get('/document-totals', may('view'), invoicing.sumDocuments, {
    input: filters.omit(['limit', 'cursor']),
    output: { types: [{ type: 'string', ...fields('integer', 'count total balance overdue') }] },
    longRead: true,
  }),
  // The same list, with filters that may have to read every line.
  get('/reports/documents', may('view'), invoicing.listFigureDocuments, {
    input: behindFigure,
    output: pageOf({ ...DOCUMENT_SUMMARY, amount: 'integer' }),
    table: invoicing.FIGURE_TABLE,
    longRead: true,
  }),
  create(
    '/documents',
    may('create'),
    invoicing.thenSend(passingOnExpenses(invoicing.createDocument)),
    saving(documentSchema),
  ),
  get('/documents/:id', may('view'), invoicing.showDocument, one),
  patch(
    '/documents/:id',
    may('edit'),
    invoicing.thenSend(passingOnExpenses(invoicing.editDocument)),
    saving(changesTo(documentSchema)),
  ),
  remove('/documents/:id', may('delete'), invoicing.deleteDocument, { input: byId }),
  get('/documents/:id/history', may('view'), invoicing.showHistory, { ...one, output: HISTORY }),

  get('/documents/:id/send-check', may('edit'), invoicing.checkSend, {
    input: changesTo(object({ warehouseId: id() })),
    output: { warehouseId: 'string', ...fields('date', 'issueDate dueDate') },
  }),
  post('/documents/:id/details', may('edit'), invoicing.fillInDetails, {
    ...one,
    input: changesTo(missingDetailsSchema),
  }),
  // Issuing audits itself, and a question changes nothing.
  post('/documents/:id/send', may('edit'), invoicing.sendOrAsk, {
    input: changesTo(sendingSchema),
    output: SENT_OR_ASKED,
    audit: false,
  }),
  create('/documents/:id/duplicate', may('create'), invoicing.duplicateDocument, one),

  post('/documents/:id/void', may('delete'), invoicing.voidDocument, one),
  create('/documents/:id/correct', may('delete'), keepingExpenses(invoicing.correctDocument), one),
  get('/documents/:id/returnable', may('view'), invoicing.listReturnableLines, {
    ...one,
    output: pageOf({
      ...LINE,
      qtyLeft: 'number',
      amountLeft: 'integer',
      movesStock: 'boolean',
      returned: TAKEN,
      goodsReturned: TAKEN,
    }),
  }),
  create(
    '/documents/:id/return',
    may('create'),
    invoicing.thenSend(invoicing.createReturn),
    saving(byId.concat(returnSchema)),
  ),
  post('/documents/:id/write-off', may('delete'), invoicing.writeOffBalance, {
    ...one,
    input: byId.concat(writeOffSchema),
  }),
  post('/documents/:id/undo-write-off', may('delete'), invoicing.undoWriteOff, {
    ...one,
    input: byId.shape({ asOfToday: flag() }),
  }),
];
