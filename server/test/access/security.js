const wrong = () => ({ password: 'wrong', code: '123456' });

export const routes = {
  'GET /me/workspaces': ['user'],
  // The tests of memberships try this with real ids, as it would move the session.
  'POST /me/workspace': ['user', () => ({ id: 'unknown' })],
  'POST /me/leave': ['user', () => ({ password: 'wrong', closeWorkspace: false })],
  'GET /me/two-step': ['user'],
  'POST /me/two-step/setup': ['user', () => ({ password: 'wrong' })],
  'POST /me/two-step': ['user', () => ({ code: '123456' })],
  'DELETE /me/two-step': ['user', wrong],
  'POST /me/recovery-codes': ['user', wrong],
  'PUT /workspace/two-step': ['settings:edit inPerson', () => ({ required: false })],
  'GET /me/devices': ['user'],
  // The tests of devices try this with real ids, as it would end the session.
  'DELETE /me/devices/:id': ['user', () => ({ id: 'unknown' })],
};
