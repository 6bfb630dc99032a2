import { readFile } from 'node:fs/promises';
import { filesOfZip } from '../server/test/support/files.js';
import { addClient, addDraft, addIssued, line } from '../server/test/support/records.js';
import { importStatement, statementOf } from '../server/test/support/statements.js';
import { sheet, shown } from './support/controls.js';
import { button, expect, expectAccessible, field, heading } from './support/index.js';
import { withMail } from './support/mail.js';

const test = withMail;
test.use({ viewport: { width: 1440, height: 900 }, isMobile: false, hasTouch: false });

const addOverdue = (api, partyId) =>
  addIssued(api, [line(1, 1000)], { partyId, issueDate: '2020-01-01', dueDate: '2020-01-15' });

test('a five-line invoice is typed and sent without the mouse', async ({ page, api, inbox }) => {
  const { keyboard } = page;
  await addClient(api, { name: 'Another Firm' });
  await addClient(api, { name: 'Harbour Tools', email: 'desk@harbour.example' });
  await page.goto('/');
  await expect(heading(page, 'Home')).toBeVisible();
  await keyboard.press('Control+k');
  await expect(sheet(page).getByRole('searchbox')).toBeFocused();
  await keyboard.type('invoices\n');
  await expect(page).toHaveURL(/documents\?type=salesInvoice/);
  await keyboard.press('n');
  await expect(sheet(page).getByRole('searchbox')).toBeFocused();
  await keyboard.type('harb\n');

  for (const number of [1, 2, 3, 4, 5]) {
    await expect(field(page.getByRole('group', { name: `Line ${number}` }), 'Description')).toBeFocused();
    for (const cell of [`Shelf ${number}`, String(number), 'pcs']) {
      await keyboard.type(cell);
      await keyboard.press('Tab');
    }
    await keyboard.type('10.50\n');
  }
  await expect(page.getByRole('region', { name: 'Preview' }).getByTestId('total')).toContainText('$157.50');
  await expectAccessible(page);

  await keyboard.press('Control+Enter');
  await expect(field(sheet(page), 'To')).toHaveValue('desk@harbour.example');
  await expect(field(sheet(page), 'To')).toBeFocused();
  await keyboard.press('Enter');
  await expect.poll(() => inbox.to('desk@harbour.example').length).toBe(1);
  const [{ id }] = (await api.get('/documents')).items;
  const { status, total, lines } = await api.get(`/documents/${id}`);
  expect([status, total, lines.length]).toEqual(['sent', 15_750, 5]);
});

test('twenty clients are reminded at once, each in one mail, and one that fails is named', async ({
  page,
  api,
  inbox,
}) => {
  const addresses = Array.from({ length: 20 }, (_, at) => `late${at}@client.example`);
  for (const [at, email] of ['', ...addresses].entries()) {
    const { id: partyId } = await addClient(api, { name: `Client ${at}`, email });
    await addOverdue(api, partyId);
    if (at === 20) await addOverdue(api, partyId);
  }
  await page.goto('/');
  await button(page, '22 overdue invoices').click();
  await expect(page.getByTestId('totals')).toContainText('$220.00');
  await page.getByRole('checkbox', { name: 'Select the rows that are loaded' }).click();
  await expectAccessible(page);
  await button(page.getByRole('toolbar'), 'Remind').click();
  await button(sheet(page), 'Remind').click();

  await expect(button(sheet(page), 'Done')).toBeVisible({ timeout: 20_000 });
  await expect(shown(page, '21 of 22 done')).toBeVisible();
  await expect(sheet(page).getByText('INV-0001, Client 0')).toBeVisible();
  await button(sheet(page), 'Done').click();
  await expect(page.getByRole('toolbar', { name: '1 selected' })).toBeVisible();
  await expect.poll(() => addresses.filter((it) => inbox.to(it).length === 1).length, { timeout: 20_000 }).toBe(20);
  expect(inbox.to(addresses[19])[0].text.match(/INV-\d+/g)).toHaveLength(2);
});

