import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { mailboxTransport } from '#server/providers/mail.js';
import { newStaff } from './support/caller.js';
import { startMailbox, startMailServer } from './support/mailServer.js';
import { NO_PDF_READER, wordsOf } from './support/pdf.js';
import { addClient, addDraft, addIssued, line } from './support/records.js';
import { startServer } from './support/server.js';

const allowed = { ALLOW_PRIVATE_ADDRESSES: '127.0.0.1' };
const operator = await startMailServer();
const [bare, hosted] = [
  await startServer({ env: allowed }),
  await startServer({ env: { ...allowed, SMTP_URL: operator.url } }),
];

async function connectedOn(server) {
  const [owner, mailbox] = [await server.newOwner(), await startMailbox()];
  await owner.put('/mailbox', mailbox.account);
  async function email(address) {
    const { id } = await addIssued(owner, [line(1, 1000)], {
      partyId: (await addClient(owner, { email: address })).id,
    });
    await owner.post(`/documents/${id}/email`, {});
    await server.runJob('outbox');
    return (await owner.get(`/documents/${id}/emails`)).items[0];
  }
  return { owner, mailbox, email };
}

const problemsOf = async (owner, account) => (await owner.refused(400, 'PUT', '/mailbox', account)).fields;

test('on a server with no mail, her mailbox sends the test and then her invoices, and no neighbour’s', async () => {
  const { owner, mailbox, email } = await connectedOn(bare);
  assert.equal(mailbox.to('office@firm.example')[0].subject, 'Your mailbox works');
  assert.equal((await owner.get('/me')).mailAvailable, true);
  assert.equal((await email('ann@one.example')).status, 'sent');
  assert.deepEqual(mailbox.to('ann@one.example')[0].from, { name: 'Test Works', address: 'office@firm.example' });
  assert.equal((await (await bare.newOwner()).get('/me')).mailAvailable, false);

  await owner.call('DELETE', '/mailbox');
  assert.equal((await owner.get('/me')).mailAvailable, false);
});

test('the password is in no answer or table, and is offered to no other server', async () => {
  const { owner, mailbox } = await connectedOn(bare);
  const stored = [await owner.get('/mailbox')];
  for (const table of ['mailboxes', 'auditEntries', 'idempotencyKeys'])
    stored.push(await bare.db.selectFrom(table).selectAll().execute());
  assert.ok(!JSON.stringify(stored).includes(mailbox.password.trim()));

  await owner.put('/mailbox', { ...mailbox.account, password: '' });
  assert.equal(mailbox.received.length, 2);
  const other = await startMailbox();
  assert.match((await problemsOf(owner, { ...other.account, password: '' })).password, /Type the/);
  assert.equal(other.received.length, 0);
});

test('each failure has its reason at its field, and saves nothing', async () => {
  const [owner, mailbox, closed] = [await bare.newOwner(), await startMailbox(), await startMailbox()];
  const selfSigned = await startMailbox({ disabledCommands: [] });
  const noSignIn = await startMailbox({ disabledCommands: ['STARTTLS', 'AUTH'], authOptional: true });
  const busy = await startMailbox({ onConnect: (session, answer) => answer(new Error('Go away')) });
  await closed.close();
  mailbox.refusals['gone@firm.example'] = 550;
  for (const [account, field, reason] of [
    [{ ...mailbox.account, password: 'wrong' }, 'password', /did not accept/],
    [noSignIn.account, 'password', /did not accept/],
    [{ ...mailbox.account, address: 'gone@firm.example' }, 'address', /refused: “550/],
    [{ ...mailbox.account, smtpHost: 'smtp://127.0.0.1' }, 'smtpHost', /only the server’s name/],
    [selfSigned.account, 'smtpHost', /certificate/],
    [busy.account, 'smtpPort', /takes no outgoing mail/],
    [closed.account, 'smtpPort', /did not answer/],
  ])
    assert.match((await problemsOf(owner, account))[field], reason);
  assert.equal((await owner.get('/mailbox')).connected, false);
});

test('a private address is not called unless the operator allows it', async () => {
  let connections = 0;
  const mailbox = await startMailbox({ onConnect: (session, answer) => answer(void (connections += 1)) });
  const owner = await (await startServer()).newOwner();
  assert.match((await problemsOf(owner, mailbox.account)).smtpHost, /private network/);
  assert.equal(connections, 0);
});

test('on the internet, encryption is required and the certificate must be for the typed name', () => {
  const { host, servername, requireTLS } = mailboxTransport({ smtpHost: 'mail.example', smtpPort: 587 }, '11.0.0.1');
  assert.deepEqual([host, servername, requireTLS], ['11.0.0.1', 'mail.example', true]);
});

test('a changed password fails at once and says so, and the operator’s server takes over only after disconnecting', async () => {
  const { owner, mailbox, email } = await connectedOn(hosted);
  mailbox.password = 'changed';
  const failed = await email('bob@two.example');
  assert.deepEqual([failed.status, failed.problem, operator.received.length], ['failed', 'mailboxSignIn', 0]);

  await owner.call('DELETE', '/mailbox');
  await owner.post(`/emails/${failed.id}/retry`);
  await hosted.runJob('outbox');
  assert.equal(operator.to('bob@two.example').length, 1);
});

test('a password reset never goes through a firm’s mailbox, and only an owner changes it', async () => {
  const { owner, mailbox } = await connectedOn(hosted);
  await hosted.stranger.post('/auth/forgot-password', { email: owner.email });
  await hosted.runJob('outbox');
  assert.deepEqual([operator.to(owner.email).length, mailbox.to(owner.email).length], [1, 0]);

  const manager = await newStaff(owner, { settings: 'view create edit delete' });
  await manager.refused(403, 'PUT', '/mailbox', mailbox.account);
  await manager.refused(403, 'DELETE', '/mailbox');
});

