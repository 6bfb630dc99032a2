import { detailsOf } from './mt940Details.js';
import { dayOf, demanded, joined, minorOf, unreadable } from './values.js';

const WIDEST_ROW = 65;
const FIELD = /^:(\d\d[A-Z]?|NS):(.*)/;
const END_OF_MESSAGE = /^(-(\}.*|XXX)?\s*$|\{\d:)/;
const BALANCE = /^([CD])(\d{6})([A-Z]{3})?([\d,.]+)/;
// Value date, booking day, direction, the currency's last letter, amount, type, and then the references.
const ENTRY = /^(\d\d)(\d{4})(\d{4})?\s*([RE]?[CD])[A-Z]?\s?(\d[\d,.]*)(?:[A-Z].{3})?(.*)/;

function fieldsOf(text) {
  const fields = [];
  let current;
  for (const written of text.split(/\r\n?|\n|@@/).map((it) => it.replace(/(?!\t)\p{Cc}|^\{1:.*\{4:/gu, ''))) {
    // Spaces past a row's width are padding.
    const row = written.length > WIDEST_ROW ? written.trimEnd() : written;
    const [, tag, value] = FIELD.exec(row) ?? [];
    if (tag) fields.push((current = { tag, rows: [value] }));
    else if (END_OF_MESSAGE.test(row)) current = undefined;
    else current?.rows.push(row);
  }
  return fields;
}

const centuryOf = (year) => (year < '80' ? 2000 : 1900);
// Banks that count interest in months of 30 days write the 30th of February.
const realDay = (year, day) => dayOf(`${year}${day}`) ?? (day.startsWith('02') ? dayOf(`${year}0228`) : undefined);

// The booking day has no year, and around New Year it lies in another than the value date.
function bookingDay(shortYear, valueDay, bookedDay = valueDay) {
  const monthsApart = bookedDay.slice(0, 2) - valueDay.slice(0, 2);
  const year = centuryOf(shortYear) + Number(shortYear);
  return realDay(year - Math.trunc(monthsApart / 7), bookedDay) ?? realDay(year, valueDay);
}

function entryOf([first, ...more], currency) {
  const [, year, valueDay, bookedDay, direction, amount, references] = demanded(ENTRY.exec(first) ?? undefined, first);
  const [own, bankId] = references.split('//');
  return {
    date: demanded(bookingDay(year, valueDay, bookedDay), first),
    // RC takes back a credit, and RD a debit.
    amount: demanded(minorOf(amount, currency), first) * (/^(E?D|RC)$/.test(direction) ? -1 : 1),
    bankId,
    references: [own.replace(/^(NONREF|[EKMP]REF\+?)/, ''), ...more],
    details: [],
  };
}

function lineOf({ references, details, ...entry }) {
  const { text, ...other } = detailsOf(details);
  return { ...entry, ...other, text: joined([text, ...references.filter((it) => !text.includes(it.trim()))]) };
}

function balanceOf([row], currency) {
  const [, direction, day, stated, amount] = BALANCE.exec(row.trim()) ?? [];
  const [date, size] = [day && bookingDay(day.slice(0, 2), day.slice(2)), minorOf(amount, currency)];
  return date && size !== undefined ? { date, amount: direction === 'D' ? -size : size, currency: stated } : undefined;
}

export function readMt940(text, { currency }) {
  const statements = [];
  let [statement, entry] = [];
  for (const { tag, rows } of fieldsOf(text)) {
    if (tag === '20' || !statement || (tag.startsWith('60') && statement.isClosed))
      statements.push((statement = { account: statement?.account, entries: [] }));
    if (tag === '25') statement.account = rows[0].trim().replace(/(?<=\d) ?[A-Z]{3}$/, '');
    if (tag === '34F') statement.currency = rows[0].slice(0, 3);
    if (tag.startsWith('60')) statement.opening = balanceOf(rows, currency);
    if (tag.startsWith('62')) Object.assign(statement, { closing: balanceOf(rows, currency), isClosed: true });
    if (tag === '61') statement.entries.push((entry = entryOf(rows, currency)));
    else if (tag === '86') entry?.details.push(...rows);
    else if (tag === 'NS') entry?.details.push(...rows.map((it) => it.slice(2)));
    else entry = undefined;
  }
  if (statement?.opening && !statement.isClosed && !/[-}\n]\s*$/.test(text.slice(-20))) throw unreadable('cutShort');
  return {
    source: 'mt940',
    statements: statements.map(({ entries, ...it }) => ({
      ...it,
      currency: it.opening?.currency ?? it.closing?.currency ?? it.currency,
      lines: entries.map(lineOf),
    })),
  };
}
