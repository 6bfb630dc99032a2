import { fileForm } from '../support/caller.js';

export const seed = async (owner) => ({ upload: await owner.post('/uploads', fileForm('text', 'note.txt')) });

const role = (it) => ({ id: it.role.id });

export const routes = {
  'GET /health': ['public'],
  'GET /pairing': ['public'],
  'GET /settings': ['public'],
  'POST /auth/signup': [
    'public',
    () => ({ email: 'new@example.com', password: 'a long password', displayName: 'New' }),
  ],
  'POST /auth/login': ['public', () => ({ email: 'new@example.com', password: 'a long password' })],
  'POST /auth/refresh': ['public', () => ({ refreshToken: 'token' })],
  'POST /auth/logout': ['public', () => ({ refreshToken: 'token' })],
  'POST /auth/forgot-password': ['public', () => ({ email: 'new@example.com' })],
  'POST /auth/reset-password': ['public', () => ({ code: 'code', password: 'a long password' })],
  'POST /auth/delete-account': ['public', () => ({ email: 'new@example.com', password: 'a long password' })],
  'GET /me': ['user key'],
  'PATCH /me': ['user', () => ({ displayName: 'Owner', language: 'en' })],
  'POST /me/password': ['user', () => ({ currentPassword: 'wrong', password: 'a long password' })],
  'POST /workspaces': ['user', () => ({ name: 'Second', currency: 'EUR', defaultLanguage: 'de', timeZone: 'UTC' })],
  'POST /invites/accept': ['user', () => ({ code: 'code' })],
  'GET /workspace': ['staff'],
  'GET /workspace/storage': ['settings:view'],
  'PATCH /workspace': ['settings:edit', (it) => ({ name: 'Renamed', paymentTerms: 7, logoUrl: it.upload.url })],
  'GET /roles': ['settings:view'],
  'POST /roles': ['settings:create inPerson', () => ({ name: 'Clerk', permissions: { crm: { view: true } } })],
  'GET /roles/:id': ['settings:view', role],
  'PATCH /roles/:id': ['settings:edit inPerson', role],
  'DELETE /roles/:id': ['settings:delete inPerson', role],
  'POST /invites': ['settings:create crm:edit inPerson', (it) => ({ email: 'a@example.com', roleId: it.role.id })],
  'POST /uploads': ['member'],
  'GET /uploads/:id': ['member', (it) => ({ id: it.upload.id })],
  'GET /dashboard': ['staff'],
  'GET /today': ['staff'],
  'GET /first-steps': ['invoices:create'],
  'DELETE /first-steps': ['invoices:create'],
};
