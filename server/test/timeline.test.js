import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newStaff } from './support/caller.js';
import { importFile } from './support/imports.js';
import { addClient, addIssued, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2030-03-20T15:00:00Z' });

async function storyOf(caller, client, query = '') {
  const read = (more) => caller.get(`/clients/${client.id}/timeline?limit=1&${query}${more}`);
  const pages = [await read('')];
  while (pages.at(-1).nextCursor) pages.push(await read(`&cursor=${pages.at(-1).nextCursor}`));
  return pages.flatMap(({ items }) => items.map(({ event, at }) => `${event} ${at.slice(5, 10)}`)).reverse();
}

test('an invoice comes before its payments, also when both are entered late', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner);
  const bill = (dates) => addIssued(owner, [line(1, 1000)], { partyId: client.id, ...dates });
  await pay(owner, await bill({ issueDate: '2030-03-01' }), 10, { date: '2030-03-10' });
  await pay(owner, await bill(), 10, { at: '2030-03-20T09:00:00.000Z' });
  assert.deepEqual(await storyOf(owner, client), ['sent 03-01', 'payment 03-10', 'sent 03-20', 'payment 03-20']);
});

test('an imported invoice stands on its issue date, for those who may view it', async () => {
  const owner = await server.newOwner({ timeZone: 'Pacific/Auckland' });
  const client = await addClient(owner);
  const rows = ['A-1,Harbour Tools,2030-02-14,50.00', 'A-2,Harbour Tools,2030-02-20,70.00'];
  await importFile(owner, 'invoices', ['Invoice number,Customer,Invoice date,Balance', ...rows]);
  await pay(owner, (await owner.get('/documents?q=A-1')).items[0], 10, { date: '2030-02-14' });
  assert.deepEqual(await storyOf(owner, client), ['imported 02-14', 'payment 02-14', 'imported 02-20']);
  assert.deepEqual(await storyOf(owner, client, 'q=A-2'), ['imported 02-20']);
  assert.deepEqual(await storyOf(await newStaff(owner, { crm: 'view', purchases: 'view' }), client), []);
});
