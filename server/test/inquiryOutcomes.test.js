import assert from 'node:assert/strict';
import { test } from 'node:test';
import { act } from './support/proposals.js';
import { addClient, line, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const ASKED = { senderName: 'Sample Sender', senderEmail: 'sender@example.com', subject: 'Shelves', body: '?' };

async function offer(details) {
  const owner = await server.newOwner();
  const other = await addClient(owner);
  const path = `/inquiries/${(await owner.post('/inquiries', ASKED)).id}`;
  const { proposal } = await owner.post(`${path}/proposal`);
  await send(owner, await owner.patch(`/documents/${proposal.id}`, { lines: [line(1, 900)], ...details?.(other) }));
  return { owner, other, path, proposal, outcome: async () => (await owner.get(path)).outcome };
}

test('an inquiry is no longer won once its proposal is voided', async () => {
  const { owner, proposal, outcome } = await offer();
  await act(owner, proposal, 'accept');
  assert.equal(await outcome(), 'won');
  await act(owner, proposal, 'void');
  assert.equal(await outcome(), null);
});

test('an inquiry is not lost while a revision is open', async () => {
  const { owner, path, proposal, outcome } = await offer();
  await act(owner, proposal, 'decline', { reason: 'Too dear' });
  const revision = await send(owner, await act(owner, proposal, 'revise'));
  assert.equal(await outcome(), null);
  await act(owner, revision, 'decline', { reason: 'Too late' });
  assert.equal((await owner.get(path)).lostReason, 'Too late');
});

test('a proposal decides an inquiry only while both have the same client', async () => {
  const { owner, other, path, proposal } = await offer(({ id }) => ({ partyId: id }));
  await act(owner, proposal, 'accept');
  const { outcome, proposal: shown, clientId } = await owner.get(path);
  assert.deepEqual([outcome, shown], [null, null]);
  assert.equal((await owner.patch(path, { clientId: other.id })).outcome, 'won');
  assert.equal((await owner.patch(path, { clientId })).outcome, null);
});

test('an inquiry knows that its proposal has expired', async () => {
  const { owner, path } = await offer(() => ({ issueDate: '2020-01-01', dueDate: '2020-01-31' }));
  assert.equal((await owner.get(path)).proposal.expired, true);
});

test('inquiries that came before their sender was a client make one client', async () => {
  const owner = await server.newOwner();
  const ask = () => owner.post('/inquiries', ASKED);
  const [first, second, third] = [await ask(), await ask(), await ask()];
  const { clientId } = await owner.post(`/inquiries/${first.id}/client`);
  assert.equal((await owner.post(`/inquiries/${second.id}/proposal`)).clientId, clientId);
  await addClient(owner, { email: ASKED.senderEmail });
  assert.equal((await owner.post(`/inquiries/${third.id}/client`)).clientId, clientId);
  assert.equal((await owner.get('/clients')).items.length, 2);
});
