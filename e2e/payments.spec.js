import { button, expect, expectAccessible, field, test } from './support/index.js';

async function issue(api, total, partyId) {
  const lines = [{ description: 'Work', qty: 1, unitPrice: total, taxRate: 0 }];
  partyId ??= (await api.post('/clients', { name: 'Harbour Tools' })).id;
  const { id } = await api.post('/documents', { type: 'salesInvoice', partyId, lines });
  return api.post(`/documents/${id}/send`);
}

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();
const row = (page, name) => page.getByRole('button', { name });
const sheetOf = (page) => page.getByRole('dialog').last();

test('check 6: part payment, an overpayment refused, the rest in two taps, then a reversal', async ({ page, api }) => {
  const invoice = await issue(api, 2200);
  await page.goto(`/documents/${invoice.id}`);
  await button(page, 'Record payment').click();
  await expect(field(page, 'Amount')).toHaveValue('22.00');
  await expectAccessible(page);
  await field(page, 'Amount').fill('22.01');
  await button(page, 'Save payment').click();
  const question = page.getByRole('dialog', { name: 'Keep the rest as credit?' });
  await expect(button(question, 'Save, and keep $0.01 as credit')).toBeVisible();
  await button(question, 'Cancel').click();
  await field(page, 'Amount').fill('10');
  await button(page, 'Save payment').click();
  await expect(shown(page, 'Partially paid')).toBeVisible();
  await expect(page.getByTestId('headline')).toHaveText('$12.00');

  await button(page, 'Record payment').click();
  await button(page, 'Save payment').click();
  await expect(shown(page, 'INV-0001 is paid')).toBeVisible();
  await expect(button(page, 'Record payment')).toHaveCount(0);
  await expect(api.post(`/documents/${invoice.id}/payments`, { amount: 1, method: 'cash' })).rejects.toThrow(/409/);

  await row(page, /Bank transfer.*\$12\.00/).click();
  await row(page, /Reverse payment/).waitFor();
  await expectAccessible(page);
  await row(page, /Reverse payment/).click();
  await button(sheetOf(page), 'Reverse').click();
  await expect(shown(page, 'Reversed')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('headline')).toHaveText('$12.00');
});

test('a checkout is paid after the cash, and the excess is applied and refunded', async ({ page, api, context }) => {
  const invoice = await issue(api, 6000);
  await issue(api, 2000, invoice.partyId);
  await page.goto(`/documents/${invoice.id}`);
  await button(page, 'More actions').click();
  await button(page, 'Create payment link').click();
  await button(page, 'Use Test payment').click();
  const [checkout] = await Promise.all([context.waitForEvent('page'), button(page, 'Open the checkout').click()]);
  const checkoutUrl = checkout.url();
  await button(checkout, 'Leave it pending').click();
  await expect(checkout.getByText('Your payment is under way')).toBeVisible();

  await button(sheetOf(page), 'Close').click();
  await expect(page.getByText('$60.00 is on its way')).toBeVisible();
  await api.post(`/documents/${invoice.id}/payments`, { amount: 6000, method: 'cash' });
  await checkout.goto(checkoutUrl);
  await button(checkout, 'Pay now').click();

  await page.goto('/');
  await row(page, '1 payment needs attention').click();
  await expect(shown(page, 'Paid too much')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Apply').click();
  await row(sheetOf(page), /INV-0002/).click();
  await expect(shown(page, '$40.00')).toBeVisible();
  await button(page, 'Refund').click();
  await expect(field(page, 'Amount')).toHaveValue('40.00');
  await button(page, 'Confirm the refund').click();
  await expect(shown(page, 'All in order')).toBeVisible();
  expect(await api.get(`/clients/${invoice.partyId}`)).toMatchObject({ balance: 0, credit: 0 });
});

test('one receipt over two invoices reaches the bank account, and a transfer leaves it', async ({ page, api }) => {
  const { partyId } = await issue(api, 3000);
  await issue(api, 5000, partyId);
  await api.post('/bank-accounts', { name: 'Current', openingBalance: 10_000 });

  await page.goto('/payments');
  await button(page, 'Record payment').first().click();
  await row(page, /^Client:/).click();
  await row(sheetOf(page), /Harbour Tools/).click();
  await field(page, 'Amount').fill('45');
  await expect(shown(page, '$15.00')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save payment').click();
  await expect(row(page, /Harbour Tools.*INV-000/)).toHaveCount(2);
  await expectAccessible(page);

  await page.goto('/bank-accounts');
  await row(page, /Current.*\$145\.00/).click();
  await button(page, 'More actions').click();
  await button(page, 'New transfer').click();
  await row(page, /^To account:/).click();
  await row(sheetOf(page), /New bank account/).click();
  await field(page, 'Name').fill('Savings');
  await button(sheetOf(page), 'Save').click();
  await expect(row(page, 'To account: Savings')).toBeVisible();
  await field(page, 'Amount').fill('25');
  await button(sheetOf(page), 'Save').click();
  await expect(page.getByTestId('balance')).toHaveText('$120.00');
  await expectAccessible(page);
  await page.goto('/bank-transfers');
  await expect(shown(page, 'to Savings')).toBeVisible();
  await expectAccessible(page);
});
