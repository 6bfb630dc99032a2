import { addDays } from './dates.js';
import { DOCUMENT_TYPES, isInvoice, isIssued, isUnpaid } from './documents.js';

// Counts toward revenue or expenses, and tax. Imported invoices are owed, but were earned in another tool's books,
// which is also where their returns belong.
export const isBooked = (document) => isIssued(document) && !document.imported && document.type !== 'proposal';

// What one document adds to the stored figures, in the workspace's currency. Tax that cannot be recovered is part of an expense.
export function figuresOf(document) {
  const { side, sign } = DOCUMENT_TYPES[document.type];
  const net = isBooked(document) ? sign * (document.baseSubtotal + document.baseTaxExpense) : 0;
  const open = isIssued(document) && isInvoice(document) ? document.baseBalance : 0;
  return side === 'sales'
    ? { revenue: net, expenses: 0, unpaid: open, unpaidCount: Number(isUnpaid(document)), payable: 0 }
    : { revenue: 0, expenses: net, unpaid: 0, unpaidCount: 0, payable: open };
}

export const issuedTotalOf = (document) => (isIssued(document) ? document.baseTotal : 0);

// Days past the due date, both ends included.
export const AGEING_BANDS = [
  { name: 'current', from: null, to: 0 },
  { name: 'days1to30', from: 1, to: 30 },
  { name: 'days31to60', from: 31, to: 60 },
  { name: 'days61to90', from: 61, to: 90 },
  { name: 'over90', from: 91, to: null },
];

export const dueDatesOf = ({ from, to }, today) => ({
  ...(to !== null && { dueFrom: addDays(today, -to) }),
  ...(from !== null && { dueTo: addDays(today, -from) }),
});

export const isLowStock = (item) => item.kind === 'product' && item.reorderLevel > 0 && item.stock <= item.reorderLevel;

export const OPEN_TICKET_STATUSES = ['open', 'pending'];
