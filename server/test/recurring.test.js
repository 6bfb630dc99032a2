import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import billRecurring from '#server/jobs/billRecurring.js';
import { createScheduler } from '#server/pipeline/scheduler.js';
import { newStaff } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { addClient, addIssued, addProduct, line, stockOf } from './support/records.js';
import { startServer } from './support/server.js';

const START = '2028-01-30T12:00:00Z';

async function setUp(options, workspace) {
  const server = await startServer({ now: START, ...options });
  const owner = await server.newOwner(workspace);
  async function runOn(day, time = '12:00') {
    await server.travelTo(`${day}T${time}:00Z`, owner);
    await server.runJob('billRecurring');
  }
  return { server, owner, runOn };
}

async function addSchedule(owner, details) {
  const partyId = details?.partyId ?? (await addClient(owner)).id;
  const usual = { frequency: 'monthly', nextDate: '2028-01-31', lines: [line(1, 1000, 20)] };
  return owner.post('/recurring-invoices', { ...usual, ...details, partyId });
}

const pathOf = ({ id }) => `/recurring-invoices/${id}`;
const invoicesOf = async (owner, { id }) => (await owner.get(`/documents?recurringId=${id}`)).items.reverse();
const datesOf = async (owner, schedule) => (await invoicesOf(owner, schedule)).map(({ issueDate }) => issueDate);
const noticesOf = async (owner) => (await owner.get('/notifications')).items.map(({ title }) => title);

test('monthly from 31 January keeps to month ends, and catches up once after downtime', async () => {
  const { owner, runOn } = await setUp();
  const schedule = await addSchedule(owner, { paymentTerms: 10 });
  await runOn('2028-01-30');
  assert.deepEqual(await datesOf(owner, schedule), []);
  await runOn('2028-03-01');
  // Neither saving the schedule nor deleting one of its drafts changes what follows.
  await owner.patch(pathOf(schedule), { ...(await owner.get(pathOf(schedule))), notes: 'Thanks' });
  await owner.remove(`/documents/${(await invoicesOf(owner, schedule))[0].id}`);
  await runOn('2028-06-02');
  await runOn('2028-06-02');
  assert.deepEqual(await datesOf(owner, schedule), ['2028-02-29', '2028-03-31', '2028-04-30', '2028-05-31']);
  const { status, total, dueDate } = (await invoicesOf(owner, schedule))[0];
  assert.deepEqual([status, total, dueDate], ['draft', 1200, '2028-03-10']);
  assert.equal((await owner.get(pathOf(schedule))).nextDate, '2028-06-30');
});

test('each invoice names the days that it bills, and where the goods go', async () => {
  const { owner, runOn } = await setUp();
  const lines = [line(1, 1000, 0, { description: '{period}' })];
  const ahead = await addSchedule(owner, { servicePeriod: 'ahead', deliveryAddress: 'Dock 4', lines });
  const arrears = await addSchedule(owner, { servicePeriod: 'arrears', lines });
  await runOn('2028-02-29');
  async function secondOf(schedule) {
    const invoice = await owner.get(`/documents/${(await invoicesOf(owner, schedule))[1].id}`);
    return [invoice.serviceFrom, invoice.serviceTo, invoice.lines[0].description, invoice.deliveryAddress];
  }
  assert.deepEqual(await secondOf(ahead), ['2028-02-29', '2028-03-30', 'Feb 29, 2028 – Mar 30, 2028', 'Dock 4']);
  assert.deepEqual(await secondOf(arrears), ['2028-01-31', '2028-02-28', 'Jan 31, 2028 – Feb 28, 2028', '']);
});

test('a period starts at midnight in the workspace', async () => {
  const { owner, runOn } = await setUp({}, { timeZone: 'America/New_York' });
  const schedule = await addSchedule(owner);
  await runOn('2028-01-31', '04:30');
  assert.deepEqual(await datesOf(owner, schedule), []);
  await runOn('2028-01-31', '05:30');
  assert.deepEqual(await datesOf(owner, schedule), ['2028-01-31']);
});

test('two runs at once, as on two servers, bill each period once', async () => {
  const { server, owner } = await setUp();
  const schedule = await addSchedule(owner, { frequency: 'weekly', mode: 'send' });
  await server.travelTo('2028-03-27T12:00:00Z', owner);
  const otherServer = createScheduler(server.app.services, [billRecurring]);
  await Promise.all([server.runJob('billRecurring'), otherServer.run('billRecurring')]);
  const dates = await datesOf(owner, schedule);
  assert.deepEqual([dates.length, new Set(dates).size, dates.at(-1)], [9, 9, '2028-03-27']);
  assert.equal((await owner.get('/dashboard')).unpaidTotal, 9 * 1200);
});

test('a pause skips its periods, an end date ends it, and a date is never billed again', async () => {
  const { owner, runOn } = await setUp();
  const schedule = await addSchedule(owner, { endDate: '2028-05-15' });
  await runOn('2028-01-31');
  await owner.patch(pathOf(schedule), { nextDate: '2028-01-31' });
  await runOn('2028-01-31');
  await owner.patch(pathOf(schedule), { paused: true });
  await runOn('2028-04-02');
  assert.equal((await owner.patch(pathOf(schedule), { paused: false })).nextDate, '2028-04-30');
  await runOn('2028-09-01');
  assert.deepEqual(await datesOf(owner, schedule), ['2028-01-31', '2028-04-30']);
  assert.equal((await owner.get(pathOf(schedule))).status, 'ended');
  assert.ok((await owner.refused(400, 'PATCH', pathOf(schedule), { nextDate: '2028-08-01' })).fields.nextDate);
});

