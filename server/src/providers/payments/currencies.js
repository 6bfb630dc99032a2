import Big from 'big.js';
import { CURRENCIES, decimalsOf, roundToMinor } from '#domain/money.js';

// An event is read before we know which invoice it is about, so its amounts are read in the currency that it names.
export const knownCurrency = (code) => CURRENCIES.find((it) => it === code?.toUpperCase());

// Stripe's decimals, where they are not those of ISO 4217.
const STRIPE_DECIMALS = { ISK: 2, MGA: 0 };
// Stripe's documentation gives UGX both ways, and a wrong guess would charge a hundred times the price.
const NOT_ON_STRIPE = ['UGX', 'IQD', 'LYD'];

const stripeFactor = (currency) =>
  Big(10).pow((STRIPE_DECIMALS[currency] ?? decimalsOf(currency)) - decimalsOf(currency));

export const toStripe = (amount, currency) => roundToMinor(stripeFactor(currency).times(amount));
export const fromStripe = (amount, currency) => roundToMinor(Big(amount).div(stripeFactor(currency)));

// A step is the number of our minor units that an amount must be a multiple of. Null: the currency is not taken.
export function stripeStep(currency) {
  if (NOT_ON_STRIPE.includes(currency)) return null;
  if (currency === 'MGA') return 100;
  return decimalsOf(currency) === 3 ? 10 : 1;
}

const ON_PAYPAL = 'AUD BRL CAD CHF CNY CZK DKK EUR GBP HKD HUF ILS JPY MXN MYR NOK NZD PHP PLN SEK SGD THB TWD USD';
const WHOLE_ON_PAYPAL = ['HUF', 'JPY', 'TWD'];

export function paypalStep(currency) {
  if (!ON_PAYPAL.split(' ').includes(currency)) return null;
  return WHOLE_ON_PAYPAL.includes(currency) ? 10 ** decimalsOf(currency) : 1;
}

export const toPaypal = (amount, currency) => ({
  currency_code: currency,
  value: Big(amount)
    .div(10 ** decimalsOf(currency))
    .toFixed(WHOLE_ON_PAYPAL.includes(currency) ? 0 : decimalsOf(currency)),
});
