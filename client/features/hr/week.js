import { addDays, addSeconds, startOfWeek } from '#domain/dates.js';
import { startOfDay } from '#domain/zonedDays.js';

const HOUR = 3600;

// Monday to Sunday.
export function weekOf(date) {
  const from = startOfWeek(date);
  return Array.from({ length: 7 }, (_, index) => addDays(from, index));
}

// Nine to five. Clocks change at night, so counting back from the day's end is right on those days too.
export function usualHoursOn(date, timeZone) {
  const midnight = startOfDay(addDays(date, 1), timeZone);
  return { start: addSeconds(midnight, -15 * HOUR), end: addSeconds(midnight, -7 * HOUR) };
}

export const formatDay = (date, locale, parts) =>
  new Date(date).toLocaleDateString(locale, { timeZone: 'UTC', ...parts });
