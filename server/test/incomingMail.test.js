import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { after, test } from 'node:test';
import { foldQuote } from '#server/formats/mail/text.js';
import { createImap, imapOptions } from '#server/providers/imap.js';
import { newPortalUser, newStaff } from './support/caller.js';
import { ON_SQLITE_ONLY } from './support/databases.js';
import { addBuyer, newEInvoicer, xmlOf } from './support/eInvoices.js';
import { NO_IMAP_SERVER, startImapServer } from './support/imapServer.js';
import { importFile } from './support/imports.js';
import { startMailServer } from './support/mailServer.js';
import { addClient, addIssued, line, reread } from './support/records.js';
import { startServer } from './support/server.js';

const env = { ALLOW_PRIVATE_ADDRESSES: '127.0.0.1' };
const server = await startServer({ env });
const dovecot = !NO_IMAP_SERVER.skip && (await startImapServer());
after(() => dovecot && dovecot.stop());

const ONCE = { skip: NO_IMAP_SERVER.skip || ON_SQLITE_ONLY.skip };
const [ANA, BEN] = ['ana@harbour.example', 'ben@mill.example'];

async function newFirm(reading, details) {
  const owner = await server.newOwner(details);
  const mailbox = await dovecot.connect(owner, reading);
  const client = await addClient(owner, { email: ANA });
  const items = async (path) => (await owner.get(path)).items;
  const log = async ({ id } = client) =>
    Promise.all((await items(`/clients/${id}/timeline?group=log`)).map((it) => owner.get(`/mails/${it.recordId}`)));
  async function receive(...mails) {
    for (const mail of mails) await mailbox.deliver(mail);
    await mailbox.readSoon();
    await server.runJob('readMail');
  }
  async function lastSent() {
    await server.runJob('outbox');
    return mailbox.smtp.received.at(-1);
  }
  async function emailInvoice(to) {
    const invoice = await addIssued(owner, [line(1, 1000)], { partyId: client.id });
    await owner.post(`/documents/${invoice.id}/email`, { to });
    return { invoice: await lastSent().then(() => reread(owner, invoice)), sent: await lastSent() };
  }
  return { owner, mailbox, client, items, log, receive, lastSent, emailInvoice };
}

const subjectsOf = (mails) => mails.map(({ subject }) => subject).sort();
const raw = (...lines) => Buffer.from(lines.join('\r\n'), 'latin1');
const refusalOf = (call) => call.then(assert.fail, (error) => JSON.stringify(error.body ?? error.message));

test('an answer lands on its invoice and changes neither it nor the mailbox', NO_IMAP_SERVER, async () => {
  const { owner, mailbox, client, items, log, receive, emailInvoice } = await newFirm();
  await owner.patch('/workspace', { email: 'elsewhere@firm.example' });
  const { invoice, sent } = await emailInvoice();
  assert.equal(sent.replyTo, undefined);
  const text = 'Paid today.\n\nOn 3 May 2027, Test Works wrote:\n> Your invoice';
  const attachments = [{ filename: 'slip.txt', content: 'slip' }];
  await receive({ from: `Ana <${ANA.toUpperCase()}>`, subject: 'Re', inReplyTo: sent.messageId, text, attachments });

  const [mail] = await items(`/documents/${invoice.id}/mails`);
  assert.deepEqual([mail.body, mail.quoted], ['Paid today.', 'On 3 May 2027, Test Works wrote:\n> Your invoice']);
  const file = mail.files[0].url.replace('/api', '');
  assert.equal(String(await owner.get(file)), 'slip');
  assert.deepEqual(await reread(owner, invoice), invoice);
  assert.deepEqual(await log(), [mail]);
  assert.equal((await owner.get(`/clients/${client.id}`)).lastContactAt, mail.at);
  assert.equal((await items('/notifications'))[0].title, 'Ana answered by email');
  assert.equal((await mailbox.imap((imap) => imap.status('INBOX', { unseen: true }))).unseen, 1);

  const [seller, portalUser] = [await newStaff(owner, { crm: 'view' }), await newPortalUser(owner, client)];
  assert.deepEqual((await seller.get(`/clients/${client.id}/timeline?group=log`)).items, []);
  assert.equal((await seller.call('GET', `/mails/${mail.id}`)).status, 403);
  for (const caller of [seller, portalUser]) assert.equal((await caller.call('GET', file)).status, 404);
});

