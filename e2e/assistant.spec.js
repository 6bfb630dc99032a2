import { button, expect, expectAccessible, field, test } from './support/index.js';

async function ask(page, question) {
  await field(page, 'Your question').fill(question);
  await page.keyboard.press('Enter');
}

const lastAnswer = (page) => page.getByRole('group', { name: 'Answer' }).last();

async function owedBy(api, name, unitPrice, dueDate) {
  const client = await api.post('/clients', { name });
  const lines = [{ description: 'Work', qty: 1, unitPrice, taxRate: 0 }];
  const draft = await api.post('/documents', {
    type: 'salesInvoice',
    partyId: client.id,
    issueDate: '2024-01-02',
    dueDate,
    lines,
  });
  return { client, invoice: await api.post(`/documents/${draft.id}/send`) };
}

test('an owner asks, chooses a name, follows up, opens the records and clears the history', async ({ page, api }) => {
  const { client } = await owedBy(api, 'Harbour Tools', 120_000, '2024-02-01');
  await owedBy(api, 'Harbour Marine', 45_000, '2099-01-01');
  await page.goto('/assistant');
  await button(page, 'Who owes us money?').click();
  await expect(lastAnswer(page)).toContainText('2 clients, $1,650.00 outstanding');

  await ask(page, 'what does Harbour owe');
  await expect(lastAnswer(page)).toContainText('Which “Harbour” do you mean?');
  await expectAccessible(page);
  await lastAnswer(page).getByRole('button', { name: 'Harbour Tools' }).click();
  await expect(lastAnswer(page)).toContainText('1 invoice, $1,200.00 outstanding');
  await ask(page, 'only overdue ones');
  await expect(button(lastAnswer(page), 'overdue')).toBeVisible();
  await button(lastAnswer(page), 'Remove “Harbour Tools”').click();
  await expect(page.getByText('Invoices · overdue', { exact: true })).toBeVisible();
  await button(lastAnswer(page), 'See all').click();
  await expect(page.getByRole('radio', { name: 'Overdue', checked: true })).toBeVisible();
  await page.goBack();
  await lastAnswer(page).getByRole('button', { name: 'INV-0001' }).click();
  await button(page, 'More actions').click();
  await button(page, 'Ask about this').click();
  await expect(lastAnswer(page)).toContainText('$0.00 paid, $1,200.00 outstanding');

  await page.goto(`/clients/${client.id}`);
  await button(page, 'More actions').click();
  await button(page, 'Ask about this').click();
  await expect(lastAnswer(page)).toContainText('Here is how things stand with Harbour Tools.');
  await ask(page, 'our revenue by month in 2024');
  await expect(lastAnswer(page).getByRole('radio', { name: 'January 2024: $1,650.00' })).toBeVisible();
  await expectAccessible(page);

  await ask(page, 'add a client called Juniper Bakery');
  await button(page, 'Open the form').click();
  await expect(field(page, 'Name')).toHaveValue('Juniper Bakery');

  await page.goto('/assistant');
  await expect(page.getByRole('group', { name: 'Answer' })).toHaveCount(9);
  await expect(lastAnswer(page)).toBeInViewport();
  await button(page, 'Clear history').click();
  await button(page.getByRole('dialog'), 'Clear history').click();
  await expect(page.getByText('Ask in your own words')).toBeVisible();
});

test('a slow question can be cancelled, and a failed one tried again', async ({ page, consoleErrors }) => {
  await page.goto('/assistant');
  await page.route('**/api/assistant', () => {});
  await ask(page, 'unpaid total');
  await button(page, 'Cancel').click();
  await expect(page.getByText('You cancelled this question.')).toBeVisible();

  const error = { code: 'unavailable', message: 'The assistant is unavailable, try again.' };
  await page.route('**/api/assistant', (route) => route.fulfill({ status: 503, json: { error } }));
  await button(page, 'Retry').click();
  await expect(page.getByText(error.message)).toBeVisible();
  consoleErrors.length = 0;

  await page.unroute('**/api/assistant');
  await button(page, 'Retry').click();
  await expect(lastAnswer(page)).toContainText('nothing is outstanding');
});
