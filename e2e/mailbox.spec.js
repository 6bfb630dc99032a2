import { startMailbox } from '../server/test/support/mailServer.js';
import { addClient, addIssued, line } from '../server/test/support/records.js';
import { startServer } from '../server/test/support/server.js';
import { button, field, fillIn, sheet, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

// The server has no mail settings. It only lets a mailbox be on this machine, where the test's own is.
const PRIVATE_ALLOWED = { ALLOW_PRIVATE_ADDRESSES: '127.0.0.1' };
test.use({ serverEnv: PRIVATE_ALLOWED });

test('a new owner connects her mailbox and sends a branded invoice that arrives', async ({
  page,
  api,
  pageOf,
  addMember,
}) => {
  const mailbox = await startMailbox();
  const client = await api.post('/clients', { name: 'Juniper <b>Bakery</b>', email: 'ann@client.example' });
  await api.post('/items', { name: 'Shelves', kind: 'service', price: 12_000 });

  await page.goto('/settings/brand');
  for (const name of ['Teal', 'Banner']) await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('img', { name: 'Banner' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved')).toBeVisible();

  await page.goto('/');
  await button(page, /^Connect your mailbox/).click();
  const { address, smtpHost, smtpPort } = mailbox.account;
  await fillIn(sheet(page), { 'Email address': address, 'Outgoing server (SMTP)': smtpHost, Port: `${smtpPort}` });
  const password = page.getByLabel('Mailbox password', { exact: true });
  await password.fill('wrong');
  await button(page, 'Send a test and connect').click();
  await expect(shown(page, /did not accept the sign-in/)).toBeVisible();
  await expectAccessible(page);
  await password.fill(mailbox.password);
  await button(page, 'Send a test and connect').click();
  await expect(shown(page, 'Email is ready')).toBeVisible();
  expect(mailbox.to(address)).toHaveLength(1);

  for (const name of ['New invoice', /^Juniper/, 'Add item', /^Shelves/, 'Send']) await button(page, name).click();
  await expect(field(sheet(page), 'To')).toHaveValue('ann@client.example');
  await expectAccessible(page);
  await button(page, 'Issue and email').click();
  await expect(shown(page, 'Emailed')).toBeVisible();
  await expect(page.getByText('Not sent yet')).toHaveCount(0);

  const [mail, ...others] = mailbox.to('ann@client.example');
  expect([mail.from.address, mail.attachments.at(-1).filename, others]).toEqual([address, 'INV-0001.pdf', []]);
  await mailbox.close();
  const inbox = await pageOf();
  await inbox.setContent(mail.html);
  await expect(inbox.getByText('Hello Juniper <b>Bakery</b>,')).toBeVisible();
  await expect(inbox.getByText('$120.00', { exact: true })).toBeVisible();
  await inbox.getByRole('link', { name: 'View and pay' }).click();
  await expect(inbox.locator('.disc')).toHaveCSS('background-color', 'rgb(15, 118, 110)');

  const portal = await pageOf(await addMember({ clientId: client.id }));
  await portal.goto('/my-invoices');
  await expect(button(portal, /^Pay/)).toHaveCSS('background-color', 'rgb(15, 118, 110)');
});

// The server runs in this process, where its clock can move and it can start again.
test('three reminder steps with a fee arrive once each, on their days, across restarts', async ({ pageOf }) => {
  test.slow();
  const [mailbox, endings] = [await startMailbox(), []];
  const server = await startServer({
    env: PRIVATE_ALLOWED,
    now: '2027-03-01T10:00Z',
    atEnd: (end) => endings.push(end),
  });
  try {
    const owner = await server.newOwner();
    await owner.put('/mailbox', mailbox.account);
    await owner.patch('/reminder-settings', { steps: [3, 14, 30] });
    const { id: partyId } = await addClient(owner, { email: 'late@client.example' });
    await addIssued(owner, [line(1, 50_000)], { partyId, dueDate: '2027-03-10' });

    const page = await pageOf(null, { baseURL: server.url });
    await page.goto('/reminders');
    await field(page, 'Email').fill(owner.email);
    await page.getByLabel('Password', { exact: true }).fill(owner.password);
    await button(page, 'Sign in').click();
    await button(page, /^14 days overdue/).click();
    await field(page, 'Late fee as a share of what is owed').fill('10');
    await expectAccessible(page);
    await button(page, 'Save').click();
    await expect(shown(page, 'Firm · 10% fee')).toBeVisible();
    await page.getByRole('switch', { name: 'Send reminders automatically' }).click();
    await button(page, 'Confirm').click();
    await expect.poll(async () => (await owner.get('/reminder-settings')).enabled).toBe(true);
    await page.close();

    const arrivals = [];
    for (const day of ['03-12', '03-13', '03-14', '03-23', '03-24', '03-27', '04-08', '04-09', '04-30']) {
      await server.travelTo(`2027-${day}T10:00Z`);
      for (const step of ['reminders', 'restart', 'reminders', 'outbox', 'restart', 'outbox'])
        await (step === 'restart' ? server.restart() : server.runJob(step));
      arrivals.push(
        ...mailbox
          .to('late@client.example')
          .slice(arrivals.length)
          .map(({ subject }) => `${day} ${subject}`),
      );
    }
    expect(arrivals).toEqual([
      '03-13 Payment reminder from Test Works: $500.00',
      '03-24 Overdue: $550.00 to Test Works',
      '04-09 Final reminder from Test Works: $550.00',
    ]);
  } finally {
    await Promise.all([mailbox.close(), ...endings.map((end) => end())]);
  }
});

test('the pairing link opens without signing in, and the browser can install the app', async ({ server, pageOf }) => {
  const page = await pageOf();
  await page.goto('/server');
  await expect(page.getByRole('img', { name: `QR code for ${server.url}/server` })).toBeVisible();
  await expectAccessible(page);
  const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
  await button(page, 'Go on in the browser').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