test('headers put nobody’s mail on another client’s document', NO_IMAP_SERVER, async () => {
  const { owner, mailbox, items, log, receive, emailInvoice } = await newFirm();
  const [other, { invoice, sent }] = [await addClient(owner, { name: 'Mill', email: BEN }), await emailInvoice()];
  await receive(
    { from: BEN, subject: 'other client', inReplyTo: sent.messageId },
    { from: 'stranger@example.com', subject: 'stranger', inReplyTo: sent.messageId },
    { from: ANA, subject: invoice.number, inReplyTo: `<${invoice.id}@firm.example>` },
    { from: mailbox.address, to: ANA, subject: 'posing as the firm', inReplyTo: sent.messageId },
  );
  assert.deepEqual(await items(`/documents/${invoice.id}/mails`), []);
  assert.deepEqual([subjectsOf(await log(other)), subjectsOf(await log())], [['other client'], [invoice.number]]);
  assert.deepEqual(await items('/inquiries'), []);
  const stored = server.db.selectFrom('receivedMails').select('id').where('workspaceId', '=', owner.workspace.id);
  assert.equal((await stored.execute()).length, 2);
});

test('a mail whose sender the provider fails leaves nothing, whatever its own headers say', ONCE, async () => {
  const { log, receive, items } = await newFirm({ makesInquiries: true });
  const judged = (subject, ...results) =>
    raw(...results.map((it) => `Authentication-Results: ${it}`), `From: ${ANA}`, `Subject: ${subject}`, '', 'Hello');
  await receive(
    judged(
      'DMARC',
      'mx.example; spf=pass smtp.mailfrom=other.example;\r\n dmarc=fail (p=none)',
      'mx.example; dmarc=pass',
    ),
    judged('SPF', 'mx.example; spf=fail (a; dkim=pass ) smtp.mailfrom=harbour.example', 'own.example; dkim=pass'),
    judged('Forwarded', 'mx.example; spf=fail', 'mx.example; dkim=pass header.d=harbour.example'),
    judged('Passed', 'mx.example; dmarc=pass', 'relay.example; dmarc=fail'),
  );
  assert.deepEqual([subjectsOf(await log()), await items('/inquiries')], [['Forwarded', 'Passed'], []]);
});

test('undoing an import takes no client who has written since', ONCE, async () => {
  const { owner, receive } = await newFirm();
  const { id } = await importFile(owner, 'clients', ['Name,Email', `Ben Mill,${BEN}`]);
  await receive({ from: BEN, subject: 'Hello', text: 'Call me' });
  assert.equal((await owner.refused(409, 'POST', `/imports/${id}/undo`)).code, 'inUse');
});

test('a stranger’s mail becomes one inquiry with its thread, and a robot’s none', NO_IMAP_SERVER, async () => {
  const { owner, mailbox, items, log, receive, lastSent } = await newFirm({ makesInquiries: true });
  const first = { from: `Ben Mill <${BEN}>`, subject: 'A fence', text: 'How much?', messageId: '<1@mill.example>' };
  await receive(
    first,
    { from: BEN, subject: 'and a gate', references: first.messageId },
    { from: 'a@example.com', subject: 'Away', headers: { 'Auto-Submitted': 'auto-replied' } },
    { from: 'b@example.com', subject: 'News', list: { unsubscribe: 'https://example.com/off' } },
    { from: ANA, subject: 'Our offers', headers: { Precedence: 'bulk' } },
    { from: 'no-reply@example.com', subject: 'Your code' },
    { from: owner.email, subject: 'Note to self' },
  );
  const [inquiry, ...others] = await items('/inquiries');
  assert.deepEqual([inquiry.senderName, inquiry.body, inquiry.source, others], ['Ben Mill', 'How much?', 'email', []]);
  assert.deepEqual(await log(), []);

  await owner.post(`/inquiries/${inquiry.id}/replies`, { body: 'About 900' });
  await mailbox.deliver({ from: mailbox.address, to: BEN, subject: 'by hand', inReplyTo: first.messageId }, 'Sent');
  await receive({ from: BEN, subject: 'go on', inReplyTo: (await lastSent()).messageId });
  const thread = await items(`/inquiries/${inquiry.id}/mails`);
  assert.deepEqual(subjectsOf(thread), ['A fence', 'and a gate', 'by hand', 'go on']);
  const { clientId } = await owner.post(`/inquiries/${inquiry.id}/client`);
  assert.equal((await log({ id: clientId })).length, 3);
});

