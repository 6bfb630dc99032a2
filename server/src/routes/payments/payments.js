import { byId, choice, currency, date, email, id, listOf, object } from '#domain/schemas/fields.js';
import * as schemas from '#domain/schemas/payments.js';
import * as payments from '#server/controllers/payments/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, patch, post, remove } from '#server/pipeline/declare.js';
import { fields, NOTHING, pageOf, pick, RAW } from '#server/pipeline/shapes.js';
import { PAYMENT_CSV_COLUMNS, PAYMENT_IN_FULL, PAYMENT_OPTIONS, PROBLEM, REFUND } from './shapes.js';
import { DOCUMENT, PAYMENT } from '../invoicing/shapes.js';

const may = (action) => staff(['invoices', 'purchases'], action);
const side = choice(schemas.SIDES);

const filters = listOf({
  side,
  partyId: id(),
  method: choice([...schemas.PAYMENT_METHODS, 'local']),
  status: choice([...schemas.PAYMENT_STATUSES, 'reversed']),
  bankAccountId: id(),
  from: date(),
  to: date(),
});
const paymentList = {
  output: pageOf(PAYMENT_IN_FULL),
  csv: { shape: PAYMENT_CSV_COLUMNS, rowOf: payments.paymentCsvRow },
};
const refunding = (schema) => ({ input: byId.concat(schema), output: REFUND, transaction: false });

export default [
  get('/documents/:id/payments', may('view'), payments.listDocumentPayments, {
    input: byId.concat(listOf()),
    ...paymentList,
  }),
  create('/documents/:id/payments', may('edit'), payments.recordPayment, {
    input: byId.concat(schemas.paymentSchema),
    output: { ...PAYMENT, exchangeGain: 'integer' },
  }),
  get('/payment-options', may('view'), payments.showPaymentOptions, { output: PAYMENT_OPTIONS }),
  get('/payments', may('view'), payments.listPayments, {
    input: filters,
    ...paymentList,
    table: payments.PAYMENT_TABLE,
  }),
  get('/payment-totals', may('view'), payments.sumPayments, {
    input: filters.omit(['limit', 'cursor']),
    output: { sides: [{ side: 'string', count: 'integer', amount: 'integer' }] },
    longRead: true,
  }),
  get('/payments/:id', may('view'), payments.showPayment, {
    input: byId,
    output: {
      ...PAYMENT_IN_FULL,
      exchangeGain: 'integer',
      parts: [pick(PAYMENT_IN_FULL, 'id documentId number amount')],
    },
  }),
  patch('/payments/:id', may('edit'), payments.changePaymentAccount, {
    input: byId.concat(schemas.paymentAccountSchema),
    output: PAYMENT_IN_FULL,
  }),
  post('/payments/:id/reverse', may('delete'), payments.reversePayment, { input: byId, output: PAYMENT }),
  get('/payments/:id/pdf', staff('invoices', 'view'), payments.showReceiptPdf, { input: byId, output: RAW }),
  post('/payments/:id/receipt', staff('invoices', 'edit'), payments.emailReceipt, {
    input: byId.shape({ to: email() }),
    output: NOTHING,
  }),

  get('/receipts/invoices', may('view'), payments.listReceiptInvoices, {
    input: object({ partyId: id().required(), side }),
    output: pageOf({
      ...pick(DOCUMENT, 'id number issueDate dueDate currency balance baseBalance duePart'),
      payable: 'integer',
    }),
  }),
  create('/receipts', may('edit'), payments.recordReceipt, {
    input: schemas.receiptSchema,
    output: { ...fields('string', 'id currency'), ...fields('integer', 'amount baseAmount kept'), payments: [PAYMENT] },
  }),

  create('/payments/:id/refunds', may('delete'), payments.refundPayment, refunding(schemas.refundSchema)),
  create('/clients/:id/credit/refunds', may('delete'), payments.refundCredit, refunding(schemas.creditRefundSchema)),
  post('/refunds/:id/reverse', may('delete'), payments.reverseRefund, { input: byId, output: REFUND }),

  get('/clients/:id/credit', may('view'), payments.showCredit, {
    input: byId.shape({ side, currency: currency() }),
    output: {
      currency: 'string',
      credit: 'integer',
      credits: [pick(PAYMENT, 'currency amount')],
      payments: [PAYMENT_IN_FULL],
      refunds: [REFUND],
    },
  }),
  get('/documents/:id/settlement', may('view'), payments.showSettlement, {
    input: byId,
    output: { ...fields('integer', 'credit creditApplied payableOnline pendingAmount'), providers: ['string'] },
  }),
  post('/documents/:id/apply-credit', may('edit'), payments.applyCredit, {
    input: byId.concat(schemas.applyCreditSchema),
    output: DOCUMENT,
  }),
  post('/documents/:id/withdraw-credit', may('delete'), payments.withdrawCredit, { input: byId, output: DOCUMENT }),

  get('/attention', staff('invoices', 'view'), payments.listProblems, {
    input: listOf(),
    output: pageOf(PROBLEM),
    csv: { rowOf: payments.problemCsvRow },
  }),
  get('/attention/count', staff('invoices', 'view'), payments.countProblems, { output: { count: 'integer' } }),
  remove('/attention/:id', staff('invoices', 'edit'), payments.dismissProblem, { input: byId }),
];
