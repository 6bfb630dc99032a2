const eitherSide = (action) => `invoices:${action} purchases:${action}`;

export const routes = {
  'GET /documents/:id/payments': [eitherSide('view'), (it) => ({ id: it.invoice.id })],
  'POST /documents/:id/payments': [eitherSide('edit'), (it) => ({ id: it.invoice.id, amount: 1, method: 'cash' })],
  'POST /payments/:id/reverse': [eitherSide('delete'), (it) => ({ id: it.payment.id })],
};
