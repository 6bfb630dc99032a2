import { addDays, todayIn } from './dates.js';

const QUARTER_HOUR = 900_000;
const FURTHEST_OFFSET = 15 * 4;

// The first instant of a date in a zone. It is searched for, as a clock change can skip or repeat midnight.
export function startOfDay(date, timeZone) {
  const instantAt = (quarters) => new Date(Date.parse(date) + quarters * QUARTER_HOUR).toISOString();
  let [before, within] = [-FURTHEST_OFFSET, FURTHEST_OFFSET];
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (todayIn(timeZone, instantAt(middle)) < date) before = middle;
    else within = middle;
  }
  return instantAt(within);
}

// Dates, both included and either missing, as instants: `since` is inside the period and `until` is just past it.
export const instantsOf = (timeZone, { from, to }) => ({
  since: from && startOfDay(from, timeZone),
  until: to && startOfDay(addDays(to, 1), timeZone),
});
