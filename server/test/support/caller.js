import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

const PASSWORD = 'correct horse battery';

// Calls the API as one user. get, post, put, patch and remove insist on success; `call` answers { status, body }.
export function callerAt(url, session = {}) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(session.accessToken && { Authorization: `Bearer ${session.accessToken}` }),
        ...headers,
      },
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    const answer = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer };
  }

  const succeeding = (method) => async (path, body, headers) => {
    const answer = await call(method, path, body, headers);
    assert.ok(answer.status < 300, `${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  return {
    url,
    session,
    call,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    remove: succeeding('DELETE'),
    // await owner.refused(409, 'POST', path, body) answers the error.
    async refused(status, ...request) {
      const answer = await call(...request);
      assert.equal(answer.status, status, `${request[0]} ${request[1]} answered ${JSON.stringify(answer.body)}`);
      return answer.body.error;
    },
  };
}

export function fileForm(content, name, type) {
  const form = new FormData();
  form.append('file', new Blob([content], { type }), name);
  return form;
}

export async function signUp(url, details) {
  const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD, ...details };
  const session = await callerAt(url).post('/auth/signup', credentials);
  return { ...callerAt(url, session), ...credentials, user: session.user };
}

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

async function invited(owner, invitation) {
  const newcomer = await signUp(owner.url);
  const { code } = await owner.post('/invites', { email: newcomer.email, ...invitation });
  newcomer.user = await newcomer.post('/invites/accept', { code });
  return newcomer;
}

// newStaff(owner, { invoices: 'view create', crm: 'view' })
export async function newStaff(owner, grants) {
  const flagsOf = (actions) => Object.fromEntries(actions.split(' ').map((action) => [action, true]));
  const permissions = Object.fromEntries(Object.entries(grants).map(([area, actions]) => [area, flagsOf(actions)]));
  return invited(owner, { roleId: (await owner.post('/roles', { name: 'Staff', permissions })).id });
}

export const newPortalUser = (owner, client) => invited(owner, { clientId: client.id });
