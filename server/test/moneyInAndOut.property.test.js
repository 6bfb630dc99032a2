import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumOf } from '#domain/money.js';
import { verify } from '#server/verify/verify.js';
import { addClient, line } from './support/records.js';
import { startServer } from './support/server.js';

const TODAY = '2027-06-15';
const server = await startServer({ now: `${TODAY}T12:00:00Z` });

// Each step is tried on the server. When it goes through, it also changes the plain sums in `firm`.
// `owed` is what the client owes less their credit, and `movements` counts what the bank saw of receipts.
const receiving = (options) => async (firm, amount) => {
  const receipt = await firm.post('/receipts', { partyId: firm.partyId, amount, method: 'cheque', ...options });
  if (!receipt) return false;
  firm.receipts.push(receipt);
  return firm.add({ bank: amount, owed: -amount, movements: 1 });
};

const STEPS = {
  async invoice(firm, total) {
    const sale = { type: 'salesInvoice', partyId: firm.partyId, lines: [line(1, total)] };
    firm.invoices.push(await firm.post('/documents', { ...sale, send: { applyCredit: total % 2 === 0 } }));
    return firm.add({ owed: total, revenue: total });
  },
  receipt: receiving({}),
  keepRest: receiving({ keepRest: true }),
  advance: receiving({ inAdvance: true }),
  async reverse(firm, _amount, anyOf) {
    const receipt = anyOf(firm.receipts);
    if (!receipt || !(await firm.post(`/payments/${anyOf(receipt.payments).id}/reverse`))) return false;
    return firm.add({ bank: -receipt.amount, owed: receipt.amount, movements: 1 });
  },
  async refund(firm, _amount, anyOf) {
    const receipt = anyOf(firm.receipts);
    const refund = receipt && (await firm.post(`/payments/${anyOf(receipt.payments).id}/refunds`));
    return refund && firm.add({ bank: -refund.amount, owed: refund.amount });
  },
  async refundCredit(firm, amount) {
    const refund = await firm.post(`/clients/${firm.partyId}/credit/refunds`, { amount, method: 'bank' });
    return refund && firm.add({ bank: -amount, owed: amount });
  },
  async creditNote(firm, _amount, anyOf) {
    const invoice = anyOf(firm.invoices);
    const note = invoice && (await firm.post(`/documents/${invoice.id}/return`, { send: {} }));
    return note && firm.add({ owed: -note.total, revenue: -note.total });
  },
  async expense(firm, fifth, anyOf) {
    const [net, total, categoryId] = [5 * fifth, 6 * fifth, anyOf([null, 'fuel', 'rent'])];
    const { id } = await firm.post('/expenses', { total, taxRate: 20, date: TODAY, description: 'Parts', categoryId });
    firm.spent.push({ id, net, total });
    return firm.add({ bank: -total, expenses: net });
  },
  async voidExpense(firm, _amount, anyOf) {
    const expense = anyOf(firm.spent);
    const voided = expense && (await firm.post(`/expenses/${expense.id}/void`));
    return voided && firm.add({ bank: expense.total, expenses: -expense.net });
  },
  async otherMoney(firm, amount, anyOf) {
    const kind = anyOf(['drawings', 'loanReceived']);
    await firm.post('/other-money', { kind, amount, date: TODAY });
    return firm.add({ bank: kind === 'drawings' ? -amount : amount });
  },
};

async function newFirm() {
  const owner = await server.newOwner({ currency: 'EUR' });
  const { id: bankAccountId } = await owner.post('/bank-accounts', { name: 'Current' });
  const sums = { bank: 0, owed: 0, revenue: 0, expenses: 0, movements: 0 };
  return {
    ...{ owner, bankAccountId, sums, partyId: (await addClient(owner)).id, invoices: [], receipts: [], spent: [] },
    add: (changes) => Object.entries(changes).map(([name, change]) => (sums[name] += change)),
    async post(path, input) {
      const { status, body } = await owner.call('POST', path, { ...input, bankAccountId });
      assert.ok(status < 300 || status === 409, `${path}: ${JSON.stringify(body)}`);
      return status < 300 && body;
    },
  };
}

async function assertBooks({ owner, partyId, bankAccountId, sums }) {
  const { balance, credit } = await owner.get(`/clients/${partyId}`);
  const { revenue, expenses } = await owner.get('/reports/profit');
  const { items } = await owner.get(`/bank-accounts/${bankAccountId}/movements?limit=200`);
  const movements = items.filter(({ kind, name }) => kind === 'payment' && name === 'Harbour Tools').length;
  const bank = (await owner.get(`/bank-accounts/${bankAccountId}`)).balance;
  assert.deepEqual({ bank, owed: balance - credit, revenue, expenses, movements }, sums);
  assert.equal(sumOf(items, 'amount'), bank);
  assert.equal((await owner.get(`/reports/statement?partyId=${partyId}`)).rows.at(-1)?.balance ?? 0, sums.owed);
  assert.equal((await owner.get('/reports/profit?basis=cash')).expenses, sums.expenses);
}

test('any sequence of receipts, expenses and their undoing leaves the figures as plain sums have them', async () => {
  const done = new Set();
  const anyStep = fc.tuple(
    fc.constantFrom('invoice', ...Object.keys(STEPS)),
    fc.integer({ min: 1, max: 900 }),
    fc.nat(),
  );
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 35, maxLength: 45 }), async (steps) => {
    const firm = await newFirm();
    for (const [name, amount, pick] of steps)
      if (await STEPS[name](firm, amount, (list) => list[pick % list.length])) done.add(name);
    await assertBooks(firm);
  });
  await fc.assert(property, { seed: 1515, numRuns: Number(process.env.PROPERTY_RUNS ?? 6), endOnFailure: true });
  assert.deepEqual([...done].sort(), Object.keys(STEPS).sort(), 'every step succeeded at least once');
  assert.deepEqual(await verify(server.app.services.database), []);
});
