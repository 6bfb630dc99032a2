import { LIMITS } from '#domain/limits.js';
import { byId, exchangeRate, object } from '#domain/schemas/fields.js';
import * as supplierInvoices from '#server/controllers/supplierInvoices/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get } from '#server/pipeline/declare.js';
import { fields, RAW } from '#server/pipeline/shapes.js';
import { DOCUMENT } from '../invoicing/shapes.js';

const RECEIVED = {
  ...fields('boolean', 'isEInvoice isDirectDebit'),
  ...fields('string', 'currency payee bic reference terms earlier'),
  accounts: ['string'],
  accountChange: fields('string', 'account former'),
  prepaid: 'integer',
  replaces: fields('string', 'id number'),
};

const viewer = staff('purchases', 'view');

export default [
  create('/imports/e-invoice', staff('purchases', 'create'), supplierInvoices.importUploadedEInvoice, {
    input: object({ exchangeRate: exchangeRate() }),
    output: { ...DOCUMENT, ...fields('boolean', 'isRepeat isPlain') },
    upload: LIMITS.uploadBytes,
    transaction: false,
    limits: [{ name: 'eInvoiceImports', points: 300, seconds: 60, by: ({ user }) => user.id }],
  }),
  get('/documents/:id/received', viewer, supplierInvoices.showReceived, { input: byId, output: RECEIVED }),
  get('/documents/:id/received/pdf', viewer, supplierInvoices.showReceivedPdf, { input: byId, output: RAW }),
];
