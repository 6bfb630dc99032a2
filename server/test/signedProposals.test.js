import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { LIMITS } from '#domain/limits.js';
import { SIGNATURE } from '#domain/signature.js';
import { fileForm, newPortalUser } from './support/caller.js';
import { startMailServer } from './support/mailServer.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { act, addProposal, linkTo, refusalOf, visit, wordsOf } from './support/proposals.js';
import { addClient, addDraft, addIssued, line, reread, send } from './support/records.js';
import { startServer } from './support/server.js';

const PHOTO = readFileSync(new URL('../../client/assets/adaptive-icon.png', import.meta.url));
const STROKES = [
  [10, 20, 300, 200, 590, 40],
  [50, 50],
];
const inbox = await startMailServer();
const server = await startServer({ env: { SMTP_URL: inbox.url }, now: '2027-03-01T10:00Z' });

async function firm(on = server) {
  const owner = await on.newOwner({ timeZone: 'Europe/Berlin' });
  const client = await addClient(owner, { email: `${randomUUID()}@client.example` });
  const offer = (lines, details) => addProposal(owner, lines, { partyId: client.id, ...details });
  const mails = async () => (await on.runJob('outbox'), inbox.to(client.email));
  const upload = (...file) => owner.post('/uploads', fileForm(...file));
  return { owner, client, offer, mails, upload };
}

const accepting = ({ total }, more) => ({ intent: 'accept', name: 'Ada Buyer', shownTotal: total, ...more });
const bytesAt = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

test('signing on the page mails the signed proposal and its deposit, once', { skip: NO_PDF_READER }, async () => {
  const { owner, offer, mails } = await firm();
  const proposal = await offer(undefined, { depositPercent: 25 });
  const [url, form] = [await linkTo(owner, proposal), accepting(proposal, { signature: JSON.stringify(STROKES) })];
  assert.equal((await visit(url, form)).status, 303);
  assert.equal((await visit(url, { ...form, signature: '[[1,1]]' })).status, 409);
  assert.deepEqual((await reread(owner, proposal)).signature, STROKES);
  assert.match((await visit(url)).text, /<path d="M10 20L10 20 300 200 590 40M50 50L50 50"/);

  const [{ subject, text, attachments }, ...more] = await mails();
  assert.deepEqual([subject, more], ['Proposal PRO-0001 is accepted: deposit INV-0001', []]);
  assert.match(text, /for \$1,200\.00 was accepted by Ada Buyer.*deposit of \$300\.00/);
  assert.deepEqual(
    attachments.map((it) => it.filename),
    ['INV-0001.pdf', 'PRO-0001.pdf'],
  );
  assert.match(
    textOf(attachments[1].content),
    /Accepted and signed by\s+Ada Buyer\s+Mar 1, 2027, 11:00:\d\d\sAM GMT\+1/,
  );
});

test('a typed name alone accepts, and staff may hold the confirmation back', async () => {
  const { owner, offer, mails } = await firm();
  const [typed, recorded] = [await offer(), await offer()];
  await visit(await linkTo(owner, typed), accepting(typed));
  await act(owner, recorded, 'accept', { signature: STROKES, emailClient: false });
  const { status, signature } = await reread(owner, typed);
  assert.deepEqual([status, signature], ['accepted', null]);
  assert.deepEqual(
    (await mails()).map(({ subject }) => subject),
    ['Proposal PRO-0001 is accepted'],
  );
});

test('a signature is only numbers inside its box', async () => {
  const { owner, offer } = await firm();
  const proposal = await offer();
  const url = await linkTo(owner, proposal);
  const long = Array(SIGNATURE.points + 2).fill(1);
  for (const signature of ['<svg>', [['1', '"><b>']], [[1]], [[]], [[1, 261]], [[1.5, 2]], [1, 2], [long, long]]) {
    const { fields } = await owner.refused(400, 'POST', `/documents/${proposal.id}/accept`, { signature });
    assert.match(Object.keys(fields)[0], /^signature/);
    const { text } = await visit(url, accepting(proposal, { signature: JSON.stringify(signature) }));
    assert.match(text, /signature could not be read.*value="Ada Buyer".*name="signature" value=""/);
  }
  assert.equal((await reread(owner, proposal)).status, 'sent');
});

