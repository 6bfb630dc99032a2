import { DOCUMENT_AREAS } from '#domain/documents.js';
import { byId } from '#domain/schemas/fields.js';
import * as accounting from '#server/controllers/accounting/index.js';
import { staff } from '#server/pipeline/access.js';
import { get } from '#server/pipeline/declare.js';
import { RAW } from '#server/pipeline/shapes.js';

export default [
  get('/documents/:id/pdf', staff(DOCUMENT_AREAS, 'view'), accounting.showDocumentPdf, { input: byId, output: RAW }),
];
