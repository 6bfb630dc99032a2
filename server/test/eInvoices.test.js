import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import Big from 'big.js';
import { addDays } from '#domain/dates.js';
import { allAt, parseXml, textAt, textsAt } from '#server/formats/xml.js';
import { fileForm, newPortalUser } from './support/caller.js';
import { ON_SQLITE_ONLY } from './support/databases.js';
import { addBuyer, IBAN, newEInvoicer, PARTIES, randomDocuments, xmlOf } from './support/eInvoices.js';
import { filesOfZip } from './support/files.js';
import { startMailServer } from './support/mailServer.js';
import { NO_PDF_READER, qrCodesOf, textOf } from './support/pdf.js';
import { act, addProposal, linkTo, visit } from './support/proposals.js';
import { addClient, addDraft, addIssued, creditNote, line, pay, reread, send } from './support/records.js';
import { startServer } from './support/server.js';

const mail = await startMailServer();
const server = await startServer({ env: { SMTP_URL: mail.url, MAIL_FROM: 'suite@example.com' } });
const SCANNING = { skip: NO_PDF_READER || ON_SQLITE_ONLY.skip };
const work = [line(2.5, 10_000, 19, { unit: 'Std.' })];
const issueTo = async (owner, buyer, lines = work) =>
  addIssued(owner, lines, { partyId: (await addBuyer(owner, buyer)).id });
const pdfOf = (owner, { id }) => owner.get(`/documents/${id}/pdf`);

// 250.00 and 47.50 of tax.
const seller = await newEInvoicer(server);
const sample = await xmlOf(seller, await issueTo(seller), 'peppol');

test('e-invoicing rounds tax on the total, and only documents issued since are Factur-X', async () => {
  const owner = await newEInvoicer(server, { eInvoicing: false });
  const before = await issueTo(owner);
  assert.equal((await owner.patch('/workspace', { eInvoicing: true })).taxRounding, 'total');
  assert.ok((await owner.refused(409, 'PATCH', '/workspace', { taxRounding: 'line' })).fields.taxRounding);
  const [since, voided] = [await issueTo(owner), await act(owner, await issueTo(owner), 'void')];
  const isArchival = async (document) => (await pdfOf(owner, document)).includes('<pdfaid:part>3');
  assert.deepEqual(await Promise.all([before, since, voided].map(isArchival)), [false, true, false]);
  assert.match(await xmlOf(owner, before, 'peppol'), /unitCode="HUR">2.5</);
});

test('the accountant’s archive holds the XML that a client was sent, and calls a bill received', async () => {
  const owner = await newEInvoicer(server);
  const [asXml] = [await issueTo(owner, { eInvoiceFormat: 'xrechnung' }), await issueTo(owner)];
  const supplier = await addClient(owner, { kind: 'supplier' });
  await addIssued(owner, work, { type: 'purchaseInvoice', partyId: supplier.id });
  const files = filesOfZip(await owner.get('/exports/period.zip'));
  const originals = Object.keys(files).filter((name) => name.endsWith('.xml'));
  assert.deepEqual(
    originals.map((name) => String(files[name])),
    [await xmlOf(owner, asXml)],
  );
  assert.match(String(files['Purchases.csv']), /,Received,/);
});

test('an issued e-invoice never changes', async () => {
  const owner = await newEInvoicer(server);
  const invoice = await issueTo(owner);
  const all = () => Promise.all(['facturx', 'xrechnung', 'peppol'].map((format) => xmlOf(owner, invoice, format)));
  const issued = await all();
  await pay(owner, invoice, 100);
  await owner.patch(`/documents/${invoice.id}`, { dueDate: '2031-01-01' });
  await owner.patch(`/clients/${invoice.partyId}`, { name: 'Other', buyerReference: '' });
  await owner.patch('/workspace', { iban: 'DE02120300000000202051', eInvoicing: false });
  assert.deepEqual(await all(), issued);
});

