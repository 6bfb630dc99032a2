import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#domain/limits.js';
import { verify } from '#server/verify/verify.js';
import { fileForm, newPortalUser, newStaff } from './support/caller.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const valuesIn = async (caller, path, field) => (await caller.get(path)).items.map((item) => item[field]);
const statusOf = async (caller, url) => (await caller.call('GET', url.replace('/api', ''))).status;

async function deskWithTwoClients() {
  const owner = await server.newOwner();
  const [client, rival] = [await addClient(owner), await addClient(owner, { name: 'Rival' })];
  return {
    owner,
    client,
    rival,
    guest: await newPortalUser(owner, client),
    outsider: await newPortalUser(owner, rival),
  };
}

test('the queue puts open work first, the most urgent on top, and the dashboard counts it', async () => {
  const owner = await server.newOwner();
  const { id: categoryId } = await owner.post('/ticket-categories', { name: 'Repairs' });
  const open = (subject, details) => owner.post('/tickets', { subject, ...details });
  const first = await open('first', { categoryId });
  await open('done', { priority: 'urgent', status: 'closed' });
  await open('high', { priority: 'high', status: 'pending' });
  const low = await open('low', { priority: 'low' });
  await owner.patch(`/tickets/${first.id}`, { priority: 'urgent' });

  const subjects = (query) => valuesIn(owner, `/tickets?${query}`, 'subject');
  assert.deepEqual(await subjects(''), ['first', 'high', 'low', 'done']);
  assert.deepEqual(await subjects('priority=urgent'), ['first', 'done']);
  assert.deepEqual(await subjects('status=open'), ['first', 'low']);
  assert.deepEqual(await subjects(`categoryId=${categoryId}`), ['first']);
  assert.deepEqual(await subjects(`limit=2&cursor=${(await owner.get('/tickets?limit=2')).nextCursor}`), [
    'low',
    'done',
  ]);
  assert.equal((await owner.get('/dashboard')).openTickets, 3);

  await owner.remove(`/tickets/${low.id}`);
  await owner.remove(`/ticket-categories/${categoryId}`);
  assert.equal((await owner.patch(`/tickets/${first.id}`, { status: 'resolved' })).categoryId, null);
  assert.equal((await owner.get('/dashboard')).openTickets, 1);
  assert.deepEqual(await verify(server.app.services.database), []);
});

test('a client opens a ticket, hears the answer and reopens it, unseen by other clients', async () => {
  const { owner, client, rival, guest, outsider } = await deskWithTwoClients();
  const ticket = await guest.post('/portal/tickets', {
    subject: 'Leak',
    body: 'Help',
    clientId: rival.id,
    priority: 'urgent',
  });
  const [own, staffs] = [`/portal/tickets/${ticket.id}`, `/tickets/${ticket.id}`];
  const seen = await owner.get(staffs);
  assert.deepEqual([seen.clientId, seen.priority, ticket.priority], [client.id, 'normal', undefined]);
  assert.deepEqual(await valuesIn(owner, '/notifications', 'event'), ['ticketOpened', 'portalJoined', 'portalJoined']);
  assert.equal((await owner.get('/notifications')).items[0].title, 'New ticket from Harbour Tools');

  await owner.refused(400, 'POST', `${staffs}/replies`, { body: ' ' });
  await owner.post(`${staffs}/replies`, { body: 'Fixed' });
  await owner.patch(staffs, { status: 'resolved' });
  assert.deepEqual(await valuesIn(guest, '/notifications', 'link'), Array(2).fill(`/my-tickets/${ticket.id}`));
  await guest.post(`${own}/replies`, { body: 'Still dripping' });
  assert.equal((await guest.get(own)).status, 'open');
  assert.deepEqual(await valuesIn(guest, `${own}/replies`, 'body'), ['Help', 'Fixed', 'Still dripping']);

  assert.deepEqual((await outsider.get('/portal/tickets')).items, []);
  for (const call of [
    ['GET', own],
    ['GET', `${own}/replies`],
    ['POST', `${own}/replies`, { body: 'Hi' }],
  ])
    await outsider.refused(404, ...call);
  assert.equal((await owner.refused(409, 'PATCH', staffs, { clientId: rival.id })).code, 'clientFixed');

  await owner.post(`/clients/${rival.id}/merge`, { duplicateId: client.id });
  assert.deepEqual(await valuesIn(owner, `/clients/${rival.id}/timeline`, 'recordId'), [ticket.id]);
  assert.deepEqual(await valuesIn(owner, '/search?q=leak', 'id'), [ticket.id]);
});

test('an attachment reaches only those who may see its ticket, and never runs as a page', async () => {
  const { owner, client, rival, guest, outsider } = await deskWithTwoClients();
  const [agent, clerk] = [await newStaff(owner, { helpdesk: 'view' }), await newStaff(owner, { crm: 'view' })];
  const { url } = await owner.post('/uploads', fileForm('<script>1</script>', 'page.html', 'text/html'));
  const statuses = () => Promise.all([agent, clerk, guest, outsider].map((caller) => statusOf(caller, url)));
  assert.deepEqual(await statuses(), [404, 404, 404, 404]);

  const { id } = await owner.post('/tickets', { subject: 'Leak', clientId: client.id });
  await guest.refused(404, 'POST', `/portal/tickets/${id}/replies`, { attachmentUrl: url });
  await owner.post(`/tickets/${id}/replies`, { attachmentUrl: url });
  assert.deepEqual(await statuses(), [200, 404, 200, 404]);
  const { headers } = await guest.call('GET', url.replace('/api', ''));
  assert.equal(headers.get('content-type'), 'application/octet-stream');
  assert.match(headers.get('content-disposition'), /^attachment/);

  await owner.patch(`/tickets/${id}`, { clientId: rival.id });
  assert.deepEqual(await statuses(), [200, 404, 404, 200]);
  await owner.remove(`/tickets/${id}`);
  assert.deepEqual(await statuses(), [404, 404, 404, 404]);
});

test('10 MB is taken, and one byte more is refused with 413', async () => {
  const owner = await server.newOwner();
  const photo = (bytes) => fileForm(Buffer.alloc(bytes), 'photo.jpg', 'image/jpeg');
  assert.equal((await owner.post('/uploads', photo(LIMITS.uploadBytes))).size, LIMITS.uploadBytes);
  assert.match((await owner.refused(413, 'POST', '/uploads', photo(LIMITS.uploadBytes + 1))).message, /10 MB/);
});
