import { DOCUMENT_AREAS } from '#domain/documents.js';
import { flag, idsText, object } from '#domain/schemas/fields.js';
import { csvStyleSchema, taxPeriodSchema } from '#domain/schemas/reports.js';
import { exportChosenPdfs, exportPeriod, exportWorkspace } from '#server/controllers/exports/index.js';
import { staff } from '#server/pipeline/access.js';
import { get } from '#server/pipeline/declare.js';
import { RAW } from '#server/pipeline/shapes.js';

const ARCHIVES = { name: 'archives', points: 30, seconds: 3600, by: ({ user }) => user.id };
const archive = { output: RAW, longRead: true, limits: [ARCHIVES] };

export default [
  get('/exports/documents.zip', staff(DOCUMENT_AREAS, 'view'), exportChosenPdfs, {
    ...archive,
    input: object({ ids: idsText().required() }),
  }),
  // These controllers ask for more: both sides of the books, and the owner's role.
  get('/exports/period.zip', staff('invoices', 'view'), exportPeriod, {
    ...archive,
    input: taxPeriodSchema.concat(csvStyleSchema).shape({ pdfs: flag() }),
  }),
  get('/exports/workspace.zip', staff('settings', 'view'), exportWorkspace, { ...archive, unscoped: true }),
];
