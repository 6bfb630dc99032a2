import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addClient } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();
const namesFor = async (owner, q) =>
  (await owner.get(`/clients?${new URLSearchParams({ q })}`)).items.map(({ name }) => name);

test('search finds parts of words, short words and punctuation, and follows changes', async () => {
  const owner = await server.newOwner();
  const { id } = await addClient(owner, { name: 'Müller "Bau" 100% 修理' });
  await addClient(owner, { name: 'Other_Firm' });
  await addClient(await server.newOwner(), { name: 'Müller elsewhere' });
  for (const q of ['ULLE', 'mu', '"bau"', '0%', '修理', 'bau muller']) {
    assert.deepEqual(await namesFor(owner, q), ['Müller "Bau" 100% 修理'], q);
  }
  assert.deepEqual(await namesFor(owner, 'r_f'), ['Other_Firm']);
  assert.deepEqual(await namesFor(owner, 'bau OR other'), []);

  await owner.patch(`/clients/${id}`, { name: 'Renamed' });
  assert.deepEqual([await namesFor(owner, 'muller'), await namesFor(owner, 'named')], [[], ['Renamed']]);
  await owner.remove(`/clients/${id}`);
  assert.deepEqual(await namesFor(owner, 'named'), []);
});
