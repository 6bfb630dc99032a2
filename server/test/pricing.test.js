import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumOf } from '#domain/money.js';
import { taxesOf } from '#domain/pricing/index.js';
import { verify } from '#server/verify/verify.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { act } from './support/proposals.js';
import { addClient, addDraft, addIssued, addProduct, line, reread, send, stockOf } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const owner = await server.newOwner();

const addTax = (caller, name, rate, rest) => caller.post('/tax-rates', { name, rate, ...rest });
const [gst, qst] = [await addTax(owner, 'GST', 5), await addTax(owner, 'QST', 9.975)];
const taxed = (qty, unitPrice, taxes, rest) => line(qty, unitPrice, 0, { taxIds: taxes.map(({ id }) => id), ...rest });
const figures = ({ subtotal, taxTotal, total }) => [subtotal, taxTotal, total];
const figuresOf = async (lines, details) => figures(await addDraft(owner, lines, details));
const namedAmounts = ({ taxes }) => taxes.map(({ name, amount }) => [name, amount]);
const heading = { kind: 'heading', description: 'Kitchen' };

test('prices with tax, small prices and a discount on the whole', async () => {
  assert.deepEqual(await figuresOf([line(1, 999, 20)], { pricesIncludeTax: true }), [832, 167, 999]);
  assert.deepEqual(await figuresOf([line(100, 999, 10)], { pricesIncludeTax: true }), [90818, 9082, 99900]);
  assert.deepEqual(await figuresOf([line(12_000, 3450, 0, { per: 1000 })]), [41400, 0, 41400]);
  const lines = [heading, line(1, 100_000, 8), line(1, 52_500, 0)];
  for (const discount of [{ discountPercent: 10 }, { discountAmount: 15_250 }]) {
    assert.deepEqual(await figuresOf(lines, discount), [137250, 7200, 144450]);
  }
});

test('a document keeps the rounding that it was made with', async () => {
  const firm = await server.newOwner();
  const lines = Array(10).fill(line(1, 250, 19));
  const byLine = await addDraft(firm, lines);
  await firm.patch('/workspace', { taxRounding: 'total' });
  assert.equal((await addDraft(firm, lines)).taxTotal, 475);
  assert.equal((await firm.patch(`/documents/${byLine.id}`, { lines })).taxTotal, 480);
});

test('two taxes on a line are answered and printed by name, and an issued invoice keeps its copies', async () => {
  const levy = await addTax(owner, 'GST', 5);
  const invoice = await addIssued(owner, [taxed(1, 1010, [levy, qst])]);
  await owner.patch(`/tax-rates/${levy.id}`, { name: 'Other', rate: 7 });
  await owner.remove(`/tax-rates/${levy.id}`);
  const shown = await reread(owner, invoice);
  assert.deepEqual(namedAmounts(shown), [
    ['GST', 51],
    ['QST', 101],
  ]);
  assert.deepEqual([shown.total, shown.lines[0].taxRate], [1162, 14.975]);
  if (!NO_PDF_READER)
    assert.match(textOf(await owner.get(`/documents/${invoice.id}/pdf`)), /GST 5% on.*QST 9.975% on/s);
});

test('a line takes its own taxes, then its client’s, its item’s and the defaults', async () => {
  const firm = await server.newOwner();
  const [state, city, reduced] = [
    await addTax(firm, 'State', 6),
    await addTax(firm, 'City', 2),
    await addTax(firm, 'Food', 1),
  ];
  const exempt = await addTax(firm, 'Exempt', 0, { category: 'exempt' });
  await firm.put('/default-taxes', { taxIds: [state.id, city.id] });
  const item = await addProduct(firm, { taxIds: [reduced.id] });
  const plain = { description: 'Work', qty: 1, unitPrice: 1000 };
  const lines = [plain, { ...plain, itemId: item.id }, line(1, 1000, 3), { ...plain, taxIds: [] }];
  const ratesFor = async (client) =>
    (await addDraft(firm, lines, { partyId: client.id })).lines.map((it) => it.taxRate);
  assert.deepEqual(await ratesFor(await addClient(firm)), [8, 1, 3, 0]);
  assert.deepEqual(await ratesFor(await addClient(firm, { taxIds: [exempt.id] })), [0, 0, 3, 0]);
  await firm.refused(409, 'DELETE', `/tax-rates/${exempt.id}`);
  await firm.refused(404, 'POST', '/clients', { name: 'Stranger', taxIds: [gst.id] });
});

