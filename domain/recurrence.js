import { addDays, addMonths, daysBetween, formatDate, formatMonth, monthsBetween } from './dates.js';

export const FREQUENCIES = {
  weekly: { days: 7 },
  fortnightly: { days: 14 },
  monthly: { months: 1 },
  quarterly: { months: 3 },
  halfYearly: { months: 6 },
  yearly: { months: 12 },
};

export const RECURRING_MODES = ['draft', 'send'];
export const SERVICE_PERIODS = ['ahead', 'arrears'];
export const RECURRING_STATUSES = ['active', 'paused', 'ended'];

// Months are counted from the anchor, so that the 31st comes back after a short month.
export function periodAfter({ frequency, anchorDate }, date, steps = 1) {
  const { days, months } = FREQUENCIES[frequency];
  return days ? addDays(date, days * steps) : addMonths(anchorDate, monthsBetween(anchorDate, date) + months * steps);
}

// The days that the invoice of `date` bills: the period that begins then or, in arrears, the one that has just ended.
export function billedDays(schedule, date) {
  const inArrears = schedule.servicePeriod === 'arrears';
  const [serviceFrom, next] = inArrears ? [periodAfter(schedule, date, -1), date] : [date, periodAfter(schedule, date)];
  return { serviceFrom, serviceTo: addDays(next, -1) };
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

export const PERIOD_PLACEHOLDERS = ['period', 'month', 'lastMonth', 'year'];

// Fills {period} and the like into a text, for the invoice of `date`. Any other braces stay as they are.
export function periodFiller(schedule, date, language) {
  const monthOf = (day) => formatMonth(day.slice(0, 7), language);
  const { serviceFrom, serviceTo } = billedDays(schedule, date);
  const values = {
    period: `${formatDate(serviceFrom, language)} – ${formatDate(serviceTo, language)}`,
    month: monthOf(date),
    lastMonth: monthOf(addMonths(date, -1)),
    year: date.slice(0, 4),
  };
  return (text) =>
    text?.replace(/\{(\w+)\}/g, (whole, name) => (PERIOD_PLACEHOLDERS.includes(name) ? values[name] : whole));
}
