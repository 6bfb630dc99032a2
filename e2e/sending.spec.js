import { button, field, sheet, shown } from './support/controls.js';
import { expect, test } from './support/index.js';

async function addDraft(api, line, details) {
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  const lines = [{ description: 'Work', qty: 1, unitPrice: 1000, ...line }];
  return api.post('/documents', { type: 'salesInvoice', partyId, lines, ...details });
}

test('sending is one request, from the editor and from the detail', async ({ page, api }) => {
  const calls = [];
  page.on('request', (it) => (it.method() !== 'GET' || /send/.test(it.url())) && calls.push(it));
  const methods = () => calls.filter((it) => it.url().includes('/api/documents')).map((it) => it.method());

  await page.goto(`/documents/${(await addDraft(api)).id}`);
  await button(page, 'Edit').click();
  await field(page, 'Notes').fill('Thank you');
  await button(page, 'Send').click();
  await button(page, 'Only issue').click();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await expect(page).not.toHaveURL(/edit/);
  expect(methods()).toEqual(['PATCH']);

  await page.goto(`/documents/${(await addDraft(api)).id}`);
  await button(page, 'Send').click();
  await button(page, 'Only issue').click();
  await expect(shown(page, 'INV-0002 is issued')).toBeVisible();
  expect(methods()).toEqual(['PATCH', 'POST']);
});

test('backing out of a question leaves the saved draft, and answering them all issues it', async ({ page, api }) => {
  const { id: itemId } = await api.post('/items', { name: 'Valve', kind: 'product', price: 1000 });
  for (const name of ['Van', 'Yard']) await api.post('/warehouses', { name });
  const path = `/documents/${(await addDraft(api, { itemId }, { issueDate: '2020-04-10' })).id}`;

  await page.goto(`${path}/edit`);
  await field(page, 'Notes').fill('Thank you');
  await button(page, 'Send').click();
  await button(page, 'Only issue').click();
  await button(sheet(page), 'Van').click();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Edit')).toBeVisible();
  expect(await api.get(path)).toMatchObject({ status: 'draft', notes: 'Thank you' });

  for (const name of ['Send', 'Only issue', 'Van', 'Date it today', /anyway/]) await button(page, name).click();
  await expect(shown(page, 'INV-0001 is issued')).toBeVisible();
  expect((await api.get(path)).issueDate).not.toBe('2020-04-10');
});
