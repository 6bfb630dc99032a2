import { addDays, addMonths, endOfMonth, monthsBetween, startOfMonth } from './dates.js';

const monthsFrom = (from, count) => ({ from, to: endOfMonth(addMonths(from, count - 1)) });

// Spans of `months` follow each other from the day `first`. This is the one that is `back` of them before today's.
function spanFrom(first, months, back, today) {
  const startOf = (index) => addMonths(first, index * months);
  const latest = Math.floor(monthsBetween(first, today) / months);
  const index = (startOf(latest) > today ? latest - 1 : latest) - back;
  return { from: startOf(index), to: addDays(startOf(index + 1), -1) };
}

// A leap year has every day that a fiscal year can start on.
const firstDayOf = (workspace) => `2000-${workspace?.fiscalYearStart ?? '01-01'}`;

export const followsCalendar = (workspace) => firstDayOf(workspace) === firstDayOf();

const fiscalYear = (back) => (today, workspace) => spanFrom(firstDayOf(workspace), 12, back, today);

// Tax returns cover whole months, so quarters do too where the year starts on 6 April.
const wholeMonths = (months, back) => (today, workspace) =>
  spanFrom(startOfMonth(firstDayOf(workspace)), months, back, today);

// The periods on offer for a report. Each turns today's date and the workspace into { from, to }.
export const REPORT_PERIODS = {
  thisMonth: wholeMonths(1, 0),
  lastMonth: wholeMonths(1, 1),
  thisQuarter: wholeMonths(3, 0),
  lastQuarter: wholeMonths(3, 1),
  thisYear: fiscalYear(0),
  lastYear: fiscalYear(1),
  last12Months: (today) => monthsFrom(addMonths(startOfMonth(today), -11), 12),
  allTime: () => ({}),
};

export const periodOfMonth = (month) => monthsFrom(`${month}-01`, 1);

// Every month of the period, with 0 where `rows` has none. An open end is taken from the rows.
export function everyMonth(rows, { from = rows[0]?.month, to = rows.at(-1)?.month }) {
  const amounts = new Map(rows.map(({ month, amount }) => [month, amount]));
  const months = [];
  for (let day = from && startOfMonth(from); day && to && day <= startOfMonth(to); day = addMonths(day, 1)) {
    months.push({ month: day.slice(0, 7), amount: amounts.get(day.slice(0, 7)) ?? 0 });
  }
  return months;
}
