import { randomUUID } from 'node:crypto';
import { callerAt } from '../../apiClient.js';

export { callerAt, fileForm } from '../../apiClient.js';

const PASSWORD = 'correct horse battery';

export async function signUp(url, details) {
  const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD, ...details };
  const session = await callerAt(url).post('/auth/signup', credentials);
  return { ...callerAt(url, session), ...credentials, user: session.user };
}

export const signedIn = async (url, { email, password }) =>
  callerAt(url, await callerAt(url).post('/auth/login', { email, password }));

export async function newOwner(url, details) {
  const owner = await signUp(url);
  owner.workspace = await owner.post('/workspaces', {
    name: 'Test Works',
    currency: 'USD',
    defaultLanguage: 'en',
    ...details,
  });
  return owner;
}

export async function join(owner, newcomer, invitation) {
  const { code } = await owner.post('/invites', { email: newcomer.email, ...invitation });
  newcomer.user = await newcomer.post('/invites/accept', { code });
  return newcomer;
}

const invited = async (owner, invitation) => join(owner, await signUp(owner.url), invitation);

let roleCount = 0;

// newStaff(owner, { invoices: 'view create', crm: 'view' })
export async function newStaff(owner, grants) {
  const flagsOf = (actions) => Object.fromEntries(actions.split(' ').map((action) => [action, true]));
  const permissions = Object.fromEntries(Object.entries(grants).map(([area, actions]) => [area, flagsOf(actions)]));
  return invited(owner, {
    roleId: (await owner.post('/roles', { name: `Staff ${(roleCount += 1)}`, permissions })).id,
  });
}

export const newPortalUser = (owner, client) => invited(owner, { clientId: client.id });

// Calls with a new API key of the maker's, by default in their own role.
export async function newKeyCaller(maker, roleId) {
  const made = await maker.post('/api-keys', { name: 'Script', roleId: roleId ?? (await maker.get('/me')).roleId });
  return { ...callerAt(maker.url, { accessToken: made.key }), ...made };
}
