const eitherSide = (action) => `invoices:${action} purchases:${action}`;

const invoice = (it) => ({ id: it.invoice.id });
const payment = (it) => ({ id: it.payment.id });
const byHand = (it) => ({ amount: 1, method: 'cash', bankAccountId: it.bankAccount.id, note: 'Thanks' });
const stripe = () => ({ provider: 'stripe' });

export async function seed(owner, records) {
  const bankAccount = await owner.post('/bank-accounts', { name: 'Current' });
  const savings = await owner.post('/bank-accounts', { name: 'Savings' });
  const transfer = { fromAccountId: bankAccount.id, toAccountId: savings.id, amount: 100, date: '2027-01-05' };
  const refunded = await owner.post(`/documents/${records.invoice.id}/payments`, { amount: 10, method: 'cash' });
  const refund = await owner.post(`/payments/${refunded.id}/refunds`);
  return { bankAccount, savings, refund, bankTransfer: await owner.post('/bank-transfers', transfer) };
}

export const routes = {
  'GET /documents/:id/payments': [eitherSide('view'), invoice],
  'POST /documents/:id/payments': [eitherSide('edit'), (it) => ({ ...invoice(it), ...byHand(it) })],
  'GET /payment-options': [eitherSide('view')],
  'GET /payment-totals': [eitherSide('view')],
  'GET /payments': [eitherSide('view'), (it) => ({ partyId: it.client.id, q: 'inv', from: '2027-01-01' })],
  'GET /payments/:id': [eitherSide('view'), payment],
  'PATCH /payments/:id': [eitherSide('edit'), (it) => ({ ...payment(it), bankAccountId: it.bankAccount.id })],
  'GET /payments/:id/pdf': ['invoices:view', payment],
  'POST /payments/:id/reverse': [eitherSide('delete'), payment],
  'POST /payments/:id/receipt': ['invoices:edit', (it) => ({ ...payment(it), to: 'client@example.com' })],
  'GET /receipts/invoices': [eitherSide('view'), (it) => ({ partyId: it.client.id })],
  'POST /receipts': [
    eitherSide('edit'),
    (it) => ({ partyId: it.client.id, documentIds: [it.invoice.id], ...byHand(it) }),
  ],
  'POST /payments/:id/refunds': [
    eitherSide('delete'),
    (it) => ({ ...payment(it), amount: 1, bankAccountId: it.bankAccount.id }),
  ],
  'POST /clients/:id/credit/refunds': [eitherSide('delete'), (it) => ({ id: it.client.id, ...byHand(it) })],
  'POST /refunds/:id/reverse': [eitherSide('delete'), (it) => ({ id: it.refund.id })],
  'GET /clients/:id/credit': [eitherSide('view'), (it) => ({ id: it.client.id })],
  'GET /documents/:id/settlement': [eitherSide('view'), invoice],
  'POST /documents/:id/apply-credit': [eitherSide('edit'), (it) => ({ ...invoice(it), amount: 1 })],
  'POST /documents/:id/withdraw-credit': [eitherSide('delete'), invoice],
  'GET /attention': ['invoices:view'],
  'GET /attention/count': ['invoices:view'],
  'DELETE /attention/:id': ['invoices:edit', payment],

  'GET /payment-connections': ['settings:view'],
  'PUT /payment-connections/stripe': [
    'settings:edit inPerson',
    () => ({ secretKey: 'sk_test_1', webhookSecret: 'whsec_1' }),
  ],
  'PUT /payment-connections/paypal': ['settings:edit inPerson', () => ({ clientId: 'id', clientSecret: 'secret' })],
  'PATCH /payment-connections/:provider': [
    'settings:edit inPerson',
    (it) => ({ ...stripe(), bankAccountId: it.bankAccount.id }),
  ],
  'DELETE /payment-connections/:provider': ['settings:delete inPerson', stripe],
  'POST /payment-connections/:provider/test': ['settings:edit inPerson', stripe],
  'POST /payment-connections/:provider/webhook': ['settings:edit inPerson', stripe],
  'POST /documents/:id/payment-link': ['invoices:edit', (it) => ({ ...invoice(it), ...stripe() })],
  'POST /payments/:id/check': ['invoices:edit', payment],
  'POST /webhooks/stripe/:workspaceId': ['visitor'],
  'POST /webhooks/paypal/:workspaceId': ['visitor'],
  'GET /p/checkout/:id': ['visitor'],
  'GET /p/checkout/:id/local': ['visitor'],
  'POST /p/checkout/:id/local': ['visitor'],

  'GET /bank-accounts': ['banking:view', () => ({ q: 'cur' })],
  'POST /bank-accounts': ['banking:create', () => ({ name: 'Till', openingBalance: 100 })],
  'GET /bank-accounts/:id': ['banking:view', (it) => ({ id: it.bankAccount.id })],
  'PATCH /bank-accounts/:id': ['banking:edit', (it) => ({ id: it.savings.id, name: 'Reserve' })],
  'DELETE /bank-accounts/:id': ['banking:delete', (it) => ({ id: it.savings.id })],
  'GET /bank-accounts/:id/movements': ['banking:view', (it) => ({ id: it.bankAccount.id })],
  'GET /bank-transfers': ['banking:view', (it) => ({ fromAccountId: it.bankAccount.id })],
  'POST /bank-transfers': [
    'banking:create',
    (it) => ({ fromAccountId: it.bankAccount.id, toAccountId: it.savings.id, amount: 1, date: '2027-01-05' }),
  ],
  'GET /bank-transfers/:id': ['banking:view', (it) => ({ id: it.bankTransfer.id })],
  'DELETE /bank-transfers/:id': ['banking:delete', (it) => ({ id: it.bankTransfer.id })],
};
