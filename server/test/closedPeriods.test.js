import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { newStaff } from './support/caller.js';
import { importFile, tryImport } from './support/imports.js';
import { linkFor, paymentsOf, startPayingServer } from './support/payments.js';
import { addClient, addDraft, addIssued, line, pay, reread, send } from './support/records.js';

const [DECEMBER, LOCK, TODAY] = ['2026-12-15', '2026-12-31', '2027-01-20'];
const { server, stripe, newMerchant } = await startPayingServer({ now: `${TODAY}T12:00:00Z` });

const lock = (owner, lockDate = LOCK) => owner.patch('/workspace', { lockDate });
const inDecember = (owner) => addIssued(owner, [line(2, 5000, 20)], { issueDate: DECEMBER });
const lastQuarter = (owner) => owner.get(`/reports/tax?from=2026-10-01&to=${LOCK}`);

async function assertLocked(owner, ...call) {
  const refusal = await owner.refused(409, ...call);
  assert.equal(refusal.code, 'periodLocked', call.join(' '));
  return refusal;
}

test('only an owner moves the lock, to a day that is over, and the audit log has it', async () => {
  const owner = await server.newOwner();
  const clerk = await newStaff(owner, { settings: 'view edit' });
  await clerk.refused(403, 'PATCH', '/workspace', { lockDate: LOCK });
  assert.ok((await owner.refused(400, 'PATCH', '/workspace', { lockDate: TODAY })).fields.lockDate);
  assert.equal((await lock(owner)).lockDate, LOCK);
  assert.deepEqual((await owner.get('/audit-entries')).items[0].changes.lockDate, [null, LOCK]);
  await clerk.refused(403, 'PATCH', '/workspace', { lockDate: null });
  assert.equal((await clerk.patch('/workspace', { lockDate: LOCK, phone: '1' })).lockDate, LOCK);
  assert.equal((await lock(owner, null)).lockDate, null);
});

test('a closed quarter keeps its tax, and its invoice is credited today instead of voided', async () => {
  const owner = await server.newOwner();
  const invoice = await inDecember(owner);
  const [path, filed] = [`/documents/${invoice.id}`, await lastQuarter(owner)];
  await lock(owner);
  assert.match((await assertLocked(owner, 'POST', `${path}/void`)).message, /Dec 31, 2026.*dated today/);
  await assertLocked(owner, 'POST', `${path}/correct`);
  assert.ok(
    (await assertLocked(owner, 'POST', `${path}/payments`, { amount: 1, method: 'cash', date: LOCK })).fields.date,
  );
  await assertLocked(owner, 'POST', `${path}/write-off`, { reason: 'Lost', date: LOCK });
  const late = await addDraft(owner, [line(1, 100, 20)], { issueDate: LOCK });
  assert.ok((await assertLocked(owner, 'POST', `/documents/${late.id}/send`)).fields.issueDate);

  await pay(owner, invoice, 1000, { date: '2027-01-01' });
  assert.equal((await send(owner, await owner.post(`${path}/return`))).issueDate, TODAY);
  assert.deepEqual(await lastQuarter(owner), filed);
  await addIssued(owner, [line(1, 100)], { type: 'proposal', issueDate: DECEMBER });
});

test('sending asks about a closed day of the current month', async () => {
  const owner = await server.newOwner();
  await lock(owner, '2027-01-10');
  const { id } = await addDraft(owner, [line(1, 100)], { issueDate: '2027-01-05' });
  assert.equal((await owner.post(`/documents/${id}/send`, { askAbout: ['earlierMonth'] })).question, 'earlierMonth');
});

test('a write-off in a closed period is undone as of today', async () => {
  const owner = await server.newOwner();
  const invoice = await inDecember(owner);
  const path = `/documents/${invoice.id}`;
  await owner.post(`${path}/write-off`, { reason: 'Lost', date: LOCK });
  await lock(owner);
  await assertLocked(owner, 'POST', `${path}/undo-write-off`);
  assert.equal((await owner.post(`${path}/undo-write-off`, { asOfToday: true })).balance, 12_000);
  assert.equal((await owner.get(`/reports/receivables?asOf=${LOCK}`)).total, 0);
  await pay(owner, invoice, 5000);
  await owner.post(`${path}/write-off`, { reason: 'The rest' });
  assert.equal((await owner.post(`${path}/undo-write-off`)).balance, 7000);
  await pay(owner, invoice, 7000);
  assert.equal((await reread(owner, invoice)).status, 'paid');
  assert.deepEqual(await verify(server.app.services.database), []);
});

test('an import into a closed period is refused, in its trial too, and so is its undo', async () => {
  const owner = await server.newOwner();
  const file = (number) => ['Invoice Number,Customer,Invoice Date,Amount Due', `${number},Harbour,${DECEMBER},10.00`];
  await importFile(owner, 'invoices', file('A-1'));
  await lock(owner);
  for (const dryRun of [true, false])
    assert.equal((await tryImport(owner, 'invoices', file('A-2'), { dryRun })).body.error?.code, 'periodLocked');
  await assertLocked(owner, 'POST', `/imports/${(await owner.get('/imports')).items[0].id}/undo`);
});

test('an opening balance is fixed once its account has a closed day', async () => {
  const owner = await server.newOwner();
  const [used, fresh] = await Promise.all(['Used', 'Fresh'].map((name) => owner.post('/bank-accounts', { name })));
  await pay(owner, await inDecember(owner), 100, { date: LOCK, bankAccountId: used.id });
  await lock(owner);
  await assertLocked(owner, 'PATCH', `/bank-accounts/${used.id}`, { openingBalance: 5 });
  await owner.patch(`/bank-accounts/${used.id}`, { name: 'Current', openingBalance: 0 });
  assert.equal((await owner.patch(`/bank-accounts/${fresh.id}`, { openingBalance: 5 })).balance, 5);
});

test('a provider’s money and a recurring invoice that come late take the first open day', async () => {
  await server.travelTo('2026-12-30T12:00:00Z');
  const owner = await newMerchant();
  const invoice = await inDecember(owner);
  const partyId = (await addClient(owner, { name: 'Monthly' })).id;
  await owner.post('/recurring-invoices', { partyId, frequency: 'monthly', nextDate: LOCK, lines: [line(1, 1000)] });
  stripe.now = () => '2026-12-30T13:00:00.000Z';
  stripe.pay(await linkFor(owner, invoice, 'stripe'));

  await server.travelTo(`${TODAY}T12:00:00Z`, owner);
  await lock(owner);
  await server.runJob('checkPayments');
  await server.runJob('billRecurring');
  assert.equal((await paymentsOf(owner, invoice))[0].date, '2027-01-01');
  assert.equal((await owner.get(`/documents?partyId=${partyId}`)).items[0].issueDate, '2027-01-01');
});
