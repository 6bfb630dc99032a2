import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callerAt, fileForm, newStaff, signUp } from './support/caller.js';
import { startServer } from './support/server.js';

const server = await startServer();
const { stranger } = server;
const refresh = ({ refreshToken }) => stranger.post('/auth/refresh', { refreshToken });

test('sign-in ignores the case of the email, and reads the whole of a long password', async () => {
  const password = 'x'.repeat(100);
  await signUp(server.url, { email: 'Mixed@Example.com', password });
  assert.equal((await stranger.post('/auth/login', { email: 'MIXED@example.com', password })).user.workspace, null);
  await stranger.refused(401, 'POST', '/auth/login', { email: 'mixed@example.com', password: `${'x'.repeat(99)}y` });
  await stranger.refused(409, 'POST', '/auth/signup', { email: 'mixed@example.com', password });
});

test('a refresh survives a lost answer, and an older token ends the session', async () => {
  const { session } = await signUp(server.url);
  await refresh(session);
  const third = await refresh(await refresh(session));
  await callerAt(server.url, third).get('/me');
  await stranger.refused(401, 'POST', '/auth/refresh', session);
  await callerAt(server.url, third).refused(401, 'GET', '/me');
});

test('signing out, or changing the password elsewhere, ends a session at once', async () => {
  const user = await signUp(server.url);
  const elsewhere = callerAt(
    server.url,
    await stranger.post('/auth/login', { email: user.email, password: user.password }),
  );
  await user.refused(400, 'POST', '/me/password', { currentPassword: 'wrong', password: 'another password' });
  await user.post('/me/password', { currentPassword: user.password, password: 'another password' });
  await elsewhere.refused(401, 'GET', '/me');
  await user.post('/auth/logout', user.session);
  await user.refused(401, 'GET', '/me');
});

test('an invite code works once, and expires', async () => {
  const later = await startServer();
  const owner = await later.newOwner();
  const { id: roleId } = await owner.post('/roles', { name: 'Clerk' });
  const invite = ({ email }) => owner.post('/invites', { email, roleId });
  const [first, second] = [await signUp(later.url), await signUp(later.url)];
  const [used, forgotten] = [await invite(first), await invite(second)];
  assert.equal((await first.post('/invites/accept', { code: used.code.toLowerCase() })).role.name, 'Clerk');
  await second.refused(404, 'POST', '/invites/accept', used);
  await later.travelTo(new Date(Date.now() + 15 * 86_400_000).toISOString(), second);
  await second.refused(404, 'POST', '/invites/accept', forgotten);
});

test('nobody grants more than they hold, and a changed role applies to the next call', async () => {
  const owner = await server.newOwner();
  const manager = await newStaff(owner, { settings: 'view create edit', crm: 'view' });
  await manager.refused(403, 'POST', '/roles', { name: 'More', permissions: { invoices: { view: true } } });
  await manager.refused(403, 'POST', '/invites', { email: 'a@example.com', roleId: (await owner.get('/me')).roleId });
  await manager.get('/clients');
  await owner.patch(`/roles/${manager.user.roleId}`, { permissions: {} });
  await manager.refused(403, 'GET', '/clients');
});

test('guessing a password is slowed, and closed sign-up refuses strangers', async () => {
  const guarded = await startServer({ env: { RATE_LIMITS: 'on', SIGN_UP: 'closed' } });
  const guess = { email: 'owner@example.com', password: 'not the password' };
  await guarded.stranger.refused(403, 'POST', '/auth/signup', guess);
  const answers = await Promise.all(
    Array.from({ length: 21 }, () => guarded.stranger.call('POST', '/auth/login', guess)),
  );
  assert.equal(answers.filter(({ status }) => status === 429).length, 1);
});

test('an upload keeps its name, stays private until attached, and is refused past 10 MB', async () => {
  const owner = await server.newOwner();
  const { url, name } = await owner.post('/uploads', fileForm('<script>', 'Größe.html', 'text/html'));
  const path = url.replace('/api', '');
  const { body, headers } = await owner.call('GET', path);
  assert.deepEqual(
    [name, String(body), headers.get('content-type')],
    ['Größe.html', '<script>', 'application/octet-stream'],
  );
  await (await newStaff(owner, { crm: 'view' })).refused(404, 'GET', path);
  await owner.post('/uploads', fileForm(Buffer.alloc(10 * 2 ** 20), 'fits.bin'));
  await owner.refused(413, 'POST', '/uploads', fileForm(Buffer.alloc(10 * 2 ** 20 + 1), 'large.bin'));
});

test('the OpenAPI document comes from the declarations', async () => {
  const { paths } = await stranger.get('/openapi.json');
  const { required } = paths['/documents'].post.requestBody.content['application/json'].schema;
  assert.deepEqual(required.sort(), ['lines', 'partyId', 'type']);
});
