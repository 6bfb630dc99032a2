import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPortalUser, newStaff, signUp } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';

const inbox = await startMailServer();
const server = await startServer({ env: { SMTP_URL: inbox.url } });
const newcomer = () => signUp(server.url);
const ownerRoleOf = async (owner) => (await owner.get('/me')).roleId;
const invite = (by, { email }, to) => by.post('/invites', { email, ...to });
const assertDead = (caller, { code }) => caller.refused(404, 'POST', '/invites/accept', { code });

test('only the invited address gets in, and the inviter is told', async () => {
  const owner = await server.newOwner();
  const places = [
    [{ roleId: await ownerRoleOf(owner) }, 'now has the role Owner.'],
    [{ clientId: (await addClient(owner)).id }, 'can now open the portal of Harbour Tools.'],
  ];
  for (const [place, news] of places) {
    const [invitee, other] = [await newcomer(), await newcomer()];
    const { code } = await invite(owner, { email: invitee.email.toUpperCase() }, place);
    const refusal = await other.refused(403, 'POST', '/invites/accept', { code });
    assert.ok(refusal.fields.code.includes(other.email));
    assert.equal((await other.get('/me')).workspace, null);
    await invitee.post('/invites/accept', { code });
    assert.equal((await owner.get('/notifications')).items[0].body, `${invitee.email} ${news}`);
  }
});

test('a second invitation ends with the first, and with the access of its invitee', async () => {
  const owner = await server.newOwner();
  const [place, invitee] = [{ clientId: (await addClient(owner)).id }, await newcomer()];
  const withdraw = ({ id }) => owner.remove(`/clients/${place.clientId}/portal-access/${id}`);
  const twice = async () => [await invite(owner, invitee, place), await invite(owner, invitee, place)];

  const [first, second] = await twice();
  await withdraw(first);
  await assertDead(invitee, second);

  const [used, spare] = await twice();
  await invitee.post('/invites/accept', used);
  const later = await invite(owner, invitee, place);
  await withdraw(invitee.user);
  for (const dead of [spare, later]) await assertDead(invitee, dead);
  assert.equal((await invitee.get('/me')).removedFrom, 'Test Works');
  assert.equal((await invitee.post('/invites/accept', await invite(owner, invitee, place))).removedFrom, null);
});

test('an invitation that ended before its turn is not mailed', async () => {
  const owner = await server.newOwner();
  const [kept, spare] = [await owner.post('/roles', { name: 'Kept' }), await owner.post('/roles', { name: 'Spare' })];
  const made = [];
  for (const [name, role] of Object.entries({ open: kept, withdrawn: kept, roleless: spare })) {
    made.push(await invite(owner, { email: `${name}@turn.example` }, { roleId: role.id }));
  }
  await owner.remove(`/invites/${made[1].id}`);
  assert.equal((await owner.get(`/roles/${spare.id}`)).inviteCount, 1);
  await owner.remove(`/roles/${spare.id}`);
  await server.runJob('outbox');
  assert.deepEqual(
    made.map(({ email }) => inbox.to(email).length),
    [1, 0, 0],
  );
});

test('cutting a role withdraws what its holders’ invitations would give back', async () => {
  const owner = await server.newOwner();
  const admin = await newStaff(owner, { settings: 'create', invoices: 'view', proposals: 'view', hr: 'view' });
  const [{ roleId, role }, invitee] = [admin.user, await newcomer()];
  const clientId = (await addClient(owner)).id;
  const [toStaff, toPortal] = [await invite(admin, invitee, { roleId }), await invite(admin, invitee, { clientId })];
  const change = (rows) => owner.patch(`/roles/${roleId}`, { permissions: { ...role.permissions, ...rows } });

  assert.equal((await change({ chat: { view: true } })).warnings, undefined);
  assert.match((await change({ hr: {} })).warnings[0].message, /One open invitation was withdrawn/);
  await assertDead(invitee, toStaff);
  assert.equal((await owner.get(`/clients/${clientId}/portal-access`)).items.length, 1);
  await change({ hr: {}, invoices: {} });
  await assertDead(invitee, toPortal);
});

test('with sign-up closed, an account needs its own code and founds no workspace', async () => {
  const closed = await startServer();
  const owner = await closed.newOwner();
  closed.settings.SIGN_UP = 'closed';
  await closed.restart();
  const account = { email: 'invited@example.com', password: 'a long password' };
  const { code } = await invite(owner, account, { clientId: (await addClient(owner)).id });
  const refused = (status, changes) =>
    closed.stranger.refused(status, 'POST', '/auth/signup', { ...account, ...changes });
  assert.ok((await refused(403)).fields.code);
  await refused(404, { code: 'AAAA-BBBB-CCCC' });
  await refused(403, { code, email: 'other@example.com' });

  const invitee = await signUp(closed.url, { ...account, code });
  await invitee.refused(403, 'POST', '/workspaces', { name: 'Mine', currency: 'USD', defaultLanguage: 'en' });
  assert.equal((await invitee.post('/invites/accept', { code })).kind, 'client');
});

test('a client who is archived or becomes a supplier loses the portal, and that is said', async () => {
  const owner = await server.newOwner();
  for (const change of [{ archived: true }, { kind: 'supplier' }, null]) {
    const [client, invitee] = [await addClient(owner), await newcomer()];
    const [path, guest] = [`/clients/${client.id}`, await newPortalUser(owner, client)];
    const open = await invite(owner, invitee, { clientId: client.id });
    await owner.patch(path, { kind: 'both' });
    await guest.get('/portal/invoices');

    if (change) assert.equal((await owner.patch(path, change)).warnings[0].code, 'portalClosed');
    else await owner.remove(path);
    await guest.refused(403, 'GET', '/portal/invoices');
    await assertDead(invitee, open);
    await owner.refused(409, 'POST', '/invites', { email: invitee.email, clientId: client.id });
  }
});

test('a template cannot be saved without what its message needs, and a stored one gets it', async () => {
  const owner = await server.newOwner();
  const needs = { staffInvite: 'invite.link', portalInvite: 'invite.link', inquiryReply: 'reply.body' };
  for (const [event, name] of Object.entries(needs)) {
    const { fields } = await owner.refused(400, 'PATCH', `/templates/${event}-en`, { body: 'Welcome' });
    assert.ok(fields.body.includes(name));
    await owner.patch(`/templates/${event}-en`, { body: `Welcome {{ ${name} }}` });
  }
  await server.app.services.database.transaction(owner.workspace.id, (db) =>
    db.updateTable('templates').set({ body: 'Welcome' }).execute(),
  );
  const { email, url } = await invite(owner, { email: 'old@wording.example' }, { roleId: await ownerRoleOf(owner) });
  await server.runJob('outbox');
  assert.equal(inbox.to(email)[0].text.trim(), `Welcome\n\n${url}`);
});
