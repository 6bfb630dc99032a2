import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { shape } from '#server/pdf/shaping.js';
import { fileForm } from './support/caller.js';
import { NO_PDF_READER, pagesOf, textOf, wordsOf } from './support/pdf.js';
import { addClient, addDraft, addIssued, line, pay, send } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const reading = { skip: NO_PDF_READER };
const LOGO = readFileSync(new URL('../../client/assets/adaptive-icon.png', import.meta.url));

const pdfOf = (owner, { id }) => owner.get(`/documents/${id}/pdf`);
const described = (description, rest) => line(1, 1000, 0, { description, ...rest });
const assertHas = (text, ...parts) => parts.forEach((part) => assert.ok(text.includes(part), `"${part}" in\n${text}`));

function assertTidy(pdf) {
  for (const words of wordsOf(pdf)) {
    words.forEach((a, at) => {
      assert.ok(a.left > 40 && a.right < 572 && a.bottom < 792, `"${a.text}" is off the page`);
      const overlaps = (b) =>
        a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom - 2 && b.top < a.bottom - 2;
      assert.equal(words.slice(at + 1).find(overlaps), undefined, `"${a.text}" is overlapped`);
    });
  }
}

test('an invoice shows both parties as they were when it was issued, and what is still due', reading, async () => {
  const owner = await server.newOwner();
  await owner.patch('/workspace', { address: '1 Quay', taxNumber: 'US-11', paymentInstructions: 'Account 4455' });
  const client = await addClient(owner, { address: '9 Dock Road', taxNumber: 'US-22' });
  const details = { partyId: client.id, notes: 'Many thanks', privateNotes: 'Slow payer' };
  const invoice = await addIssued(owner, [line(1, 4250, 19), line(2, 500, 7)], details);
  await pay(owner, invoice, 1000);
  await owner.patch('/workspace', { address: 'Moved', paymentInstructions: 'Account 9900', paperSize: 'A4' });
  await owner.patch(`/clients/${client.id}`, { name: 'Renamed', language: 'de' });

  const { headers, body } = await owner.call('GET', `/documents/${invoice.id}/pdf`);
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.match(headers.get('content-disposition'), /INV-0001\.pdf/);
  const text = textOf(body);
  assertHas(text, 'Harbour Tools', '9 Dock Road', 'US-22', '1 Quay', 'US-11', 'Account 9900', 'Many thanks');
  assertHas(text, 'Tax 19% on $42.50 $8.08', 'Tax 7% on $10.00 $0.70', 'Total $61.28', 'Paid -$10.00');
  assertHas(text, 'Amount due $51.28', 'Page 1 of 1');
  assert.doesNotMatch(text, /Slow payer|Moved|Renamed|4455/);
  const { url } = await owner.post(`/documents/${invoice.id}/share-link`);
  assertHas(body.toString('latin1'), '[0 0 612 792]', `(${url})`);
});

test('each type prints in the client’s language, with its own marks', reading, async () => {
  const owner = await server.newOwner({ currency: 'EUR' });
  const partyId = (await addClient(owner, { name: 'Größe & Söhne', language: 'de', kind: 'both' })).id;
  const read = async (document) => textOf(await pdfOf(owner, document));
  const returnOf = async ({ id, lines }) =>
    send(owner, await owner.post(`/documents/${id}/return`, { lines: [{ lineId: lines[0].id, qty: 1 }] }));

  const lines = [line(2.5, 1490, 5.5), described('Pflege', { optional: true })];
  const proposal = await addDraft(owner, lines, { type: 'proposal', partyId, introduction: 'Vorwort', terms: 'AGB' });
  assertHas(await read(proposal), 'Angebot', 'ENTWURF', 'Größe & Söhne', 'Vorwort', 'AGB', 'Gesamtbetrag 39,30 €');
  assertHas(await read(proposal), '(10,00 €)', 'nicht in der Summe');

  const invoice = await addIssued(owner, [line(2, 1000)], { partyId });
  assertHas(await read(await returnOf(invoice)), 'CN-0001', 'INV-0001');
  assertHas(await read(invoice), 'Gutgeschrieben -10,00 €', 'Offener Betrag 10,00 €');
  const bill = await addIssued(owner, [line(2, 1000)], { type: 'purchaseInvoice', partyId, supplierNumber: 'S-77' });
  assertHas(await read(bill), 'Lieferant', 'S-77');
  assertHas(await read(await returnOf(bill)), 'DN-0001', 'BILL-0001', 'S-77');

  const voided = await addIssued(owner, [line(1, 1000)]);
  assertHas(await read(await owner.post(`/documents/${voided.id}/correct`)), 'Replaces', voided.number);
  assertHas(await read(voided), 'VOID');
  assert.doesNotMatch(await read(voided), /Amount due|View online/);
});

test('only an invoice that was paid is stamped so', reading, async () => {
  const owner = await server.newOwner();
  const returning =
    (qty) =>
    async ({ id, lines }) =>
      send(owner, await owner.post(`/documents/${id}/return`, { lines: [{ lineId: lines[0].id, qty }] }));
  const writeOff = ({ id }) => owner.post(`/documents/${id}/write-off`, { reason: 'Insolvent' });
  const payHalf = (invoice) => pay(owner, invoice, 1000);
  async function isStamped(...steps) {
    const invoice = await addIssued(owner, [line(2, 1000)]);
    for (const step of steps) await step(invoice);
    return textOf(await pdfOf(owner, invoice)).includes('PAID');
  }
  assert.equal(await isStamped(payHalf, returning(1)), true);
  assert.equal(await isStamped(payHalf, writeOff), false);
  assert.equal(await isStamped(returning(2)), false);
});

