import { addDays, isCalendarDate } from '#domain/dates.js';
import { LANGUAGES } from '#domain/languages.js';
import { fold } from '#domain/text.js';

const SPREADSHEET_DAY_ZERO = '1899-12-30';
const TIME = /[t\s,]+\d{1,2}:\d\d.*$/;
const YEAR_LAST = /^(\d{1,2}) ?([-/. ]) ?(\d{1,2}) ?\2 ?(\d{4}|\d\d)$/;
const YEAR_FIRST = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$|^(\d{4})(\d\d)(\d\d)$/;

const MONTH_NAMES = [
  ...LANGUAGES.flatMap((language) => {
    const format = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, month) => [fold(format.format(Date.UTC(2001, month))), month + 1]);
  }),
  ...Object.entries({ mrz: 3, maerz: 3, janner: 1, setiembre: 9 }),
];

function monthNamed(word) {
  const months = new Set(MONTH_NAMES.filter(([name]) => name.startsWith(word)).map(([, month]) => month));
  return months.size === 1 ? [...months][0] : undefined;
}

const withoutTime = (cell) => fold(cell.slice(0, 80)).replace(TIME, '');

function dateOf(year, month, day) {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const date = `${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? { value: date } : { error: 'notADate' };
}

// What one cell shows of its column's order: 'dayFirst', 'monthFirst', 'either' or nothing.
export function orderShownBy(cell) {
  const [, first, , second] = YEAR_LAST.exec(withoutTime(cell)) ?? [];
  if (!first || Number(first) === Number(second) || (first > 12 && second > 12)) return undefined;
  if (first > 12) return 'dayFirst';
  return second > 12 ? 'monthFirst' : 'either';
}

function dateInWords(text) {
  // The last, because a weekday comes first and Spanish and French shorten Tuesday to "mar".
  const month = (text.match(/[a-z]{3,}/g) ?? []).map(monthNamed).findLast(Boolean);
  const numbers = text.match(/\d+/g) ?? [];
  if (!month || numbers.length !== 2) return { error: 'notADate' };
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return dateOf(year, month, day);
}

// Answers { value } as "YYYY-MM-DD", or { error }. `order` settles only what the cell itself leaves open.
export function parseDate(cell, order) {
  const text = withoutTime(cell);
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(text)) return { value: addDays(SPREADSHEET_DAY_ZERO, parseInt(text)) };
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return dateOf(...yearFirst.slice(1).filter(Boolean));
  const [, first, separator, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!first) return dateInWords(text);
  const shown = orderShownBy(cell);
  // Where dates are written with dots, the day comes first.
  const settled = shown === 'either' ? (order ?? (separator === '.' ? 'dayFirst' : null)) : shown;
  if (settled === null) return { error: 'ambiguousDate' };
  return settled === 'monthFirst' ? dateOf(year, first, second) : dateOf(year, second, first);
}
