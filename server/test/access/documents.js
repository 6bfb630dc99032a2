import { line } from '../support/records.js';

export const anyDocuments = (action) => `invoices:${action} proposals:${action} purchases:${action}`;
const editor = `${anyDocuments('create')} ${anyDocuments('edit')}`;

const draft = (it) => ({ id: it.draft.id });
const invoice = (it) => ({ id: it.invoice.id });
const content = (it) => ({
  partyId: it.client.id,
  warehouseId: it.warehouse.id,
  issueDate: '2027-01-05',
  lines: [line(1, 100, 20, { itemId: it.item.id, discount: 5 })],
});
const sending = (it) => ({ ...draft(it), warehouseId: it.warehouse.id });

export const routes = {
  'GET /documents': [anyDocuments('view'), (it) => ({ partyId: it.client.id, q: 'inv', from: '2027-01-01' })],
  'GET /document-totals': [anyDocuments('view'), (it) => ({ partyId: it.client.id })],
  'GET /exports/documents.zip': [anyDocuments('view'), (it) => ({ ids: invoice(it).id })],
  'POST /documents': [anyDocuments('create'), (it) => ({ type: 'salesInvoice', ...content(it) })],
  'GET /documents/:id': [anyDocuments('view'), invoice],
  'PATCH /documents/:id': [anyDocuments('edit'), (it) => ({ ...draft(it), ...content(it) })],
  'DELETE /documents/:id': [anyDocuments('delete'), draft],
  'GET /documents/:id/history': [anyDocuments('view'), invoice],
  'GET /documents/:id/send-check': [anyDocuments('edit'), sending],
  'POST /documents/:id/details': [anyDocuments('edit'), (it) => ({ ...draft(it), party: { city: 'Leeds' } })],
  'POST /documents/:id/send': [anyDocuments('edit'), sending],
  'POST /documents/:id/duplicate': [anyDocuments('create'), invoice],
  'POST /documents/:id/void': [anyDocuments('delete'), invoice],
  'POST /documents/:id/correct': [anyDocuments('delete'), invoice],
  'GET /documents/:id/returnable': [anyDocuments('view'), invoice],
  'POST /documents/:id/return': [
    anyDocuments('create'),
    (it) => ({ ...invoice(it), lines: [{ lineId: it.invoice.lines[0].id, qty: 1 }] }),
  ],
  'POST /documents/:id/write-off': [anyDocuments('delete'), (it) => ({ ...invoice(it), reason: 'Lost' })],
  'POST /documents/:id/undo-write-off': [anyDocuments('delete'), invoice],
  'GET /pickers/parties': [anyDocuments('view')],
  'GET /pickers/parties/:id': [anyDocuments('view'), (it) => ({ id: it.client.id })],
  'POST /pickers/parties': [editor, () => ({ name: 'Quick' })],
  'GET /pickers/items': [editor],
  'GET /pickers/items/:id': [editor, (it) => ({ id: it.item.id })],
  'POST /pickers/items': [editor, () => ({ name: 'Quick', kind: 'service', price: 100 })],
  'GET /pickers/recent': [editor, () => ({ type: 'salesInvoice' })],
  'GET /pickers/warehouses': [editor],
};