test('sales tax paid is an expense, and VAT paid is deducted', async () => {
  for (const [country, due, expenses] of [
    [null, 22_400, 54_000],
    ['US', 22_400, 54_000],
    ['EC', 18_400, 50_000],
  ]) {
    const firm = await server.newOwner();
    await firm.patch('/workspace', { country });
    await addIssued(firm, [line(1, 280_000, 8)]);
    await addIssued(firm, [line(1, 50_000, 8)], { type: 'purchaseInvoice' });
    assert.deepEqual(
      [(await firm.get('/reports/tax')).due, (await firm.get('/reports/expenses')).total],
      [due, expenses],
    );
    assert.equal((await firm.get('/reports/documents?booked=purchases')).items[0].amount, expenses);
  }
});

test('correcting a bill applies the country that was set since', async () => {
  const firm = await server.newOwner();
  const bill = await addIssued(firm, [line(1, 1000, 12)], { type: 'purchaseInvoice' });
  await firm.patch('/workspace', { country: 'EC' });
  assert.deepEqual([(await reread(firm, bill)).taxExpense, (await act(firm, bill, 'correct')).taxExpense], [120, 0]);
});

test('the tax report has a row for each tax, which opens its documents, and counts a sale once', async () => {
  const firm = await server.newOwner();
  const reverse = await addTax(firm, 'Reverse charge', 0, {
    category: 'reverseCharge',
    reason: 'The buyer owes the VAT',
  });
  const abroad = await addTax(firm, 'Export', 0, { category: 'export' });
  const first = await addIssued(firm, [taxed(1, 1000, [reverse])]);
  await addIssued(firm, [taxed(1, 2000, [abroad])]);
  await addIssued(firm, [taxed(1, 4000, [await addTax(firm, 'GST', 5), await addTax(firm, 'PST', 5)])]);
  const { sales, due, rows } = await firm.get('/reports/tax');
  assert.deepEqual([sales, due], [7000, 400]);
  assert.deepEqual(
    rows.map((row) => `${row.name} ${row.sales}`),
    ['Reverse charge 1000', 'Export 2000', 'GST 4000', 'PST 4000'],
  );
  const { items } = await firm.get(`/reports/documents?booked=sales&taxKey=${rows[0].taxKey}`);
  assert.deepEqual(
    items.map(({ id, amount }) => [id, amount]),
    [[first.id, 1000]],
  );
  if (!NO_PDF_READER) assert.match(textOf(await firm.get(`/documents/${first.id}/pdf`)), /The buyer owes the VAT/);
});

test('an amount off a line moves no stock, and goods come back only if restocked', async () => {
  const firm = await server.newOwner();
  await firm.post('/warehouses', { name: 'Main' });
  const item = await addProduct(firm);
  const invoice = await addIssued(firm, [line(50, 2000, 20, { itemId: item.id })]);
  const lineId = invoice.lines[0].id;
  const credit = async (body) => send(firm, await act(firm, invoice, 'return', body));
  assert.deepEqual(figures(await credit({ lines: [{ lineId, amount: 10_000 }] })), [10000, 2000, 12000]);
  assert.equal((await credit({ lines: [{ lineId, qty: 10 }], restock: false })).total, 24_000);
  assert.equal(await stockOf(firm, item), -50);
  await firm.refused(409, 'POST', `/documents/${invoice.id}/return`, { lines: [{ lineId, amount: 70_001 }] });
  assert.equal((await credit()).total, 84_000);
  assert.equal(await stockOf(firm, item), -10);
});

test('a line keeps its id across saves, and a changed option prices the saved lines again', async () => {
  const draft = await addDraft(owner, [heading, taxed(1, 1000, [gst])]);
  const path = `/documents/${draft.id}`;
  const saved = await owner.patch(path, { lines: [line(1, 500), ...draft.lines] });
  assert.deepEqual(saved.lines.slice(1), draft.lines);
  assert.equal((await owner.patch(path, { discountPercent: 10 })).total, 1395);
  assert.equal((await owner.patch(path, { discountAmount: 300, pricesIncludeTax: true })).total, 1200);
  assert.equal((await act(owner, draft, 'duplicate')).total, 1200);
});

