import { button, expect, expectAccessible, field, test } from './support/index.js';

async function issue(api, total, partyId) {
  partyId ??= (await api.post('/clients', { name: 'Harbour Tools' })).id;
  const lines = [{ description: 'Work', qty: 1, unitPrice: total, taxRate: 0 }];
  return api.post(`/documents/${(await api.post('/documents', { type: 'salesInvoice', partyId, lines })).id}/send`);
}

// The server does the work, and the app hears nothing.
async function saveAndLoseAnswer(page, path) {
  const lose = (route) => route.fetch().then(() => route.abort());
  await page.route(`**/api${path}`, lose, { times: 1 });
  await button(page, 'Save payment').click();
  await expect(page.getByText('The server did not answer.')).toBeVisible();
}

const paymentsOf = async (api) => (await api.get('/payments')).items.map(({ amount }) => amount);

test('a kept payment learns that it went through', async ({ page, api }) => {
  const { partyId } = await issue(api, 100_000);
  await page.goto(`/payments/new?partyId=${partyId}`);
  await field(page, 'Amount').fill('111');
  await saveAndLoseAnswer(page, '/receipts');
  await page.reload();
  await expect(page.getByText('Your last entry here was saved')).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('');
  expect(await paymentsOf(api)).toEqual([11_100]);
});

test('a retried payment is booked once, and says what is still due', async ({ page, api }) => {
  const { id } = await issue(api, 100_000);
  await page.goto(`/documents/${id}`);
  await button(page, 'Record payment').click();
  await field(page, 'Amount').fill('100');
  await saveAndLoseAnswer(page, `/documents/${id}/payments`);
  await expect(page.getByTestId('headline')).toHaveText('$900.00');
  await button(page, 'Save payment').click();
  await expect(page.getByText('Payment saved. $900.00 is still due.')).toBeVisible();
  expect(await paymentsOf(api)).toEqual([10_000]);
});

test('a kept payment lets go of an invoice that was paid meanwhile', async ({ page, api }) => {
  const paid = await issue(api, 1000);
  const open = await issue(api, 5000, paid.partyId);
  await page.goto(`/payments/new?partyId=${paid.partyId}`);
  await page.getByRole('checkbox', { name: paid.number }).click();
  await api.post(`/documents/${paid.id}/payments`, { amount: 1000, method: 'cash' });
  await page.reload();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByText('$50.00').first()).toBeVisible();
  await button(page, 'Save payment').click();
  await expect.poll(async () => (await api.get(`/documents/${open.id}`)).balance).toBe(4000);
});

test('a kept log entry takes the present time', async ({ page, api }) => {
  const { id } = await api.post('/clients', { name: 'Harbour Tools' });
  const openLog = async () => {
    await page.goto(`/clients/${id}`);
    await page.getByRole('button', { name: /^Log/ }).first().click();
  };
  const start = Date.now();
  await page.clock.setSystemTime(start - 3 * 3_600_000);
  await openLog();
  await page.getByRole('dialog').getByRole('textbox').first().fill('Called about the roof');
  await page.clock.setSystemTime(start);
  await openLog();
  await expect(page.getByText('Your unsaved changes were kept.')).toBeVisible();
  const saving = page.waitForRequest((request) => request.method() === 'POST');
  await button(page, 'Save').click();
  expect(Date.parse((await saving).postDataJSON().at)).toBeGreaterThanOrEqual(start);
});

test('typing in a sheet outlasts the browser’s Back, and maintenance', async ({ page, api, server }) => {
  const { id } = await issue(api, 100_000);
  await page.goto('/documents?type=salesInvoice');
  const openSheet = async () => {
    await page.getByRole('button', { name: /Harbour Tools/ }).click();
    await expect(page).toHaveURL(new RegExp(id));
    await button(page, 'Record payment').click();
  };
  await openSheet();
  await field(page, 'Amount').fill('77');
  await page.goBack();
  // Any sooner, the row would take this for a double tap.
  await page.waitForTimeout(500);
  await openSheet();
  await expect(field(page, 'Amount')).toHaveValue('77.00');

  const setMaintenance = async (value) => {
    await server.cli('settings', '--maintenance', value);
    await expect.poll(async () => (await api.get('/settings')).maintenance).toBe(value === 'on');
  };
  await setMaintenance('on');
  try {
    await button(page, 'Save payment').click();
    await expect(page.getByRole('heading', { name: 'Under maintenance' })).toBeVisible();
    await expectAccessible(page);
  } finally {
    await setMaintenance('off');
  }
  await button(page, 'Retry').click();
  await button(page, 'Save payment').click();
  await expect(page.getByText('Payment saved. $923.00 is still due.')).toBeVisible();
});
