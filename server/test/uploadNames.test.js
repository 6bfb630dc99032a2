import assert from 'node:assert/strict';
import { test } from 'node:test';
import { up } from '#server/db/migrations/260-upload-names.js';
import { fileForm } from './support/caller.js';
import { startServer } from './support/server.js';

const server = await startServer();
const NAME = 'Vertrag Müller 100%.csv';

function asPhoneSends(content) {
  const form = fileForm(content, encodeURIComponent(NAME));
  form.append('fileName', NAME);
  return form;
}

test('a phone’s uploads and imports keep their names', async () => {
  const owner = await server.newOwner();
  assert.equal((await owner.post('/uploads', asPhoneSends('text'))).name, NAME);
  await owner.post('/imports/clients', asPhoneSends('Name\nAda'));
  assert.equal((await owner.get('/imports')).items[0].fileName, NAME);
});

test('names that were stored encoded are mended, and others are left alone', async () => {
  const owner = await server.newOwner();
  const kept = ['100%.pdf', '50%25 off.pdf', 'plain.pdf'];
  for (const name of [encodeURIComponent(NAME), ...kept]) await owner.post('/uploads', fileForm('text', name));
  const { database } = server.app.services;
  await database.transaction('migrations', (db) => up({ db }));
  const uploads = database.reader.selectFrom('uploads').select('name').where('workspaceId', '=', owner.workspace.id);
  assert.deepEqual((await uploads.execute()).map(({ name }) => name).sort(), [NAME, ...kept].sort());
});
