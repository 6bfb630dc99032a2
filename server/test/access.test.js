import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACTIONS, AREAS, moduleOf } from '#domain/permissions.js';
import { answerTo, leavesOf, ROUTES, seedRecords, withLeaf } from './support/accessTable.js';
import { join, newKeyCaller, newPortalUser, newStaff, signUp } from './support/caller.js';
import { addClient } from './support/records.js';
import { ON_SQLITE_ONLY } from './support/databases.js';
import { startServer } from './support/server.js';

const server = await startServer();
const ID = /[0-9a-f]{8}-[0-9a-f-]{27}/;
const SIGNED_IN_ROUTES = Object.entries(ROUTES).filter(([, [who]]) => who !== 'public' && who !== 'visitor');

// With no input, a caller who is let in meets 400 or 404 and changes nothing that matters.
async function assertAdmitted(caller, label, isExpected) {
  const check = async ([name, [who]]) => {
    const { status } = await answerTo(caller, name);
    assert.ok(status !== 500, `${name} failed for ${label}`);
    assert.equal(
      status !== 401 && status !== 403,
      isExpected(who.split(' ')),
      `${name} answered ${status} to ${label}`,
    );
  };
  for (const route of SIGNED_IN_ROUTES) await check(route);
}

const oneOf = (audiences) => (who) => who.some((it) => audiences.includes(it));

test('every endpoint and socket event has its expected access written down', () => {
  const declared = server.app.declarations.map(({ name, access }) => [
    name,
    ['public', 'visitor'].includes(access.audience),
  ]);
  const expected = Object.entries(ROUTES).map(([name, [who]]) => [name, ['public', 'visitor'].includes(who)]);
  assert.deepEqual(Object.fromEntries(declared), Object.fromEntries(expected));
});

test('strangers, newcomers and portal users get only their own routes', async () => {
  const owner = await server.newOwner();
  await assertAdmitted(server.stranger, 'a stranger', () => false);
  await assertAdmitted(await signUp(server.url), 'a newcomer', oneOf(['user']));
  await assertAdmitted(
    await newPortalUser(owner, await addClient(owner)),
    'a client',
    oneOf(['user', 'member', 'portal']),
  );
});

test('each single permission opens its own routes and no others', ON_SQLITE_ONLY, async () => {
  const owner = await server.newOwner();
  const staff = await newStaff(owner, {});
  for (const [area, action] of AREAS.flatMap((it) => ACTIONS.map((verb) => [it, verb]))) {
    await owner.patch(`/roles/${staff.user.roleId}`, { permissions: { [area]: { [action]: true } } });
    await assertAdmitted(staff, `${area}:${action}`, oneOf(['user', 'member', 'staff', `${area}:${action}`]));
  }
});

test('an API key gets what its role opens, and nothing that needs a person', ON_SQLITE_ONLY, async () => {
  const owner = await server.newOwner();
  const needsPerson = (who) => who.includes('inPerson') || who.some((it) => /^chat:|\+owner$/.test(it));
  const mayCall = (opens) => (who) => who.includes('key') || (opens(who) && !needsPerson(who));
  const isForStaff = (who) => !oneOf(['user', 'portal'])(who);
  await assertAdmitted(await newKeyCaller(owner), "an owner's key", mayCall(isForStaff));

  const role = await owner.post('/roles', { name: 'Reader', permissions: { invoices: { view: true } } });
  const reader = await newKeyCaller(owner, role.id);
  await assertAdmitted(reader, "a reader's key", mayCall(oneOf(['member', 'staff', 'invoices:view'])));
  await owner.remove(`/api-keys/${reader.id}`);
  await assertAdmitted(reader, 'a revoked key', () => false);
});

test('a module that is off is refused, even to the owner', async () => {
  const owner = await server.newOwner();
  await owner.patch('/workspace', { enabledModules: [] });
  const staysOn = (who) => ['user', 'member', 'staff'].includes(who) || moduleOf(who.split(':')[0]) === 'settings';
  await assertAdmitted(owner, 'the owner', (who) => who.some(staysOn));
});

test("another workspace's id, in a path, a query or a body, finds nothing, even for a member of both", async () => {
  const owner = await server.newOwner();
  const theirs = await seedRecords(owner);
  const portalUser = await newPortalUser(owner, theirs.client);
  owner.workspace = await owner.post('/workspaces', { name: 'Second', currency: 'USD', defaultLanguage: 'en' });
  owner.user = await owner.get('/me');
  const ours = await seedRecords(owner);
  await join(owner, portalUser, { clientId: ours.client.id });
  const theirIds = JSON.stringify(theirs).match(new RegExp(ID, 'g'));

  for (const [name, [who, inputOf]] of SIGNED_IN_ROUTES.filter(([, entry]) => entry[1])) {
    for (const [at, value] of leavesOf(inputOf(theirs)).filter(([, leaf]) => ID.test(leaf))) {
      const { status, body } = await answerTo(
        who === 'portal' ? portalUser : owner,
        name,
        withLeaf(inputOf(ours), at, value),
      );
      const text = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
      const isEmptyRead = name.startsWith('GET') && status === 200 && !theirIds.some((id) => text.includes(id));
      assert.ok(status === 404 || isEmptyRead, `${name} with their ${at.join('.')} answered ${status} ${text}`);
    }
  }
});
