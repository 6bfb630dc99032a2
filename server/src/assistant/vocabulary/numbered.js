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
  'currency.D': '$, dollar(s), usd, cad, aud, dolares, buck(s)',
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