test('bad input names its field', async () => {
  const body = { type: 'salesInvoice', partyId: (await addClient(owner)).id, lines: [line(1, 100)] };
  for (const [status, field, changes] of [
    [400, 'discountAmount', { discountAmount: 101 }],
    [400, 'discountAmount', { discountAmount: 1, discountPercent: 1 }],
    [400, 'lines', { lines: [heading] }],
    [400, 'lines[0].per', { lines: [line(1, 100, 0, { per: 12 })] }],
    [400, 'lines[0].qty', { lines: [line(undefined, 100)] }],
    [400, 'lines[0].taxIds', { lines: [taxed(1, 100, [gst, gst])] }],
    [404, 'lines[0].taxIds[0]', { lines: [taxed(1, 100, [{ id: 'none' }])] }],
  ]) {
    const { fields } = await owner.refused(status, 'POST', '/documents', { ...body, ...changes });
    assert.deepEqual(Object.keys(fields), [field]);
  }
  await owner.refused(400, 'POST', '/tax-rates', { name: 'Export', rate: 5, category: 'export' });
  await owner.refused(400, 'PATCH', '/workspace', { country: 'UK' });
});

test('a recurring invoice bills with its options, and with its taxes as they then stand', async () => {
  const firm = await server.newOwner();
  const vat = await addTax(firm, 'VAT', 20);
  const { id: partyId } = await addClient(firm);
  const { issueDate: nextDate } = await addDraft(firm, [line(1, 1)], { partyId });
  const lines = [heading, taxed(1, 1000, [vat])];
  const details = { partyId, lines, frequency: 'monthly', nextDate, discountPercent: 10, paused: true };
  const { id, total } = await firm.post('/recurring-invoices', details);
  await firm.patch(`/tax-rates/${vat.id}`, { rate: 21 });
  assert.deepEqual([total, (await firm.get('/recurring-invoices')).items[0].total], [1080, 1089]);
  await firm.patch(`/recurring-invoices/${id}`, { paused: false });
  await server.runJob('billRecurring');
  const [billed] = (await firm.get(`/documents?recurringId=${id}`)).items;
  assert.deepEqual(namedAmounts(await reread(firm, billed)), [['VAT', 189]]);
});

const anyLine = fc
  .tuple(fc.integer({ min: 2, max: 9 }), fc.integer({ min: 300, max: 9999 }), fc.subarray([gst, qst]), fc.boolean())
  .map(([qty, unitPrice, taxes, optional]) => taxed(qty, unitPrice, taxes, { optional }));
const anyOptions = fc
  .tuple(
    fc.boolean(),
    fc.constantFrom('line', 'total'),
    fc.constantFrom({}, { discountPercent: 7.5 }, { discountAmount: 101 }),
  )
  .map(([pricesIncludeTax, taxRounding, discount]) => ({ pricesIncludeTax, taxRounding, ...discount }));
const anyDocument = [fc.array(anyLine, { minLength: 1, maxLength: 4 }), anyOptions];
const taxSums = (documents) =>
  taxesOf(documents.flatMap((it) => it.lines))
    .map(({ key, base, amount }) => [key, base, amount])
    .sort();

test('deposits and the final invoice add up to the accepted proposal, tax by tax', async () => {
  const property = fc.asyncProperty(...anyDocument, async (lines, options) => {
    const offer = await addIssued(owner, [heading, taxed(3, 1013, [gst, qst]), ...lines], {
      type: 'proposal',
      ...options,
    });
    const accepted = await act(owner, offer, 'accept', { lineIds: [offer.lines[2].id] });
    const invoices = [];
    for (const share of [{ percent: 30 }, { amount: 777 }])
      invoices.push(await send(owner, await act(owner, offer, 'deposit', share)));
    const final = await act(owner, offer, 'convert');
    invoices.push(await send(owner, await owner.patch(`/documents/${final.id}`, { lines: final.lines })));
    assert.equal(invoices[1].total, 777);
    assert.equal(sumOf(invoices, 'total'), accepted.total);
    assert.deepEqual(taxSums(invoices), taxSums([accepted]));
  });
  await fc.assert(property, { seed: 300, numRuns: 20 });
});

test('credits and part returns add up to the invoice, tax by tax', async () => {
  const property = fc.asyncProperty(...anyDocument, async (lines, options) => {
    const invoice = await addIssued(owner, lines, options);
    const each = (part) => ({ lines: invoice.lines.map(({ id }) => ({ lineId: id, ...part })) });
    const returns = [];
    for (const body of [each({ amount: 33 }), each({ qty: 1 }), {}])
      returns.push(await send(owner, await act(owner, invoice, 'return', body)));
    assert.deepEqual(taxSums(returns), taxSums([invoice]));
    assert.equal((await reread(owner, invoice)).balance, 0);
  });
  await fc.assert(property, { seed: 301, numRuns: 20 });
});

test('every stored figure follows from its lines', async () => {
  await act(owner, await addIssued(owner, [taxed(1, 1010, [gst, qst])], { type: 'purchaseInvoice' }), 'void');
  assert.deepEqual(await verify(server.app.services.database), []);
});
