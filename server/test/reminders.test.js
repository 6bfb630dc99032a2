import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startMailServer } from './support/mailServer.js';
import { addClient, addIssued, line, pay, send } from './support/records.js';
import { startServer } from './support/server.js';
import { importStatement, statementOf } from './support/statements.js';

const inbox = await startMailServer();

// A firm on 1 March whose invoices fall due on the 20th.
async function firm({ enabled = true, timeZone } = {}) {
  const server = await startServer({ env: { SMTP_URL: inbox.url }, now: '2027-03-01T10:00Z' });
  const owner = await server.newOwner({ timeZone });
  const client = await addClient(owner, { email: `${randomUUID()}@client.example` });
  if (enabled) await owner.patch('/reminder-settings', { enabled, steps: [7, -3, 1] });
  const mails = () => inbox.to(client.email);
  const queueOn = async (day, time = '10:00') => {
    await server.travelTo(`2027-${day}T${time}Z`, owner);
    await server.runJob('reminders');
  };
  const deliver = async () => (await server.runJob('outbox'), mails().length);
  const invoice = (dueDate = '2027-03-20') => addIssued(owner, [line(1, 4000)], { partyId: client.id, dueDate });
  return { server, owner, client, mails, invoice, queueOn, deliver, countOn: (...at) => queueOn(...at).then(deliver) };
}

