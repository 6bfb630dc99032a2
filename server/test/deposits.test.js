import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { percentOf, sumOf } from '#domain/money.js';
import { depositAskedFor, groupByTaxes } from '#domain/pricing/index.js';
import { act, addAccepted, refusalOf } from './support/proposals.js';
import { addClient, line, pay, reread, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const owner = await server.newOwner();

const taxByRate = (lines) => groupByTaxes(lines).map(({ taxRate, amount, tax }) => ({ taxRate, amount, tax }));
const draftDeposit = (proposal, share) => act(owner, proposal, 'deposit', share);
const issueDeposit = async (proposal, share) => send(owner, await draftDeposit(proposal, share));
const totalNow = async (document) => (await reread(owner, document)).total;
const credit = async (invoice, qty) =>
  send(owner, await act(owner, invoice, 'return', { lines: [{ lineId: invoice.lines[0].id, qty }] }));

test('a deposit has one line per tax rate, and an amount includes tax', async () => {
  const proposal = await addAccepted(owner, [line(1, 10_000, 20), line(2, 5000, 20), line(1, 10_000, 5.5)]);
  const { lines, isDeposit } = await draftDeposit(proposal, { percent: 30 });
  assert.ok(isDeposit);
  assert.deepEqual(taxByRate(lines), [
    { taxRate: 5.5, amount: 3000, tax: 165 },
    { taxRate: 20, amount: 6000, tax: 1200 },
  ]);
  assert.equal(lines[0].description, `Deposit of 30% on proposal ${proposal.number}`);
  assert.equal((await draftDeposit(proposal, { amount: 9999 })).total, 9999);
  await owner.refused(400, 'POST', `/documents/${proposal.id}/deposit`, { amount: 1, percent: 1 });
});

test('deposits, drafts included, never exceed the job', async () => {
  const proposal = await addAccepted(owner);
  const draft = await draftDeposit(proposal, { percent: 60 });
  assert.equal(await refusalOf(owner, proposal, 'deposit', { amount: 48_001 }), 'depositTooLarge');
  const error = await owner.refused(409, 'PATCH', `/documents/${draft.id}`, { lines: [line(1, 100_001, 20)] });
  assert.equal(error.code, 'depositsExceedJob');
  await owner.refused(400, 'PATCH', `/documents/${draft.id}`, { partyId: (await addClient(owner)).id });

  const note = await credit(await send(owner, draft), 1);
  await draftDeposit(proposal, { percent: 100 });
  assert.equal(await refusalOf(owner, note, 'void'), 'depositsExceedJob');
});

test('a full deposit equals the job even where tax per line rounds differently, and returns whole', async () => {
  const proposal = await addAccepted(owner, Array(3).fill(line(1, 1013, 19)));
  const draft = await draftDeposit(proposal, { percent: 100 });
  await owner.patch(`/documents/${draft.id}`, { lines: draft.lines, notes: 'Edited' });
  const deposit = await send(owner, draft);
  assert.deepEqual([deposit.subtotal, deposit.taxTotal], [3039, 576]);
  const invoice = await send(owner, await act(owner, proposal, 'convert'));
  assert.deepEqual([invoice.subtotal, invoice.taxTotal, invoice.status], [0, 0, 'paid']);
  assert.equal((await credit(deposit, 1)).total, 3615);
});

test('a draft final invoice follows its deposits as they are sent, credited, corrected and voided', async () => {
  const proposal = await addAccepted(owner);
  const [first, late] = [await issueDeposit(proposal, { percent: 30 }), await draftDeposit(proposal, { percent: 10 })];
  const invoice = await act(owner, proposal, 'convert');
  assert.deepEqual([invoice.total, invoice.warnings[0].code], [84_000, 'draftDeposit']);
  assert.equal(await refusalOf(owner, proposal, 'deposit', { percent: 1 }), 'alreadyConverted');

  await send(owner, late);
  assert.equal(await totalNow(invoice), 72_000);
  await credit(first, 0.5);
  assert.equal(await totalNow(invoice), 90_000);
  const corrected = await act(owner, late, 'correct');
  assert.equal(await totalNow(invoice), 102_000);
  await send(owner, corrected);
  assert.equal(await totalNow(invoice), 90_000);
  await act(owner, corrected, 'void');
  assert.equal((await send(owner, invoice)).total, 102_000);
});

test('once the final invoice is issued, its deposits stay as it deducted them', async () => {
  const proposal = await addAccepted(owner);
  const [kept, halved] = [await issueDeposit(proposal, { percent: 30 }), await issueDeposit(proposal, { percent: 20 })];
  const [note, late] = [await credit(halved, 0.5), await draftDeposit(proposal, { percent: 10 })];
  await send(owner, await act(owner, proposal, 'convert'));
  assert.equal(await refusalOf(owner, late, 'send'), 'alreadyInvoiced');
  assert.equal(await refusalOf(owner, kept, 'void'), 'alreadyInvoiced');
  assert.equal(await refusalOf(owner, kept, 'correct'), 'alreadyInvoiced');
  assert.equal(await refusalOf(owner, note, 'void'), 'alreadyInvoiced');
  assert.equal(await refusalOf(owner, proposal, 'void'), 'hasInvoices');
  await act(owner, await credit(kept, 1), 'void');
  assert.equal((await owner.get(`/clients/${proposal.partyId}`)).balance, 120_000);
});

test('editing the final invoice neither drops nor doubles its deduction', async () => {
  const proposal = await addAccepted(owner);
  await issueDeposit(proposal, { percent: 30 });
  const { id, lines } = await act(owner, proposal, 'convert');
  const totalWith = async (edited) => (await owner.patch(`/documents/${id}`, { lines: edited })).total;
  assert.equal(await totalWith([...lines, line(1, 1000)]), 85_000);
  assert.equal(await totalWith([lines[0]]), 84_000);
  assert.equal(await totalWith(lines.map((it) => ({ ...it, sourceLineId: undefined }))), 84_000);
});

test('a deleted or voided invoice frees the proposal, a corrected one does not, and a duplicate is a new sale', async () => {
  const proposal = await addAccepted(owner);
  const deposit = await issueDeposit(proposal, { percent: 30 });
  await owner.remove(`/documents/${(await act(owner, proposal, 'convert')).id}`);
  await act(owner, await send(owner, await act(owner, proposal, 'convert')), 'void');
  const invoice = await send(owner, await act(owner, proposal, 'convert'));

  const corrected = await act(owner, invoice, 'correct');
  assert.deepEqual([corrected.total, corrected.proposalId], [84_000, proposal.id]);
  assert.equal(await refusalOf(owner, proposal, 'convert'), 'alreadyConverted');
  const copy = await act(owner, corrected, 'duplicate');
  assert.deepEqual([copy.total, copy.proposalId], [120_000, null]);
  await send(owner, await act(owner, deposit, 'duplicate'));
  assert.equal((await send(owner, corrected)).total, 84_000);
});

test('deposits and the final invoice add up to the job, in net and tax at every rate', async () => {
  const rate = fc.constantFrom(0, 5.5, 7, 8.875, 19, 21);
  const lines = fc.array(fc.tuple(fc.constantFrom(1, 2.5, 3), fc.integer({ min: 100, max: 99_999 }), rate), {
    minLength: 1,
    maxLength: 6,
  });
  const shares = fc.array(fc.integer({ min: 10, max: 100 }), { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(lines, rate, shares, async (typed, discountRate, percents) => {
    const proposal = await addAccepted(owner, [...typed.map((it) => line(...it)), line(1, -33, discountRate)]);
    const invoices = [];
    for (const percent of percents) {
      const amount = Math.floor(((proposal.total - sumOf(invoices, 'total')) * percent) / 100);
      if (amount === 0) continue;
      invoices.push(await issueDeposit(proposal, { amount }));
      assert.equal(invoices.at(-1).total, amount);
    }
    invoices.push(await send(owner, await act(owner, proposal, 'convert')));
    assert.deepEqual(taxByRate(invoices.flatMap((it) => it.lines)), taxByRate(proposal.lines));
  });
  await fc.assert(property, { seed: 80, numRuns: 40 });
});

test('goods come back at their whole price after a deposit, and a job is never credited beyond what it billed', async () => {
  const proposal = await addAccepted(owner, [line(10, 10_000, 20)]);
  const deposit = await issueDeposit(proposal, { percent: 50 });
  await pay(owner, deposit, 60_000);
  const invoice = await send(owner, await act(owner, proposal, 'convert'));
  assert.equal((await credit(invoice, 6)).total, 72_000);

  const tooMuch = await act(owner, deposit, 'return');
  assert.equal(await refusalOf(owner, tooMuch, 'send'), 'creditExceedsJob');
  await credit(invoice, 4);
  const client = await owner.get(`/clients/${proposal.partyId}`);
  assert.deepEqual([client.revenue, client.balance, client.credit], [0, 0, 60_000]);
});

test('a percentage is taxed like any line, comes to what the client was shown, and the other part closes the job', async () => {
  const priced = fc.tuple(fc.constant(1), fc.integer({ min: 1000, max: 99_999 }), fc.constantFrom(0, 5, 8.875, 19, 21));
  const shares = fc.integer({ min: 5, max: 95 });
  const property = fc.asyncProperty(
    fc.array(priced, { minLength: 1, maxLength: 4 }),
    shares,
    async (typed, percent) => {
      const proposal = await addAccepted(
        owner,
        typed.map((it) => line(...it)),
      );
      const first = await issueDeposit(proposal, { percent });
      for (const it of first.lines)
        assert.deepEqual([it.amount, it.tax], [it.unitPrice, percentOf(it.amount, it.taxRate)]);
      assert.equal(first.total, depositAskedFor({ ...proposal, depositPercent: percent }));
      assert.ok(Math.abs(first.total - percentOf(proposal.total, percent)) <= first.lines.length);
      const rest = await draftDeposit(proposal, { percent: 100 - percent });
      assert.deepEqual(taxByRate([...first.lines, ...rest.lines]), taxByRate(proposal.lines));
    },
  );
  await fc.assert(property, { seed: 81, numRuns: 30 });
});
