import { TYPE_NAMES } from '#domain/documents.js';
import { byId, changesTo, choice } from '#domain/schemas/fields.js';
import { numberingSchema, taxRateSchema } from '#domain/schemas/invoicingSettings.js';
import * as accounting from '#server/controllers/accounting/index.js';
import { anyStaff, staff } from '#server/pipeline/access.js';
import { create, get, patch, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';

const TAX_RATE = { ...fields('string', 'id name'), rate: 'number', isDefault: 'boolean', version: 'integer' };
const NUMBERING = { ...fields('string', 'type prefix nextNumber'), nextSerial: 'integer' };

const may = (action) => staff('settings', action);

export default [
  get('/tax-rates', anyStaff, accounting.listTaxRates, { output: pageOf(TAX_RATE) }),
  create('/tax-rates', may('create'), accounting.createTaxRate, { input: taxRateSchema, output: TAX_RATE }),
  patch('/tax-rates/:id', may('edit'), accounting.updateTaxRate, { input: changesTo(taxRateSchema), output: TAX_RATE }),
  remove('/tax-rates/:id', may('delete'), accounting.deleteTaxRate, { input: byId }),

  get('/numbering', may('view'), accounting.listNumbering, { output: pageOf(NUMBERING) }),
  patch('/numbering/:type', may('edit'), accounting.changeNumbering, {
    input: numberingSchema.shape({ type: choice(TYPE_NAMES).required() }),
    output: NUMBERING,
  }),
];
