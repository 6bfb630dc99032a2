import { LIMITS } from '#domain/limits.js';
import { fold } from '#domain/text.js';
import { parseDate } from '../sheets/dates.js';
import { bad, textOf, Verdict } from '../sheets/row.js';
import { joined } from './values.js';
import {
  BARE_BALANCE,
  CLOSING_ROW,
  directionOf,
  impliedDirectionOf,
  NOT_BOOKED,
  OPENING_ROW,
  TOTAL_ROW,
} from './vocabulary.js';

const MARKED = /^(.*[\d\p{Sc}])\s*(cr|dr|db|[cdsh])\.?$/iu;
const DAY_IN_TEXT = /\d{1,4}[-./]\d\d?[-./]\d{2,4}/;

const labelsOf = (cells) => cells.filter((it) => typeof it === 'string' && it.length < 80).map(fold);

// "12.50 DR" and "12,50 S" become "-12.50". Where only credits are marked, as on a card, the rest are debits.
export function signMarkedAmounts({ rows, columns }) {
  for (const { index, field } of columns.filter((it) => ['amount', 'balance'].includes(it.field))) {
    const marked = rows.map(({ cells }) => MARKED.exec(String(cells[index] ?? '').slice(0, 60)));
    const ways = new Set(marked.filter(Boolean).map((it) => directionOf(it[2])));
    if (ways.size === 0) continue;
    const unmarked = field === 'amount' && !ways.has('out') ? 'out' : 'in';
    rows.forEach(({ cells }, at) => {
      const [, digits = cells[index], mark] = marked[at] ?? [];
      if (digits) cells[index] = (directionOf(mark) ?? unmarked) === 'out' ? `-${digits}`.replace('--', '-') : digits;
    });
  }
}

function unlessUnreadable(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof Verdict) return undefined;
    throw error;
  }
}

const moneyOf = (row, field) => row.money(field, { rounds: true });

// Money in and out are each written with or without a minus. One that differs from the rest of its column is a correction.
function amountOf(row, signs) {
  const [amount, out, into] = ['amount', 'moneyOut', 'moneyIn'].map((field) => moneyOf(row, field));
  if (out || into) return (into ?? 0) * signs.moneyIn - (out ?? 0) * signs.moneyOut;
  const direction = impliedDirectionOf(row.text('direction'));
  return direction && amount ? Math.abs(amount) * (direction === 'out' ? -1 : 1) : amount;
}

// The balance that a title or footer row states, such as "Closing balance 31.01.2027; 1.200,00".
export function statedClosing(cells, minorOf, order) {
  if (!labelsOf(cells).some((it) => CLOSING_ROW.test(it) || BARE_BALANCE.test(it))) return undefined;
  const texts = cells.map(textOf);
  const figures = texts.filter((it) => it && !DAY_IN_TEXT.test(it)).map(minorOf);
  const amount = figures.findLast((it) => it !== undefined);
  const day = DAY_IN_TEXT.exec(texts.join(' '))?.[0];
  return amount === undefined ? undefined : { amount, date: day && parseDate(day, order).value };
}

// A line, or why the row is none: 'furniture', 'pending', or 'continued' for more of the text above.
export function readRow(row, { usualSigns, width, columns }) {
  const labels = labelsOf(row.cells);
  if (labels.some((it) => OPENING_ROW.test(it) || CLOSING_ROW.test(it))) return 'furniture';
  const [day] = row.columnsOf('date').map((column) => row.textAt(column));
  if ([...row.all('status'), day].some((it) => NOT_BOOKED.test(fold(it)))) return 'pending';
  const hasFigure = ['amount', 'moneyOut', 'moneyIn'].some((field) => row.text(field));
  if (!hasFigure && !/\d/.test(row.text('date'))) return row.text('date') ? 'furniture' : 'continued';
  if (!/\d/.test(day) && labels.some((it) => TOTAL_ROW.test(it) || BARE_BALANCE.test(it))) return 'furniture';
  if (!day && row.text('date')) return 'pending';
  // Some banks put no quotation marks around a text with commas, which does no harm in the last column.
  const overflow = row.cells.slice(width).map(textOf);
  if (overflow.length && columns[width - 1]?.field !== 'text') throw bad('tooManyCells');
  const amount = amountOf(row, usualSigns);
  // A day's balance may have a row to itself.
  if (amount === undefined && !hasFigure && (row.text('text') || row.text('counterparty')))
    throw bad('lineWithoutAmount');
  if (!amount) return 'furniture';
  if (!day) throw bad('noDate');
  if (Math.abs(amount) > LIMITS.amount) throw bad('amountTooLarge');
  const [payee, payer] = [row.text('counterparty'), row.text('payer')];
  return {
    row: row.number,
    date: row.date('date'),
    amount,
    counterparty: amount > 0 ? payer || payee : payee,
    counterpartyAccount: row.text('counterpartyAccount'),
    text: joined([...row.all('text'), ...overflow]),
    account: row.text('account'),
    currency: /^[a-z]{3}$/i.test(row.text('currency')) ? row.text('currency').toUpperCase() : undefined,
    fee: unlessUnreadable(() => moneyOf(row, 'fee')),
    balance: unlessUnreadable(() => moneyOf(row, 'balance')),
  };
}
