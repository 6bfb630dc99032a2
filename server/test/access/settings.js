export const seed = async (owner, { role }) => ({
  invite: await owner.post('/invites', { email: 'colleague@example.com', roleId: role.id }),
});

export const routes = {
  'GET /users': ['settings:view', (it) => ({ q: 'example', kind: 'staff', roleId: it.role.id })],
  'GET /users/:id': ['settings:view', (it) => ({ id: it.user.id })],
  'PATCH /users/:id': ['settings:edit inPerson', (it) => ({ id: it.user.id, roleId: it.role.id, status: 'active' })],
  'DELETE /users/:id': ['settings:delete inPerson', (it) => ({ id: it.user.id })],
  'GET /invites': ['settings:view', () => ({ q: 'colleague' })],
  'DELETE /invites/:id': ['settings:delete inPerson', (it) => ({ id: it.invite.id })],
  'GET /audit-entries': [
    'settings:view',
    (it) => ({ q: 'inv', userId: it.user.id, module: 'invoices', from: '2027-01-01', to: '2027-01-31' }),
  ],
  'GET /time-zones': ['staff', () => ({ q: 'york' })],
  'GET /me/deletion': ['user'],
  'DELETE /me': ['user', () => ({ password: 'wrong' })],
};
