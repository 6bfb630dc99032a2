import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalPayments } from '#server/providers/payments/local.js';
import { newPortalUser, signUp } from './support/caller.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { act, addAccepted, addProposal, linkTo, visit } from './support/proposals.js';
import { addClient, addDraft, addIssued, addProduct, line, pay, reread, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ providers: { local: createLocalPayments() } });
const numbersIn = ({ items }) => items.map(({ number }) => number);

async function newPortal(details) {
  const owner = await server.newOwner();
  const client = await addClient(owner, details);
  return { owner, client, own: { partyId: client.id }, user: await newPortalUser(owner, client) };
}

test('no portal answer or shared page holds a draft, a cost, a private note or another client’s record', async () => {
  const { owner, client, own, user } = await newPortal({ notes: 'SECRET habit', tags: ['SECRET tag'], kind: 'both' });
  const item = await addProduct(owner, { cost: 777_777 });
  const [lines, hiddenLines] = [[line(1, 1000, 20, { itemId: item.id })], [line(1, 100, 0, { description: 'SECRET' })]];
  const noted = { ...own, privateNotes: 'SECRET note' };
  await owner.post(`/clients/${client.id}/interactions`, { type: 'note', note: 'SECRET call' });

  const invoice = await addIssued(owner, lines, noted);
  await pay(owner, invoice, 200, { note: 'SECRET remark' });
  const slip = await pay(owner, invoice, 333);
  await owner.post(`/payments/${slip.id}/reverse`);
  await act(owner, invoice, 'write-off', { reason: 'SECRET reason' });
  const [open, accepted] = [await addProposal(owner, lines, noted), await addAccepted(owner, lines, noted)];
  const declined = await act(owner, await addProposal(owner, lines, noted), 'decline', { reason: 'SECRET guess' });
  const shown = [invoice, open, accepted, declined];

  const stranger = { partyId: (await addClient(owner, { name: 'SECRET rival' })).id };
  const hidden = [
    await addDraft(owner, hiddenLines, own),
    await act(owner, await addDraft(owner, hiddenLines, own), 'void'),
    await act(owner, open, 'revise'),
    await act(owner, accepted, 'deposit', { percent: 10 }),
    await act(owner, accepted, 'convert'),
    await addIssued(owner, hiddenLines, { ...own, type: 'purchaseInvoice' }),
    await addIssued(owner, hiddenLines, stranger),
    await addProposal(owner, hiddenLines, stranger),
  ];
  for (const document of hidden.slice(5, 7)) await pay(owner, document, 50);

  const lists = ['invoices', 'proposals', 'receipts', 'statement', 'account'];
  const paths = [...lists, `invoices?partyId=${stranger.partyId}`, ...shown.map(({ id }) => `documents/${id}`)];
  const answers = await Promise.all(paths.map(async (path) => JSON.stringify(await user.get(`/portal/${path}`))));
  for (const document of shown) answers.push((await visit(await linkTo(owner, document))).text);
  const pdfs = NO_PDF_READER ? [] : ['statement.pdf', ...shown.map(({ id }) => `documents/${id}/pdf`)];
  for (const path of pdfs) answers.push(textOf(await user.get(`/portal/${path}`)));
  answers.push(JSON.stringify(await user.get('/notifications')));
  const everything = answers.join('\n');
  assert.ok(shown.every(({ number }) => everything.includes(number)));
  const secrets = [
    'SECRET',
    '777777',
    '7,777.77',
    item.id,
    slip.id,
    ...hidden.flatMap(({ id, number }) => [id, number]),
  ];
  assert.deepEqual(
    secrets.filter((secret) => everything.includes(secret)),
    [],
  );

  for (const { id } of hidden) {
    for (const path of ['', '/pdf']) await user.refused(404, 'GET', `/portal/documents/${id}${path}`);
    for (const action of ['accept', 'decline', 'payment-link']) {
      await user.refused(404, 'POST', `/portal/documents/${id}/${action}`, { provider: 'local' });
    }
  }
  await user.refused(400, 'GET', '/portal/invoices?status=draft');
});

test('acceptance by staff, in the portal and by link comes to the same thing', async () => {
  const { owner, own, user } = await newPortal();
  const ways = {
    staff: (proposal, answer) => act(owner, proposal, 'accept', answer),
    portal: ({ id }, answer) => user.post(`/portal/documents/${id}/accept`, answer),
    link: async (proposal, answer) =>
      visit(await linkTo(owner, proposal), { ...answer, intent: 'accept', shownTotal: 1800 }),
  };
  for (const [way, accept] of Object.entries(ways)) {
    const lines = [line(1, 1000, 20), line(1, 500, 20, { optional: true })];
    const proposal = await addProposal(owner, lines, { ...own, depositPercent: 50 });
    await accept(proposal, { name: 'Sample Buyer', lineIds: [proposal.lines[1].id] });
    const { status, total, answeredBy, answeredVia } = await reread(owner, proposal);
    assert.deepEqual([status, total, answeredBy, answeredVia], ['accepted', 1800, 'Sample Buyer', way]);
    const [deposit] = (await user.get(`/portal/documents/${proposal.id}`)).followers;
    assert.deepEqual([deposit.status, deposit.total, deposit.isDeposit], ['sent', 900, true]);
  }
});

