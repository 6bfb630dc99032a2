import { button, choose, field, figure, sheet, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

async function sellShelves(api) {
  await api.post('/warehouses', { name: 'Shop' });
  const item = await api.post('/items', { name: 'Shelf', kind: 'product', price: 6000 });
  const client = await api.post('/clients', { name: 'Harbour Tools' });
  const lines = [{ itemId: item.id, description: 'Shelf', qty: 3, unitPrice: 6000, taxRate: 20 }];
  const draft = await api.post('/documents', {
    type: 'salesInvoice',
    partyId: client.id,
    pricesIncludeTax: true,
    lines,
  });
  const stock = async () => (await api.get(`/items/${item.id}`)).stock;
  return { client, stock, invoice: await api.post(`/documents/${draft.id}/send`) };
}

async function send(page) {
  await button(page, 'Send').click();
  await button(page, 'Only issue').click();
}

test('credits an amount with tax, then damaged goods, and stock stays', async ({ page, api }) => {
  const { invoice, stock } = await sellShelves(api);
  await page.goto(`/documents/${invoice.id}/return`);
  await page.getByRole('radio', { name: 'Amount off' }).click();
  await field(page, 'Amount off: Shelf').fill('9.99');
  await expectAccessible(page);
  await button(page, 'Save draft').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Amount off: Shelf')).toHaveValue('9.99');
  await field(page, 'Amount off: Shelf').fill('12');
  await send(page);
  await expect(figure(page, 'headline')).toHaveText('$12.00');

  await page.goto(`/documents/${invoice.id}/return`);
  await field(page, 'Quantity to return: Shelf').fill('1');
  await page.getByRole('switch', { name: /back into stock/ }).click();
  await send(page);
  expect([await stock(), (await api.get(`/documents/${invoice.id}`)).balance]).toEqual([-3, 10800]);
});

test('writes a credit note with no invoice', async ({ page, api }) => {
  const { client, stock } = await sellShelves(api);
  await page.goto(`/documents/new?type=salesReturn&partyId=${client.id}`);
  await button(page, 'Add item').click();
  await button(sheet(page), /^Shelf/).click();
  await page.getByRole('switch', { name: /back into stock/ }).click();
  await send(page);
  await button(page, 'See the credit').click();
  await expect(button(page, 'Apply credit')).toBeVisible();
  expect([await stock(), (await api.get(`/clients/${client.id}`)).credit]).toEqual([-3, 6000]);
});

test('moves the due date of a sent invoice', async ({ page, api }) => {
  const { invoice } = await sellShelves(api);
  await page.goto(`/documents/${invoice.id}`);
  await choose(page, 'Due date, notes and file');
  await sheet(page).getByLabel('Due date', { exact: true }).fill('2090-06-30');
  await field(page, 'Private notes').fill('Agreed by phone');
  await button(sheet(page), 'Save').click();
  await expect(shown(page, /→ Jun 30, 2090/)).toBeVisible();
  await expect(shown(page, 'Private notes changed')).toBeVisible();
});
