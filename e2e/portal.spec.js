import { signUp } from './support/accounts.js';
import { button, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

const press = (page, name) => button(page, name).click();
const work = (unitPrice, rest) => ({ description: 'Work', qty: 1, unitPrice, taxRate: 0, ...rest });

async function issue(api, document) {
  const { id } = await api.post('/documents', { type: 'salesInvoice', lines: [work(6000)], ...document });
  return api.post(`/documents/${id}/send`);
}

test('check 9: an invited client sees only their own invoices, until access is withdrawn', async ({
  page,
  api,
  server,
  pageOf,
}) => {
  const x = await api.post('/clients', { name: 'Harbour Tools', email: 'x@example.com' });
  const y = await api.post('/clients', { name: 'Harbour Marine' });
  for (const { id: partyId } of [x, y, x]) await issue(api, { partyId });
  await api.post('/documents', { type: 'salesInvoice', partyId: x.id, lines: [work(100)] });

  await page.goto(`/clients/${x.id}?tab=info`);
  await press(page, 'Invite to the portal');
  await press(page, 'Invite');
  const account = await signUp(server, { displayName: 'Sample Buyer', email: x.email });
  await account.api.post('/invites/accept', { code: await page.getByTestId('invite-code').innerText() });

  const portal = await pageOf({ ...account, user: await account.api.get('/me') });
  await portal.goto('/');
  await expect(portal.getByRole('heading', { name: 'My Invoices' })).toBeVisible();
  await expect(portal.getByRole('button', { name: /INV-/ })).toHaveCount(2);
  for (const name of [/INV-0001/, /INV-0003/]) await expect(portal.getByRole('button', { name })).toBeVisible();
  await expect(portal.getByRole('tab', { name: 'Home' })).toHaveCount(0);
  await expectAccessible(portal);

  await page.reload();
  await press(page, `Withdraw access from ${account.email}`);
  await press(page, 'Withdraw access');
  await portal.waitForURL(/welcome/);
  await expect(portal.getByText('INV-0001')).toHaveCount(0);
});

test('a client accepts a proposal, pays its deposit, declines another and reads the statement', async ({
  api,
  addMember,
  pageOf,
}) => {
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  const lines = [work(100_000), work(20_000, { description: 'Lamps', optional: true })];
  const wanted = await issue(api, { type: 'proposal', partyId, lines, depositPercent: 25 });
  const unwanted = await issue(api, { type: 'proposal', partyId });
  const portal = await pageOf(await addMember({ clientId: partyId, displayName: 'Sample Buyer' }));

  await portal.goto('/');
  await portal.getByRole('tab', { name: 'My Proposals' }).click();
  await press(portal, /PRO-0002/);
  await press(portal, 'Decline');
  await portal.getByLabel('Reason').fill('Not this year');
  await press(portal, 'Decline the proposal');
  await expect(shown(portal, 'Declined by Sample Buyer.')).toBeVisible();
  await press(portal, 'Back');
  await expectAccessible(portal);

  await press(portal, /PRO-0001/);
  await press(portal, 'Accept');
  await portal.getByRole('checkbox', { name: 'Lamps' }).click();
  await expect(portal.getByRole('dialog').getByText('$300.00')).toBeVisible();
  await press(portal, 'Accept the proposal');
  await press(portal, 'Pay');
  await expectAccessible(portal);
  const [checkout] = await Promise.all([portal.waitForEvent('popup'), press(portal, 'Continue to payment')]);
  await press(checkout, 'Pay now');
  await expect(checkout.getByText('This invoice is paid.')).toBeVisible();
  await checkout.close();
  await expect(shown(portal, 'Received')).toBeVisible();
  await expectAccessible(portal);
  expect(await api.get(`/documents/${wanted.id}`)).toMatchObject({ total: 120_000, answeredVia: 'portal' });
  expect(await api.get(`/documents/${unwanted.id}`)).toMatchObject({ declineReason: 'Not this year' });

  await portal.goto('/my-account');
  for (const name of ['Receipts', 'Statement']) {
    await press(portal, name);
    await expect(portal.getByRole('button', { name: /INV-0001.*\$300\.00/ }).first()).toBeVisible();
    await expectAccessible(portal);
    await press(portal, 'Back');
  }
  await expectAccessible(portal);
  await press(portal, 'Language and appearance');
  await press(portal, /^Language:/);
  await press(portal, 'Deutsch');
  await press(portal, 'Zurück');
  await expect(portal.getByRole('tab', { name: 'Rechnungen' })).toBeVisible();
});