test('a ticket gets its answer, and the log what was sent by hand but not by the app', NO_IMAP_SERVER, async () => {
  const { owner, mailbox, client, items, log, receive, lastSent } = await newFirm();
  const ticket = await owner.post('/tickets', { subject: 'Leak', clientId: client.id });
  await owner.post(`/tickets/${ticket.id}/replies`, { body: 'Is it dry now?' });
  const { messageId } = await lastSent();
  await mailbox.deliver({ from: mailbox.address, to: ANA, subject: 'the app’s copy', messageId }, 'Sent');
  await mailbox.deliver({ from: mailbox.address, to: ['x@example.com', ANA], subject: 'Monday?' }, 'Sent');
  await mailbox.deliver({ from: mailbox.address, to: 'friend@example.com', subject: 'private' }, 'Sent');
  await receive({ from: ANA, subject: 'Dry', inReplyTo: messageId });
  assert.deepEqual(subjectsOf(await items(`/tickets/${ticket.id}/mails`)), ['Dry']);
  assert.deepEqual(
    (await log()).map((it) => [it.subject, it.isOutgoing, it.address]),
    [['Monday?', true, ANA]],
  );

  const kept = await addClient(owner, { name: 'Harbour' });
  await owner.post(`/clients/${kept.id}/merge`, { duplicateId: client.id });
  assert.deepEqual(subjectsOf(await log(kept)), ['Monday?']);
});

const bounce = (messageId, recipient, action = 'failed') =>
  raw(
    ...['From: MAILER-DAEMON@mx.example', `Message-ID: <${randomUUID()}@mx.example>`, 'MIME-Version: 1.0'],
    ...['Content-Type: multipart/report; report-type=delivery-status; boundary=b', '', '--b', '', 'Sorry', '--b'],
    ...['Content-Type: message/delivery-status', '', 'Reporting-MTA: dns; mx.example', ''],
    ...[`Final-Recipient: rfc822; ${recipient}`, `Action: ${action}`, 'Diagnostic-Code: smtp; 550 No such', ' user'],
    ...['', '--b', 'Content-Type: message/rfc822', '', `Message-ID: ${messageId}`, '', 'Text', '--b--', ''],
  );

test('a bounce fails its delivery, for the recipients that it names', NO_IMAP_SERVER, async () => {
  const { owner, items, receive, emailInvoice } = await newFirm({ makesInquiries: true });
  const { invoice, sent } = await emailInvoice([ANA, BEN]);
  async function stateAfter(...mails) {
    await receive(...mails);
    const [{ status, problem, problemDetail, canRetry }] = await items(`/documents/${invoice.id}/emails`);
    return [status, problem, problemDetail, canRetry];
  }
  const harmless = [
    bounce(sent.messageId, ANA, 'delayed'),
    bounce(sent.messageId, 'x@example.com'),
    bounce('<a@b>', ANA),
  ];
  assert.deepEqual(await stateAfter(...harmless), ['sent', null, '', false]);
  assert.deepEqual(await stateAfter(bounce(sent.messageId, BEN)), ['sent', 'someRefused', BEN, false]);
  assert.ok((await reread(owner, invoice)).deliveredAt);
  assert.deepEqual(await stateAfter(bounce(sent.messageId, ANA)), ['failed', 'bounced', '550 No such user', false]);
  assert.deepEqual([(await items('/notifications')).length, await items('/inquiries')], [2, []]);
  assert.equal((await reread(owner, invoice)).deliveredAt, null);
  assert.equal((await owner.get(`/documents/${invoice.id}/history`)).events[0].kind, 'bounced');
});

test('a bounce leaves an invoice sent if it arrived another way', ONCE, async () => {
  const { owner, client, receive, lastSent, emailInvoice } = await newFirm();
  const emailAgain = ({ id }) => owner.post(`/documents/${id}/email`, { to: [BEN] }).then(lastSent);
  async function isSentAfter(invoice, { messageId, recipients }) {
    await receive(bounce(messageId, recipients[0]));
    return Boolean((await reread(owner, invoice)).deliveredAt);
  }
  const { invoice, sent } = await emailInvoice();
  const second = await emailAgain(invoice);
  assert.deepEqual([await isSentAfter(invoice, sent), await isSentAfter(invoice, second)], [true, false]);

  const shared = await addIssued(owner, [line(1, 1000)], { partyId: client.id });
  await owner.post(`/documents/${shared.id}/shared`);
  assert.ok(await isSentAfter(shared, await emailAgain(shared)));
});

