import assert from 'node:assert/strict';
import { test } from 'node:test';
import { up as noteRemovals } from '#server/db/migrations/250-removedUsers.js';
import { up as closePortals } from '#server/db/migrations/280-closedPortals.js';
import { newPortalUser, newStaff, signUp } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';

const inbox = await startMailServer();
const server = await startServer({ env: { SMTP_URL: inbox.url } });
const pathOf = ({ user }) => `/users/${user.id}`;
const disable = (owner, staff) => owner.patch(pathOf(staff), { status: 'disabled' });

test('an employee and their account’s role are saved together or not at all', async () => {
  const owner = await server.newOwner();
  const [staff, manager] = [await newStaff(owner, {}), await newStaff(owner, { hr: 'view create edit' })];
  const admin = await newStaff(owner, { hr: 'edit', settings: 'edit' });
  const newRoleId = (await owner.get('/me')).roleId;
  const { id } = await owner.post('/employees', { name: 'Robin', userId: staff.user.id });
  const [path, changes] = [`/employees/${id}`, { name: 'Renamed', newRoleId }];

  await owner.refused(409, 'PATCH', path, { ...changes, managerId: id });
  await owner.refused(409, 'POST', '/employees', { ...changes, userId: staff.user.id });
  await owner.refused(400, 'POST', '/employees', changes);
  await manager.refused(403, 'PATCH', path, { ...changes, newRoleId: staff.user.roleId });
  await admin.refused(403, 'PATCH', path, changes);
  const shown = ({ name, roleId }) => [name, roleId];
  assert.deepEqual((await owner.get('/employees')).items.map(shown), [['Robin', staff.user.roleId]]);
  assert.deepEqual(shown(await owner.patch(path, changes)), ['Renamed', newRoleId]);
});

test('two roles cannot share a name, and a stored pair can still be changed', async () => {
  const owner = await server.newOwner();
  const [, spare] = [await owner.post('/roles', { name: 'Büro' }), await owner.post('/roles', { name: 'Spare' })];
  assert.ok((await owner.refused(409, 'POST', '/roles', { name: 'BÜRO' })).fields.name);
  await owner.refused(409, 'PATCH', `/roles/${spare.id}`, { name: 'owner' });
  await server.app.services.database.transaction(owner.workspace.id, (db) =>
    db.updateTable('roles').set({ name: 'Büro' }).where('id', '=', spare.id).execute(),
  );
  await owner.patch(`/roles/${spare.id}`, { name: 'Büro', permissions: { crm: { view: true } } });
});

test('a disabled person is removed, keeps their account, and is out of reach', async () => {
  const [owner, next] = [await server.newOwner(), await server.newOwner()];
  const staff = await newStaff(owner, { chat: 'view create', crm: 'view create' });
  const client = await addClient(staff);
  const employee = await owner.post('/employees', { name: 'Robin', userId: staff.user.id });
  await owner.post('/channels', { name: 'Yard', memberIds: [staff.user.id] });
  await owner.refused(409, 'DELETE', pathOf(staff));
  await disable(owner, staff);
  await (await newStaff(owner, { settings: 'delete' })).refused(403, 'DELETE', pathOf(staff));
  await owner.remove(pathOf(staff));

  await owner.refused(404, 'GET', pathOf(staff));
  await staff.refused(403, 'GET', '/clients');
  const invite = await next.post('/invites', { email: staff.email, roleId: (await next.get('/me')).roleId });
  await staff.post('/invites/accept', invite);
  assert.equal((await owner.get(`/employees/${employee.id}`)).roleName, null);
  assert.deepEqual(
    await server.db.selectFrom('channelMembers').selectAll().where('userId', '=', staff.user.id).execute(),
    [],
  );
  await owner.get(`/clients/${client.id}`);
});

test('a disabled person deletes their account with their address and password', async () => {
  const owner = await server.newOwner();
  const staff = await newStaff(owner, {});
  const credentials = { email: staff.email, password: staff.password };
  await server.stranger.refused(409, 'POST', '/auth/delete-account', credentials);
  await disable(owner, staff);
  assert.equal((await server.stranger.refused(401, 'POST', '/auth/login', credentials)).code, 'accountDisabled');
  await server.stranger.refused(401, 'POST', '/auth/delete-account', { ...credentials, password: 'not it' });
  await server.stranger.post('/auth/delete-account', credentials);
  await owner.refused(404, 'GET', pathOf(staff));
  assert.ok(!JSON.stringify(await owner.get('/audit-entries')).includes(staff.email));
});

test('a deleted account’s address stays in no mail, notification or stored answer', async () => {
  const owner = await server.newOwner();
  const staff = await newStaff(owner, { crm: 'view create edit' });
  const inquiry = await staff.post('/inquiries', {
    subject: 'Roof',
    body: 'Leak',
    senderName: 'A',
    senderEmail: 'a@roof.example',
  });
  await staff.post(`/inquiries/${inquiry.id}/replies`, { body: 'We will come' });
  await server.runJob('outbox');
  const inviteAgain = () =>
    owner.post('/invites', { email: staff.email, roleId: staff.user.roleId }, { 'Idempotency-Key': 'again' });
  const { id } = await inviteAgain();
  await server.stranger.post('/auth/forgot-password', { email: staff.email });

  await staff.remove('/me', { password: staff.password });
  assert.equal((await inviteAgain()).id, id);
  for (const table of ['outbox', 'idempotencyKeys', 'notifications', 'invites', 'auditEntries']) {
    const rows = await server.db.selectFrom(table).selectAll().execute();
    assert.ok(!JSON.stringify(rows).includes(staff.email), table);
  }
});

test('the upgrade tells a portal user who was withdrawn earlier from a newcomer', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner);
  const [former, newcomer] = [await newPortalUser(owner, client), await signUp(server.url)];
  await owner.remove(`/clients/${client.id}/portal-access/${former.user.id}`);
  await server.app.services.database.transaction('accounts', (db) =>
    noteRemovals({ db, addColumn: () => db.updateTable('users').set({ removedFrom: null }).execute() }),
  );
  const removedFrom = async (caller) => (await caller.get('/me')).removedFrom;
  assert.deepEqual(await Promise.all([former, newcomer, owner].map(removedFrom)), ['Test Works', null, null]);
});

test('the upgrade closes the portals of clients who were archived or made suppliers earlier', async () => {
  const owner = await server.newOwner();
  const { database } = server.app.services;
  const guests = [];
  for (const change of [{ archived: true }, { kind: 'supplier' }, { kind: 'both' }]) {
    const client = await addClient(owner);
    guests.push(await newPortalUser(owner, client));
    await database.transaction('accounts', (db) =>
      db.updateTable('clients').set(change).where('id', '=', client.id).execute(),
    );
  }
  await database.transaction('accounts', (db) => closePortals({ db }));
  for (const guest of guests.slice(0, 2)) {
    assert.equal((await guest.get('/me')).removedFrom, 'Test Works');
    await guest.refused(403, 'GET', '/portal/invoices');
  }
  await guests[2].get('/portal/invoices');
});
