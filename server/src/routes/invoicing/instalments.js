import { changesTo } from '#domain/schemas/fields.js';
import { instalmentsSchema } from '#domain/schemas/instalments.js';
import { splitInvoice } from '#server/controllers/invoicing/index.js';
import { staff } from '#server/pipeline/access.js';
import { put } from '#server/pipeline/declare.js';
import { DOCUMENT } from './shapes.js';

export default [
  put('/documents/:id/instalments', staff('invoices', 'edit'), splitInvoice, {
    input: changesTo(instalmentsSchema).concat(instalmentsSchema),
    output: DOCUMENT,
  }),
];