test('one call issues and emails, and only what has left counts as delivered', async () => {
  const { owner, mailbox } = await connectedOn(bare);
  const { id: partyId } = await addClient(owner, { name: 'Ann', email: 'ann@three.example' });
  const input = { type: 'salesInvoice', partyId, lines: [line(1, 1000)] };
  const deliveredAt = async ({ id }) => (await owner.get(`/documents/${id}`)).deliveredAt;
  const emailed = await owner.post('/documents', { ...input, send: { email: { note: 'Lovely job.' } } });
  const issued = await owner.post('/documents', { ...input, send: {} });
  assert.deepEqual([emailed.status, await deliveredAt(emailed)], ['sent', null]);
  await bare.runJob('outbox');

  const [mail, ...others] = mailbox.to('ann@three.example');
  assert.match(mail.text, /^Hello Ann,\n\nLovely job.\n\nPlease find attached invoice INV-0001/);
  assert.deepEqual([others, Boolean(await deliveredAt(emailed)), await deliveredAt(issued)], [[], true, null]);
  const shared = await owner.post(`/documents/${issued.id}/shared`);
  assert.deepEqual([shared.version, shared.deliveredAt], [issued.version, await deliveredAt(issued)]);
});

test('a draft whose email cannot be queued stays a draft', async () => {
  const owner = await bare.newOwner();
  const path = `/documents/${(await addDraft(owner, [line(1, 1000)])).id}`;
  await owner.refused(503, 'POST', `${path}/send`, { email: { to: ['ann@four.example'] } });
  await owner.refused(409, 'POST', `${path}/shared`);
  assert.equal((await owner.get(path)).status, 'draft');
});

test('a statement is emailed in the client’s language, with its PDF', async () => {
  const { owner, mailbox } = await connectedOn(bare);
  const { id: partyId } = await addClient(owner, { email: 'ann@five.example', language: 'de' });
  await addIssued(owner, [line(1, 123_450)], { partyId });
  await owner.post('/reports/statement/email', { partyId });
  await bare.runJob('outbox');
  const [{ subject, text, attachments }] = mailbox.to('ann@five.example');
  assert.equal(subject, 'Ihr Kontoauszug von Test Works');
  assert.match(text, /1\.234,50/);
  assert.equal(attachments[0].mimeType, 'application/pdf');
});

test('what people typed stays text in the HTML part, and only this server’s links are links', async () => {
  const { owner, mailbox } = await connectedOn(bare);
  const markup = '<img src=x onerror=alert(1)>"&';
  await owner.patch('/workspace', { name: markup, brandColor: '#0f766e' });
  const { id } = await addIssued(owner, [line(1, 1000)], { partyId: (await addClient(owner, { name: markup })).id });
  const body = `${markup} https://elsewhere.example/pay ${bare.url}/"onclick="x`;
  await owner.post(`/documents/${id}/email`, { to: ['ann@six.example'], subject: markup, body });
  await bare.runJob('outbox');
  const [{ html, text }] = mailbox.to('ann@six.example');
  assert.ok(text.startsWith(body));
  assert.doesNotMatch(html, /<img|"onclick|href="https/);
  assert.match(html, /\$10\.00.*Due date.*#0f766e.*View and pay/);
  await owner.refused(400, 'PATCH', '/workspace', { brandColor: '#fff}body{display:none' });
});

test(
  'the window shows only the postal address, and an issued invoice keeps its look',
  { skip: NO_PDF_READER },
  async () => {
    const owner = await bare.newOwner({ currency: 'EUR' });
    await owner.patch('/workspace', { pdfLayout: 'letter', brandColor: '#0f766e' });
    const client = await addClient(owner, { name: 'Ann', email: 'ann@seven.example', address: 'Kai 7\nKiel' });
    const path = `/documents/${(await addIssued(owner, [line(1, 1000)], { partyId: client.id })).id}`;
    await owner.patch('/workspace', { pdfLayout: 'banner', brandColor: '#b91c1c' });

    const mm = 72 / 25.4;
    const isInWindow = ({ left, top, bottom }) => left < 110 * mm && bottom > 45 * mm && top < 90 * mm;
    const words = wordsOf(await owner.get(`${path}/pdf`))[0].filter(isInWindow);
    assert.equal(words.map(({ text }) => text).join(' '), 'Test Works Ann Kai 7 Kiel');
    assert.match(await (await fetch((await owner.post(`${path}/share-link`)).url)).text(), /--accent:#0f766e/);
  },
);

test('a mailbox that hangs holds up no other firm', async () => {
  const held = [];
  const gate = { isShut: false, onMailFrom: (from, session, answer) => (gate.isShut ? held.push(answer) : answer()) };
  const [slow, other] = [await hosted.newOwner(), await hosted.newOwner()];
  await slow.put('/mailbox', (await startMailbox({ onMailFrom: gate.onMailFrom })).account);
  gate.isShut = true;
  async function queue(owner, email) {
    const { id } = await addIssued(owner, [line(1, 1000)], { partyId: (await addClient(owner, { email })).id });
    await owner.post(`/documents/${id}/email`, {});
  }
  for (let count = 0; count < 5; count += 1) await queue(slow, `slow${count}@lanes.example`);
  const draining = hosted.runJob('outbox');
  await queue(other, 'quick@lanes.example');
  while (!operator.to('quick@lanes.example').length || !held.length) await pause(20);
  assert.equal(held.length, 1);
  gate.isShut = false;
  held[0]();
  await draining;
});
