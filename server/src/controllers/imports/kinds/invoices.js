import { CURRENCIES } from '#domain/money.js';
import { amount, date, object, text } from '#domain/schemas/fields.js';
import { fold } from '#domain/text.js';
import { bad, isSignOf, skip, textOf } from '#server/formats/sheets/row.js';
import { CUSTOMER_HEADING, isYes, SUPPLIER_HEADING } from '../vocabulary/clients.js';
import { BILL_HEADING, INVOICE_WORDS, LEDGER_ACCOUNT, statusOf, typeOf } from '../vocabulary/invoices.js';
import { reconsiderInvoiceColumns } from './invoiceColumns.js';
import { amountReader, sharedBy } from './owed.js';
import { emailsIn, isEmailAddress } from './reachable.js';

const AMOUNTS = ['balance', 'total', 'lineTotal', 'net'];
const PROVISIONAL_NUMBER = /^\(PROV/;

const rowSchema = object({
  number: text(64).required(),
  party: text().required(),
  issueDate: date().required(),
  dueDate: date(),
  balance: amount(),
  orderReference: text(100),
});

const standsAlone = ({ cells }) => cells.findIndex((cell) => cell !== '') === cells.length - 1;

// A report may put each client's name on a row of its own, above their invoices.
const isCaption = (row) =>
  standsAlone(row) && (!row.columnsOf('party').length || ['number', ...AMOUNTS].every((field) => !row.text(field)));

// An export with a row for each line of an invoice repeats its number.
function groupByInvoice(rows) {
  const invoices = new Map();
  let caption;
  for (const row of rows) {
    if (isCaption(row)) {
      // One further to the right names a job of that client.
      if (!(row.cells.length > caption?.length)) caption = row.cells;
      continue;
    }
    const addressee = row.text('recipient').split('\n')[0].trim();
    row.party = row.line('party') || addressee || (row.columnsOf('party').length ? '' : textOf(caption?.at(-1)));
    const key = row.text('number') ? [row.text('number'), fold(row.party), row.text('type')].join('\n') : row;
    if (!invoices.has(key)) invoices.set(key, []);
    invoices.get(key).push(row);
  }
  return invoices.values();
}

// The other currency that a row names by its code, if any.
function otherCurrencyOf(row) {
  const [{ currency }, written] = [row.file, row.text('currency')];
  // As in "Euro - EUR".
  const value = /\b[A-Z]{3}\b/.exec(written)?.[0] ?? written;
  const code = CURRENCIES.find((it) => it === value.slice(0, 3).toUpperCase());
  if (isSignOf(currency, value) || code === currency) return undefined;
  if (!code && /\p{Sc}/u.test(value)) throw bad('otherCurrency', { value: value.slice(0, 20), currency });
  return code;
}

// In a ledger the later rows of an invoice are its payments.
function issueDateOf(rows) {
  const read = (row) => row.date('issueDate');
  return rows[0].columnsOf('account').length ? rows.map(read).sort()[0] : sharedBy(rows, 'issueDate', read);
}

function invoiceIn(row, rows, { type, amountsOf }) {
  const number = row.text('number');
  const statuses = row
    .columnsOf('status')
    .map((it) => (it.isTick && isYes(row.textAt(it)) ? 'paid' : statusOf(row.textAt(it))));
  const stated = typeOf(row.text('type'));
  const passedOver = (reason) => skip(number ? reason : 'noOpenInvoice', { number });
  if (statuses.includes('notIssued') || PROVISIONAL_NUMBER.test(number)) throw passedOver('notIssued');
  if (statuses.includes('paid')) throw passedOver('paid');
  if (stated?.endsWith('Invoice') && stated !== type) throw passedOver('otherSide');

  const currency = otherCurrencyOf(row);
  for (const each of rows) each.currency = currency;
  const { balance, total } = amountsOf(rows, statuses);
  if (balance === 0) throw passedOver('paid');
  if (balance < 0 || stated === 'credit') throw bad('credit');
  if (stated === 'other') throw passedOver('notAnInvoice');
  const [issueDate, dueDate] = [issueDateOf(rows), sharedBy(rows, 'dueDate', (each) => each.date('dueDate'))];
  if (dueDate < issueDate) row.notice('dueBeforeIssue');
  const given = { number, party: row.party, issueDate, dueDate, balance, orderReference: row.text('orderReference') };
  const runsIntoAddress = row.party === row.text('recipient') || undefined;
  const address = emailsIn(row).find(isEmailAddress);
  return { ...row.checked(rowSchema, given), currency, email: address, originalTotal: total, runsIntoAddress };
}

function usualTypeOf({ rows, byField }) {
  const index = byField.type?.[0].index;
  const types = new Set(rows.map(({ cells }) => typeOf(textOf(cells[index]))));
  const [party, number] = ['party', 'number'].map((field) => byField[field]?.[0].key);
  const namesBills = SUPPLIER_HEADING.test(party) || (BILL_HEADING.test(number) && !CUSTOMER_HEADING.test(party));
  const holdsBills = types.has('purchaseInvoice') && !types.has('salesInvoice');
  return namesBills || holdsBills ? 'purchaseInvoice' : 'salesInvoice';
}

// Paid invoices count too: their numbers must not be given out again.
function lastSerialIn({ rows, byField }, prefix) {
  const numbers = rows.map(({ cells }) => textOf(cells[byField.number[0].index]));
  const serials = numbers.filter((it) => it.startsWith(prefix)).map((it) => it.slice(prefix.length));
  return serials.reduce((last, it) => (/^\d{1,8}$/.test(it) ? Math.max(last, Number(it)) : last), 0);
}

const hasCaptions = ({ rows }) => rows.length > 1 && standsAlone(rows[0]);

export const invoices = {
  ...INVOICE_WORDS,

  mayBeGrouped: true,
  reconsider: reconsiderInvoiceColumns,

  needs: (file) => [['number'], ...(hasCaptions(file) ? [] : [['party', 'recipient']]), ['issueDate'], AMOUNTS],

  readerFor(file) {
    const type = file.options.type ?? usualTypeOf(file);
    const amountsOf = amountReader();
    const isOwed = (row) => !file.byField.account || LEDGER_ACCOUNT[type].test(row.text('account'));
    return {
      facts: { type, lastSerial: lastSerialIn(file, file.options.prefixes[type]) },
      group: (rows) => groupByInvoice(rows.filter(isOwed)),
      read: (row, rows) => ({ values: invoiceIn(row, rows, { type, amountsOf }) }),
    };
  },
};
