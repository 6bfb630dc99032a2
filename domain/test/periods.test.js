import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyMonth, REPORT_PERIODS } from '../periods.js';

test('each period is whole calendar months, across a year’s end and a leap day', () => {
  const spans = Object.values(REPORT_PERIODS).map((datesOn) => Object.values(datesOn('2028-03-31')).join(' '));
  assert.deepEqual(spans, [
    '2028-03-01 2028-03-31',
    '2028-02-01 2028-02-29',
    '2028-01-01 2028-03-31',
    '2027-10-01 2027-12-31',
    '2028-01-01 2028-12-31',
    '2027-01-01 2027-12-31',
    '2027-04-01 2028-03-31',
    '',
  ]);
});

test('years and quarters follow the fiscal year', () => {
  const span = (name, today, fiscalYearStart) =>
    Object.values(REPORT_PERIODS[name](today, { fiscalYearStart })).join(' ');
  assert.equal(span('thisYear', '2027-04-05', '04-06'), '2026-04-06 2027-04-05');
  assert.equal(span('thisYear', '2027-04-06', '04-06'), '2027-04-06 2028-04-05');
  assert.equal(span('lastYear', '2027-01-10', '07-01'), '2025-07-01 2026-06-30');
  assert.equal(span('lastYear', '2028-03-01', '03-01'), '2027-03-01 2028-02-29');
  assert.equal(span('thisQuarter', '2027-01-10', '02-01'), '2026-11-01 2027-01-31');
  assert.equal(span('lastQuarter', '2027-04-02', '04-06'), '2027-01-01 2027-03-31');
});

test('a chart has a zero for each month in which nothing moved', () => {
  const rows = [
    { month: '2026-12', amount: 5 },
    { month: '2027-02', amount: -1 },
  ];
  const amounts = (period) => everyMonth(rows, period).map(({ amount }) => amount);
  assert.deepEqual(amounts({}), [5, 0, -1]);
  assert.deepEqual(amounts({ from: '2026-11-30', to: '2027-03-01' }), [0, 5, 0, -1, 0]);
  assert.deepEqual(everyMonth([], {}), []);
});
