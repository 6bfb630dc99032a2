import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '#domain/dates.js';
import { DOCUMENT_TYPES, isInvoice, isIssued, isReturn, sideOf } from '#domain/documents.js';
import { decimalsOf, sumOf } from '#domain/money.js';
import { verify } from '#server/verify/verify.js';
import { addClient, addIssued, line, reread } from './support/records.js';
import { startServer } from './support/server.js';

const TODAY = '2027-06-15';
const YEAR = 'from=2027-01-01&to=2027-12-31';
// What one of each is worth in euros.
const WORTH = { EUR: 1, JPY: 0.0061, KWD: 3.0217 };
const CURRENCIES = Object.keys(WORTH);
const server = await startServer({ now: `${TODAY}T12:00:00Z` });

const rateOf = ({ base }, currency, drift) =>
  currency === base ? 1 : Number(((WORTH[currency] / WORTH[base]) * drift).toFixed(10));

// What the bank makes of an amount on the day.
function moved(firm, { currency }, amount, drift) {
  const scale = 10 ** (decimalsOf(firm.base) - decimalsOf(currency));
  const baseAmount = Math.max(1, Math.round(amount * scale * rateOf(firm, currency, drift)));
  return { amount, baseAmount, method: 'bank', bankAccountId: firm.account.id };
}

const post = ({ owner }, path, body) => owner.call('POST', path, body);
const on =
  (action, body) =>
  (firm, { id }) =>
    post(firm, `/documents/${id}/${action}`, body);
const NOTHING_TO_DO = { status: 409 };
const partOf = (amount) => Math.ceil(amount * 0.37) || 1;

async function sendMade(firm, making) {
  const made = await making;
  return made.status < 300 ? post(firm, `/documents/${made.body.id}/send`) : made;
}

const onPayment = (act) => async (firm, invoice, drift) => {
  const payment = (await firm.owner.get(`/documents/${invoice.id}/payments`)).items.find((it) => it.refundable);
  return payment ? act(firm, payment, drift) : NOTHING_TO_DO;
};

const STEPS = {
  payPart: (firm, it, drift) => on('payments', moved(firm, it, partOf(it.balance), drift))(firm, it),
  payRest: (firm, it) =>
    on('payments', { amount: it.balance || 1, method: 'bank', bankAccountId: firm.account.id })(firm, it),
  overpay: (firm, it, drift) =>
    post(firm, '/receipts', {
      ...moved(firm, it, it.balance + 1777, drift),
      partyId: it.partyId,
      side: sideOf(it),
      currency: it.currency,
      keepRest: true,
    }),
  giveBack: (firm, it) => sendMade(firm, on('return', { lines: [{ lineId: it.lines[0].id, qty: 1 }] })(firm, it)),
  creditAll: (firm, it) => sendMade(firm, on('return')(firm, it)),
  creditAlone: (firm, { type, partyId, currency }, drift) =>
    sendMade(
      firm,
      post(firm, '/documents', {
        type: DOCUMENT_TYPES[type].returnType,
        partyId,
        currency,
        exchangeRate: rateOf(firm, currency, drift),
        lines: [line(1, 1313, 7)],
      }),
    ),
  async voidCredit(firm, { id }) {
    const issued = (await firm.owner.get(`/documents?sourceDocId=${id}`)).items.filter(isReturn).find(isIssued);
    return issued ? on('void')(firm, issued) : NOTHING_TO_DO;
  },
  applyCredit: on('apply-credit'),
  withdrawCredit: on('withdraw-credit'),
  refundCredit: (firm, it, drift) =>
    post(firm, `/clients/${it.partyId}/credit/refunds`, {
      ...moved(firm, it, 611, drift),
      side: sideOf(it),
      currency: it.currency,
    }),
  refund: onPayment((firm, it, drift) =>
    post(firm, `/payments/${it.id}/refunds`, moved(firm, it, partOf(it.refundable), drift)),
  ),
  reverse: onPayment((firm, { id }) => post(firm, `/payments/${id}/reverse`)),
  writeOff: on('write-off', { reason: 'Lost' }),
  undoWriteOff: on('undo-write-off'),
  correct: (firm, it) => sendMade(firm, on('correct')(firm, it)),
};

const anyDrift = fc.constantFrom(0.93, 1, 1.0417);
const anyStory = fc.record({
  type: fc.constantFrom('salesInvoice', 'salesInvoice', 'purchaseInvoice'),
  currency: fc.constantFrom(...CURRENCIES),
  drift: anyDrift,
  lines: fc.array(fc.tuple(fc.constant(3), fc.integer({ min: 700, max: 99_999 }), fc.constantFrom(0, 7, 19)), {
    minLength: 1,
    maxLength: 2,
  }),
  steps: fc.array(fc.tuple(fc.constantFrom('payPart', 'payPart', 'applyCredit', ...Object.keys(STEPS)), anyDrift), {
    minLength: 5,
    maxLength: 7,
  }),
});

