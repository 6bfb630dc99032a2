import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newStaff } from './support/caller.js';
import { act, addAccepted, addProposal, linkTo, refusalOf, visit } from './support/proposals.js';
import { addDraft, addIssued, addProduct, line, reread, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00Z' });
const WITH_OPTIONS = [line(1, 1000, 20), line(1, 300, 20, { optional: true }), line(1, 50, 20, { optional: true })];
const PAST = { issueDate: '2027-02-01', dueDate: '2027-03-09' };
const kindsOf = async (owner, { id }) => (await owner.get(`/documents/${id}/history`)).events.map(({ kind }) => kind);

test('acceptance records who, when and which optional lines, and only those are billed', async () => {
  const owner = await server.newOwner();
  const proposal = await addProposal(owner, WITH_OPTIONS);
  assert.equal(proposal.total, 1200);
  const accepted = await act(owner, proposal, 'accept', { name: 'Sample Buyer', lineIds: [proposal.lines[1].id] });
  const { status, total, answeredBy, answeredVia, answeredAt } = accepted;
  assert.deepEqual([status, total, answeredBy, answeredVia], ['accepted', 1560, 'Sample Buyer', 'staff']);
  assert.match(answeredAt, /^2027-03-10T12/);

  const invoice = await act(owner, proposal, 'convert');
  assert.deepEqual([invoice.type, invoice.status, invoice.total], ['salesInvoice', 'draft', 1560]);
  assert.deepEqual([invoice.sourceDocId, invoice.lines.map(({ amount }) => amount)], [proposal.id, [1000, 300]]);
  assert.deepEqual(await kindsOf(owner, proposal), ['converted', 'accepted', 'sent', 'created']);
  assert.equal((await act(owner, proposal, 'duplicate')).total, 1200);
});

test('accepting or converting twice, even at once, changes nothing and says why', async () => {
  const owner = await server.newOwner();
  const proposal = await addProposal(owner, WITH_OPTIONS, { depositPercent: 50 });
  for (const [action, success] of Object.entries({ accept: 200, convert: 201 })) {
    const answers = await Promise.all([1, 2].map(() => owner.call('POST', `/documents/${proposal.id}/${action}`)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [success, 409]);
  }
  const before = await reread(owner, proposal);
  assert.equal(await refusalOf(owner, proposal, 'accept', { lineIds: [proposal.lines[1].id] }), 'alreadyAccepted');
  assert.equal(await refusalOf(owner, proposal, 'decline'), 'alreadyAccepted');
  assert.equal(await refusalOf(owner, proposal, 'convert'), 'alreadyConverted');
  assert.deepEqual(await reread(owner, proposal), before);
  const invoices = (await owner.get('/documents?type=salesInvoice')).items;
  assert.deepEqual(invoices.map(({ total, status }) => `${total} ${status}`).sort(), ['600 draft', '600 sent']);
  const deposit = invoices.find(({ isDeposit }) => isDeposit);
  assert.equal(deposit.dueDate, deposit.issueDate);
});

test('a proposal is open through its last day, and then only a revision can be accepted', async () => {
  const owner = await server.newOwner();
  assert.equal((await addAccepted(owner, undefined, { ...PAST, dueDate: '2027-03-10' })).status, 'accepted');
  const proposal = await addProposal(owner, undefined, PAST);
  assert.equal(await refusalOf(owner, proposal, 'accept'), 'expired');
  assert.equal(await refusalOf(owner, proposal, 'convert'), 'expired');
  assert.equal((await reread(owner, proposal)).version, proposal.version);
  const revision = await send(owner, await act(owner, proposal, 'revise'));
  assert.equal((await act(owner, revision, 'accept')).dueDate, '2027-04-15');
});

test('a proposal is valid for 30 days, even for a client who pays at once', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await owner.post('/clients', { name: 'Cash Buyer', paymentTerms: 0 });
  const fields = { type: 'proposal', partyId, lines: [line(1, 100)], issueDate: '2030-04-01' };
  assert.equal((await owner.post('/documents', fields)).dueDate, '2030-05-01');
});

test('a sent revision replaces the proposal before it', async () => {
  const owner = await server.newOwner();
  const first = await addProposal(owner, undefined, { introduction: 'Hello', terms: 'Net 7', depositPercent: 10 });
  const second = await act(owner, first, 'revise');
  const { revision, sourceDocId, introduction, terms, depositPercent } = second;
  assert.deepEqual([revision, sourceDocId, introduction, terms, depositPercent], [2, first.id, 'Hello', 'Net 7', 10]);
  assert.equal(await refusalOf(owner, first, 'revise'), 'revisionBegun');
  assert.equal(await refusalOf(owner, second, 'accept'), 'notSent');

  assert.equal((await owner.patch(`/documents/${second.id}`, { terms: 'Net 14' })).warnings, undefined);
  await send(owner, second);
  assert.equal((await reread(owner, first)).supersededById, second.id);
  for (const action of ['accept', 'decline', 'convert', 'revise']) {
    assert.equal(await refusalOf(owner, first, action), 'superseded');
  }
  assert.deepEqual(await kindsOf(owner, first), ['revised', 'sent', 'created']);
  assert.equal((await act(owner, second, 'accept')).status, 'accepted');
});

test('a revision cannot be sent over a proposal that was accepted meanwhile', async () => {
  const owner = await server.newOwner();
  const first = await addProposal(owner);
  const second = await act(owner, first, 'revise');
  await act(owner, first, 'accept');
  assert.equal(await refusalOf(owner, second, 'send'), 'alreadyAccepted');
  assert.deepEqual([(await reread(owner, first)).status, (await reread(owner, second)).status], ['accepted', 'draft']);
});

test('a decline keeps its reason and closes the proposal', async () => {
  const owner = await server.newOwner();
  const declined = await act(owner, await addProposal(owner), 'decline', { reason: 'Too dear' });
  assert.deepEqual([declined.status, declined.declineReason], ['declined', 'Too dear']);
  assert.equal(await refusalOf(owner, declined, 'convert'), 'alreadyDeclined');
  assert.equal(await refusalOf(owner, declined, 'deposit', { percent: 10 }), 'notAccepted');
  assert.equal(await refusalOf(owner, await addIssued(owner, [line(1, 100)]), 'accept'), 'notProposal');
});

test('a choice of packages cannot be accepted with none ticked', async () => {
  const owner = await server.newOwner();
  const proposal = await addProposal(owner, [line(1, 0), line(1, 5000, 20, { optional: true })]);
  assert.equal(await refusalOf(owner, proposal, 'accept'), 'nothingChosen');
  assert.equal(await refusalOf(owner, proposal, 'convert'), 'nothingChosen');
  const page = await visit(await linkTo(owner, proposal), { intent: 'accept', name: 'Ann', shownTotal: 0 });
  assert.deepEqual([page.status, page.text.includes('Tick at least one')], [409, true]);
  assert.equal((await act(owner, proposal, 'accept', { lineIds: [proposal.lines[1].id] })).total, 6000);
});

test('billing a proposal needs rights on both sides', async () => {
  const owner = await server.newOwner();
  const [accepted, open] = [await addAccepted(owner), await addProposal(owner)];
  const seller = await newStaff(owner, { proposals: 'view create edit delete' });
  const biller = await newStaff(owner, { invoices: 'view create edit' });
  const clerk = await newStaff(owner, { invoices: 'create', proposals: 'view' });
  for (const staff of [seller, biller]) {
    await staff.refused(403, 'POST', `/documents/${accepted.id}/convert`);
    await staff.refused(403, 'POST', `/documents/${accepted.id}/deposit`, { percent: 10 });
  }
  await biller.refused(403, 'POST', `/documents/${open.id}/share-link`);
  await clerk.refused(403, 'POST', `/documents/${open.id}/convert`);
  await act(clerk, accepted, 'deposit', { amount: 20_000 });
  const unbilledFor = async (staff) => (await staff.get(`/documents/${accepted.id}/job`)).unbilled;
  assert.deepEqual([await unbilledFor(clerk), await unbilledFor(seller)], [100_000, undefined]);
  await act(clerk, accepted, 'convert');
  const { converted, invoiceId } = await seller.get(`/documents/${accepted.id}/job`);
  assert.deepEqual([converted, invoiceId], [true, null]);
});

test('the pipeline counts each job once, at its stage', async () => {
  const owner = await server.newOwner();
  const worth = (amount) => [line(1, amount)];
  assert.equal((await owner.get('/pipeline')).winRate, null);
  await addDraft(owner, worth(1), { type: 'proposal' });
  const revised = await send(owner, await act(owner, await addProposal(owner, worth(20)), 'revise'));
  await addAccepted(owner, worth(300));
  await act(owner, await addProposal(owner, worth(70_000)), 'convert');
  await send(owner, await act(owner, await addProposal(owner, worth(4000)), 'convert'));
  await act(owner, await addProposal(owner, worth(50)), 'decline');
  await addProposal(owner, worth(6), PAST);

  const { stages, winRate } = await owner.get('/pipeline');
  const values = { draft: 1, sent: 20, viewed: 0, accepted: 70_300, invoiced: 4000, declined: 50, expired: 6 };
  assert.deepEqual(Object.fromEntries(stages.map(({ stage, value }) => [stage, value])), values);
  assert.equal(winRate, 0.6);
  const { items } = await owner.get('/pipeline/proposals?stage=sent');
  assert.deepEqual([items.length, items[0].id], [1, revised.id]);
  for (const { stage, count } of stages) {
    assert.equal((await owner.get(`/pipeline/proposals?stage=${stage}`)).items.length, count, stage);
  }
  assert.equal((await owner.get('/pipeline?from=2027-03-01')).winRate, 3 / 4);
});

test('a saved proposal outlives the draft and the items that it was made from', async () => {
  const owner = await server.newOwner();
  const item = await addProduct(owner);
  const details = { type: 'proposal', terms: 'Net 7', dueDate: '2027-03-24' };
  const draft = await addDraft(owner, [line(2, 500, 20, { itemId: item.id })], details);
  const { id } = await owner.post('/saved-proposals', { name: 'Usual job', documentId: draft.id });
  await owner.refused(409, 'POST', '/saved-proposals', { name: 'USUAL job', documentId: draft.id });
  await owner.remove(`/documents/${draft.id}`);
  await owner.remove(`/items/${item.id}`);
  const saved = await owner.get(`/saved-proposals/${id}`);
  assert.deepEqual([saved.terms, saved.validDays], ['Net 7', 14]);
  assert.equal((await addDraft(owner, saved.lines, { type: 'proposal' })).total, 1200);
});
