import { addDays, addMonths, startOfMonth, startOfWeek } from '#domain/dates.js';

const MONTHS_IN = { month: 1, quarter: 3, half: 6, year: 12 };
const DAYS_IN = { day: 1, week: 7 };

export const moved = (date, unit, count) =>
  unit in DAYS_IN ? addDays(date, count * DAYS_IN[unit]) : addMonths(date, count * MONTHS_IN[unit]);

// Weeks start on Monday.
export function startOf(date, unit) {
  if (unit === 'day') return date;
  if (unit === 'week') return startOfWeek(date);
  return addMonths(startOfMonth(date), -((Number(date.slice(5, 7)) - 1) % MONTHS_IN[unit]));
}

// The whole day, week, month, quarter, half or year that holds `date`, or one that is `offset` away from it.
export function whole(date, unit, offset = 0) {
  const from = moved(startOf(date, unit), unit, offset);
  return { from, to: addDays(moved(from, unit, 1), -1), unit };
}

// The unit of which a period is exactly one, if any.
export const unitOf = ({ from, to }) =>
  from &&
  ['day', 'week', 'month', 'quarter', 'year'].find((it) => whole(from, it).from === from && whole(from, it).to === to);
