import { addMonths, endOfMonth, startOfMonth, startOfQuarter, startOfYear } from './dates.js';

const monthsFrom = (from, count) => ({ from, to: endOfMonth(addMonths(from, count - 1)) });

// The calendar month, quarter or year that is `back` of them before today's.
const calendar = (startOf, months, back) => (today) => monthsFrom(addMonths(startOf(today), -back * months), months);

// The periods on offer for a report. Each turns today's date into { from, to }.
export const REPORT_PERIODS = {
  thisMonth: calendar(startOfMonth, 1, 0),
  lastMonth: calendar(startOfMonth, 1, 1),
  thisQuarter: calendar(startOfQuarter, 3, 0),
  lastQuarter: calendar(startOfQuarter, 3, 1),
  thisYear: calendar(startOfYear, 12, 0),
  lastYear: calendar(startOfYear, 12, 1),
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
