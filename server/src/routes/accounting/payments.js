import { byId, listOf } from '#domain/schemas/fields.js';
import { paymentSchema } from '#domain/schemas/payments.js';
import * as accounting from '#server/controllers/accounting/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, post } from '#server/pipeline/declare.js';
import { pageOf } from '#server/pipeline/shapes.js';
import { PAYMENT } from './shapes.js';

const may = (action) => staff(['invoices', 'purchases'], action);

export default [
  get('/documents/:id/payments', may('view'), accounting.listDocumentPayments, {
    input: byId.concat(listOf()),
    output: pageOf(PAYMENT),
  }),
  create('/documents/:id/payments', may('edit'), accounting.recordPayment, {
    input: byId.concat(paymentSchema),
    output: PAYMENT,
  }),
  post('/payments/:id/reverse', may('delete'), accounting.reversePayment, { input: byId, output: PAYMENT }),
];
