import { parseDate } from '../sheets/dates.js';
import { parseNumber, unwrapNumber } from '../sheets/numbers.js';
import { textOf } from '../sheets/row.js';
import { directionOf, FIELDS, impliedDirectionOf, NUMBERED_TEXT } from './vocabulary.js';

const MOST_OWN_ACCOUNTS = 10;

const isDate = (cell) =>
  cell instanceof Date ||
  (/^\d.*[-/. ].*\d|^\d{8}$|^[a-z]{3}.*\d{4}/i.test(cell) && parseDate(textOf(cell), 'dayFirst').value);
const isNumber = (cell) => !(cell instanceof Date) && !isDate(cell) && parseNumber(cell, 'point').value;
const mostly = ({ values }, test) => values.filter(test).length > values.length / 2;
const distinct = (column) => new Set(column?.values).size;
const finder = (columns) => (field) => columns.find((it) => it.field === field && it.values.length);

const isSigned = (cell) => /^[-+]?\d+[.,]\d\d$/.test(cell);
const isNegative = (cell) => unwrapNumber(textOf(cell)).isNegative;
const hasBothSigns = ({ values }) => values.some(isNegative) && !values.every(isNegative);

function rolesOf(figures, rowCount) {
  const [first, second, third] = figures;
  const signed = figures.filter(hasBothSigns);
  // Two columns that share the rows between them are money out and money in.
  const isPair = second && !hasBothSigns(first) && first.values.length + second.values.length <= rowCount;
  if (isPair)
    return [
      [first, 'moneyOut'],
      [second, 'moneyIn'],
      [third, 'balance'],
    ].filter(([it]) => it);
  if (third) return signed.length === 1 ? [[signed[0], 'amount']] : [];
  return [
    [first, 'amount'],
    [second, 'balance'],
  ].filter(([it]) => it);
}

// Without headings that we know: the first dates, the first figures with decimals, and all that has words.
function matchByContent(columns) {
  const [find, free] = [finder(columns), (test) => columns.filter((it) => !it.field && mostly(it, test))];
  const [dates] = free(isDate);
  if (dates && !find('date')) dates.field = 'date';
  if (!columns.some(({ field }) => ['amount', 'moneyIn', 'moneyOut'].includes(field))) {
    const figures = free(isNumber).filter(({ values }) => values.some((it) => /[.,]\d\d?\D*$/.test(it)));
    for (const [column, field] of rolesOf(figures, find('date')?.values.length)) column.field = field;
  }
  if (find('text') || find('counterparty')) return;
  const worded = free((it) => /\p{L}{3}/u.test(textOf(it)) && !isDate(it));
  // What every row repeats, such as the branch's name, says nothing about a line.
  const telling = worded.filter((column) => distinct(column) > 1);
  for (const column of telling.length ? telling : worded) Object.assign(column, { field: 'text', cost: 0 });
}

// "Account" and "IBAN" may be ours or the other party's.
function sortAccounts(columns) {
  const find = finder(columns);
  const [own, other] = [find('account'), find('counterpartyAccount')];
  const besideName = (it) => ['counterparty', 'payer'].includes(columns[it.index - 1]?.field);
  const besideBank = (it) => /^(bic|blz|swift|bankleitzahl)/.test(columns[it.index + 1]?.key);
  // The cards of several people share one account.
  if (own && columns.some(({ key }) => key === 'cardmember')) own.field = undefined;
  if (other?.key === 'no' && !besideName(other)) other.field = undefined;
  if (other?.key === 'iban' && !besideName(other) && distinct(other) === 1) other.field = own ? undefined : 'account';
  for (const column of columns.filter(({ field, key }) => field === 'account' && !key.includes('auftrag'))) {
    const isTheirs = distinct(column) > MOST_OWN_ACCOUNTS || (!other && (besideName(column) || besideBank(column)));
    if (isTheirs) column.field = 'counterpartyAccount';
  }
}

// Amounts without signs may stand beside a type such as "Deposit" or "Payment".
function findImpliedDirection(columns) {
  const find = finder(columns);
  if (find('direction') || !find('amount') || find('amount').values.some(isNegative)) return;
  const waysOf = ({ values }) => new Set(values.map((it) => impliedDirectionOf(textOf(it))));
  const column = columns.find((it) => !it.field && waysOf(it).size === 2 && !waysOf(it).has(undefined));
  if (column) column.field = 'direction';
}

function reconsider(columns) {
  for (const column of columns) {
    const { key, field, values, index } = column;
    if (NUMBERED_TEXT.test(key)) Object.assign(column, { field: 'text', cost: 0 });
    if (/^zahlungspflichtige/.test(key)) column.field = 'payer';
    if (/^zahlungsempf/.test(key)) Object.assign(column, { field: 'counterparty', cost: 0 });
    // "Valuta" is a date in one country and a currency in the next, and "Debit/Credit" may hold the amounts.
    if (field === 'date' && values.length && values.every((it) => /^[A-Z]{3}$/.test(it))) column.field = 'currency';
    if (field === 'date' && !columns.some((it) => it.field === 'amount') && mostly(column, isSigned))
      column.field = 'amount';
    if (field === 'direction' && mostly(column, isNumber)) column.field = 'amount';
    if (field === 'currency' && /foreign|original|local|fremd/.test(columns[index - 1]?.key)) column.field = undefined;
    const isDirection = values.length > 0 && values.every((it) => typeof it === 'string' && directionOf(it));
    if (isDirection && (!field || FIELDS[field].type === 'money')) column.field = 'direction';
    if (/^(cad|usd)$/.test(key) && column.heading.endsWith('$')) column.field = 'amount';
  }
  sortAccounts(columns);
  matchByContent(columns);
  findImpliedDirection(columns);
}

// What readTable needs to find a statement in a sheet.
export const STATEMENT = {
  fields: FIELDS,
  reconsider,
  hasStrayQuotes: true,
  // A line may say "Deposit" or "Debit", which are headings too.
  isRecord: (cells) => cells.some(isDate) && cells.some(isNumber),
};
