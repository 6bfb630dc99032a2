import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#domain/limits.js';
import { importFile } from './support/imports.js';
import { addDraft, addIssued, addProduct, line, reread, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2026-06-15T10:00:00Z' });

const FIRST_AMOUNTS = {
  'a bank balance': (owner) => owner.post('/bank-accounts', { name: 'Bank', openingBalance: 500_000 }),
  'a price': (owner) => addProduct(owner),
  'an imported price': (owner) => importFile(owner, 'items', ['SKU,Name,Price', 'H-1,Hinge,4.50']),
  'an imported debt': (owner) => importFile(owner, 'invoices', ['Number,Customer,Date,Balance', '7,Ada,2026-06-01,9']),
  'a draft': (owner) => addDraft(owner, [line(1, 100)]),
};

for (const [name, store] of Object.entries(FIRST_AMOUNTS)) {
  test(`${name} fixes the currency`, async () => {
    const owner = await server.newOwner();
    await owner.post('/bank-accounts', { name: 'Empty' });
    await owner.patch('/workspace', { currency: 'CHF' });
    await store(owner);
    assert.equal((await owner.get('/workspace')).currencyFixed, true);
    await owner.refused(409, 'PATCH', '/workspace', { currency: 'JPY' });
  });
}

test('invoices cannot add up past the limit, however they are spread over clients and days', async () => {
  const owner = await server.newOwner();
  const largest = (index) => addDraft(owner, [line(1, LIMITS.amount)], { issueDate: `2026-06-0${(index % 9) + 1}` });
  const issued = [];
  for (let index = 0; index < 100; index += 1) issued.push(await send(owner, await largest(index)));
  const last = await largest(0);
  await owner.refused(409, 'POST', `/documents/${last.id}/send`);
  assert.equal((await reread(owner, last)).status, 'draft');
  assert.equal((await owner.get('/reports/tax')).sales, 999_999_999_999_900);
  await owner.post(`/documents/${issued[0].id}/void`);
  assert.equal((await send(owner, last)).status, 'sent');
});

test('nor can the quantities sold', async () => {
  const owner = await server.newOwner();
  const lines = (count) => Array(count).fill(line(LIMITS.quantity, 0));
  await addIssued(owner, lines(99));
  await owner.refused(409, 'POST', `/documents/${(await addDraft(owner, lines(1))).id}/send`);
});
