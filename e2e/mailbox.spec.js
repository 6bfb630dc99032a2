import { startMailbox } from '../server/test/support/mailServer.js';
import { button, field, fillIn, sheet, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

// The server has no mail settings. It only lets a mailbox be on this machine, where the test's own is.
test.use({ serverEnv: { ALLOW_PRIVATE_ADDRESSES: '127.0.0.1' } });

test('a new owner connects her mailbox and sends an invoice that arrives', async ({ page, api }) => {
  const mailbox = await startMailbox();
  await api.post('/clients', { name: 'Juniper <b>Bakery</b>', email: 'ann@client.example' });
  await api.post('/items', { name: 'Shelves', kind: 'service', price: 12_000 });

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
});
