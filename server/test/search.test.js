import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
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

test('search agrees with the list after any run of adding, renaming and deleting', async () => {
  const owner = await server.newOwner();
  const words = ['alder', 'birchwood', 'cedar "red"', 'alderman', '杉の木材'];
  const step = fc.tuple(
    fc.constantFrom('add', 'add', 'add', 'rename', 'deleteLast', 'deleteAny'),
    fc.nat(),
    fc.constantFrom(...words),
  );
  const clients = [];
  for (const [turn, [action, choice, word]] of fc.sample(step, { seed: 7, numRuns: 250 }).entries()) {
    const [name, at] = [`${word} ${turn}`, action === 'deleteLast' ? clients.length - 1 : choice % clients.length];
    if (action === 'add' || clients.length === 0) clients.push(await addClient(owner, { name, email: '' }));
    else if (action === 'rename') clients[at] = await owner.patch(`/clients/${clients[at].id}`, { name });
    else await owner.remove(`/clients/${clients.splice(at, 1)[0].id}`);
    const expected = clients.map((it) => it.name).filter((it) => it.includes(word));
    assert.deepEqual((await namesFor(owner, word)).sort(), expected.sort());
  }
  assert.ok(clients.length > 32);
});
