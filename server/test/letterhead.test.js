import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addressText } from '#domain/countries/address.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { addClient, addDraft, addIssued, line } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const owner = await server.newOwner({ currency: 'EUR', country: 'DE' });
const BERLIN = { address: 'Weg 1', postcode: '10115', city: 'Berlin' };
const LYON = { address: '1 rue Haute', postcode: '69001', city: 'Lyon', country: 'FR' };
const SUPPLY = { serviceFrom: '2026-12-01', serviceTo: '2026-12-31', deliveryAddress: 'Quai 7' };

test('an address is written as its country writes it', () => {
  const written = (parts, home) => addressText({ address: '1 Road', ...parts }, { home, language: 'en' });
  assert.equal(written({ city: 'Austin', region: 'TX', postcode: '78701' }, 'US'), '1 Road\nAustin, TX 78701');
  assert.equal(written({ city: 'Leeds', postcode: 'LS1 1AA', country: 'GB' }, 'GB'), '1 Road\nLeeds\nLS1 1AA');
  assert.equal(written(LYON, 'DE'), '1 rue Haute\n69001 Lyon\nFrance');
  assert.match(written({ city: 'Osaka', postcode: '530-0001', country: 'JP' }), /Osaka.*530-0001/s);
});

test('numbers are held to their check digits, and stored in one spelling', async () => {
  const wrong = { vatId: 'DE136695977', iban: 'DE89370400440532013001', bic: 'COBA', electronicAddress: '123' };
  const { fields } = await owner.refused(400, 'PATCH', '/workspace', wrong);
  assert.deepEqual(Object.keys(fields).sort(), Object.keys(wrong).sort());
  await owner.refused(400, 'POST', '/clients', { name: 'No prefix', country: 'DE', vatId: '136695976' });
  assert.equal((await addClient(owner, { country: 'CA', vatId: '123456782 RT0001' })).vatId, '123456782 RT0001');
  const { iban } = await owner.patch('/workspace', { iban: 'de89 3704 0044 0532 0130 00' });
  assert.equal(iban, 'DE89370400440532013000');
});

test('the PDF and the shared page print what the law wants', async () => {
  const bank = { iban: 'DE89370400440532013000', registerNumber: 'HRB 1', footer: 'Director: A. Sample' };
  await owner.patch('/workspace', { ...BERLIN, ...bank, vatId: 'DE136695976' });
  const { id: partyId } = await addClient(owner, { ...LYON, vatId: 'FR40303265045' });
  const tax = (await owner.get('/tax-rates')).items.find(({ category }) => category === 'reverseCharge');
  const { id } = await addIssued(owner, [line(1, 1000, 0, { taxIds: [tax.id] })], { partyId, ...SUPPLY });
  const { url } = await owner.post(`/documents/${id}/share-link`);
  const page = await (await fetch(new URL(new URL(url).pathname, server.url))).text();
  const wanted = [
    ...['10115 Berlin', 'Germany', '69001 Lyon', 'France', 'USt-IdNr. DE136695976', 'VAT ID FR40303265045', tax.reason],
    ...['Dec 1, 2026', 'Dec 31, 2026', 'Quai 7', bank.footer, 'Handelsregister HRB 1 · IBAN DE89 3704'],
  ];
  for (const text of NO_PDF_READER ? [page] : [page, textOf(await owner.get(`/documents/${id}/pdf`))]) {
    for (const words of wanted) assert.ok(text.replaceAll('\u00a0', ' ').includes(words), words);
  }
});

test('a service period passes to a credit note and a correction, but not to a duplicate', async () => {
  const lines = [line(1, 1000, 19)];
  const { id, partyId } = await addIssued(owner, lines, SUPPLY);
  const supplyAfter = async (action) => {
    const made = await owner.post(`/documents/${id}/${action}`, {});
    return Object.keys(SUPPLY).map((name) => made[name]);
  };
  assert.deepEqual(await supplyAfter('duplicate'), [null, null, 'Quai 7']);
  assert.deepEqual(await supplyAfter('return'), Object.values(SUPPLY));
  assert.deepEqual(await supplyAfter('correct'), Object.values(SUPPLY));
  const draft = await addDraft(owner, lines, { partyId, ...SUPPLY });
  const { fields } = await owner.refused(400, 'PATCH', `/documents/${draft.id}`, { serviceTo: '2026-11-30' });
  assert.ok(fields.serviceTo);
});

test('a merge takes an address whole, and never mixes two', async () => {
  async function merged(kept, duplicate) {
    const [{ id }, { id: duplicateId }] = [await addClient(owner, kept), await addClient(owner, duplicate)];
    await owner.post(`/clients/${id}/merge`, { duplicateId });
    return owner.get(`/clients/${id}`);
  }
  const filled = await merged({}, { ...LYON, vatId: 'FR40303265045' });
  assert.deepEqual([filled.city, filled.country, filled.vatId], ['Lyon', 'FR', 'FR40303265045']);
  const kept = await merged({ address: 'Weg 1' }, LYON);
  assert.deepEqual([kept.address, kept.city, kept.country], ['Weg 1', '', null]);
  assert.match(kept.notes, /1 rue Haute\n69001 Lyon\nFrance/);
});
