import { memoize } from './memoize.js';

// Calendar dates are "YYYY-MM-DD" text. Arithmetic runs in UTC, where no clock change can shift a day.
const DAY = 86_400_000;
const MINUTE = 60_000;
const dateAt = (time) => new Date(time).toISOString().slice(0, 10);

export const isCalendarDate = (text) =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && dateAt(Date.parse(text)) === text;

export const addDays = (date, days) => dateAt(Date.parse(date) + days * DAY);

export const daysBetween = (from, to) => Math.round((Date.parse(to) - Date.parse(from)) / DAY);

export const startOfMonth = (date) => `${date.slice(0, 7)}-01`;

// A day that the month lacks becomes its last day.
export function addMonths(date, months) {
  const [year, month, day] = date.split('-').map(Number);
  return dateAt(Math.min(Date.UTC(year, month - 1 + months, day), Date.UTC(year, month + months, 0)));
}

export const endOfMonth = (date) => addDays(addMonths(startOfMonth(date), 1), -1);

export const addSeconds = (instant, seconds) => new Date(Date.parse(instant) + seconds * 1000).toISOString();

const zonedDay = memoize(
  (timeZone) => new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
);

const dayAtMinute = memoize((timeZone, minute) => {
  const [month, day, year] = zonedDay(timeZone)
    .format(new Date(minute * MINUTE))
    .match(/\d+/g);
  return `${year}-${month}-${day}`;
});

export const todayIn = (timeZone, now) => dayAtMinute(timeZone, Math.floor(new Date(now) / MINUTE));

export function isTimeZone(name) {
  try {
    return Boolean(zonedDay(name));
  } catch {
    return false;
  }
}

const DATE_PARTS = { year: 'numeric', month: 'short', day: 'numeric' };
const dateFormat = memoize((locale) => new Intl.DateTimeFormat(locale, { ...DATE_PARTS, timeZone: 'UTC' }));
const instantFormat = memoize(
  (locale, timeZone) =>
    new Intl.DateTimeFormat(locale, { ...DATE_PARTS, hour: 'numeric', minute: '2-digit', timeZone }),
);

export const formatDate = (date, locale) => dateFormat(locale).format(new Date(date));

const monthFormat = memoize(
  (locale, month, year) => new Intl.DateTimeFormat(locale, { month, year: year || undefined, timeZone: 'UTC' }),
);

// A month is "YYYY-MM".
export const formatMonth = (month, locale) => monthFormat(locale, 'long', 'numeric').format(new Date(`${month}-01`));

export const formatShortMonth = (month, locale) => monthFormat(locale, 'short', '').format(new Date(`${month}-01`));

export const formatInstant = (instant, locale, timeZone) => instantFormat(locale, timeZone).format(new Date(instant));
