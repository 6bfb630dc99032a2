import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addClient, addIssued, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2026-05-20T12:00:00Z' });

test('how long a client takes to pay is the figure on their card', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner);
  const issuedOn = (issueDate) => addIssued(owner, [line(1, 1000)], { partyId, issueDate });
  const daysFor = async (question) => (await owner.post('/assistant', { question })).result.days;
  const figures = async () => [
    await daysFor('how long does Harbour take to pay'),
    await daysFor('who is slowest to pay'),
    (await owner.get(`/clients/${partyId}`)).usualDaysToPay,
  ];
  for (const date of ['2026-01-03', '2026-01-11', '2026-01-16'])
    await pay(owner, await issuedOn('2026-01-01'), 1000, { date });
  const inHalves = await issuedOn('2026-01-01');
  for (const date of ['2026-03-01', '2026-04-01']) await pay(owner, inHalves, 500, { date });
  assert.deepEqual(await figures(), [13, 13, 13]);
  assert.equal(await daysFor('average days to pay for Harbour'), 29.3);

  // The earliest payment drops out of the latest 50.
  const unsettled = await issuedOn('2026-05-01');
  for (let count = 0; count < 46; count += 1) await pay(owner, unsettled, 1);
  assert.deepEqual(await figures(), [15, 15, 15]);
});
