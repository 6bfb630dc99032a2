export const WEEKS_AHEAD = 13;
export const DAYS_AHEAD = 7 * WEEKS_AHEAD;

// An invoice that is later than its client usually is gets another week. One this far overdue is not counted on.
const DAYS_OF_GRACE = 7;
export const DOUBTFUL_AFTER_DAYS = 90;

// When a sum that falls due in `dueIn` days is likely to come: { day, reason }. Days count from today.
export function expectedIn(dueIn, lateness = 0) {
  if (-dueIn > DOUBTFUL_AFTER_DAYS) return { day: null, reason: 'doubtful' };
  if (dueIn + lateness < 0) return { day: DAYS_OF_GRACE, reason: 'overdue' };
  return { day: dueIn + lateness, reason: lateness ? 'usuallyLate' : 'due' };
}

// A bill is taken to be paid when it is due, or today.
export const payableIn = (dueIn) => ({ day: Math.max(0, dueIn), reason: dueIn < 0 ? 'overdue' : 'due' });

export const weekOf = ({ day }) => (day === null ? -1 : Math.floor(day / 7));