test('answers reach the firm through the operator’s server too', ONCE, async (t) => {
  const inbox = await startMailServer();
  t.after(inbox.close);
  const hosted = await startServer({ env: { ...env, SMTP_URL: inbox.url }, atEnd: (it) => t.after(it) });
  const owner = await hosted.newOwner();
  await dovecot.connect(owner);
  const invoice = await addIssued(owner, [line(1, 1000)]);
  await owner.remove('/mailbox');
  for (const email of ['office@firm.example', '']) {
    await owner.patch('/workspace', { email });
    await owner.post(`/documents/${invoice.id}/email`, { to: [ANA] });
    await hosted.runJob('outbox');
    assert.equal(inbox.to(ANA).at(-1).replyTo?.[0].address, email || owner.email);
  }
});

async function eInvoiceInEuros() {
  const seller = await newEInvoicer(server);
  return xmlOf(seller, await addIssued(seller, [line(1, 1000, 19)], { partyId: (await addBuyer(seller)).id }));
}

test('an attached e-invoice waits as one draft bill, and a plain file makes none', NO_IMAP_SERVER, async () => {
  const xml = await eInvoiceInEuros();
  const { owner, items, receive } = await newFirm({}, { currency: 'EUR' });
  const known = await addClient(owner, { name: 'Supplier', vatId: 'DE136695976', email: 'noreply@supplier.example' });
  const mail = (filename, content) => ({ from: 'noreply@supplier.example', attachments: [{ filename, content }] });
  await receive(mail('bill.xml', xml), mail('again.xml', xml), mail('other.xml', '<a/>'), mail('bad.pdf', '%PDF-'));
  const bills = await items('/documents?type=purchaseInvoice');
  assert.deepEqual(
    bills.map((it) => [it.status, it.total, it.partyId]),
    [['draft', 1190, known.id]],
  );
  assert.equal((await owner.get(`/clients/${known.id}`)).version, known.version);
  assert.deepEqual(
    (await items('/notifications')).map(({ link }) => link),
    [`/documents/${bills[0].id}`],
  );
});

test('a stranger’s e-invoice leaves nothing, unless strangers are let in', ONCE, async () => {
  const attachments = [{ filename: 'bill.xml', content: await eInvoiceInEuros() }];
  for (const makesInquiries of [false, true]) {
    const { owner, receive } = await newFirm({ makesInquiries }, { currency: 'EUR' });
    await receive({ from: BEN, attachments });
    const rowsIn = (table) => server.db.selectFrom(table).select('id').where('workspaceId', '=', owner.workspace.id);
    const stored = ['clients', 'documents', 'uploads', 'notifications'].map((table) => rowsIn(table).execute());
    const counts = (await Promise.all(stored)).map(({ length }) => length);
    assert.deepEqual(counts, makesInquiries ? [2, 1, 1, 1] : [1, 0, 0, 0]);
  }
});

test('an e-invoice in a currency with no rate is announced', ONCE, async () => {
  const { items, receive } = await newFirm();
  await receive({ from: ANA, attachments: [{ filename: 'bill.xml', content: await eInvoiceInEuros() }] });
  assert.deepEqual(await items('/documents?type=purchaseInvoice'), []);
  assert.equal((await items('/notifications'))[0].title, 'An e-invoice came in a new currency');
});

