import Big from 'big.js';
import { LIMITS } from './limits.js';
import { decimalsOf, decimalToText, roundToMinor, sumOf } from './money.js';

// The one place that converts. `base` is the workspace's currency, and `terms` is anything with a `currency` and an
// `exchangeRate`: units of the base for one unit of that currency.

// The same rate between minor units.
const minorRateOf = ({ currency, exchangeRate }, base) =>
  Big(exchangeRate).times(`1e${decimalsOf(base) - decimalsOf(currency)}`);

export const toBase = (amount, terms, base) =>
  terms.currency === base ? amount : roundToMinor(minorRateOf(terms, base).times(amount));

export const fromBase = (amount, terms, base) =>
  terms.currency === base ? amount : roundToMinor(Big(amount).div(minorRateOf(terms, base)));

const asRate = (exact) => exact.round(LIMITS.rateDecimals).toNumber();

export const inverseOf = (rate) => asRate(Big(1).div(rate));

// The rate at which `amount` came to `baseAmount`.
export const rateBetween = ({ amount, currency, baseAmount }, base) =>
  asRate(Big(baseAmount).div(minorRateOf({ currency, exchangeRate: amount }, base)));

export const rateText = ({ currency, exchangeRate }, base, locale) =>
  `1 ${currency} = ${decimalToText(exchangeRate, locale)} ${base}`;

const FAR = 1.15;

// Rates seldom move this much between two invoices. A slipped digit, or a rate typed the wrong way round, mostly does.
export const isFarFrom = (rate, last) => Boolean(last) && (rate > last * FAR || rate < last / FAR);

const [DRIFT, USUAL_DRIFT] = [0.08, 0.0175];

// Whether money that reached the bank is all of a debt in another currency, at a rate that has moved a little since.
export const isAboutWorth = (cash, worth) => Math.abs(cash - worth) <= worth * DRIFT;

// A larger shortfall is as likely a discount or a part payment as a loss on the rate.
export const isSurelyAll = (cash, worth) => cash >= worth * (1 - USUAL_DRIFT);

export const usesCurrencies = (workspace) => Object.keys(workspace?.exchangeRates ?? {}).length > 0;

// What `part` of a sum, { amount, baseAmount }, is worth at the sum's own rate.
export const worthOfPart = (part, { amount, baseAmount }) =>
  amount === baseAmount ? part : roundToMinor(Big(baseAmount).times(part).div(amount));

// Values parts in turn. Rounding their running sum makes the values add up exactly.
function runningValues(valueOf) {
  let [passed, valued] = [0, 0];
  return (part) => {
    const before = valued;
    valued = valueOf((passed += part));
    return valued - before;
  };
}

export const partsWorth = (sum) => runningValues((passed) => worthOfPart(passed, sum));

// A document's lines with their figures in the base. They add up to its baseTotalsOf.
export function inBase(lines, terms, base) {
  if (terms.currency === base) return lines;
  const valueOf = runningValues((passed) => toBase(passed, terms, base));
  const amounts = lines.map(({ amount }) => valueOf(amount));
  return lines.map((line, at) => {
    const taxes = line.taxes.map((tax) => ({ ...tax, amount: valueOf(tax.amount) }));
    return { ...line, amount: amounts[at], tax: sumOf(taxes, 'amount'), taxes };
  });
}

export function baseTotalsOf(document, base) {
  const [baseSubtotal, baseTotal] = [toBase(document.subtotal, document, base), toBase(document.total, document, base)];
  return { baseSubtotal, baseTaxTotal: baseTotal - baseSubtotal, baseTotal };
}

// The invoice's baseBalance once `amount` has come off it, or gone back on if negative. It is about `worth` lower,
// but the last payment releases all that is left, and an invoice that is wholly open again is worth what it was.
export function baseBalanceAfter(invoice, amount, worth) {
  const { balance, total, baseBalance, baseTotal } = invoice;
  if (balance === amount) return 0;
  return balance - amount === total ? baseTotal : Math.max(0, Math.min(baseTotal, baseBalance - worth));
}

// What a payment is worth at its invoice's rate, any excess included. At that worth there is no gain or loss.
export function worthOnInvoice(amount, invoice, base) {
  const paid = Math.min(amount, invoice.balance);
  const released = invoice.baseBalance - baseBalanceAfter(invoice, paid, toBase(paid, invoice, base));
  return released + toBase(amount - paid, invoice, base);
}
