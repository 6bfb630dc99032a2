import { NO_IMAP_SERVER, startImapServer } from '../server/test/support/imapServer.js';
import { button, shown } from './support/controls.js';
import { expect, expectAccessible, test as base } from './support/index.js';

const press = (page, name) => button(page, name).click();

const test = base.extend({
  mailbox: async ({ api }, use) => {
    const dovecot = await startImapServer();
    const mailbox = await dovecot.connect(api, { makesInquiries: true });
    await use(mailbox);
    await Promise.all([mailbox.smtp.close(), dovecot.stop()]);
  },
});
test.use({ serverEnv: { ALLOW_PRIVATE_ADDRESSES: '127.0.0.1' } });

async function signOn(page, pad) {
  await pad.hover({ position: { x: 30, y: 80 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 20, { steps: 2 });
  await page.mouse.move(x + 200, y + 90, { steps: 2 });
  await page.mouse.up();
}

async function mailed(mailbox, subject) {
  const find = () => mailbox.smtp.received.find((mail) => subject.test(mail.subject));
  await expect.poll(find, { timeout: 30_000 }).toBeTruthy();
  return { ...find(), link: /http\S+\/p\/d\/\S+/.exec(find().text)[0] };
}

test.describe(() => {
  test.skip(Boolean(NO_IMAP_SERVER.skip), String(NO_IMAP_SERVER.skip));

  test('an emailed inquiry becomes a signed proposal and a paid deposit', async ({ page, api, pageOf, mailbox }) => {
    test.slow();
    await mailbox.deliver({ from: 'Ben Mill <ben@mill.example>', subject: 'Shop counter', text: 'Can you build one?' });
    await mailbox.readSoon();
    await page.goto('/inquiries');
    await button(page, /Shop counter/).click({ timeout: 40_000 });
    await press(page, 'Make client and proposal');
    await page.waitForURL(/edit$/);
    const id = page.url().split('/').at(-2);
    await press(page, /^Shop counter/);
    await page.getByLabel('Unit price').fill('1000');
    await press(page, 'Put it in a package');
    await page.getByRole('textbox', { name: 'Package' }).fill('Pine');
    await press(page, 'Add free text');
    await page.getByLabel('Description').fill('Counter in oak');
    await page.getByLabel('Unit price').fill('1500');
    await page.getByRole('textbox', { name: 'Package' }).fill('Oak');
    await page.getByLabel('Deposit on acceptance').fill('30');
    await press(page, 'Send');
    await press(page, 'Issue and email');

    const visitor = await pageOf(null);
    await visitor.goto((await mailed(mailbox, /^Proposal PRO-0001 from/)).link);
    await visitor.getByRole('radio', { name: /Oak/ }).check();
    await visitor.getByLabel('Your name').first().fill('Ben Mill');
    await signOn(visitor, visitor.getByRole('img', { name: 'Signature' }));
    await expectAccessible(visitor);
    await press(visitor, 'Accept the proposal');
    await expect(visitor.getByText('the total is $1,500.00')).toBeVisible();
    await press(visitor, 'Confirm and accept');

    const confirmation = await mailed(mailbox, /is accepted: deposit INV-0001/);
    expect(confirmation.attachments.map(({ filename }) => filename)).toEqual(['INV-0001.pdf', 'PRO-0001.pdf']);
    await visitor.goto(confirmation.link);
    await expect(visitor.getByLabel('Amount to pay')).toHaveValue('450.00');
    await press(visitor, 'Make a test payment');
    await press(visitor, 'Pay now');
    await expect(visitor.getByText('This invoice is paid.')).toBeVisible();

    await expect(shown(page, 'Signed by Ben Mill')).toBeVisible();
    expect((await api.get(`/documents/${id}`)).signature).toEqual([Array(10).fill(expect.any(Number))]);
    expect((await api.get('/inquiries')).items[0]).toMatchObject({ source: 'email', outcome: 'won' });
  });
});

test('a client signs on the owner’s phone, for the choice that is on screen', async ({ page, api }) => {
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  const lines = ['Pine', 'Oak'].map((name) => ({ description: name, packageName: name, qty: 1, unitPrice: 1000 }));
  const { id } = await api.post('/documents', { type: 'proposal', partyId, lines });
  await api.post(`/documents/${id}/send`);
  async function sign() {
    await press(page, 'Sign with a finger');
    await signOn(page, page.getByTestId('signature-pad'));
    await press(page, 'Done');
  }
  await page.goto(`/documents/${id}`);
  await press(page, 'Mark accepted');
  await sign();
  await page.getByRole('radio', { name: /Oak/ }).click();
  await sign();
  await expectAccessible(page);
  await press(page, 'Accept the proposal');
  await expect(shown(page, 'Signed by Harbour Tools')).toBeVisible();
  const accepted = await api.get(`/documents/${id}`);
  expect(accepted.lines.map(({ selected }) => selected)).toEqual([false, true]);
  expect(accepted.signature[0]).toHaveLength(10);
});
