import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { verify } from '#server/verify/verify.js';
import { addClient, line } from './support/records.js';
import { startServer } from './support/server.js';

const LOCK = '2026-12-31';
const CLOSED_DAYS = ['2026-11-30', '2026-12-15', LOCK];
const OPEN_DAYS = ['2027-01-01', '2027-01-20'];
const server = await startServer({ now: '2027-01-20T12:00:00Z' });

// Each makes one call. `of(kind)` is the id of some earlier record, and `keep(kind, answer)` remembers a new one.
const ATTEMPTS = {
  async issue({ post, keep, of }, { date, amount, type }) {
    const draft = await post('/documents', {
      type,
      partyId: of('party'),
      issueDate: date,
      lines: [line(4, amount, 19)],
    });
    return keep('invoice', await post(`/documents/${draft.body.id}/send`));
  },
  pay: async ({ post, keep, of }, { date, amount }) =>
    keep(
      'payment',
      await post(`/documents/${of('invoice')}/payments`, {
        amount,
        date,
        method: 'bank',
        bankAccountId: of('account'),
      }),
    ),
  async credit({ post, keep, of }, { date }) {
    const draft = await post(`/documents/${of('invoice')}/return`, { issueDate: date });
    return draft.status === 201 ? keep('return', await post(`/documents/${draft.body.id}/send`)) : draft;
  },
  refund: async ({ post, keep, of }, { date }) =>
    keep('refund', await post(`/payments/${of('payment')}/refunds`, { amount: 10, date })),
  transfer: async ({ post, keep, accounts: [fromAccountId, toAccountId] }, { date, amount }) =>
    keep('transfer', await post('/bank-transfers', { fromAccountId, toAccountId, amount, date })),
  writeOff: async ({ post, keep, of }, { date }) =>
    keep('lost', await post(`/documents/${of('invoice')}/write-off`, { reason: 'Lost', date })),
  void: ({ post, of }) => post(`/documents/${of('invoice')}/void`),
  correct: ({ post, of }) => post(`/documents/${of('invoice')}/correct`),
  voidReturn: ({ post, of }) => post(`/documents/${of('return')}/void`),
  reverse: ({ post, of }) => post(`/payments/${of('payment')}/reverse`),
  reverseRefund: ({ post, of }) => post(`/refunds/${of('refund')}/reverse`),
  undoWriteOff: ({ post, of }, { amount }) =>
    post(`/documents/${of('lost')}/undo-write-off`, { asOfToday: amount % 3 === 0 }),
  applyCredit: ({ post, of }) => post(`/documents/${of('invoice')}/apply-credit`),
  withdrawCredit: ({ post, of }) => post(`/documents/${of('invoice')}/withdraw-credit`),
  refundCredit: ({ post, of }, { date }) =>
    post(`/clients/${of('party')}/credit/refunds`, { amount: 10, method: 'cash', date }),
  refile: ({ call, of, accounts }) => call('PATCH', `/payments/${of('payment')}`, { bankAccountId: accounts[1] }),
  dropTransfer: ({ call, of }) => call('DELETE', `/bank-transfers/${of('transfer')}`),
  opening: ({ call, accounts }, { amount }) =>
    call('PATCH', `/bank-accounts/${accounts[0]}`, { openingBalance: amount }),
};
const BUILDING = 'issue issue issue pay pay pay credit refund transfer writeOff'.split(' ');
const ALWAYS_TODAY = ['applyCredit', 'withdrawCredit'];

const stepsOf = (names, days, length) =>
  fc.array(
    fc.record({
      name: fc.noBias(fc.constantFrom(...names)),
      date: fc.noBias(fc.constantFrom(...days)),
      pick: fc.nat(50),
      amount: fc.integer({ min: 100, max: 900 }),
      type: fc.constantFrom('salesInvoice', 'salesInvoice', 'purchaseInvoice'),
    }),
    { minLength: length, maxLength: length },
  );

function attempt({ owner, ids }, step) {
  const firm = {
    call: owner.call,
    post: (path, body) => owner.call('POST', path, body),
    accounts: ids.account,
    of: (kind) => ids[kind]?.[step.pick % ids[kind].length] ?? ids.party[0],
    keep(kind, answer) {
      if (answer.status < 300) (ids[kind] ??= []).push(answer.body.id);
      return answer;
    },
  };
  return ATTEMPTS[step.name](firm, step);
}

async function closedFigures({ owner, ids }) {
  const period = `from=2026-01-01&to=${LOCK}`;
  const paths = [
    ...['revenue', 'expenses', 'collected', 'tax', 'sales-by-client', 'sales-by-item'].map((it) => `${it}?${period}`),
    ...['receivables', 'payables'].map((it) => `${it}?asOf=${LOCK}`),
    ...['sales', 'purchases'].map((side) => `statement?partyId=${ids.party[0]}&side=${side}&${period}&limit=2000`),
  ];
  const figures = {};
  for (const path of paths) {
    const report = await owner.get(`/reports/${path}`);
    // A statement also carries its party's record as it is today.
    figures[path] = { ...report, party: null };
  }
  for (const id of ids.account) {
    const { items } = await owner.get(`/bank-accounts/${id}/movements?limit=200`);
    figures[id] = items.filter(({ date }) => date <= LOCK);
  }
  figures.opening = (await owner.get(`/bank-accounts/${ids.account[0]}`)).openingBalance;
  return figures;
}

test('whatever is tried after a lock, no figure up to it changes', async () => {
  const [refused, done] = [new Set(), new Set()];
  const before = stepsOf(BUILDING, CLOSED_DAYS, 30);
  const after = stepsOf(Object.keys(ATTEMPTS), [...CLOSED_DAYS.slice(1), ...OPEN_DAYS], 90);
  const property = fc.asyncProperty(before, after, async (history, tries) => {
    const owner = await server.newOwner();
    const account = [];
    for (const name of ['Current', 'Till']) account.push((await owner.post('/bank-accounts', { name })).id);
    const firm = { owner, ids: { account, party: [(await addClient(owner, { kind: 'both' })).id] } };
    await attempt(firm, { name: 'transfer', date: LOCK, amount: 1 });
    for (const step of history) await attempt(firm, step);
    await owner.patch('/workspace', { lockDate: LOCK });
    const filed = await closedFigures(firm);
    for (const step of tries) {
      const { status, body } = await attempt(firm, step);
      assert.ok(status < 500, step.name);
      if (status < 300) done.add(step.name);
      if (body?.error?.code === 'periodLocked') refused.add(step.name);
    }
    assert.deepEqual(await closedFigures(firm), filed);
  });
  await fc.assert(property, { seed: 20_261_231, numRuns: Number(process.env.PROPERTY_RUNS ?? 6), endOnFailure: true });
  const neverRefused = Object.keys(ATTEMPTS).filter((name) => !refused.has(name));
  assert.deepEqual(neverRefused, ALWAYS_TODAY, 'every dated booking met the lock');
  assert.deepEqual(
    BUILDING.filter((name) => !done.has(name)),
    [],
    'work goes on in the open period',
  );
  assert.deepEqual(await verify(server.app.services.database), []);
});
