import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SIGNING_SCRIPT } from '#server/pages/document/signature.js';
import { newPortalUser, newStaff } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { addClient, line, send } from './support/records.js';
import { startServer } from './support/server.js';

const mailServer = await startMailServer();
const server = await startServer({ env: { SMTP_URL: mailServer.url } });
after(mailServer.close);

const MARKUP = '"><script>alert(1)</script></textarea><img src=x onerror=alert(1)>{{workspace.name}}';
const TYPED = { senderName: 'Sample Sender', senderEmail: 'sender@example.com', subject: 'Shelves', body: 'How much?' };

const inboxOf = async (caller, query = '') => (await caller.get(`/inquiries?${query}`)).items;
const openForm = async (owner) => (await owner.put('/inquiry-form', { enabled: true })).url;
const submit = (url, typed) => fetch(url, { method: 'POST', body: new URLSearchParams({ ...TYPED, ...typed }) });

async function mailFrom({ email }) {
  await server.runJob('outbox');
  return mailServer.received.filter(({ replyTo }) => replyTo[0].address === email);
}

test('the public form is off until turned on, and its link can be ended', async () => {
  const owner = await server.newOwner();
  assert.deepEqual(await owner.get('/inquiry-form'), { enabled: false, introduction: '', url: null });
  const url = await openForm(owner);
  assert.equal((await fetch(url)).status, 200);
  await owner.put('/inquiry-form', { enabled: false });
  assert.equal((await submit(url)).status, 404);
  assert.equal(await openForm(owner), url);
  const renewed = (await owner.put('/inquiry-form', { renewLink: true })).url;
  assert.deepEqual([(await fetch(url)).status, (await fetch(renewed)).status], [404, 200]);
  await owner.patch('/workspace', { enabledModules: [] });
  assert.equal((await submit(renewed)).status, 403);
});

test('the form takes an inquiry once, tells staff, ignores robots and mails nobody', async () => {
  const owner = await server.newOwner();
  const url = await openForm(owner);
  for (const typed of [{}, {}, { subject: 'Pills', trap: 'x' }]) {
    assert.match(await (await submit(url, { body: 'One\r\nTwo', ...typed })).text(), /Thank you/);
  }
  const inbox = await inboxOf(owner);
  assert.deepEqual(
    inbox.map(({ source, status, body }) => [source, status, body]),
    [['form', 'new', 'One\nTwo']],
  );
  assert.equal((await owner.get('/notifications')).items[0].title, 'New inquiry from Sample Sender');
  assert.deepEqual(await mailFrom(owner), []);
});

test('markup typed into the form stays text, and a refused form keeps the typing', async () => {
  const owner = await server.newOwner();
  const url = await openForm(owner);
  const hostile = {
    senderName: MARKUP,
    senderCompany: MARKUP,
    subject: `${MARKUP}\r\nBcc: x@example.com`,
    body: MARKUP,
  };
  const refused = await submit(url, { ...hostile, senderEmail: 'nonsense' });
  const page = await refused.text();
  assert.equal(refused.status, 400);
  assert.doesNotMatch(page, /<script|<img/);
  assert.match(page, /value="nonsense".*Enter an email address.*&lt;script&gt;/s);
  assert.equal((await submit(url, { senderEmail: 'sender@example' })).status, 400);
  assert.match(await (await submit(url, { body: 'x'.repeat(20_001) })).text(), /x{20001}.*at most 20000/s);

  await submit(url, hostile);
  const [inquiry] = await inboxOf(owner);
  assert.deepEqual([inquiry.senderName, inquiry.body], [MARKUP, MARKUP]);
  await owner.post(`/inquiries/${inquiry.id}/replies`, { body: 'No' });
  const [mail] = await mailFrom(owner);
  assert.deepEqual([mail.subject, mail.recipients], [`Re: ${MARKUP} Bcc: x@example.com`, ['sender@example.com']]);
  assert.doesNotMatch(mail.html ?? '', /<script|<img/);

  const { proposal } = await owner.post(`/inquiries/${inquiry.id}/proposal`);
  await send(owner, proposal);
  const shared = await fetch((await owner.post(`/documents/${proposal.id}/share-link`)).url);
  assert.doesNotMatch((await shared.text()).replace(SIGNING_SCRIPT.markup.text, ''), /<script|<img src=x/);
});

test('the form refuses a flood from one address, and keeps what was typed', async () => {
  const owner = await (await startServer({ env: { RATE_LIMITS: 'on' } })).newOwner();
  const url = await openForm(owner);
  for (let count = 0; count < 5; count += 1) assert.equal((await submit(url, { subject: `No. ${count}` })).status, 200);
  const refused = await submit(url, { body: 'One too many' });
  assert.equal(refused.status, 429);
  assert.match(await refused.text(), /One too many/);
  assert.equal((await inboxOf(owner)).length, 5);
});

