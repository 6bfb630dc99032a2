import { workspaceSchema } from '#domain/schemas/workspace.js';
import { showSamplePdf } from '#server/controllers/invoicing/index.js';
import { staff } from '#server/pipeline/access.js';
import { get } from '#server/pipeline/declare.js';
import { RAW } from '#server/pipeline/shapes.js';

export default [
  get('/workspace/sample.pdf', staff('settings', 'edit'), showSamplePdf, {
    input: workspaceSchema.pick(['brandColor', 'pdfLayout']),
    output: RAW,
  }),
];
