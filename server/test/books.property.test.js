import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '#domain/dates.js';
import { verify } from '#server/verify/verify.js';
import { actions, balanceOf, figuresOf, newInvoice, paidOf, statusOf, totalOf } from './support/booksModel.js';
import { addClient, addProduct, reread, stockOf } from './support/records.js';
import { startServer } from './support/server.js';

const TODAY = '2027-06-15';
const BAND_OF_AGE = { 0: 'current', 1: 'days1to30', 60: 'days31to60', 61: 'days61to90', 200: 'over90' };
const KINDS = ['product', 'product', 'service'];
const server = await startServer({ now: `${TODAY}T12:00:00Z` });

const whole = (min, max) => fc.integer({ min, max });
const anyLine = fc.record({
  item: fc.constantFrom(0, 1, 2, null),
  qty: whole(1, 6),
  unitPrice: whole(0, 5000),
  discount: fc.constantFrom(0, 0, 15, 33),
  taxRate: fc.constantFrom(0, 7, 19),
});
const anyStep = fc.record({
  name: fc.constantFrom(
    ...'save edit send send pay pay pay reverse giveBack giveBack giveBack voidReturn writeOff undoWriteOff cancel'.split(
      ' ',
    ),
  ),
  target: fc.nat(),
  type: fc.constantFrom('salesInvoice', 'salesInvoice', 'purchaseInvoice'),
  party: whole(0, 1),
  age: fc.constantFrom(...Object.keys(BAND_OF_AGE).map(Number)),
  lines: fc.array(anyLine, { minLength: 1, maxLength: 3 }),
  share: fc.constantFrom(0.3, 0.5, 1, 1, 1.1),
  qty: whole(1, 3),
});

const linesFor = ({ items }, lines) =>
  lines.map((line) => ({ ...line, description: 'Work', itemId: items[line.item]?.id }));

async function saveNew(firm, { type, party, age, lines }) {
  const [partyId, date] = [firm.parties[party].id, addDays(TODAY, -age)];
  const { id } = await firm.owner.post('/documents', {
    type,
    partyId,
    issueDate: date,
    dueDate: date,
    lines: linesFor(firm, lines),
  });
  firm.invoices.push(newInvoice({ id, type, partyId, age, lines }));
}

// Each answers the server's reply to one step, or nothing when the step has nothing to act on.
function callsOn(firm, invoice, details) {
  const post = (path, body) => firm.owner.call('POST', path, body);
  const act = (action, body) => post(`/documents/${invoice.id}/${action}`, body);
  return {
    edit: () => firm.owner.call('PATCH', `/documents/${invoice.id}`, { lines: linesFor(firm, details.lines) }),
    send: () => act('send'),
    pay: () => act('payments', { amount: details.amount, method: 'cash' }),
    reverse: () => invoice.payments.length && post(`/payments/${invoice.payments.at(-1).id}/reverse`),
    async giveBack() {
      const { lines } = await reread(firm.owner, invoice);
      const draft = await act('return', { lines: [{ lineId: lines[details.index].id, qty: details.qty }] });
      return draft.status === 201 ? post(`/documents/${draft.body.id}/send`) : draft;
    },
    voidReturn: () => invoice.returns.length && post(`/documents/${invoice.returns.at(-1).id}/void`),
    writeOff: () => act('write-off', { reason: 'Lost' }),
    undoWriteOff: () => act('undo-write-off'),
    cancel: () => act('void'),
  };
}

