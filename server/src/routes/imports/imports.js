import { INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { CLIENT_KINDS } from '#domain/schemas/clients.js';
import { byId, choice, flag, id, listOf, object, text } from '#domain/schemas/fields.js';
import { IMPORT_AREAS, importer, listImports, undoImport } from '#server/controllers/imports/index.js';
import { staff } from '#server/pipeline/access.js';
import { get, post } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';
import { ABOUT_A_ROW, FILE_UPLOAD, SHEET_LAYOUT, SHEET_OPTIONS } from './shapes.js';

const OUTCOME = {
  ...SHEET_LAYOUT,
  ...fields('integer', 'created skipped failed noticed totalOwed newClients'),
  ...fields('string', 'id type clientKind'),
  skips: [ABOUT_A_ROW],
  preview: [{ ...fields('string', 'title detail currency'), ...fields('integer', 'row amount') }],
  rates: [{ currency: 'string', exchangeRate: 'number' }],
  warehouse: fields('string', 'id name'),
};

const IMPORT = {
  ...fields('string', 'id kind area fileName'),
  count: 'integer',
  ...fields('instant', 'createdAt undoneAt'),
};

const importOf = (kind, areas, choices) =>
  post(`/imports/${kind}`, staff(areas, 'create'), importer(kind), {
    input: object({ ...SHEET_OPTIONS, ...choices }),
    output: OUTCOME,
    ...FILE_UPLOAD,
  });

export default [
  importOf('clients', 'crm', { clientKind: choice(CLIENT_KINDS) }),
  importOf('items', 'inventory', { warehouseId: id() }),
  importOf('invoices', ['invoices', 'purchases'], {
    type: choice(Object.values(INVOICE_TYPE_OF_SIDE)),
    dateOrder: choice(['dayFirst', 'monthFirst']),
    amountsPer: choice(['line', 'invoice']),
    remind: flag(),
    rates: text(1000),
  }),
  get('/imports', staff(IMPORT_AREAS, 'create'), listImports, { input: listOf(), output: pageOf(IMPORT) }),
  post('/imports/:id/undo', staff(IMPORT_AREAS, 'delete'), undoImport, {
    input: byId,
    output: IMPORT,
    whenFull: true,
    transaction: false,
  }),
];
