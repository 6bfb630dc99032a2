import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { TOTP } from 'otpauth';
import { conflict } from '#server/errors.js';
import { callerAt, join, newKeyCaller, newPortalUser, newStaff, signedIn, signUp } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { succeeds } from './support/process.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';
import { connectSocket, nextEvent } from './support/sockets.js';

const mail = await startMailServer();
const pushed = [];
const push = { send: async (message) => (pushed.push(message), { status: 'ok', id: 'ticket' }) };
const server = await startServer({ env: { SMTP_URL: mail.url, RATE_LIMITS: 'on' }, providers: { push } });

const SECOND = { name: 'Second', currency: 'EUR', defaultLanguage: 'en' };
const namesOf = ({ items }) => items.map(({ name }) => name);
const ownerRoleOf = async (owner) => ({ roleId: (await owner.get('/me')).roleId });

// An owner of one firm, who has then joined another as its second owner.
async function memberOfTwo() {
  const [person, host] = [await server.newOwner({ name: 'Own' }), await server.newOwner({ name: 'Host' })];
  return [await join(host, person, await ownerRoleOf(host)), host];
}

describe('an account in several workspaces', () => {
  test('founds one once, switches one session, and shares neither records nor idempotency keys', async () => {
    const owner = await server.newOwner({ name: 'First' });
    const other = await signedIn(server.url, owner);
    const key = { 'Idempotency-Key': 'same' };
    const first = await owner.post('/clients', { name: 'Harbour' }, key);
    const found = () => owner.post('/workspaces', SECOND, { 'Idempotency-Key': 'founding' });
    assert.deepEqual(await found(), await found());
    assert.deepEqual(namesOf(await owner.get('/me/workspaces')), ['First', 'Second']);
    assert.notEqual((await owner.post('/clients', { name: 'Harbour' }, key)).id, first.id);
    assert.ok((await owner.get('/audit-entries')).items.every(({ userId }) => userId !== owner.user.id));

    assert.equal((await other.get('/workspace')).name, 'First');
    assert.equal((await (await signedIn(server.url, owner)).get('/workspace')).name, 'First');
    await owner.refused(404, 'POST', '/me/workspace', { id: (await server.newOwner()).workspace.id });
    await owner.patch('/me', { displayName: 'Everywhere' });
    assert.equal((await owner.post('/me/workspace', { id: owner.workspace.id })).displayName, 'Everywhere');
    assert.deepEqual((await (await newKeyCaller(owner)).get('/me')).workspaces, []);
  });

  test('refuses a tab or a socket that still shows the workspace which the session has left', async () => {
    const owner = await server.newOwner();
    const dropped = nextEvent(await connectSocket(owner), 'disconnect');
    await owner.post('/workspaces', SECOND);
    await dropped;
    const stale = { 'Workspace-Id': owner.workspace.id };
    assert.equal((await owner.refused(409, 'POST', '/clients', { name: 'Lost' }, stale)).code, 'workspaceChanged');
    await owner.refused(409, 'GET', '/clients', undefined, stale);
    await assert.rejects(connectSocket(owner, { workspaceId: owner.workspace.id }), /workspaceChanged/);
    assert.deepEqual((await owner.get('/clients')).items, []);
  });

  test('is staff in one and a client in another, and its phone hears from both', async () => {
    const [person, host] = await memberOfTwo();
    const third = await server.newOwner();
    await join(third, person, { clientId: (await addClient(third)).id });
    await person.refused(403, 'GET', '/clients');
    await person.put('/push-token', { token: 'ExponentPushToken[both]' });
    await host.patch('/workspace', { paymentInstructions: 'Cash' });
    await server.runJob('push');
    assert.deepEqual([pushed[0].data.workspaceId, pushed[0].title.split(':')[0]], [host.workspace.id, 'Host']);
    assert.deepEqual((await person.get('/notifications')).items, []);

    const { code } = await host.post('/invites', { email: person.email, ...(await ownerRoleOf(host)) });
    await person.refused(409, 'POST', '/invites/accept', { code });
  });

  test('is disabled in one, and stays signed in for the other', async () => {
    const [person, host] = await memberOfTwo();
    await host.patch(`/users/${person.user.id}`, { status: 'disabled' });
    await person.refused(403, 'POST', '/clients', { name: 'Nowhere' });
    const { removedFrom, workspaces } = await person.get('/me');
    assert.deepEqual([removedFrom, workspaces.map(({ name }) => name)], ['Host', ['Own']]);
    await person.refused(404, 'POST', '/me/workspace', { id: host.workspace.id });
    await person.refused(409, 'POST', '/auth/delete-account', { email: person.email, password: person.password });
    await person.post('/me/workspace', { id: person.workspace.id });
    await person.get('/clients');
  });

  test('may accept an invitation although its only firm has disabled it', async () => {
    const [old, next] = [await server.newOwner(), await server.newOwner()];
    const person = await newStaff(old, {});
    await old.patch(`/users/${person.user.id}`, { status: 'disabled' });
    const { code } = await next.post('/invites', { email: person.email, ...(await ownerRoleOf(next)) });
    const me = await (await signedIn(server.url, person)).post('/invites/accept', { code });
    assert.equal(me.workspaceId, next.workspace.id);
  });

  test('leaves one, comes back as the same person, and closes only what it agrees to', async () => {
    const [person, host] = await memberOfTwo();
    const [{ password }, { id }, script] = [person, person.user, await newKeyCaller(person)];
    await person.post('/me/leave', { password });
    await person.post('/workspaces', { ...SECOND, name: 'Host' });
    assert.notEqual((await person.get('/me')).id, id);
    await person.post('/me/workspace', { id: person.workspace.id });
    assert.equal((await join(host, person, await ownerRoleOf(host))).user.id, id);
    await script.refused(401, 'GET', '/clients');

    await person.post('/me/workspace', { id: person.workspace.id });
    assert.equal((await person.refused(409, 'POST', '/me/leave', { password })).code, 'wouldClose');
    await person.post('/me/leave', { password, closeWorkspace: true });
    await server.runJob('purgeWorkspaces');
    assert.deepEqual(namesOf(await person.get('/me/workspaces')), ['Host', 'Host']);
  });

  test("is deleted by each firm's own rule, or not at all", async (t) => {
    const [person, host] = await memberOfTwo();
    const client = await addClient(person);
    await person.post('/me/workspace', { id: person.workspace.id });
    const colleague = await newStaff(person, {});
    await person.post('/me/workspace', { id: host.workspace.id });
    await person.refused(409, 'DELETE', '/me', { password: person.password });
    assert.equal((await host.get('/users')).items.length, 2);

    await colleague.remove('/me', { password: colleague.password });
    const { workspaces } = await person.get('/me/deletion');
    assert.deepEqual(
      workspaces.map(({ outcome }) => outcome),
      ['closesWorkspace', 'leaves'],
    );
    const { mock } = t.mock.method(server.app.services.storage, 'count');
    mock.mockImplementationOnce(() => Promise.reject(conflict('accounts:lastOwner')), 1);
    await person.refused(409, 'DELETE', '/me', { password: person.password });
    assert.deepEqual((await person.get('/me/deletion')).workspaces, workspaces, 'the second firm undid the first');

    await person.remove('/me', { password: person.password });
    await server.runJob('purgeWorkspaces');
    await host.get(`/clients/${client.id}`);
    assert.ok(!JSON.stringify(await host.get('/audit-entries')).includes(person.email));
    assert.deepEqual(await server.db.selectFrom('users').selectAll().where('email', '=', person.email).execute(), []);
    await signUp(server.url, { email: person.email });
  });
});

