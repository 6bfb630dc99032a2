import { line } from '../support/records.js';

const schedule = (it) => ({
  partyId: it.client.id,
  warehouseId: it.warehouse.id,
  frequency: 'monthly',
  nextDate: '2090-01-31',
  lines: [line(1, 100, 20, { itemId: it.item.id })],
});
const recurring = (it) => ({ id: it.recurring.id });
const taxRate = (it) => ({ id: it.taxRate.id });

export const seed = async (owner, records) => ({
  recurring: await owner.post('/recurring-invoices', schedule(records)),
  taxRate: await owner.post('/tax-rates', { name: 'Standard', rate: 20 }),
});

export const routes = {
  'GET /recurring-invoices': ['invoices:view', (it) => ({ partyId: it.client.id, q: 'harbour' })],
  'POST /recurring-invoices': ['invoices:create', schedule],
  'GET /recurring-invoices/:id': ['invoices:view', recurring],
  'PATCH /recurring-invoices/:id': ['invoices:edit', (it) => ({ ...recurring(it), ...schedule(it) })],
  'POST /recurring-invoices/:id/catch-up': ['invoices:edit', recurring],
  'DELETE /recurring-invoices/:id': ['invoices:delete', recurring],
  'GET /tax-rates': ['staff'],
  'POST /tax-rates': ['settings:create', () => ({ name: 'Reduced', rate: 5.5 })],
  'PATCH /tax-rates/:id': ['settings:edit', (it) => ({ ...taxRate(it), rate: 21 })],
  'DELETE /tax-rates/:id': ['settings:delete', taxRate],
  'PUT /default-taxes': ['settings:edit', () => ({ taxIds: [] })],
  'GET /numbering': ['settings:view'],
  'PATCH /numbering/:type': ['settings:edit', () => ({ type: 'salesInvoice', prefix: 'R-', nextSerial: 500 })],
};
