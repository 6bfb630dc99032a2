import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newPortalUser } from './support/caller.js';
import { addBuyer, newEInvoicer, xmlOf } from './support/eInvoices.js';
import { startMailServer } from './support/mailServer.js';
import { act, addProposal, linkTo, visit } from './support/proposals.js';
import { addClient, addDraft, addIssued, line, pay, reread } from './support/records.js';
import { startServer } from './support/server.js';

const mail = await startMailServer();
const server = await startServer({ env: { SMTP_URL: mail.url, MAIL_FROM: 'suite@example.com' } });
const work = [line(2.5, 10_000, 19, { unit: 'Std.' })];
const issueTo = async (owner, buyer, lines = work) =>
  addIssued(owner, lines, { partyId: (await addBuyer(owner, buyer)).id });
const pdfOf = (owner, { id }) => owner.get(`/documents/${id}/pdf`);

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
