import { fileForm, newPortalUser, newStaff } from '../support/caller.js';
import { importFile } from '../support/imports.js';
import { linkFor, paymentsOf } from '../support/payments.js';
import { NO_PDF_READER, textOf } from '../support/pdf.js';
import { act, addAccepted, linkTo } from '../support/proposals.js';
import { addClient, addDraft, addIssued, addProduct, line, pay, send } from '../support/records.js';

const ATTACHMENT = 'The supplier’s own bill';

async function enterTrade(owner, client) {
  const [bank, till] = [
    await owner.post('/bank-accounts', { name: 'Current', openingBalance: 500_000 }),
    await owner.post('/bank-accounts', { name: 'Till' }),
  ];
  await owner.post('/bank-transfers', {
    fromAccountId: bank.id,
    toAccountId: till.id,
    amount: 900,
    date: '2026-12-01',
  });
  await owner.post('/warehouses', { name: 'Workshop' });
  await owner.post('/tax-rates', { name: 'VAT', rate: 19 });
  const valve = await addProduct(owner, { price: 10_000, cost: 6000 });
  const valves = (qty, price) => line(qty, price, 19, { itemId: valve.id });
  const supplier = await addClient(owner, { name: 'Ironside Fixings', kind: 'supplier' });
  const { url: attachmentUrl } = await owner.post('/uploads', fileForm(ATTACHMENT, 'bill.txt', 'text/plain'));
  const purchase = { type: 'purchaseInvoice', partyId: supplier.id, attachmentUrl, supplierNumber: 'F-77' };
  await pay(owner, await addIssued(owner, [valves(10, 6000)], purchase), 30_000, { bankAccountId: bank.id });

  const toClient = { partyId: client.id };
  const proposal = await addAccepted(owner, [valves(5, 10_000), line(2.5, 4990, 7, { discount: 10 })], toClient);
  const deposit = await send(owner, await act(owner, proposal, 'deposit', { percent: 30 }));
  await pay(owner, deposit, deposit.total, { bankAccountId: bank.id });
  const final = await send(owner, await act(owner, proposal, 'convert'));
  await send(owner, await act(owner, final, 'return', { lines: [{ lineId: final.lines[0].id, qty: 1 }] }));

  const smallLines = Array.from({ length: 10 }, () => line(1, 250, 19));
  const givenUp = await addIssued(owner, smallLines, { ...toClient, issueDate: '2026-10-05' });
  await pay(owner, givenUp, 1000, { method: 'cash' });
  await act(owner, givenUp, 'write-off', { reason: 'Closed down' });
  await act(owner, await addIssued(owner, [valves(1, 10_000)], toClient), 'void');
  await addDraft(owner, [line(4, 2500, 19), line(1, -1500, 19)], toClient);
  return { final, attachment: { url: attachmentUrl, text: ATTACHMENT } };
}

async function enterOnlinePayments(owner, client, providers) {
  for (const provider of providers) {
    const invoice = await addIssued(owner, [line(6, 1000, 7)], { partyId: client.id });
    provider.pay(await linkFor(owner, invoice, provider.name));
    await provider.deliverAll(owner);
    const [payment] = await paymentsOf(owner, invoice);
    await owner.post(`/payments/${payment.id}/refunds`, { amount: 1500 });
    await provider.deliverAll(owner);
  }
}

async function enterTheRest(owner, client) {
  await importFile(owner, 'clients', ['Name,Email', 'Größe & Söhne,office@example.com']);
  await importFile(owner, 'items', ['SKU,Name,Price', 'H-1,Hinge,4.50']);
  await importFile(owner, 'invoices', ['Number,Customer,Date,Amount Due', 'OLD-7,Größe & Söhne,2026-09-14,1190.00']);
  await owner.post(`/clients/${client.id}/interactions`, { type: 'call', note: 'Wants more valves' });
  await owner.post('/inquiries', { subject: 'Valves', body: 'Five, please', clientId: client.id });
  await owner.post('/employees', { name: 'Sample Fitter' });
  const ticket = await owner.post('/tickets', { subject: 'Leak', clientId: client.id });
  await owner.post(`/tickets/${ticket.id}/replies`, { body: 'On our way' });
  const channel = await owner.post('/channels', { name: 'General' });
  await owner.post(`/channels/${channel.id}/messages`, { text: 'Hello' });
  const credentialsOf = ({ email, password }) => ({ email, password });
  return {
    staff: credentialsOf(await newStaff(owner, { invoices: 'view' })),
    portalUser: credentialsOf(await newPortalUser(owner, client)),
  };
}

// A little of everything that a release stores. Answers the owner, and what a later release is checked against.
export async function enterFirm({ newMerchant, stripe, paypal }) {
  if (NO_PDF_READER) throw new Error(NO_PDF_READER);
  const owner = await newMerchant({ currency: 'EUR' });
  await owner.patch('/workspace', { address: 'Quay Road 1\n20095 Hamburg', taxNumber: '12/345/67890' });
  const client = await addClient(owner, { email: 'harbour@example.com', address: 'Pier 4\nKiel' });
  const { final, attachment } = await enterTrade(owner, client);
  await enterOnlinePayments(owner, client, [stripe, paypal]);
  const people = await enterTheRest(owner, client);
  const printouts = {};
  for (const { id } of (await owner.get('/documents?limit=200')).items) {
    printouts[id] = textOf(await owner.get(`/documents/${id}/pdf`));
  }
  const sharedPage = { path: new URL(await linkTo(owner, final)).pathname, number: final.number };
  return { owner, ...people, attachment, printouts, sharedPage, unpaidId: final.id };
}
