import { TYPE_NAMES } from '../documents.js';
import { LIMITS } from '../limits.js';
import { lineFieldsAs, quantity } from '../pricing/line.js';
import { TAX_ROUNDINGS } from '../pricing/rounding.js';
import {
  amount,
  choice,
  date,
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

// `amount` is read only on a return's line of the kind `credit`.
const lineSchema = object({ ...lineFieldsAs('input'), amount: signedAmount() });

export const documentSchema = object({
  type: choice(TYPE_NAMES).required(),
  partyId: id().required(),
  lines: linesOf(lineSchema).required(),
  pricesIncludeTax: flag(),
  taxRounding: choice(TAX_ROUNDINGS),
  discountPercent: percent().nullable(),
  discountAmount: amount().nullable(),
  restock: flag(),
  issueDate: date(),
  dueDate: date(),
  warehouseId: id(),
  orderReference: text(100),
  supplierNumber: text(100),
  attachmentUrl: uploadUrl(),
  notes: longText(),
  privateNotes: longText(),
  introduction: longText(),
  terms: longText(),
  depositPercent: percent().nullable(),
});

// With no lines, everything that is left is returned. A line has a quantity, or an amount before tax.
export const returnSchema = object({
  lines: linesOf(object({ lineId: id().required(), qty: quantity(), amount: signedAmount() })),
  restock: flag(),
  issueDate: date(),
  notes: longText(),
});

export const writeOffSchema = object({ reason: text(500).required(), date: date() });
