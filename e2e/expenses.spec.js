import { button, expect, expectAccessible, field, test } from './support/index.js';

test.use({ workspace: { currency: 'EUR' } });

test('an expense is passed on, the rest of a cheque is kept, and the next invoice offers it', async ({ page, api }) => {
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  await page.goto('/expenses/new');
  await field(page, 'Total paid, with tax').fill('64.80');
  await field(page, 'Tax included').fill('8');
  await button(page, 'Category: No category').click();
  await button(page, 'Fuel and vehicles').click();
  await button(page, 'Supplier, or pass on to a client').click();
  await button(page, 'Pass on to: Nobody').click();
  await button(page, 'Harbour Tools').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Save expense').click();
  await expect(page.getByRole('button', { name: /Fuel and vehicles.*64\.80/ })).toBeVisible();

  await page.goto(`/documents/new?type=salesInvoice&partyId=${partyId}`);
  await button(page, 'Add to this invoice').click();
  await button(page, 'Send').click();
  await button(page, 'Only issue').click();
  await button(page, 'Record payment').click();
  expect((await api.get(`/clients/${partyId}/expenses`)).items).toEqual([]);
  await field(page, 'Amount').fill('100');
  await button(page, 'Save, and keep €40.00 as credit').click();
  await expect(page.getByText('Payment saved. €40.00 is kept as credit.')).toBeVisible();

  const lines = [{ description: 'Work', qty: 1, unitPrice: 9000, taxRate: 0 }];
  const { id } = await api.post('/documents', { type: 'salesInvoice', partyId, lines });
  await page.goto(`/documents/${id}`);
  await button(page, 'Send').click();
  await page.getByRole('switch', { name: 'Use the client’s credit of €40.00' }).click();
  await button(page, 'Only issue').click();
  await expect.poll(async () => (await api.get(`/documents/${id}`)).balance).toBe(5000);
});
