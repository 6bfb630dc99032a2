import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '#domain/money.js';
import { verify } from '#server/verify/verify.js';
import { filesOfZip, rowsOfCsv } from './support/files.js';
import { addClient, addIssued, creditNote, line, pay, reread, send } from './support/records.js';
import { startServer } from './support/server.js';
import { rebuildCashBasis } from './support/upgrades.js';

const server = await startServer({ now: '2027-06-15T10:00:00Z' });
const { database } = server.app.services;
const MARCH = { issueDate: '2027-03-10' };
const month = (number) => `from=2027-0${number}-01&to=2027-0${number}-30`;

const newFirm = (details) => server.newOwner({ currency: 'EUR', ...details });
const taxed = (price, ...taxes) => line(1, price, undefined, { taxIds: taxes.map(({ id }) => id) });
const addTax = (owner, name, rate, rest) => owner.post('/tax-rates', { name, rate, ...rest });
const onCash = (owner, period = '') => owner.get(`/reports/tax?basis=cash&${period}`);
const cellsOf = (rows, ...names) => rows.map((row) => names.map((name) => row[name]));
const cashIn = async (owner, period) => cellsOf([await onCash(owner, period)], 'sales', 'salesTax')[0];
const behind = async (owner, filters) => (await owner.get(`/reports/documents?${filters}`)).items;

async function assertBasesAgree(owner) {
  assert.deepEqual((await onCash(owner)).rows, (await owner.get('/reports/tax')).rows);
}

test('a payment counts on its own date, and a reversed one not at all', async () => {
  const owner = await newFirm();
  const invoice = await addIssued(owner, [line(1, 100_000, 20)], MARCH);
  const payment = await pay(owner, invoice, 30_000, { date: '2027-04-02' });
  await pay(owner, invoice, 1001, { date: '2027-05-02' });
  assert.deepEqual(
    [await cashIn(owner, month(3)), await cashIn(owner, month(4))],
    [
      [0, 0],
      [25_000, 5000],
    ],
  );
  assert.equal((await owner.get(`/reports/tax?${month(3)}`)).due, 20_000);
  const inApril = `basis=cash&booked=sales&ofTax=true&${month(4)}`;
  assert.deepEqual(cellsOf(await behind(owner, inApril), 'id', 'amount'), [[invoice.id, 5000]]);

  await owner.post(`/payments/${payment.id}/reverse`);
  assert.deepEqual([(await onCash(owner, month(4))).rows, await behind(owner, inApril)], [[], []]);
  assert.deepEqual(await cashIn(owner, month(5)), [834, 167]);
  await owner.refused(400, 'GET', '/reports/tax?basis=accrual');
});

test('instalments each add up to their money, and together to every tax of the invoice', async () => {
  const owner = await newFirm();
  const [gst, qst] = [await addTax(owner, 'GST', 5), await addTax(owner, 'QST', 9.975)];
  const invoice = await addIssued(owner, [taxed(1010, gst, qst), line(1, 333, 19), line(1, -100, 7)], MARCH);
  for (const [number, amount] of [
    [3, 1],
    [4, 487],
    [5, 500],
    [6, invoice.total - 988],
  ]) {
    await pay(owner, invoice, amount, { date: `2027-0${number}-11` });
    const { sales, salesTax, rows } = await onCash(owner, month(number));
    assert.equal(sales + salesTax, amount);
    for (const row of rows) {
      const documents = await behind(owner, `basis=cash&booked=sales&taxKey=${row.taxKey}&${month(number)}`);
      assert.equal(sumOf(documents, 'amount'), row.sales);
    }
  }
  await assertBasesAgree(owner);

  const files = filesOfZip(await owner.get(`/exports/period.zip?pdfs=false&basis=cash&to=2027-04-30`));
  assert.deepEqual(
    cellsOf(rowsOfCsv(files['Sales.csv']), 'Tax name', 'Taxed amount', 'Before tax', 'Tax').filter(([name]) => name),
    [
      ['GST', '10.10', '10.10', '0.51'],
      ['QST', '10.10', '0.00', '1.01'],
    ],
  );
  const cents = (file, column) => rowsOfCsv(files[file]).map((row) => ({ amount: Math.round(row[column] * 100) }));
  assert.equal(sumOf(cents('Tax on payments.csv', 'Total'), 'amount'), 488);
  assert.equal(
    sumOf(cents('Tax on payments.csv', 'Tax'), 'amount'),
    cents('Tax by rate (cash basis).csv', 'Tax due').at(-1).amount,
  );
});

