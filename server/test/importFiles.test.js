import assert from 'node:assert/strict';
import { test } from 'node:test';
import { workbookOf } from './support/imports.js';
import { assertReads, read } from './support/reading.js';

const column = (kind, headings, rowOf, field) => async (cells, options) => {
  const { values, errors, questions } = await read(kind, [headings, ...cells.map(rowOf)], options);
  return [...values.map((it) => it[field]), ...errors.map(() => 'bad'), ...questions.map(({ name }) => name)];
};
const prices = column('items', 'Name;Price', (cell, n) => `Part ${n};${cell}`, 'price');
const dates = column('invoices', 'No;Client;Date;Total', (cell, n) => `${n};Ada;${cell};1`, 'issueDate');

test('a price that includes tax is kept exactly and marked, so that an invoice does not add it twice', async () => {
  const gross = ['Artikel;Preis (brutto);MwSt.', 'A;11,90;19 %', 'B;9,99;7 %', 'C;5,00;'];
  await assertReads(
    'items',
    gross,
    [1190, 999, 500].map((price) => ({ price, pricesIncludeTax: true })),
  );
  await assertReads('items', ['Artikel;Preis Großhandel;MwSt.', 'A;11,90;19'], [{ price: 1190 }]);
});

test('titles, empty rows, repeated headings and totals are passed over, and rows keep their numbers', async () => {
  const file = [
    'Preisliste',
    'Stand: Januar, 2027',
    '',
    'Artikel;Preis',
    'A;1,5',
    ';',
    'Artikel;Preis',
    'B;x',
    'C;2,25',
    'Summe;3,75',
  ];
  const { values, errors } = await read('items', file);
  assert.deepEqual(
    values.map(({ price }) => price),
    [150, 225],
  );
  assert.deepEqual(errors, [{ row: 8, message: 'Preis: “x” is not a number.' }]);
  assert.match((await read('items', ['Name,Price', 'A,1,50'])).errors[0].message, /more cells/);
});

test('a column’s values decide its decimal mark, and we ask where they cannot', async () => {
  assert.deepEqual(await prices(['1.234', '14,90 $', '1 200,-', 'USD 3']), [123400, 1490, 120000, 300]);
  assert.deepEqual(
    await prices(['$1,234', '0.5', "1'000.10", '1,00,000', '1E+3']),
    [123400, 50, 100010, 10000000, 100000],
  );
  assert.deepEqual(await prices(['19.989999999999998', '1.250', '19.9899997711182']), [1999, 125, 1999]);
  assert.deepEqual(await prices(['1.250', '7']), [700, 'bad', 'decimalMark']);
  assert.deepEqual(await prices(['1.250'], { decimalMark: 'comma' }), [125000]);
  assert.deepEqual(await prices(['1.250'], { decimalMark: 'point' }), [125]);
  assert.deepEqual(await prices(['$5', '£5', '0.125', '-1', '(2)', '1 0', '5-7', '7%']), [
    500,
    ...Array(7).fill('bad'),
  ]);
});

test('a column’s dates decide its order, and we ask where they cannot', async () => {
  assert.deepEqual(await dates(['03/04/2027', '13/04/27']), ['2027-04-03', '2027-04-13']);
  assert.deepEqual(await dates(['03/04/2027', '4/13/2027 2:30 PM']), ['2027-03-04', '2027-04-13']);
  assert.deepEqual(await dates(['03/04/2027']), ['bad', 'dateOrder']);
  assert.deepEqual(await dates(['03/04/2027'], { dateOrder: 'monthFirst' }), ['2027-03-04']);
  assert.deepEqual(await dates(['30/02/2027', 'soon']), ['bad', 'bad']);
  const spellings = [
    '03.04.2027',
    '2027-04-03T23:30:00Z',
    '20270403',
    '46480',
    'April 3rd, 2027',
    '03-Apr-27',
    '3 de abril de 2027',
    'sam. 3 avr. 2027',
  ];
  assert.deepEqual(await dates(spellings), Array(spellings.length).fill('2027-04-03'));
});

test('a workbook’s best sheet is read, with its dates, percentages and float noise', async () => {
  const workbook = workbookOf({
    Notes: [['Read me']],
    Parts: [['Parts'], [], [null, 'SKU', 'Name', 'Price', 'VAT'], [null, 1001, 'Größe & Söhne', 0.1 + 0.2, 0.19]],
    Owed: [
      ['Number', 'Client', 'Date', 'Total'],
      [7, 'Ada', new Date('2027-04-03'), 1.234],
    ],
  });
  await assertReads('items', workbook, [{ sku: '1001', name: 'Größe & Söhne', price: 30, taxRate: 19 }]);
  await assertReads('invoices', workbook, [{ number: '7', issueDate: '2027-04-03', balance: 123 }]);
  assert.equal((await read('items', workbook)).headerRow, 3);
  const failed = await read(
    'items',
    workbookOf({
      Sheet: [
        ['Name', 'Price'],
        ['Valve', '#DIV/0!'],
      ],
    }),
  );
  assert.deepEqual(failed.errors, [{ row: 2, message: 'Price: “#DIV/0!” is not a number.' }]);
  assert.deepEqual((await read('items', workbook, { sheet: 'Notes' })).missing, ['Name']);
});

test('an address stays whole under mixed headings, and odd cells are read or named', async () => {
  const headings = 'Name,Billing Address Line 1,Billing Address City,Billing Code,Shipping City,Terms,Last contact';
  const expected = { name: 'Sample Ltd', address: 'Weg 1', postcode: '10115', city: 'Berlin', paymentTerms: 30 };
  await assertReads('clients', [headings, '-----', '"Sample\nLtd",Weg 1,Berlin,10115,Bonn,30.0,May'], [expected]);
  await assertReads('clients', ['Proveedor', 'Ada'], [{ kind: 'supplier' }]);
  await assertReads('items', ['Name,Price', 'Total 10W-40,１２', 'Oil,1'], [{ price: 1200 }, { price: 100 }]);
  assert.deepEqual(await prices(['#N/A', 'NaN', '']), [0, 'bad', 'bad']);
  const ticked = ['No,Client,Date,Total,Paid,Status', '1,Ada,2027-01-01,5,0,1', '2,Ada,2027-01-01,5,1,2'];
  await assertReads('invoices', ticked, [{ number: '1', balance: 500 }]);
});

test('a file without headings keeps its first row', async () => {
  const file = ['Ada,Firma,a@example.com', 'Bob,Firma,b@example.com'];
  assert.deepEqual((await read('clients', file)).missing, ['Name']);
  await assertReads('clients', file, [{ name: 'Ada' }, { name: 'Bob' }], { columns: 'name,,email' });
  await assertReads('items', ['Valve;2,50', 'Pump;3'], [{ price: 250 }, { price: 300 }], { columns: 'name,price' });
});
