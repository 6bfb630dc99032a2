import { prefixOn } from '../numbering.js';
import { LIMITS } from '../limits.js';
import { flag, integer, object, percent, rule, text } from './fields.js';

export const taxRateSchema = object({ name: text(50).required(), rate: percent().required(), isDefault: flag() });

// A number also names its PDF file and is typed into bank transfers.
const isPlainPrefix = (prefix) => /^[\w./#-]*$/.test(prefixOn(prefix ?? '', '2000-01-01'));

export const numberingSchema = object({
  prefix: rule(text(16), 'prefix', isPlainPrefix),
  nextSerial: integer(1, LIMITS.serial),
  numberAtIssue: flag(),
});