test('what is credited before it is paid, or written off, never counts', async () => {
  const owner = await newFirm();
  const invoice = await addIssued(owner, [line(5, 1200, 20)], MARCH);
  await pay(owner, invoice, 1200, { date: '2027-04-02' });
  await creditNote(owner, invoice, 2);
  await owner.post(`/documents/${invoice.id}/write-off`, { reason: 'Gone away' });
  assert.deepEqual([await cashIn(owner), (await onCash(owner, month(6))).rows], [[1000, 200], []]);
});

test('a credit note on a paid invoice counts once, and its credit as a payment where it is applied', async () => {
  const owner = await newFirm();
  const invoice = await addIssued(owner, [line(2, 1000, 20)], MARCH);
  await pay(owner, invoice, 2400, { date: '2027-04-02' });
  await creditNote(owner, invoice, 1);
  const next = await addIssued(owner, [line(1, 1000, 7)], { partyId: invoice.partyId });
  await owner.post(`/documents/${next.id}/apply-credit`, {});
  assert.deepEqual(await cashIn(owner, month(4)), [2000, 400]);
  assert.deepEqual(cellsOf((await onCash(owner, month(6))).rows, 'sales', 'salesTax'), [
    [1000, 70],
    [-1000, -200],
  ]);
  await assertBasesAgree(owner);
});

test('a credit note with no invoice cancels out against the invoice that it is applied to', async () => {
  const owner = await newFirm();
  const invoice = await addIssued(owner, [line(1, 1000, 20)], MARCH);
  const issueNote = () => addIssued(owner, [line(1, 100, 20)], { type: 'salesReturn', partyId: invoice.partyId });
  await owner.post(`/documents/${(await issueNote()).id}/void`);
  await issueNote();
  await owner.post(`/documents/${invoice.id}/apply-credit`, {});
  assert.deepEqual(await cashIn(owner), [0, 0]);
  await pay(owner, invoice, 1080);
  await assertBasesAgree(owner);
});

test('after any mix of payments, refunds, reversals and returns, a settled invoice counts as it was invoiced', async () => {
  const owner = await newFirm();
  const taxes = [await addTax(owner, 'GST', 5), await addTax(owner, 'QST', 9.975)];
  let seed = 7;
  const upTo = (most) => 1 + ((seed = (seed * 48_271) % 2_147_483_647) % most);
  for (let round = 0; round < 8; round += 1) {
    const lines = [{ ...taxed(upTo(999), ...taxes), qty: 9 }, line(3, upTo(999), 19), line(1, upTo(99))];
    const invoice = await addIssued(owner, lines);
    for (let step = 0; step < 6; step += 1) {
      const { balance } = await reread(owner, invoice);
      const payment = balance > 0 && (await pay(owner, invoice, upTo(balance)));
      if (upTo(2) === 1) await creditNote(owner, invoice, 1);
      const undoing = payment && upTo(3);
      if (undoing === 1) await owner.post(`/payments/${payment.id}/reverse`);
      if (undoing === 2)
        await owner.post(`/payments/${payment.id}/refunds`, { amount: upTo(payment.amount), method: 'bank' });
    }
    const { balance } = await reread(owner, invoice);
    if (balance) await pay(owner, invoice, balance);
    await assertBasesAgree(owner);
  }
});

test('a refund counts on its own date', async () => {
  const owner = await newFirm();
  const payment = await pay(owner, await addIssued(owner, [line(1, 1000, 20)], MARCH), 1200, { date: '2027-04-02' });
  await owner.post(`/payments/${payment.id}/refunds`, { amount: 600, method: 'bank', date: '2027-05-02' });
  assert.deepEqual(
    [await cashIn(owner, month(4)), await cashIn(owner, month(5))],
    [
      [1000, 200],
      [-500, -100],
    ],
  );
});