test('of three overdue invoices, paid, void and part paid, one reminder asks for what is left', async () => {
  const { owner, invoice, mails, countOn } = await firm();
  const [paid, voided, open] = [await invoice(), await invoice(), await invoice()];
  await pay(owner, paid, 4000);
  await owner.post(`/documents/${voided.id}/void`);
  await pay(owner, open, 1500);
  assert.equal(await countOn('03-21'), 1);
  const [{ subject, text, attachments }] = mails();
  assert.equal(subject, 'Payment reminder from Test Works: $25.00');
  assert.deepEqual([text.match(/INV-\d+/g), attachments.length], [['INV-0003'], 1]);
  assert.match(text, /\/p\/d\//);
  assert.equal((await owner.get(`/documents/${open.id}/history`)).events[0].kind, 'reminded');
  assert.equal((await owner.get(`/documents/${open.id}/emails`)).items[0].status, 'sent');
  assert.deepEqual((await owner.get(`/documents/${paid.id}/emails`)).items, []);
});

test('no reminder goes out while a line of a bank statement surely pays the invoice', async () => {
  const { owner, invoice, countOn } = await firm();
  const [{ id, number }, account] = [await invoice(), await owner.post('/bank-accounts', { name: 'Current' })];
  const statement = await importStatement(
    owner,
    account,
    statementOf([{ date: '2027-03-01', amount: 4000, text: number }]),
  );
  assert.deepEqual([await countOn('03-21'), (await owner.get(`/documents/${id}/reminders`)).hold], [0, 'bankLine']);
  await owner.post(`/bank-statements/${statement.id}/undo`);
  assert.equal(await countOn('03-22'), 1);
});

test('reminders are off until they are turned on, and missed steps become one mail', async () => {
  const { owner, invoice, countOn } = await firm({ enabled: false });
  await invoice();
  assert.equal(await countOn('05-01'), 0);
  await owner.patch('/reminder-settings', { enabled: true });
  assert.deepEqual([await countOn('05-01', '11:00'), await countOn('05-02')], [1, 1]);
});

test('each step sends one mail per client, by day, even from two servers', async () => {
  const { server, owner, invoice, mails, countOn } = await firm({ timeZone: 'America/New_York' });
  const [first] = [await invoice(), await invoice(), await invoice('2027-06-01')];
  assert.equal((await owner.get(`/documents/${first.id}/reminders`)).nextOn, '2027-03-17');
  const counts = [await countOn('03-16', '15:00'), await countOn('03-17', '08:00'), await countOn('03-17', '15:00')];
  // What a second server sees if it starts before the first has finished.
  await server.app.services.database.transaction('test', (db) =>
    db.updateTable('reminderSettings').set({ lastRunOn: '' }).execute(),
  );
  for (const day of ['03-17', '03-20', '03-21', '03-26', '03-27', '04-30']) counts.push(await countOn(day, '16:00'));
  assert.deepEqual(counts, [0, 0, 1, 1, 1, 2, 2, 3, 3]);
  assert.equal(mails()[0].subject, '$80.00 is due soon to Test Works');
});

test('a later due date stops a waiting reminder, and the steps start again from it', async () => {
  const { owner, invoice, queueOn, deliver, countOn } = await firm();
  const { id } = await invoice();
  await queueOn('03-27');
  await owner.patch(`/documents/${id}`, { dueDate: '2027-04-20' });
  assert.deepEqual([await deliver(), await countOn('04-16'), await countOn('04-17')], [0, 0, 1]);
});

test('a reminder is checked again as it leaves', async () => {
  const { owner, invoice, mails, queueOn, deliver } = await firm();
  const [first, second] = [await invoice(), await invoice()];
  await queueOn('03-21');
  await pay(owner, first, 4000);
  await pay(owner, second, 1000);
  await deliver();
  assert.match(mails()[0].subject, /\$30\.00/);
  assert.deepEqual(mails()[0].text.match(/INV-\d+/g), ['INV-0002']);

  await queueOn('03-27');
  await pay(owner, second, 3000);
  assert.equal(await deliver(), 1);
  assert.equal((await owner.get(`/documents/${second.id}/emails`)).items[0].status, 'skipped');
});

test('a pause, a promise to pay and a pending payment each hold reminders back', async () => {
  const { server, owner, client, invoice, countOn } = await firm();
  const { id } = await invoice();
  const holdOf = async () => (await owner.get(`/documents/${id}/reminders`)).hold;
  await owner.patch(`/documents/${id}/reminders`, { paused: true });
  assert.deepEqual([await countOn('03-21'), await holdOf()], [0, 'invoicePaused']);
  await owner.patch(`/documents/${id}/reminders`, { paused: false });
  await owner.patch(`/clients/${client.id}/reminders`, { paused: true });
  assert.deepEqual([await countOn('03-22'), await holdOf()], [0, 'clientPaused']);
  await owner.patch(`/clients/${client.id}/reminders`, { paused: false });
  const promise = { type: 'call', note: 'Will pay', promisedDate: '2027-03-24', promisedAmount: 4000 };
  await owner.post(`/clients/${client.id}/interactions`, promise);
  assert.deepEqual([await countOn('03-24'), await holdOf()], [0, 'promise']);
  assert.equal(await countOn('03-25'), 1);

  const pending = { id: 'debit', workspaceId: owner.workspace.id, side: 'sales', partyId: client.id, documentId: id };
  const when = { createdAt: '2027-03-25', at: '2027-03-25', date: '2027-03-25' };
  const payment = { ...pending, ...when, amount: 4000, method: 'stripe', status: 'pending' };
  await server.app.services.database.transaction('test', (db) =>
    db
      .insertInto('payments')
      .values({ ...payment, currency: 'USD' })
      .execute(),
  );
  assert.deepEqual([await countOn('03-27'), await holdOf()], [1, 'paymentPending']);
  await owner.refused(409, 'POST', `/documents/${id}/reminders`);
});

test('"remind now" works while reminders are off, but not twice in a row', async () => {
  const { owner, client, invoice, mails, deliver } = await firm({ enabled: false });
  const [first] = [await invoice(), await invoice()];
  await owner.post(`/documents/${first.id}/reminders`);
  assert.equal((await owner.refused(409, 'POST', `/documents/${first.id}/reminders`)).code, 'alreadyReminded');
  await deliver();
  await owner.post(`/clients/${client.id}/reminders`);
  await deliver();
  assert.deepEqual(
    mails().map(({ text }) => text.match(/INV-\d+/g).length),
    [1, 2],
  );
});

test("one reminder names the chosen invoices of a client, but none that is paid or another's", async () => {
  const { owner, client, invoice, mails, deliver } = await firm({ enabled: false });
  const [first, , third, paid] = [await invoice(), await invoice(), await invoice(), await invoice()];
  const anothers = await addIssued(owner, [line(1, 4000)], { partyId: (await addClient(owner)).id });
  await pay(owner, paid, 4000);
  const path = `/clients/${client.id}/reminders`;
  const { documentIds } = await owner.post(path, { documentIds: [first, third, paid, anothers].map(({ id }) => id) });
  assert.deepEqual(documentIds.toSorted(), [first.id, third.id].toSorted());
  assert.equal((await owner.refused(409, 'POST', path, { documentIds: [paid.id] })).code, 'nothingToRemind');
  assert.equal(await deliver(), 1);
  assert.deepEqual(
    mails()[0]
      .text.match(/INV-\d+/g)
      .toSorted(),
    ['INV-0001', 'INV-0003'],
  );
});

test('an invoice that is issued after its last step gets one reminder, the next day', async () => {
  const { owner, client, countOn } = await firm();
  await addIssued(owner, [line(1, 4000)], { partyId: client.id, issueDate: '2027-01-01', dueDate: '2027-01-15' });
  assert.deepEqual([await countOn('03-01', '11:00'), await countOn('03-02'), await countOn('03-03')], [0, 1, 1]);
});

test('a reminder asks only for what the client’s credit does not cover', async () => {
  const { owner, invoice, mails, countOn } = await firm();
  for (const paid of [await invoice(), await invoice()]) {
    await pay(owner, paid, 2500);
    const lines = [{ lineId: paid.lines[0].id, qty: 1 }];
    await send(owner, await owner.post(`/documents/${paid.id}/return`, { lines }));
  }
  const path = `/documents/${(await invoice()).id}/reminders`;
  assert.deepEqual([await countOn('03-21'), (await owner.get(path)).hold], [0, 'credit']);
  assert.equal((await owner.refused(409, 'POST', path)).code, 'nothingToRemind');

  const next = await invoice('2027-03-22');
  assert.equal((await owner.get(`/documents/${next.id}/reminders`)).amount, 3000);
  assert.equal(await countOn('03-23'), 1);
  assert.match(mails()[0].text, /INV-0004: \$40\.00.*Less your credit with us: \$10\.00\s+Total: \$30\.00/s);
});

test('the last reminder is the last that was delivered', async () => {
  const { owner, client, invoice, countOn, deliver } = await firm();
  const path = `/documents/${(await invoice()).id}`;
  inbox.refusals[client.email] = 550;
  assert.deepEqual([await countOn('03-21'), (await owner.get(`${path}/reminders`)).remindedAt], [0, null]);
  delete inbox.refusals[client.email];
  await owner.post(`/emails/${(await owner.get(`${path}/emails`)).items[0].id}/retry`);
  await deliver();
  assert.match((await owner.get(`${path}/reminders`)).remindedAt, /^2027-03-21/);
});

test('a corrected invoice’s email says once what it replaces, whatever its wording', async () => {
  const { owner, invoice, mails, deliver } = await firm();
  const { id } = await send(owner, await owner.post(`/documents/${(await invoice()).id}/correct`));
  for (const wording of [{}, { body: 'Here it is.' }]) await owner.post(`/documents/${id}/email`, wording);
  await deliver();
  const said = ['This replaces INV-0001'];
  assert.deepEqual(
    mails().map(({ text }) => text.match(/This replaces INV-\d+/g)),
    [said, said],
  );
});
