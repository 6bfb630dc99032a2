import { Kysely, PostgresDialect, PostgresIntrospector, sql } from 'kysely';
import pg from 'pg';
import { PostgresCompiler } from './compilers.js';
import { claimDatabase, limitSilence, showPresence, SILENCE_MS } from './postgresLocks.js';
import { statementNameOf } from './precompiled.js';

const { INT8, NUMERIC } = pg.types.builtins;
const types = { getTypeParser: (oid) => (oid === INT8 || oid === NUMERIC ? Number : pg.types.getTypeParser(oid)) };

class Dialect extends PostgresDialect {
  createQueryCompiler() {
    return new PostgresCompiler();
  }

  // Kysely's own lists the tables of every schema, which may be another program's and have the names of ours.
  createIntrospector(db) {
    async function getTables() {
      const [{ own }] = (await sql`select current_schema() as own`.execute(db)).rows;
      return (await new PostgresIntrospector(db).getTables()).filter(({ schema }) => schema === own);
    }
    return { getTables };
  }
}

class Client extends pg.Client {
  query(text, ...rest) {
    const name = statementNameOf(text);
    return super.query(name ? { name, text } : text, ...rest);
  }
}

// Lets two transactions at a time go for each lock: one holds it and one is ready to. The rest wait here, without
// a connection, so that a queue of writers to one workspace cannot use up the pool.
function twoAtATime() {
  const latest = new Map();
  return (lockName, work) => {
    const [beforeLast, last] = latest.get(lockName) ?? [];
    const result = Promise.allSettled([beforeLast]).then(work);
    latest.set(lockName, [last, result]);
    return result.finally(() => latest.get(lockName)?.[1] === result && latest.delete(lockName));
  };
}

export async function openPostgres(connectionString, log, { alone, silenceMs = SILENCE_MS } = {}) {
  async function onConnect(client) {
    await limitSilence(client, silenceMs);
    if (!alone) await showPresence(client);
  }
  const pool = new pg.Pool({ connectionString, Client, types, onConnect, max: 20, connectionTimeoutMillis: 10_000 });
  const noteLoss = (error) => log.warn({ reason: error.message }, 'Lost a database connection');
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', noteLoss));
  const db = new Kysely({ dialect: new Dialect({ pool }) });
  const inTurn = twoAtATime();
  const claimant = alone ? await pool.connect() : null;
  function close() {
    claimant?.release();
    return pool.end();
  }
  if (claimant) await claimDatabase(claimant).catch((error) => close().then(() => Promise.reject(error)));

  // Writers to one workspace take turns, as on SQLite, so no controller has to think about row locks.
  const transaction = (lockName, work) =>
    inTurn(lockName, () =>
      db.transaction().execute(async (trx) => {
        await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(trx);
        return work(trx);
      }),
    );

  return {
    dialect: 'postgres',
    pool,
    reader: db,
    longReader: db,
    readerFor: () => db,
    transaction,
    longTransaction: transaction,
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
