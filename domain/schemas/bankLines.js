import { LIMITS } from '../limits.js';
import { OTHER_MONEY } from '../otherMoney.js';
import { taxIds } from '../pricing/line.js';
import { amount, choice, flag, id, list, object, percent, positiveAmount, text } from './fields.js';

// How a statement's line is explained. Each kind reads its own fields, and a suggestion has the same ones.
export const explanationSchema = object({
  kind: choice(['invoices', 'recorded', 'payout', 'returned', 'transfer', 'expense', 'other', 'setAside']),
  documentIds: list(id(), LIMITS.receiptInvoices),
  partyId: id(),
  fee: amount().nullable(),
  keepRest: flag(),
  // Of invoices in another currency: what the line settles, in theirs.
  settles: positiveAmount().nullable(),
  movementIds: list(id(), LIMITS.bankLineMovements),
  accountId: id(),
  categoryId: id(),
  description: text(LIMITS.description),
  taxRate: percent(),
  taxIds: taxIds(),
  // For a line in a closed period.
  asOfToday: flag(),
  otherKind: choice(Object.keys(OTHER_MONEY)),
});

export const booksAnew = ({ kind }) => kind !== 'recorded' && kind !== 'setAside';
