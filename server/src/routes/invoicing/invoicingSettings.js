import { TYPE_NAMES } from '#domain/documents.js';
import { byId, changesTo, choice } from '#domain/schemas/fields.js';
import { defaultTaxesSchema, numberingSchema, taxRateSchema } from '#domain/schemas/invoicingSettings.js';
import * as invoicing from '#server/controllers/invoicing/index.js';
import { anyStaff, staff } from '#server/pipeline/access.js';
import { create, get, patch, put, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';

const TAX_RATE = {
  ...fields('string', 'id name category reason'),
  rate: 'number',
  ...fields('boolean', 'recoverable isDefault'),
  version: 'integer',
};
const NUMBERING = {
  ...fields('string', 'type prefix nextNumber'),
  nextSerial: 'integer',
  nextSerials: fields('integer', 'running yearly'),
  numberAtIssue: 'boolean',
};

const may = (action) => staff('settings', action);

export default [
  get('/tax-rates', anyStaff, invoicing.listTaxRates, { output: pageOf(TAX_RATE) }),
  create('/tax-rates', may('create'), invoicing.createTaxRate, { input: taxRateSchema, output: TAX_RATE }),
  patch('/tax-rates/:id', may('edit'), invoicing.updateTaxRate, { input: changesTo(taxRateSchema), output: TAX_RATE }),
  remove('/tax-rates/:id', may('delete'), invoicing.deleteTaxRate, { input: byId }),
  put('/default-taxes', may('edit'), invoicing.setDefaultTaxes, {
    input: defaultTaxesSchema,
    output: pageOf(TAX_RATE),
  }),

  get('/numbering', may('view'), invoicing.listNumbering, { output: pageOf(NUMBERING) }),
  patch('/numbering/:type', may('edit'), invoicing.changeNumbering, {
    input: numberingSchema.shape({ type: choice(TYPE_NAMES).required() }),
    output: NUMBERING,
  }),
];
