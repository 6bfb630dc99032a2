import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { addSeconds } from '#domain/dates.js';
import { drainOutbox } from '#server/controllers/notifications/index.js';
import { createMail } from '#server/providers/mail.js';
import { newStaff, signUp } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { addClient, addDraft, addIssued, line } from './support/records.js';
import { startServer } from './support/server.js';

const inbox = await startMailServer();
const env = { SMTP_URL: inbox.url, MAIL_FROM: 'Suite <post@suite.example>' };
const server = await startServer({ env });

async function invoiceFor(client, { on = server, workspace } = {}) {
  const owner = await on.newOwner(workspace);
  const invoice = await addIssued(owner, [line(2, 1000, 10)], { partyId: (await addClient(owner, client)).id });
  const path = `/documents/${invoice.id}`;
  const state = async () => (await owner.get(`${path}/emails`)).items[0];
  const emailed = async () => (await owner.get(`${path}/history`)).events.filter(({ kind }) => kind === 'emailed');
  return { owner, invoice, path, state, emailed, email: (mail = {}) => owner.post(`${path}/email`, mail) };
}

test('an invoice goes to the client and their billing contacts, with its PDF and link', async () => {
  const contacts = [
    { name: 'Books', email: 'books@one.example', getsInvoices: true },
    { name: 'Again', email: 'ANN@one.example', getsInvoices: true },
    { name: 'Yard', email: 'yard@one.example' },
  ];
  const { owner, path, state, emailed, email } = await invoiceFor({
    email: 'ann@one.example',
    contacts,
    language: 'de',
  });
  assert.equal((await email()).status, 'queued');
  assert.deepEqual(await emailed(), []);
  await server.runJob('outbox');

  const [mail] = inbox.to('books@one.example');
  assert.equal(mail.recipients.length, 2);
  assert.equal(mail.subject, 'Rechnung INV-0001 von Test Works');
  assert.deepEqual(mail.from, { name: 'Test Works', address: 'post@suite.example' });
  assert.equal(mail.replyTo[0].address, owner.email);
  assert.match(mail.text, /22,00\s\$/);
  assert.ok(mail.text.includes((await owner.post(`${path}/share-link`)).url));
  assert.equal(mail.attachments[0].filename, 'INV-0001.pdf');
  assert.equal(Buffer.from(mail.attachments[0].content).toString('latin1', 0, 5), '%PDF-');
  assert.match(Buffer.from(mail.attachments[0].content).toString('latin1'), /\/p\/d\//);
  assert.equal((await state()).status, 'sent');
  assert.match((await emailed())[0].note, /books@one.example/);
});

test('with no public address, no email or PDF carries a link, and sharing one warns', async () => {
  const local = await startServer({ env: { ...env, PUBLIC_URL: '' } });
  const { owner, path, email } = await invoiceFor({ email: 'ann@local.example' }, { on: local });
  await email();
  await owner.post(`${path}/reminders`);
  await local.runJob('outbox');

  const mails = inbox.to('ann@local.example');
  assert.equal(mails.length, 2);
  for (const { text, attachments } of mails) {
    assert.match(text, /INV-0001/);
    assert.doesNotMatch(text, /http|online/);
    assert.doesNotMatch(Buffer.from(attachments[0].content).toString('latin1'), /\/p\/d\//);
  }
  assert.equal((await owner.post(`${path}/share-link`)).warnings[0].code, 'localLink');
});

test('typed text stays text, and edited wording keeps the link', async () => {
  const name = 'A "B" <c@evil.example>,\r\nBcc: d@evil.example';
  const { email } = await invoiceFor({ name: 'Größe & <Söhne> {{invoice.total}}' }, { workspace: { name } });
  await email({ to: ['two@two.example'] });
  await email({ to: ['three@two.example'], subject: 'Hi\r\nBcc: e@evil.example', body: '<b>{{x}}</b>\n.\nEnd' });
  await server.runJob('outbox');

  const [[plain], [edited]] = [inbox.to('two@two.example'), inbox.to('three@two.example')];
  assert.ok(plain.text.startsWith('Hello Größe & <Söhne> {{invoice.total}},'));
  assert.deepEqual([edited.recipients, edited.bcc], [['three@two.example'], undefined]);
  assert.match(edited.html, /&lt;b&gt;\{\{x\}\}&lt;/);
  assert.equal(edited.subject, 'Hi Bcc: e@evil.example');
  assert.equal(edited.from.address, 'post@suite.example');
  assert.match(edited.text, /^<b>\{\{x\}\}<\/b>\n\.\nEnd\n\nView online: http/);
});

test('a draft, a missing address and too many recipients are refused; a voided invoice stays home', async () => {
  const { owner, path, email, state } = await invoiceFor({});
  assert.ok((await owner.refused(400, 'POST', `${path}/email`, {})).fields.to);
  const to = Array.from({ length: 11 }, (_, at) => `n${at}@many.example`);
  assert.ok((await owner.refused(400, 'POST', `${path}/email`, { to })).fields.to);
  await owner.refused(409, 'POST', `/documents/${(await addDraft(owner, [line(1, 1)])).id}/email`, { to: [to[0]] });
  await email({ to: [to[0]] });
  await owner.post(`${path}/void`);
  await server.runJob('outbox');
  assert.deepEqual([(await state()).status, inbox.to(to[0])], ['skipped', []]);
});

test('with no mail server nothing is queued, and the answer says so', async () => {
  const { owner, path, state } = await invoiceFor({ email: 'a@none.example' }, { on: await startServer() });
  assert.equal((await owner.refused(503, 'POST', `${path}/email`, {})).code, 'noMailServer');
  assert.equal(await state(), undefined);
});

test('a refusal is shown and announced, and can be tried again by those who may', async () => {
  const { owner, email, state, emailed } = await invoiceFor({ email: 'gone@four.example' });
  inbox.refusals['gone@four.example'] = 550;
  const { id } = await email();
  await server.runJob('outbox');
  const failed = await state();
  assert.deepEqual([failed.status, failed.problem, failed.canRetry, await emailed()], ['failed', 'refused', true, []]);
  const [notification] = (await owner.get('/notifications')).items;
  assert.match(notification.body, /gone@four.example/);

  await (await newStaff(owner, { invoices: 'view' })).refused(403, 'POST', `/emails/${id}/retry`);
  await (await server.newOwner()).refused(404, 'POST', `/emails/${id}/retry`);
  await email({ to: ['gone@four.example', 'here@four.example'] });
  await server.runJob('outbox');
  assert.deepEqual([(await state()).problem, (await emailed())[0].note], ['someRefused', 'here@four.example']);

  delete inbox.refusals['gone@four.example'];
  await owner.post(`/emails/${id}/retry`);
  await server.runJob('outbox');
  assert.equal(inbox.to('gone@four.example').length, 1);
  await owner.refused(409, 'POST', `/emails/${id}/retry`);
});

test('a mail server that drops after the body gets one copy, and the sender learns that it may have arrived', async () => {
  let copies = 0;
  const dropping = await startMailServer({
    onData: (stream) => stream.resume().on('end', () => ((copies += 1), dropping.dropConnections())),
  });
  const on = await startServer({ env: { SMTP_URL: dropping.url } });
  const { owner, email, state, emailed } = await invoiceFor({ email: 'maybe@five.example' }, { on });
  const { id } = await email();
  await on.runJob('outbox');
  await on.travelTo(addSeconds(new Date().toISOString(), 86_400), owner);
  await on.runJob('outbox');
  const { status, nextAttemptAt, canRetry } = await state();
  assert.deepEqual([copies, status, nextAttemptAt, canRetry, await emailed()], [1, 'unconfirmed', null, true, []]);
  assert.equal((await owner.get('/notifications')).items[0].title, 'An email may not have arrived');

  await owner.post(`/emails/${id}/retry`);
  await on.runJob('outbox');
  assert.equal(copies, 2);
});

test('a mail server that drops before the body is tried again', async () => {
  const dropping = await startMailServer({ onRcptTo: () => dropping.dropConnections() });
  const on = await startServer({ env: { SMTP_URL: dropping.url } });
  const { email, state } = await invoiceFor({ email: 'later@five.example' }, { on });
  await email();
  await on.runJob('outbox');
  const { status, problem } = await state();
  assert.deepEqual([status, problem], ['queued', 'unreachable']);
});

test('a busy mail server is tried again after longer and longer waits, and then given up', async () => {
  const on = await startServer({ env });
  const { owner, email, state } = await invoiceFor({ email: 'busy@five.example' }, { on });
  inbox.refusals['busy@five.example'] = 451;
  await email();
  const times = [];
  for (let mail = await state(); mail.status === 'queued'; mail = await state()) {
    times.push(Date.parse(mail.nextAttemptAt));
    await on.travelTo(mail.nextAttemptAt, owner);
    await on.runJob('outbox');
    await on.runJob('outbox');
  }
  const minutes = times.slice(1).map((time, at) => Math.floor((time - times[at]) / 60_000));
  assert.deepEqual([minutes, (await state()).status], [[1, 5, 15, 60, 240, 720], 'failed']);
});

test('a mail server that never finishes its answer is cut off', async (t) => {
  const dripping = createServer((socket) => {
    const timer = setInterval(() => socket.write('220-wait\r\n'), 20);
    socket
      .on('close', () => clearInterval(timer))
      .on('error', () => {})
      .resume();
  });
  await once(dripping.listen(0, '127.0.0.1'), 'listening');
  t.after(() => dripping.close());
  const config = { smtpUrl: `smtp://127.0.0.1:${dripping.address().port}`, mailFrom: 'post@suite.example' };
  const on = await startServer({ env, providers: { mail: createMail(config, { timeoutMs: 200 }) } });
  const { email, state } = await invoiceFor({ email: 'a@six.example' }, { on });
  await email();
  await on.runJob('outbox');
  const { status, problem, problemDetail } = await state();
  assert.deepEqual([status, problem, problemDetail], ['queued', 'unreachable', '']);
});

test('mail goes through TLS with a password, from the start or by STARTTLS', async () => {
  for (const secure of [true, false]) {
    const onAuth = ({ username, password }, session, answer) => answer(null, { user: password === 'p@ss' && username });
    const guarded = await startMailServer({ secure, authOptional: false, disabledCommands: [], onAuth });
    const address = guarded.url.replace('smtp://', `${secure ? 'smtps' : 'smtp'}://me:p%40ss@`);
    const mail = createMail({ smtpUrl: `${address}?tls.rejectUnauthorized=false`, mailFrom: 'post@suite.example' });
    await mail.send({ id: '1', to: 'a@tls.example', subject: 'Hello', text: 'Hello' });
    assert.equal(guarded.received.length, 1);
    await guarded.close();
  }
});

test('two senders deliver each mail once, and a dead one’s claim runs out', async () => {
  const on = await startServer({ env });
  const owner = await on.newOwner();
  const roleId = (await owner.post('/roles', { name: 'Clerk' })).id;
  for (let count = 0; count < 12; count += 1) await owner.post('/invites', { email: 'new@seven.example', roleId });
  const { services } = on.app;
  const hooks = { events: {} };
  await new Promise((resolve) => {
    let held = 0;
    const dead = { send: () => new Promise(() => (held += 1) === 4 && resolve()) };
    drainOutbox({ ...services, providers: { mail: dead } }, ['mail'], hooks);
  });
  await Promise.all([on.runJob('outbox'), drainOutbox(services, ['mail'], hooks)]);
  assert.equal(inbox.to('new@seven.example').length, 8);
  await on.travelTo(addSeconds(new Date().toISOString(), 301));
  await Promise.all([on.runJob('outbox'), drainOutbox(services, ['mail'], hooks)]);
  const ids = inbox.to('new@seven.example').map(({ messageId }) => messageId);
  assert.deepEqual([ids.length, new Set(ids).size], [12, 12]);
});

test('a new workspace may mail few recipients a day, and an older one more', async () => {
  const on = await startServer({ env: { ...env, RATE_LIMITS: 'on', MAIL_PER_DAY_NEW: '3' }, now: '2027-03-01T10:00Z' });
  const { owner, path, email } = await invoiceFor({}, { on });
  const to = ['a@cap.example', 'b@cap.example', 'c@cap.example'];
  await email({ to });
  assert.equal((await owner.refused(429, 'POST', `${path}/email`, { to: [to[0]] })).code, 'dailyLimit');

  const roleId = (await owner.post('/roles', { name: 'Clerk' })).id;
  const invite = await owner.post('/invites', { email: 'late@cap.example', roleId });
  await on.runJob('outbox');
  assert.deepEqual([invite.emailQueued, inbox.to('late@cap.example')], [false, []]);
  await on.travelTo('2027-03-02T00:01Z');
  await on.runJob('outbox');
  assert.equal(inbox.to('late@cap.example').length, 1);

  await on.travelTo('2027-03-20T10:00Z', owner);
  await email({ to });
  await email({ to });
});

test('reset and invite codes arrive, work, and do not stay in the outbox', async () => {
  const [owner, loner] = [await server.newOwner(), await signUp(server.url)];
  await server.stranger.post('/auth/forgot-password', { email: loner.email });
  await server.runJob('outbox');
  const { code } = await owner.post('/invites', { email: loner.email, clientId: (await addClient(owner)).id });
  await server.runJob('outbox');

  const [reset, invite] = inbox.to(loner.email);
  assert.ok(invite.text.includes(code));
  const [, resetCode] = /code=(\S+)/.exec(reset.text);
  await server.stranger.post('/auth/reset-password', { code: resetCode, password: 'a brand new password' });
  await server.stranger.post('/auth/login', { email: loner.email, password: 'a brand new password' });
  const stored = JSON.stringify(await server.db.selectFrom('outbox').selectAll().execute());
  assert.ok(!stored.includes(code) && !stored.includes(resetCode));
});

test('many new workspaces together may mail no more than twenty could', async () => {
  const on = await startServer({ env: { ...env, RATE_LIMITS: 'on', MAIL_PER_DAY_NEW: '1' } });
  for (let count = 0; count < 21; count += 1) {
    const owner = await on.newOwner();
    await owner.post('/invites', { email: 'target@bulk.example', clientId: (await addClient(owner)).id });
  }
  await on.runJob('outbox');
  assert.equal(inbox.to('target@bulk.example').length, 20);
});
