// Each test has a firm work a month through faults. It must end exactly as a firm does that met none.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { withInstallation } from '#server/installation/open.js';
import { verify } from '#server/verify/verify.js';
import { chanceFrom } from '../../server/demo/chance.js';
import { scratchInstallation, spawnServer } from '../../server/test/support/process.js';
import { startServer } from '../../server/test/support/server.js';
import { WRITES_PER_KILL } from '../support/length.js';
import { MONTH_SETTINGS, surroundingsOf, workAMonth } from '../support/month.js';
import { standingOf } from '../support/standing.js';

async function assertAlike(database, unharmed, ...others) {
  const expected = await standingOf(unharmed, database.reader);
  for (const owner of others) assert.deepEqual(await standingOf(owner, database.reader), expected);
  assert.deepEqual(await verify(database), []);
}

// As if the server died after a write's first commit, then on its repeat after the second, and so on.
function dyingAfterEachCommit({ url, app }) {
  const { database } = app.services;
  const alive = { transaction: database.transaction, longTransaction: database.longTransaction };
  async function sendWithCommits(send, commits) {
    let [left, hasDied] = [commits, false];
    for (const [name, begin] of Object.entries(alive)) {
      database[name] = (...args) => {
        hasDied = left-- <= 0;
        return hasDied ? Promise.reject(new Error('The server died')) : begin(...args);
      };
    }
    const answer = await send(url).finally(() => Object.assign(database, alive));
    // A dead server's hold on the key lapses.
    const held = (db) => db.updateTable('idempotencyKeys').where('heldUntil', 'is not', null);
    await database.transaction('accounts', (db) =>
      held(db)
        .set({ heldUntil: new Date(0).toISOString() })
        .execute(),
    );
    return hasDied ? sendWithCommits(send, commits + 1) : answer;
  }
  return (send) => sendWithCommits(send, 1).then(() => send(url));
}

test('every write is sent three times at once, or cut off after each of its commits', async () => {
  const server = await startServer({ env: { ...MONTH_SETTINGS, LOG_LEVEL: 'silent' } });
  const surroundings = await surroundingsOf(server.url);
  const work = (withFault) => workAMonth(surroundings, () => server.url, withFault);
  const thrice = (send) => Promise.all([1, 2, 3].map(() => send(server.url))).then((answers) => answers.at(-1));
  const firms = [await work(), await work(thrice), await work(dyingAfterEachCommit(server))];
  await assertAlike(server.app.services.database, ...firms);
});

test('kill -9 in the middle of a write, whose answer is lost', async (t) => {
  const [env, chance] = [{ ...(await scratchInstallation()), ...MONTH_SETTINGS }, chanceFrom(2027)];
  let server = await spawnServer(env);
  t.after(() => server.stop('SIGKILL'));
  const surroundings = await surroundingsOf(server.url);
  let [writes, kills] = [0, 0];
  async function killing(send) {
    writes += 1;
    if (writes % WRITES_PER_KILL === 0) {
      await Promise.race([send(server.url).catch(() => {}), sleep(chance.between(2, 80))]);
      await server.stop('SIGKILL');
      [server, kills] = [await spawnServer(env), kills + 1];
    }
    return send(server.url);
  }
  const work = (withFault) => workAMonth(surroundings, () => server.url, withFault);
  const harmed = await work(killing);
  const unharmed = await work();
  await withInstallation(({ database }) => assertAlike(database, unharmed, harmed), env);
  t.diagnostic(`${writes} writes, ${kills} kills`);
});
