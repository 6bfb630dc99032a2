import assert from 'node:assert/strict';
import { test } from 'node:test';
import { task } from '#server/pipeline/declare.js';
import { execute } from '#server/pipeline/execute.js';
import { hearEvents } from './support/events.js';
import { addClient, addDraft, addIssued, line, pay } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const { services } = server.app;

const eventsOf = hearEvents(server);
const asJob = ({ workspace }, run) => execute(services, task('try', 'crm', run), { workspaceId: workspace.id });

test('public events reach the listener to all of them, once each', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner);
  const issue = (type = 'salesInvoice') => addIssued(owner, [line(1, 1000)], { partyId: client.id, type });
  const invoice = await issue();
  const payments = [await pay(owner, invoice, 400), await pay(owner, invoice, 600)];
  const [voided, proposal] = [await issue(), await issue('proposal')];
  await owner.post(`/documents/${voided.id}/void`);
  await owner.post(`/documents/${proposal.id}/accept`, {});
  const ticket = await owner.post('/tickets', { subject: 'Leak' });

  const events = eventsOf(owner);
  assert.deepEqual(
    events.map(({ name, recordId }) => [name, recordId]),
    [
      ['client.created', client.id],
      ['invoice.issued', invoice.id],
      ['payment.recorded', payments[0].id],
      ['invoice.paid', invoice.id],
      ['payment.recorded', payments[1].id],
      ['invoice.issued', voided.id],
      ['proposal.issued', proposal.id],
      ['invoice.voided', voided.id],
      ['proposal.accepted', proposal.id],
      ['ticket.opened', ticket.id],
    ],
  );
});

test("a draft and a supplier's bill are no invoice, and a write-off is no payment", async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner, { kind: 'both' });
  await addDraft(owner, [line(1, 100)], { partyId });
  await addIssued(owner, [line(1, 100)], { partyId, type: 'purchaseInvoice' });
  const invoice = await addIssued(owner, [line(1, 100)], { partyId });
  await owner.post(`/documents/${invoice.id}/write-off`, { reason: 'Gone' });
  const names = eventsOf(owner).map(({ name }) => name);
  assert.deepEqual(names, ['client.created', 'invoice.issued']);
});

test('an unknown name fails, and a failed call tells of nothing', async () => {
  const owner = await server.newOwner();
  const publishing = asJob(owner, async (ctx) => {
    await ctx.publish('client.created', { id: 'some-client' });
    await ctx.publish('client.craeted', { id: 'some-client' });
  });
  await assert.rejects(publishing, /not declared/);
  assert.deepEqual(eventsOf(owner), []);
});
