import { anyDocuments } from './documents.js';

const invoice = (it) => ({ id: it.invoice.id });

export const routes = {
  'GET /documents/:id/e-invoice': [anyDocuments('view'), (it) => ({ ...invoice(it), format: 'peppol' })],
  'GET /portal/documents/:id/e-invoice': ['portal', invoice],
  'GET /p/d/:token/e-invoice': ['visitor', (it) => ({ token: it.shareToken })],
};
