import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COUNTRIES, presetOf, regionsOf, rulesOf } from '#domain/countries/presets.js';
import { LANGUAGES } from '#domain/languages.js';
import { taxRateSchema } from '#domain/schemas/invoicingSettings.js';
import { missingDetailsSchema } from '#domain/schemas/sending.js';
import { workspaceSchema } from '#domain/schemas/workspace.js';
import { checkInput } from '#domain/validation.js';
import { newStaff } from './support/caller.js';
import { addClient, addDraft, addProduct, line } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const taxesOf = async (owner) => (await owner.get('/tax-rates')).items;
const named = (taxes) => taxes.map(({ name, rate }) => `${name} ${rate}`);
const defaultsOf = async (owner) => named((await taxesOf(owner)).filter(({ isDefault }) => isDefault));
const work = { description: 'Work', qty: 1, unitPrice: 1010 };
const ask = (caller, { id }) => caller.post(`/documents/${id}/send`, { askAbout: ['details'] });

test('every row of the table is valid input, and asks only for what can be filled in', () => {
  for (const country of Object.keys(COUNTRIES)) {
    for (const region of [null, ...regionsOf(country).map(({ code }) => code)]) {
      for (const [at, defaultLanguage] of [...LANGUAGES, 'en'].entries()) {
        const { settings, taxes } = presetOf({ country, region, defaultLanguage, taxRegistered: at < 4 });
        assert.equal(checkInput(workspaceSchema.partial(), settings).problems, undefined);
        for (const tax of taxes) assert.equal(checkInput(taxRateSchema, tax).problems, undefined);
      }
      for (const path of rulesOf({ country, region }).needs.flatMap(({ field, or = [] }) => [field, ...or])) {
        const [side, name] = path.split('.');
        assert.ok(missingDetailsSchema.fields[side].fields[name], path);
      }
    }
  }
});

test('a workspace with no country has no taxes, no offer and no questions', async () => {
  const owner = await server.newOwner();
  const { country, offersCountry, fiscalYearStart } = await owner.get('/workspace');
  assert.deepEqual([country, offersCountry, fiscalYearStart, await taxesOf(owner)], [null, false, '01-01', []]);
  const { status, serviceFrom } = await ask(owner, await addDraft(owner, [line(1, 100, 20)]));
  assert.deepEqual([status, serviceFrom], ['sent', null]);
});

test('a province brings its taxes, and another one takes back those that nobody uses', async () => {
  const owner = await server.newOwner({ currency: 'CAD', country: 'CA', region: 'QC' });
  assert.deepEqual(await defaultsOf(owner), ['QST 9.975', 'GST 5']);
  assert.equal((await addDraft(owner, [work])).total, 1162);
  await addProduct(owner, { taxIds: [(await taxesOf(owner))[0].id] });

  await owner.patch('/workspace', { region: 'BC' });
  assert.deepEqual(await defaultsOf(owner), ['PST 7', 'GST 5']);
  assert.equal((await taxesOf(owner)).find(({ name }) => name === 'PST').recoverable, false);
  await owner.patch('/workspace', { region: 'ON' });
  assert.deepEqual(named(await taxesOf(owner)), ['HST 13', 'QST 9.975', 'Zero-rated 0', 'Exempt 0']);
  assert.ok((await owner.refused(400, 'PATCH', '/workspace', { region: 'Ont' })).fields.region);
});

test('a country chosen later keeps the owner’s own rates and wording', async () => {
  const owner = await server.newOwner({ currency: 'EUR' });
  await owner.post('/tax-rates', { name: 'Normal', rate: 10 });
  const australia = await owner.patch('/workspace', { country: 'AU' });
  assert.deepEqual([australia.invoiceTitle, australia.fiscalYearStart], ['Tax invoice', '07-01']);
  assert.deepEqual(await defaultsOf(owner), ['Normal 10']);
  await owner.patch('/workspace', { taxNumberLabel: 'Ours', fiscalYearStart: '04-06' });
  const france = await owner.patch('/workspace', { country: 'FR' });
  assert.deepEqual([france.invoiceTitle, france.taxNumberLabel, france.fiscalYearStart], ['', 'Ours', '04-06']);
  assert.deepEqual(await defaultsOf(owner), ['TVA 20']);
  await owner.refused(400, 'PATCH', '/workspace', { fiscalYearStart: '02-29' });
});

