import { signUp } from './support/accounts.js';
import { button, field, fillIn, sheet, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

test('Home leads a new owner to her first paid invoice, and then steps aside', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, '0 of 7 done')).toBeVisible();
  await button(page, /^Add your firm’s details/).click();
  await field(sheet(page), 'Address').fill('1 Quay Street');
  await expectAccessible(page);
  await button(sheet(page), 'Save').click();
  await expect(shown(page, '1 of 7 done')).toBeVisible();

  await button(page, /^Add a client/).click();
  await field(page, 'Name').fill('Juniper Bakery');
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(/new/);
  await button(page, 'Back').click();

  await button(page, /^Send an invoice/).click();
  await button(page, /^Client:/).click();
  await button(sheet(page), 'Juniper Bakery').click();
  await button(page, 'Add free text').click();
  await fillIn(page, { Description: 'Shelves', 'Unit price': '120' });
  await button(page, 'Send').click();
  await button(sheet(page), 'Only issue').click();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Unpaid total/).click();
  await expect(page.getByRole('radio', { name: 'Unpaid' })).toBeChecked();
  await expect(button(page, /INV-0001/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Record its payment/).click();
  await button(page, 'Record payment').click();
  await button(sheet(page), 'Save payment').click();
  await expect(shown(page, 'INV-0001 is paid')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^Unpaid total/)).toContainText('$0.00');
  await expect(page.getByText('Your first paid invoice')).toHaveCount(0);
});

// Each list's path, how its prompt starts, and its create button.
const EMPTY_LISTS = [
  ['/documents?type=salesInvoice', 'No invoices yet', 'New invoice'],
  ['/documents?type=purchaseInvoice', 'No purchase invoices yet', 'New purchase invoice'],
  ['/documents?type=salesReturn', 'No credit notes yet'],
  ['/documents?type=purchaseReturn', 'No purchase returns yet'],
  ['/pipeline', 'No proposals yet', 'New proposal'],
  ['/saved-proposals', 'No saved proposals yet', 'New proposal'],
  ['/recurring', 'No recurring invoices yet', 'New recurring invoice'],
  ['/tax-rates', 'No tax rates yet', 'New tax rate'],
  ['/payments', 'No payments yet', 'Record payment'],
  ['/attention', 'All in order'],
  ['/bank-accounts', 'No bank accounts yet', 'New bank account'],
  ['/bank-transfers', 'No transfers yet', 'New transfer'],
  ['/clients', 'No clients yet', 'New client'],
  ['/inquiries', 'No inquiries yet', 'New inquiry'],
  ['/follow-ups', 'Nothing to follow up'],
  ['/items', 'No products or services yet', 'New item'],
  ['/warehouses', 'No warehouses yet', 'New warehouse'],
  ['/stock-transfers', 'No transfers yet', 'New transfer'],
  ['/stock-movements', 'No stock has moved yet'],
  ['/employees', 'No employees yet', 'New employee'],
  ['/schedule', 'No shifts this week', 'New shift'],
  ['/tickets', 'No tickets yet', 'New ticket'],
  ['/ticket-categories', 'No categories yet', 'New category'],
  ['/chat', 'No channels yet', 'New channel'],
  ['/notifications', 'No notifications yet'],
];

test.describe('a new account', () => {
  test.use({ signedIn: false });

  test('check 3: a new workspace has empty figures, and each list shows its empty state', async ({
    server,
    pageOf,
  }) => {
    test.slow();
    const page = await pageOf(await signUp(server));
    await page.goto('/');
    await field(page, 'Business name').fill('Sample Bakery');
    await button(page, 'Create workspace').click();
    const figures = { 'Revenue this month': '$0.00', 'Unpaid total': '$0.00', 'Low stock': '0', 'Open tickets': '0' };
    for (const [name, text] of Object.entries(figures)) {
      await expect(shown(page.getByRole('button', { name }), text)).toBeVisible();
    }
    await button(page, 'Hide these steps').click();
    await expect(page.getByText('Your first paid invoice')).toHaveCount(0);

    for (const [path, prompt, create] of EMPTY_LISTS) {
      await page.goto(path);
      await expect(shown(page, new RegExp(`^${prompt}`)), path).toBeVisible();
      if (create) await expect(button(page, create).filter({ hasText: create }), path).toBeEnabled();
    }
  });
});
