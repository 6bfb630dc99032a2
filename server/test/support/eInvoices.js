import fc from 'fast-check';
import { E_INVOICE_FORMATS } from '#domain/eInvoices.js';
import { act, addAccepted } from './proposals.js';
import { addClient, addDraft, send } from './records.js';

const party = (country, postcode, city, vatId, electronicAddress, more) => ({
  ...{ country, postcode, city, vatId, electronicAddress },
  ...{ address: 'Am Markt 1\nHof 2', email: 'office@example.com', phone: '+49 30 123456', ...more },
});

export const PARTIES = {
  DE: party('DE', '10115', 'Berlin', 'DE136695976', '9930:DE136695976', { taxNumber: '12/345/67890' }),
  FR: party('FR', '75001', 'Paris', 'FR40303265045', '0225:303265045', { registerNumber: '303 265 045 RCS Paris' }),
  BE: party('BE', '1000', 'Bruxelles', 'BE0403019261', '0208:0403019261', { registerNumber: '0403.019.261' }),
  NL: party('NL', '1011 AB', 'Amsterdam', 'NL004495445B01', '0106:12345678', { registerNumber: '12345678' }),
};
export const IBAN = 'DE89370400440532013000';

export async function newEInvoicer(server, { country = 'DE', currency = 'EUR', taxRegistered, ...changes } = {}) {
  const owner = await server.newOwner({ name: 'Müller & Söhne <Bau>', currency, country, taxRegistered });
  await owner.patch('/workspace', {
    ...PARTIES[country],
    iban: IBAN,
    bic: 'COBADEFFXXX',
    eInvoicing: true,
    ...changes,
  });
  return owner;
}

export const addBuyer = (owner, { country = 'DE', ...details } = {}) =>
  addClient(owner, { ...PARTIES[country], buyerReference: '04011000-12345-03', ...details });

export const xmlOf = async (owner, { id }, format = '') =>
  String(await owner.get(`/documents/${id}/e-invoice${format && `?format=${format}`}`));

const one = (...values) => fc.constantFrom(...values);
const lineRecipe = fc.record({
  description: one('Work', 'Tür & "Zarge" <neu>\nzweite Zeile', '設計 😀 &amp; #ADU#', 'Bell\u0007'),
  qty: fc.oneof(
    fc.integer({ min: 1, max: 40 }),
    fc.integer({ min: 1, max: 9_999_999 }).map((it) => it / 10_000),
  ),
  unitPrice: fc.oneof(fc.integer({ min: 0, max: 999 }), fc.integer({ min: 1, max: 2_000_000 })),
  unit: one('', 'h', 'Stk.', 'm²', 'days', 'Fuhre'),
  per: one(1, 1, 1, 100, 1000),
  discount: one(0, 0, 10, 33.3333, 100),
  tax: fc.nat(20),
});
const recipe = fc.record({
  story: one('invoice', 'invoice', 'invoice', 'deposit', 'final', 'return', 'credit', 'correction', 'lone'),
  lines: fc.array(lineRecipe, { minLength: 1, maxLength: 8 }),
  extra: one(null, null, 'negative', 'heading', 'outOfScope'),
  options: one({}, {}, { discountPercent: 3.5 }, { discountAmount: 777 }),
  pricesIncludeTax: fc.boolean(),
  service: one({}, { serviceFrom: '2026-12-01' }, { serviceFrom: '2026-12-01', serviceTo: '2026-12-31' }),
  country: one(...Object.keys(PARTIES)),
  eInvoiceFormat: one(...E_INVOICE_FORMATS),
});

function linesFor({ lines, extra }, taxes) {
  const outside = taxes.filter(({ category }) => category === 'outOfScope');
  const pool = extra === 'outOfScope' ? outside : taxes.filter((it) => !outside.includes(it));
  const typed = [{ description: 'Base', qty: 3, unitPrice: 33_333, tax: lines.length }, ...lines];
  if (extra === 'negative') typed.push({ description: 'Voucher', qty: 1.5, unitPrice: -1999, tax: 0 });
  const taxed = typed.map(({ tax, ...line }) => ({ ...line, taxIds: [pool[tax % pool.length].id] }));
  return extra === 'heading' ? [{ kind: 'heading', description: 'Part one' }, ...taxed] : taxed;
}

async function issue(owner, taxes, { story, country, eInvoiceFormat, ...it }, more) {
  const { id: partyId } = await addBuyer(owner, { country, eInvoiceFormat });
  const details = { partyId, pricesIncludeTax: it.pricesIncludeTax, ...it.options, ...it.service, ...more };
  const lines = linesFor(it, taxes);
  if (story === 'deposit' || story === 'final') {
    const proposal = await addAccepted(owner, lines, details);
    const deposit = await send(owner, await act(owner, proposal, 'deposit', { percent: 30 }));
    return story === 'deposit' ? deposit : send(owner, await act(owner, proposal, 'convert'));
  }
  // French and Dutch credit notes must name their invoice.
  const isLone = story === 'lone' && !['FR', 'NL'].includes((await owner.get('/workspace')).country);
  const invoice = await send(
    owner,
    await addDraft(owner, lines, { ...details, ...(isLone && { type: 'salesReturn' }) }),
  );
  const lineId = invoice.lines.find(({ description }) => description === 'Base').id;
  const returned = { return: { lineId, qty: 1 }, credit: { lineId, amount: 1234 } }[story];
  if (returned) return send(owner, await act(owner, invoice, 'return', { lines: [returned] }));
  return story === 'correction' ? send(owner, await act(owner, invoice, 'correct')) : invoice;
}

// Issued documents of every kind, the same for the same seed.
export async function* randomDocuments(owner, { seed, count, details = () => ({}) }) {
  await owner.post('/tax-rates', { name: 'Outside VAT', rate: 0, category: 'outOfScope' });
  await owner.post('/tax-rates', { name: 'Zero', rate: 0, category: 'zero' });
  await owner.post('/tax-rates', { name: 'Medical', rate: 0, category: 'exempt' });
  const { items: taxes } = await owner.get('/tax-rates');
  for (const [at, it] of fc.sample(recipe, { seed, numRuns: count }).entries()) {
    yield await issue(owner, taxes, it, details(at));
  }
}
