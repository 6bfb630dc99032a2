import { startStripe } from '../server/test/support/stripeStandIn.js';
import { button, expect, expectAccessible, test as base } from './support/index.js';

const test = base.extend({
  stripe: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const stripe = await startStripe();
      await use(stripe);
      stripe.close();
    },
    { scope: 'worker' },
  ],
  serverEnv: [({ stripe }, use) => use({ STRIPE_API_URL: stripe.url }), { scope: 'worker' }],
});

test('Stripe is connected in test mode, and an open invoice turns paid by itself', async ({
  page,
  api,
  server,
  stripe,
}) => {
  await page.goto('/settings/payments');
  await button(page, 'Connect Stripe').click();
  await page.getByLabel('Secret key', { exact: true }).fill('pk_test_standin');
  await button(page, 'Save').click();
  await expect(page.getByText('This is not the secret key')).toBeVisible();
  await page.getByLabel('Secret key', { exact: true }).fill('sk_test_standin');
  await button(page, 'Save').click();
  await expect(page.getByText('Stripe accepts the keys.')).toBeVisible();
  await expect(page.getByText('Test mode', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Webhook/ }).click();
  await page.getByLabel('Signing secret', { exact: true }).fill(stripe.keys.webhookSecret);
  await button(page, 'Save').click();
  await expect(page.getByText('Set up: payments show at once')).toBeVisible();

  const { id: partyId } = await api.post('/clients', { name: 'Harbour Tools' });
  const lines = [{ description: 'Work', qty: 1, unitPrice: 6000, taxRate: 0 }];
  const { id, workspaceId } = await api.post('/documents', { type: 'salesInvoice', partyId, lines });
  await api.post(`/documents/${id}/send`);
  stripe.pay((await api.post(`/documents/${id}/payment-link`, { provider: 'stripe' })).url);
  await page.goto(`/documents/${id}`);
  await expect(button(page, 'Record payment')).toBeVisible();
  await stripe.deliverAll({ url: server.url, workspace: { id: workspaceId } });
  await expect(page.getByRole('button', { name: /Stripe \(test\).*Received/ })).toBeVisible();
  await expect(button(page, 'Record payment')).toHaveCount(0);
});
