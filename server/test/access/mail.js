import { anyDocuments } from './documents.js';

const invoice = (it) => ({ id: it.invoice.id });

export const routes = {
  'GET /documents/:id/pdf': [anyDocuments('view'), invoice],
};
