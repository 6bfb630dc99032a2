import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { newStaff } from './support/caller.js';
import { addClient, addIssued, line } from './support/records.js';
import { startServer } from './support/server.js';
import { connectSocket } from './support/sockets.js';

const server = await startServer();

async function call({ session }, method, path, body, headers) {
  const response = await fetch(`${server.url}/api${path}`, {
    method,
    headers: { Authorization: `Bearer ${session.accessToken}`, 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  assert.ok(response.ok, `${method} ${path} answered ${response.status}`);
  const marks = response.headers.get(method === 'GET' ? 'Depends-On' : 'Touched')?.split(' ');
  return { body: response.status === 204 ? null : await response.json(), marks };
}

async function business() {
  const owner = await server.newOwner();
  const client = await addClient(owner);
  const invoice = await addIssued(owner, [line(1, 1000)], { partyId: client.id });
  const account = await owner.post('/bank-accounts', { name: 'Current' });
  const screens = {
    invoices: '/documents?type=salesInvoice',
    invoice: `/documents/${invoice.id}`,
    client: `/clients/${client.id}`,
    dashboard: '/dashboard',
    bank: '/bank-accounts',
    tickets: '/tickets',
  };
  return { owner, client, invoice, account, screens };
}

// The names of the screens that the app would read again. Any other must still answer what it did.
async function refreshedBy({ owner, screens }, ...write) {
  const read = () => Promise.all(Object.values(screens).map((path) => call(owner, 'GET', path)));
  const before = await read();
  const { marks: touched } = await call(owner, ...write);
  const after = await read();
  return Object.keys(screens).filter((name, at) => {
    const isRefreshed = before[at].marks.some((mark) => touched.includes(mark));
    assert.ok(isRefreshed || isDeepStrictEqual(before[at].body, after[at].body), `${name} is stale after ${write[1]}`);
    return isRefreshed;
  });
}

test('a ticket refreshes no invoice, and a payment every balance', async () => {
  const firm = await business();
  const ticket = { subject: 'Leak', clientId: firm.client.id };
  assert.deepEqual(await refreshedBy(firm, 'POST', '/tickets', ticket), ['dashboard', 'tickets']);
  const payment = { amount: 400, method: 'cash', bankAccountId: firm.account.id };
  const refreshed = await refreshedBy(firm, 'POST', `/documents/${firm.invoice.id}/payments`, payment);
  for (const name of ['invoices', 'invoice', 'client', 'dashboard', 'bank']) assert.ok(refreshed.includes(name), name);
});

test('a change to the workspace refreshes everything', async () => {
  const firm = await business();
  assert.deepEqual(await refreshedBy(firm, 'PATCH', '/workspace', { name: 'Renamed' }), Object.keys(firm.screens));
});

test('a deletion touches the rows that go with it', async () => {
  const { owner } = await business();
  const ticket = await owner.post('/tickets', { subject: 'Leak', body: 'In the roof' });
  const reply = await call(owner, 'POST', `/tickets/${ticket.id}/replies`, { body: 'Still wet' });
  const { marks: ofList } = await call(owner, 'GET', '/tickets');
  const { marks: ofThread } = await call(owner, 'GET', `/tickets/${ticket.id}/replies`);
  const ofReplies = ofThread.filter((mark) => reply.marks.includes(mark) && !ofList.includes(mark));
  const { marks: touched } = await call(owner, 'DELETE', `/tickets/${ticket.id}`);
  assert.ok(ofReplies.length > 0 && ofReplies.every((mark) => touched.includes(mark)));
});

test('a write that is repeated after a lost answer does not say that it touched nothing', async () => {
  const owner = await server.newOwner();
  const add = () => call(owner, 'POST', '/clients', { name: 'Once' }, { 'Idempotency-Key': 'once' });
  assert.ok((await add()).marks);
  assert.equal((await add()).marks, undefined);
});

test('colleagues hear what was touched, in marks that mean nothing in another workspace', async () => {
  const [owner, neighbour] = [await server.newOwner(), await server.newOwner()];
  const socket = await connectSocket(await newStaff(owner, { helpdesk: 'view' }));
  const heard = [];
  socket.on('changed', ({ touched }) => heard.push(...touched));
  const addTicket = (caller) => call(caller, 'POST', '/tickets', { subject: 'Leak' });
  const { marks } = await addTicket(owner);
  while (!marks.every((mark) => heard.includes(mark))) await new Promise((resolve) => socket.once('changed', resolve));
  assert.ok((await addTicket(neighbour)).marks.every((mark) => !heard.includes(mark)));
});
