import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

// get, post, patch, put and delete answer the body, and throw when the server refuses.
function apiOf(server, accessToken) {
  const call = (method) => async (path, body) => {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(`${server.url}/api${path}`, {
      method: method.toUpperCase(),
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
  return Object.fromEntries(['get', 'post', 'patch', 'put', 'delete'].map((method) => [method, call(method)]));
}

async function accountOf(server, path, credentials) {
  const session = await apiOf(server).post(path, credentials);
  return {
    ...session,
    email: credentials.email,
    password: credentials.password,
    api: apiOf(server, session.accessToken),
  };
}

export const logIn = (server, email, password) => accountOf(server, '/auth/login', { email, password });

export const signUp = (server, person) =>
  accountOf(server, '/auth/signup', { email: newEmail(), password: PASSWORD, displayName: 'Sample Owner', ...person });

const withUser = async (account) => ({ ...account, user: await account.api.get('/me') });

export async function createOwner(server, { language = 'en', ...workspace } = {}) {
  const account = await signUp(server, { language });
  await account.api.post('/workspaces', {
    name: 'Sample Workshop',
    currency: 'USD',
    defaultLanguage: language,
    timeZone: 'UTC',
    ...workspace,
  });
  return withUser(account);
}

// A colleague with { permissions } or { roleId }, or a portal user with { clientId }.
export async function addMember(server, owner, { permissions, roleId, clientId, displayName = 'Sample Member' }) {
  const account = await signUp(server, { displayName });
  const role = permissions && (await owner.api.post('/roles', { name: `Role of ${account.email}`, permissions }));
  const { code } = await owner.api.post('/invites', { email: account.email, roleId: role?.id ?? roleId, clientId });
  await account.api.post('/invites/accept', { code });
  return withUser(account);
}
