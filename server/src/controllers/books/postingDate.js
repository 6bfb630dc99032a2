import { addMonths } from '#domain/dates.js';
import { firstOpenDay } from '#domain/closedPeriods.js';
import { invalid } from '#server/errors.js';
import { refuseIfClosed } from './closedPeriods.js';

const MOST_MONTHS_PAID_AHEAD = 120;

// A rule is (date, { today, invoice, payment }) → the key of what is wrong with the date, if anything.
const notInFuture = (date, { today }) => date > today && 'futureDate';
// An invoice may be dated ahead, and then so is its credit note.
const notAheadOfInvoice = (date, facts) => date > (facts.invoice?.issueDate ?? '') && notInFuture(date, facts);
const notBeforeInvoice = (date, { today, invoice }) => date < invoice.issueDate && date < today && 'beforeInvoiceDate';
const notAgesBeforeInvoice = (date, facts) =>
  notBeforeInvoice(date, facts) &&
  date < addMonths(facts.invoice.issueDate, -MOST_MONTHS_PAID_AHEAD) &&
  'beforeInvoiceDate';
const notBeforePayment = (date, { payment }) => date < payment?.date && 'payments:beforePayment';

// Balances move at once, so nothing that settles or moves money may be dated ahead.
// An undoing keeps the date of what it undoes. What `happensAnyway` is never refused, and takes the nearest open day.
// `wayOn` is what a refusal in a closed period advises, where that is not a later date.
const BOOKINGS = {
  issue: {},
  import: { wayOn: 'import' },
  undoing: { wayOn: 'reopen' },
  voiding: { wayOn: 'creditNote' },
  reversal: { wayOn: 'refund' },
  credit: {},
  creditNote: { rules: [notAheadOfInvoice] },
  payment: { rules: [notInFuture, notAgesBeforeInvoice] },
  refund: { rules: [notInFuture, notBeforePayment] },
  writeOff: { rules: [notInFuture, notBeforeInvoice] },
  transfer: { rules: [notInFuture] },
  expense: { rules: [notInFuture] },
  recurring: { happensAnyway: true },
  provider: { happensAnyway: true },
};

const nearestOpenDay = (ctx, date) => firstOpenDay(ctx.workspace, date > ctx.today ? ctx.today : date);

// The one gate for dates: every booking asks it, and posts on the day that it answers. With no date, that is today.
// A refusal names `field`. `invoice` and `payment` are the records that the booking belongs to.
export function postingDate(ctx, booking, wanted, { field = 'date', ...records } = {}) {
  const { rules = [], happensAnyway, wayOn } = BOOKINGS[booking];
  const date = wanted ?? ctx.today;
  if (happensAnyway) return nearestOpenDay(ctx, date);
  const problem = rules.map((rule) => rule(date, { today: ctx.today, ...records })).find(Boolean);
  if (problem) throw invalid({ [field]: problem });
  refuseIfClosed(ctx, date, wayOn ? { wayOn } : { wayOn: 'redate', field });
  return date;
}
