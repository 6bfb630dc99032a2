import { isCalendarDate } from '#domain/dates.js';
import { allAt, textAt } from '../../xml.js';

// The first element at any of the paths.
export const nodeAt = (node, ...paths) => paths.flatMap((path) => allAt(node, path))[0];

// "2027-01-31", also with a time zone after it, or "20270131".
export function dateAt(node, ...paths) {
  const date = /^(\d{4})-?(\d\d)-?(\d\d)/
    .exec(textAt(node, ...paths) ?? '')
    ?.slice(1)
    .join('-');
  return isCalendarDate(date) ? date : undefined;
}

export const isTrue = (text) => text === 'true' || text === '1';

// Of an amount that is stated in two currencies, the one in this.
export function amountIn(currency, nodes) {
  const node = nodes.find((it) => (it?.['@currencyID'] ?? currency) === currency);
  return node?.['#text'] ?? node;
}

// The tax as it is stated in a second currency, if it is.
export function taxInOther(currency, nodes) {
  const node = nodes.find((it) => (it?.['@currencyID'] ?? currency) !== currency);
  return node && { currency: node['@currencyID'], amount: node['#text'] };
}