test('a long proposal with every file and the longest signature stays under 50 kB', async () => {
  const { owner, offer, upload } = await firm();
  const files = [];
  while (files.length < LIMITS.proposalFiles) files.push(await upload('x', `${'n'.repeat(190)}.png`, 'image/png'));
  const proposal = await offer(Array(300).fill(line(1, 100, 20)), { files, terms: 'Terms. '.repeat(2500) });
  const [url, signature] = [await linkTo(owner, proposal), JSON.stringify([Array(2 * SIGNATURE.points).fill(222)])];
  const pages = [await visit(url), await visit(url, accepting({ total: 1 }, { signature }))];
  assert.ok(pages[1].text.includes(signature));
  await visit(url, accepting(proposal, { signature }));
  for (const { text } of [...pages, await visit(url)]) assert.ok(Buffer.byteLength(text) < 50_000);
});

test('the client gets a proposal’s files and never its private attachment', { skip: NO_PDF_READER }, async () => {
  const { owner, client, offer, upload } = await firm();
  const files = [
    await upload(PHOTO, 'site.png', 'image/png'),
    await upload('plan', 'plan.txt'),
    await upload('x', 'torn.png', 'image/png'),
  ];
  const secret = await upload('costs', 'SECRET.txt');
  const [proposal, other] = [await offer(undefined, { files, attachmentUrl: secret.url }), await offer()];
  const [url, user] = [await linkTo(owner, proposal), await newPortalUser(owner, client)];
  const { text } = await visit(url);
  assert.doesNotMatch(text, /SECRET/);
  assert.deepEqual(await bytesAt(new URL(/<img src="(.+?)"/.exec(text)[1].replaceAll('&#x2F;', '/'), url)), PHOTO);
  assert.equal((await visit(`${url}/files/${secret.id}`)).status, 404);
  assert.equal((await visit(`${await linkTo(owner, other)}/files/${files[0].id}`)).status, 404);

  const shown = await user.get(`/portal/documents/${proposal.id}`);
  assert.deepEqual(
    shown.files.map(({ name }) => name),
    ['site.png', 'plan.txt', 'torn.png'],
  );
  await user.refused(404, 'GET', `/portal/documents/${proposal.id}/files/${secret.id}`);
  await user.refused(404, 'GET', `/uploads/${secret.id}`);

  const pdf = await bytesAt(`${url}/pdf`);
  assert.match(pdf.toString('latin1'), /\/Photo0 /);
  assert.match(textOf(pdf), /online page\s+plan\.txt\s+torn\.png/);
  await owner.refused(409, 'PATCH', `/documents/${proposal.id}`, { files: [] });
  await owner.refused(400, 'POST', '/documents', {
    type: 'salesInvoice',
    partyId: client.id,
    lines: [line(1, 1)],
    files,
  });
});

test('revisions and copies keep the files, and the sweeper takes only those that none lists', async () => {
  const own = await startServer({ now: '2027-03-01T10:00Z' });
  const { owner, upload } = await firm(own);
  const [kept, dropped] = [await upload('a', 'kept.txt'), await upload('b', 'dropped.txt')];
  const draft = await addDraft(owner, [line(1, 100)], { type: 'proposal', files: [dropped, kept] });
  await owner.patch(`/documents/${draft.id}`, { files: [kept] });
  await send(owner, draft);
  const [revision, copy] = [await act(owner, draft, 'revise'), await act(owner, draft, 'duplicate')];
  for (const { files } of [revision, await reread(owner, copy)])
    assert.deepEqual(
      files.map(({ id }) => id),
      [kept.id],
    );
  await owner.remove(`/documents/${copy.id}`);
  await own.travelTo('2027-03-10T10:00Z', owner);
  await own.runJob('sweepUploads');
  await owner.refused(404, 'GET', `/uploads/${dropped.id}`);
  assert.equal((await reread(owner, revision)).files.length, 1);
});

const PACKAGED = [
  line(1, 10_000, 20, { description: 'Survey' }),
  line(1, 50_000, 20, { description: 'Pine', packageName: 'Basic' }),
  line(1, 80_000, 20, { description: 'Oak', packageName: 'Premium' }),
  line(2, 5000, 10, { description: 'Oil', packageName: 'Premium' }),
  line(1, 4000, 0, { description: 'Lamp', optional: true }),
];

