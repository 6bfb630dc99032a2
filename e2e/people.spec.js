import { newEmail, PASSWORD } from './support/accounts.js';
import { button, expect, expectAccessible, field, heading, test } from './support/index.js';

const inDialog = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true });

test('a restored employee form shows the role that it would give', async ({ page, api, addMember }) => {
  const member = await addMember({ permissions: {} });
  const { id } = await api.post('/employees', { name: 'Sample Fitter', userId: member.user.id });
  await page.goto(`/employees/${id}/edit`);
  await page.getByRole('button', { name: /^Role:/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Owner/ })
    .click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('newRoleId');
  await page.reload();
  await expect(button(page, 'Role: Owner')).toBeVisible();
  expect((await member.api.get('/me')).role.isOwner).toBe(false);
});

test('an owner is asked before disabling herself, and can then delete her account', async ({
  page,
  owner,
  addMember,
}) => {
  const second = await addMember({ roleId: owner.user.roleId });
  await page.goto('/settings/people');
  await page.getByRole('button', { name: /Sample Owner/ }).click();
  await page.getByRole('radio', { name: 'Disabled' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('only a colleague can let you back in')).toBeVisible();
  expect((await owner.api.get('/me')).status).toBe('active');
  await button(page, 'Disable my account').click();

  await field(page, 'Email').fill(owner.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByText('This account has been disabled.').first()).toBeVisible();
  await button(page, 'Delete account').click();
  await page.getByLabel('Current password').fill(PASSWORD);
  await inDialog(page, 'Delete my account').click();
  await expect.poll(async () => (await second.api.get('/users')).items.length).toBe(1);
});

test('archiving a client says that their portal closes, and they are told why', async ({
  page,
  api,
  addMember,
  pageOf,
}) => {
  const client = await api.post('/clients', { name: 'Sample Client' });
  const guest = await addMember({ clientId: client.id });
  await page.goto(`/clients/${client.id}`);
  await button(page, 'More actions').click();
  await inDialog(page, 'Archive').click();
  await expect(page.getByText(`This ends portal access for ${guest.email}.`)).toBeVisible();
  await inDialog(page, 'Archive').click();
  await expect(page.getByText('Portal access for Sample Client has ended.')).toBeVisible();

  const theirs = await pageOf(guest);
  await theirs.goto('/');
  await expect(heading(theirs, 'Your access has ended')).toBeVisible();
  await expectAccessible(theirs);
});

test('with sign-up closed, a typed code carries through to joining', async ({ api, owner, pageOf }) => {
  const email = newEmail();
  const { code } = await api.post('/invites', { email, roleId: owner.user.roleId });
  const page = await pageOf(null);
  await page.route('**/api/settings', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), signUpOpen: false } }),
  );
  await page.goto('/sign-up');
  await field(page, 'Invite code').fill(code);
  await field(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).filter({ visible: true }).fill(PASSWORD);
  await button(page, 'Sign up').click();
  await expect(heading(page, 'Accept your invitation')).toBeVisible();
  await expect(field(page, 'Invite code')).toHaveValue(code);
  await button(page, 'Join workspace').click();
  await expect.poll(async () => (await api.get('/users')).items.length).toBe(2);
});

test('changing your own role on your employee form asks first, and a no keeps the form', async ({
  page,
  api,
  owner,
  addMember,
}) => {
  await addMember({ roleId: owner.user.roleId });
  await api.post('/roles', { name: 'Fitter', permissions: {} });
  const { id } = await api.post('/employees', { name: 'Sample Owner', userId: owner.user.id });
  await page.goto(`/employees/${id}/edit`);
  await page.getByRole('button', { name: /^Role:/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Fitter/ })
    .click();
  await button(page, 'Save').click();
  await inDialog(page, 'Cancel').click();
  await expect(button(page, 'Role: Fitter')).toBeVisible();
  expect((await api.get('/me')).role.isOwner).toBe(true);
});
