import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addClient, addIssued, creditNote, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

// A client who owes 1,000 on 20 March.
async function debtor() {
  const server = await startServer({ now: '2030-03-20T12:00:00Z' });
  const owner = await server.newOwner();
  const client = await addClient(owner);
  const invoice = await addIssued(owner, [line(1000, 1)], { partyId: client.id });
  const promise = (day, promisedAmount = 500) =>
    owner.post(`/clients/${client.id}/interactions`, {
      type: 'call',
      note: 'Will pay',
      promisedDate: `2030-${day}`,
      promisedAmount,
    });
  const statesOf = (...promises) =>
    Promise.all(promises.map(async ({ id }) => (await owner.get(`/interactions/${id}`)).promiseStatus));
  async function followUpsOn(day) {
    await server.travelTo(`2030-${day}T12:00:00Z`, owner);
    await server.runJob('promises');
    return (await owner.get('/follow-ups')).items.map(({ promiseStatus }) => promiseStatus);
  }
  return { owner, invoice, promise, statesOf, followUpsOn };
}

test('a write-off or a void ends a promise without keeping it', async () => {
  const { owner, invoice, promise, statesOf, followUpsOn } = await debtor();
  const made = await promise('03-25');
  await pay(owner, invoice, 100);
  await owner.post(`/documents/${invoice.id}/write-off`, { reason: 'Gone' });
  assert.deepEqual(await statesOf(made), ['lapsed']);
  assert.deepEqual([await followUpsOn('03-26'), await statesOf(made)], [[], ['lapsed']]);

  const other = await debtor();
  const voided = await other.promise('03-25');
  await other.owner.post(`/documents/${other.invoice.id}/void`);
  assert.deepEqual(await other.statesOf(voided), ['lapsed']);
});

test('a credit note keeps no promise, but paying what it leaves does', async () => {
  for (const [paid, state] of [
    [0, 'lapsed'],
    [100, 'kept'],
  ]) {
    const { owner, invoice, promise, statesOf } = await debtor();
    const made = await promise('03-25');
    await creditNote(owner, invoice, 600);
    assert.deepEqual(await statesOf(made), ['open']);
    await creditNote(owner, invoice, 400 - paid);
    if (paid) await pay(owner, invoice, paid);
    assert.deepEqual(await statesOf(made), [state]);
  }
});

test('money keeps only the promise that is due first', async () => {
  const { owner, invoice, promise, statesOf, followUpsOn } = await debtor();
  const [second, first] = [await promise('04-25'), await promise('03-25')];
  await pay(owner, invoice, 500);
  assert.deepEqual(await statesOf(first, second), ['kept', 'open']);
  assert.deepEqual([await followUpsOn('03-26'), await followUpsOn('04-26')], [[], ['broken']]);
  await pay(owner, invoice, 500);
  assert.deepEqual(await followUpsOn('04-27'), ['paidLate']);
});

test('a late instalment does not keep the next, but a promise made afterwards takes its place', async () => {
  const { owner, invoice, promise, statesOf, followUpsOn } = await debtor();
  const [, next] = [await promise('03-25', 300), await promise('04-25', 300)];
  await followUpsOn('03-26');
  await pay(owner, invoice, 300);
  assert.deepEqual([await followUpsOn('03-27'), await statesOf(next)], [['paidLate'], ['open']]);
  await followUpsOn('04-26');
  const again = await promise('05-05', 300);
  await pay(owner, invoice, 300);
  assert.deepEqual(await statesOf(again), ['kept']);
});

test('a broken promise loses its follow-up with a new date, and gets one when it breaks again', async () => {
  const { owner, promise, followUpsOn } = await debtor();
  const path = `/interactions/${(await promise('03-25')).id}`;
  await followUpsOn('03-26');
  await owner.patch(path, { note: 'Reworded' });
  assert.deepEqual(await followUpsOn('03-27'), ['broken']);
  await owner.patch(path, { promisedDate: '2030-04-01' });
  assert.deepEqual([await followUpsOn('03-28'), await followUpsOn('04-02')], [[], ['broken']]);
  await owner.patch(path, { promisedDate: null });
  assert.deepEqual(await followUpsOn('04-03'), []);
});
