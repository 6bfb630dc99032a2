import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Kysely, SqliteAdapter, SqliteIntrospector } from 'kysely';
import { offload } from '../workers/pool.js';
import { SqliteCompiler } from './compilers.js';
import { groupCommit } from './groupCommit.js';
import { connect } from './sqliteConnection.js';
import { runSearch } from './sqliteSearch.js';

export const sqliteFileIn = (dataDir) => path.join(dataDir, 'suite.sqlite');

function kyselyOver(run) {
  const connection = {
    executeQuery: async (query) => (query.searches?.length ? runSearch(run, query) : run(query.sql, query.parameters)),
  };
  const nothing = async () => {};
  const driver = {
    init: nothing,
    destroy: nothing,
    releaseConnection: nothing,
    acquireConnection: async () => connection,
  };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });
}

export function openSqlite(dataDir) {
  const file = sqliteFileIn(dataDir);
  // SQLite would make it readable by all. Its log files take the same mode.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const writing = connect(file);
  const reading = connect(file, { readonly: true });
  const readInWorker = offload(new URL('longReadWorker.js', import.meta.url), { workerData: { file } });
  const writer = kyselyOver(writing.run);
  const checkpoint = offload(new URL('checkpointWorker.js', import.meta.url), { threads: 1 });
  const enqueue = groupCommit(writing, () => checkpoint(file));

  return {
    dialect: 'sqlite',
    reader: kyselyOver(reading.run),
    longReader: kyselyOver((sql, parameters) => readInWorker({ sql, parameters })),
    transaction: (_lockName, work) => enqueue(() => work(writer)),
    // Reads that all see the same moment.
    async snapshot(work) {
      const { handle, run } = connect(file, { readonly: true });
      run('begin');
      return work(kyselyOver(run)).finally(() => handle.close());
    },
    async close() {
      await enqueue(() => {});
      await Promise.all([readInWorker.close(), checkpoint.close()]);
      reading.handle.close();
      writing.handle.close();
    },
  };
}
