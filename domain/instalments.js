import { addMonths } from './dates.js';
import { sumOf } from './money.js';

// Adds what is `open` of each. Whatever lowers the balance settles the earliest, and the first takes back what reopens.
export const openInstalments = (instalments, balance) =>
  instalments.map(({ dueDate, amount }, index) => {
    const left = Math.max(0, balance - sumOf(instalments.slice(index + 1), 'amount'));
    return { dueDate, amount, open: index === 0 ? left : Math.min(left, amount) };
  });

// What the client is asked for, as [{ dueDate, amount }]: all that has fallen due, or else the next instalment.
export function partsDue({ dueDate, balance, instalments }, today) {
  if (!instalments?.length) return [{ dueDate, amount: balance }];
  return instalments
    .filter((it) => it.open > 0 && (it.dueDate <= today || it.dueDate === dueDate))
    .map((it) => ({ dueDate: it.dueDate, amount: it.open }));
}

export const amountDue = (invoice, today) => sumOf(partsDue(invoice, today), 'amount');

// The day by which all of that is due.
export const dueBy = (invoice, today) => partsDue(invoice, today).at(-1)?.dueDate ?? invoice.dueDate;

// Of a split invoice that is unpaid: so much, by that day.
export const duePartOf = (invoice, today) =>
  invoice.instalments.length > 0 && invoice.balance > 0
    ? { amount: amountDue(invoice, today), dueDate: dueBy(invoice, today) }
    : undefined;

// Equal monthly parts. The first takes the odd cents.
export function monthlyInstalments(balance, count, firstDate) {
  const share = Math.floor(balance / count);
  return Array.from({ length: count }, (_, index) => ({
    dueDate: addMonths(firstDate, index),
    amount: index === 0 ? balance - share * (count - 1) : share,
  }));
}

// [date, amount and how it stands], for a printout or a page.
export const instalmentRows = (instalments, { t, money, date }) =>
  instalments.map(({ dueDate, amount, open }) => {
    const standing = open === 0 ? 'settled' : open === amount ? 'whole' : 'part';
    return [date(dueDate), t(`terms:instalment.${standing}`, { amount: money(amount), open: money(open) })];
  });
