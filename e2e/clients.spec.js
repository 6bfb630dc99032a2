import { button, expect, expectAccessible, field, heading, test } from './support/index.js';

const MARKUP = '<img src=x onerror="console.error(1)"><b>Shelves</b>';

const shown = (page, text) => page.getByText(text).filter({ visible: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const sheetOf = (page) => page.getByRole('dialog').last();

async function choose(page, action) {
  await button(page, 'More actions').click();
  await button(sheetOf(page), action).click();
}

async function overdueInvoice(api, partyId, unitPrice) {
  const lines = [{ description: 'Work', qty: 1, unitPrice }];
  const dates = { issueDate: '2025-01-01', dueDate: '2025-01-31' };
  const { id } = await api.post('/documents', { type: 'salesInvoice', partyId, lines, ...dates });
  return api.post(`/documents/${id}/send`);
}

test.describe('with the app’s files kept by the browser', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check 12: offline, the client list shows its saved clients and cannot create', async ({
    page,
    context,
    api,
  }) => {
    await api.post('/clients', { name: 'Harbour Tools' });
    const expectSavedList = async () => {
      await expect(shown(page, 'You are offline.')).toBeVisible();
      await expect(page.getByRole('button', { name: 'Harbour Tools' })).toBeVisible();
      await expect(button(page, 'New client')).toBeDisabled();
    };
    await page.goto('/clients');
    await expect.poll(() => page.evaluate(async () => Boolean(await caches.match('/')))).toBe(true);
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Harbour Tools');

    await context.setOffline(true);
    await expectSavedList();
    await page.reload();
    await expectSavedList();
    await context.setOffline(false);
    await expect(button(page, 'New client')).toBeEnabled();
  });
});

