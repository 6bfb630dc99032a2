import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addClient, addDraft, addIssued, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2027-03-15T10:00Z' });

const LATE = { issueDate: '2027-02-01', dueDate: '2027-02-15' };

test('Home says what is overdue, and lists what needs doing with the largest sum first', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner, { name: 'Late Payer' });
  await pay(owner, await addIssued(owner, [line(1, 5000)], { partyId, ...LATE }), 1000);
  await addIssued(owner, [line(1, 3000)], { partyId, ...LATE });
  await addIssued(owner, [line(1, 900)], { partyId });
  await addDraft(owner, [line(1, 200)]);
  const job = await addIssued(owner, [line(1, 9000)], { type: 'proposal' });
  await owner.post(`/documents/${job.id}/accept`);
  await owner.post('/inquiries', { subject: 'A new roof', body: 'How much?', clientId: partyId });
  const listed = async () => (await owner.get('/today')).tasks.map(({ kind, amount }) => [kind, amount]);

  const { money } = await owner.get('/today');
  assert.deepEqual([money.overdue, money.overdueCount], [7000, 2]);
  assert.deepEqual(money.months.slice(-2), [
    { month: '2027-02', amount: 8000 },
    { month: '2027-03', amount: 900 },
  ]);
  const rest = [
    ['chase', 7000],
    ['draft', 200],
    ['inquiry', undefined],
  ];
  assert.deepEqual(await listed(), [['invoice', 9000], ...rest]);

  await owner.post(`/documents/${job.id}/convert`);
  assert.deepEqual(await listed(), [['draft', 9000], ...rest]);

  await owner.patch('/workspace', { enabledModules: ['crm'] });
  assert.equal((await owner.get('/today')).money, null);
  assert.deepEqual(await listed(), [['inquiry', undefined]]);
});
