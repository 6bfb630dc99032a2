import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importFile } from './support/imports.js';
import { addDraft } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const TAXES = [
  { name: 'VAT', rate: 20 },
  { name: 'GST', rate: 5 },
  { name: 'Reduced', rate: 5 },
  { name: 'QST', rate: 9.975 },
];

async function taxedFirm() {
  const [owner, names] = [await server.newOwner(), {}];
  for (const tax of TAXES) names[(await owner.post('/tax-rates', tax)).id] = tax.name;
  const rowOf = (it) => [it.name, it.price, it.pricesIncludeTax, it.taxIds.map((id) => names[id]).join() || it.taxRate];
  return { owner, items: async () => (await owner.get('/items')).items.map(rowOf) };
}

test('imported items keep a price with tax to the cent and take the saved taxes, also from our own export', async () => {
  const [firm, next] = [await taxedFirm(), await taxedFirm()];
  const rows = ['Name,Price incl. VAT,Tax', 'A,9.99,20%', 'B,9.99,reduced', 'C,9.99,GST + QST', 'D,9.99,5%'];
  await importFile(firm.owner, 'items', rows);
  const expected = [
    ['A', 999, true, 'VAT'],
    ['B', 999, true, 'Reduced'],
    ['C', 999, true, 'GST,QST'],
    ['D', 999, true, 5],
  ];
  assert.deepEqual(await firm.items(), expected);
  const [{ id: itemId, price: unitPrice }] = (await firm.owner.get('/items')).items;
  const invoice = await addDraft(firm.owner, [{ itemId, unitPrice, qty: 1 }], { pricesIncludeTax: true });
  assert.deepEqual([invoice.subtotal, invoice.taxTotal, invoice.total], [832, 167, 999]);

  await importFile(next.owner, 'items', await firm.owner.get('/items?format=csv'));
  assert.deepEqual(await next.items(), expected);
});

test('a bare price follows the workspace, and a net one does not', async () => {
  const { owner, items } = await taxedFirm();
  await owner.patch('/workspace', { pricesIncludeTax: true });
  await importFile(owner, 'items', ['Name,Price', 'A,5']);
  await importFile(owner, 'items', ['Name,Net price', 'B,5']);
  assert.deepEqual(await items(), [
    ['A', 500, true, null],
    ['B', 500, false, null],
  ]);
});