const FOLLOWED_BY = { writeOff: 'undoWriteOff', applyCredit: 'withdrawCredit', giveBack: 'voidCredit' };

async function play(firm, { type, currency, drift, lines, steps }, done) {
  const terms = { type, currency, exchangeRate: rateOf(firm, currency, drift), issueDate: addDays(TODAY, -20) };
  const invoice = await addIssued(
    firm.owner,
    lines.map((it) => line(...it)),
    { ...terms, partyId: firm.party.id },
  );
  for (const [name, driftThen] of steps) {
    for (const step of [name, driftThen > 1 && FOLLOWED_BY[name]].filter(Boolean)) {
      const { status, body } = await STEPS[step](firm, await reread(firm.owner, invoice), driftThen);
      assert.ok(status < 300 || status === 409, `${step}: ${JSON.stringify(body)}`);
      if (status < 300) done.add(step);
    }
  }
}

async function assertSide({ owner, party }, documents, side, ageing) {
  const invoices = documents.filter((it) => isInvoice(it) && sideOf(it) === side);
  for (const { balance, baseBalance } of invoices) assert.ok(balance > 0 || baseBalance === 0, 'nothing stays behind');
  const today = await owner.get(`/reports/${ageing}`);
  assert.equal(today.total, sumOf(invoices, 'baseBalance'));
  const { credits } = await owner.get(`/clients/${party.id}/credit?side=${side}`);
  assert.ok(credits.length > 0 || today.credit === 0, 'credit that is used up is worth nothing');
  for (const currency of CURRENCIES) {
    const ofCurrency = (rows) => rows.filter((it) => it.currency === currency);
    const owed = sumOf(ofCurrency(invoices), 'balance') - sumOf(ofCurrency(credits), 'amount');
    const { closing, rows } = await owner.get(
      `/reports/statement?partyId=${party.id}&side=${side}&currency=${currency}&limit=2000`,
    );
    assert.deepEqual([closing, sumOf(rows, 'amount')], [owed, owed]);
  }
  return today.net;
}

// Whatever was billed is in the bank, still owed, written off, or an exchange difference.
async function assertBooks(firm) {
  const { owner, account } = firm;
  const documents = (await owner.get('/documents?limit=200')).items.filter(isIssued);
  const owed =
    (await assertSide(firm, documents, 'sales', 'receivables')) -
    (await assertSide(firm, documents, 'purchases', 'payables'));
  const [profit, tax] = [await owner.get(`/reports/profit?${YEAR}`), await owner.get(`/reports/tax?${YEAR}`)];
  const billed = documents.reduce(
    (sum, it) => sum + (sideOf(it) === 'sales' ? 1 : -1) * DOCUMENT_TYPES[it.type].sign * it.baseTotal,
    0,
  );
  assert.equal(profit.revenue - profit.expenses + tax.due, billed);
  const writeOffs = await server.db
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('workspaceId', '=', owner.workspace.id)
    .where('kind', '=', 'writeOff')
    .execute();
  const lost = writeOffs.reduce((sum, it) => sum + (it.side === 'sales' ? 1 : -1) * it.baseSettled, 0);
  assert.equal((await owner.get(`/bank-accounts/${account.id}`)).balance + owed + lost, billed + profit.exchangeGain);
}

test('with three currencies, any bookkeeping leaves books that add up in the workspace’s', async () => {
  const done = new Set();
  let run = 0;
  const property = fc.asyncProperty(fc.array(anyStory, { minLength: 7, maxLength: 8 }), async (stories) => {
    const base = CURRENCIES[run++ % CURRENCIES.length];
    const owner = await server.newOwner({ currency: base });
    const [party, account] = [
      await addClient(owner, { kind: 'both' }),
      await owner.post('/bank-accounts', { name: 'Current' }),
    ];
    for (const story of stories) await play({ owner, base, party, account }, story, done);
    await assertBooks({ owner, party, account });
  });
  await fc.assert(property, { seed: 4217, numRuns: Number(process.env.PROPERTY_RUNS ?? 6), endOnFailure: true });
  assert.deepEqual(await verify(server.app.services.database), []);
  assert.deepEqual([...done].sort(), Object.keys(STEPS).sort(), 'every step succeeded at least once');
});
