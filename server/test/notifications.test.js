import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import express from 'express';
import { addSeconds } from '#domain/dates.js';
import { notify } from '#server/controllers/notifications/index.js';
import { task } from '#server/pipeline/declare.js';
import { execute } from '#server/pipeline/execute.js';
import { newPortalUser, newStaff } from './support/caller.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';

// A stand-in for Expo's push service. A token's name says how it behaves.
const pushed = [];
const GONE = { status: 'error', message: 'Not registered', details: { error: 'DeviceNotRegistered' } };
let isDown = false;
const expo = express()
  .use(express.json())
  .post('/--/api/v2/push/send', ({ body }, res) => {
    if (isDown) return res.status(503).json({ errors: [{ code: 'UNAVAILABLE', message: 'Down' }] });
    pushed.push(...body);
    res.json({ data: body.map(({ to }) => (to.includes('gone') ? GONE : { status: 'ok', id: to })) });
  })
  .post('/--/api/v2/push/getReceipts', ({ body }, res) => {
    res.json({ data: Object.fromEntries(body.ids.map((id) => [id, id.includes('later') ? GONE : { status: 'ok' }])) });
  })
  .listen(0, '127.0.0.1');
await once(expo, 'listening');
after(() => expo.close().closeAllConnections());
process.env.EXPO_BASE_URL = `http://127.0.0.1:${expo.address().port}`;

const server = await startServer();
const tokenOf = (name) => `ExponentPushToken[${name}]`;
const register = (user, name) => user.put('/push-token', { token: tokenOf(name) });
const pushesTo = (name) => pushed.filter(({ to }) => to === tokenOf(name));
const unreadOf = async (user) => (await user.get('/notifications/unread')).count;
const wait = (seconds) => server.travelTo(addSeconds(server.app.services.clock().toISOString(), seconds));

function tell(owner, audience = { area: 'invoices' }) {
  const news = { event: 'mailFailed', values: { mail: { to: 'a@b.example', subject: 'Hi' } }, link: '/documents/1' };
  const run = (ctx) => notify(ctx, { ...news, ...audience });
  return execute(server.app.services, task('tell', 'invoices', run), { workspaceId: owner.workspace.id });
}

test('only those who may view the record are told, each in their language', async () => {
  const [owner, neighbour] = [await server.newOwner(), await server.newOwner()];
  const [clerk, outsider] = [await newStaff(owner, { invoices: 'view' }), await newStaff(owner, { crm: 'view' })];
  const client = await addClient(owner);
  const [visitor, otherVisitor] = [
    await newPortalUser(owner, client),
    await newPortalUser(owner, await addClient(owner)),
  ];
  const counts = () => Promise.all([owner, clerk, outsider, visitor, otherVisitor, neighbour].map(unreadOf));
  await owner.post('/notifications/read');
  await clerk.patch('/me', { language: 'de' });
  await tell(owner);
  await tell(owner, { area: 'invoices', userIds: [outsider.user.id] });
  await tell(owner, { clientId: client.id });
  assert.deepEqual(await counts(), [1, 1, 0, 1, 0, 0]);

  const [{ id, title, link }] = (await clerk.get('/notifications')).items;
  assert.deepEqual([title, link], ['Eine E-Mail wurde nicht zugestellt', '/documents/1']);
  await owner.refused(404, 'POST', `/notifications/${id}/read`);
  await owner.post('/notifications/read');
  assert.deepEqual(await counts(), [0, 1, 0, 1, 0, 0]);
  assert.ok((await clerk.post(`/notifications/${id}/read`)).readAt);
  await owner.patch(`/roles/${clerk.user.roleId}`, { permissions: {} });
  assert.deepEqual((await clerk.get('/notifications')).items, []);
});

test('a push carries the record’s link, survives an outage, and stops at sign-out', async () => {
  const owner = await server.newOwner();
  await register(owner, 'phone');
  await tell(owner);
  isDown = true;
  await server.runJob('push');
  isDown = false;
  await wait(61);
  await server.runJob('push');
  assert.deepEqual(
    pushesTo('phone').map(({ data, priority, channelId }) => [data.link, priority, channelId]),
    [['/documents/1', 'high', 'default']],
  );

  await tell(owner);
  await server.stranger.post('/auth/logout', { refreshToken: owner.session.refreshToken });
  await server.runJob('push');
  assert.equal(pushesTo('phone').length, 1);
});

test('a phone gets only the news of whoever signed in on it last', async () => {
  const [first, second] = [await server.newOwner(), await server.newOwner()];
  await register(first, 'shared');
  await tell(first);
  await register(second, 'shared');
  await tell(first);
  await server.runJob('push');
  assert.deepEqual(pushesTo('shared'), []);
});

test('a device that is no longer registered loses its token, by ticket or by receipt', async () => {
  const owner = await server.newOwner();
  await register(await newStaff(owner, { invoices: 'view' }), 'later');
  await register(await newStaff(owner, { invoices: 'view' }), 'fine');
  await register(owner, 'gone');
  for (let round = 0; round < 2; round += 1) {
    await tell(owner);
    await server.runJob('push');
    await wait(901);
    await server.runJob('push');
  }
  assert.deepEqual(
    ['gone', 'later', 'fine'].map((name) => pushesTo(name).length),
    [1, 1, 2],
  );
});
