// numbered('month', 1, 'january jan, february feb') is { 'month.1': 'january,jan', 'month.2': 'february,feb' }.
export const numbered = (kind, first, list) =>
  Object.fromEntries(list.split(',').map((words, at) => [`${kind}.${first + at}`, words.trim().split(/\s+/).join()]));

// Signs and abbreviations that every language uses.
export const SIGNS = {
  'cmp.>': '>',
  'cmp.>=': '>=, ≥',
  'cmp.<': '<',
  'cmp.<=': '<=, ≤',
  'cmp.=': '=',
  'orBeyond.>=': '+',
  to: '–',
  and: '&',
  hash: '#',
  'scale.1000': 'k',
  'currency.D': '$, dollar(s), dolares, buck(s)',
  'currency.USD': 'usd, {us|u s|american} dollar(s), dolares {estadounidenses|americanos}, dollars {us|americains}',
  'currency.CAD':
    'cad, ca $, canadian [dollar|dollars], {kanadische|kanadischen} dollar, dolares canadienses, dollars canadiens',
  'currency.AUD':
    'aud, australian [dollar|dollars], {australische|australischen} dollar, dolares australianos, dollars australiens',
  ...Object.fromEntries(
    'NZD SEK NOK DKK PLN CZK HUF CNY HKD SGD ZAR BRL AED'.split(' ').map((it) => [`currency.${it}`, it]),
  ),
  'currency.EUR': '€, euro(s), eur',
  'currency.GBP': '£, pound(s), gbp, quid',
  'currency.JPY': '¥, yen, jpy',
  'currency.INR': '₹, rupee(s), inr',
  'currency.CHF': 'chf, franc(s), franken',
  'currency.MXN': 'peso(s), mxn',
  'is.stripe': 'stripe',
  'is.paypal': 'paypal, pay pal',
  'is.spam': 'spam',
  versus: 'vs, versus, v',
  'this unit.year soFar': 'ytd',
};