test('odd encodings and HTML become plain text', ONCE, async () => {
  const { log, receive } = await newFirm();
  const mail = (subject, type, encoding, body) =>
    raw(
      `From: ${ANA}`,
      `Subject: ${subject}`,
      'MIME-Version: 1.0',
      `Content-Type: ${type}`,
      `Content-Transfer-Encoding: ${encoding}`,
      '',
      body,
    );
  const html =
    '<style>p{}</style><script>alert(1)</script><p>Caf&eacute; <b>ok</b><img src=x></p><blockquote>old</blockquote>';
  await receive(
    mail('=?iso-8859-1?Q?Gr=FC=DFe?=', 'text/plain; charset=windows-1252', '8bit', '\x80 5 f\xfcr Sie'),
    mail('=?koi8-r?B?8NLJ18XU?=', 'text/plain; charset=koi8-r', 'base64', '8NLJ18XU'),
    mail('jp', 'text/plain; charset=iso-2022-jp', '7bit', '\x1b$B$3$s$K$A$O\x1b(B'),
    mail('=?utf-8?Q?nul=00?=', 'text/plain; charset=unheard-of', 'quoted-printable', 'a=00b=\r\nc'),
    mail('html', 'text/html; charset=utf-8', '7bit', html),
    mail('deep', 'text/html', '7bit', `top${'<div>'.repeat(20_000)}`),
    mail('broken', 'multipart/mixed; boundary=missing', '7bit', 'no parts'),
    raw('not a mail at all'),
  );
  const { deep, ...bodies } = Object.fromEntries((await log()).map(({ subject, body }) => [subject, body]));
  assert.match(deep, /^top/);
  assert.deepEqual(bodies, {
    Grüße: '€ 5 für Sie',
    Привет: 'Привет',
    jp: 'こんにちは',
    nul: 'abc',
    html: 'Café ok',
    broken: '',
  });
});

test('a 30 MB message keeps its text and small file, and names the large one', ONCE, async () => {
  const { log, receive } = await newFirm();
  const attachments = [
    { filename: 'Plän.zip', content: randomBytes(22 * 2 ** 20) },
    { filename: 'photo.jpg', content: randomBytes(1_500_000) },
  ];
  await receive({ from: ANA, text: 'The plans', attachments });
  const [{ body, files, filesLeftOut }] = await log();
  assert.deepEqual([body, files.map(({ size }) => size), filesLeftOut], ['The plans', [1_500_000], ['Plän.zip']]);
});

test('a message counts once across a restart, a second server and a new UIDVALIDITY', NO_IMAP_SERVER, async (t) => {
  const { owner, mailbox, log, receive } = await newFirm();
  const mail = (subject, date = new Date()) => ({
    from: ANA,
    subject,
    date,
    messageId: `<${subject}@harbour.example>`,
  });
  const old = mail('old', new Date('2020-01-01'));
  await mailbox.imap((imap) => imap.mailboxCreate('Kunden ä'));
  await mailbox.deliver(old, 'Kunden ä');
  await owner.put('/mailbox/reading', Object.assign(mailbox.settings, { folder: 'Kunden ä' }));
  const mails = [mail('kept'), mail('deleted')];
  for (const it of [...mails, mails[0]]) await mailbox.deliver(it, 'Kunden ä');
  await mailbox.deliver(mail('elsewhere'));

  // SQLite allows one server, so there the two take turns.
  const second =
    process.env.TEST_DATABASE_URL && (await startServer({ env: server.settings, atEnd: (it) => t.after(it) }));
  await Promise.all([server, second || server].map((it) => it.runJob('readMail')));
  assert.deepEqual(subjectsOf(await log()), ['deleted', 'kept']);
  await owner.call('DELETE', `/mails/${(await log()).find(({ subject }) => subject === 'deleted').id}`);

  await server.restart();
  await mailbox.imap((imap) => imap.mailboxDelete('Kunden ä').then(() => imap.mailboxCreate('Kunden ä')));
  for (const it of [mail('new'), old, ...mails]) await mailbox.deliver(it, 'Kunden ä');
  await receive();
  assert.deepEqual(subjectsOf(await log()), ['kept', 'new']);
});

