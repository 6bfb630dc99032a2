import { startMailServer } from '../server/test/support/mailServer.js';
import { createOwner, newEmail, PASSWORD } from './support/accounts.js';
import { button, expect, expectAccessible, field, heading, test } from './support/index.js';
import { startServer } from './support/server.js';

test.use({ signedIn: false });

async function enter(page, email, password) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

test('a newcomer signs up, creates a workspace and finds empty figures', async ({ page }) => {
  await page.goto('/');
  await expectAccessible(page);
  await button(page, 'Create an account').click();
  await field(page, 'Your name').fill('Sample Newcomer');
  await enter(page, newEmail(), 'short');
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up').click();

  await field(page, 'Business name').fill('Sample Bakery');
  await button(page, 'Currency: USD').click();
  await page.getByRole('searchbox').fill('yen');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'JPY' }).click();
  await button(page, 'Create workspace').click();

  const figures = { 'Revenue this month': '¥0', 'Unpaid total': '¥0', 'Low stock': '0', 'Open tickets': '0' };
  for (const [name, text] of Object.entries(figures)) {
    await expect(page.getByRole('button', { name }).getByText(text, { exact: true })).toBeVisible();
  }
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByText('Sample Bakery')).toBeVisible();
});

test('a link that is opened signed out is followed after sign-in', async ({ page, owner }) => {
  await page.goto('/more');
  await enter(page, owner.email, 'not the password');
  await expect(page.getByRole('alert').first()).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(owner.email);
  await enter(page, owner.email, owner.password);
  await expect(heading(page, 'More')).toBeVisible();
  await expectAccessible(page);
});

test('signing out leaves nothing of the account in the browser', async ({ page, owner }) => {
  await page.goto('/');
  await enter(page, owner.email, owner.password);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['settings']);
});

test('an invite link carries its code through sign-up', async ({ page, api }) => {
  const email = newEmail();
  const role = await api.post('/roles', { name: 'Support', permissions: { helpdesk: { view: true } } });
  const { code } = await api.post('/invites', { email, roleId: role.id });
  await page.goto(`/join?code=${code}`);
  await button(page, 'Create an account').click();
  await expect(heading(page, 'Create your account')).toBeVisible();
  await enter(page, email, PASSWORD);
  await expect(field(page, 'Invite code')).toHaveValue(code);
  await button(page, 'Join workspace').click();

  await expect(page.getByRole('button', { name: 'Open tickets' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Unpaid total|New invoice/ })).toHaveCount(0);
});

test('without a mail server, a forgotten password points to the operator', async ({ page, owner }) => {
  await page.goto('/');
  await button(page, 'Forgot your password?').click();
  await expect(heading(page, 'Reset your password')).toBeVisible();
  await field(page, 'Email').fill(owner.email);
  await button(page, 'Send the link').click();
  await expect(page.getByText('This server cannot send email.')).toBeVisible();
});

test('an emailed link sets a new password', async ({ page }) => {
  const mail = await startMailServer();
  const server = await startServer({ SMTP_URL: mail.url, MAIL_FROM: 'suite@example.com' });
  try {
    const { email } = await createOwner(server);
    await page.goto(`${server.url}/forgot-password`);
    await field(page, 'Email').fill(email);
    await button(page, 'Send the link').click();
    await expect.poll(() => mail.to(email).length).toBe(1);

    await page.goto(mail.to(email)[0].text.match(/http\S+/)[0]);
    await field(page, 'New password').fill('another long password');
    await button(page, 'Change password').click();
    await enter(page, email, 'another long password');
    await expect(heading(page, 'Home')).toBeVisible();
  } finally {
    await Promise.all([server.stop(), mail.close()]);
  }
});

test('a sheet closes by Escape, by its scrim and by a drag down', async ({ pageOf, owner }) => {
  const page = await pageOf(owner);
  await page.goto('/more');
  async function dragDown() {
    await heading(page, 'Sign out?').hover();
    await page.mouse.down();
    await page.mouse.move(100, 840, { steps: 5 });
    await page.mouse.up();
  }
  for (const close of [() => page.keyboard.press('Escape'), () => page.mouse.click(200, 40), dragDown]) {
    await button(page, 'Sign out').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await close();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
});