async function takeStep(firm, step, outcomes) {
  if (step.name === 'save' || firm.invoices.length === 0) return saveNew(firm, step);
  const invoice = firm.invoices.slice(-2)[step.target % Math.min(2, firm.invoices.length)];
  const details = {
    ...step,
    index: step.target % invoice.lines.length,
    amount: Math.max(1, Math.ceil(balanceOf(invoice) * step.share)),
  };
  const answer = await callsOn(firm, invoice, details)[step.name]();
  if (!answer) return undefined;
  const isAllowed = Boolean(actions[step.name](invoice, details));
  assert.equal(answer.status < 300 || answer.status, isAllowed || 409, `${step.name}: ${JSON.stringify(answer.body)}`);
  const made = isAllowed && { pay: invoice.payments, giveBack: invoice.returns }[step.name];
  if (made) made.at(-1).id = answer.body.id;
  if (isAllowed) outcomes.add(step.name);

  const { status, total, paidAmount, balance } = await reread(firm.owner, invoice);
  return assert.deepEqual(
    [status, total, paidAmount, balance],
    [statusOf, totalOf, paidOf, balanceOf].map((of) => of(invoice)),
  );
}

async function assertSide({ owner, parties }, invoices, { side, ageing, net, columns }) {
  const bands = await owner.get(`/reports/${ageing}`);
  for (const [age, band] of Object.entries(BAND_OF_AGE)) {
    assert.equal(bands[band], figuresOf(invoices.filter((it) => it.age === Number(age))).owed, `${ageing} ${band}`);
  }
  assert.equal((await owner.get(`/reports/${net}?from=2026-01-01&to=${TODAY}`)).total, figuresOf(invoices).net, net);
  for (const { id } of parties) {
    const { owed, credit } = figuresOf(invoices.filter(({ partyId }) => partyId === id));
    const [party, statement] = [
      await owner.get(`/clients/${id}`),
      await owner.get(`/reports/statement?partyId=${id}&side=${side}&limit=2000`),
    ];
    assert.deepEqual([...columns.map((name) => party[name]), statement.closing], [owed, credit, owed - credit]);
    assert.equal(statement.rows.at(-1)?.balance ?? 0, owed - credit, 'its rows add up to the stored balance');
  }
}

async function assertBooks(firm) {
  const { owner, items, invoices } = firm;
  const [sales, purchases] = ['salesInvoice', 'purchaseInvoice'].map((type) =>
    invoices.filter((it) => it.type === type),
  );
  await assertSide(firm, sales, {
    side: 'sales',
    ageing: 'receivables',
    net: 'revenue',
    columns: ['balance', 'credit'],
  });
  await assertSide(firm, purchases, {
    side: 'purchases',
    ageing: 'payables',
    net: 'expenses',
    columns: ['payable', 'supplierCredit'],
  });
  assert.equal((await owner.get(`/reports/collected?from=${TODAY}&to=${TODAY}`)).total, figuresOf(sales).cash);

  // Every return is dated today, whichever month its invoice is from.
  const billedEarlier = figuresOf(sales.filter(({ age }) => age > 14).map((it) => ({ ...it, returns: [] }))).net;
  const { revenueThisMonth, unpaidTotal } = await owner.get('/dashboard');
  assert.deepEqual([revenueThisMonth, unpaidTotal], [figuresOf(sales).net - billedEarlier, figuresOf(sales).owed]);
  for (const [index, item] of items.entries()) {
    assert.equal(
      await stockOf(owner, item),
      item.kind === 'product' ? figuresOf(purchases).units(index) - figuresOf(sales).units(index) : 0,
    );
  }
}

test('any sequence of bookkeeping leaves every figure as a simple model has it', async () => {
  const outcomes = new Set();
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 50, maxLength: 70 }), async (steps) => {
    const owner = await server.newOwner({ currency: 'EUR' });
    await owner.post('/warehouses', { name: 'Main' });
    const parties = [await addClient(owner), await addClient(owner, { name: 'Other' })];
    const firm = {
      owner,
      parties,
      items: await Promise.all(KINDS.map((kind) => addProduct(owner, { kind }))),
      invoices: [],
    };
    for (const step of steps) await takeStep(firm, step, outcomes);
    await assertBooks(firm);
  });
  await fc.assert(property, { seed: 20_270_106, numRuns: Number(process.env.PROPERTY_RUNS ?? 12), endOnFailure: true });
  assert.deepEqual([...outcomes].sort(), Object.keys(actions).sort(), 'every action succeeded at least once');
  assert.deepEqual(await verify(server.app.services.database), []);
});
