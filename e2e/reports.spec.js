import { readFile } from 'node:fs/promises';
import { addDays } from '#domain/dates.js';
import { filesOfZip, rowsOfCsv } from '../server/test/support/files.js';
import { button, expect, expectAccessible, field, heading, test } from './support/index.js';

const TODAY = new Date().toISOString().slice(0, 10);
const row = (page, name) => page.getByRole('button', { name });

// Harbour owes 1,200.00 of a 45 days overdue invoice, and 220.00 that is due today.
async function enterBooks(api) {
  const client = await api.post('/clients', { name: 'Harbour <Tools>' });
  const item = await api.post('/items', { name: 'Fitting', kind: 'service', price: 10_000 });
  async function issue(qty, taxRate, dueDate) {
    const lines = [{ itemId: item.id, qty, unitPrice: 10_000, taxRate }];
    const draft = await api.post('/documents', {
      type: 'salesInvoice',
      partyId: client.id,
      lines,
      issueDate: dueDate,
      dueDate,
    });
    return api.post(`/documents/${draft.id}/send`);
  }
  const late = await issue(15, 20, addDays(TODAY, -45));
  await api.post(`/documents/${late.id}/payments`, { amount: 60_000, method: 'bank' });
  await issue(2, 10, TODAY);
  return client;
}

async function downloadedBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await download.path());
}

test('check 11: the revenue report is exported as a PDF', async ({ page, api }) => {
  await enterBooks(api);
  await page.goto('/insights');
  await expect(page.getByText('$1,700.00 in the last 12 months')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(row(page, /INV-0002 · due/)).toContainText('$220.00');
  await expectAccessible(page);

  // A browser has no share sheet, so the page goes to its print dialog instead.
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expectAccessible(page);
  await page.evaluate(() =>
    document.addEventListener(
      'load',
      ({ target }) => target.contentWindow && (target.contentWindow.print = () => (window.printed = target.srcdoc)),
      true,
    ),
  );
  await button(page, 'Export PDF').click();
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const paper = await page.context().newPage();
  await paper.setContent(html);
  await expect(paper.getByRole('row')).toHaveText([/Month/, /\$1,500\.00/, /\$200\.00/, /Total.*\$1,700\.00/]);
  expect(String((await paper.pdf()).subarray(0, 5))).toBe('%PDF-');
});

test('a figure opens its documents, a statement is shared, and the books are exported', async ({ page, api }) => {
  const client = await enterBooks(api);
  await page.goto('/reports');
  await row(page, /^\W*Aged receivables/).click();
  await expect(row(page, /Harbour <Tools>/)).toContainText('$1,420.00');
  await expectAccessible(page);
  const asOf = page.getByLabel('As of');
  const today = await asOf.inputValue();
  await asOf.fill(addDays(today, -1));
  await expect(row(page, /Harbour <Tools>/)).toContainText('$1,800.00');
  await row(page, /Harbour <Tools>/).click();
  await expect(page.getByText('Closing balance').locator('..')).toContainText('$1,800.00');
  await page.goBack();
  await asOf.fill(today);
  await row(page, /^31–60 days/).click();
  await expect(row(page, /INV-000/)).toHaveText([/INV-0001.*\$1,200\.00/]);
  expect(rowsOfCsv(await downloadedBy(page, 'Export as CSV'))).toMatchObject([
    { Number: 'INV-0001', Balance: '1200.00' },
  ]);

  await page.goto('/reports/tax');
  await button(page, 'Period: This quarter').click();
  await row(page, /All time/).click();
  await expect(page.getByText('$320.00').first()).toBeVisible();
  await expectAccessible(page);
  expect(rowsOfCsv(await downloadedBy(page, 'Export CSV')).map((it) => it['Tax due'])).toEqual([
    '20.00',
    '300.00',
    '320.00',
  ]);

  await page.goto(`/clients/${client.id}`);
  await button(page, 'More actions').click();
  await row(page, /Statement/).click();
  await expect(heading(page, 'Statement')).toBeVisible();
  await expect(row(page, /Balance \$/)).toHaveText([
    /Balance \$1,800\.00/,
    /Balance \$2,020\.00/,
    /Balance \$1,420\.00/,
  ]);
  await expectAccessible(page);
  expect(String((await downloadedBy(page, 'Share PDF')).subarray(0, 5))).toBe('%PDF-');

  await page.goto('/settings/export');
  await expectAccessible(page);
  await button(page, 'Period: Last quarter').click();
  await row(page, /Last 12 months/).click();
  expect(Object.keys(filesOfZip(await downloadedBy(page, 'Export the period')))).toContain(
    'Sales/Invoices/INV-0002.pdf',
  );
  const everything = filesOfZip(await downloadedBy(page, 'Export everything'));
  expect(rowsOfCsv(everything['tables/clients.csv'])).toMatchObject([{ name: 'Harbour <Tools>', balance: '142000' }]);
});

test('a statement is chosen by party and by dates', async ({ page, api }) => {
  await enterBooks(api);
  await page.goto('/reports');
  await row(page, /Statement/).click();
  await row(page, /Harbour <Tools>/).click();
  await button(page, 'Period: All time').click();
  await row(page, /Other dates/).click();
  await field(page, 'From').fill(TODAY);
  await expect(page.getByText('Opening balance').locator('..')).toContainText('$1,800.00');
  await expect(row(page, /Balance \$/)).toHaveCount(2);
  await expectAccessible(page);
});
