import { FREQUENCIES, RECURRING_MODES } from '../recurrence.js';
import { documentSchema } from './documents.js';
import { choice, date, flag, id, integer } from './fields.js';

export const recurringSchema = documentSchema
  .pick([
    'partyId',
    'lines',
    'currency',
    'exchangeRate',
    'warehouseId',
    'orderReference',
    'notes',
    'pricesIncludeTax',
    'discountPercent',
    'discountAmount',
  ])
  .shape({
    frequency: choice(Object.keys(FREQUENCIES)).required(),
    nextDate: date().required(),
    anchorDate: date(),
    endDate: date(),
    mode: choice(RECURRING_MODES),
    paymentTerms: integer(0, 365).nullable(),
    paused: flag(),
  });

// `documentId` is the invoice that it is made from.
export const newRecurringSchema = recurringSchema.shape({ documentId: id() });
