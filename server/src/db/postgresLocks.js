import { sql } from 'kysely';

// A server that says nothing for this long inside a transaction has frozen, or lost its network.
export const SILENCE_MS = 15_000;
const LONGEST_WAIT_MS = 60_000;
const PRESENCE = "hashtextextended('presence', 0)";
const LOCK_TIMED_OUT = '55P03';

// PostgreSQL then ends the session, which undoes its transaction and frees its workspace for the other servers.
export const limitSilence = (client, ms) =>
  client.query(
    `set idle_in_transaction_session_timeout = ${ms}; set tcp_user_timeout = ${ms}; set lock_timeout = ${LONGEST_WAIT_MS}`,
  );

// Otherwise the long statement of a server that was killed runs on, and keeps the next one waiting.
// PostgreSQL has the setting from version 14, and not on Windows.
export const stopIfAbandoned = (transaction) =>
  sql`do $$ begin
      set local client_connection_check_interval = 1000;
    exception when undefined_object or invalid_parameter_value then null;
    end $$`.execute(transaction);

// Every connection holds this, and a server always has one open, on which it listens to the others.
export const showPresence = (client) => client.query(`select pg_advisory_lock_shared(${PRESENCE})`);

// Keeps everyone else out for as long as this connection lasts.
export async function claimDatabase(client) {
  try {
    await client.query(`set lock_timeout = 2000; select pg_advisory_lock(${PRESENCE})`);
  } catch (error) {
    if (error.code !== LOCK_TIMED_OUT) throw error;
    throw new Error('a server or another command is using this database. Stop it first.', { cause: error });
  }
}

// A silent writer that PostgreSQL should have cut off, and has not.
export async function hasStuckWriter(db, silenceMs = 2 * SILENCE_MS) {
  const { rows } = await sql`select 1 from pg_stat_activity
    where datname = current_database() and state = 'idle in transaction'
      and state_change < now() - ${silenceMs} * interval '1 millisecond'
      and pid in (select pid from pg_locks where locktype = 'advisory' and mode = 'ExclusiveLock' and granted)
    limit 1`.execute(db);
  return rows.length > 0;
}
