import { BASES } from '../reports.js';
import { choice, date, object } from './fields.js';

export const periodSchema = object({
  from: date(),
  to: date().test({ message: 'reports:endsBeforeStart', test: (to, { parent }) => !to || !(to < parent.from) }),
});

export const taxPeriodSchema = periodSchema.shape({ basis: choice(BASES) });

// Spreadsheets that read a comma as the decimal mark expect semicolons between cells.
export const csvStyleSchema = object({ decimalMark: choice(['.', ',']) });