test('a firm that is not registered charges no tax, says why, and reclaims none', async () => {
  const owner = await server.newOwner({ currency: 'EUR', country: 'DE', taxRegistered: false });
  const draft = await addDraft(owner, [work]);
  assert.deepEqual([draft.total, /§ 19/.test(draft.taxes[0].reason)], [1010, true]);
  const bill = await addDraft(owner, [line(1, 1000, 19)], { type: 'purchaseInvoice' });
  await owner.post(`/documents/${bill.id}/send`);
  assert.equal((await owner.get(`/reports/expenses?from=${bill.issueDate}&to=${bill.issueDate}`)).total, 1190);
  await owner.patch('/workspace', { taxRegistered: true });
  assert.deepEqual(await defaultsOf(owner), ['USt 19']);
});

test('sending names what is missing, takes only that, and freezes it', async () => {
  const owner = await server.newOwner({ currency: 'EUR', country: 'DE' });
  const client = await addClient(owner, { address: '1 rue Haute\n69001 Lyon', country: 'FR' });
  const taxIds = [(await taxesOf(owner)).find(({ category }) => category === 'reverseCharge').id];
  const draft = await addDraft(owner, [{ ...work, unitPrice: 90_000, taxIds }], { partyId: client.id });
  const asked = await ask(owner, draft);
  assert.deepEqual([asked.status, asked.question], ['draft', 'details']);
  assert.deepEqual(asked.missing.flat(), ['firm.vatId', 'firm.address', 'firm.postcode', 'firm.city', 'party.vatId']);

  const path = `/documents/${draft.id}/details`;
  const firm = { address: 'Weg 1', postcode: '10115', city: 'Berlin', vatId: 'de 136 695 976' };
  const party = { vatId: 'FR40303265045', address: 'Elsewhere' };
  const { fields } = await owner.refused(400, 'POST', path, { firm, party: { vatId: 'FR40303265046' } });
  assert.deepEqual(Object.keys(fields), ['party.vatId']);
  const clerk = await newStaff(owner, { invoices: 'view edit' });
  await clerk.refused(403, 'POST', path, { firm, party });
  await clerk.post(path, { party });
  await owner.post(path, { firm });

  const issued = await ask(clerk, draft);
  assert.deepEqual([issued.status, issued.serviceFrom], ['sent', issued.issueDate]);
  await owner.patch('/workspace', { city: 'Bonn' });
  const { parties } = await owner.get(`/documents/${draft.id}`);
  assert.deepEqual(
    [parties.firm.vatId, parties.firm.city, parties.party.address],
    ['DE136695976', 'Berlin', client.address],
  );
});

test('a need waits for its amount, and never stops a program that asks nothing', async () => {
  const owner = await server.newOwner({ currency: 'CAD', country: 'CA', region: 'QC' });
  assert.equal((await ask(owner, await addDraft(owner, [work]))).status, 'sent');
  const large = await addDraft(owner, [line(1, 10_000, 0)]);
  assert.deepEqual((await ask(owner, large)).missing, [['firm.vatId'], ['firm.taxNumber']]);
  assert.equal((await owner.post(`/documents/${large.id}/send`)).status, 'sent');
});

test('a British shop is asked for its customer’s address only above £250', async () => {
  const owner = await server.newOwner({ currency: 'GBP', country: 'GB' });
  await owner.patch('/workspace', { address: '4 Market Hall\nShrewsbury', vatId: 'GB980780684' });
  assert.equal((await ask(owner, await addDraft(owner, [line(1, 25_000, 0)]))).status, 'sent');
  assert.deepEqual((await ask(owner, await addDraft(owner, [line(1, 25_001, 0)]))).missing[0], ['party.address']);
});

test('a proposal asks for what its deposit invoice will need', async () => {
  const owner = await server.newOwner({ currency: 'EUR', country: 'DE' });
  await owner.patch('/workspace', { address: 'Kai 1\n20359 Hamburg', vatId: 'DE136695976' });
  const offer = (depositPercent) => addDraft(owner, [line(1, 100_000, 19)], { type: 'proposal', depositPercent });
  // A fifth is 238.00, which is under the limit of a small invoice.
  for (const percent of [null, 20]) assert.equal((await ask(owner, await offer(percent))).status, 'sent');
  const proposal = await offer(30);
  assert.deepEqual((await ask(owner, proposal)).missing.flat(), ['party.address', 'party.postcode', 'party.city']);
  await owner.post(`/documents/${proposal.id}/details`, { party: { address: 'Markt 2\n21335 Lüneburg' } });
  assert.equal((await ask(owner, proposal)).status, 'sent');
});
