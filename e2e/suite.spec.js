import { readFileSync } from 'node:fs';
import { button, expect, expectAccessible, field, test } from './support/index.js';

const row = (page, name) => page.getByRole('button', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const sheet = (page) => page.getByRole('dialog').last();
const PHOTO = {
  name: 'leak.png',
  mimeType: 'image/png',
  buffer: readFileSync(new URL('../client/assets/icon.png', import.meta.url)),
};

async function choose(page, label, option) {
  await row(page, new RegExp(`^${label}: `)).click();
  await sheet(page).getByRole('button', { name: option }).click();
}

async function attach(page, name, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(file);
}

test('check 8: Helpdesk, switched off, has no tile, and comes back with its tickets', async ({ page, api }) => {
  await api.post('/tickets', { subject: 'Earlier ticket' });
  async function switchHelpdesk(checked) {
    await page.getByRole('tab', { name: 'More' }).click();
    await button(page, 'Settings').click();
    await page.getByRole('searchbox').fill('switch off');
    await button(page, 'Modules').click();
    await page.getByRole('switch', { name: 'Helpdesk' }).click();
    await expect(page.getByRole('switch', { name: 'Helpdesk' })).toBeChecked({ checked });
    await expect(page.getByRole('switch', { name: 'Helpdesk' })).toBeEnabled();
    await expectAccessible(page);
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'Home' }).click();
  }
  await page.goto('/');
  await expect(button(page, 'Helpdesk')).toBeVisible();
  await switchHelpdesk(false);
  await expect(button(page, 'HR')).toBeVisible();
  await expect(button(page, 'Helpdesk')).toHaveCount(0);
  await switchHelpdesk(true);
  await button(page, 'Helpdesk').click();
  await expect(row(page, 'Earlier ticket')).toBeVisible();
});

