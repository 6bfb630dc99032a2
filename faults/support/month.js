import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { importAll } from '#server/config/discover.js';
import { callerAt, newOwner } from '../../server/test/support/caller.js';
import { addBuyer, newEInvoicer, xmlOf } from '../../server/test/support/eInvoices.js';
import { startMailbox } from '../../server/test/support/mailServer.js';
import { addIssued, line } from '../../server/test/support/records.js';

// The mail server and the webhooks' receiver are on this machine.
export const MONTH_SETTINGS = { ALLOW_PRIVATE_ADDRESSES: '127.0.0.1' };

const stories = (await importAll('../../faults/month')).flatMap(([, file]) => Object.values(file));

// What the firms of one server share: a mailbox, a receiver of webhooks and a supplier's e-invoice.
export async function surroundingsOf(url) {
  const receiver = createServer((request, response) => request.resume().on('end', () => response.end()));
  await once(receiver.listen(0, '127.0.0.1').unref(), 'listening');
  const supplier = await newEInvoicer({ newOwner: (details) => newOwner(url, details) });
  const { id: partyId } = await addBuyer(supplier, { eInvoiceFormat: 'peppol' });
  return {
    mailbox: await startMailbox(),
    receiverUrl: `http://127.0.0.1:${receiver.address().port}/hook`,
    supplierXml: await xmlOf(supplier, await addIssued(supplier, [line(3, 1500, 19)], { partyId })),
  };
}

// The owner as the app calls: each write has one key, however often `withFault` sends it.
function faulted({ session }, currentUrl, withFault) {
  const writing = (method) => async (path, body) => {
    const headers = { 'Idempotency-Key': randomUUID() };
    const answer = await withFault((url) => callerAt(url, session).call(method, path, body, headers));
    assert.ok(answer.status < 300, `${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  return {
    get: (path) => callerAt(currentUrl(), session).get(path),
    ...{ post: writing('POST'), put: writing('PUT'), patch: writing('PATCH'), remove: writing('DELETE') },
  };
}

// A new firm does one of each kind of write. `withFault(send)` calls `send(url)` as often as it likes, and gives the
// answer that counts. Answers the owner.
export async function workAMonth(surroundings, currentUrl, withFault = (send) => send(currentUrl())) {
  const plain = await newOwner(currentUrl(), { currency: 'EUR', timeZone: 'UTC' });
  const owner = faulted(plain, currentUrl, withFault);
  const client = await plain.post('/clients', { name: 'Harbour Tools', email: 'harbour@example.com' });
  const firm = {
    ...{ ...surroundings, owner, client, withFault },
    today: new Date().toISOString().slice(0, 10),
    bank: await plain.post('/bank-accounts', { name: 'Current', openingBalance: 100_000 }),
    savings: await plain.post('/bank-accounts', { name: 'Savings' }),
    sell: (price) => addIssued(owner, [line(1, price, 19)], { partyId: client.id }),
  };
  for (const story of stories) await story(firm);
  return { ...owner, workspace: plain.workspace };
}