test('what would be invalid is not issued, and what it lacks is named', async () => {
  const owner = await newEInvoicer(server, { phone: '' });
  const { id: partyId } = await addBuyer(owner, { eInvoiceFormat: 'peppol', electronicAddress: '0208:123' });
  const draft = await addDraft(owner, work, { partyId });
  const { code, message, fields } = await owner.refused(409, 'POST', `/documents/${draft.id}/send`);
  assert.deepEqual([code, Object.keys(fields)], ['incomplete', ['firm.phone', 'party.electronicAddress']]);
  assert.match(message, /Your firm lacks: phone number/);
  assert.deepEqual((await act(owner, draft, 'send', { askAbout: ['details'] })).missing.flat(), Object.keys(fields));
  await act(owner, draft, 'details', { firm: { phone: '030 1' }, party: { electronicAddress: '9930:DE123456789' } });
  assert.equal((await act(owner, draft, 'send')).status, 'sent');

  const bare = await addIssued(owner, work);
  const refusal = await owner.refused(409, 'GET', `/documents/${bare.id}/e-invoice?format=xrechnung`);
  assert.ok(refusal.fields['party.buyerReference']);
  const outside = await owner.post('/tax-rates', { name: 'Fee', rate: 0, category: 'outOfScope' });
  const mixed = await addDraft(owner, [...work, line(1, 500, 0, { taxIds: [outside.id] })]);
  assert.match((await owner.refused(409, 'POST', `/documents/${mixed.id}/send`)).fields.lines, /of their own/);
});

test('a French credit note needs its invoice, and a Dutch one names no means of payment', async () => {
  const [french, dutch] = [
    await newEInvoicer(server, { country: 'FR' }),
    await newEInvoicer(server, { country: 'NL' }),
  ];
  const lone = await addDraft(french, work, { type: 'salesReturn' });
  assert.ok((await french.refused(409, 'POST', `/documents/${lone.id}/send`)).fields.sourceDocId);
  const credit = await send(dutch, await act(dutch, await issueTo(dutch, { country: 'NL' }), 'return'));
  assert.doesNotMatch(await xmlOf(dutch, credit, 'peppol'), /PaymentMeans/);
});

test('a client can accept a proposal whose deposit cannot be issued yet', async () => {
  const owner = await newEInvoicer(server);
  const { id: partyId } = await addClient(owner, { eInvoiceFormat: 'xrechnung' });
  const proposal = await addProposal(owner, work, { partyId, depositPercent: 30 });
  await visit(await linkTo(owner, proposal), { intent: 'accept', name: 'Kim', shownTotal: proposal.total });
  const [deposit] = (await owner.get('/documents?type=salesInvoice')).items;
  assert.deepEqual([(await reread(owner, proposal)).status, deposit.status], ['accepted', 'draft']);
});

