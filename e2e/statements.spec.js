import { button, expect, expectAccessible, test } from './support/index.js';

test('a statement is imported, its sure line confirmed, another explained by hand, and one undone', async ({
  page,
  api,
}) => {
  const [account, client] = [
    await api.post('/bank-accounts', { name: 'Current' }),
    await api.post('/clients', { name: 'Harbour Tools' }),
  ];
  const lines = [{ description: 'Work', qty: 1, unitPrice: 48_530, taxRate: 0 }];
  const draft = await api.post('/documents', { type: 'salesInvoice', partyId: client.id, lines });
  const { issueDate } = await api.post(`/documents/${draft.id}/send`);
  const rows = [
    'Date,Name,Reference,Amount,Balance',
    `${issueDate},HARBOUR TOOLS,inv 1,485.30,485.30`,
    `${issueDate},Sample Fuel,,-64.80,420.50`,
  ];
  const balance = async () => (await api.get(`/bank-accounts/${account.id}`)).balance;

  await page.goto(`/bank-accounts/${account.id}`);
  await page.getByRole('button', { name: 'Import a statement' }).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'march.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) });
  await button(page, 'Import 2 lines').click();
  await button(page, 'Confirm 1 sure line').click();
  await expect.poll(balance).toBe(48_530);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Sample Fuel' }).click();
  await button(page, 'An expense').click();
  await button(page, 'Confirm').click();
  await expect(page.getByText('The two agree.')).toBeVisible();
  expect(await balance()).toBe(42_050);

  await page.getByRole('radio', { name: 'Explained' }).click();
  await page.getByRole('button', { name: 'HARBOUR TOOLS' }).click();
  await button(page, 'Undo').click();
  await expect.poll(balance).toBe(-6480);
});
