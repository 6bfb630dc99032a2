import { TOTP } from 'otpauth';
import { createOwner } from './support/accounts.js';
import { button, expect, expectAccessible, field, heading, test } from './support/index.js';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();

test('a second tab follows a switch of firm, and its typing stays with the first', async ({
  page,
  context,
  api,
  owner,
  server,
}) => {
  const host = await createOwner(server, { name: 'Host Firm' });
  const { roleId } = await host.api.get('/me');
  const { code } = await host.api.post('/invites', { email: owner.email, roleId });
  const { name: ownName } = await api.get('/workspace');

  const tab = await context.newPage();
  await tab.goto('/clients/new');
  await field(tab, 'Name').fill('Typed for the first firm');

  await page.goto(`/join?code=${code}`);
  await button(page, 'Join workspace').click();
  for (const each of [page, tab]) await expect(shown(each, 'Host Firm')).toBeVisible();
  await tab.goto('/clients/new');
  await expect(field(tab, 'Name')).toHaveValue('');

  await page.getByRole('tab', { name: 'More' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: ownName }).click();
  for (const each of [page, tab]) await expect(heading(each, 'Home')).toBeVisible();
  await expect(shown(page, ownName)).toBeVisible();
  await page.goto('/clients/new');
  await expect(field(page, 'Name')).toHaveValue('Typed for the first firm');
  expect((await host.api.get('/clients')).items).toEqual([]);
});

async function setUpTwoStep(page, { password }) {
  await button(page, 'Set up two-step sign-in').click();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Continue').click();
  const secret = (await page.getByTestId('two-step-secret').innerText()).replaceAll(' ', '');
  await field(page, 'Code').fill(new TOTP({ secret }).generate());
  await button(page, 'Turn on').click();
  const codes = (await page.getByTestId('recovery-codes').innerText()).split('\n');
  await button(page, 'I have kept them').click();
  return codes;
}

test('an owner requires two-step sign-in, and a colleague sets it up and signs in', async ({
  page,
  owner,
  addMember,
  pageOf,
}) => {
  const colleague = await addMember({ permissions: { crm: { view: true } } });
  const theirs = await pageOf(colleague);
  await theirs.goto('/');
  await page.goto('/settings/security');
  await setUpTwoStep(page, owner);
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await expectAccessible(page);

  await expect(heading(theirs, 'Two-step sign-in')).toBeVisible();
  const [recoveryCode] = await setUpTwoStep(theirs, colleague);
  await expect(heading(theirs, 'Home')).toBeVisible();

  const fresh = await pageOf();
  await fresh.goto('/sign-in');
  await field(fresh, 'Email').fill(colleague.email);
  await fresh.getByLabel('Password', { exact: true }).fill(colleague.password);
  await button(fresh, 'Sign in').click();
  await field(fresh, 'Code').fill(recoveryCode);
  await button(fresh, 'Sign in').click();
  await expect(heading(fresh, 'Home')).toBeVisible();
});
