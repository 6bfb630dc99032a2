import { kyselyOn } from './kyselyOn.js';
import { DIALECT } from './postgresKysely.js';

// So that a copy of many rows does not pile up in memory.
const MOST_UNANSWERED = 20;
const LOCK = { name: 'lock', text: 'select pg_advisory_xact_lock(hashtextextended($1, 0))' };
const COUNTED = ['INSERT', 'UPDATE', 'DELETE'];

const needsNoAnswer = ({ query }) => query.kind === 'InsertQueryNode' && !query.returning;

// A connection for groupCommit.js, whose transaction holds the advisory lock `lockName`, on every server.
// Time under the lock is mostly round trips, so a statement that needs no answer is sent without waiting for one.
export async function openBatch(pool, lockName) {
  const client = await pool.connect();
  let [unanswered, latest, isOpen] = [0, undefined, false];
  // Of a statement that nobody waited for: an insert's ends its task, and any other's the whole batch.
  let taskFailure, batchFailure;

  function sendOff(text, values, onFailure) {
    unanswered += 1;
    client.gather();
    latest = client
      .query(text, values)
      .catch(onFailure)
      .finally(() => (unanswered -= 1));
  }
  const send = (text) => sendOff(text, undefined, (error) => (batchFailure ??= error));

  // Answers come in order, and after a failure each only says that the transaction has failed.
  const ask = (text, values) => client.query(text, values).catch((error) => Promise.reject(firstFailure() ?? error));
  const firstFailure = () => batchFailure ?? taskFailure;

  async function execute(compiled) {
    const { sql, parameters } = compiled;
    if (needsNoAnswer(compiled) && unanswered < MOST_UNANSWERED) {
      sendOff(sql, parameters, (error) => (taskFailure ??= error));
      return { rows: [] };
    }
    const { command, rowCount, rows = [] } = await ask(sql, parameters);
    return { rows, numAffectedRows: COUNTED.includes(command) ? BigInt(rowCount) : undefined };
  }

  return {
    send,

    async begin() {
      isOpen = true;
      send('begin');
      await ask(LOCK, [lockName]);
    },

    async perform(work) {
      let isOver = false;
      // A statement that comes after its task has ended would land in another's.
      const refuse = () => Promise.reject(new Error('The transaction has ended'));
      try {
        const result = await work(kyselyOn(DIALECT, (compiled) => (isOver ? refuse() : execute(compiled))));
        await latest;
        if (firstFailure()) throw firstFailure();
        return result;
      } finally {
        isOver = true;
      }
    },

    async undo(text) {
      await ask(text);
      if (batchFailure) throw batchFailure;
      taskFailure = undefined;
    },

    async commit() {
      const { command } = await ask('commit');
      isOpen = false;
      // PostgreSQL answers the commit of a failed transaction with a rollback, and no error.
      if (command !== 'COMMIT') throw firstFailure() ?? new Error('The transaction was rolled back');
    },

    // A connection that cannot roll back is thrown away.
    close: () => (isOpen ? client.query('rollback').then(() => client.release(), client.release) : client.release()),
  };
}