test('it issues and emails, and says so when a client has no address', async () => {
  const mailServer = await startMailServer();
  after(mailServer.close);
  const { server, owner, runOn } = await setUp({ env: { SMTP_URL: mailServer.url, MAIL_FROM: 'books@example.com' } });
  await addSchedule(owner, { mode: 'send', partyId: (await addClient(owner, { email: 'pay@example.com' })).id });
  await runOn('2028-01-31');
  const silent = await addSchedule(owner, { mode: 'send' });
  await runOn('2028-02-01');
  await server.runJob('outbox');
  const attached = mailServer.to('pay@example.com').map(({ attachments }) => attachments[0].mimeType);
  assert.deepEqual(attached, ['application/pdf']);
  assert.equal((await invoicesOf(owner, silent))[0].status, 'sent');
  assert.deepEqual(await noticesOf(owner), ['INV-0002 was issued, but not emailed']);
});

test('a failing schedule tells its owner once, blocks no other, and recovers', async () => {
  const { owner, runOn } = await setUp();
  const [item, main] = [await addProduct(owner), await owner.post('/warehouses', { name: 'Main' })];
  const failing = await addSchedule(owner, { mode: 'send', lines: [line(2, 1000, 0, { itemId: item.id })] });
  const healthy = await addSchedule(owner);
  await owner.post('/warehouses', { name: 'Van' });
  await runOn('2028-02-01');
  await runOn('2028-02-02');
  assert.deepEqual(
    (await invoicesOf(owner, healthy)).map(({ number }) => number),
    ['INV-0001'],
  );
  assert.equal((await owner.get(pathOf(failing))).problem, 'Choose the warehouse for these products.');
  assert.deepEqual((await noticesOf(owner)).sort(), [
    'Harbour Tools was not billed for Jan 31, 2028',
    'INV-0001 is ready to send',
  ]);

  await owner.patch(pathOf(failing), { warehouseId: main.id });
  await runOn('2028-02-02');
  assert.deepEqual([await datesOf(owner, failing), await stockOf(owner, item)], [['2028-01-31'], -2]);
  assert.equal((await owner.get(pathOf(failing))).problem, null);
});

test('only someone who may send can make a schedule that sends', async () => {
  const { owner } = await setUp();
  const [clerk, { id: partyId }] = [await newStaff(owner, { invoices: 'view create' }), await addClient(owner)];
  const schedule = await addSchedule(clerk, { partyId });
  await clerk.refused(403, 'POST', '/recurring-invoices', { ...schedule, mode: 'send' });
});

test('a clock that is a year ahead bills nothing, and leaves the schedule as it was', async () => {
  const { owner, runOn } = await setUp();
  const schedule = await addSchedule(owner, { mode: 'send' });
  await runOn('2029-01-30');
  await runOn('2029-01-30');
  assert.deepEqual([await datesOf(owner, schedule), (await owner.get(pathOf(schedule))).missed], [[], 12]);
  assert.deepEqual(await noticesOf(owner), ['Harbour Tools was not billed for Jan 31, 2028']);
  await runOn('2028-01-30');
  const { missed, problem, nextDate } = await owner.get(pathOf(schedule));
  assert.deepEqual([missed, problem, nextDate], [0, null, '2028-01-31']);
  await owner.refused(409, 'POST', `${pathOf(schedule)}/catch-up`);
});

test('a person has a long catch-up billed or skipped, and is asked again the next time', async () => {
  const { owner, runOn } = await setUp();
  const [billed, skipped] = [await addSchedule(owner), await addSchedule(owner)];
  await runOn('2028-06-02');
  await owner.post(`${pathOf(billed)}/catch-up`);
  await owner.post(`${pathOf(skipped)}/catch-up`, { skip: true });
  await runOn('2028-06-30');
  assert.deepEqual([(await datesOf(owner, billed)).length, await datesOf(owner, skipped)], [6, ['2028-06-30']]);
  await runOn('2029-06-30');
  assert.deepEqual([(await datesOf(owner, billed)).length, (await owner.get(pathOf(billed))).missed], [6, 12]);
});

test('an invoice that started a schedule, or came from one, starts no other', async () => {
  const { owner, runOn } = await setUp();
  const { id, partyId } = await addIssued(owner, [line(1, 1000, 20)]);
  const schedule = await addSchedule(owner, { partyId, documentId: id });
  await runOn('2028-01-31');
  const invoices = await invoicesOf(owner, schedule);
  assert.equal(invoices.length, 2);
  for (const { id: documentId } of invoices) {
    assert.equal((await owner.get(`/documents/${documentId}/history`)).recurringId, schedule.id);
    const again = { ...schedule, nextDate: '2028-02-29', documentId };
    assert.equal((await owner.refused(409, 'POST', '/recurring-invoices', again)).code, 'alreadyRecurring');
  }
  assert.equal((await owner.get('/recurring-invoices')).items.length, 1);
});
