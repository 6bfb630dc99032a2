import { CURRENCIES, fromMajorText } from '#domain/money.js';
import { fold } from '#domain/text.js';
import { settleConventions } from '../sheets/conventions.js';
import { parseNumber, unwrapNumber } from '../sheets/numbers.js';
import { isSignOf, Row, textOf, Verdict } from '../sheets/row.js';
import { chosenColumns, columnsByField, readTable } from '../sheets/table.js';
import { STATEMENT } from './columns.js';
import { agreement, closingOf } from './runningBalance.js';
import { readRow, signMarkedAmounts, statedClosing } from './sheetLines.js';
import { joined } from './values.js';
import { CARD_HEADING, CARD_WORDS } from './vocabulary.js';

const AMOUNTS = ['amount', 'moneyOut', 'moneyIn'];
const NAMED_CURRENCY = new RegExp(`\\b(${CURRENCIES.join('|')})\\b|[€£$¥₹]`);

const isMostly = (list, test) => list.filter(test).length > list.length / 2;

function usualSignOf([column] = []) {
  const figures = column?.values.map((it) => unwrapNumber(textOf(it))).filter(({ digits }) => /[1-9]/.test(digits));
  return isMostly(figures ?? [], (it) => it.isNegative) ? -1 : 1;
}

// The currency in the amounts' heading or beside their digits.
function markedCurrency({ byField }, currency) {
  const [column] = AMOUNTS.flatMap((field) => byField[field] ?? []);
  const mark = NAMED_CURRENCY.exec([column.heading, ...column.signs].join(' '))?.[0];
  return mark && isSignOf(currency, mark) ? currency : mark;
}

// A card's statement counts what is owed, so that purchases are positive and repayments negative.
function looksReversed({ byField, columns, rows }, lines) {
  if (!byField.amount || byField.direction || isMostly(lines, ({ amount }) => amount < 0)) return false;
  if (agreement(lines, ({ amount }) => -amount) > agreement(lines, ({ amount }) => amount)) return true;
  const purchases = new Set(
    rows.filter(({ cells }) => cells.some((it) => /^purchase$/i.test(it))).map((it) => it.number),
  );
  const isTelling = ({ amount, text, counterparty, row }) =>
    amount < 0 ? CARD_WORDS.test(fold(`${counterparty} ${text}`)) : purchases.has(row);
  const namesCard = ({ key, values }) => CARD_HEADING.test(key) && values.length >= Math.min(lines.length, 200);
  return (
    lines.some(isTelling) ||
    (!byField.balance && isMostly(lines, ({ amount }) => amount > 0) && columns.some(namesCard))
  );
}

function readRows(file) {
  const found = { lines: [], errors: [], pending: 0, furniture: [...file.titles, ...file.totals] };
  let above;
  for (const row of file.rows.map((it) => new Row(file, it))) {
    try {
      const line = readRow(row, file);
      if (line === 'continued' && above) above.text = joined([above.text, ...row.all('text')]);
      else above = typeof line === 'string' ? undefined : line;
      if (line === 'pending') found.pending += 1;
      else if (typeof line === 'string') found.furniture.push(row);
      else found.lines.push(line);
    } catch (verdict) {
      if (!(verdict instanceof Verdict)) throw verdict;
      found.errors.push({ row: row.number, key: verdict.key, params: verdict.params });
    }
  }
  return found;
}

function closingIn(file, furniture, lines) {
  const [mark, order] = [['balance', ...AMOUNTS], ['date']].map(
    (fields) => fields.flatMap((field) => file.byField[field] ?? []).find((it) => it.convention)?.convention,
  );
  function minorOf(text) {
    const { value } = parseNumber(text, mark);
    return value && fromMajorText(value, file.currency);
  }
  const lastDay = lines.reduce((latest, { date }) => (date > latest ? date : latest), '');
  const stated = furniture.flatMap(({ cells }) => statedClosing(cells, minorOf, order) ?? []);
  const closing = stated.findLast(({ date = lastDay }) => date >= lastDay);
  return closing && lastDay ? { amount: closing.amount, date: closing.date ?? lastDay } : undefined;
}

function statementsOf(file, { lines, furniture, pending }, signs) {
  const marked = markedCurrency(file, file.currency);
  const groups = new Map(lines.length ? [] : [['', []]]);
  for (const line of lines) {
    const key = `${line.account} ${marked ?? line.currency}`;
    groups
      .set(key, groups.get(key) ?? [])
      .get(key)
      .push(line);
  }
  return [...groups.values()].map((own, at) => {
    // Where a fee has a column of its own, the running balance shows whether the amount includes it.
    const lessFee = ({ amount, fee = 0 }) => amount - Math.abs(fee);
    const isFeeApart = agreement(own, lessFee) > agreement(own, ({ amount }) => amount);
    const isBalanceOwed = agreement(own, ({ amount }) => amount) >= agreement(own, ({ amount }) => -amount);
    for (const line of own) {
      line.amount = (isFeeApart ? lessFee(line) : line.amount) * (signs === 'reversed' ? -1 : 1);
      if (line.balance && (signs === 'reversed') === isBalanceOwed) line.balance *= -1;
    }
    const stated = groups.size === 1 && signs !== 'reversed' ? closingIn(file, furniture, own) : undefined;
    const { account, currency } = own[0] ?? {};
    const closing = closingOf(own) ?? stated;
    return { account, currency: marked ?? currency, closing, lines: own, pending: at === 0 ? pending : 0 };
  });
}

export async function readSheet(bytes, options) {
  const table = await readTable(bytes, STATEMENT, { ...options, columns: chosenColumns(STATEMENT, options.columns) });

  const file = { ...table, currency: options.currency, byField: columnsByField(table.columns), questions: {} };
  const missing = [['date'], AMOUNTS].filter((fields) => !fields.some((it) => file.byField[it])).map(([it]) => it);
  if (missing.length) return { source: 'sheet', table, missing, statements: [] };

  file.byField.text?.sort((a, b) => a.index - b.index);
  signMarkedAmounts(file);
  settleConventions(file, STATEMENT, options);
  file.usualSigns = { moneyIn: usualSignOf(file.byField.moneyIn), moneyOut: usualSignOf(file.byField.moneyOut) };
  const found = readRows(file);
  const signs = options.signs ?? (looksReversed(file, found.lines) ? 'reversed' : 'asWritten');
  return {
    source: `sheet ${table.columns.map(({ key }) => key[0] ?? '-').join('')}`.slice(0, 60),
    table,
    signs,
    questions: Object.values(file.questions),
    errors: found.errors,
    statements: statementsOf(file, found, signs),
  };
}
