const client = (it) => ({ id: it.client.id });

export const routes = {
  'GET /clients': ['crm:view', () => ({ q: 'harbour', kind: 'customer', limit: 5 })],
  'POST /clients': [
    'crm:create',
    () => ({ name: 'New', email: 'a@example.com', tags: ['key'], contacts: [{ name: 'Buyer' }] }),
  ],
  'GET /clients/:id': ['crm:view', client],
  'PATCH /clients/:id': ['crm:edit', client],
  'DELETE /clients/:id': ['crm:delete', client],
};
