import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPortalUser, newStaff } from './support/caller.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';
import { connectSocket, nextEvent } from './support/sockets.js';

const server = await startServer();

async function online(caller) {
  const [socket, events] = [await connectSocket(caller), []];
  socket.onAny((event, payload) => event !== 'changed' && events.push(payload.text ?? event));
  // An acknowledgement comes after everything that was sent to this socket before it.
  const heard = () => socket.emitWithAck('typing', {}).then(() => events);
  return {
    ...caller,
    socket,
    heard,
    say: ({ id }, text, sendId) => socket.emitWithAck('message.send', { channelId: id, text, sendId }),
  };
}

async function pairInChannel() {
  const owner = await online(await server.newOwner());
  const [ann, bob] = [
    await online(await newStaff(owner, { chat: 'view create edit' })),
    await online(await newStaff(owner, { chat: 'view create' })),
  ];
  const created = nextEvent(bob.socket, 'channel.created');
  const channel = await ann.post('/channels', { name: 'Surprise party', memberIds: [bob.user.id] });
  await created;
  return { owner, ann, bob, channel };
}

test('members hear a channel, its typing and its messages, and nobody else does', async () => {
  const { owner, ann, bob, channel } = await pairInChannel();
  const arrived = nextEvent(bob.socket, 'message.new');
  ann.socket.emit('typing', { channelId: channel.id });
  assert.deepEqual(await ann.say(channel, 'Hello'), await arrived);
  assert.deepEqual(await bob.heard(), ['channel.created', 'typing', 'Hello']);

  assert.deepEqual(await owner.heard(), []);
  assert.equal((await owner.say(channel, 'Boo')).status, 404);
  assert.deepEqual((await owner.get('/channels')).items, []);
  await owner.refused(404, 'GET', `/channels/${channel.id}/messages`);
  assert.doesNotMatch(JSON.stringify(await owner.get('/audit-entries')), /Surprise|Hello/);
  const guest = await newPortalUser(owner, await addClient(owner));
  await ann.refused(404, 'POST', '/channels', { name: 'Mixed', memberIds: [guest.user.id] });
});

test('messages keep their order, a repeat is stored once, and unread counts follow', async () => {
  const { ann, bob, channel } = await pairInChannel();
  const answers = await Promise.all(['a', 'b', 'a', 'c', 'b'].map((text) => ann.say(channel, text, `id-${text}`)));
  assert.deepEqual(
    answers.map(({ seq }) => seq),
    [1, 2, 1, 3, 2],
  );
  assert.deepEqual(
    (await bob.get(`/channels/${channel.id}/messages`)).items.map(({ text }) => text),
    ['c', 'b', 'a'],
  );

  const [listed] = (await bob.get('/channels')).items;
  assert.deepEqual([listed.unread, listed.lastText, listed.memberIds.length], [3, 'c', 2]);
  assert.deepEqual(await ann.get('/unread-messages'), { count: 0 });
  for (const seq of [2, 1]) await bob.post(`/channels/${channel.id}/read`, { seq });
  assert.deepEqual(await bob.get('/unread-messages'), { count: 1 });
});

test('losing the permission, the membership or the account applies to an open socket', async () => {
  const { owner, ann, bob, channel } = await pairInChannel();
  const grant = (chat) => owner.patch(`/roles/${bob.user.roleId}`, { permissions: { chat } });
  await grant({});
  await ann.say(channel, 'no permission');
  assert.equal((await bob.say(channel, 'Hello?')).status, 403);

  await grant({ view: true, create: true });
  await ann.say(channel, 'back');
  await ann.patch(`/channels/${channel.id}`, { memberIds: [] });
  await ann.say(channel, 'no member');
  assert.deepEqual(await bob.heard(), ['channel.created', 'back']);

  const closed = nextEvent(bob.socket, 'disconnect');
  await owner.patch(`/users/${bob.user.id}`, { status: 'disabled' });
  assert.equal(await closed, 'io server disconnect');
  await assert.rejects(connectSocket(bob));
});

test('a member leaves a channel, and the last one takes it along', async () => {
  const { ann, bob, channel } = await pairInChannel();
  await bob.post(`/channels/${channel.id}/leave`);
  await bob.refused(404, 'GET', `/channels/${channel.id}`);
  assert.deepEqual((await ann.get(`/channels/${channel.id}`)).memberIds, [ann.user.id]);
  await ann.post(`/channels/${channel.id}/leave`);
  assert.deepEqual(await server.db.selectFrom('channels').select('id').where('id', '=', channel.id).execute(), []);
});
