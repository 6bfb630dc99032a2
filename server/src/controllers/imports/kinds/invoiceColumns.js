import { parseDate } from '#server/formats/sheets/dates.js';
import { holdsOnly } from '#server/formats/sheets/headings.js';
import { textOf } from '#server/formats/sheets/row.js';
import { CODE, SUPPLIER_HEADING } from '../vocabulary/clients.js';
import { AMOUNT_DUE_HEADING, LEDGER_ACCOUNT, statusOf } from '../vocabulary/invoices.js';

const QUANTITY_HEADING = /^(quantity|qty|cantidad|quantite|qte|menge|anzahl)$/;
const BARE_AMOUNT_HEADING = /^(amount|importe|monto|montant|betrag)$/;
const AMOUNT = /^\D{0,4}(0|\d{1,4}|[\d,']+\.\d\d?|[\d. ]+,\d\d?)\D{0,4}$/;
const RATE = /%|^(0[.,]\d+|[12]?\d([.,]\d0*)?)$/;
const INVOICE_NUMBER = /^([a-z]+-)?([psr]?inv|bill|fact?|re)[-/ #]?\d[-/\w]*$/i;
const OPAQUE_ID = /^([a-z]{2,4}_\w{12,}|[\da-f-]{32,36})$/;

const isCharged = ({ values }) => values.some((it) => /[1-9]/.test(it));
const holdsDates = ({ values }) =>
  values.length > 0 && values.map(textOf).every((it) => /\D.*\D/.test(it) && parseDate(it).error !== 'notADate');

// "Due" may be a date or an amount, and "Paid" an amount, a date or a tick.
function tellByValues(column) {
  if (column.field === 'total' && column.tax === 'without') column.field = 'net';
  if (column.key === 'du' && holdsOnly(column, AMOUNT)) column.field = 'balance';
  if (column.field === 'paid' && holdsDates(column)) column.field = 'paidOn';
  if (column.field === 'paid' && holdsOnly(column, /^([\p{L} ]+|[01])$/u) && !holdsOnly(column, /^0$/)) {
    Object.assign(column, { field: 'status', isTick: true });
  }
}

// Each answers whether a column is not what its heading suggests.
const MISLEADS = {
  // A bare "ID" is the number only where no other column is.
  number: (column, others) => column.key === 'id' && others.some(({ field }) => field === 'number'),
  party: (column, others) =>
    holdsOnly(column, OPAQUE_ID) ||
    (holdsOnly(column, CODE) &&
      others.some((it) => it.field === 'party' && /name|nom/.test(it.key) && !holdsOnly(it, CODE))),
  // Beside a customer, the supplier is the firm itself.
  email: ({ key }, others) =>
    SUPPLIER_HEADING.test(key) && !others.some((it) => it.field === 'party' && SUPPLIER_HEADING.test(it.key)),
  // Beside a quantity or a tax, "Amount" may be a line's or the invoice's, with or without tax. The user has to say.
  total: ({ key }, others) =>
    BARE_AMOUNT_HEADING.test(key) &&
    others.some(
      (it) =>
        QUANTITY_HEADING.test(it.key) ||
        (it.field === 'taxAmount' && isCharged(it) && !others.some(({ field }) => field === 'net')),
    ),
  // A bare "VAT" may as well be the rate.
  taxAmount: (column) => column.key.length <= 4 && holdsOnly(column, RATE) && !holdsOnly(column, /^0([.,]0+)?$/),
  status: ({ key, values }) => key === 'state' && !values.map(textOf).some(statusOf),
  lineTotal: ({ key }, others) => key === 'amountonecolumn' && !others.some(({ field }) => field === 'account'),
  account: ({ values }) => !values.some((it) => Object.values(LEDGER_ACCOUNT).some((name) => name.test(it))),
};

export function reconsiderInvoiceColumns(columns) {
  const holding = (field) => columns.filter((it) => it.field === field && it.values.length);
  columns.forEach(tellByValues);
  const numbers = !holding('number').length && columns.find((it) => holdsOnly(it, INVOICE_NUMBER));
  if (numbers) numbers.field = 'number';
  const misleading = columns.filter((it) => MISLEADS[it.field]?.(it, columns.toSpliced(it.index, 1)));
  for (const column of misleading) column.field = undefined;
  // Beside a balance, "Amount due" is what was due at first.
  const firstDue = holding('balance').find(({ key }) => AMOUNT_DUE_HEADING.test(key));
  const hasBalance = holding('balance').some(({ key }) => !AMOUNT_DUE_HEADING.test(key));
  if (firstDue && hasBalance && !holding('total').length) firstDue.field = 'total';
  // The net amount and the tax serve only to add up a total that the file lacks.
  const hasTotal = ['balance', 'total', 'lineTotal'].some((field) => holding(field).length);
  const isSpare = { taxAmount: hasTotal, net: hasTotal || !holding('taxAmount').length };
  for (const column of columns) if (isSpare[column.field]) column.field = undefined;
}