test('an email address that is too long for its line breaks at a joint', reading, async () => {
  const owner = await server.newOwner();
  const { id: partyId } = await addClient(owner, { email: 'accounts.payable@harbourtoolsandfittings.example' });
  const text = textOf(await pdfOf(owner, await addDraft(owner, [line(1, 1000)], { partyId })));
  assertHas(text, 'accounts.payable@', 'harbourtoolsandfittings.example');
});

test('other scripts are legible, Arabic is joined, and digits stay in order', reading, async () => {
  const owner = await server.newOwner();
  const texts = ['修理', 'Ремонт', 'إصلاح 123', 'תיקון', '수리', 'Việt'];
  const text = textOf(
    await pdfOf(
      owner,
      await addIssued(
        owner,
        texts.map((it) => described(it)),
      ),
    ),
  );
  assertHas(text, '修理', 'Ремонт', '123', 'תיקון', '수리', 'Việt');
  assert.doesNotMatch(text, /□/);

  const glyphs = shape('إصلاح 123', 400, 'rtl').map(({ glyph }) => glyph);
  assert.equal(String.fromCodePoint(...glyphs.slice(0, 3).flatMap((glyph) => glyph.codePoints)), '123');
  assert.ok(!glyphs.includes(shape('ص', 400)[0].glyph), 'a letter inside a word has its joined form');
});

test('a quantity stays on one line with its unit', reading, async () => {
  const owner = await server.newOwner();
  const invoice = await addDraft(owner, [line(5, 8500, 0, { unit: 'h' })]);
  const [words] = wordsOf(await pdfOf(owner, invoice));
  const [qty, unit] = ['5', 'h'].map((text) => words.find((word) => word.text === text));
  assert.equal(unit.top, qty.top);
});

test('a long invoice has every line once, no overlap and no blank page', reading, async () => {
  const owner = await server.newOwner();
  const nameOf = (at) => `Job${at}x ${at === 20 ? 'thorough work '.repeat(43).slice(0, 593) : ''}`;
  const lines = Array.from({ length: 80 }, (_, at) => line(1, 1235, 7, { description: nameOf(at) }));
  const pdf = await pdfOf(owner, await addIssued(owner, lines));
  const pages = pagesOf(pdf);
  assert.deepEqual(
    pages.join('').match(/Job\d+x/g),
    lines.map((_, at) => `Job${at}x`),
  );
  pages.forEach((page, at) => assertHas(page, 'Job', 'Description', `Page ${at + 1} of ${pages.length}`));
  assertHas(pages.at(-1), '$988.00', '$68.80', 'Amount due $1,056.80');
  assertTidy(pdf);
});

test('the longest names, words and amounts stay on the page', reading, async () => {
  const owner = await server.newOwner({ name: 'W'.repeat(200) });
  const client = await addClient(owner, { name: 'M'.repeat(200), address: 'a\n'.repeat(499), language: 'fr' });
  const huge = line(1, 4_000_000_000_000, 19.1234, { description: 'x'.repeat(2000), discount: 1.5, unit: 'mètres' });
  const details = { partyId: client.id, notes: 'Note\n'.repeat(200), orderReference: 'R'.repeat(50) };
  assertTidy(await pdfOf(owner, await addIssued(owner, [huge, described('row\n'.repeat(200))], details)));
});

test('any text at all makes a sound PDF', reading, async () => {
  const owner = await server.newOwner();
  const from = (min, max) => fc.integer({ min, max }).map((code) => String.fromCodePoint(code));
  const ranges = [
    [1, 0x7f],
    [0x300, 0x36f],
    [0x590, 0x6ff],
    [0x900, 0x97f],
    [0xe00, 0xe7f],
    [0x2000, 0x206f],
  ];
  const unit = fc.oneof(...ranges.map((range) => from(...range)), from(0x4e00, 0x4e20), from(0x1f600, 0x1f610));
  const texts = fc.sample(fc.string({ unit, maxLength: 80 }), { seed: 1, numRuns: 200 });
  const invoice = await addIssued(
    owner,
    texts.map((text) => described(`${text}.`)),
  );
  assertHas(textOf(await pdfOf(owner, invoice)), 'Amount due $2,000.00');
});

test('only a usable picture becomes the logo, and one that goes missing breaks no PDF', async () => {
  const owner = await server.newOwner();
  const upload = async (bytes) => ({
    logoUrl: (await owner.post('/uploads', fileForm(bytes, 'a.png', 'image/png'))).url,
  });
  const damaged = Buffer.from(LOGO).fill(7, 2000, 4000);
  for (const bytes of ['<svg/>', LOGO.subarray(0, 3000), damaged, Buffer.from('ffd8ffe0', 'hex')]) {
    assert.match((await owner.refused(400, 'PATCH', '/workspace', await upload(bytes))).fields.logoUrl, /PNG or JPEG/);
  }
  const { logoUrl } = await owner.patch('/workspace', await upload(LOGO));
  const invoice = await addIssued(owner, [line(1, 100)]);
  assert.ok((await pdfOf(owner, invoice)).includes('/Subtype /Image'));
  await server.app.services.providers.files.remove({ workspaceId: owner.workspace.id, id: logoUrl.split('/').at(-1) });
  assert.ok(!(await pdfOf(owner, invoice)).includes('/Subtype /Image'));
});

test('more shaped text than one PDF may take is refused', async () => {
  const owner = await server.newOwner();
  const { id } = await addDraft(owner, Array(101).fill(described('ب'.repeat(2000))));
  assert.equal((await owner.refused(413, 'GET', `/documents/${id}/pdf`)).code, 'tooLong');
});