test('the package that is picked, whole and alone, is what the deposit and the invoice bill', async () => {
  const { owner, offer } = await firm();
  const proposal = await offer(PACKAGED, { depositPercent: 50, discountPercent: 10 });
  const [, pine, oak, , lamp] = proposal.lines.map(({ id }) => id);
  assert.equal(proposal.total, 64_800);
  assert.equal(await refusalOf(owner, proposal, 'accept', { lineIds: [pine, oak] }), 'onePackage');
  const url = await linkTo(owner, proposal);
  assert.match(wordsOf(await visit(url)), /Pick one package Basic \$648\.00 Premium \$1,071\.00/);
  assert.match(wordsOf(await visit(url, accepting(proposal, { lineIds: oak }))), /the total is \$1,071\.00/);

  assert.equal((await act(owner, proposal, 'accept', { lineIds: [oak, lamp] })).total, 110_700);
  const invoice = await act(owner, proposal, 'convert');
  const billed = invoice.lines.filter(({ kind }) => kind === 'item');
  assert.deepEqual(
    billed.map((it) => it.description + it.packageName),
    ['Survey', 'Oak', 'Oil', 'Lamp'],
  );
  assert.equal(invoice.total, 55_350);
  assert.equal((await act(owner, proposal, 'duplicate')).total, 64_800);
});

test('with no pick the first package counts, and only a proposal has packages', async () => {
  const { owner, client, offer } = await firm();
  assert.equal((await act(owner, await offer(PACKAGED), 'accept', { lineIds: [] })).total, 72_000);
  assert.equal((await addIssued(owner, PACKAGED)).subtotal, 154_000);
  const lines = [...'ABCDEFG'].map((packageName) => line(1, 1, 0, { packageName }));
  const { fields } = await owner.refused(400, 'POST', '/documents', { type: 'proposal', partyId: client.id, lines });
  assert.match(fields.lines, /at most 6 packages/);
});

test('an unanswered proposal gets one follow-up, and one reminder if the owner wants it', async () => {
  const own = await startServer({ env: { SMTP_URL: inbox.url }, now: '2027-03-01T10:00Z' });
  const [{ owner, offer, mails }, silent] = [await firm(own), await firm(own)];
  await owner.patch('/reminder-settings', { remindsOfProposals: true });
  const delivered = async (from = { owner, offer }) => act(from.owner, await from.offer(), 'shared');
  const [open, accepted, revised, voided, late] = [
    await delivered(),
    await delivered(),
    await delivered(),
    await delivered(),
    await delivered(),
  ];
  const [neverSeen] = [await offer(), await delivered(silent)];
  async function chaseOn(time) {
    await own.travelTo(`2027-03-${time}Z`, owner);
    await own.runJob('chaseProposals');
    const { items } = await owner.get('/follow-ups');
    for (const { note } of items) assert.equal(note, 'A proposal has had no answer. It is valid until Mar 31, 2027.');
    const chases = await own.db.selectFrom('proposalChases').selectAll().execute();
    return items.map(({ interactionId }) => chases.find(({ noteId }) => noteId === interactionId).documentId).sort();
  }
  assert.deepEqual(await chaseOn('07T10:00'), []);
  assert.equal((await chaseOn('08T10:00')).length, 6);
  await act(owner, accepted, 'accept', { emailClient: false });
  await act(owner, voided, 'void');
  const revision = await act(owner, revised, 'revise');
  await chaseOn('27T10:00');
  await chaseOn('28T02:00');
  assert.deepEqual(await mails(), []);

  await chaseOn('28T10:00');
  await act(owner, late, 'decline');
  await send(owner, revision);
  await own.restart();
  assert.deepEqual(await chaseOn('28T12:00'), [open.id, neverSeen.id]);
  assert.deepEqual(
    (await mails()).map(({ subject }) => subject),
    ['Proposal PRO-0001 is valid until Mar 31, 2027'],
  );
  assert.equal((await owner.get(`/documents/${open.id}/history`)).events[0].kind, 'reminded');
  assert.deepEqual(await silent.mails(), []);
});
