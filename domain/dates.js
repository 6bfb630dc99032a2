import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays as plusDays } from 'date-fns/addDays';
import { addMonths as plusMonths } from 'date-fns/addMonths';
import { addSeconds as plusSeconds } from 'date-fns/addSeconds';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInHours } from 'date-fns/differenceInHours';
import { isValid } from 'date-fns/isValid';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth as firstDayOfMonth } from 'date-fns/startOfMonth';
import { memoize } from './memoize.js';

const MINUTE = 60_000;

// Calendar dates are "YYYY-MM-DD" text. Arithmetic runs in UTC, where no clock change can shift a day.
const inUtc = (date) => new UTCDateMini(date);
const onText = (change) => (date, amount) => change(inUtc(date), amount).toISOString().slice(0, 10);

export const addDays = onText(plusDays);
// A day that the month lacks becomes its last day.
export const addMonths = onText(plusMonths);

export const startOfWeek = onText(startOfISOWeek);
export const startOfMonth = onText(firstDayOfMonth);
export const endOfMonth = onText(lastDayOfMonth);

// To the nearest day, so it also takes instants.
export const daysBetween = (from, to) => Math.round(differenceInHours(to, from) / 24);
export const monthsBetween = (from, to) => differenceInCalendarMonths(inUtc(to), inUtc(from));

// 30 February is read as a day in March, so the text must come back unchanged.
export const isCalendarDate = (text) =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && isValid(inUtc(text)) && addDays(text, 0) === text;

export const addSeconds = (instant, seconds) => plusSeconds(instant, seconds).toISOString();

// Zones go through Intl, as @date-fns/tz needs polyfills on a phone.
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

const dayFormat = memoize(
  (locale) => new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', timeZone: 'UTC' }),
);

export const formatDayAndMonth = (date, locale) => dayFormat(locale).format(new Date(date));

const monthFormat = memoize(
  (locale, month, year) => new Intl.DateTimeFormat(locale, { month, year: year || undefined, timeZone: 'UTC' }),
);

// A month is "YYYY-MM".
export const formatMonth = (month, locale) => monthFormat(locale, 'long', 'numeric').format(new Date(`${month}-01`));

export const formatShortMonth = (month, locale) => monthFormat(locale, 'short', '').format(new Date(`${month}-01`));

export const formatInstant = (instant, locale, timeZone) => instantFormat(locale, timeZone).format(new Date(instant));
