import { fileForm } from '../support/caller.js';
import { addClient } from '../support/records.js';

const upload = (owner) => owner.post('/uploads', fileForm('Terms', 'terms.txt', 'text/plain'));

export async function seed(owner, { client }) {
  await owner.post('/client-fields', { label: 'Plate' });
  const path = `/clients/${client.id}`;
  const interaction = await owner.post(`${path}/interactions`, {
    type: 'call',
    note: 'Called',
    followUpDate: '2099-01-01',
  });
  return {
    interaction,
    followUp: (await owner.get('/follow-ups')).items[0],
    clientFile: await owner.post(`${path}/files`, { url: (await upload(owner)).url }),
    looseFile: await upload(owner),
    duplicateClient: await addClient(owner),
    inquiry: await owner.post('/inquiries', { subject: 'Valves', body: 'How much?', senderName: 'Sample Sender' }),
  };
}

const idOf = (name) => (it) => ({ id: it[name].id });
const [client, interaction, inquiry] = ['client', 'interaction', 'inquiry'].map(idOf);
const twoClients = (it) => ({ id: it.client.id, duplicateId: it.duplicateClient.id });
const question = { subject: 'Valves', body: 'How much?' };

export const routes = {
  'GET /clients': ['crm:view', (it) => ({ q: 'harbour', kind: 'customer', limit: 5, tag: 'key', ownerId: it.user.id })],
  'POST /clients': [
    'crm:create',
    (it) => ({
      name: 'New',
      email: 'a@example.com',
      tags: ['key'],
      contacts: [{ name: 'Buyer' }],
      ownerId: it.user.id,
    }),
  ],
  'GET /clients/:id/vcard': ['crm:view', client],
  'GET /client-fields': ['staff'],
  'POST /client-fields': ['settings:edit', () => ({ label: 'Member number', isPrinted: true })],
  'PATCH /client-fields/:id': ['settings:edit', () => ({ id: 'custom1', label: 'Number plate', isPrinted: true })],
  'DELETE /client-fields/:id': ['settings:edit', () => ({ id: 'custom1' })],
  'GET /client-filters': ['crm:view inPerson'],
  'POST /client-filters': ['crm:view inPerson', () => ({ name: 'To call', filters: { quietDays: 90, tag: 'key' } })],
  'DELETE /client-filters/:id': ['crm:view inPerson', () => ({ id: 'unknown' })],
  'GET /clients/:id': ['crm:view', client],
  'PATCH /clients/:id': ['crm:edit', (it) => ({ id: it.client.id, ownerId: it.user.id })],
  'DELETE /clients/:id': ['crm:delete', client],
  'GET /client-tags': ['crm:view'],
  'GET /client-lookalikes': ['crm:view', (it) => ({ id: it.client.id, name: 'Harbour Tools', phone: '555 0100 200' })],
  'GET /clients/:id/files': ['crm:view', client],
  'POST /clients/:id/files': ['crm:edit', (it) => ({ id: it.client.id, url: it.looseFile.url })],
  'DELETE /client-files/:id': ['crm:delete', idOf('clientFile')],
  'GET /clients/:id/timeline': ['crm:view', (it) => ({ id: it.client.id, q: 'call', group: 'log' })],
  'GET /clients/:id/merge': ['crm:delete', twoClients],
  'POST /clients/:id/merge': ['crm:delete', twoClients],
  'GET /colleagues': ['staff', () => ({ q: 'a' })],
  'GET /search': ['staff', () => ({ q: 'harbour' })],

  'GET /clients/:id/interactions': ['crm:view', client],
  'POST /clients/:id/interactions': [
    'crm:create',
    (it) => ({
      id: it.client.id,
      type: 'call',
      note: 'Hi',
      followUpDate: '2099-01-01',
      followUpAssigneeId: it.user.id,
    }),
  ],
  'GET /interactions/:id': ['crm:view', interaction],
  'PATCH /interactions/:id': ['crm:edit', (it) => ({ ...interaction(it), followUpAssigneeId: it.user.id })],
  'DELETE /interactions/:id': ['crm:delete', interaction],
  'GET /follow-ups': ['crm:view', (it) => ({ clientId: it.client.id, assigneeId: it.user.id })],
  'PATCH /follow-ups/:id': ['crm:view', (it) => ({ id: it.followUp.id, assigneeId: it.user.id, done: true })],

  'GET /inquiries': ['crm:view', (it) => ({ q: 'valves', status: 'new', clientId: it.client.id })],
  'POST /inquiries': ['crm:create', (it) => ({ ...question, clientId: it.client.id, assigneeId: it.user.id })],
  'GET /inquiries/summary': ['crm:view'],
  'GET /inquiries/:id': ['crm:view', inquiry],
  'PATCH /inquiries/:id': ['crm:edit', (it) => ({ ...inquiry(it), clientId: it.client.id, assigneeId: it.user.id })],
  'DELETE /inquiries/:id': ['crm:delete', inquiry],
  'POST /inquiries/:id/replies': ['crm:edit', (it) => ({ ...inquiry(it), body: 'Phoned back', isNote: true })],
  'POST /inquiries/:id/client': ['crm:edit', inquiry],
  'POST /inquiries/:id/proposal': ['proposals:create', inquiry],
  'GET /portal/inquiries': ['portal', () => ({ limit: 5 })],
  'POST /portal/inquiries': ['portal', () => question],
  'GET /inquiry-form': ['crm:view settings:view'],
  'PUT /inquiry-form': ['settings:edit', () => ({ enabled: true, introduction: 'Ask us' })],
  'GET /p/ask/:token': ['visitor'],
  'POST /p/ask/:token': ['visitor'],
};
