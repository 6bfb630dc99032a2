import { button, field, figure, fillIn, sheet, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

const pill = (page, name) => page.getByRole('radio', { name, exact: true });
const box = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function savedDraft(page, api, total) {
  await expect(figure(page, 'total')).toContainText(total);
  await button(page, 'Save draft').click();
  await expect(figure(page, 'headline')).toHaveText(total);
  return api.get(`/documents/${(await api.get('/documents')).items[0].id}`);
}

test('an item of 9.99 including 20% is invoiced at 9.99, and an edit loses no option', async ({ page, api }) => {
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  const vat = await api.post('/tax-rates', { name: 'VAT', rate: 20, isDefault: true });
  await page.goto(`/documents/new?partyId=${partyId}`);
  await button(page, 'Add item').click();
  await button(page, 'New item').click();
  await fillIn(sheet(page), { Name: 'Mug', Price: '9.99' });
  await button(sheet(page), 'More options').click();
  await sheet(page).getByRole('switch', { name: 'The price includes tax' }).click();
  await button(sheet(page), 'Save').click();
  await expect(field(page, 'Unit price incl. tax')).toHaveValue('9.99');
  const draft = await savedDraft(page, api, '$9.99');
  expect(draft).toMatchObject({ subtotal: 832, taxTotal: 167, lines: [{ taxIds: [vat.id] }] });

  await page.goto(`/documents/${draft.id}/edit`);
  await button(page, 'Add heading').click();
  await field(page, 'Heading').fill('Fixings');
  await button(page, 'Add free text').click();
  await fillIn(page, { Description: 'Screws', Quantity: '12000', 'Unit price incl. tax': '34.50' });
  await button(page, 'More options').click();
  await pill(page, '1,000').click();
  await pill(page, 'Amount').click();
  await field(page, 'Discount on the whole').fill('23.99');
  await expectAccessible(page);
  await expect(figure(page, 'total')).toContainText('$400.00');
  await page.reload();
  const edited = await savedDraft(page, api, '$400.00');
  expect(edited).toMatchObject({ discountAmount: 2399, lines: [{}, { kind: 'heading' }, { per: 1000 }] });

  await page.goto(`/documents/${draft.id}/edit`);
  expect((await savedDraft(page, api, '$400.00')).lines).toEqual(edited.lines);
});

test('GST and QST each get a row, and an exempt client is not charged', async ({ page, api }) => {
  await api.post('/tax-rates', { name: 'GST', rate: 5, isDefault: true });
  await api.post('/tax-rates', { name: 'QST', rate: 9.975 });
  await api.post('/tax-rates', { name: 'Treaty', rate: 0, category: 'exempt', reason: 'Exempt by treaty' });
  const reduced = await api.post('/tax-rates', { name: 'Books', rate: 2 });
  await api.post('/items', { name: 'Atlas', kind: 'service', price: 1000, taxIds: [reduced.id] });
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  const consulate = await api.post('/clients', { name: 'Consulate' });
  await page.goto('/tax-rates');
  await button(page, /^Default taxes/).click();
  await button(page, 'Combine taxes').click();
  await box(page, 'QST 9.975%').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'GST 5% + QST 9.975%')).toHaveCount(1);
  await expect(sheet(page)).toHaveCount(0);
  await page.goto(`/clients/${consulate.id}/edit`);
  await pill(page, 'Treaty 0%').click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await api.get(`/clients/${consulate.id}`)).taxIds).toHaveLength(1);

  await page.goto(`/documents/new?partyId=${partyId}&description=Repair&amount=1010`);
  for (const text of ['GST 5%', '$0.51', 'QST 9.975%', '$1.01', 'Total $11.62']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  for (const name of ['Add item', /^Atlas/, /^Client:/, /^Consulate/]) await button(page, name).click();
  const { id } = await savedDraft(page, api, '$20.10');
  await expect(shown(page, 'Exempt by treaty')).toBeVisible();

  await page.goto(`/documents/${id}/edit`);
  for (const name of [/^Client:/, /^Harbour Tools/]) await button(page, name).click();
  const { taxes } = await savedDraft(page, api, '$21.82');
  expect(taxes.map(({ name, amount }) => `${name} ${amount}`)).toEqual(['Books 20', 'GST 51', 'QST 101']);
});

test('a deposit, its final invoice and a recurring copy keep their figures through the editor', async ({
  page,
  api,
}) => {
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  const taxIds = [];
  for (const [name, rate] of Object.entries({ GST: 5, QST: 9.975 })) {
    taxIds.push((await api.post('/tax-rates', { name, rate })).id);
  }
  const lines = [
    { kind: 'heading', description: 'Fixings' },
    { description: 'Screws', qty: 1237, unitPrice: 3450, per: 100, taxIds },
    { description: 'Fitting', qty: 3, unitPrice: 1013, taxRate: 19 },
  ];
  const options = { pricesIncludeTax: true, taxRounding: 'total', discountPercent: 7.5 };
  const proposal = await api.post('/documents', { type: 'proposal', partyId, lines, ...options });
  const act = ({ id }, action, body) => api.post(`/documents/${id}/${action}`, body);
  const dollars = ({ total }) => `$${(total / 100).toFixed(2)}`;
  const figuresOf = (document) => [document.taxes, document.lines.map(({ id: _id, ...line }) => line)];
  async function resave(draft) {
    const before = await api.get(`/documents/${draft.id}`);
    await page.goto(`/documents/${draft.id}/edit`);
    await expect(figure(page, 'total')).toContainText(dollars(draft));
    await button(page, 'Save draft').click();
    await expect(figure(page, 'headline')).toHaveText(dollars(draft));
    expect(figuresOf(await api.get(`/documents/${draft.id}`))).toEqual(figuresOf(before));
    return act(draft, 'send');
  }
  await act(await resave(proposal), 'accept');
  await resave(await act(proposal, 'deposit', { percent: 33 }));
  const final = await resave(await act(proposal, 'convert'));
  await resave(await act(final, 'correct'));

  await page.goto(`/recurring/new?documentId=${final.id}`);
  await expect(figure(page, 'total')).toContainText(dollars(proposal));
  await button(page, 'Save').click();
  await expect.poll(async () => (await api.get('/recurring-invoices')).items[0]?.total).toBe(proposal.total);
});
