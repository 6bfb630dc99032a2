import { Socket } from 'node:net';
import { Kysely, PostgresDriver, sql } from 'kysely';
import pg from 'pg';
import { groupCommit } from './groupCommit.js';
import { openBatch } from './postgresBatch.js';
import { DIALECT } from './postgresKysely.js';
import { claimDatabase, limitSilence, showPresence, SILENCE_MS } from './postgresLocks.js';
import { statementNameOf } from './precompiled.js';

const { INT8, NUMERIC } = pg.types.builtins;
const types = { getTypeParser: (oid) => (oid === INT8 || oid === NUMERIC ? Number : pg.types.getTypeParser(oid)) };

class Client extends pg.Client {
  #socket;

  constructor(config) {
    const socket = new Socket();
    super({ ...config, stream: () => socket });
    this.#socket = socket;
  }

  // Statements sent before this thread next waits leave in one packet. Each packet costs as much as a small statement.
  gather() {
    if (this.#socket.writableCorked) return;
    this.#socket.cork();
    process.nextTick(() => this.#socket.uncork());
  }

  query(text, ...rest) {
    const name = statementNameOf(text);
    return super.query(name ? { name, text } : text, ...rest);
  }
}

// Writers to one workspace take turns, as on SQLite, so no controller has to think about row locks.
// They wait here, without a connection, so that a queue of them cannot use up the pool.
function queuesOn(pool) {
  const queues = new Map();
  return (lockName) => {
    const forget = () => queues.delete(lockName);
    if (!queues.has(lockName))
      queues.set(
        lockName,
        groupCommit(() => openBatch(pool, lockName), forget),
      );
    return queues.get(lockName);
  };
}

export async function openPostgres(connectionString, log, { alone, silenceMs = SILENCE_MS } = {}) {
  async function onConnect(client) {
    await limitSilence(client, silenceMs);
    if (!alone) await showPresence(client);
  }
  const pool = new pg.Pool({
    connectionString,
    Client,
    types,
    onConnect,
    pipeline: true,
    max: 20,
    connectionTimeoutMillis: 10_000,
  });
  const noteLoss = (error) => log.warn({ reason: error.message }, 'Lost a database connection');
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', noteLoss));
  const db = new Kysely({ dialect: { ...DIALECT, createDriver: () => new PostgresDriver({ pool }) } });
  const queueFor = queuesOn(pool);
  const claimant = alone ? await pool.connect() : null;
  function close() {
    claimant?.release();
    return pool.end();
  }
  if (claimant) await claimDatabase(claimant).catch((error) => close().then(() => Promise.reject(error)));

  return {
    dialect: 'postgres',
    pool,
    reader: db,
    longReader: db,
    readerFor: () => db,
    transaction: (lockName, work) => queueFor(lockName).shared(work),
    longTransaction: (lockName, work) => queueFor(lockName).first(work),
    // Holds several turns. They are taken in one order, so that two such transactions do not wait for each other.
    jointTransaction(lockNames, work) {
      const [first, ...others] = lockNames.toSorted();
      return queueFor(first).first(async (trx) => {
        for (const name of others) await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
        return work(trx);
      });
    },
    // It blocks no writer, so it may wait as long as a copy takes.
    snapshot: (work) =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(async (trx) => {
          await sql`set local idle_in_transaction_session_timeout = 0`.execute(trx);
          return work(trx);
        }),
    close,
  };
}
