import { memoize } from '#domain/memoize.js';
import { decimalsOf, fromMajorText } from '#domain/money.js';
import { checkInput } from '#domain/validation.js';
import { unguard } from '#server/formats/csv.js';
import { parseDate } from './dates.js';
import { isFloatNoise, parseNumber, unwrapNumber } from './numbers.js';

const PLACEHOLDER = /^(null|nan|#?n\/a|\\n|[-–—]+|\p{Sc}\s*-|-\s*\p{Sc})$/iu;
const FAILED_FORMULA = /^(nan|#n\/a)$/i;
const LONG_NUMBERS = ['phone', 'taxNumber', 'vatId', 'registerNumber', 'sku', 'number'];
const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d+$/;
const QUESTION_OF = {
  ambiguousNumber: 'decimalMark',
  ambiguousDate: 'dateOrder',
  ambiguousText: 'encoding',
  ambiguousLines: 'amountsPer',
};

// Why a row makes no record. `outcome` is 'errors' or 'skips', and `key` one of the `imports:row` strings.
export class Verdict {
  constructor(outcome, key, params) {
    Object.assign(this, { outcome, key, params });
  }
}
export const bad = (key, params) => new Verdict('errors', key, params);
export const skip = (key, params) => new Verdict('skips', key, params);

export function textOf(cell = '') {
  if (cell instanceof Date) return Number.isNaN(cell.getTime()) ? '' : cell.toISOString().slice(0, 10);
  return typeof cell === 'number' ? String(Number(cell.toPrecision(15))) : String(cell);
}

export const shorten = (text) => (text.length > 60 ? `${text.slice(0, 60).toWellFormed()}…` : text);

const symbolOf = memoize((currency) =>
  (0).toLocaleString('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' }).replace(/[\d.\s]/g, ''),
);
export const isSignOf = (currency, sign) =>
  sign.toUpperCase().startsWith(currency) || sign.endsWith(symbolOf(currency));

const parts = new Map();

// Checking a field takes as long when it is empty, and most are.
function partOf(schema, values) {
  const isFilled = (value) => Boolean(value) && value.length !== 0;
  const names = Object.keys(schema.fields).filter((it) => isFilled(values[it]) || !schema.fields[it].spec.optional);
  const key = names.join();
  if (!parts.has(key)) parts.set(key, schema.pick(names));
  return parts.get(key);
}

// One row, read by field. A value that cannot be read throws a Verdict.
export class Row {
  notices = [];

  constructor(file, { number, cells }) {
    Object.assign(this, { file, number, cells });
  }

  columnsOf(field) {
    return this.file.byField[field] ?? [];
  }

  textAt({ index }) {
    const text = unguard(textOf(this.cells[index]));
    if (this.file.isOurs || !text) return text;
    // ="0123" and '0123 are how exports keep leading zeros from a spreadsheet.
    return PLACEHOLDER.test(text) ? '' : text.replace(/^="(.*)"$|^'(\d[\d -]*)$/, '$1$2');
  }

  all(field) {
    return this.columnsOf(field)
      .map((column) => this.textAt(column))
      .filter(Boolean);
  }

  text(field) {
    return this.all(field)[0] ?? '';
  }

  // For a name, which a narrow column may have wrapped.
  line(field) {
    return this.file.isOurs
      ? this.text(field)
      : this.text(field).replace(/[\s\p{Cc}]+/gu, (gap) => (/^ +$/.test(gap) ? gap : ' '));
  }

  notice(key, params) {
    this.notices.push({ key, params });
  }

  #about(column) {
    return { column: column.heading, value: shorten(this.textAt(column)) };
  }

  #filled(field) {
    return this.columnsOf(field).filter((column) => this.textAt(column));
  }

  #refusal(key, about) {
    const question = QUESTION_OF[key];
    if (question) this.file.questions[question] ??= { name: question, row: this.number, ...about };
    return bad(key, about);
  }

  // The verdict on a field's value, which also raises the question whose answer would settle it.
  refusalOf(field, key) {
    return this.#refusal(key, this.#about(this.#filled(field)[0]));
  }

  #valueOf(column, { value, error }) {
    if (error) throw this.#refusal(error, this.#about(column));
    return value;
  }

  // The verdict on letters that may have been misread, if it has any. `party` may come from a caption above.
  misreading() {
    const { doubt, columns } = this.file;
    if (!doubt) return undefined;
    const texts = [...this.cells, this.party ?? ''];
    const at = texts.findIndex((text) => doubt.pattern.test(text));
    return at < 0 ? undefined : this.#refusal(doubt.key, { column: columns[at]?.heading, value: shorten(texts[at]) });
  }

  #numberAt(column, places, { rounds = false, scale = 1 } = {}) {
    const cell = this.cells[column.index];
    const isTyped = typeof cell === 'number';
    const value = this.#valueOf(column, parseNumber(isTyped ? cell : this.textAt(column), column.convention));
    const exact = value.times(scale);
    const rounded = exact.round(places);
    if (exact.eq(rounded) || isFloatNoise(exact, rounded)) return rounded;
    // A formula's result has more decimals than its cell shows.
    if (!places && !rounds) throw bad('notWhole', this.#about(column));
    if (!rounds && !isTyped) throw bad('tooManyDecimals', this.#about(column));
    this.notice('rounded', this.#about(column));
    return rounded;
  }

  #moneyAt(column, { rounds } = {}) {
    const currency = this.currency ?? this.file.currency;
    if (this.textAt(column).includes('%')) throw bad('notANumber', this.#about(column));
    const { sign } = column.signs.size > 1 ? unwrapNumber(this.textAt(column)) : {};
    if (sign && !isSignOf(currency, sign)) throw bad('otherCurrency', { value: sign, currency });
    return fromMajorText(
      this.#numberAt(column, decimalsOf(currency), { rounds, scale: column.isInCents ? 0.01 : 1 }),
      currency,
    );
  }

  // These answer undefined for an empty cell.
  money(field, options) {
    const failed = this.columnsOf(field).find(({ index }) => FAILED_FORMULA.test(this.cells[index]));
    if (failed) throw bad('notANumber', { column: failed.heading, value: this.cells[failed.index] });
    const [column] = this.#filled(field);
    return column && this.#moneyAt(column, options);
  }

  moneyInAll(field) {
    return this.#filled(field).reduce((sum, column) => sum + this.#moneyAt(column, { rounds: true }), 0);
  }

  count(field) {
    const counts = this.#filled(field).map((column) => this.#numberAt(column, 0).toNumber());
    return counts.length ? counts.reduce((sum, count) => sum + count, 0) : undefined;
  }

  percent(field) {
    const [column] = this.#filled(field);
    return column && this.#numberAt(column, 4, { scale: column.holdsFractions ? 100 : 1 }).toNumber();
  }

  date(field) {
    const [column] = this.#filled(field);
    return column && this.#valueOf(column, parseDate(this.textAt(column), column.convention));
  }

  // The values as the API would take them.
  checked(schema, values) {
    for (const field of LONG_NUMBERS)
      if (SHORTENED_NUMBER.test(values[field])) this.notice('digitsLost', { value: values[field] });
    const { value, problems } = checkInput(partOf(schema, values), values);
    if (!problems) return { ...values, ...value };
    const [[path, { key, params }]] = Object.entries(problems);
    const field = /^\w+/.exec(path)[0];
    const { t } = this.file;
    const column = (this.#filled(field)[0] ?? this.columnsOf(field)[0])?.heading ?? t(`imports:field.${field}`);
    throw bad('refused', { column, reason: t(`validation:${key}`, { replace: params }) });
  }
}
