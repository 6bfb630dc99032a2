import Big from 'big.js';
import * as yup from 'yup';
import { COUNTRY_CODES } from '../countries/codes.js';
import { CURRENCIES } from '../currencies.js';
import { isCalendarDate, isTimeZone } from '../dates.js';
import { LANGUAGES } from '../languages.js';
import { LIMITS } from '../limits.js';
import { HEX_COLOR } from '../look.js';

// The building blocks of every input. A message is a key of the `validation` strings.
const problem = (key) => (params) => ({ key, params: { min: params.min, max: params.max } });

yup.setLocale({
  mixed: {
    default: 'invalid',
    required: 'required',
    defined: 'required',
    notNull: 'required',
    oneOf: 'choice',
    notType: ({ type }) => (type === 'number' ? 'number' : 'invalid'),
  },
  string: { min: problem('tooShort'), max: problem('tooLong'), email: 'email', matches: 'invalid' },
  number: { min: problem('atLeast'), max: problem('atMost'), moreThan: 'positive', integer: 'wholeNumber' },
  array: { min: problem('tooFew'), max: problem('tooMany') },
});

// Adds a check that runs only on a value that is there.
export const rule = (schema, key, holds) => schema.test({ name: key, message: key, skipAbsent: true, test: holds });

// NUL and half of a surrogate pair cannot be stored as text.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const storable = (most) => rule(yup.string().max(most), 'invalid', (value) => !UNSTORABLE.test(value));
const nullWhenBlank = () => yup.string().nullable().meta({ blank: null });

export const text = (most = LIMITS.name) => storable(most).meta({ blank: '' });
export const longText = () => text(LIMITS.longText);
export const secret = (most = 500) => storable(most).meta({ verbatim: true });
export const email = () => text(254).email();
export const choice = (values) => yup.string().oneOf(values);
export const optionalChoice = (values) => nullWhenBlank().oneOf(values);
export const language = () => choice(LANGUAGES);
export const currency = () => optionalChoice(CURRENCIES);
export const country = () => optionalChoice(COUNTRY_CODES);
// A state, province or county, by its code or its name.
export const region = () => storable(100).nullable().meta({ blank: null });
export const flag = () => yup.boolean();
export const id = () => nullWhenBlank().matches(/^[\w-]{1,64}$/);
export const color = () => nullWhenBlank().matches(HEX_COLOR, 'color');
export const uploadUrl = () => nullWhenBlank().matches(/^\/api\/uploads\/[\w-]{36}$/);
export const date = () => rule(nullWhenBlank(), 'date', isCalendarDate).meta({ format: 'date' });
export const timeZone = () => rule(yup.string().max(64), 'choice', isTimeZone);

const INSTANT = /^(.{10})T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const isInstant = (value) => isCalendarDate(INSTANT.exec(value)?.[1]) && !Number.isNaN(Date.parse(value));
// One spelling lets stored instants be compared as text.
const inUtc = (value) => (isInstant(value) ? new Date(value).toISOString() : value);
export const instant = () => rule(nullWhenBlank(), 'date', isInstant).meta({ format: 'date-time', canonical: inUtc });

export const integer = (least, most) => yup.number().integer().min(least).max(most);

// Amounts are minor units, so a message that quoted their bounds would mislead.
export const signedAmount = () => yup.number().integer().min(-LIMITS.amount, 'tooLarge').max(LIMITS.amount, 'tooLarge');
export const amount = () => signedAmount().min(0, 'notNegative');
export const positiveAmount = () => signedAmount().min(1, 'positive');

const withDecimals = (schema, places) =>
  rule(
    schema,
    'tooManyDecimals',
    (value) => Number.isInteger(value) || !Number.isFinite(value) || Big(value).round(places).eq(value),
  );
export const decimal = (least, most) => withDecimals(yup.number().min(least).max(most), LIMITS.decimalPlaces);
export const exchangeRate = () => withDecimals(yup.number().moreThan(0).max(LIMITS.exchangeRate), LIMITS.rateDecimals);
export const percent = () => decimal(0, 100);

export const list = (entry, most) => yup.array(entry.defined().nonNullable()).max(most).meta({ most });
export const idList = (most) =>
  rule(list(id().required(), most), 'repeated', (ids) => new Set(ids).size === ids.length);
export const object = (fields) => yup.object(fields);

export const byId = object({ id: id().required() });

// The input of a PATCH: any of the record's fields, and the version that the caller last saw.
export const changesTo = (schema) => schema.partial().shape({ id: id(), version: integer(1, 2 ** 31 - 1) });

export const listOf = (filters = {}) =>
  object({ limit: integer(1, LIMITS.pageSize), cursor: text(8000), q: text(), ...filters });

// The filters of a list that can be sorted by these keys.
export const sorting = (keys) => ({ sort: choice(keys), direction: choice(['asc', 'desc']) });

// Ids with commas between them, for an address.
export const idsText = () =>
  rule(text(LIMITS.pageSize * 40), 'invalid', (ids) => !ids || ids.split(',').length <= LIMITS.pageSize);
