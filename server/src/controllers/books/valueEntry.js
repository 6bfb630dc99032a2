import { baseBalanceAfter, toBase, worthOfPart } from '#domain/exchange.js';

// All that an entry places, in its own currency.
const amountOf = ({ paid, credited, credit, unrecovered }) => paid + credited + credit + unrecovered;

function settledBy({ paid, credited, baseSettled }, invoice, base) {
  const amount = paid + credited;
  if (amount === 0) return 0;
  return invoice.baseBalance - baseBalanceAfter(invoice, amount, baseSettled ?? toBase(amount, invoice, base));
}

// Credit leaves at its average worth, and the last of it takes all that is left.
function creditUsedBy({ credit, baseCredit }, held) {
  if (held.amount + credit === 0) return 0 - held.baseAmount;
  return Math.max(baseCredit ?? worthOfPart(credit, held), 0 - held.baseAmount);
}

// What an entry changes in the workspace's currency. `worth` is what came in all: its cash, or its credit note's total.
// A reversal brings the figures that it would like. Whatever the invoice and the credit do not take of `worth` is the
// exchange difference.
export function valueEntry(entry, { invoice, held, worth, base }) {
  const baseSettled = settledBy(entry, invoice, base);
  const came = worth ?? (entry.kind === 'writeOff' ? baseSettled : entry.cash);
  const shareOfCash = (part) => part && worthOfPart(part, { amount: amountOf(entry), baseAmount: entry.cash });
  const creditGained = () => (entry.cash ? shareOfCash(entry.credit) : Math.max(0, came - baseSettled));
  const baseCredit =
    entry.credit && (entry.credit < 0 ? creditUsedBy(entry, held) : (entry.baseCredit ?? creditGained()));
  const baseUnrecovered = entry.baseUnrecovered ?? shareOfCash(entry.unrecovered);
  const exchangeDifference = came - baseSettled - baseCredit - baseUnrecovered;
  return { baseSettled, baseCredit, baseUnrecovered, exchangeDifference };
}
