import { button, expect, expectAccessible, field, test } from './support/index.js';

test.use({ workspace: { currency: 'EUR' } });

test('a client is billed in dollars, a slipped rate is caught, and the bank gets less', async ({ page, api }) => {
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools', currency: 'USD' });
  await api.post('/items', { name: 'Valve', kind: 'service', price: 9000, taxRate: 0 });
  const lines = [{ description: 'Work', qty: 1, unitPrice: 100 }];
  await api.post('/documents', { type: 'proposal', partyId, lines, exchangeRate: 0.9 });

  await page.goto(`/documents/new?type=salesInvoice&partyId=${partyId}`);
  await button(page, 'Add item').click();
  await page.getByRole('button', { name: /Valve.*€90\.00/ }).click();
  await expect(page.getByText('€90.00 became $100.00. Check the price.')).toBeVisible();
  await expectAccessible(page);
  await field(page, '1 USD is').fill('9');
  await button(page, 'Send').click();
  await expect(page.getByText('You typed 1 USD = 9 EUR. Last time it was 1 USD = 0.9 EUR.')).toBeVisible();
  await button(page, 'Cancel').click();
  await field(page, '1 EUR is').fill('1.25');
  await expect(field(page, '1 USD is')).toHaveValue('0.8');
  await button(page, 'Send').click();
  await button(page, 'Only issue').click();
  await expect(page.getByTestId('headline')).toHaveText('$112.50');

  await button(page, 'Record payment').click();
  await field(page, 'What reached the bank').fill('88.50');
  await expect(page.getByText('Exchange loss: €1.50')).toBeVisible();
  await button(page, 'Save payment').click();
  await expect.poll(async () => (await api.get('/reports/profit')).exchangeGain).toBe(-150);
});
