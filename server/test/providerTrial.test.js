import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { startPaypal } from './support/paypalStandIn.js';
import { startStripe } from './support/stripeStandIn.js';

const [stripe, paypal] = [await startStripe(), await startPaypal()];
after(() => [stripe, paypal].forEach((standIn) => standIn.close()));

// Runs the command against the stand-ins, and pays each checkout that it prints.
async function runTrial(keys) {
  const env = { STRIPE_API_URL: stripe.url, PAYPAL_API_URL: paypal.url, ...keys };
  const script = fileURLToPath(new URL('../providerTrial/run.js', import.meta.url));
  const child = spawn(process.execPath, [script, '--pay'], { env, stdio: ['ignore', 'pipe', 'ignore'] });
  const [closed, verdicts] = [once(child, 'close'), []];
  for await (const text of createInterface(child.stdout)) {
    const url = text.split('Pay at ')[1];
    if (url) (url.startsWith(`${stripe.url}/`) ? stripe : paypal).pay(url);
    verdicts.push(...(text.match(/^\w+ (?:passed|failed)/) ?? []));
  }
  return [(await closed)[0], ...verdicts];
}

test('the trial makes no call without keys, or with a live one', async () => {
  for (const keys of [{}, { STRIPE_TEST_KEY: stripe.keys.secretKey }]) assert.deepEqual(await runTrial(keys), [1]);
  assert.deepEqual([...stripe.requests, ...paypal.requests], []);
});

test('the trial pays and refunds through each adapter, and fails when one does', async () => {
  const sandbox = { PAYPAL_SANDBOX_ID: paypal.keys.clientId, PAYPAL_SANDBOX_SECRET: paypal.keys.clientSecret };
  const passing = await runTrial({ STRIPE_TEST_KEY: 'sk_test_standin', ...sandbox });
  assert.deepEqual(passing, [0, 'Stripe passed', 'PayPal passed']);
  assert.deepEqual(await runTrial({ STRIPE_TEST_KEY: 'sk_test_typo' }), [1, 'Stripe failed']);
});
