import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { AGEING_BANDS } from '#domain/figures.js';
import { verify } from '#server/verify/verify.js';
import { newPortalUser } from './support/caller.js';
import { addBuyer, newEInvoicer, xmlOf } from './support/eInvoices.js';
import { startMailServer } from './support/mailServer.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { visit, wordsOf } from './support/proposals.js';
import { addClient, addIssued, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

const inbox = await startMailServer();

// A firm on 1 March, with one invoice that falls due on the 20th.
async function firm(amount, settings) {
  const server = await startServer({ env: { SMTP_URL: inbox.url }, now: '2027-03-01T10:00Z' });
  const owner = await server.newOwner();
  const client = await addClient(owner, { email: `${randomUUID()}@client.example` });
  if (settings) await owner.patch('/reminder-settings', { enabled: true, ...settings });
  const invoice = await addIssued(owner, [line(1, amount)], { partyId: client.id, dueDate: '2027-03-20' });
  // Answers the subjects of what arrived. The job runs three times, as on servers that know nothing of each other.
  async function on(day) {
    const earlier = inbox.to(client.email).length;
    await server.travelTo(`2027-${day}T10:00Z`, owner);
    for (let run = 0; run < 3; run += 1) {
      await server.app.services.database.transaction('test', (db) =>
        db.updateTable('reminderSettings').set({ lastRunOn: '' }).execute(),
      );
      await server.runJob('reminders');
    }
    await server.runJob('outbox');
    return inbox
      .to(client.email)
      .slice(earlier)
      .map(({ subject }) => subject);
  }
  const fees = async () => (await owner.get('/documents')).items.filter(({ id }) => id !== invoice.id).reverse();
  const feeTotals = async () => (await fees()).map(({ total }) => total);
  return { server, owner, client, invoice, path: `/documents/${invoice.id}`, on, fees, feeTotals };
}

test('a late fee of 10% on 500.00 is one untaxed invoice, which names the late one and goes with the reminder', async () => {
  const { server, owner, client, path, on, fees } = await firm(50_000, {
    steps: [5],
    stepOptions: [{ days: 5, feePercent: 10 }],
  });
  await owner.post('/tax-rates', { name: 'VAT', rate: 20, isDefault: true });
  assert.deepEqual(await on('03-25'), ['Payment reminder from Test Works: $550.00']);
  const [fee, ...others] = await fees();
  assert.deepEqual([fee.total, fee.status, fee.dueDate, others], [5000, 'sent', '2027-03-25', []]);
  assert.equal((await owner.get(`/documents/${fee.id}`)).lines[0].description, 'Late fee for invoice INV-0001');
  assert.equal((await owner.get(path)).total, 50_000);
  assert.equal(inbox.to(client.email)[0].attachments.length, 2);
  assert.deepEqual(await on('03-30'), []);
  assert.deepEqual(await verify(server.app.services.database), []);
});

test('interest on 1,000.00 for 45 days at 10% is 12.33, and a later step charges only the days since', async () => {
  const stepOptions = [45, 55].map((days) => ({ days, interestRate: 10 }));
  const { owner, invoice, on, feeTotals } = await firm(100_000, { steps: [45, 55], stepOptions });
  await on('05-04');
  await pay(owner, invoice, 27_000);
  await on('05-14');
  assert.deepEqual(await feeTotals(), [1233, 200]);
});

test('a step charges once though the due date moves or the fee is waived, and a fee earns no fee', async () => {
  const { owner, invoice, path, on, fees, feeTotals } = await firm(10_000, {
    steps: [2],
    stepOptions: [{ days: 2, feeAmount: 500 }],
  });
  await on('03-22');
  await owner.patch(path, { dueDate: '2027-04-01' });
  assert.equal((await on('04-03')).length, 1);
  await pay(owner, invoice, 10_000);
  await on('04-20');
  await owner.post(`/documents/${(await fees())[0].id}/void`);
  assert.deepEqual([await on('05-20'), await feeTotals()], [[], [500]]);
});

test('a client who was never reminded starts with the first step, and a pause or a reminder by hand charges nothing', async () => {
  const settings = { steps: [3, 14, 30], stepOptions: [{ days: 30, feeAmount: 500 }] };
  const { owner, path, on, feeTotals } = await firm(10_000, settings);
  await owner.patch(`${path}/reminders`, { paused: true });
  assert.deepEqual(await on('05-01'), []);
  await owner.patch(`${path}/reminders`, { paused: false });
  assert.deepEqual(await on('05-02'), ['Payment reminder from Test Works: $100.00']);
  await on('05-03');
  await owner.post(`${path}/reminders`);
  assert.deepEqual(await feeTotals(), []);
});

test('a fee is an e-invoice where its client gets those, and one that cannot be issued holds up no reminder', async () => {
  const { server } = await firm(1);
  const owner = await newEInvoicer(server);
  await owner.patch('/reminder-settings', { enabled: true, steps: [5], stepOptions: [{ days: 5, feeAmount: 500 }] });
  const buyers = [];
  for (const email of ['whole@einvoice.example', 'moved@einvoice.example']) {
    buyers.push(await addBuyer(owner, { email, eInvoiceFormat: 'xrechnung' }));
    await addIssued(owner, [line(1, 10_000, 19)], { partyId: buyers.at(-1).id, dueDate: '2027-03-20' });
  }
  await owner.patch(`/clients/${buyers[1].id}`, { buyerReference: '' });
  await server.travelTo('2027-03-25T10:00Z', owner);
  for (const job of ['reminders', 'outbox']) await server.runJob(job);

  assert.deepEqual(
    buyers.map(({ email }) => /\d+\.\d\d/.exec(inbox.to(email)[0].subject)[0]),
    ['124.00', '119.00'],
  );
  assert.match(
    await xmlOf(owner, (await owner.get(`/documents?partyId=${buyers[0].id}`)).items[0], 'facturx'),
    /CategoryCode>O</,
  );
  assert.match(inbox.to(buyers[0].email)[0].attachments.at(-1).filename, /xrechnung\.xml$/);
  assert.equal((await owner.get('/notifications')).items[0].event, 'lateFeeDrafted');
});

const PLAN = ['03-20', '04-20', '05-20'].map((day) => ({ dueDate: `2027-${day}`, amount: 10_000 }));

test('lists, the calendar and the assistant call due only the instalments that are', async () => {
  const { server, owner, client, invoice, path } = await firm(30_000);
  await owner.put(`${path}/instalments`, { instalments: PLAN });
  await pay(owner, invoice, 4000);
  await server.travelTo('2027-03-25T10:00Z', owner);
  const portal = await newPortalUser(owner, client);
  const lists = [
    owner.get('/documents'),
    owner.get(`/receipts/invoices?partyId=${client.id}`),
    portal.get('/portal/invoices'),
  ];
  for (const { items } of await Promise.all(lists))
    assert.deepEqual(items[0].duePart, { dueDate: '2027-03-20', amount: 6000 });

  const dueOn = async (date) =>
    (await owner.get(`/insights/calendar/entries?kind=invoices&date=${date}`)).items.map(({ amount }) => amount);
  assert.deepEqual([await dueOn('2027-03-20'), await dueOn('2027-05-20')], [[6000], [10_000]]);
  assert.deepEqual(
    (await owner.get('/insights/calendar?month=2027-04')).days.map(({ date }) => date),
    ['2027-04-20'],
  );
  const ask = async (question) => (await owner.post('/assistant', { question })).result.amount;
  assert.deepEqual(
    [await ask('which invoices are overdue'), await ask('unpaid total'), await ask('what is due this month')],
    [6000, 26_000, 6000],
  );
});

test('a corrected invoice keeps its instalments, and is charged for no step or day twice', async () => {
  const stepOptions = [10, 20].map((days) => ({ days, interestRate: 36.5, feeAmount: days === 10 ? 500 : 0 }));
  const { owner, path, on, fees } = await firm(30_000, { steps: [10, 20], stepOptions });
  await owner.put(`${path}/instalments`, { instalments: PLAN });
  await on('03-30');
  const { id } = await owner.post(`${path}/correct`);
  const copy = await owner.patch(`/documents/${id}`, { lines: [line(1, 60_000)], send: {} });
  assert.deepEqual(
    copy.instalments,
    PLAN.map(({ dueDate }) => ({ dueDate, amount: 20_000, open: 20_000 })),
  );
  for (const day of ['03-31', '04-09']) await on(day);
  const charged = (await fees()).filter((it) => it.id !== id).map(({ total }) => total);
  // 5.00 and ten days on 100.00, then the ten days since on 200.00.
  assert.deepEqual(charged, [600, 200]);
});

test('two instalments that are asked for together are due by the later one’s date', async () => {
  const { server, owner, client, path, on } = await firm(30_000, { steps: [3] });
  await owner.put(`${path}/instalments`, { instalments: PLAN });
  await on('04-25');
  assert.match(inbox.to(client.email)[0].text, /\$200\.00, due Apr 20, 2027/);
  await owner.post(`${path}/email`, {});
  await server.runJob('outbox');
  assert.match(inbox.to(client.email)[1].text, /Due date: Apr 20, 2027/);
  const page = await visit((await owner.post(`${path}/share-link`)).url);
  assert.match(page.text, /Due Apr 20, 2027/);
  const totals = /Still to pay in all \$300\.00.+Due by Apr 20, 2027 \$200\.00/s;
  assert.match(wordsOf(page), totals);
  if (!NO_PDF_READER) assert.match(textOf(await owner.get(`${path}/pdf`)), totals);
});

test('reminders, the pay page and the due date follow an invoice’s instalments', async () => {
  const { server, owner, client, invoice, path, on } = await firm(30_000, { steps: [3] });
  await owner.put(`${path}/instalments`, { instalments: PLAN });
  assert.deepEqual(await on('03-23'), ['Payment reminder from Test Works: $100.00']);
  const payment = await pay(owner, invoice, 14_000);
  const { dueDate, daysOverdue, instalments } = await owner.get(path);
  assert.deepEqual([dueDate, daysOverdue, instalments.map(({ open }) => open)], ['2027-04-20', 0, [0, 6000, 10_000]]);
  const page = await (await fetch((await owner.post(`${path}/share-link`)).url)).text();
  const portal = await newPortalUser(owner, client);
  assert.equal((await portal.get('/portal/invoices')).items[0].hasInstalments, true);
  assert.match(page, /class="figure">\$60\.00</);
  assert.deepEqual([await on('04-22'), await on('04-23')], [[], ['Payment reminder from Test Works: $60.00']]);

  await owner.post(`/payments/${payment.id}/reverse`, {});
  assert.equal((await owner.get(path)).dueDate, '2027-03-20');
  assert.deepEqual(await verify(server.app.services.database), []);
});

test('ageing and a client’s overdue figure count each instalment on its own date, on earlier days too', async () => {
  const { owner, client, invoice, path, on } = await firm(30_000);
  await owner.put(`${path}/instalments`, { instalments: PLAN });
  await on('04-25');
  await pay(owner, invoice, 4000);
  const bandsOn = async (asOf) => {
    const report = await owner.get(`/reports/receivables?asOf=2027-${asOf}`);
    return [report.total, ...AGEING_BANDS.slice(0, 3).map(({ name }) => report[name])];
  };
  assert.deepEqual(await bandsOn('04-25'), [26_000, 10_000, 10_000, 6000]);
  assert.deepEqual(await bandsOn('03-25'), [30_000, 20_000, 10_000, 0]);
  assert.equal((await owner.get(`/clients/${client.id}`)).overdue, 16_000);
});

test('instalments add up to the balance, in order, and own the due date until they are removed', async () => {
  const { owner, path } = await firm(30_000);
  const refusalOf = async (instalments) =>
    Object.keys((await owner.refused(400, 'PUT', `${path}/instalments`, { instalments })).fields);
  assert.deepEqual(await refusalOf(PLAN.slice(1)), ['instalments']);
  assert.deepEqual(await refusalOf(PLAN.toReversed()), ['instalments[1].dueDate']);
  await owner.put(`${path}/instalments`, { instalments: PLAN });
  await owner.refused(400, 'PATCH', path, { dueDate: '2027-06-01' });
  await owner.put(`${path}/instalments`, { instalments: [] });
  assert.equal((await owner.patch(path, { dueDate: '2027-06-01' })).dueDate, '2027-06-01');
});

test('a recurring invoice names its period in the client’s language', async () => {
  const { server, owner, fees: others } = await firm(1);
  const { id: partyId } = await addClient(owner, { language: 'de' });
  const lines = [{ ...line(1, 100), description: '{month}, {lastMonth}, {year}, {period}, {other} {constructor}' }];
  await owner.post('/recurring-invoices', {
    partyId,
    lines,
    frequency: 'monthly',
    nextDate: '2027-03-01',
    mode: 'draft',
  });
  await server.runJob('billRecurring');
  const made = await owner.get(`/documents/${(await others())[0].id}`);
  assert.equal(
    made.lines[0].description,
    'März 2027, Februar 2027, 2027, 1. März 2027 – 31. März 2027, {other} {constructor}',
  );
});