test('a client is told of a new proposal, and staff when it is opened, accepted or declined', async () => {
  const { owner, own, user } = await newPortal();
  const [first, second] = [await addProposal(owner, undefined, own), await addProposal(owner, undefined, own)];
  await user.get(`/portal/documents/${first.id}`);
  await user.post(`/portal/documents/${first.id}/accept`);
  await user.post(`/portal/documents/${second.id}/decline`, { reason: 'Too dear' });
  const told = server.db.selectFrom('notifications').select('title').where('userId', '=', owner.user.id).orderBy('id');
  assert.deepEqual(
    (await told.execute()).map(({ title }) => title),
    [
      `${user.user.displayName} accepted your invitation`,
      'Harbour Tools opened PRO-0001',
      'Harbour Tools accepted PRO-0001',
      'Harbour Tools declined PRO-0002',
    ],
  );
  const [latest] = (await user.get('/notifications')).items;
  assert.deepEqual([latest.title, latest.link], ['Proposal PRO-0002 from Test Works', `/my-documents/${second.id}`]);
});

test('a payment in the portal shows in its lists, receipts and statement', async () => {
  const { owner, own, user } = await newPortal();
  const [paid, owed] = [await addIssued(owner, [line(1, 6000)], own), await addIssued(owner, [line(2, 500)], own)];
  await send(owner, await act(owner, owed, 'return', { lines: [{ lineId: owed.lines[0].id, qty: 1 }] }));
  const { url } = await user.post(`/portal/documents/${paid.id}/payment-link`, { provider: 'local' });
  await visit(url, { outcome: 'succeeded' });

  assert.deepEqual(numbersIn(await user.get('/portal/invoices')), [owed.number, paid.number]);
  assert.deepEqual(numbersIn(await user.get('/portal/invoices?unpaid=true')), [owed.number]);
  assert.deepEqual(numbersIn(await user.get('/portal/invoices?q=0001')), [paid.number]);
  assert.deepEqual(numbersIn(await user.get('/portal/receipts')), [paid.number]);
  assert.deepEqual(
    [(await user.get('/portal/statement')).closing, (await user.get('/portal/account')).balance],
    [500, 500],
  );
});

test('withdrawn access ends at the next call, and can be given again', async () => {
  const { owner, client, user } = await newPortal();
  const latecomer = await signUp(server.url);
  const { code } = await owner.post('/invites', { email: latecomer.email, clientId: client.id });
  const access = `/clients/${client.id}/portal-access`;
  const { items } = await owner.get(access);
  assert.deepEqual(
    items.map(({ status }) => status),
    ['active', 'invited'],
  );
  await owner.refused(404, 'DELETE', `${access}/${owner.user.id}`);

  for (const { id } of items) await owner.remove(`${access}/${id}`);
  await user.refused(403, 'GET', '/portal/invoices');
  await latecomer.refused(404, 'POST', '/invites/accept', { code });
  await user.post('/invites/accept', await owner.post('/invites', { email: user.email, clientId: client.id }));
  assert.deepEqual(numbersIn(await user.get('/portal/invoices')), []);

  await owner.patch('/workspace', { enabledModules: ['accounting'] });
  await user.refused(403, 'GET', '/portal/invoices');
});

test('a client gets the PDF of their own receipts only, in their language', { skip: NO_PDF_READER }, async () => {
  const { owner, own, user } = await newPortal({ language: 'de', notes: 'SECRET habit', kind: 'both' });
  const paid = async (details) =>
    pay(owner, await addIssued(owner, [line(1, 1250)], details), 1250, { note: 'SECRET' });
  const [mine, slip, strangers] = [await paid(own), await paid(own), await paid()];
  const toThem = await paid({ ...own, type: 'purchaseInvoice' });
  await owner.post(`/payments/${slip.id}/reverse`);
  const text = textOf(await user.get(`/portal/receipts/${mine.id}/pdf`));
  assert.match(text, /Quittung.*INV-0001 0,00\s\$ 12,50/s);
  assert.doesNotMatch(text, /SECRET/);
  for (const { id } of [slip, strangers, toThem]) await user.refused(404, 'GET', `/portal/receipts/${id}/pdf`);
});
