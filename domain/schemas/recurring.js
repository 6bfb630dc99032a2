import { FREQUENCIES, RECURRING_MODES } from '../recurrence.js';
import { documentSchema } from './documents.js';
import { choice, date, flag, integer } from './fields.js';

export const recurringSchema = documentSchema
  .pick(['partyId', 'lines', 'warehouseId', 'orderReference', 'notes'])
  .shape({
    frequency: choice(Object.keys(FREQUENCIES)).required(),
    nextDate: date().required(),
    anchorDate: date(),
    endDate: date(),
    mode: choice(RECURRING_MODES),
    paymentTerms: integer(0, 365).nullable(),
    paused: flag(),
  });
