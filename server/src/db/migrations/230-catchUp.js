import { optionalText } from '../tables.js';

// The day up to which a person has agreed that a schedule's missed periods are billed.
export const up = ({ addColumn }) => addColumn('recurringInvoices', 'catchUpTo', optionalText());
