import { button, choose, field, figure, fillIn, sheet, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

const work = (description, qty, unitPrice, taxRate = 0) => ({ description, qty, unitPrice, taxRate });

async function addInvoice(api, lines, { issued } = {}) {
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  const draft = await api.post('/documents', { type: 'salesInvoice', partyId, lines });
  return issued ? api.post(`/documents/${draft.id}/send`) : draft;
}

test('check 5: 2 × 10.00 at 10% totals 22.00, for a client added on the way', async ({ page, api }) => {
  await page.goto('/documents?type=salesInvoice');
  await expect(shown(page, /No invoices yet/)).toBeVisible();
  await button(page, 'New invoice').last().click();
  await button(page, /^Client:/).click();
  await button(page, 'New client').click();
  await field(sheet(page), 'Name').fill('Juniper Bakery');
  await button(sheet(page), 'Save').click();
  await button(page, 'Add free text').click();
  await fillIn(page, { Description: 'Shelves', Quantity: '2', 'Unit price': '10', Tax: '10' });
  await expect(figure(page, 'total')).toContainText('$22.00');
  await expectAccessible(page);

  await expect(shown(page, 'Total $22.00')).toBeVisible();
  await page.clock.setSystemTime('2090-03-01T12:00:00Z');
  await page.reload();
  await expect(field(page, 'Due date')).toHaveValue('2090-03-31');
  await button(page, 'Preview').click();
  await expect(sheet(page)).toContainText('Juniper Bakery');
  await button(sheet(page), 'Close').click();
  await button(page, 'Save draft').click();
  await expect(figure(page, 'headline')).toHaveText('$22.00');
  await expectAccessible(page);
  expect((await api.get('/documents')).items).toMatchObject([{ number: 'INV-0001', status: 'draft', total: 2200 }]);
});

test('check 6: a part payment, then the rest, and not a cent more', async ({ page, api }) => {
  const { id } = await addInvoice(api, [work('Shelves', 2, 1000, 10)], { issued: true });
  async function record(amount) {
    await field(sheet(page), 'Amount').fill(amount);
    await sheet(page).getByRole('button').last().click();
  }
  await page.goto(`/documents/${id}`);
  await button(page, 'Record payment').click();
  await record('10');
  await expect(shown(page, 'Partially paid')).toBeVisible();
  await button(page, 'Record payment').click();
  await record('12.01');
  const question = page.getByRole('dialog').filter({ has: button(page, 'Cancel') });
  await expect(question).toContainText('$0.01');
  await button(question, 'Cancel').click();
  await expect(question).toHaveCount(0);
  expect((await api.get(`/documents/${id}`)).balance).toBe(1200);
  await record('12');
  await expect(button(page, 'Record payment')).toHaveCount(0);
  expect((await api.get(`/documents/${id}`)).status).toBe('paid');
  await expect(api.post(`/documents/${id}/payments`, { amount: 1, method: 'cash' })).rejects.toThrow('409');
});

test('check 7: a view-only role sees no way to edit or delete', async ({ api, addMember, pageOf }) => {
  const { id } = await addInvoice(api, [work('Shelves', 1, 1000)]);
  const page = await pageOf(await addMember({ permissions: { invoices: { view: true } } }));
  await page.goto(`/documents/${id}/edit`);
  await expect(figure(page, 'headline')).toHaveText('$10.00');
  await expect(button(page, /Edit|Delete|Send|More actions/)).toHaveCount(0);
  await page.goto('/documents');
  await expect(button(page, /INV-0001/)).toBeVisible();
  await expect(button(page, /^New/)).toHaveCount(0);
  await expectAccessible(page);
});

test('from Home an invoice is sent in 6 taps, the next in 5, and paid in 2', async ({ page, api }) => {
  await api.post('/clients', { name: 'Harbour Tools', paymentTerms: 14 });
  await api.post('/items', { name: 'Valve', kind: 'product', price: 1000 });
  await api.post('/items', { name: 'Pump', kind: 'product', price: 5000 });
  await api.post('/tax-rates', { name: 'Standard', rate: 20, isDefault: true });
  async function tapsOf(...targets) {
    for (const target of targets) await target.click();
    return targets.length;
  }

  await page.goto('/');
  const names = ['New invoice', 'Harbour Tools', 'Add item', /^Valve/, 'Send', 'Only issue'];
  expect(await tapsOf(...names.map((name) => button(page, name)))).toBeLessThanOrEqual(6);
  await expect(shown(page, 'INV-0001 is issued')).toBeVisible();
  const [{ id, total, issueDate, dueDate }] = (await api.get('/documents?status=sent')).items;
  expect([total, Date.parse(dueDate) - Date.parse(issueDate)]).toEqual([1200, 14 * 86_400_000]);

  await page.goto(`/documents/${id}`);
  expect(await tapsOf(button(page, 'Record payment'), sheet(page).getByRole('button').last())).toBeLessThanOrEqual(3);
  await expect.poll(async () => (await api.get(`/documents/${id}`)).status).toBe('paid');

  await page.goto('/');
  await tapsOf(
    button(page, 'New invoice'),
    button(sheet(page), 'Harbour Tools'),
    page.getByRole('radio', { name: 'Valve' }),
    button(page, 'Send'),
    button(page, 'Only issue'),
  );
  await expect(sheet(page)).toContainText('INV-0001 has the same party, date and total.');
});

test('a refusal from the server shows beside its field, and the typing stays', async ({ page, api }) => {
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  await page.goto(`/documents/new?type=salesInvoice&partyId=${partyId}&description=Fitting&amount=12050`);
  await button(page, 'Add item').click();
  await button(page, 'New item').click();
  await field(sheet(page), 'Name').fill('Valve');
  await sheet(page).getByRole('radio', { name: 'Product' }).click();
  await field(sheet(page), 'Price').fill('10');
  await button(sheet(page), 'Save').click();
  await fillIn(page, { Quantity: '1.5', Discount: '10', 'Private notes': 'Agreed by phone' });
  await button(page, 'Move up').click();
  await button(page, 'Done with this line').click();

  const answer = page.waitForResponse((it) => it.request().method() === 'POST' && it.url().endsWith('/documents'));
  await button(page, 'Save draft').click();
  expect((await answer).status()).toBe(400);
  await expect(page.getByRole('group', { name: 'Line 1' })).toContainText('Stock is counted in whole units.');
  await expect(field(page, 'Quantity')).toHaveValue('1.5');
  await field(page, 'Quantity').fill('2');
  await button(page, 'Add free text').click();
  await fillIn(page, { Description: 'Voucher', 'Unit price': '-8.50', Tax: '1x' });
  await button(page, 'Done with this line').click();
  await button(page, 'Save draft').click();
  await expect(field(page, 'Tax')).toHaveValue('1x');
  await field(page, 'Tax').fill('');
  await button(page, 'Remove the line').click();
  await button(page, 'Undo').click();
  await button(page, 'Save draft').click();
  await expect(figure(page, 'headline')).toHaveText('$130.00');
  await expect(shown(page, 'Agreed by phone')).toBeVisible();
});

test('two people edit one draft, and neither loses a line', async ({ page, api }) => {
  const draft = await addInvoice(api, [work('Design', 1, 1000), work('Travel', 1, 200)]);
  const path = `/documents/${draft.id}`;
  await page.goto(path);
  await button(page, 'Edit').click();
  await button(page, /^Design/).click();
  await field(page, 'Quantity').fill('3');
  await api.patch(path, { lines: [draft.lines[0], work('Parking', 1, 50)], notes: 'Theirs' });
  await button(page, 'Save draft').click();
  await expect(shown(page, /Someone else changed this/)).toBeVisible();
  await expect(field(page, 'Notes')).toHaveValue('Theirs');
  await button(page, 'Save draft').click();
  await expect(figure(page, 'headline')).toHaveText('$30.50');

  await button(page, 'Edit').click();
  await field(page, 'Notes').fill('Mine');
  await api.post(`${path}/send`);
  await button(page, 'Save mine as a new draft').click();
  await expect(page.getByRole('heading', { name: 'INV-0002' })).toBeVisible();
  await expect(shown(page, 'Mine')).toBeVisible();
});

test('an invoice is corrected, partly returned, written off and made recurring', async ({ page, api }) => {
  const { id } = await addInvoice(api, [work('Shelves', 4, 1200, 20)], { issued: true });
  await page.goto(`/documents/${id}`);
  await choose(page, 'Correct');
  await button(sheet(page), 'Correct').click();
  await button(page, /^Shelves/).click();
  await field(page, 'Quantity').fill('5');
  await button(page, 'Send').click();
  await button(page, 'Only issue').click();
  await expect(button(page, /INV-0001.*Void/)).toBeVisible();

  await choose(page, 'Return or credit');
  await field(page, 'Quantity to return: Shelves').fill('6');
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Enter 0 to 5.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Quantity to return: Shelves').fill('1');
  await button(page, 'Save draft').click();
  await button(page, 'Edit').click();
  await field(page, 'Quantity to return: Shelves').fill('2');
  await expect(figure(page, 'total')).toContainText('$28.80');
  await button(page, 'Send').click();
  await button(page, 'Only issue').click();
  await button(page, /INV-0002/).click();
  await expect(figure(page, 'headline')).toHaveText('$43.20');

  await choose(page, 'Write off');
  await field(page, 'Reason').fill('Closed down');
  await button(sheet(page), 'Write off').click();
  await expect(shown(page, 'Closed down')).toBeVisible();
  expect((await api.get('/dashboard')).unpaidTotal).toBe(0);
  await choose(page, 'Undo the write-off');
  await expect(figure(page, 'headline')).toHaveText('$43.20');

  await choose(page, 'Make recurring');
  await expect(shown(page, /^Coming up/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await expectAccessible(page);
  expect((await api.get('/recurring-invoices')).items).toMatchObject([{ status: 'paused', total: 7200 }]);

  await page.goto('/documents?unpaid=true&from=2020-01-01');
  await expect(button(page, /(INV|CN)-/)).toHaveText([/INV-0002/]);
});

test('a supplier’s bill is entered with its PDF, under the firm’s own numbering and tax rate', async ({
  page,
  api,
}) => {
  await page.goto('/numbering');
  await button(page, /^Purchase invoices/).click();
  await fillIn(page, { Prefix: 'ER-', Counter: '500' });
  await button(page, 'Save').click();
  await expect(button(page, /ER-0500/)).toBeVisible();
  await expectAccessible(page);
  await page.goto('/tax-rates');
  await button(page, 'New tax rate').first().click();
  await fillIn(page, { Name: 'Standard', Rate: '19' });
  await button(page, 'Save').click();
  await expect(button(page, /Standard.*Default/)).toBeVisible();
  await expectAccessible(page);

  const { id: partyId } = await api.post('/clients', { name: 'Cascade Timber', kind: 'supplier' });
  await page.goto(`/documents/new?type=purchaseInvoice&partyId=${partyId}&description=Timber&amount=4250`);
  await field(page, 'Supplier’s bill number').fill('CT-77');
  await page.route('**/api/uploads', (route) => route.abort(), { times: 1 });
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a PDF').click();
  await (await chooser).setFiles({ name: 'bill.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') });
  await button(page, 'Retry').click();
  await expect(button(page, 'Remove the attached file')).toBeVisible();
  await button(page, 'Mark as received').click();
  await expect(shown(page, 'Received')).toBeVisible();
  await expect(figure(page, 'headline')).toHaveText('$50.58');
  const download = page.waitForEvent('download');
  await button(page, 'Open the attached file').click();
  expect((await download).suggestedFilename()).toBe('ER-0500.pdf');

  await choose(page, 'Duplicate');
  await button(page, 'Save draft').click();
  await choose(page, 'Delete');
  await button(sheet(page), 'Delete').click();
  await choose(page, 'Void');
  await button(sheet(page), 'Void').click();
  await expect(shown(page, 'Voided')).toBeVisible();
  expect((await api.get('/documents')).items).toMatchObject([{ number: 'ER-0500', status: 'void' }]);
});

test.describe('in German', () => {
  test.use({ workspace: { language: 'de', currency: 'EUR' }, locale: 'de-DE' });

  test('numbers are typed with a decimal comma', async ({ page }) => {
    await page.goto('/documents/new');
    await button(page, 'Freie Position').click();
    await fillIn(page, { Menge: '2,5', Einzelpreis: '14,90', Steuer: '5,5' });
    await expect(figure(page, 'total')).toContainText('39,30');
  });
});
