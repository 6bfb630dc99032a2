import { TYPE_NAMES } from '../documents.js';
import { LIMITS } from '../limits.js';
import { lineFieldsAs, quantity } from '../pricing/line.js';
import { TAX_ROUNDINGS } from '../pricing/rounding.js';
import {
  amount,
  choice,
  currency,
  date,
  exchangeRate,
  flag,
  id,
  list,
  longText,
  object,
  percent,
  signedAmount,
  text,
  uploadUrl,
} from './fields.js';

const linesOf = (line) => list(line, LIMITS.documentLines).min(1, 'needsLine');

// An amount off an invoice's line: before tax, or with it.
const credit = { amount: signedAmount(), amountWithTax: signedAmount() };

// The amounts are read only on a return's line of the kind `credit`. `expenseId` is the expense that the line passes on.
const lineSchema = object({ ...lineFieldsAs('input'), ...credit, expenseId: id() });

export const documentSchema = object({
  type: choice(TYPE_NAMES).required(),
  partyId: id().required(),
  lines: linesOf(lineSchema).required(),
  currency: currency(),
  exchangeRate: exchangeRate().nullable(),
  pricesIncludeTax: flag(),
  taxRounding: choice(TAX_ROUNDINGS),
  discountPercent: percent().nullable(),
  discountAmount: amount().nullable(),
  restock: flag(),
  issueDate: date(),
  dueDate: date(),
  serviceFrom: date(),
  serviceTo: date(),
  deliveryAddress: text(300),
  warehouseId: id(),
  categoryId: id(),
  orderReference: text(100),
  supplierNumber: text(100),
  attachmentUrl: uploadUrl(),
  notes: longText(),
  privateNotes: longText(),
  introduction: longText(),
  terms: longText(),
  depositPercent: percent().nullable(),
  files: list(object({ url: uploadUrl().required() }), LIMITS.proposalFiles),
});

// With no lines, everything that is left is returned. A line has a quantity, or one of the amounts.
export const returnSchema = object({
  lines: linesOf(object({ lineId: id().required(), qty: quantity(), ...credit })),
  restock: flag(),
  issueDate: date(),
  notes: longText(),
});

// What may still change once a document is issued.
export const amendmentSchema = documentSchema.pick(['dueDate', 'privateNotes', 'attachmentUrl']);

export const writeOffSchema = object({ reason: text(500).required(), date: date() });
