import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pastedLines } from '../pastedLines.js';

test('rows from a spreadsheet become lines, in the user’s way of writing numbers', () => {
  const text = 'Text\tMenge\tPreis\r\n"Regal ""Eiche""\ngeölt"\t1,5\t1.200,50\r\n3" Rohr\t\tnach Aufwand\r\n';
  assert.deepEqual(pastedLines(text, { currency: 'EUR', locale: 'de' }), [
    { description: 'Regal "Eiche"\ngeölt', qty: 1.5, unitPrice: 120_050 },
    { description: '3" Rohr', unitPrice: undefined },
  ]);
});

test('two columns are a text and a price, and more than three follow the grid', () => {
  const read = (text) => pastedLines(text, { currency: 'USD', locale: 'en' });
  assert.deepEqual(read('Fitting\t80'), [{ description: 'Fitting', unitPrice: 8000 }]);
  assert.deepEqual(read('Fitting\t2\th\t80\t10%\t19'), [
    { description: 'Fitting', qty: 2, unit: 'h', unitPrice: 8000, discount: 10, taxRate: 19 },
  ]);
});
