import { INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { ENCODINGS } from '#domain/encodings.js';
import { LIMITS } from '#domain/limits.js';
import { CLIENT_KINDS } from '#domain/schemas/clients.js';
import { byId, choice, flag, id, listOf, object, text } from '#domain/schemas/fields.js';
import { IMPORT_AREAS, importer, listImports, undoImport } from '#server/controllers/imports/index.js';
import { staff } from '#server/pipeline/access.js';
import { get, post } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';

const ABOUT_A_ROW = { row: 'integer', message: 'string' };

const OUTCOME = {
  ...fields('integer', 'created skipped failed noticed headerRow totalOwed newClients'),
  errors: [ABOUT_A_ROW],
  skips: [ABOUT_A_ROW],
  notices: [ABOUT_A_ROW],
  ...fields('string', 'id sheet encoding type clientKind'),
  encodings: [fields('string', 'value example')],
  sheets: ['string'],
  columns: [fields('string', 'heading field example')],
  fields: [fields('string', 'value label')],
  missing: ['string'],
  questions: [{ ...fields('string', 'name column value'), row: 'integer' }],
  preview: [{ ...fields('string', 'title detail'), ...fields('integer', 'row amount') }],
  warehouse: fields('string', 'id name'),
};

const IMPORT = {
  ...fields('string', 'id kind area fileName'),
  count: 'integer',
  ...fields('instant', 'createdAt undoneAt'),
};

const FILES_PER_USER = { name: 'imports', points: 60, seconds: 60, by: ({ user }) => user.id };

const importOf = (kind, areas, choices) =>
  post(`/imports/${kind}`, staff(areas, 'create'), importer(kind), {
    input: object({
      dryRun: flag(),
      columns: text(15_000),
      sheet: text(),
      encoding: choice(Object.keys(ENCODINGS)),
      decimalMark: choice(['point', 'comma']),
      ...choices,
    }),
    output: OUTCOME,
    upload: LIMITS.importBytes,
    transaction: false,
    limits: [FILES_PER_USER],
  });

export default [
  importOf('clients', 'crm', { clientKind: choice(CLIENT_KINDS) }),
  importOf('items', 'inventory', { warehouseId: id() }),
  importOf('invoices', ['invoices', 'purchases'], {
    type: choice(Object.values(INVOICE_TYPE_OF_SIDE)),
    dateOrder: choice(['dayFirst', 'monthFirst']),
    amountsPer: choice(['line', 'invoice']),
    remind: flag(),
  }),
  get('/imports', staff(IMPORT_AREAS, 'create'), listImports, { input: listOf(), output: pageOf(IMPORT) }),
  post('/imports/:id/undo', staff(IMPORT_AREAS, 'delete'), undoImport, { input: byId, output: IMPORT, whenFull: true }),
];
