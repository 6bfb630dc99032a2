import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newStaff } from './support/caller.js';
import { addClient, addIssued, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

async function setUp(details) {
  const server = await startServer({ now: '2030-03-20T12:00:00Z' });
  const owner = await server.newOwner(details);
  const client = await addClient(owner);
  const log = (entry, caller = owner) =>
    caller.post(`/clients/${client.id}/interactions`, { type: 'call', note: 'Rang them', ...entry });
  const bill = (amount, rest) => addIssued(owner, [line(1, amount)], { partyId: client.id, ...rest });
  return { server, owner, client, log, bill };
}

const OVERDUE = { issueDate: '2030-01-01', dueDate: '2030-02-01' };
const todayOf = async (caller) => (await caller.get('/follow-ups?today=true')).items;
const noticesOf = async (caller) =>
  (await caller.get('/notifications')).items.filter(({ event }) => event !== 'staffJoined').map(({ title }) => title);

test('the timeline merges its sources, newest first, whatever the page size', async () => {
  const { owner, client, log, bill } = await setUp();
  const inquiry = await owner.post('/inquiries', { subject: 'Valves', body: 'How much?', clientId: client.id });
  await owner.post(`/inquiries/${inquiry.id}/replies`, { body: 'Phoned back', isNote: true });
  const invoice = await bill(1000);
  const at = '2030-01-05T10:00:00.000Z';
  const early = [await log({ at }), await pay(owner, invoice, 10, { at }), await log({ at })];
  const call = await log({ note: 'About the Müller order' });
  const timeline = (query) => owner.get(`/clients/${client.id}/timeline?${new URLSearchParams(query)}`);

  const { items } = await timeline();
  const expected = [call, invoice, inquiry, inquiry, ...early.toReversed()].map(({ id }) => id);
  assert.deepEqual(
    items.map(({ recordId }) => recordId),
    expected,
  );
  assert.equal(
    items.map(({ kind }) => kind).join(' '),
    'interaction salesInvoice inquiry inquiry interaction payment interaction',
  );
  for (const limit of [1, 2, 3, 7]) {
    const pages = [await timeline({ limit })];
    while (pages.at(-1).nextCursor) pages.push(await timeline({ limit, cursor: pages.at(-1).nextCursor }));
    assert.deepEqual(
      pages.flatMap((page) => page.items),
      items,
    );
  }
  assert.deepEqual((await timeline({ q: 'muller' })).items, [items[0]]);
  assert.deepEqual((await timeline({ q: 'phoned' })).items, [items[2]]);
  assert.deepEqual((await timeline({ q: 'inv-0001' })).items, [items[1], items[5]]);
  assert.equal((await timeline({ group: 'documents' })).items.length, 2);

  const quoter = await newStaff(owner, { crm: 'view', proposals: 'view' });
  await bill(500, { type: 'proposal' });
  const seen = await quoter.get(`/clients/${client.id}/timeline?group=documents`);
  assert.deepEqual(
    seen.items.map(({ kind }) => kind),
    ['proposal'],
  );
});

test('an entry is edited against its version, and found by its new words', async () => {
  const { owner, client, log } = await setUp();
  const { id, version, at } = await log({ followUpDate: '2030-04-01' });
  const edited = await owner.patch(`/interactions/${id}`, { note: 'Wants a discount', version });
  assert.deepEqual([edited.at, edited.followUpDate], [at, '2030-04-01']);
  await owner.refused(409, 'PATCH', `/interactions/${id}`, { note: 'Stale', version });
  assert.equal((await owner.get(`/clients/${client.id}/interactions?q=discount`)).items.length, 1);
  await owner.patch(`/interactions/${id}`, { followUpDate: null });
  assert.deepEqual((await owner.get('/follow-ups')).items, []);
});

test('a follow-up reaches its assignee when set, and once more on its morning', async () => {
  const { server, owner, log } = await setUp({ timeZone: 'America/New_York' });
  const [seller, bystander] = [await newStaff(owner, { crm: 'view' }), await newStaff(owner, { crm: 'view' })];
  await log({ followUpDate: '2030-03-22', followUpAssigneeId: seller.user.id });
  assert.deepEqual(await noticesOf(seller), ['Follow up with Harbour Tools on Mar 22, 2030']);

  const stateAt = async (instant) => {
    await server.travelTo(instant, owner, seller, bystander);
    await server.runJob('followUps');
    return [(await todayOf(seller)).length, (await noticesOf(seller)).length];
  };
  assert.deepEqual(await stateAt('2030-03-22T02:00:00Z'), [0, 1]);
  assert.deepEqual(await stateAt('2030-03-22T06:00:00Z'), [1, 1]);
  assert.deepEqual(await stateAt('2030-03-22T13:00:00Z'), [1, 2]);
  assert.deepEqual(await stateAt('2030-03-25T13:00:00Z'), [1, 2]);
  assert.deepEqual(await todayOf(owner), []);

  const [{ id }] = await todayOf(seller);
  await bystander.refused(403, 'PATCH', `/follow-ups/${id}`, { done: true });
  await seller.patch(`/follow-ups/${id}`, { done: true });
  assert.deepEqual(await todayOf(seller), []);
});

test('a promise is kept once the promised amount is paid', async () => {
  const { server, owner, client, log, bill } = await setUp();
  const late = await bill(1000, OVERDUE);
  await pay(owner, late, 100);
  await bill(5000);
  const { id, promisedAmount } = await log({ promisedDate: '2030-03-25' });
  const state = async () => [
    (await owner.get(`/interactions/${id}`)).promiseStatus,
    Boolean((await owner.get(`/clients/${client.id}`)).promise),
  ];
  assert.equal(promisedAmount, 900);
  await pay(owner, late, 899);
  assert.deepEqual(await state(), ['open', true]);
  const last = await pay(owner, late, 1);
  assert.deepEqual(await state(), ['kept', false]);
  await owner.post(`/payments/${last.id}/reverse`);
  assert.deepEqual(await state(), ['open', true]);
  await pay(owner, late, 1);

  await server.travelTo('2030-03-26T12:00:00Z', owner);
  await server.runJob('promises');
  assert.deepEqual(await state(), ['kept', false]);
  assert.deepEqual(await todayOf(owner), []);
});

test('a broken promise comes back as one follow-up, the day after its date', async () => {
  const { server, owner, log, bill } = await setUp();
  await bill(1000, OVERDUE);
  const { id } = await log({ promisedDate: '2030-03-25', promisedAmount: 400 });
  const reasonsAt = async (instant) => {
    await server.travelTo(instant, owner);
    await server.runJob('promises');
    return (await todayOf(owner)).map(({ reason }) => reason);
  };
  assert.deepEqual(await reasonsAt('2030-03-25T23:00:00Z'), []);
  assert.deepEqual(await reasonsAt('2030-03-26T09:00:00Z'), ['brokenPromise']);
  assert.deepEqual(await reasonsAt('2030-03-27T09:00:00Z'), ['brokenPromise']);
  assert.deepEqual(await noticesOf(owner), ['Harbour Tools did not pay as promised']);

  const unchanged = { promisedDate: '2030-03-25', promisedAmount: 400 };
  assert.equal((await owner.patch(`/interactions/${id}`, { note: 'Typo', ...unchanged })).promiseStatus, 'broken');
});

test('a promise needs a debt, a date to come and view on invoices', async () => {
  const { owner, client, log, bill } = await setUp();
  const refusal = (status, entry, caller = owner) =>
    caller.refused(status, 'POST', `/clients/${client.id}/interactions`, { type: 'call', note: 'x', ...entry });
  assert.equal((await refusal(409, { promisedDate: '2030-04-01' })).code, 'nothingOwed');
  await bill(1000);
  assert.ok((await refusal(400, { promisedDate: '2030-03-19' })).fields.promisedDate);
  assert.ok((await refusal(409, { promisedDate: '2030-04-01', promisedAmount: 1001 })).fields.promisedAmount);

  // The refusal is the same whether or not a guess at the hidden promise is right.
  const seller = await newStaff(owner, { crm: 'view create edit' });
  await refusal(403, { promisedDate: '2030-04-01' }, seller);
  const { id } = await log({ promisedDate: '2030-04-01' });
  await seller.refused(403, 'PATCH', `/interactions/${id}`, { promisedAmount: 1000 });
  await seller.patch(`/interactions/${id}`, { note: 'Reworded' });
  assert.equal((await owner.get(`/interactions/${id}`)).promiseStatus, 'open');
});

test('a broken promise’s follow-up says when the money has come after all', async () => {
  const { server, owner, log, bill } = await setUp();
  const invoice = await bill(5000, OVERDUE);
  await log({ promisedDate: '2030-03-21', promisedAmount: 2000 });
  await server.travelTo('2030-03-23T12:00:00Z', owner);
  await server.runJob('promises');
  assert.equal((await todayOf(owner))[0].promiseStatus, 'broken');
  await pay(owner, invoice, 2000);
  assert.equal((await todayOf(owner))[0].promiseStatus, 'paidLate');
});

test('a follow-up that its assignee may no longer see becomes everyone’s on its day', async () => {
  const { server, owner, log } = await setUp();
  const { id, roleId } = await (await newStaff(owner, { crm: 'view' })).get('/me');
  await log({ followUpDate: '2030-03-22', followUpAssigneeId: id });
  await owner.patch(`/roles/${roleId}`, { permissions: { hr: { view: true } } });
  await server.travelTo('2030-03-22T12:00:00Z', owner);
  await server.runJob('followUps');
  assert.deepEqual(
    [(await todayOf(owner)).length, await noticesOf(owner)],
    [1, ['Follow up with Harbour Tools today']],
  );
});
