import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newStaff } from './support/caller.js';
import { importFile, tryImport } from './support/imports.js';
import { NO_PDF_READER, textOf } from './support/pdf.js';
import { addClient, addIssued, line } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();

const namesIn = async (caller, query = '') => (await caller.get(`/clients?${query}`)).items.map(({ name }) => name);
const named = async (owner, name) =>
  owner.get(`/clients/${(await owner.get(`/clients?name=${encodeURIComponent(name)}`)).items[0].id}`);
const picked = (record, keys) => keys.split(' ').map((key) => record[key]);
const card = (version, ...lines) => ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD'];

const CARDS = [
  ...card(
    '2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3= ',
    '=BCller;J=C3=B6rg;;;',
    'TEL;WORK;FAX:030 111',
    'TEL;CELL:0170 222',
    'PHOTO;ENCODING=BASE64;JPEG:AAAA',
    ' BBBB==',
    '',
  ),
  ...card(
    '3.0',
    'FN:Ana Ruiz',
    'ORG:Ruiz\\, Hijos;Sales',
    'EMAIL;type=HOME:home@example.com',
    'item1.EMAIL;type=INTERNET;type=pref:ana@exam',
    ' ple.com',
    'item2.ADR;type=WORK:;;Calle Mayor 1\\n2B;Madrid;;28013;Spain',
    'CATEGORIES:myContacts,Trade',
  ),
  ...card('4.0', 'ORG:Mill Ltd', 'TEL;VALUE=uri;TYPE="work,voice":tel:+44-20-7946-0000'),
  ...card('4.0', 'KIND:group', 'FN:Family'),
];

test('vCards import as phones and mail programs write them, once', async () => {
  const owner = await server.newOwner();
  assert.deepEqual(picked(await importFile(owner, 'clients', CARDS), 'created failed'), [3, 0]);
  assert.deepEqual(picked(await named(owner, 'Jörg Müller'), 'phone notes'), ['0170 222', 'Fax: 030 111']);
  assert.deepEqual(picked(await named(owner, 'Ana Ruiz'), 'company email notes address postcode city country tags'), [
    'Ruiz, Hijos',
    'ana@example.com',
    'home@example.com',
    'Calle Mayor 1\n2B',
    '28013',
    'Madrid',
    'ES',
    ['Trade'],
  ]);
  assert.equal((await named(owner, 'Mill Ltd')).phone, '+44-20-7946-0000');
  assert.deepEqual(picked(await importFile(owner, 'clients', CARDS), 'created skipped'), [0, 3]);

  const whole = Buffer.from(card('3.0', 'FN:Zoë').join('\r\n'));
  const middle = whole.indexOf('ë') + 1;
  await importFile(
    owner,
    'clients',
    Buffer.concat([whole.subarray(0, middle), Buffer.from('\r\n '), whole.subarray(middle)]),
  );
  assert.deepEqual(await namesIn(owner, 'q=zoe'), ['Zoë']);
});

test('a vCard file that is cut off is refused, and says where', async () => {
  const owner = await server.newOwner();
  const { status, body } = await tryImport(owner, 'clients', CARDS.slice(0, 14));
  assert.deepEqual([status, await namesIn(owner)], [400, []]);
  assert.match(body.error.message, /card 2/);
});

test('a shared vCard reads back the same, without what is private', async () => {
  const [owner, other] = [await server.newOwner(), await server.newOwner()];
  const details = {
    ...{ name: 'Jo; "Ü", Ng', company: 'A;B \\ C', email: 'jo@example.com', phone: '+49 30 1234' },
    ...{ address: 'Weg 1\nEND:VCARD', postcode: '10115', city: 'Berlin', country: 'DE' },
  };
  const { id } = await addClient(owner, { ...details, notes: 'Pays late' });
  await importFile(other, 'clients', await owner.get(`/clients/${id}/vcard`));
  const keys = Object.keys(details).join(' ');
  assert.deepEqual(picked(await named(other, details.name), `${keys} notes`), [...Object.values(details), '']);
});

test('a custom field is imported, searched, exported and merged, and takes its values along', async () => {
  const owner = await server.newOwner();
  const refusal = await owner.call('POST', '/clients', { name: 'A', custom1: 'x' });
  assert.deepEqual(Object.keys(refusal.body.error.fields), ['custom1']);
  const { key } = await owner.post('/client-fields', { label: 'Kundennummer' });
  assert.equal((await owner.call('POST', '/client-fields', { label: 'kundennummer' })).status, 409);
  await importFile(owner, 'clients', ['Name,Kundennummer', 'Mill,K-771', 'Yard,K-9']);
  assert.deepEqual(await namesIn(owner, 'q=k-771'), ['Mill']);

  const [other, exported] = [await server.newOwner(), await owner.get('/clients?format=csv')];
  assert.doesNotMatch(String(exported), /custom ?\d/i);
  await other.post('/client-fields', { label: 'Plate' });
  await other.post('/client-fields', { label: 'Kundennummer' });
  await importFile(other, 'clients', exported);
  assert.deepEqual(picked(await named(other, 'Mill'), 'custom1 custom2'), ['', 'K-771']);

  const { id } = await addClient(owner);
  for (const name of ['Mill', 'Yard'])
    await owner.post(`/clients/${id}/merge`, { duplicateId: (await named(owner, name)).id });
  assert.deepEqual(picked(await owner.get(`/clients/${id}`), `${key} notes`), ['K-771', 'Yard\nK-9']);

  await owner.call('DELETE', `/client-fields/${key}`);
  assert.deepEqual([(await owner.get(`/clients/${id}`))[key], await namesIn(owner, 'q=k-771')], ['', []]);
});

test('only printed fields reach an invoice, as they were at its issue', { skip: NO_PDF_READER }, async () => {
  const owner = await server.newOwner();
  await owner.post('/client-fields', { label: 'Plate', isPrinted: true });
  await owner.post('/client-fields', { label: 'Gate code' });
  const client = await addClient(owner, { custom1: 'AB12CDE', custom2: '4711X' });
  const invoice = await addIssued(owner, [line(1, 100)], { partyId: client.id });
  await owner.patch(`/clients/${client.id}`, { custom1: 'changed' });
  const words = textOf(await owner.get(`/documents/${invoice.id}/pdf`));
  assert.match(words, /Plate.*AB12CDE/s);
  assert.doesNotMatch(words, /4711X|changed/);
});

test('a saved filter finds who has had no contact for 90 days, and is its maker’s alone', async () => {
  const owner = await server.newOwner();
  for (const [name, days] of [['Recent', 89], ['Quiet', 91], ['Never']]) {
    const { id } = await addClient(owner, { name });
    const at = days && new Date(Date.now() - days * 86_400_000).toISOString();
    if (at) await owner.post(`/clients/${id}/interactions`, { type: 'call', note: 'Hello', at });
  }
  await owner.post('/client-filters', { name: 'To call', filters: { quietDays: 30 } });
  await owner.post('/client-filters', { name: 'to call', filters: { quietDays: 90 } });
  const [saved, ...others] = (await owner.get('/client-filters')).saved;
  assert.deepEqual([await namesIn(owner, new URLSearchParams(saved.filters)), others], [['Never', 'Quiet'], []]);
  const colleague = await newStaff(owner, { crm: 'view' });
  assert.deepEqual((await colleague.get('/client-filters')).saved, []);
  assert.equal((await colleague.call('DELETE', `/client-filters/${saved.id}`)).status, 404);
});
