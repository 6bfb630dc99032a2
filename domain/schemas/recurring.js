import { FREQUENCIES, RECURRING_MODES, SERVICE_PERIODS } from '../recurrence.js';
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
    'deliveryAddress',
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
    servicePeriod: choice(SERVICE_PERIODS).nullable(),
    paused: flag(),
  });

// `documentId` is the invoice that it is made from.
export const newRecurringSchema = recurringSchema.shape({ documentId: id() });