test('a known address finds its client and their owner, and a weaker sign is only offered', async () => {
  const owner = await server.newOwner();
  const contacts = [{ name: 'Buyer', email: 'Sender@example.com' }];
  const client = await addClient(owner, { contacts, ownerId: owner.user.id });
  const known = await owner.post('/inquiries', TYPED);
  assert.deepEqual([known.clientId, known.assigneeId], [client.id, owner.user.id]);
  const alike = await owner.post('/inquiries', { ...TYPED, senderEmail: '', senderCompany: 'Harbour Tools Ltd' });
  assert.deepEqual([alike.clientId, alike.matches.map(({ id }) => id)], [null, [client.id]]);
});

test('a reply is mailed, handles the inquiry and times the first answer only', async () => {
  const timed = await startServer({ now: '2030-01-01T09:00:00Z' });
  const unmailed = await timed.newOwner();
  const { id, createdAt } = await unmailed.post('/inquiries', TYPED);
  await unmailed.refused(503, 'POST', `/inquiries/${id}/replies`, { body: 'Hello' });
  assert.equal((await unmailed.get(`/inquiries/${id}`)).status, 'new');
  for (const hours of [2, 30]) {
    await timed.travelTo(new Date(Date.parse(createdAt) + hours * 3_600_000).toISOString(), unmailed);
    await unmailed.post(`/inquiries/${id}/replies`, { body: 'Phoned', isNote: true });
  }
  const { newCount, usualSecondsToFirstReply } = await unmailed.get('/inquiries/summary');
  assert.deepEqual([newCount, Math.round(usualSecondsToFirstReply / 3600)], [0, 2]);

  const owner = await server.newOwner();
  const inquiry = await owner.post('/inquiries', TYPED);
  const answered = await owner.post(`/inquiries/${inquiry.id}/replies`, { body: 'About 500.' });
  const [{ recipients, text }] = await mailFrom(owner);
  assert.deepEqual([answered.status, recipients], ['handled', ['sender@example.com']]);
  assert.match(text, /^About 500\./);

  mailServer.refusals['gone@example.com'] = 550;
  await owner.patch(`/inquiries/${inquiry.id}`, { senderEmail: 'gone@example.com' });
  await owner.post(`/inquiries/${inquiry.id}/replies`, { body: 'Still there?' });
  await server.runJob('outbox');
  const { troubledEmails } = await owner.get(`/inquiries/${inquiry.id}`);
  assert.deepEqual(
    troubledEmails.map(({ status }) => status),
    ['failed'],
  );
});

test('an outcome handles an inquiry, a loss needs its reason, and spam is out of sight', async () => {
  const owner = await server.newOwner();
  const client = await addClient(owner);
  const path = `/inquiries/${(await owner.post('/inquiries', { ...TYPED, clientId: client.id })).id}`;
  const stateAfter = async (changes) => {
    const { status, outcome, lostReason } = await owner.patch(path, changes);
    return [status, outcome, lostReason];
  };
  assert.ok((await owner.refused(400, 'PATCH', path, { outcome: 'lost' })).fields.lostReason);
  assert.deepEqual(await stateAfter({ outcome: 'lost', lostReason: 'Price' }), ['handled', 'lost', 'Price']);
  assert.deepEqual(await stateAfter({ status: 'new' }), ['new', null, '']);
  assert.deepEqual(await stateAfter({ outcome: 'spam' }), ['handled', 'spam', '']);
  assert.deepEqual([(await inboxOf(owner)).length, (await inboxOf(owner, 'outcome=spam')).length], [0, 1]);
  assert.deepEqual((await owner.get(`/clients/${client.id}/timeline`)).items, []);
  await owner.refused(409, 'POST', `${path}/proposal`);
});

test('one action makes the client and the proposal, once, and its answer loses or wins the inquiry', async () => {
  const owner = await server.newOwner();
  const path = `/inquiries/${(await owner.post('/inquiries', { ...TYPED, senderCompany: 'Juniper Bakery' })).id}`;
  const quoter = await newStaff(owner, { crm: 'view edit', proposals: 'view create' });
  await quoter.refused(403, 'POST', `${path}/proposal`);

  const discarded = await owner.post(`${path}/proposal`);
  assert.equal((await owner.refused(409, 'POST', `${path}/proposal`)).code, 'hasProposal');
  await owner.remove(`/documents/${discarded.proposal.id}`);
  const { proposal, clientId } = await quoter.post(`${path}/proposal`);
  const [first, ...others] = (await owner.get('/clients')).items;
  const client = await owner.get(`/clients/${first.id}`);
  assert.deepEqual(
    [client.id, client.name, client.contacts[0].name, others],
    [clientId, 'Juniper Bakery', 'Sample Sender', []],
  );

  await send(owner, await owner.patch(`/documents/${proposal.id}`, { lines: [line(1, 900)] }));
  await owner.post(`/documents/${proposal.id}/decline`, { reason: 'Too dear' });
  const lost = await owner.get(path);
  assert.deepEqual([lost.outcome, lost.lostReason], ['lost', 'Too dear']);
  const revision = await send(owner, await owner.post(`/documents/${proposal.id}/revise`));
  await owner.post(`/documents/${revision.id}/accept`);
  const won = await owner.get(path);
  assert.deepEqual([won.outcome, won.lostReason, won.proposal.id], ['won', '', revision.id]);
  assert.equal((await (await newStaff(owner, { crm: 'view' })).get(path)).proposal, undefined);
});