test('a client is added, called, followed up, given a file, found and merged', async ({ page, api }) => {
  await page.goto('/clients');
  await expect(shown(page, 'No clients yet — add your first')).toBeVisible();
  const older = await api.post('/clients', { name: 'Größe & Söhne GmbH', email: 'old@example.com' });
  const invoice = await overdueInvoice(api, older.id, 120_000);
  await button(page, 'New client').first().click();
  await field(page, 'Name').fill('Grosse & Sohne');
  await field(page, 'Phone').fill('+49 30 5550 199');
  await field(page, 'Tags').fill('export');
  await expect(shown(page, 'Größe & Söhne GmbH has a matching name.')).toBeVisible();
  await button(page, 'Add a contact').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'This is required.')).toBeVisible();
  await field(page, 'Contact’s name').fill('Sample Buyer');
  await page.getByRole('switch', { name: 'Gets invoices' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await tab(page, 'Info').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add a file').click();
  await (await choosing).setFiles({ name: 'Vertrag ä.txt', mimeType: 'text/plain', buffer: Buffer.from('Terms') });
  await expect(shown(page, 'Vertrag ä.txt')).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'Merge a duplicate');
  await page.getByRole('button', { name: 'Größe & Söhne GmbH' }).click();
  await expect(shown(page, 'Grosse & Sohne will be removed')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Merge').click();
  await button(sheetOf(page), 'Merge').click();
  await expect(page).toHaveURL(`/clients/${older.id}`);
  await expect(shown(page, 'export')).toBeVisible();

  await button(page, 'Log a contact').click();
  await field(page, 'What was said').fill('Will pay next week');
  await page.getByRole('switch', { name: 'Set a follow-up' }).click();
  await page.getByLabel('Follow up on').fill(new Date().toISOString().slice(0, 10));
  await page.getByRole('switch', { name: 'Promised to pay' }).click();
  await expectAccessible(page);
  await button(sheetOf(page), 'Save').click();
  await expect(shown(page, /Promised \$1,200.00 by .* Reminders are paused/)).toBeVisible();
  await api.post(`/documents/${invoice.id}/payments`, { amount: 120_000, method: 'bank' });
  await page.getByRole('button', { name: 'Promise kept: $1,200.00' }).click();
  await field(page, 'What was said').fill('Paid as agreed');
  await button(sheetOf(page), 'Save').click();
  await expect(page.getByRole('button', { name: /Paid as agreed.*Promise kept/ })).toBeVisible();
  await expectAccessible(page);

  await page.goto('/');
  await expect(button(page, 'Follow-ups')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Followed up with Größe & Söhne GmbH' }).click();
  await expect(button(page, 'Follow-ups')).toHaveCount(0);
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('SOHNE');
  await expect(page.getByRole('button', { name: 'INV-0001' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'old@example.com' }).click();

  // The browser has no dialler, and offers the entry all the same.
  await button(page, 'Call').click();
  await expect(sheetOf(page).getByRole('radio', { name: 'Call' })).toBeChecked();
});

test('the list filters and sorts, and a role with CRM alone sees no amounts', async ({
  page,
  api,
  addMember,
  pageOf,
}) => {
  await api.post('/clients', { name: 'Ash Joinery', tags: ['trade'] });
  const debtor = await api.post('/clients', { name: 'Birch Hotel' });
  await overdueInvoice(api, debtor.id, 98_765);
  await api.post(`/clients/${debtor.id}/interactions`, { type: 'call', note: 'Rang', promisedDate: '2099-01-01' });

  await page.goto('/clients');
  const rows = page.getByRole('button', { name: /Joinery|Hotel/ });
  await page.getByRole('radio', { name: 'Owes us' }).click();
  await expect(rows).toHaveText([/Birch Hotel.*\$987.65/]);
  await page.getByRole('radio', { name: 'All' }).click();
  await button(page, 'Sort and filter').click();
  await button(page, 'Tag: All').click();
  await page.getByRole('button', { name: 'trade 1 client' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(rows).toHaveText([/Ash Joinery/]);

  const seller = await pageOf(await addMember({ permissions: { crm: { view: true } } }));
  await seller.goto('/clients');
  await seller.getByRole('button', { name: 'Birch Hotel' }).click();
  await expect(shown(seller, 'Rang')).toBeVisible();
  await expect(seller.locator('body')).not.toContainText(/\$|987|Owes us|INV-|Promised|Log a contact/);
  await expect(seller.getByRole('tab')).toHaveText(['Info', 'Log', 'Inquiries']);
});

test('an inquiry from the public form stays text on its way to a client and a proposal', async ({
  page,
  api,
  pageOf,
}) => {
  await page.goto('/inquiries');
  await button(page, 'Public form').click();
  await page.getByRole('switch').click();
  const visitor = await pageOf();
  await visitor.goto(await shown(page, '/p/ask/').textContent());
  await expectAccessible(page);
  for (const label of ['Your name', 'Subject', 'Message']) await field(visitor, label).fill(MARKUP);
  await field(visitor, 'Email').fill('sender@example.com');
  await expectAccessible(visitor);
  await button(visitor, 'Send').click();
  await expect(heading(visitor, 'Thank you')).toBeVisible();

  await page.goto('/');
  await button(page, '1 new inquiry').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: MARKUP }).click();
  await button(page, 'Reply').click();
  await page.getByRole('radio', { name: 'I answered another way' }).click();
  await field(page, 'Your reply').fill('Rang back');
  await button(sheetOf(page), 'Reply').click();
  await expect(shown(page, '1 minute')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Make client and proposal').click();
  await expect(page).toHaveURL(/documents\/.*\/edit/);

  const [{ id, clientId }] = (await api.get('/inquiries')).items;
  await page.goto(`/clients/${clientId}`);
  await expect(heading(page, MARKUP)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Inquiry/ })).toHaveText([/answered.*Rang back/, /received/]);
  await tab(page, 'Proposals').click();
  await expect(page.getByRole('button', { name: 'PRO-0001' })).toBeVisible();
  await expect(page.locator('b, img[src="x"]')).toHaveCount(0);

  await page.goto(`/inquiries/${id}`);
  await choose(page, 'Mark as lost');
  await button(sheetOf(page), 'Save').click();
  await expect(shown(page, 'This is required.')).toBeVisible();
  await field(page, 'Why it was lost').fill('Price');
  await button(sheetOf(page), 'Save').click();
  await expect(page.getByText('Lost', { exact: true })).toBeVisible();
});

test('a client asks in the portal, and reads the reply there', async ({ page, api, addMember, pageOf }) => {
  const client = await api.post('/clients', { name: 'Harbour Tools' });
  const portal = await pageOf(await addMember({ clientId: client.id }));
  await portal.goto('/my-account');
  await button(portal, 'My Inquiries').click();
  await button(portal, 'New inquiry').first().click();
  await field(portal, 'Subject').fill('More shelves');
  await field(portal, 'Message').fill('What would three cost?');
  await button(portal, 'Send').click();
  await expect(shown(portal, 'No reply yet')).toBeVisible();

  await page.goto(`/clients/${client.id}?tab=inquiries`);
  await page.getByRole('button', { name: 'More shelves' }).click();
  await button(page, 'Reply').click();
  await field(page, 'Your reply').fill('About 900.');
  await button(sheetOf(page), 'Reply').click();
  await expect(shown(portal, 'About 900.')).toBeVisible();
  await expectAccessible(portal);
});
