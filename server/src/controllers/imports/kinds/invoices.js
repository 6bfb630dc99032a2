import { CURRENCIES } from '#domain/money.js';
import { amount, date, email, object, text } from '#domain/schemas/fields.js';
import { fold } from '#domain/text.js';
import { bad, isSignOf, skip, textOf } from '../reading/row.js';
import { isYes, SUPPLIER_HEADING } from '../vocabulary/clients.js';
import { BILL_HEADING, INVOICE_WORDS, QUANTITY_HEADING, statusOf, typeOf } from '../vocabulary/invoices.js';
import { emailsIn } from './reachable.js';

const AMOUNTS = ['balance', 'total', 'lineTotal'];

const rowSchema = object({
  number: text(64).required(),
  party: text().required(),
  issueDate: date().required(),
  dueDate: date(),
  balance: amount(),
  orderReference: text(100),
});
const emailSchema = email();

// A report may put each client's name on a row of its own, above their invoices.
const isCaption = (row) =>
  row.cells.filter((cell) => cell !== '').length === 1 && ['number', ...AMOUNTS].every((field) => !row.text(field));

// An export with a row for each line of an invoice repeats its number.
function groupByInvoice(rows) {
  const invoices = new Map();
  let caption = '';
  for (const row of rows) {
    if (isCaption(row)) {
      caption = textOf(row.cells.at(-1));
      continue;
    }
    row.party = row.line('party') || (row.columnsOf('party').length ? '' : caption);
    const key = row.text('number') ? [row.text('number'), fold(row.party), row.text('type')].join('\n') : row;
    if (!invoices.has(key)) invoices.set(key, []);
    invoices.get(key).push(row);
  }
  return invoices.values();
}

// A figure of the whole invoice, which each of its rows repeats or leaves out.
function sharedBy(rows, field, read) {
  const values = new Set(rows.map(read).filter((value) => value !== undefined));
  if (values.size > 1) throw bad('rowsDisagree', { column: rows[0].columnsOf(field)[0].heading });
  return [...values][0];
}

function amountsOf(rows, statuses) {
  const [balance, stated, paid] = ['balance', 'total', 'paid'].map((field) =>
    sharedBy(rows, field, (row) => row.money(field, { rounds: true })),
  );
  const lines = rows.filter((row) => row.text('lineTotal'));
  const total = stated ?? (lines.length ? lines.reduce((sum, row) => sum + row.moneyInAll('lineTotal'), 0) : undefined);
  if (balance !== undefined) return { balance, total };
  // In a column of what is still owed, an empty cell may as well mean nothing as all of it.
  if (total === undefined || (rows[0].columnsOf('balance').length && paid === undefined)) throw bad('noAmount');
  if (statuses.includes('partial') && !paid) throw bad('partlyPaid');
  // A list kept by hand may show a payment by its date alone.
  const isSettled = rows.some((row) => /[1-9]/.test(row.text('paidOn')));
  return { balance: total - (paid ?? (isSettled ? total : 0)), total };
}

function demandOurCurrency(row) {
  const [{ currency }, written] = [row.file, row.text('currency')];
  // As in "Euro - EUR".
  const value = /\b[A-Z]{3}\b/.exec(written)?.[0] ?? written;
  const isCurrency = CURRENCIES.includes(value.slice(0, 3).toUpperCase()) || /\p{Sc}/u.test(value);
  if (isCurrency && !isSignOf(currency, value)) throw bad('otherCurrency', { value: value.slice(0, 20), currency });
}

function invoiceIn(row, rows, type) {
  const number = row.text('number');
  const statuses = row
    .columnsOf('status')
    .map((it) => (it.isTick && isYes(row.textAt(it)) ? 'paid' : statusOf(row.textAt(it))));
  const stated = typeOf(row.text('type'));
  if (statuses.includes('notIssued')) throw skip('notIssued', { number });
  if (statuses.includes('paid')) throw skip('paid', { number });
  if (stated?.endsWith('Invoice') && stated !== type) throw skip('otherSide', { number });

  const { balance, total } = amountsOf(rows, statuses);
  if (balance === 0) throw skip('paid', { number });
  if (balance < 0 || stated === 'credit') throw bad('credit');
  if (stated === 'other') throw skip('notAnInvoice', { number });
  demandOurCurrency(row);
  const [issueDate, dueDate] = ['issueDate', 'dueDate'].map((it) => sharedBy(rows, it, (each) => each.date(it)));
  if (dueDate < issueDate) throw bad('dueBeforeIssue');
  const given = { number, party: row.party, issueDate, dueDate, balance, orderReference: row.text('orderReference') };
  const address = emailsIn(row).find((it) => emailSchema.isValidSync(it));
  return { ...row.checked(rowSchema, given), email: address, originalTotal: total };
}

function usualTypeOf({ columns, rows, byField }) {
  const index = byField.type?.[0].index;
  const types = new Set(rows.map(({ cells }) => typeOf(textOf(cells[index]))));
  const namesBills = columns.some(({ field, key }) => field && (SUPPLIER_HEADING.test(key) || BILL_HEADING.test(key)));
  const holdsBills = types.has('purchaseInvoice') && !types.has('salesInvoice');
  return namesBills || holdsBills ? 'purchaseInvoice' : 'salesInvoice';
}

// Paid invoices count too: their numbers must not be given out again.
function lastSerialIn({ rows, byField }, prefix) {
  const numbers = rows.map(({ cells }) => textOf(cells[byField.number[0].index]));
  const serials = numbers.filter((it) => it.startsWith(prefix)).map((it) => it.slice(prefix.length));
  return serials.reduce((last, it) => (/^\d{1,8}$/.test(it) ? Math.max(last, Number(it)) : last), 0);
}

const hasCaptions = ({ columns, rows }) => !columns[0].heading && rows[0]?.cells.length === 1;

export const invoices = {
  ...INVOICE_WORDS,

  reconsider(columns) {
    const holdsOnly = ({ values }, pattern) => values.length > 0 && values.every((it) => pattern.test(textOf(it)));
    const hasLines = columns.some(({ key }) => QUANTITY_HEADING.test(key));
    for (const column of columns) {
      // "Due" may be a date or an amount, and "Paid" an amount or a tick.
      if (column.key === 'du' && holdsOnly(column, /^\D{0,4}(0|\d{1,4}|[\d,']+\.\d\d|[\d. ]+,\d\d)\D{0,4}$/)) {
        column.field = 'balance';
      }
      if (column.field === 'paid' && holdsOnly(column, /^(\p{L}+|[01])$/u) && !holdsOnly(column, /^0$/)) {
        Object.assign(column, { field: 'status', isTick: true });
      }
      // A bare "ID" is the number only where no other column is.
      if (column.key === 'id' && columns.some((it) => it !== column && it.field === 'number')) column.field = undefined;
      // Beside a quantity, "Amount" is a line's price or its sum, with or without tax. That is for the user to say.
      if (hasLines && column.key === 'amount') column.field = undefined;
    }
  },

  needs: (file) => [['number'], ...(hasCaptions(file) ? [] : [['party']]), ['issueDate'], AMOUNTS],

  readerFor(file) {
    const type = file.options.type ?? usualTypeOf(file);
    return {
      facts: { type, lastSerial: lastSerialIn(file, file.options.prefixes[type]) },
      group: groupByInvoice,
      read: (row, rows) => ({ values: invoiceIn(row, rows, type) }),
    };
  },
};
