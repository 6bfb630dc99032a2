import { CUSTOM_KEYS } from '#domain/customFields.js';
import { settlementOf, toldStatusOf } from '#domain/documents.js';
import { usesCurrencies } from '#domain/exchange.js';

// A shape calls both of these "integer". A test fails when a list has an integer that is in neither set.
const names = (text) => new Set(text.split(/\s+/));
export const MONEY_FIELDS =
  names(`amount balance closingBalance cost credit creditedAmount moneyIn moneyOut netAmount openingBalance
  paidAmount payable price promisedAmount refundable refunded revenue subtotal supplierCredit tax taxTotal total unitPrice
  baseAmount baseBalance baseTotal billedAmount billedTotal exchangeGain
  expensedTax taxedAmount writtenOff lineTotal discountShare amountLeft`);
export const COUNT_FIELDS = names(`reportCount refusedWith seq unread
  attempts per count daysOverdue nextSerial paymentTerms qty quantity reorderLevel revision missed
  secondsToFirstReply seq size stock unread`);

// A payment's refunds are a list of records, and its `refunded` column has their sum.
const LEFT_OUT = names('chips duePart examples nextSerials plan refunds steps version workspaceId');
// Only for a firm that has used another currency.
const OF_CURRENCIES = names('currency exchangeRate baseAmount baseBalance baseTotal billedIn billedAmount billedTotal');
const NAMED_CHOICES = ['type', 'status', 'method'];

export const isId = (key) => /^id$|Ids?$/.test(key) && key !== 'vatId';
export const spacedOut = (key) => key[0].toUpperCase() + key.slice(1).replace(/[A-Z]/g, (it) => ` ${it.toLowerCase()}`);

const isParty = (shape) => 'company' in shape;

// The column that says which currency an amount is in, if not the workspace's. A party's `currency` is only the one
// that they are billed in.
function currencyKeyOf(key, shape) {
  if (key.startsWith('billed')) return 'billedIn';
  return 'currency' in shape && !isParty(shape) && !key.startsWith('base') ? 'currency' : undefined;
}

// The columns of a list whose rows have this output shape. Ids are for programs, so they come last, under
// their names in the API.
export function columnsOf(shape, t, workspace) {
  const customLabelOf = (key) => workspace?.clientFields.find((it) => it.key === key)?.label;
  const isShown = (key) =>
    !LEFT_OUT.has(key) &&
    (!CUSTOM_KEYS.includes(key) || customLabelOf(key)) &&
    (!OF_CURRENCIES.has(key) || usesCurrencies(workspace) || isParty(shape));
  const keys = Object.keys(shape).filter(isShown);
  return [...keys.filter((key) => !isId(key)), ...keys.filter(isId)].map((key) => ({
    key,
    kind: shape[key] === 'integer' && MONEY_FIELDS.has(key) ? 'money' : shape[key],
    currencyKey: currencyKeyOf(key, shape),
    label: isId(key) ? key : (customLabelOf(key) ?? t(`exports:column.${key}`, { defaultValue: spacedOut(key) })),
  }));
}

// Spells types, statuses and payment methods as the app does, and keeps an invoice's write-off apart from its credits.
export function choiceNamer(t) {
  const terms = NAMED_CHOICES.map((field) => [field, t(`terms:${field}`, { returnObjects: true })]);
  return (row) => {
    if ('creditedAmount' in row) Object.assign(row, { status: toldStatusOf(row) }, settlementOf(row));
    for (const [field, named] of terms) if (Object.hasOwn(named, row[field])) row[field] = named[row[field]];
    return row;
  };
}