test('a proposal from an inquiry has the usual tax, and warns before it goes out unpriced or expired', async () => {
  const owner = await server.newOwner();
  await owner.post('/tax-rates', { name: 'Standard', rate: 19, isDefault: true });
  const { proposal } = await owner.post(`/inquiries/${(await owner.post('/inquiries', TYPED)).id}/proposal`);
  const path = `/documents/${proposal.id}`;
  const warned = async () => (await owner.get(`${path}/send-check`)).warnings?.map(({ code }) => code);
  assert.equal((await owner.get(path)).lines[0].taxRate, 19);
  assert.deepEqual(await warned(), ['unpriced']);
  await owner.patch(path, { lines: [line(1, 900)] });
  assert.equal(await warned(), undefined);
  await owner.patch(path, { issueDate: '2020-01-01', dueDate: '2020-01-31' });
  assert.deepEqual(await warned(), ['pastExpiry']);
});

test('a portal user sees what their client asked there, and the replies that were sent', async () => {
  const owner = await server.newOwner();
  const [client, other] = [await addClient(owner), await addClient(owner, { name: 'Other' })];
  const [asker, outsider] = [await newPortalUser(owner, client), await newPortalUser(owner, other)];
  await owner.post('/inquiries', { subject: 'Staff only', body: 'Haggles', clientId: client.id });
  const { id } = await asker.post('/portal/inquiries', { subject: 'Rope', body: 'Any left?', clientId: other.id });
  await owner.post(`/inquiries/${id}/replies`, { body: 'Yes' });
  await owner.post(`/inquiries/${id}/replies`, { body: 'Haggles', isNote: true });
  await owner.patch(`/inquiries/${id}`, { outcome: 'lost', lostReason: 'Haggles' });

  const { items } = await asker.get('/portal/inquiries');
  assert.deepEqual(
    items.map(({ subject, replies }) => [subject, replies.map(({ body }) => body)]),
    [['Rope', ['Yes']]],
  );
  assert.doesNotMatch(JSON.stringify(items), /Haggles|lost/);
  assert.deepEqual((await outsider.get('/portal/inquiries')).items, []);
  await owner.refused(400, 'PATCH', `/inquiries/${id}`, { clientId: other.id });
});

test('an archived client who writes again is recognised, and a proposal brings them back with the new contact', async () => {
  const owner = await server.newOwner();
  const known = { email: 'office@harbour.example', phone: '+44 20 7946 0018' };
  const { id } = await addClient(owner, { ...known, kind: 'supplier', archived: true });
  const ask = (sender) => owner.post('/inquiries', { subject: 'Rope', body: '?', senderName: 'Joe', ...sender });
  const returning = await ask({ senderEmail: 'Office@Harbour.example', senderPhone: '020 7946 0018' });
  const newcomer = await ask({ senderEmail: 'joe@harbour.example', senderCompany: 'Harbour Tools Ltd' });
  assert.deepEqual([returning.clientId, newcomer.matches[0].id], [id, id]);

  await owner.patch(`/inquiries/${newcomer.id}`, { clientId: id });
  for (const inquiry of [returning, newcomer]) await owner.post(`/inquiries/${inquiry.id}/proposal`);
  const { archived, kind, email, contacts } = await owner.get(`/clients/${id}`);
  assert.deepEqual([archived, kind, email], [false, 'both', known.email]);
  assert.deepEqual(contacts, [{ name: 'Joe', email: 'joe@harbour.example', phone: '' }]);
});

test('sending its proposal is an inquiry’s first reply', async () => {
  const owner = await server.newOwner();
  const { id } = await owner.post('/inquiries', TYPED);
  const { proposal, firstReplyAt } = await owner.post(`/inquiries/${id}/proposal`);
  assert.equal(firstReplyAt, null);
  const { sentAt } = await send(owner, proposal);
  await send(owner, await owner.post(`/documents/${proposal.id}/revise`));
  assert.equal((await owner.get(`/inquiries/${id}`)).firstReplyAt, sentAt);
});