test('a server that hangs is cut off, and nothing is lost', ONCE, async (t) => {
  const { owner, mailbox, log, receive } = await newFirm();
  const { providers, config } = server.app.services;
  let hangsAt = null;
  const relay = createServer((near) => {
    const far = connect(mailbox.settings.imapPort, '127.0.0.1').on('error', () => {});
    near.on('data', (bytes) => hangsAt?.test(bytes) || far.write(bytes)).on('error', () => {});
    far.pipe(near.on('close', () => far.destroy()));
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  await owner.put('/mailbox/reading', { ...mailbox.settings, imapPort: relay.address().port });
  await mailbox.deliver({ from: ANA, text: 'Still here' });

  hangsAt = /BODY\.PEEK\[(1|TEXT)/;
  const impatient = t.mock.method(providers.imap, 'visit', createImap(config, { timeoutMs: 1000 }).visit);
  await server.runJob('readMail');
  assert.deepEqual([(await owner.get('/mailbox')).readProblem, await log()], ['unreachable', []]);
  impatient.mock.restore();
  await receive();
  assert.deepEqual([(await owner.get('/mailbox')).readProblem, (await log())[0].body], [null, 'Still here']);
});

test('a message that always fails is passed over, and the owner is told', ONCE, async (t) => {
  const { owner, mailbox, items, log, receive } = await newFirm();
  const { providers, log: serverLog } = server.app.services;
  t.mock.method(providers.files, 'save', () => Promise.reject(new Error('Disk trouble')));
  t.mock.method(serverLog, 'error', () => {});
  await receive({ from: ANA, attachments: [{ content: 'a' }] }, { from: ANA, subject: 'next' });
  assert.deepEqual([(await owner.get('/mailbox')).readProblem, await log()], ['notStored', []]);
  for (let round = 0; round < 12; round += 1) await mailbox.readSoon().then(() => server.runJob('readMail'));
  assert.deepEqual(subjectsOf(await log()), ['next']);
  assert.deepEqual(
    (await items('/notifications')).map(({ title }) => title),
    ['An email could not be taken in'],
  );
});

test('bad settings name their cause, and a refused password pauses the reading', NO_IMAP_SERVER, async () => {
  const { owner, mailbox, items, log } = await newFirm();
  const tried = (changes) => refusalOf(owner.put('/mailbox/reading', { ...mailbox.settings, ...changes }));
  assert.match(await tried({ folder: 'Nowhere' }), /no such folder. It has: INBOX, Sent/);
  assert.match(await tried({ imapHost: 'localhost' }), /Type the mailbox’s password/);
  assert.match(await tried({ imapHost: 'localhost', password: 'guess' }), /not the password/);
  const manager = await newStaff(owner, { settings: 'view edit' });
  assert.equal((await manager.call('PUT', '/mailbox/reading', mailbox.settings)).status, 403);
  await assert.rejects(createImap({}).visit(mailbox.settings, assert.fail), { problem: 'privateAddress' });

  mailbox.smtp.password = 'only for sending';
  await owner.put('/mailbox', { ...mailbox.account, password: mailbox.smtp.password });
  await mailbox.deliver({ from: ANA, subject: 'meanwhile' });
  await server.runJob('readMail');
  assert.equal((await owner.get('/mailbox')).readProblem, 'signIn');
  assert.equal((await items('/notifications'))[0].title, 'Your mailbox is no longer read');
  assert.match(await tried(), /did not accept the mailbox’s password/);

  mailbox.smtp.password = mailbox.account.password;
  await owner.put('/mailbox', mailbox.account);
  await server.runJob('readMail');
  assert.deepEqual(subjectsOf(await log()), ['meanwhile']);
  assert.equal((await owner.put('/mailbox', { ...mailbox.account, username: 'another' })).imapHost, null);
});

test('a mail’s files stay while it does', ONCE, async () => {
  const { owner, items, receive } = await newFirm({ makesInquiries: true });
  const attachments = [{ filename: 'a.txt', content: 'a' }];
  await receive({ from: BEN, attachments }, { from: ANA, attachments });
  await owner.call('DELETE', `/inquiries/${(await items('/inquiries'))[0].id}`);
  await server.travelTo(new Date(Date.now() + 8 * 86_400_000).toISOString());
  await server.runJob('sweepUploads');
  const files = server.db.selectFrom('uploads').select('id').where('workspaceId', '=', owner.workspace.id);
  assert.equal((await files.execute()).length, 1);
});

test('a password goes to a public address only encrypted', () => {
  const security = (imapPort) => imapOptions({ imapHost: 'imap.example.com', imapPort }, '93.184.216.34');
  assert.deepEqual([security(993).secure, security(143).doSTARTTLS], [true, true]);
});

test('only a quotation at the end is folded', () => {
  const bodies = {
    'Ja.\n\nAm 03.05.2027 um 10:00 schrieb Test Works\n<a@b.example>:\n\n> Frage': 'Ja.',
    'Oui\nLe 3 mai 2027, A a écrit :\n> ?': 'Oui',
    'Yes\n\nFrom: Test Works\nSent: Monday\nTo: Ana\n\nOld': 'Yes',
    '> Colour?\nRed\n> Size?\nLarge': '> Colour?\nRed\n> Size?\nLarge',
    '> All quoted': '> All quoted',
  };
  for (const [text, body] of Object.entries(bodies)) assert.equal(foldQuote(text).body, body);
});