describe('two-step sign-in', async () => {
  const server = await startServer({ env: { SMTP_URL: mail.url, RATE_LIMITS: 'on' } });
  const logIn = ({ email, password }, code) => server.stranger.call('POST', '/auth/login', { email, password, code });
  const outcomeOf = async (...input) => (await logIn(...input)).body.error?.code ?? 'signedIn';

  // `next` is good once, being of the half minute after the code that turned it on.
  async function turnOn(person) {
    const { secret } = await person.post('/me/two-step/setup', { password: person.password });
    const [first, next] = [0, 30_000].map((ms) => new TOTP({ secret }).generate({ timestamp: Date.now() + ms }));
    return { secret, first, next, ...(await person.post('/me/two-step', { code: first })) };
  }

  test('takes each code once, and stores none', async () => {
    const person = await signUp(server.url);
    const other = await signedIn(server.url, person);
    await person.refused(400, 'POST', '/me/two-step/setup', { password: 'wrong' });
    const { secret, first, next, recoveryCodes } = await turnOn(person);
    await other.refused(401, 'GET', '/me');
    await person.refused(409, 'POST', '/me/two-step/setup', { password: person.password });

    assert.equal(await outcomeOf(person), 'codeRequired');
    assert.equal(await outcomeOf({ ...person, password: 'wrong' }, next), 'wrongCredentials');
    assert.equal(await outcomeOf(person, first), 'wrongCode');
    for (const code of [next, recoveryCodes[0].toLowerCase()]) {
      const race = await Promise.all([outcomeOf(person, code), outcomeOf(person, code)]);
      assert.deepEqual(race.sort(), ['signedIn', 'wrongCode']);
    }
    assert.deepEqual(await person.get('/me/two-step'), { enabled: true, recoveryCodesLeft: 9 });
    const rows = await Promise.all(
      ['accounts', 'recoveryCodes'].map((it) => server.db.selectFrom(it).selectAll().execute()),
    );
    assert.ok([secret, ...recoveryCodes].every((it) => !JSON.stringify(rows).includes(it)));

    const { password } = person;
    const renewed = await person.post('/me/recovery-codes', { password, code: recoveryCodes[1] });
    await person.refused(400, 'DELETE', '/me/two-step', { password, code: recoveryCodes[2] });
    await person.remove('/me/two-step', { password, code: renewed.recoveryCodes[0] });
    assert.equal(await outcomeOf(person), 'signedIn');
  });

  test('stops guessing, after which even the right code must wait', async () => {
    const person = await signUp(server.url);
    const { next } = await turnOn(person);
    for (let guess = 1; guess < 10; guess += 1) assert.equal(await outcomeOf(person, `GUESS-${guess}`), 'wrongCode');
    assert.equal((await logIn(person, next)).status, 429);
  });

  test("outlasts a password reset, and yields to the operator's command", async () => {
    const person = await signUp(server.url);
    await turnOn(person);
    await server.stranger.post('/auth/forgot-password', { email: person.email });
    await server.runJob('outbox');
    const [, code] = /code=(\S+)/.exec(mail.to(person.email)[0].text);
    person.password = 'another long password';
    await server.stranger.post('/auth/reset-password', { code, password: person.password });
    assert.equal(await outcomeOf(person), 'codeRequired');
    await succeeds(server.settings, 'reset-two-step', person.email);
    assert.equal(await outcomeOf(person), 'signedIn');
  });

  test('is required of staff by an owner who has it, and not of clients or keys', async () => {
    const owner = await server.newOwner();
    const staff = await newStaff(owner, { settings: 'view edit' });
    const [client, script] = [await newPortalUser(owner, await addClient(owner)), await newKeyCaller(owner)];
    await owner.refused(409, 'PUT', '/workspace/two-step', { required: true });
    await turnOn(owner);
    const dropped = nextEvent(await connectSocket(staff), 'disconnect');
    await owner.put('/workspace/two-step', { required: true });
    await dropped;
    assert.equal((await staff.refused(403, 'GET', '/users')).code, 'twoStepRequired');
    await assert.rejects(connectSocket(staff), /twoStepRequired/);
    assert.equal((await staff.get('/me')).needsTwoStep, true);
    await client.get('/portal/invoices');
    await script.get('/clients');
    await turnOn(staff);
    await staff.get('/users');
    await staff.refused(403, 'PUT', '/workspace/two-step', { required: false });
  });

  test('people see their own devices, and end one', async () => {
    const [person, stranger] = [await signUp(server.url, { device: 'Phone' }), await signUp(server.url)];
    const browser = { 'User-Agent': 'Mozilla/5.0 (X11; Linux x86_64; rv:130.0) Gecko/20100101 Firefox/130.0' };
    const session = await server.stranger.post(
      '/auth/login',
      { email: person.email, password: person.password },
      browser,
    );
    const { items } = await person.get('/me/devices');
    assert.deepEqual(
      items.map(({ name, isCurrent }) => [name, isCurrent]),
      [
        ['Firefox, Linux', false],
        ['Phone', true],
      ],
    );
    await stranger.refused(404, 'DELETE', `/me/devices/${items[0].id}`);
    await person.remove(`/me/devices/${items[0].id}`);
    await callerAt(server.url, session).refused(401, 'GET', '/me');
    await server.stranger.refused(401, 'POST', '/auth/refresh', { refreshToken: session.refreshToken });
  });

  test('owners are told when bank details or payment keys change, even by themselves', async () => {
    const owner = await server.newOwner();
    const staff = await newStaff(owner, { settings: 'view edit delete' });
    await staff.patch('/workspace', { iban: 'DE89370400440532013000' });
    await staff.patch('/workspace', { iban: 'DE89370400440532013000', phone: '1' });
    await owner.patch('/workspace', { paymentInstructions: 'Pay elsewhere' });
    await staff.put('/payment-connections/stripe', { secretKey: 'sk_test_1' });
    await staff.remove('/payment-connections/stripe');
    await server.runJob('outbox');
    const told = (await owner.get('/notifications')).items.filter(({ event }) => event.endsWith('Changed'));
    assert.deepEqual(
      told.map(({ event }) => event.slice(0, 4)),
      ['paym', 'paym', 'bank', 'bank'],
    );
    assert.equal(mail.to(owner.email).length, 4);
    assert.deepEqual((await staff.get('/notifications')).items, []);
  });
});
