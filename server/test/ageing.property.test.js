import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '#domain/dates.js';
import { sumOf } from '#domain/money.js';
import { addClient, addIssued, line, pay, reread, send } from './support/records.js';
import { startServer } from './support/server.js';

const TODAY = '2027-07-15';
const DAYS = [-40, -30, -20, -10, 0, 5].map((days) => addDays(TODAY, days));
const SIDES = { sales: ['salesInvoice', 'receivables'], purchases: ['purchaseInvoice', 'payables'] };
const server = await startServer({ now: `${TODAY}T12:00:00Z` });

// Each answers what it adds to the party's debt, and on which day.
const STEPS = {
  async pay(owner, invoice, { qty, date }) {
    const { id, amount } = await pay(owner, invoice, Math.min(invoice.balance, qty * 70), { date });
    return { paymentId: id, date, amount: -amount };
  },
  async giveBack(owner, { id, lines }, { qty, date }) {
    const draft = await owner.post(`/documents/${id}/return`, {
      lines: [{ lineId: lines[0].id, qty }],
      issueDate: date,
    });
    return { date, amount: -(await send(owner, draft)).total };
  },
  async writeOff(owner, { id, balance }, { date }) {
    await owner.post(`/documents/${id}/write-off`, { reason: 'Lost', date });
    return { date, amount: -balance };
  },
  async refund(owner, _invoice, { date, payment }) {
    const { amount } = await owner.post(`/payments/${payment?.paymentId}/refunds`, { amount: 50, date });
    return { date, amount };
  },
  async reverse(owner, _invoice, { payment }) {
    await owner.post(`/payments/${payment?.paymentId}/reverse`);
    return { date: payment.date, amount: -payment.amount };
  },
  async applyCredit(owner, { id }) {
    await owner.post(`/documents/${id}/apply-credit`);
    return { date: TODAY, amount: 0 };
  },
  async cancel(owner, { id, issueDate, total }) {
    await owner.post(`/documents/${id}/void`);
    return { date: issueDate, amount: -total };
  },
};

const anyDay = fc.constantFrom(...DAYS);
const anyStep = fc.record({
  name: fc.constantFrom('pay', 'pay', 'pay', 'giveBack', ...Object.keys(STEPS)),
  target: fc.nat(1),
  qty: fc.integer({ min: 1, max: 3 }),
  date: anyDay,
});
const anyStory = fc.record({
  side: fc.constantFrom(...Object.keys(SIDES)),
  issueDates: fc.tuple(fc.constant(DAYS[0]), anyDay),
  steps: fc.array(anyStep, { minLength: 8, maxLength: 14 }),
});

// Credit that arises early and is then spent takes more steps in a row than chance often gives.
const stepOf = (name, target, qty, day) => ({ name, target, qty, date: DAYS[day] });
const SPENT_CREDIT = {
  side: 'sales',
  issueDates: [DAYS[0], DAYS[1]],
  steps: [stepOf('pay', 0, 3, 3), stepOf('giveBack', 0, 1, 2), stepOf('applyCredit', 1), stepOf('refund', 0, 1, 4)],
};

test('on any day, ageing after credit and the statement both equal the sum of what is dated up to it', async () => {
  const owner = await server.newOwner();
  const taken = new Set();
  async function play({ side, issueDates, steps }) {
    const [[type, report], { id: partyId }] = [SIDES[side], await addClient(owner, { kind: 'both' })];
    const invoices = [];
    for (const issueDate of issueDates)
      invoices.push(await addIssued(owner, [line(3, 60)], { type, partyId, issueDate }));
    const moves = invoices.map(({ issueDate, total }) => ({ date: issueDate, amount: total }));
    for (const step of steps) {
      const [invoice, payment] = [await reread(owner, invoices[step.target]), moves.findLast((it) => it.paymentId)];
      try {
        moves.push(await STEPS[step.name](owner, invoice, { ...step, payment }));
        taken.add(step.name);
      } catch (error) {
        if (!/\b(400|404|409)\b/.test(error.message)) throw error;
      }
    }
    for (const day of DAYS) {
      const owed = sumOf(
        moves.filter(({ date }) => date <= day),
        'amount',
      );
      const { rows } = await owner.get(`/reports/${report}?asOf=${day}&limit=1000`);
      const { total = 0, credit = 0, net = 0 } = rows.find((row) => row.partyId === partyId) ?? {};
      const { closing } = await owner.get(`/reports/statement?partyId=${partyId}&side=${side}&to=${day}`);
      assert.deepEqual([net, total - credit, closing], [owed, owed, owed], day);
      assert.ok(total >= 0 && credit >= 0, `${day}: ${total} owed, ${credit} credit`);
    }
  }
  await fc.assert(fc.asyncProperty(anyStory, play), { seed: 20270715, numRuns: 20, examples: [[SPENT_CREDIT]] });
  assert.deepEqual([...taken].sort(), Object.keys(STEPS).sort());
});
