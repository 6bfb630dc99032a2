import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filesOfZip, rowsOfCsv } from './support/files.js';
import { addClient, addIssued, line, pay, reread, send } from './support/records.js';
import { startServer } from './support/server.js';

const TODAY = '2027-07-15';
const server = await startServer({ now: `${TODAY}T12:00:00Z` });

const refusedFields = async (owner, path, body) => Object.keys((await owner.refused(400, 'POST', path, body)).fields);
const draftReturn = (owner, { id, lines }, issueDate) =>
  owner.post(`/documents/${id}/return`, { lines: [{ lineId: lines[0].id, qty: 1 }], issueDate });

test('nothing dated ahead changes today’s balances', async () => {
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(2, 500)]);
  const payment = { amount: 100, method: 'bank' };
  const [payments, tomorrow] = [`/documents/${invoice.id}/payments`, '2027-07-16'];
  assert.deepEqual(await refusedFields(owner, payments, { ...payment, at: '2099-01-01T00:00:00Z' }), ['at']);
  assert.deepEqual(await refusedFields(owner, payments, { ...payment, date: tomorrow }), ['date']);
  assert.deepEqual(await refusedFields(owner, '/receipts', { ...payment, partyId: invoice.partyId, date: tomorrow }), [
    'date',
  ]);
  const creditNote = await draftReturn(owner, invoice, '2099-01-01');
  assert.deepEqual(await refusedFields(owner, `/documents/${creditNote.id}/send`), ['issueDate']);
  assert.equal((await reread(owner, invoice)).balance, 1000);

  const [from, to] = [
    await owner.post('/bank-accounts', { name: 'A' }),
    await owner.post('/bank-accounts', { name: 'B' }),
  ];
  const transfer = { fromAccountId: from.id, toAccountId: to.id, amount: 100, date: tomorrow };
  assert.deepEqual(await refusedFields(owner, '/bank-transfers', transfer), ['date']);
  assert.equal((await owner.get(`/bank-accounts/${to.id}`)).balance, 0);
});

test('a payment may be back-dated by a year, but not by a century', async () => {
  const owner = await server.newOwner();
  const invoice = await addIssued(owner, [line(2, 500)]);
  assert.equal((await pay(owner, invoice, 100, { at: '2026-07-15T12:00:00Z' })).date, '2026-07-15');
  const slip = { amount: 100, method: 'bank', date: '1927-07-15' };
  assert.deepEqual(await refusedFields(owner, `/documents/${invoice.id}/payments`, slip), ['date']);
});

test('ageing leaves out an invoice dated tomorrow, also in the accountant’s ZIP', async () => {
  const owner = await server.newOwner();
  await addIssued(owner, [line(1, 100)]);
  await addIssued(owner, [line(1, 900)], { issueDate: '2027-07-16' });
  assert.equal((await owner.get('/reports/receivables')).total, 100);
  assert.equal((await owner.get('/reports/receivables?asOf=2027-07-16')).total, 1000);
  const zip = filesOfZip(await owner.get('/exports/period.zip?from=2027-07-01&to=2027-07-31&pdfs=false'));
  assert.equal(rowsOfCsv(zip['Aged receivables.csv']).at(-1).Total, '1.00');
});

test('a credit note dated before the payment lowers the invoice until it is paid, and is credit from then', async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner);
  const invoice = await addIssued(owner, [line(2, 60)], { partyId, issueDate: '2027-06-01' });
  await pay(owner, invoice, 120, { date: '2027-07-01' });
  await send(owner, await draftReturn(owner, invoice, '2027-06-20'));
  async function owedOn(day) {
    const { total, credit, net } = await owner.get(`/reports/receivables?asOf=${day}`);
    return [total, credit, net, (await owner.get(`/reports/statement?partyId=${partyId}&to=${day}`)).closing];
  }
  assert.deepEqual(await owedOn('2027-06-19'), [120, 0, 120, 120]);
  assert.deepEqual(await owedOn('2027-06-30'), [60, 0, 60, 60]);
  assert.deepEqual(await owedOn('2027-07-01'), [0, 60, -60, -60]);
});
