import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8 } from 'fflate';
import { workbookOf } from './support/imports.js';
import { assertReads, read } from './support/reading.js';

const balancesOf = async (file, options) => (await read('invoices', file, options)).values.map((it) => it.balance);

test('a tax that is named untaxed is 0, and no other name passes unsaid for the default rate', async () => {
  const untaxed = 'Exempt,Zero rated,No VAT,GST Free,Tax Exempt,Non-taxable,Exento,Exonéré,Steuerfrei'.split(',');
  for (const heading of ['Tax', 'Tax rate', 'Tax class']) {
    const file = [`Name;Price;${heading}`, ...untaxed.map((name, at) => `Part ${at};${at + 1};${name}`)];
    await assertReads('items', file, Array(untaxed.length).fill({ taxRate: 0 }));
  }
  const named = await read('items', ['Name,Price,Tax rate', 'A,1,Standard', 'B,1,T7', 'C,1,Reduced rate']);
  assert.deepEqual(
    named.values.map((it) => it.taxRate),
    [null, null],
  );
  assert.deepEqual(
    [named.notices, named.errors].map((list) => list.map(({ row }) => row)),
    [[3], [4]],
  );
  await assertReads('items', ['Name,Price,VAT rate', 'A,1,0.2', 'B,1,Exempt'], [{ taxRate: 20 }, { taxRate: 0 }]);
  await assertReads('items', ['Name,Price,Taxable', 'A,1,TRUE', 'B,1,FALSE'], [{ taxRate: null }, { taxRate: 0 }]);
});

test('an amount on several rows of an invoice is asked about, unless the file says what it is', async () => {
  const twice = (headings, cells) => [`No,Client,Date,${headings}`, ...Array(2).fill(`1,Ada,2027-01-01,${cells}`)];
  for (const file of [twice('Amount', '50'), twice('Net,Tax amount', '40,10')]) {
    const { values, questions } = await read('invoices', file);
    assert.deepEqual([values, questions.map(({ name }) => name)], [[], ['amountsPer']]);
    assert.deepEqual(await balancesOf(file, { amountsPer: 'line' }), [10000]);
    assert.deepEqual(await balancesOf(file, { amountsPer: 'invoice' }), [5000]);
  }
  assert.deepEqual(await balancesOf(twice('Line total', '50')), [10000]);
  assert.deepEqual(await balancesOf(twice('Invoice total', '50')), [5000]);
  assert.deepEqual(await balancesOf(twice('Total,Balance', '50,30')), [3000]);
});

test('a payment date that has come means paid, and a submitted invoice is open', async () => {
  const rows = ['1,Ada,2027-01-01,1,2027-02-01', '2,Ada,2027-01-01,2,', '3,Ada,2027-01-01,3,2027-09-01'];
  for (const heading of ['Payment date', 'Zahlungsdatum', 'Date de paiement', 'Fecha de pago']) {
    assert.deepEqual(await balancesOf([`No,Client,Date,Total,${heading}`, ...rows]), [200, 300]);
  }
  assert.deepEqual(await balancesOf(['No,Client,Date,Total,Status', '1,Ada,2027-01-01,5,Submitted']), [500]);
});

test('an address that mail cannot reach goes to the notes, and the client is kept', async () => {
  const file = ['Name,Email,Email 2', 'Łukasz,łukasz@example.com,', 'Jo,jo@müller.example,jo@example.com'];
  await assertReads('clients', file, [
    { name: 'Łukasz', email: undefined, notes: 'łukasz@example.com' },
    { email: 'jo@example.com', notes: 'jo@müller.example' },
  ]);
  assert.match((await read('clients', file)).notices[0].message, /goes to the notes/);
});

test('a pager or a fax is never the phone', async () => {
  const google = 'Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value';
  const expected = [{ phone: '555 0101', notes: 'Pager: 555 0100' }];
  await assertReads('clients', [google, 'Ada,Pager,555 0100,Mobile,555 0101'], expected);
  await assertReads('clients', ['Name,Phone numbers', 'Ada,Pager: 555 0100 Mobile: 555 0101'], expected);
  await assertReads(
    'clients',
    [google, 'Ada,Work Fax,555 0100,,'],
    [{ phone: undefined, notes: 'Work Fax: 555 0100' }],
  );
  await assertReads('clients', ['Name,Pager phone,Car phone', 'Ada,555 0100,555 0101'], [{ phone: '555 0101' }]);
});

function workbookEndingIn(xml, sheets) {
  const top = ['Name', 'Ada'].map((it, at) => `<row r="${at + 1}"><c r="A${at + 1}" t="str"><v>${it}</v></c></row>`);
  const sheet = strToU8(`<worksheet><sheetData>${top.join('')}${xml}</sheetData></worksheet>`);
  const numbers = Array.from({ length: sheets }, (_, at) => at + 1);
  const each = (entryOf) => Object.fromEntries(numbers.map(entryOf));
  return workbookOf(
    each((n) => [`Sheet ${n}`, []]),
    each((n) => [`xl/worksheets/sheet${n}.xml`, sheet]),
  );
}

test('a workbook whose few cells lie far apart is refused before it is read', async () => {
  for (const [xml, sheets] of [
    ['<row r="1000000"><c r="Z1000000"><v>1</v></c></row>', 3],
    ['<row r="1000000"><c s="0" r="A1000000"><v>1</v></c></row>', 1],
    ['<row r="1500"><c r="ALL1500"><v>1</v></c></row>', 3],
  ]) {
    await assert.rejects(read('clients', workbookEndingIn(xml, sheets)), { key: 'imports:file.tooManyCells' });
  }
});

test('formatting that reaches a sheet’s last row is passed over', async () => {
  const formatted = '<row r="1048575"><c r="XFD1048575" s="1"/></row><row r="1048576" ht="12"/>';
  await assertReads('clients', workbookEndingIn(formatted, 3), [{ name: 'Ada' }]);
});
