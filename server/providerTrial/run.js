import { Command } from 'commander';
import { createPaypal } from '#server/providers/payments/paypal.js';
import { createStripe } from '#server/providers/payments/stripe.js';
import { withoutPayer, withPayer } from './steps.js';

const program = new Command('npm run try:payments --')
  .description('Runs the payment adapters against test-mode accounts. It reads and writes no database.')
  .option('--pay', 'also wait for you to pay a test checkout, and refund part of it')
  .option('--currency <code>', 'one that the accounts take', (code) => code.toUpperCase(), 'USD')
  .parse();
const { pay, currency } = program.opts();

const { STRIPE_TEST_KEY: secretKey, PAYPAL_SANDBOX_ID: clientId, PAYPAL_SANDBOX_SECRET: clientSecret } = process.env;
const addresses = { stripeApiUrl: process.env.STRIPE_API_URL, paypalApiUrl: process.env.PAYPAL_API_URL };

// PayPal's test mode is a host of its own, which no live keys open.
if (secretKey && !/^[sr]k_test_/.test(secretKey))
  program.error('STRIPE_TEST_KEY must begin with sk_test_ or rk_test_.');
const accounts = [
  secretKey && ['Stripe', createStripe, { secretKey }],
  clientId && clientSecret && ['PayPal', createPaypal, { clientId, clientSecret }],
].filter(Boolean);
if (accounts.length === 0) program.error('Set STRIPE_TEST_KEY, or PAYPAL_SANDBOX_ID and PAYPAL_SANDBOX_SECRET.');

async function* stepsOn(gateway) {
  yield* withoutPayer(gateway);
  if (pay) yield* withPayer(gateway, { currency, askToPay: (url) => console.log(`    Pay at ${url}`) });
}

for (const [name, create, keys] of accounts) {
  console.log(name);
  try {
    for await (const step of stepsOn(create(addresses).connect(keys, { currency, testMode: true })))
      console.log(`  Checking that ${step}`);
    console.log(`${name} passed.`);
  } catch (error) {
    console.log(`${name} failed at that step. ${error.message} ${error.detail ?? ''}`);
    process.exitCode = 1;
  }
}
