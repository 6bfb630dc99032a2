import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fileForm, newPortalUser } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';

const mailServer = await startMailServer();
after(mailServer.close);
const server = await startServer({ env: { SMTP_URL: mailServer.url } });

test('a client with no portal gets a reply by email, with its file', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner, { email: 'leak@example.com' });
  const { id } = await owner.post('/tickets', { subject: 'Leak', clientId: client.id });
  const { url: attachmentUrl } = await owner.post('/uploads', fileForm('Shut the valve', 'steps.txt', 'text/plain'));
  await owner.post(`/tickets/${id}/replies`, { body: 'We come on Monday', attachmentUrl });
  await server.runJob('outbox');
  const [mail, ...more] = mailServer.to(client.email);
  assert.deepEqual([mail.subject, mail.attachments[0].filename, more], ['Test Works: Leak', 'steps.txt', []]);
  assert.match(mail.text, /We come on Monday/);
});

test('staff are told when a reply can reach nobody', async () => {
  const owner = await server.newOwner();
  const { id } = await owner.post('/tickets', { subject: 'Leak', clientId: (await addClient(owner)).id });
  assert.equal((await owner.post(`/tickets/${id}/replies`, { body: 'Monday' })).warnings[0].code, 'noAddress');
});

test('a portal client hears of a ticket opened for them, answered and resolved', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner, { email: 'portal@example.com' });
  const guest = await newPortalUser(owner, client);
  const { id } = await owner.post('/tickets', { subject: 'Leak', clientId: client.id, body: 'You rang' });
  await owner.post(`/tickets/${id}/replies`, { body: 'Monday' });
  for (const status of ['resolved', 'closed']) await owner.patch(`/tickets/${id}`, { status });
  await server.runJob('outbox');
  const events = (await guest.get('/notifications')).items.map(({ event }) => event);
  assert.deepEqual(
    [events, mailServer.to(client.email)],
    [['ticketResolved', 'ticketAnswered', 'ticketOpenedFor'], []],
  );
});