test('check 10: a ticket set to urgent sorts first, and the reply is in its thread', async ({
  page,
  api,
  addMember,
  pageOf,
}) => {
  const client = await api.post('/clients', { name: 'Sample Client' });
  const portal = await pageOf(await addMember({ clientId: client.id }));
  await portal.goto('/my-tickets');
  await button(portal, 'New ticket').first().click();
  await field(portal, 'Subject').fill('Leaking tap');
  await field(portal, 'Message').fill('It drips all night.');
  await attach(portal, 'Attach a photo', {
    ...PHOTO,
    buffer: Buffer.concat([PHOTO.buffer, Buffer.alloc(10 * 2 ** 20)]),
  });
  await expect(shown(portal, 'This file is larger than 10 MB.')).toBeVisible();
  await portal.route('**/api/uploads', (route) => route.fulfill({ status: 503, json: {} }), { times: 1 });
  await attach(portal, 'Attach a photo', PHOTO);
  await button(portal, 'Retry').click();
  await expect(button(portal, 'Open the attached file')).toBeVisible();
  await expectAccessible(portal);
  await button(portal, 'Send').click();
  await expect(button(portal, 'leak.png')).toBeVisible();

  await api.post('/tickets', { subject: 'Broken door', priority: 'high' });
  await page.goto('/tickets');
  const top = async (name) => (await row(page, name).boundingBox()).y;
  expect(await top('Broken door')).toBeLessThan(await top('Leaking tap'));
  await expectAccessible(page);
  await row(page, 'Leaking tap').click();
  await choose(page, 'Priority', 'Urgent');
  await expect(button(page, 'Priority: Urgent')).toBeEnabled();
  await field(page, 'Your reply').fill('We will come today.');
  await button(page, 'Reply').click();
  await expect(field(page, 'Your reply')).toHaveValue('');
  await expect(shown(page, 'We will come today.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'leak.png' })).toBeVisible();
  await expectAccessible(page);
  await expect(shown(portal, 'We will come today.')).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(async () => (await top('Leaking tap')) < (await top('Broken door'))).toBe(true);
});

test('two people chat, and what one wrote offline arrives once and in order after a restart', async ({
  page,
  owner,
  addMember,
  pageOf,
}) => {
  const other = await pageOf(await addMember({ permissions: { chat: { view: true, create: true } } }));
  const say = async (from, text) => {
    await field(from, 'Message').fill(text);
    await button(from, 'Send').click();
  };
  await Promise.all([page.goto('/chat'), other.goto('/chat')]);
  await button(page, 'New channel').first().click();
  await field(page, 'Name').fill('Yard');
  await page.getByRole('checkbox', { name: 'Sample Member' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await say(page, 'Good morning');
  await expect(row(other, 'Yard')).toContainText('1 new');
  await expectAccessible(other);
  await row(other, 'Yard').click();
  await field(other, 'Message').fill('Hel');
  await expect(shown(page, 'Sample Member is typing…')).toBeVisible();
  await say(other, 'Hello');
  await expect(page.getByTestId('message')).toHaveText([/Good morning/, /Hello/]);
  await expectAccessible(page);

  const [context, address] = [page.context(), page.url()];
  await context.setOffline(true);
  await expect(shown(page, 'You are offline')).toBeVisible();
  for (const text of ['First', 'Second']) await say(page, text);
  await expect(shown(page, 'Waiting to send')).toHaveCount(2);
  await page.close();
  await say(other, 'Meanwhile');
  await context.setOffline(false);
  const restarted = await context.newPage();
  await restarted.goto(address);
  for (const side of [restarted, other]) await expect(side.getByTestId('message')).toHaveCount(5);
  await expect(shown(restarted, 'Waiting to send')).toHaveCount(0);
  const { items } = await owner.api.get(`${new URL(address).pathname}/messages`);
  expect(items.map(({ text }) => text)).toEqual(['Second', 'First', 'Meanwhile', 'Hello', 'Good morning']);
  await expect.poll(() => owner.api.get('/unread-messages')).toEqual({ count: 0 });
});

test.describe('in New York', () => {
  test.use({ workspace: { timeZone: 'America/New_York' } });

  test('an employee gets a manager, a role and a night shift across the clock change', async ({
    page,
    api,
    addMember,
  }) => {
    const member = await addMember({ permissions: {} });
    await api.post('/roles', { name: 'Fitters' });
    await api.post('/employees', { name: 'Sample Lead' });
    await page.goto('/employees');
    await button(page, 'New employee').click();
    await field(page, 'Name').fill('Sample Fitter');
    await choose(page, 'Manager', 'Sample Lead');
    await choose(page, 'Account', 'Sample Member');
    await choose(page, 'Role', 'Fitters');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(row(page, 'Sample Fitter')).toContainText('Fitters');
    expect((await member.api.get('/me')).role.name).toBe('Fitters');
    await button(page, 'Hierarchy').click();
    await expect(shown(page, '1 direct report')).toBeVisible();
    await expectAccessible(page);

    await page.goto('/schedule?date=2027-03-13');
    async function addShift(start, end) {
      await button(page, 'New shift').first().click();
      await choose(page, 'Employee', 'Sample Fitter');
      await sheet(page).getByLabel('Start').fill(start);
      await sheet(page).getByLabel('End').fill(end);
      await button(page, 'Save').click();
    }
    await addShift('2027-03-13T22:00', '2027-03-13T06:00');
    await expect(shown(page, 'The end must be after the start.')).toBeVisible();
    await sheet(page).getByLabel('End').fill('2027-03-14T06:00');
    await button(page, 'Save').click();
    await expect(row(page, /10:00.PM – Sun 6:00.AM/)).toContainText('7 h');
    await expectAccessible(page);
    await addShift('2027-03-13T20:00', '2027-03-13T23:00');
    await expect(shown(page, 'has another shift at that time')).toBeVisible();
  });
});

test('an owner invites with a new role, reads the audit log and closes the workspace', async ({ page, owner, api }) => {
  await page.goto('/settings/people');
  await button(page, 'Invite a colleague').click();
  await field(page, 'Email').fill('colleague@example.com');
  await choose(page, 'Role', 'New role');
  await page.getByRole('radio', { name: 'Support' }).click();
  await page.getByRole('checkbox', { name: 'Invoices: Edit' }).click();
  await expect(page.getByRole('checkbox', { name: 'Invoices: View' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Role: Support')).toBeVisible();
  await button(page, 'Invite').click();
  await expect(page.getByTestId('invite-code')).toHaveText(/^\w{4}-\w{4}-\w{4}$/);
  await page.keyboard.press('Escape');
  await row(page, 'Withdraw the invitation').click();
  await button(page, 'Withdraw').click();
  await expect(shown(page, 'No open invitations')).toBeVisible();

  await page.goto('/settings/workspace');
  await choose(page, 'Time zone', 'Africa/Abidjan');
  await attach(page, 'Choose a logo', PHOTO);
  await expect(page.getByRole('img', { name: 'Logo' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect.poll(async () => (await api.get('/workspace')).logoUrl).toBeTruthy();
  await page.goto('/settings/audit');
  await row(page, 'Workspace · Changed').click();
  await expect(shown(page, 'After: Africa/Abidjan')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/settings/preferences');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.goto('/settings/delete-account');
  await expect(page.locator('html')).toHaveClass(/dark/);
  await expect(button(page, 'Export everything first')).toBeVisible();
  await page.getByRole('checkbox').click();
  await page.getByLabel('Current password').fill(owner.password);
  await expectAccessible(page);
  await button(page, 'Delete account and workspace').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(api.get('/me')).rejects.toThrow('401');
});
