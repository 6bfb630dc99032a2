import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newStaff, signUp } from './support/caller.js';
import { addIssued, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2027-02-01T04:30:00Z' });
const userPath = ({ user }) => `/users/${user.id}`;
const ownerRoleOf = async (owner) => (await owner.get('/me')).roleId;

test('nobody grants or takes over more than they hold, and a change applies to the next call', async () => {
  const owner = await server.newOwner();
  const admin = await newStaff(owner, { settings: 'view create edit', crm: 'view' });
  const [clerk, banker] = [await newStaff(owner, { crm: 'view' }), await newStaff(owner, { banking: 'view' })];
  await admin.refused(403, 'PATCH', userPath(admin), { roleId: await ownerRoleOf(owner) });
  await admin.refused(403, 'PATCH', userPath(clerk), { roleId: banker.user.roleId });
  for (const above of [banker, owner]) await admin.refused(403, 'PATCH', userPath(above), { status: 'disabled' });

  await admin.patch(userPath(clerk), { status: 'disabled' });
  await clerk.refused(401, 'GET', '/clients');
  await owner.patch(userPath(clerk), { status: 'active', roleId: banker.user.roleId });
  await clerk.refused(403, 'GET', '/clients');
  await clerk.get('/bank-accounts');
});

test('the last owner stays, even when two step down at once', async () => {
  const owner = await server.newOwner();
  const second = await newStaff(owner, {});
  for (const change of [{ roleId: second.user.roleId }, { status: 'disabled' }]) {
    assert.equal((await owner.refused(409, 'PATCH', userPath(owner), change)).code, 'lastOwner');
  }
  await owner.patch(userPath(second), { roleId: await ownerRoleOf(owner) });
  const answers = await Promise.all(
    [owner, second].map((it) => it.call('PATCH', userPath(it), { roleId: second.user.roleId })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('an invitation ends when it is withdrawn, or when its maker is disabled', async () => {
  const owner = await server.newOwner();
  const [admin, newcomer] = [await newStaff(owner, { settings: 'view create' }), await signUp(server.url)];
  const invite = (by) => by.post('/invites', { email: newcomer.email, roleId: admin.user.roleId });
  const made = [await invite(owner), await invite(admin)];
  const listed = (await owner.get('/invites')).items;
  assert.deepEqual(
    listed.map(({ id, code }) => [id, code]),
    [
      [made[1].id, undefined],
      [made[0].id, undefined],
    ],
  );
  await owner.remove(`/invites/${made[0].id}`);
  await owner.patch(userPath(admin), { status: 'disabled' });
  for (const { code } of made) await newcomer.refused(404, 'POST', '/invites/accept', { code });
});

test('the audit log filters by user, module and the workspace’s dates, and says what changed', async () => {
  const owner = await server.newOwner({ timeZone: 'America/New_York' });
  const admin = await newStaff(owner, { settings: 'view' });
  await pay(owner, await addIssued(owner, [line(2, 1000)]), 1250);
  await owner.patch(`/roles/${admin.user.roleId}`, { permissions: { settings: { view: true, edit: true } } });
  await owner.patch('/workspace', { enabledModules: owner.workspace.enabledModules.filter((it) => it !== 'hr') });
  const entries = async (query, caller = owner) => (await caller.get(`/audit-entries?${query}`)).items;

  const [modules, role] = await entries('from=2027-01-31&to=2027-01-31');
  assert.deepEqual(modules.details, [{ field: 'HR', before: 'Yes', after: 'No' }]);
  assert.deepEqual(role.details, [{ field: 'Settings', before: 'View', after: 'View, Edit' }]);
  assert.deepEqual(await entries('from=2027-02-01'), []);
  assert.deepEqual(
    (await entries(`userId=${admin.user.id}`)).map(({ summary }) => summary),
    ['Account · Created'],
  );

  const paymentSeenBy = async (caller) =>
    (await entries('module=invoices', caller)).find((it) => it.recordType === 'payment');
  const [shown, hidden] = [await paymentSeenBy(owner), await paymentSeenBy(admin)];
  assert.deepEqual([shown.label, shown.details], ['INV-0001', [{ field: 'Amount', before: '', after: '$12.50' }]]);
  assert.deepEqual([hidden.label, hidden.details, hidden.changes, hidden.withheld], ['', [], null, true]);
  assert.ok((await entries('q=inv-0001')).length > 0);
  assert.deepEqual(await entries('q=inv-0001', admin), []);
});

test('an audit entry with oddly shaped changes is still listed', async () => {
  const owner = await server.newOwner();
  const odd = [
    { amount: 1250, name: null },
    { roleId: { id: 1 }, clientId: [[1], true], enabledModules: [null, 7], permissions: 'all', lines: [[null], [[]]] },
    ['a', 'b'],
    7,
  ];
  const rows = odd.map((changes, index) => ({
    ...{ workspaceId: owner.workspace.id, id: `odd-${index}`, at: '2099-01-01T00:00:00.000Z', actor: 'system' },
    ...{ module: 'invoices', action: 'edit', recordType: 'payment', changes: JSON.stringify(changes) },
  }));
  const { database } = server.app.services;
  await database.transaction(owner.workspace.id, (db) => db.insertInto('auditEntries').values(rows).execute());
  const { items } = await owner.get('/audit-entries');
  assert.deepEqual(items[3].details, [{ field: 'Amount', before: '', after: '$12.50' }]);
});

test('a time zone is found by its present name, and by its id', async () => {
  const owner = await server.newOwner();
  const namesFor = async (q) => (await owner.get(`/time-zones?q=${q}`)).items.map(({ name }) => name);
  assert.deepEqual(await namesFor('kolkata'), ['Asia/Kolkata']);
  assert.deepEqual(await namesFor('America/New_York'), ['America/New York']);
});
