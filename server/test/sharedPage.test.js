import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createLocalPayments } from '#server/providers/payments/local.js';
import { fileForm } from './support/caller.js';
import { act, addProposal, linkTo, refusalOf, visit, wordsOf } from './support/proposals.js';
import { addClient, addDraft, addIssued, line, reread, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer({ providers: { local: createLocalPayments() } });
const owner = await server.newOwner({ currency: 'EUR' });
const WITH_OPTION = [line(1, 10_000, 20), line(1, 5000, 20, { optional: true })];

const wordsAt = async (url) => wordsOf(await visit(new URL(url, server.url)));

async function payOnPage(url, amount, outcome = 'succeeded') {
  const checkout = await visit(url, { intent: 'pay', provider: 'local', amount });
  const back = await visit(checkout.location, { outcome });
  return wordsAt((await visit(back.location)).location);
}

test('opening the page marks it viewed, once, and changes nothing else', async () => {
  const invoice = await addIssued(owner, [line(1, 4250, 19)]);
  const url = await linkTo(owner, invoice);
  const before = await reread(owner, invoice);
  const [page] = await Promise.all([visit(url), visit(url), visit(`${url}/return`)]);
  assert.match(wordsOf(page), /Amount due €50\.58/);
  assert.deepEqual(
    [page.headers.get('referrer-policy'), page.headers.get('x-robots-tag')],
    ['no-referrer', 'noindex, nofollow'],
  );
  assert.doesNotMatch(page.text, /<script/);

  const after = await reread(owner, invoice);
  assert.ok(after.viewedAt);
  assert.deepEqual({ ...after, viewedAt: null }, before);
  const { events } = await owner.get(`/documents/${invoice.id}/history`);
  assert.equal(events.filter(({ kind }) => kind === 'viewed').length, 1);
  assert.match((await visit(`${url}/pdf`)).text, /^%PDF/);
});

test('the longest invoice still makes a page under 50 kB', async () => {
  const lines = Array(1000).fill(line(1, 1235, 7, { description: 'Größe & 修理 '.repeat(10) }));
  const page = await visit(await linkTo(owner, await addIssued(owner, lines, { notes: 'Long. '.repeat(3000) })));
  assert.ok(Buffer.byteLength(page.text) < 50_000);
  assert.match(wordsOf(page), /\d+ more lines are in the PDF/);
});

test('the longest wording is cut to keep the page under 50 kB, and every optional line can still be ticked', async () => {
  const wording = '修理 & "<'.repeat(2500);
  const lines = Array(60).fill(line(1, 1235, 7, { description: wording.slice(0, 1000), optional: true }));
  const texts = { type: 'proposal', introduction: wording, notes: wording, terms: wording };
  const page = await visit(await linkTo(owner, await addIssued(owner, [line(1, 100), ...lines], texts)));
  assert.ok(Buffer.byteLength(page.text) < 50_000);
  assert.equal(page.text.match(/name="lineIds"/g).length, 60);
  assert.match(wordsOf(page), /The rest is in the PDF/);
});

test('whoever pays a part is thanked for it, above the form for the rest', async () => {
  const url = await linkTo(owner, await addIssued(owner, [line(1, 5000)]));
  assert.match(await payOnPage(url, '20'), /Amount due €30\.00 .* Thank you\. Your payment of €20\.00 has arrived/);
});

test('a preview from the app does not mark it viewed', async () => {
  const invoice = await addIssued(owner, [line(1, 100)]);
  assert.match(await wordsAt(`${await linkTo(owner, invoice)}?preview=true`), /Amount due €1\.00/);
  assert.equal((await reread(owner, invoice)).viewedAt, null);
});

test('a link cannot be altered, and a revoked one stays dead after a new one is made', async () => {
  const [invoice, other] = [await addIssued(owner, [line(1, 100)]), await addIssued(owner, [line(1, 100)])];
  const url = await linkTo(owner, invoice);
  assert.equal(await linkTo(owner, invoice), url);
  for (const altered of [url.replace(invoice.id, other.id), url.slice(0, -1), url.slice(0, -22)]) {
    assert.equal((await visit(altered)).status, 404);
  }
  await owner.remove(`/documents/${invoice.id}/share-link`);
  assert.match(wordsOf(await visit(url, null, { 'Accept-Language': 'fr' })), /Ce lien ne fonctionne pas/);
  assert.equal((await visit(await linkTo(owner, invoice))).status, 200);
  for (const path of ['', '/pdf', '/return']) assert.equal((await visit(url + path)).status, 404);
});

test('a draft, a voided draft and a purchase have no link', async () => {
  const draft = await addDraft(owner, [line(1, 100)]);
  assert.equal(await refusalOf(owner, draft, 'share-link'), 'notShareable');
  assert.equal(await refusalOf(owner, await act(owner, draft, 'void'), 'share-link'), 'notShareable');
  const bill = await addIssued(owner, [line(1, 100)], { type: 'purchaseInvoice' });
  assert.equal(await refusalOf(owner, bill, 'share-link'), 'notShareable');
});

test('what people typed stays text', async () => {
  const markup = '"><img src=x onerror=alert(1)>';
  const { id: partyId } = await addClient(owner, { name: markup, address: markup });
  const wording = { partyId, notes: markup, terms: markup, introduction: markup, orderReference: markup };
  const proposal = await addProposal(owner, [line(1, 100, 0, { description: markup, unit: '<img>' })], wording);
  const url = await linkTo(owner, proposal);
  const asked = await visit(url, { intent: 'accept', name: markup, shownTotal: 1 });
  await visit(url, { intent: 'decline', name: markup });
  for (const { text } of [asked, await visit(url)]) {
    assert.doesNotMatch(text, /<img/);
    assert.match(text, /&lt;img src/);
  }
});

test('a German client pays a part with a decimal comma, and then the rest', async () => {
  const { id: partyId } = await addClient(owner, { language: 'de' });
  const invoice = await addIssued(owner, [line(1, 200_000)], { partyId });
  const url = await linkTo(owner, invoice);
  assert.match((await visit(url)).text, /<html lang="de">.*value="2000,00"/);
  for (const [amount, status] of [
    ['viel', 400],
    ['0', 400],
    ['2000,01', 409],
  ]) {
    const refused = await visit(url, { intent: 'pay', provider: 'local', amount });
    assert.equal(refused.status, status);
    assert.match(refused.text, new RegExp(`aria-invalid="true"[^>]*value="${amount}"`));
  }
  assert.match(await payOnPage(url, '1.014,90'), /985,10 €/);
  assert.match(await payOnPage(url, '985,10'), /Diese Rechnung ist bezahlt/);
  assert.equal((await reread(owner, invoice)).paidAmount, 200_000);
});

test('a pending payment is not asked for again, and a failed one is', async () => {
  const url = await linkTo(owner, await addIssued(owner, [line(1, 6000)]));
  assert.match(await payOnPage(url, '60', 'failed'), /did not go through.*Make a test payment/);
  const words = await payOnPage(url, '60', 'pending');
  assert.match(words, /€60\.00 is on its way/);
  assert.doesNotMatch(words, /Make a test payment/);
});

test('a voided invoice says so, and takes no payment', async () => {
  const invoice = await addIssued(owner, [line(1, 6000)]);
  const url = await linkTo(owner, invoice);
  await act(owner, invoice, 'void');
  assert.match(await wordsAt(url), /was cancelled/);
  assert.equal((await visit(url, { intent: 'pay', provider: 'local', amount: '60' })).status, 409);
});

test('acceptance needs a name and the total that was shown, and leads to the deposit', async () => {
  const proposal = await addProposal(owner, WITH_OPTION, { depositPercent: 25 });
  const url = await linkTo(owner, proposal);
  const form = { intent: 'accept', name: 'Sample Buyer', lineIds: proposal.lines[1].id, shownTotal: 12_000 };
  assert.equal((await visit(url, { ...form, name: ' ' })).status, 400);
  assert.match(wordsOf(await visit(url, form)), /the total is €180\.00.*deposit of €45\.00/);
  assert.equal((await reread(owner, proposal)).status, 'sent');

  const { location } = await visit(url, { ...form, shownTotal: 18_000 });
  assert.match(await wordsAt(location), /Deposit invoice.*Amount due €45\.00/);
  const { total, answeredBy, answeredVia } = await reread(owner, proposal);
  assert.deepEqual([total, answeredBy, answeredVia], [18_000, 'Sample Buyer', 'link']);

  const again = await visit(url, { ...form, name: 'Someone Else', lineIds: '' });
  assert.equal(again.status, 409);
  assert.match(wordsOf(again), /already been accepted.*Accepted by Sample Buyer.*Pay the deposit of €45\.00/);
  assert.equal((await owner.get(`/documents?sourceDocId=${proposal.id}`)).items.length, 1);
});

test('an expired or replaced proposal cannot be accepted, and says why', async () => {
  const proposal = await addProposal(owner, WITH_OPTION, { issueDate: '2020-01-01', dueDate: '2020-01-31' });
  const url = await linkTo(owner, proposal);
  const tryAccepting = async () => wordsOf(await visit(url, { intent: 'accept', name: 'Late', shownTotal: 12_000 }));
  assert.match(await tryAccepting(), /has expired/);
  const revision = await act(owner, proposal, 'revise');
  assert.doesNotMatch(await wordsAt(url), new RegExp(revision.number));
  await send(owner, revision);
  assert.match(await tryAccepting(), new RegExp(`replaced by a newer revision.*Open ${revision.number}`));
  assert.equal((await reread(owner, proposal)).answeredAt, null);
});

test('a proposal’s link takes no payment, and an invoice’s no answer', async () => {
  const [proposal, invoice] = [await addProposal(owner), await addIssued(owner, [line(1, 100)])];
  const pay = await visit(await linkTo(owner, proposal), { intent: 'pay', provider: 'local', amount: '1' });
  const decline = await visit(await linkTo(owner, invoice), { intent: 'decline', name: 'Nobody' });
  assert.deepEqual([pay.status, decline.status, (await reread(owner, invoice)).status], [409, 409, 'sent']);
});

test('the page shows the logo that the document was issued with', async () => {
  const firm = await server.newOwner();
  const before = await linkTo(firm, await addIssued(firm, [line(1, 100)]));
  const picture = await readFile(new URL('../../client/assets/icon.png', import.meta.url));
  await firm.patch('/workspace', {
    logoUrl: (await firm.post('/uploads', fileForm(picture, 'logo.png', 'image/png'))).url,
  });
  const url = await linkTo(firm, await addIssued(firm, [line(1, 100)]));
  assert.match((await visit(url)).text, /<header><img src="[^"]+logo"/);
  assert.equal((await visit(`${url}/logo`)).headers.get('content-type'), 'image/png');
  assert.equal((await visit(`${before}/logo`)).status, 404);
});
