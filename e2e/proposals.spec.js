import { button, choose, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/index.js';

const press = (page, name) => button(page, name).click();
const idInAddress = (page) => /documents\/([\w-]{36})/.exec(page.url())[1];

async function sendAndCopyLink(page) {
  await press(page, 'Send');
  await press(page, 'Only issue');
  await choose(page, 'Copy the link');
  await expect(shown(page, 'Copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

async function payOnSharedPage(visitor) {
  await press(visitor, 'Make a test payment');
  await press(visitor, 'Pay now');
  await expect(visitor.getByText('This invoice is paid.')).toBeVisible();
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('one thread runs from a public inquiry to the last payment', async ({ page, api, pageOf }) => {
  const visitor = await pageOf(null, { javaScriptEnabled: false });
  await visitor.goto((await api.put('/inquiry-form', { enabled: true })).url);
  const inquiry = {
    'Your name': 'Sample Buyer',
    Email: 'buyer@example.com',
    Subject: 'Shop counter',
    Message: 'Can you build one?',
  };
  for (const [label, text] of Object.entries(inquiry)) await visitor.getByLabel(label).fill(text);
  await press(visitor, 'Send');
  await expect(visitor.getByRole('heading', { name: 'Thank you' })).toBeVisible();

  await page.goto('/inquiries');
  await press(page, /Shop counter/);
  await press(page, 'Make client and proposal');
  await page.waitForURL(/edit$/);
  await press(page, /^Shop counter/);
  await page.getByLabel('Unit price').fill('1000');
  await page.getByRole('textbox', { name: 'Tax' }).fill('20');
  await press(page, 'Add free text');
  await page.getByLabel('Description').fill('Pendant lamps');
  await page.getByLabel('Unit price').fill('250');
  await page.getByRole('checkbox', { name: /optional/i }).click();
  await page.getByRole('textbox', { name: 'Terms' }).fill('Work starts after the deposit.');
  await page.getByLabel('Deposit on acceptance').fill('30');
  const proposalLink = await sendAndCopyLink(page);

  await visitor.goto(proposalLink);
  await expect(visitor.getByText('Work starts after the deposit.')).toBeVisible();
  await visitor.getByRole('checkbox', { name: /Pendant lamps/ }).check();
  await visitor.getByLabel('Your name').first().fill('Sample Buyer');
  await press(visitor, 'Accept the proposal');
  await expect(visitor.getByText('the total is $1,500.00')).toBeVisible();
  await press(visitor, 'Confirm and accept');
  await expect(visitor.getByLabel('Amount to pay')).toHaveValue('450.00');
  await payOnSharedPage(visitor);

  // The staff's open page follows by itself.
  await expect(shown(page, 'Accepted by Sample Buyer')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Convert to invoice');
  await expect(shown(page, 'Less deposit INV-0001')).toBeVisible();
  const { partyId } = await api.get(`/documents/${idInAddress(page)}`);
  await visitor.goto(await sendAndCopyLink(page));
  await expect(visitor.getByLabel('Amount to pay')).toHaveValue('1050.00');
  await payOnSharedPage(visitor);

  await page.goto(`/clients/${partyId}`);
  const steps = [
    /Inquiry.*Shop counter/,
    /Issued.*PRO-0001/,
    /Viewed.*PRO-0001/,
    /Accepted.*PRO-0001/,
    /Issued.*INV-0001/,
    /Payment.*INV-0001/,
    /Converted.*PRO-0001/,
    /Issued.*INV-0002/,
    /Payment.*INV-0002/,
  ];
  for (const name of steps) await expect(page.getByRole('button', { name }).first()).toBeVisible();
  expect(await api.get(`/clients/${partyId}`)).toMatchObject({ balance: 0, revenue: 125_000 });
  expect((await api.get('/inquiries')).items[0].outcome).toBe('won');

  // The accessibility check is itself a script.
  for (const colorScheme of ['light', 'dark']) {
    const reader = await pageOf(null, { colorScheme });
    await reader.goto(proposalLink);
    await expectAccessible(reader);
  }
});

test('staff reuse, revise, answer and part-bill a proposal, and see it in the pipeline', async ({
  page,
  api,
  pageOf,
}) => {
  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  const lines = [{ description: 'Counter', qty: 1, unitPrice: 100_000, taxRate: 20 }];
  const { id } = await api.post('/documents', { type: 'proposal', partyId, lines, terms: 'Net 7' });
  await page.goto(`/documents/${id}`);
  await choose(page, 'Save to reuse');
  await page.getByLabel('Name').fill('Usual counter');
  await press(page, 'Save');
  await expect(shown(page, 'Saved for your next proposal')).toBeVisible();

  await api.delete(`/documents/${id}`);
  await page.goto(`/documents/new?type=proposal&partyId=${partyId}`);
  await press(page, 'Start from a saved proposal');
  await press(page, /Usual counter/);
  await expect(page.getByRole('textbox', { name: 'Terms' })).toHaveValue('Net 7');
  const firstLink = await sendAndCopyLink(page);
  const visitor = await pageOf();
  await visitor.goto(firstLink);
  await expectAccessible(visitor);
  await visitor.getByText('Not going ahead?').click();
  await visitor.getByLabel('Your name').last().fill('Sample Buyer');
  await visitor.getByLabel('Reason').fill('Too dear');
  await press(visitor, 'Decline the proposal');

  await expect(shown(page, /Too dear/)).toBeVisible();
  await press(page, 'Make a revision');
  await page.waitForURL(/edit$/);
  await sendAndCopyLink(page);
  await visitor.goto(firstLink);
  await expect(visitor.getByRole('link', { name: 'Open PRO-0003' })).toBeVisible();

  await press(page, 'Mark accepted');
  await press(page, 'Accept the proposal');
  await press(page, 'Deposit');
  await page.getByRole('radio', { name: 'Fixed amount' }).click();
  await page.getByLabel('Amount, tax included').fill('1200.01');
  await press(page, 'Make the deposit invoice');
  await expect(shown(page, 'Only $1,200.00 of this proposal is left to bill.')).toBeVisible();
  await page.getByLabel('Amount, tax included').fill('500');
  await press(page, 'Make the deposit invoice');
  await expect(shown(page, 'Deposit on proposal PRO-0003')).toBeVisible();

  await visitor.goto(await sendAndCopyLink(page));
  await expectAccessible(visitor);
  await choose(page, 'Revoke the link');
  await page
    .getByRole('dialog', { name: /^Revoke/ })
    .getByRole('button', { name: 'Revoke the link' })
    .click();
  await expect(shown(page, 'The link no longer works')).toBeVisible();
  expect((await visitor.request.get(visitor.url())).status()).toBe(404);

  await page.goto('/pipeline');
  await expect(shown(page, '100%')).toBeVisible();
  await expectAccessible(page);
  await press(page, /To invoice \(1\).*\$1,200\.00/);
  await expect(page.getByRole('button', { name: /PRO-/ })).toHaveText([/PRO-0003/]);
  await page.goto('/saved-proposals');
  await expect(shown(page, 'Usual counter')).toBeVisible();
  await expectAccessible(page);
});