test('a client’s own format comes with the email, the shared page and the portal', async () => {
  const owner = await newEInvoicer(server);
  const invoice = await issueTo(owner, { eInvoiceFormat: 'xrechnung', email: 'amt@example.com' });
  const [xml, link] = [await xmlOf(owner, invoice), await linkTo(owner, invoice)];
  assert.match(xml, /xrechnung_3\.0/);
  await act(owner, invoice, 'email');
  await server.runJob('outbox');
  const [pdf, file] = mail.to('amt@example.com')[0].attachments;
  assert.deepEqual([pdf.mimeType, Buffer.from(file.content).toString()], ['application/pdf', xml]);
  assert.match((await visit(link)).text, /\/e-invoice">Download XRechnung/);
  assert.equal((await visit(`${link}/e-invoice`)).text, xml);
  const guest = await newPortalUser(owner, { id: invoice.partyId });
  assert.equal(String(await guest.get(`/portal/documents/${invoice.id}/e-invoice`)), xml);
  await guest.refused(
    404,
    'GET',
    `/portal/documents/${(await issueTo(owner, { eInvoiceFormat: 'peppol' })).id}/e-invoice`,
  );
  await act(owner, invoice, 'void');
  assert.equal((await visit(`${link}/e-invoice`)).status, 404);
});

const importing = (content, name = 'invoice.xml') => ['/imports/e-invoice', fileForm(content, name)];
const newBuyer = () => server.newOwner({ currency: 'EUR' });
const codesOf = ({ warnings = [] }) => warnings.map(({ code }) => code);

// The standard's rules BR-CO-10 to 17 and BR-27, and Peppol's R120.
function assertAddsUp(xml, document) {
  const { Invoice, CreditNote } = parseXml(xml);
  const root = Invoice ?? CreditNote;
  const sum = (node, ...paths) => textsAt(node, ...paths).reduce((all, text) => all.plus(text), Big(0));
  const stated = (name) => sum(root, `LegalMonetaryTotal.${name}`);
  const same = (a, b) => assert.equal(a.toFixed(), b.toFixed(), xml);
  const lines = [...allAt(root, 'InvoiceLine'), ...allAt(root, 'CreditNoteLine')];
  for (const it of lines) {
    const price = sum(it, 'Price.PriceAmount').div(textAt(it, 'Price.BaseQuantity') ?? 1);
    const net = sum(it, 'InvoicedQuantity', 'CreditedQuantity').times(price).minus(sum(it, 'AllowanceCharge.Amount'));
    assert.ok(price.gte(0) && net.minus(sum(it, 'LineExtensionAmount')).abs().lte(0.02), xml);
  }
  for (const it of allAt(root, 'TaxTotal.TaxSubtotal')) {
    const expected = sum(it, 'TaxableAmount').times(sum(it, 'TaxCategory.Percent')).div(100);
    assert.ok(expected.minus(sum(it, 'TaxAmount')).abs().lt(1), xml);
  }
  same(sum({ lines }, 'lines.LineExtensionAmount'), stated('LineExtensionAmount'));
  same(stated('LineExtensionAmount').minus(sum(root, 'AllowanceCharge.Amount')), stated('TaxExclusiveAmount'));
  same(sum(root, 'TaxTotal.TaxSubtotal.TaxableAmount'), stated('TaxExclusiveAmount'));
  same(stated('TaxExclusiveAmount').plus(sum(root, 'TaxTotal.TaxSubtotal.TaxAmount')), stated('PayableAmount'));
  same(stated('PayableAmount'), Big(document.total).div(100));
}

test(
  'documents of every kind add up, and read back from XML and PDF with the same figures',
  ON_SQLITE_ONLY,
  async () => {
    const [owner, buyer] = [await newEInvoicer(server), await newBuyer()];
    const figuresOf = ({ type, subtotal, taxTotal, total }) => [type.endsWith('Return'), subtotal, taxTotal, total];
    for await (const document of randomDocuments(owner, { seed: 1, count: 16 })) {
      const xml = await xmlOf(owner, document, 'peppol');
      assertAddsUp(xml, document);
      for (const file of [xml, await pdfOf(owner, document)]) {
        const bill = await buyer.post(...importing(file));
        assert.deepEqual([bill.supplierNumber, ...figuresOf(bill)], [document.number, ...figuresOf(document)]);
      }
    }
    const [supplier, ...others] = (await buyer.get('/clients')).items;
    assert.deepEqual(
      [supplier.name, supplier.kind, (await buyer.get(`/clients/${supplier.id}`)).city, others],
      ['Müller & Söhne <Bau>', 'supplier', PARTIES.DE.city, []],
    );
  },
);

const amount = (name, text) => `<cbc:${name} currencyID="EUR">${text}</cbc:${name}>`;

test('a deposit bill that is already booked comes off the final bill, and counts once', async () => {
  const [buyer, { id: partyId }] = [await newBuyer(), await addBuyer(seller)];
  const deposit = await addIssued(seller, [line(1, 10_000, 19)], { partyId });
  await send(buyer, await buyer.post(...importing(await xmlOf(seller, deposit, 'peppol'))));
  const reference = `<cac:InvoiceDocumentReference><cbc:ID>${deposit.number}</cbc:ID></cac:InvoiceDocumentReference>`;
  const xml = sample
    .replace(amount('PayableAmount', '297.50'), amount('PrepaidAmount', '129.00') + amount('PayableAmount', '168.50'))
    .replace('<cac:AccountingSupplierParty>', `<cac:BillingReference>${reference}</cac:BillingReference>$&`);
  const draft = await buyer.post(...importing(xml));
  assert.equal((await buyer.get(`/documents/${draft.id}/received`)).prepaid, 1000);
  await buyer.patch(`/documents/${draft.id}`, { lines: draft.lines });
  const { total, paidAmount, balance, issueDate } = await send(buyer, draft);
  assert.deepEqual([total, paidAmount, balance], [17_850, 1000, 16_850]);
  const { purchases, purchasesTax } = await buyer.get(`/reports/tax?from=${issueDate}&to=${issueDate}`);
  assert.deepEqual([purchases, purchasesTax], [25_000, 4750]);
});

test('deposit bills that the file does not name are found by their sum, and only once', async () => {
  const [buyer, { id: partyId }] = [await newBuyer(), await addBuyer(seller)];
  for (const net of [4000, 6000, 7000]) {
    const earlier = await addIssued(seller, [line(1, net, 19)], { partyId });
    await send(buyer, await buyer.post(...importing(await xmlOf(seller, earlier, 'peppol'))));
  }
  const prepaying = (prepaid, due) =>
    sample.replace(amount('PayableAmount', '297.50'), amount('PrepaidAmount', prepaid) + amount('PayableAmount', due));
  const xml = prepaying('119.00', '178.50');
  const draft = await buyer.post(...importing(xml));
  assert.deepEqual(
    draft.warnings.map(({ code }) => code),
    ['assumedDeposit'],
  );
  const { total, taxTotal, paidAmount } = await send(buyer, draft);
  assert.deepEqual([total, taxTotal, paidAmount], [17_850, 2850, 0]);
  assert.equal((await buyer.post(...importing(`${xml} `))).total, 29_750);
});

test('a corrected bill keeps its e-invoice, and is still passed on', async () => {
  const buyer = await newBuyer();
  const [bill, client] = [await send(buyer, await buyer.post(...importing(sample))), await addClient(buyer)];
  await buyer.patch(`/documents/${bill.id}/filing`, { clientId: client.id });
  const copy = await send(buyer, await act(buyer, bill, 'correct'));
  assert.deepEqual((await buyer.get(`/documents/${copy.id}/received`)).accounts, [IBAN]);
  assert.equal((await buyer.post(...importing(sample))).id, copy.id);
  const { items } = await buyer.get(`/clients/${client.id}/expenses`);
  assert.deepEqual(
    items.map(({ id }) => id),
    [copy.id],
  );
});

test('a supplier’s credit note goes toward its bill, at that rate, and a correction names what it replaces', async () => {
  const [buyer, { id: partyId }] = [await newBuyer(), await addBuyer(seller)];
  const enter = async (document) => buyer.post(...importing(await xmlOf(seller, document, 'xrechnung')));
  const invoice = await addIssued(seller, [line(2, 10_000, 19)], { partyId, currency: 'USD', exchangeRate: 0.9 });
  const changes = { categoryId: 'fuel', exchangeRate: 0.8, send: {} };
  const bill = await buyer.patch(`/documents/${(await enter(invoice)).id}`, changes);
  await send(buyer, await enter(await creditNote(seller, invoice, 1)));
  const { categories, exchangeGain } = await buyer.get('/reports/profit-and-loss');
  assert.deepEqual(
    [(await reread(buyer, bill)).balance, categories.map((it) => it.amount), exchangeGain],
    [11_900, [8000], 0],
  );

  const wrong = await addIssued(seller, work, { partyId });
  const entered = await send(buyer, await enter(wrong));
  const path = `/documents/${(await enter(await send(seller, await act(seller, wrong, 'correct')))).id}/received`;
  assert.equal((await buyer.get(path)).replaces.id, entered.id);
  await act(buyer, entered, 'void');
  assert.equal((await buyer.get(path)).replaces, null);
});

test('money paid in advance is prepaid in the file, and is paid only once in the buyer’s books', async () => {
  const [buyer, { id: partyId }] = [await newBuyer(), await addBuyer(seller)];
  const advance = { amount: 5000, method: 'bank', inAdvance: true };
  await seller.post('/receipts', { ...advance, partyId });
  const invoice = await addDraft(seller, work, { partyId, send: { applyCredit: true } });
  const supplier = await addClient(buyer, { kind: 'supplier', vatId: PARTIES.DE.vatId });
  await buyer.post('/receipts', { ...advance, partyId: supplier.id, side: 'purchases' });
  assert.match(await xmlOf(seller, invoice, 'peppol'), />50.00<\/cbc:PrepaidAmount>\s*<cbc:PayableAmount[^>]*>247.50</);
  const { total, paidAmount, balance } = await send(
    buyer,
    await buyer.post(...importing(await xmlOf(seller, invoice, 'facturx'))),
  );
  assert.deepEqual(
    [total, paidAmount, balance, (await buyer.get('/reports/payables')).net],
    [29_750, 0, 24_750, 24_750],
  );
});

test('staff are told of a deposit that waits for a detail of its e-invoice', async () => {
  const owner = await newEInvoicer(server);
  const { id: partyId } = await addBuyer(owner, { eInvoiceFormat: 'xrechnung', buyerReference: '' });
  await act(owner, await addIssued(owner, work, { type: 'proposal', partyId, depositPercent: 30 }), 'accept');
  const [{ event, link }] = (await owner.get('/notifications')).items;
  assert.deepEqual([event, (await owner.get(link)).status], ['depositDrafted', 'draft']);
});

test('a supplier’s own rounding outlasts an edit, and what is prepaid is not owed', async () => {
  const buyer = await newBuyer();
  const payable = [
    amount('PrepaidAmount', '100.00'),
    amount('PayableRoundingAmount', '0.02'),
    amount('PayableAmount', '197.55'),
  ];
  const xml = sample.replace(amount('PayableAmount', '297.50'), payable.join('')).replaceAll('7.50<', '7.53<');
  const draft = await buyer.post(...importing(xml));
  const [{ qty, unit, unitPrice }] = draft.lines;
  assert.deepEqual([draft.taxTotal, draft.total, qty, unit, unitPrice], [4753, 29_755, 2.5, 'h', 10_000]);
  assert.equal(String(await buyer.get(draft.attachmentUrl.replace('/api', ''))), xml);
  const lines = draft.lines.map((it) => ({ ...it, description: 'Renamed' }));
  assert.equal((await buyer.patch(`/documents/${draft.id}`, { lines })).total, 29_755);
  const { status, paidAmount, balance } = await send(buyer, draft);
  assert.deepEqual([status, paidAmount, balance], ['partiallyPaid', 10_000, 19_755]);
  if (!NO_PDF_READER)
    assert.match(textOf(await buyer.get(`/documents/${draft.id}/received/pdf`)), /Already paid -€100.00/);
});

test('a repeat is recognised, a known supplier found, and a changed IBAN told', async () => {
  const buyer = await newBuyer();
  const known = await addClient(buyer, { name: 'müller & söhne bau GmbH' });
  const first = await buyer.post(...importing(sample));
  assert.deepEqual([first.partyId, codesOf(first)], [known.id, []]);
  const again = await buyer.post(...importing(sample));
  assert.deepEqual([again.id, codesOf(again)], [first.id, ['duplicateDocument']]);
  assert.ok(codesOf(await buyer.post(...importing(`${sample}\n`))).includes('duplicateDocument'));
  const account = 'DE02120300000000202051';
  for (const number of ['A-2', 'A-3']) {
    const bill = await buyer.post(...importing(sample.replace(IBAN, account).replace('INV-0001', number)));
    assert.ok(codesOf(bill).includes('ibanChanged'));
    assert.deepEqual((await buyer.get(`/documents/${bill.id}/received`)).accountChange, { account, former: IBAN });
  }
});

test('another currency goes out with the tax in ours too, and comes in at a rate that is known or asked for', async () => {
  const { id: partyId } = await addBuyer(seller);
  const xml = await xmlOf(seller, await addIssued(seller, work, { partyId, currency: 'USD', exchangeRate: 0.8 }));
  assert.match(xml, /TaxTotalAmount currencyID="USD">47.50<[^]+TaxTotalAmount currencyID="EUR">38.00</);
  const bill = await (await newBuyer()).post(...importing(xml));
  assert.deepEqual(
    [bill.currency, bill.total, bill.baseTotal, codesOf(bill)],
    ['USD', 29_750, 23_800, ['assumedRate']],
  );
  const [abroad, [path, form]] = [await server.newOwner({ currency: 'GBP' }), importing(xml)];
  assert.match((await abroad.refused(400, 'POST', path, form)).fields.exchangeRate, /GBP.+USD/);
  assert.equal((await abroad.post(`${path}?exchangeRate=0.5`, form)).baseTotal, 14_875);
});

test('a plain PDF starts a bill, and a bad file is refused with its cause', async () => {
  const buyer = await newBuyer();
  const plain = await pdfOf(buyer, await addDraft(buyer, work));
  const stuffed = await PDFDocument.load(plain);
  await stuffed.attach(Buffer.alloc(11 * 2 ** 20, ' '), 'factur-x.xml');
  for (const [code, content] of [
    ['brokenXml', sample.slice(0, 900)],
    ['xmlEntities', `<!DOCTYPE a [<!ENTITY b "c">]><Invoice>&b;</Invoice>`],
    ['notAnEInvoice', '<Order/>'],
    ['notAnEInvoice', 'Dear customer'],
    ['notComplete', '<Invoice><ID>1</ID></Invoice>'],
    ['badNumber', sample.replace('250.00', '250,00')],
    ['damagedPdf', plain.subarray(0, 300)],
    ['tooMuchInside', await stuffed.save()],
  ]) {
    assert.equal((await buyer.refused(400, 'POST', ...importing(content))).code, code);
  }
  await buyer.refused(413, 'POST', ...importing(Buffer.alloc(11 * 2 ** 20)));
  assert.deepEqual((await buyer.get('/documents?type=purchaseInvoice')).items, []);
  const bill = await buyer.post(...importing(plain, 'scan.pdf'));
  assert.deepEqual([bill.isPlain, bill.status, bill.total, Boolean(bill.attachmentUrl)], [true, 'draft', 0, true]);
});

test('an unpaid invoice’s code asks for its balance, and the transfer is matched', SCANNING, async () => {
  const owner = await newEInvoicer(server, { eInvoicing: false });
  const invoice = await issueTo(owner);
  await pay(owner, invoice, 9750);
  const [code, link] = qrCodesOf(await pdfOf(owner, invoice));
  assert.equal(code, `BCD\n002\n1\nSCT\nCOBADEFFXXX\nMüller & Söhne <Bau>\n${IBAN}\nEUR200.00\n\n\n${invoice.number}`);
  assert.equal(link, await linkTo(owner, invoice));
  assert.match((await visit(link)).text, /data:image[^>]+SEPA transfer/);

  await owner.patch(`/clients/${invoice.partyId}`, { email: 'late@example.com' });
  await act(owner, invoice, 'reminders');
  await server.runJob('outbox');
  assert.match(mail.to('late@example.com')[0].html, /cid:code@payment.+Scan to transfer €200.00/);

  const bank = await owner.post('/bank-accounts', { name: 'Giro' });
  const statement = `Date,Amount,Description\n${invoice.issueDate},200.00,${code.split('\n').at(-1)}\n`;
  await owner.post(`/bank-accounts/${bank.id}/statements`, fileForm(statement, 'bank.csv'));
  const [{ suggestions }] = (await owner.get(`/bank-accounts/${bank.id}/lines`)).items;
  assert.deepEqual([suggestions[0].sure, suggestions[0].documentIds], [true, [invoice.id]]);
  await pay(owner, invoice, 20_000);
  assert.deepEqual(qrCodesOf(await pdfOf(owner, invoice)), [link]);
});

test('a Swiss firm’s invoice ends with a QR-bill', SCANNING, async () => {
  const place = { address: 'Seeweg 12a', postcode: '8001', city: 'Zürich', iban: 'CH4431999123000889012' };
  const owner = await newEInvoicer(server, { country: 'CH', currency: 'CHF', eInvoicing: false, ...place });
  const pdf = await pdfOf(owner, await addIssued(owner, work));
  assert.match(textOf(pdf), /Payment part/);
  const parts = qrCodesOf(pdf, { page: 2, leftInPoints: 177 })[0].split('\n').filter(Boolean);
  assert.deepEqual(parts.slice(3), [
    ...[place.iban, 'S', 'Müller & Söhne <Bau>', 'Seeweg', '12a', '8001', 'Zürich', 'CH', '297.50', 'CHF'],
    ...['QRR', '000000000000000000000000011', 'INV-0001', 'EPD'],
  ]);
});

test('a late fee is an e-invoice, or waits as a draft without holding up the reminder', async () => {
  const owner = await newEInvoicer(server);
  await owner.patch('/reminder-settings', {
    enabled: true,
    steps: [3],
    stepOptions: [{ days: 3, tone: 'firm', feeAmount: 500 }],
  });
  const [whole, lacking] = [
    await issueTo(owner),
    await issueTo(owner, { eInvoiceFormat: 'xrechnung', email: 'b@example.com' }),
  ];
  await owner.patch(`/clients/${lacking.partyId}`, { buyerReference: '' });
  await server.travelTo(`${addDays(whole.dueDate, 3)}T12:00:00Z`, owner);
  for (const job of ['reminders', 'outbox']) await server.runJob(job);
  const feeOn = async ({ partyId }) =>
    (await owner.get(`/documents?partyId=${partyId}`)).items.find(({ total }) => total === 500);
  const fee = await feeOn(whole);
  assertAddsUp(await xmlOf(owner, fee, 'peppol'), fee);
  assert.deepEqual([fee.status, (await feeOn(lacking)).status, mail.to('b@example.com').length], ['sent', 'draft', 1]);
});
