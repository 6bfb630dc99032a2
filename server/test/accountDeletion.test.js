import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { countOf } from '#server/db/queries.js';
import { emptyWorkspace } from '#server/db/emptyWorkspace.js';
import { workspaceTables } from '#server/db/workspaceRows.js';
import { verify } from '#server/verify/verify.js';
import { seedRecords } from './support/accessTable.js';
import { newPortalUser, newStaff, signUp } from './support/caller.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const leave = (caller) => caller.remove('/me', { password: caller.password });
const logOf = async (owner) => (await owner.get('/audit-entries?limit=200')).items;

async function assertGone(caller) {
  await caller.refused(401, 'GET', '/me');
  await server.stranger.refused(401, 'POST', '/auth/login', { email: caller.email, password: caller.password });
}

async function rowsOf({ workspace }) {
  const counts = {};
  for (const { name } of await workspaceTables(server.db)) {
    const count = await countOf(
      server.db.selectFrom(name).where(name === 'workspaces' ? 'id' : 'workspaceId', '=', workspace.id),
    );
    if (count) counts[name] = count;
  }
  return counts;
}

test('a colleague leaves their records behind, and no trace in the audit log', async () => {
  const owner = await server.newOwner();
  const staff = await newStaff(owner, { crm: 'view create', chat: 'view create' });
  for (const displayName of ['Quincy Earlier', 'Quincy Sample']) await staff.patch('/me', { displayName });
  const client = await addClient(staff);
  await owner.patch(`/clients/${client.id}`, { ownerId: staff.user.id });
  await owner.patch(`/users/${staff.user.id}`, { status: 'active' });
  const employee = await owner.post('/employees', { name: 'Quincy S.', userId: staff.user.id });
  await owner.post('/shifts', { employeeId: employee.id, start: '2027-03-01T09:00Z', end: '2027-03-01T17:00Z' });
  const channel = await staff.post('/channels', { name: 'Yard', memberIds: [owner.user.id] });
  await staff.post(`/channels/${channel.id}/messages`, { text: 'Goodbye' });
  const before = await logOf(owner);

  assert.ok((await staff.refused(400, 'DELETE', '/me', { password: 'not it' })).fields.password);
  await leave(staff);
  await assertGone(staff);
  const log = await logOf(owner);
  assert.equal(log.length, before.length + 1);
  assert.doesNotMatch(JSON.stringify(log), new RegExp(`Quincy|${staff.email}|${staff.user.id}`));
  const made = log.find(({ recordId, action }) => recordId === client.id && action === 'create');
  assert.deepEqual([made.userId, made.userName, made.label], [null, 'Deleted user', 'Harbour Tools']);
  const [message] = (await owner.get(`/channels/${channel.id}/messages`)).items;
  assert.deepEqual([message.text, message.authorName], ['Goodbye', null]);
});

test('portal users, former portal users and newcomers can leave too', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner);
  const [guest, former] = [await newPortalUser(owner, client), await newPortalUser(owner, client)];
  await guest.post('/portal/tickets', { subject: 'Leak', body: 'Help' });
  await owner.remove(`/clients/${client.id}/portal-access/${former.user.id}`);
  for (const caller of [guest, former, await signUp(server.url)]) {
    await leave(caller);
    await assertGone(caller);
    assert.ok(!JSON.stringify(await logOf(owner)).includes(caller.user.displayName));
  }
  assert.equal((await owner.get('/tickets')).items.length, 1);
});

test('the last owner cannot leave colleagues behind, and alone closes the workspace', async () => {
  const [owner, neighbour] = [await server.newOwner(), await server.newOwner()];
  const [{ client }] = [await seedRecords(owner), await seedRecords(neighbour)];
  const [staff, guest] = [await newStaff(owner, {}), await newPortalUser(owner, client)];
  assert.equal((await owner.get('/me/deletion')).outcome, 'needsOwner');
  assert.equal((await owner.refused(409, 'DELETE', '/me', { password: owner.password })).code, 'lastOwner');

  await owner.patch(`/users/${staff.user.id}`, { status: 'disabled' });
  assert.equal((await owner.get('/me/deletion')).outcome, 'closesWorkspace');
  const hasFiles = ({ workspace }) => existsSync(path.join(server.settings.DATA_DIR, 'uploads', workspace.id));
  const theirs = await rowsOf(neighbour);
  assert.ok(hasFiles(owner));
  await leave(owner);

  await assertGone(owner);
  await server.runJob('purgeWorkspaces');
  assert.deepEqual(await rowsOf(owner), {});
  assert.deepEqual(await rowsOf(neighbour), theirs);
  for (const survivor of [staff, guest]) assert.equal((await survivor.get('/me')).workspace, null);
  assert.deepEqual([hasFiles(owner), hasFiles(neighbour)], [false, true]);
});

test('a closed workspace is out of reach at once, and its purge survives a restart', async () => {
  const [owner, invitee] = [await server.newOwner(), await signUp(server.url)];
  const client = await addClient(owner);
  const lines = [{ description: 'Work', qty: 1, unitPrice: 1000, taxRate: 0 }];
  const invoice = await owner.post('/documents', { type: 'salesInvoice', partyId: client.id, lines });
  await owner.post(`/documents/${invoice.id}/send`);
  const { url } = await owner.post(`/documents/${invoice.id}/share-link`);
  const { code } = await owner.post('/invites', { email: invitee.email, clientId: client.id });
  // More than a page, with managers on both sides of their reports.
  const managers = [await owner.post('/employees', { name: 'First' })];
  for (let count = 0; count < 260; count += 1) {
    managers.push(await owner.post('/employees', { name: 'Next', managerId: managers[count % 3]?.id }));
  }
  const last = await owner.post('/employees', { name: 'Last' });
  await owner.patch(`/employees/${managers[0].id}`, { managerId: last.id });
  assert.equal((await fetch(url)).status, 200);

  await leave(owner);
  await assertGone(owner);
  assert.equal((await fetch(url)).status, 404);
  await assert.rejects(invitee.post('/invites/accept', { code }));
  await server.stranger.post('/auth/signup', { email: owner.email, password: owner.password });

  const pages = emptyWorkspace(server.app.services.database, owner.workspace.id);
  while ((await rowsOf(owner)).documentLines) await pages.next();
  assert.ok((await rowsOf(owner)).documents);
  assert.deepEqual(await verify(server.app.services.database), []);

  await server.restart();
  const rest = emptyWorkspace(server.app.services.database, owner.workspace.id);
  while (!(await rest.next()).done);
  assert.deepEqual(await rowsOf(owner), { users: 1, workspaces: 1 });
  await server.runJob('purgeWorkspaces');
  assert.deepEqual(await rowsOf(owner), {});
});

// Without its index, each deleted parent scans the whole child table. A workspace has few of the parents left out.
test('every foreign key to a large table has an index', { skip: Boolean(process.env.TEST_DATABASE_URL) }, async () => {
  const { rows } = await sql`
    select tables.name, keys."from" from sqlite_schema as tables, pragma_foreign_key_list(tables.name) as keys
    where tables.type = 'table' and keys.seq = 0
      and keys."table" not in ('workspaces', 'users', 'warehouses', 'bankAccounts')
      and not exists (
        select 1 from pragma_index_list(tables.name) as indexes, pragma_index_info(indexes.name) as columns
        where columns.name = keys."from"
          and (columns.seqno = 0 or columns.seqno = 1
            and (select name from pragma_index_info(indexes.name) where seqno = 0) = 'workspaceId'))`.execute(
    server.db,
  );
  assert.deepEqual(rows, []);
});
