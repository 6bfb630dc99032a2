import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addMonths, isCalendarDate, todayIn } from '../dates.js';
import { amountToText, formatMoney, parseAmount, parseDecimal } from '../money.js';
import { priceDocument, priceReturn, sumLines, withReturned } from '../pricing/index.js';

const totalsOf = (...lines) =>
  Object.values(sumLines(priceDocument(lines.map(([qty, unitPrice, taxRate]) => ({ qty, unitPrice, taxRate }))).lines));

test('totals round each line once, halves away from zero', () => {
  assert.deepEqual(totalsOf([1, 4250, 19]), [4250, 808, 5058]);
  assert.deepEqual(totalsOf([1.15, 50, 0]), [58, 0, 58]);
  assert.deepEqual(totalsOf([1.15, -50, 0]), [-58, 0, -58]);
  assert.deepEqual(totalsOf([1, 1013, 19], [1, 1013, 19], [1, 1013, 19]), [3039, 576, 3615]);
  assert.deepEqual(totalsOf([4, 2500, 21], [1, -1500, 21]), [8500, 1785, 10285]);
  assert.deepEqual(totalsOf([3, 1235, 10]), [3705, 371, 4076]);
});

test('a line typed with decimal commas is priced exactly', () => {
  const line = [parseDecimal('2,5', 'de'), parseAmount('14,90', 'EUR', 'de'), parseDecimal('5,5', 'de')];
  assert.deepEqual(totalsOf(line.map(({ value }) => value)), [3725, 205, 3930]);
});

test('typed amounts are read in any common spelling', () => {
  const spellings = [
    ['19.99', 'en', 1999],
    ['19.99', 'de', 1999],
    ['1,234.50', 'en', 123450],
    ['1.234', 'de', 123400],
    ['1 234,5', 'fr', 123450],
    ["1'234.50", 'de-CH', 123450],
    ['1,23,456', 'en-IN', 12345600],
    ['-.5', 'en', -50],
  ];
  for (const [typed, locale, value] of spellings) assert.deepEqual(parseAmount(typed, 'EUR', locale), { value }, typed);
});

test('what is unclear is refused with the reason', () => {
  assert.equal(parseDecimal('1.234', 'de').error, 'ambiguousNumber');
  assert.equal(parseAmount('1,234', 'KWD', 'en').error, 'ambiguousNumber');
  assert.equal(parseAmount('1.234', 'USD', 'en').error, 'tooManyDecimals');
  for (const typed of ['1 0', '1e3', '1.2.3', '.', 'ten'])
    assert.equal(parseAmount(typed, 'USD', 'en').error, 'number');
});

test('an amount survives being shown in a field and read back', () => {
  const currencies = fc.constantFrom('JPY', 'HUF', 'KWD');
  const roundTrip = (minor, currency, locale) =>
    parseAmount(amountToText(minor, currency, locale), currency, locale).value === minor;
  fc.assert(fc.property(fc.integer(), currencies, fc.constantFrom('en', 'de', 'fr'), roundTrip), { seed: 1 });
});

test('decimals follow ISO 4217, not Intl', () => {
  assert.match(formatMoney(123456, 'HUF', 'en'), /1,234\.56/);
  assert.equal(formatMoney(4076, 'JPY', 'en'), '¥4,076');
});

test('part returns add up to the sale', () => {
  const [sold] = priceDocument([{ qty: 2, unitPrice: 105, taxRate: 10 }]).lines;
  const first = priceReturn([{ sold: withReturned(sold, []), qty: 1 }], {});
  const second = priceReturn([{ sold: withReturned(sold, first.lines), qty: 1 }], {});
  assert.deepEqual([first.subtotal, first.taxTotal, second.subtotal, second.taxTotal], [105, 11, 105, 10]);
});

test('calendar dates never shift', () => {
  assert.equal(todayIn('America/New_York', '2027-02-01T04:30:00Z'), '2027-01-31');
  assert.deepEqual(
    [1, 2, 3].map((months) => addMonths('2028-01-31', months)),
    ['2028-02-29', '2028-03-31', '2028-04-30'],
  );
  assert.equal(isCalendarDate('2027-02-30'), false);
});
