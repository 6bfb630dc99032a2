import { addDays, addMonths, daysBetween, monthsBetween } from './dates.js';

export const FREQUENCIES = {
  weekly: { days: 7 },
  fortnightly: { days: 14 },
  monthly: { months: 1 },
  quarterly: { months: 3 },
  halfYearly: { months: 6 },
  yearly: { months: 12 },
};

export const RECURRING_MODES = ['draft', 'send'];
export const RECURRING_STATUSES = ['active', 'paused', 'ended'];

// Months are counted from the anchor, so that the 31st comes back after a short month.
export function periodAfter({ frequency, anchorDate }, date) {
  const { days, months } = FREQUENCIES[frequency];
  return days ? addDays(date, days) : addMonths(anchorDate, monthsBetween(anchorDate, date) + months);
}

// An earlier anchor holds for as long as the next date is one of its days: 28 February may stand for the 31st.
export function anchorOf({ anchorDate, nextDate }) {
  const holds = anchorDate && addMonths(anchorDate, monthsBetween(anchorDate, nextDate)) === nextDate;
  return holds ? anchorDate : nextDate;
}

export function firstPeriodFrom(schedule, earliest) {
  let date = schedule.nextDate;
  while (date < earliest) date = periodAfter(schedule, date);
  return date;
}

const MOST_DAYS_CAUGHT_UP = 92;

// How many periods wait for a person's word: several, reaching so far back that the server's clock may be wrong.
export function missedPeriods(schedule, today) {
  const { status, nextDate, endDate, catchUpTo } = schedule;
  const isAgreed = catchUpTo && nextDate <= catchUpTo;
  if (status !== 'active' || isAgreed || daysBetween(nextDate, today) <= MOST_DAYS_CAUGHT_UP) return 0;
  const last = endDate && endDate < today ? endDate : today;
  let count = 0;
  for (let date = nextDate; date <= last; date = periodAfter(schedule, date)) count += 1;
  return count > 1 ? count : 0;
}

export function recurringStatusOf({ paused, nextDate, endDate }) {
  if (endDate && nextDate > endDate) return 'ended';
  return paused ? 'paused' : 'active';
}
