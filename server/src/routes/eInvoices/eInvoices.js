import { DOCUMENT_AREAS } from '#domain/documents.js';
import { E_INVOICE_FORMATS } from '#domain/eInvoices.js';
import { byId, choice } from '#domain/schemas/fields.js';
import * as eInvoices from '#server/controllers/eInvoices/index.js';
import { staff } from '#server/pipeline/access.js';
import { get } from '#server/pipeline/declare.js';
import { RAW } from '#server/pipeline/shapes.js';

export default [
  get('/documents/:id/e-invoice', staff(DOCUMENT_AREAS, 'view'), eInvoices.showEInvoice, {
    input: byId.shape({ format: choice(E_INVOICE_FORMATS) }),
    output: RAW,
  }),
];
