import { button, choose, field, fillIn, sheet, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

async function pick(page, label, option) {
  await button(page, new RegExp(`^${label}:`)).click();
  await button(sheet(page), new RegExp(`^${option}`)).click();
}

async function transfer(page, qty) {
  await button(page, 'Transfer').click();
  await pick(page, 'From', 'W1');
  await pick(page, 'To', 'W2');
  await field(page, 'Quantity').fill(qty);
  await button(page, 'Review').click();
  await expect(sheet(page)).toContainText(`${qty} × Item A, from W1 to W2.`);
  await button(sheet(page), 'Transfer').click();
}

test('check 4: 4 of 10 move to W2, and 7 more are rejected', async ({ page }) => {
  await page.goto('/warehouses');
  for (const name of ['W1', 'W2']) {
    await button(page, 'New warehouse').first().click();
    await field(page, 'Name').fill(name);
    await button(page, 'Save').click();
    await expect(button(page, name)).toBeVisible();
  }
  await expectAccessible(page);
  await page.goto('/items/new');
  await fillIn(page, { Name: 'Item A', Price: '10', 'Reorder level': '10' });
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Adjust stock').click();
  await pick(page, 'Warehouse', 'W1');
  await fillIn(page, { Quantity: '10', Reason: 'Opening stock' });
  await button(page, 'Save').click();

  await transfer(page, '4');
  await expect(button(page, /^W\d/)).toHaveText([/W1\s*6/, /W2\s*4/]);
  await expectAccessible(page);
  await transfer(page, '7');
  await expect(shown(page, 'W1 has only 6 in stock.')).toBeVisible();
  await expectAccessible(page);

  for (const [path, row] of [
    ['/items?lowStock=true', /Item A.*Low: 10/],
    ['/stock-transfers', /W1 → W2/],
    ['/stock-movements', /Opening stock/],
  ]) {
    await page.goto(path);
    await expect(button(page, row)).toHaveCount(1);
    await expectAccessible(page);
  }
});

test('sending asks for the warehouse, and warns before stock goes below zero', async ({ page, api }) => {
  const { id: itemId } = await api.post('/items', { name: 'Valve', kind: 'product', price: 1000 });
  const [, van] = [await api.post('/warehouses', { name: 'Main' }), await api.post('/warehouses', { name: 'Van' })];
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  const { id } = await api.post('/documents', {
    type: 'salesInvoice',
    partyId,
    lines: [{ itemId, qty: 2, unitPrice: 1000 }],
  });

  await page.goto(`/documents/${id}`);
  for (const answer of ['Cancel', 'Go on anyway']) {
    expect((await api.get(`/documents/${id}`)).status).toBe('draft');
    await button(page, 'Send').click();
    await button(page, 'Only issue').click();
    await button(sheet(page), 'Van').click();
    await expect(sheet(page)).toContainText('Stock goes below zero for: Valve.');
    await button(sheet(page), answer).click();
  }
  await expect(page.getByText('INV-0001 is issued')).toBeVisible();

  await page.goto(`/warehouses/${van.id}`);
  await expect(button(page, /Valve/)).toContainText('-2');
  await expectAccessible(page);
  await choose(page, 'Delete');
  await button(sheet(page), 'Delete').click();
  await expect(shown(page, /still holds stock/)).toBeVisible();
});
