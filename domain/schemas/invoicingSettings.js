import { prefixOn } from '../numbering.js';
import { LIMITS } from '../limits.js';
import { taxIds } from '../pricing/line.js';
import { TAX_CATEGORIES } from '../pricing/taxes.js';
import { choice, flag, integer, object, percent, rule, text } from './fields.js';

export const taxRateSchema = object({
  name: text(50).required(),
  rate: percent().required(),
  category: choice(TAX_CATEGORIES),
  reason: text(500),
  recoverable: flag(),
  isDefault: flag(),
});

export const defaultTaxesSchema = object({ taxIds: taxIds().required() });

// A number also names its PDF file and is typed into bank transfers.
const isPlainPrefix = (prefix) => /^[\w./#-]*$/.test(prefixOn(prefix ?? '', '2000-01-01'));

export const numberingSchema = object({
  prefix: rule(text(16), 'prefix', isPlainPrefix),
  nextSerial: integer(1, LIMITS.serial),
  numberAtIssue: flag(),
});
