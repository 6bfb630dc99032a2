import { TYPE_NAMES } from '../documents.js';
import { LIMITS } from '../limits.js';
import {
  choice,
  date,
  decimal,
  flag,
  id,
  list,
  longText,
  object,
  percent,
  rule,
  signedAmount,
  text,
  uploadUrl,
} from './fields.js';

const quantity = () => rule(decimal(-LIMITS.quantity, LIMITS.quantity), 'notZero', (qty) => qty !== 0).required();
const linesOf = (line) => list(line, LIMITS.documentLines).min(1, 'needsLine');

const lineSchema = object({
  itemId: id(),
  description: text(LIMITS.description),
  qty: quantity(),
  unit: text(20),
  unitPrice: signedAmount().required(),
  taxRate: percent(),
  discount: percent(),
  optional: flag(),
  selected: flag(),
  sourceLineId: id(),
});

export const documentSchema = object({
  type: choice(TYPE_NAMES).required(),
  partyId: id().required(),
  lines: linesOf(lineSchema).required(),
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

// With no lines, everything that is left is returned.
export const returnSchema = object({
  lines: linesOf(object({ lineId: id().required(), qty: quantity() })),
  issueDate: date(),
  notes: longText(),
});

export const writeOffSchema = object({ reason: text(500).required(), date: date() });
