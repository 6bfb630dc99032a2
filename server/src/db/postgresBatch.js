import { kyselyOn } from './kyselyOn.js';
import { DIALECT } from './postgresKysely.js';

// So that a copy of many rows does not pile up in memory.
const MOST_UNANSWERED = 20;
const LOCK = { name: 'lock', text: 'select pg_advisory_xact_lock(hashtextextended($1, 0))' };
const COUNTED = ['INSERT', 'UPDATE', 'DELETE'];

const needsNoAnswer = ({ query, check }) => check || (query.kind === 'InsertQueryNode' && !query.returning);

// A connection for groupCommit.js, whose transaction holds the advisory lock `lockName`, on every server.
// Time under the lock is mostly round trips, so a statement that needs no answer is sent without waiting for one.
export async function openBatch(pool, lockName) {
  const client = await pool.connect();
  let [unanswered, latest, isOpen] = [0, undefined, false];
  // Of a statement that nobody waited for: a task's own ends that task, and any other the whole batch.
  let taskFailure, batchFailure;

  function sendOff(text, values, onFailure, check) {
    unanswered += 1;
    client.gather();
    latest = client
      .query(text, values)
      .then(({ rows }) => check?.(rows))
      .catch(onFailure)
      .finally(() => (unanswered -= 1));
  }
  const send = (text) => sendOff(text, undefined, (error) => (batchFailure ??= error));

  // Answers come in order, and after a failure each only says that the transaction has failed.
  async function failWithFirst(error) {
    await latest;
    throw batchFailure ?? taskFailure ?? error;
  }
  const ask = (text, values) => client.query(text, values).catch(failWithFirst);

  async function execute(compiled) {
    const { sql, parameters, check } = compiled;
    if (needsNoAnswer(compiled) && unanswered < MOST_UNANSWERED) {
      sendOff(sql, parameters, (error) => (taskFailure ??= error), check);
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
      const db = kyselyOn(DIALECT, (compiled) => (isOver ? refuse() : execute(compiled)));
      const [outcome] = await Promise.allSettled([Promise.resolve(db).then(work)]);
      isOver = true;
      await latest;
      return batchFailure || taskFailure || outcome.status === 'rejected'
        ? failWithFirst(outcome.reason)
        : outcome.value;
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
      if (command !== 'COMMIT') await failWithFirst(new Error('The transaction was rolled back'));
    },

    // A connection that cannot roll back is thrown away.
    close: () => (isOpen ? client.query('rollback').then(() => client.release(), client.release) : client.release()),
  };
}
