import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { connect } from './sqliteConnection.js';
import { kyselyOver } from './sqliteKysely.js';
import { longWork } from './sqliteLongWork.js';
import { sqliteReaders } from './sqliteReaders.js';
import { sqliteWriter } from './sqliteWriter.js';
import { unfinishedWork } from './undoLog.js';

export const sqliteFileIn = (dataDir) => path.join(dataDir, 'suite.sqlite');

export function openSqlite(dataDir, log) {
  const file = sqliteFileIn(dataDir);
  // SQLite would make it readable by all. Its log files take the same mode.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const writer = sqliteWriter(file);
  const { queue } = writer;
  const reading = connect(file, { readonly: true });
  const readers = sqliteReaders(file, reading);
  const long = longWork(file, writer, log);
  // For each workspace in a long transaction, its end.
  const held = new Map();

  const whenFree = (name, start) => (held.has(name) ? held.get(name).then(() => whenFree(name, start)) : start());

  function whenAllFree(names, start) {
    const busy = names.find((name) => held.has(name));
    return busy ? whenFree(busy, () => whenAllFree(names, start)) : start();
  }

  async function runLong(workspaceId, work) {
    // The writes that were queued before it come first.
    await queue.alone(() => {});
    const logged = (before) => long.run((run) => work(kyselyOver(run)), before);
    return writer.writingMuch(() => readers.whileFrozen(workspaceId, logged).finally(long.tidyUp));
  }

  function hold(name, work) {
    const result = runLong(name, work).finally(() => held.delete(name));
    held.set(name, Promise.allSettled([result]));
    return result;
  }

  // Reads that all see the same moment, in which nothing is half done.
  async function snapshot(work) {
    const connection = connect(file, { readonly: true });
    try {
      connection.run('begin');
      if (unfinishedWork(connection).length === 0) return await work(kyselyOver(connection.run));
    } finally {
      connection.handle.close();
    }
    await long.settle(reading);
    return snapshot(work);
  }

  return {
    dialect: 'sqlite',
    reader: kyselyOver(reading.run),
    longReader: readers.readerFor(undefined, true),
    readerFor: (workspaceId, isLong) => readers.readerFor(workspaceId, Boolean(isLong)),
    transaction: (lockName, work) => whenFree(lockName, () => queue.shared(work)),
    jointTransaction: (lockNames, work) => whenAllFree(lockNames, () => queue.shared(work)),
    // Whole or not at all to its workspace, whose writes wait for it. Other workspaces write meanwhile.
    longTransaction: (workspaceId, work) => whenFree(workspaceId, () => hold(workspaceId, work)),
    settle: () => long.settle(reading),
    snapshot,
    async close() {
      while (held.size) await Promise.all(held.values());
      await queue.alone(() => {});
      await readers.close();
      reading.handle.close();
      await writer.close();
    },
  };
}
