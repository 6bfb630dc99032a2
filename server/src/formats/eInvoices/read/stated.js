import Big from 'big.js';
import { tidyIban } from '#domain/countries/identifiers.js';
import { LIMITS } from '#domain/limits.js';
import { decimalsOf, fromMajorText, sumOf } from '#domain/money.js';
import { usualCategoryOf } from '#domain/pricing/index.js';
import { Refusal } from '#server/errors.js';
import { CATEGORY_CODES, CREDIT_TYPE_CODES, TYPE_CODES, unitNamed } from '../codes.js';

export const unreadable = (reason, params) => new Refusal(400, `eInvoices:file.${reason}`, { params });

const clipped = (text = '', most = LIMITS.name) =>
  text
    .replace(/[^\P{Cc}\n]/gu, '')
    .trim()
    .slice(0, most)
    .toWellFormed();
const clippedAll = (record) => Object.fromEntries(Object.entries(record).map(([name, text]) => [name, clipped(text)]));

function decimal(text) {
  if (/^[+-]?(\d{1,15}\.?\d{0,30}|\.\d{1,30})$/.test(text)) return Big(text.replace('+', ''));
  throw unreadable('badNumber', { value: clipped(String(text), 40) });
}

function taxOf({ category: code, rate: text }) {
  const rate = decimal(text ?? '0')
    .round(LIMITS.decimalPlaces)
    .toNumber();
  if (rate < 0 || rate > 100) throw unreadable('badNumber', { value: text });
  const named = Object.keys(CATEGORY_CODES).find((name) => name !== 'standard' && CATEGORY_CODES[name] === code);
  return { rate, category: (rate === 0 && named) || usualCategoryOf(rate) };
}

function totalsOf(stated, taxes, amount) {
  const tax = stated.tax ? amount(stated.tax) : sumOf(taxes, 'amount');
  const net = stated.net ? amount(stated.net) : amount(stated.total ?? stated.due) - tax;
  const total = stated.total ? amount(stated.total) : net + tax;
  const [prepaid, rounding] = [amount(stated.prepaid), amount(stated.rounding)];
  return { net, tax, total, prepaid, rounding, due: stated.due ? amount(stated.due) : total + rounding - prepaid };
}

function homeTaxOf({ currency, amount = '0' }, sign) {
  if (decimalsOf(currency) === undefined) return undefined;
  return { currency, amount: fromMajorText(decimal(amount).times(sign), currency) };
}

// What a file states, checked, within our limits and in minor units. An invoice for less than nothing is a credit note.
export function statedIn(found) {
  const { currency, number, issueDate, seller, payment, totals } = found;
  const needed = { number, issueDate, currency, seller: clipped(seller.name), total: totals.total ?? totals.due };
  const lacking = Object.keys(needed).find((name) => !needed[name]);
  if (lacking) throw unreadable(`lacks.${lacking}.notComplete`);
  if (decimalsOf(currency) === undefined) throw unreadable('unknownCurrency', { value: clipped(currency, 10) });

  const sign = decimal(needed.total).lt(0) ? -1 : 1;
  const amount = (text = '0') => fromMajorText(decimal(text).times(sign), currency);
  const taxes = found.taxes.slice(0, LIMITS.taxRates).map((it) => ({
    ...{ ...taxOf(it), reason: clipped(it.reason, 500) },
    ...{ base: it.base && amount(it.base), amount: amount(it.amount) },
  }));
  const lineOf = (line) => ({
    description: clipped([...new Set([line.name, line.description])].filter(Boolean).join('\n'), LIMITS.description),
    qty: decimal(line.qty ?? '1')
      .times(sign)
      .toNumber(),
    unit: unitNamed(line.unit),
    // For one unit, and so not always whole.
    price: decimal(line.price ?? '0')
      .times(10 ** decimalsOf(currency))
      .div(decimal(line.per ?? '1').toNumber() || 1)
      .toNumber(),
    net: amount(line.net),
    ...taxOf(line),
  });
  return {
    ...{ currency, issueDate, dueDate: found.dueDate, serviceFrom: found.serviceFrom, serviceTo: found.serviceTo },
    number: clipped(number, 100),
    isCredit: CREDIT_TYPE_CODES.includes(found.typeCode) === sign > 0,
    isCorrection: found.typeCode === TYPE_CODES.correction && sign > 0,
    orderReference: clipped(found.orderReference, 100),
    earlier: clipped(found.earlier.join(', ')),
    notes: clipped(found.notes.join('\n\n'), LIMITS.longText / 2),
    seller: clippedAll(seller),
    buyer: clippedAll(found.buyer),
    payment: {
      ...clippedAll({ bic: payment.bic, payee: payment.payee, reference: payment.reference }),
      terms: clipped(payment.terms, LIMITS.description),
      accounts: [...new Set(payment.accounts.slice(0, 10).map((it) => tidyIban(clipped(it, 50))))],
      isDirectDebit: ['49', '59'].includes(payment.means),
    },
    lines: [
      ...found.lines.filter(({ net }) => net).map(lineOf),
      ...found.adjustments.map((it) => ({
        ...lineOf(it),
        qty: 1,
        net: amount(it.net) * (it.isCharge ? 1 : -1) + 0,
        isAdjustment: true,
      })),
    ],
    taxes,
    homeTax: homeTaxOf(found.homeTax ?? {}, sign),
    totals: totalsOf(totals, taxes, amount),
  };
}
