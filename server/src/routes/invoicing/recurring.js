import { RECURRING_STATUSES } from '#domain/recurrence.js';
import { byId, changesTo, choice, flag, id, listOf, object } from '#domain/schemas/fields.js';
import { newRecurringSchema, recurringSchema } from '#domain/schemas/recurring.js';
import * as invoicing from '#server/controllers/invoicing/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, patch, post, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';
import { LINE } from './shapes.js';

const SUMMARY = {
  ...fields('string', 'id partyId partyName frequency mode status problem currency'),
  ...fields('date', 'anchorDate nextDate endDate'),
  ...fields('integer', 'version total missed'),
  paused: 'boolean',
};
const SCHEDULE = {
  ...SUMMARY,
  ...fields('string', 'warehouseId orderReference notes servicePeriod deliveryAddress'),
  paymentTerms: 'integer',
  ...invoicing.PRICING,
  lines: [LINE],
};

const may = (action) => staff('invoices', action);
const filters = listOf({ status: choice(RECURRING_STATUSES), partyId: id() });

export default [
  get('/recurring-invoices', may('view'), invoicing.listRecurring, {
    input: filters,
    output: pageOf(SUMMARY),
    table: invoicing.RECURRING_TABLE,
  }),
  create('/recurring-invoices', may('create'), invoicing.createRecurring, {
    input: newRecurringSchema,
    output: SCHEDULE,
  }),
  get('/recurring-invoices/:id', may('view'), invoicing.showRecurring, { input: byId, output: SCHEDULE }),
  patch('/recurring-invoices/:id', may('edit'), invoicing.updateRecurring, {
    input: changesTo(recurringSchema),
    output: SCHEDULE,
  }),
  post('/recurring-invoices/:id/catch-up', may('edit'), invoicing.catchUpRecurring, {
    input: changesTo(object({ skip: flag() })),
    output: SCHEDULE,
  }),
  remove('/recurring-invoices/:id', may('delete'), invoicing.deleteRecurring, { input: byId }),
];
