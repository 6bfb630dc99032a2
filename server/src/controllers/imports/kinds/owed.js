import { parseDate } from '#server/formats/sheets/dates.js';
import { bad, shorten } from '#server/formats/sheets/row.js';
import { AMOUNT_DUE_HEADING, WHOLE_INVOICE_HEADING } from '../vocabulary/invoices.js';

// A figure of the whole invoice, which each of its rows repeats or leaves out.
export function sharedBy(rows, field, read) {
  const values = new Set(rows.map(read).filter((value) => value !== undefined));
  if (values.size > 1) throw bad('rowsDisagree', { column: rows[0].columnsOf(field)[0].heading });
  return [...values][0];
}

function statedBalance(row, { balance, total, paid }, balanceAbove) {
  const [{ key, heading: column }] = row.columnsOf('balance');
  if (balanceAbove && balance && total > 0 && balance === balanceAbove + total) throw bad('runningBalance', { column });
  if (!(paid > 0 && balance > 0 && AMOUNT_DUE_HEADING.test(key))) return balance;
  // In Stripe, and in many a list kept by hand, payments do not lower "Amount due".
  if (total === undefined) throw bad('beforeOrAfterPayments', { column, paid: row.columnsOf('paid')[0].heading });
  return balance === total ? total - paid : balance;
}

// A payment date that is still to come is only a plan.
function wasPaid(row) {
  const text = row.text('paidOn');
  const isToCome = (order) => parseDate(text, order).value > row.file.today;
  const orders = ['dayFirst', 'monthFirst'].filter((order) => parseDate(text, order).value);
  return /[1-9]/.test(text) && !(orders.length && orders.every(isToCome));
}

function derivedBalance(rows, { total, paid }, statuses) {
  const [row] = rows;
  // In a column of what is still owed, an empty cell may as well mean nothing as all of it.
  if (total === undefined || (row.columnsOf('balance').length && paid === undefined)) throw bad('noAmount');
  if (statuses.includes('partial') && !paid) throw bad('partlyPaid');
  const unknown = row.columnsOf('status').find((column, at) => row.textAt(column) && !statuses[at]);
  if (unknown) row.notice('takenAsOpen', { value: shorten(row.textAt(unknown)) });
  // A list kept by hand may show a payment by its date alone.
  return total - (paid ?? (rows.some(wasPaid) ? total : 0));
}

function moneyOf(rows, field) {
  const read = (row) => row.money(field, { rounds: true });
  if (rows[0].file.options.amountsPer !== 'line') return sharedBy(rows, field, read);
  const amounts = rows.map(read).filter((it) => it !== undefined);
  return amounts.length ? amounts.reduce((sum, it) => sum + it) : undefined;
}

// An amount on several rows of an invoice is its total repeated, or each line's own. A balance, a payment, a column
// of line totals or the heading may tell which. Otherwise the user has to.
function demandClearAmounts(rows) {
  const isFilled = (field) => rows.some((row) => row.text(field));
  if (rows.length === 1 || rows[0].file.options.amountsPer || isFilled('balance') || isFilled('lineTotal')) return;
  if (rows.every((row) => row.money('paid', { rounds: true }) > 0)) return;
  const field = isFilled('total') ? 'total' : 'net';
  const [, second] = rows.filter((row) => row.text(field));
  if (second && !WHOLE_INVOICE_HEADING.test(second.columnsOf(field)[0].key))
    throw second.refusalOf(field, 'ambiguousLines');
}

function summedTotal(rows) {
  const lines = rows.filter((row) => row.text('lineTotal'));
  if (lines.length) return lines.reduce((sum, row) => sum + row.moneyInAll('lineTotal'), 0);
  const net = moneyOf(rows, 'net');
  return net && net + (moneyOf(rows, 'taxAmount') ?? 0);
}

// Answers a function from an invoice's rows to its { balance, total }, to be called for each invoice in turn.
export function amountReader() {
  let lastBalance;
  return (rows, statuses) => {
    demandClearAmounts(rows);
    const [balance, stated, paid] = ['balance', 'total', 'paid'].map((field) => moneyOf(rows, field));
    const total = stated ?? summedTotal(rows);
    const balanceAbove = lastBalance;
    lastBalance = balance;
    if (balance === undefined) return { total, balance: derivedBalance(rows, { total, paid }, statuses) };
    return { total, balance: statedBalance(rows[0], { balance, total, paid }, balanceAbove) };
  };
}