test('a table keeps its order, filters and open record in the address, and works on ticked rows', async ({
  page,
  api,
}) => {
  const { id: partyId } = await addClient(api, { email: 'table@client.example' });
  for (const price of [2000, 3000, 1000]) await addDraft(api, [line(1, price)], { partyId });
  const first = page.getByRole('link').first();
  async function forAll(action) {
    await page.getByRole('checkbox', { name: 'Select the rows that are loaded' }).click();
    await button(page.getByRole('toolbar'), action).click();
    await button(sheet(page), action).click();
    await expect(shown(page, '3 of 3 done')).toBeVisible();
    await button(sheet(page), 'Done').click();
  }
  await page.goto('/documents?type=salesInvoice');
  await forAll('Send');
  await page.getByRole('radio', { name: 'Unpaid' }).click();
  await button(page, 'Sort by Total').click();
  await expect(first).toContainText('$30.00');
  await first.click();
  await page.reload();
  await expect(page.getByRole('complementary').getByTestId('total')).toContainText('$30.00');
  await expect(page.getByRole('radio', { name: 'Unpaid' })).toBeChecked();
  await expect(first).toHaveAttribute('href', /^\/documents\//);
  await expectAccessible(page);

  const more = button(page.getByRole('complementary'), 'More actions');
  const [menu, items] = [page.getByRole('menu'), page.getByRole('menuitem')];
  await more.press('Enter');
  await expect(items.first()).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await expect(items.last()).toBeFocused();
  const [opener, opened] = [await more.boundingBox(), await menu.boundingBox()];
  expect(Math.abs(opened.x + opened.width - opener.x - opener.width)).toBeLessThan(4);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(menu).toBeHidden();
  await expect(more).toBeFocused();

  await page.keyboard.press('Escape');
  await forAll('Record as paid');
  expect((await api.get('/dashboard')).unpaidTotal).toBe(0);
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await expect(heading(page, 'Documents')).toBeVisible();

  await page.keyboard.press('Control+k');
  await expect(sheet(page).getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('aged rec\n');
  await expect(heading(page, 'Aged receivables')).toBeVisible();
  await button(page.getByRole('navigation'), 'Banking').click();
  await button(page, 'New bank account').first().press('Enter');
  await expect(field(sheet(page), 'Name')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'New bank account').first()).toBeFocused();
});

test("Home's rows do their work, and clients are tagged and archived together", async ({ page, api, inbox }) => {
  const late = await addClient(api, { name: 'Late Firm', email: 'late@home.example', tags: ['old'] });
  const { id: partyId } = await addClient(api, { name: 'Keen Firm', email: 'keen@home.example' });
  await addOverdue(api, late.id);
  await addDraft(api, [line(1, 2000)], { partyId });
  const job = await addIssued(api, [line(1, 3000)], { partyId, type: 'proposal' });
  await api.post(`/documents/${job.id}/accept`);
  const account = await api.post('/bank-accounts', { name: 'Current' });
  await importStatement(api, account, statementOf([{ date: job.issueDate, amount: -640, counterparty: 'Fuel Stop' }]));

  await page.goto('/');
  await button(page, 'Remind: Late Firm').click();
  await button(sheet(page), 'Send').click();
  await expect.poll(() => inbox.to('late@home.example').length).toBe(1);
  await button(page, 'Send: Keen Firm').click();
  await button(sheet(page), 'Issue and email').click();
  await expect.poll(() => inbox.to('keen@home.example').length).toBe(1);
  await button(page, 'Invoice: Keen Firm').click();
  await expect(page.getByTestId('total').filter({ visible: true })).toContainText('$30.00');
  for (const name of ['Confirm: Current', '1 bank line']) {
    await page.goto('/');
    await button(page, name).click();
    await expect(shown(page, 'Fuel Stop')).toBeVisible();
  }

  await page.goto('/clients');
  for (const action of ['Add tags', 'Archive']) {
    await page.getByRole('checkbox', { name: 'Select the rows that are loaded' }).click();
    await button(page.getByRole('toolbar'), action).click();
    if (action === 'Add tags') await field(sheet(page), 'Tags').fill('trade');
    await sheet(page)
      .getByRole('button', { name: /^(Save|Archive)$/ })
      .click();
    await expect(shown(page, '2 of 2 done')).toBeVisible();
    await button(sheet(page), 'Done').click();
  }
  expect(await api.get(`/clients/${late.id}`)).toMatchObject({ tags: ['old', 'trade'], archived: true });
});

test('on a phone, held rows are downloaded and reminded, and a lost answer sends no second mail', async ({
  page,
  api,
  inbox,
}) => {
  await page.setViewportSize({ width: 360, height: 740 });
  const clients = [];
  for (const name of ['heard', 'unheard']) clients.push(await addClient(api, { name, email: `${name}@phone.example` }));
  for (const { id } of clients) await addOverdue(api, id);
  async function act(name) {
    await button(page.getByRole('toolbar'), 'Actions').click();
    await button(sheet(page), name).click();
  }
  async function remind(outcome) {
    await act('Remind');
    await button(sheet(page), 'Remind').click();
    await expect(shown(page, outcome)).toBeVisible();
    await button(sheet(page), 'Done').click();
  }
  await page.goto('/documents?type=salesInvoice');
  await button(page, /^heard/).click({ delay: 700 });
  await page.getByRole('checkbox', { name: /^unheard/ }).click();

  const [download] = await Promise.all([page.waitForEvent('download'), act('Download PDFs')]);
  expect(Object.keys(filesOfZip(await readFile(await download.path())))).toEqual(['INV-0002.pdf', 'INV-0001.pdf']);

  const lose = (route) => route.fetch().then(() => route.abort());
  await page.route(`**/api/clients/${clients[1].id}/reminders`, lose, { times: 2 });
  await remind(/this may have been done/);
  await remind('1 of 1 done');
  await expect.poll(() => clients.map(({ email }) => inbox.to(email).length)).toEqual([1, 1]);
});
