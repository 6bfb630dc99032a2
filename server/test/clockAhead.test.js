import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMailServer } from './support/mailServer.js';
import { linkFor, standingOf, startPayingServer } from './support/payments.js';
import { addClient, addIssued, line } from './support/records.js';

const inbox = await startMailServer();
const { server, stripe, newMerchant } = await startPayingServer({ env: { SMTP_URL: inbox.url } });
const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

async function runAYearAhead(job, owner) {
  await server.travelTo(inDays(365));
  await server.runJob(job);
  await server.travelTo(inDays(0), owner);
  await server.runJob('resumeWaits');
}

test('a mail that was put off while the clock was ahead is tried again', async () => {
  const owner = await server.newOwner();
  const email = 'busy@later.example';
  const invoice = await addIssued(owner, [line(1, 100)], { partyId: (await addClient(owner, { email })).id });
  inbox.refusals[email] = 451;
  await owner.post(`/documents/${invoice.id}/email`, {});
  await runAYearAhead('outbox', owner);
  assert.equal(inbox.to(email).length, 0);
  delete inbox.refusals[email];
  await server.runJob('outbox');
  assert.equal(inbox.to(email).length, 1);
});

test('a checkout that seemed a year old is watched again', async () => {
  const owner = await newMerchant();
  const invoice = await addIssued(owner, [line(1, 6000)]);
  const url = await linkFor(owner, invoice, 'stripe');
  await runAYearAhead('checkPayments', owner);
  stripe.pay(url);
  await server.runJob('checkPayments');
  assert.deepEqual(await standingOf(owner, invoice), ['paid', 0, 0]);
});

test('a payment that was found while the clock was ahead is watched for refunds', async () => {
  const owner = await newMerchant();
  const invoice = await addIssued(owner, [line(1, 6000)]);
  stripe.pay(await linkFor(owner, invoice, 'stripe'));
  await runAYearAhead('checkPayments', owner);
  const checkout = await server.db
    .selectFrom('checkouts')
    .selectAll()
    .where('documentId', '=', invoice.id)
    .executeTakeFirst();
  assert.deepEqual(
    [checkout.status, checkout.nextCheckAt < inDays(1), checkout.changedAt < inDays(1)],
    ['succeeded', true, true],
  );
});
