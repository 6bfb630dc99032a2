import Papa from 'papaparse';
import { memoize } from '#domain/memoize.js';
import { toMajorText } from '#domain/money.js';
import { decimalMarkOf } from '#domain/numbers.js';
import { inTurns } from './slices.js';

export const CSV_TYPE = 'text/csv; charset=utf-8';

// Without it Excel reads UTF-8 as its own code page.
const BYTE_ORDER_MARK = '\ufeff';

// Text that already starts with apostrophes gets one more, so that reading it back is never a guess.
const STARTS_LIKE_FORMULA = /^'*\s*[=+\-@\t\r＝＋－＠]/;
const guard = (text) => (STARTS_LIKE_FORMULA.test(text) ? `'${text}` : text);
export const unguard = (cell) => (cell.startsWith("'") && STARTS_LIKE_FORMULA.test(cell) ? cell.slice(1) : cell);

// Swedish happens to spell a time as spreadsheets read it: 2027-01-06 14:30:00.
const clockIn = memoize(
  (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' }),
);

const isPlainList = (list) => list.every((entry) => typeof entry === 'string' && !/^\[|,/.test(entry));

function anyValue(value, { decimalMark }) {
  if (typeof value === 'number') return String(value).replace('.', decimalMark);
  if (Array.isArray(value) && isPlainList(value)) return guard(value.join(', '));
  return guard(typeof value === 'object' ? JSON.stringify(value) : String(value));
}

const SPELLINGS = {
  money: (minor, { currency, decimalMark }, own) => toMajorText(minor, own ?? currency).replace('.', decimalMark),
  instant: (instant, { timeZone }) => clockIn(timeZone).format(new Date(instant)),
};

export const csvStyleOf = ({ workspace, language }, { decimalMark = decimalMarkOf(language) } = {}) => ({
  currency: workspace?.currency,
  timeZone: workspace?.timeZone ?? 'UTC',
  decimalMark,
});

// Yields a CSV file piece by piece. A column is { key, label; kind, currencyKey }, and `batches` gives lists of rows.
// Only real numbers are written bare, so a negative amount stays a number while "-1+2" stays text.
export async function* csvOf(columns, batches, style) {
  const [delimiter, needsQuotes] = style.decimalMark === ',' ? [';', /\t|,(?!\d+$)/] : [',', /[\t;]/];
  const linesOf = (rows) => Papa.unparse(rows, { delimiter, quotes: (cell) => needsQuotes.test(cell) }) + '\r\n';
  const cellsOf = (row) =>
    columns.map(({ key, kind, currencyKey }, index) => {
      if (index === 0 && row.caption) return guard(row.caption);
      return row[key] == null ? '' : (SPELLINGS[kind] ?? anyValue)(row[key], style, row[currencyKey]);
    });
  yield BYTE_ORDER_MARK + linesOf([columns.map(({ label }) => guard(label))]);
  for await (const rows of batches) {
    for await (const some of inTurns(rows)) yield linesOf(some.map(cellsOf));
  }
}

// The rows of every page that `read(cursor)` answers, one page in memory at a time.
export async function* everyPage(read, firstPage) {
  let page = firstPage ?? (await read());
  yield page.items;
  while (page.nextCursor) {
    page = await read(page.nextCursor);
    yield page.items;
  }
}
