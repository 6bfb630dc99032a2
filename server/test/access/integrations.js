export const seed = async (owner) => ({
  apiKey: await owner.post('/api-keys', { name: 'Script', roleId: (await owner.get('/me')).roleId }),
});

export const routes = {
  'GET /api-keys': ['settings:view inPerson', () => ({ q: 'script' })],
  'POST /api-keys': ['settings:create inPerson', (it) => ({ name: 'Second', roleId: it.role.id })],
  'DELETE /api-keys/:id': ['settings:delete inPerson', (it) => ({ id: it.apiKey.id })],
};
