import { anyDocuments } from './documents.js';

const invoice = (it) => ({ id: it.invoice.id });

const bill = (it) => ({ id: it.expense.id });

export const routes = {
  'POST /imports/e-invoice': ['purchases:create'],
  'GET /documents/:id/received': ['purchases:view', bill],
  'GET /documents/:id/received/pdf': ['purchases:view', bill],
  'GET /documents/:id/e-invoice': [anyDocuments('view'), (it) => ({ ...invoice(it), format: 'peppol' })],
  'GET /portal/documents/:id/e-invoice': ['portal', invoice],
  'GET /p/d/:token/e-invoice': ['visitor', (it) => ({ token: it.shareToken })],
};
