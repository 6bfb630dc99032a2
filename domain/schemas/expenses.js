import { LIMITS } from '../limits.js';
import { taxIds } from '../pricing/line.js';
import { choice, date, flag, id, object, percent, positiveAmount, text, uploadUrl } from './fields.js';
import { HAND_METHODS } from './payments.js';

// `total` includes its tax. `clientId` is the client to whom it is passed on.
export const expenseSchema = object({
  total: positiveAmount().required(),
  date: date().required(),
  description: text(LIMITS.description).required(),
  taxRate: percent(),
  taxIds: taxIds(),
  categoryId: id(),
  partyId: id(),
  bankAccountId: id(),
  method: choice(HAND_METHODS),
  reference: text(140),
  attachmentUrl: uploadUrl(),
  clientId: id(),
});

// What can still change on an issued purchase.
export const filingSchema = object({ categoryId: id(), clientId: id() });

export const expenseCategorySchema = object({ name: text().required(), archived: flag() });