test('money paid for a line that is then returned pays for the rest, until the return is void', async () => {
  const owner = await newFirm();
  const invoice = await addIssued(owner, [line(1, 100, 20), line(1, 100, 0)], MARCH);
  await pay(owner, invoice, 110, { date: '2027-04-02' });
  const { id } = await creditNote(owner, invoice, 1);
  await assertBasesAgree(owner);
  assert.deepEqual(await cashIn(owner, month(4)), [100, 10]);
  await owner.post(`/documents/${id}/void`);
  assert.deepEqual((await onCash(owner, month(6))).rows, []);
});

test('US sales tax on purchases lowers nothing that is due, on either basis', async () => {
  const owner = await newFirm({ currency: 'USD' });
  const bill = await addIssued(owner, [line(1, 50_000, 8)], { type: 'purchaseInvoice' });
  for (const invoice of [bill, await addIssued(owner, [line(1, 280_000, 8)])]) await pay(owner, invoice, invoice.total);
  const { due, purchasesTax, expensedTax, rows } = await onCash(owner);
  assert.deepEqual([due, purchasesTax, expensedTax], [22_400, 0, 4000]);
  await assertBasesAgree(owner);
  for (const filter of ['basis=cash', 'basis=invoice', `taxKey=${rows[0].taxKey}`]) {
    assert.equal(sumOf(await behind(owner, `booked=purchases&ofExpensedTax=true&${filter}`), 'amount'), 4000);
  }
  assert.equal(rowsOfCsv(await owner.get('/reports/tax.csv')).at(-1)['Tax not recoverable'], '40.00');
});

test('two taxes at 0% are two rows, and sales to other EU members are listed by VAT ID', async () => {
  const owner = await newFirm({ country: 'DE' });
  const zero = (category) => addTax(owner, `Our ${category}`, 0, { category, reason: 'By law' });
  const [reverse, exported, goods] = [await zero('reverseCharge'), await zero('export'), await zero('intraEu')];
  const sell = async (client, ...lines) =>
    addIssued(owner, lines, { partyId: (await addClient(owner, client)).id, ...MARCH });
  const french = await sell({ name: 'Atelier', vatId: 'FR40303265045' }, taxed(1000, reverse), taxed(700, goods));
  await send(
    owner,
    await owner.post(`/documents/${french.id}/return`, { lines: [{ lineId: french.lines[0].id, amount: 100 }] }),
  );
  await sell({ name: 'Bau', vatId: 'DE136695976' }, taxed(20, reverse));
  await sell({ name: 'Overseas', country: 'US' }, taxed(30, reverse), taxed(500, exported));
  await owner.patch(`/clients/${french.partyId}`, { vatId: 'FR83404833048' });

  const rows = rowsOfCsv(await owner.get('/reports/tax.csv')).slice(0, -1);
  assert.deepEqual(cellsOf(rows, 'Tax', 'Sales before tax'), [
    ['Our reverseCharge', '9.50'],
    ['Our export', '5.00'],
    ['Our intraEu', '7.00'],
  ]);
  const listed = await owner.get('/reports/eu-sales');
  assert.deepEqual(cellsOf(listed.rows, 'vatId', 'category', 'amount'), [
    ['FR40303265045', 'reverseCharge', 900],
    ['FR40303265045', 'intraEu', 700],
  ]);
  for (const { partyId, vatId, category, amount } of listed.rows) {
    assert.equal(
      sumOf(await behind(owner, `partyId=${partyId}&vatId=${vatId}&euCategory=${category}`), 'amount'),
      amount,
    );
  }
  const files = filesOfZip(await owner.get(`/exports/period.zip?pdfs=false&${month(3)}`));
  assert.equal(rowsOfCsv(files['EU sales.csv']).at(-1)['Sales before tax'], '17.00');
});

test('the upgrade shares out the payments that are already stored', async () => {
  const stored = () => server.db.selectFrom('cashShares').selectAll().orderBy('entryId').orderBy('taxRate').execute();
  const before = await stored();
  assert.ok(before.length > 20);
  await database.transaction('migrations', (db) => rebuildCashBasis(db, database.dialect));
  assert.deepEqual([await stored(), await verify(database)], [before, []]);
});
