import fs from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { shareLock, tryLock } from './folderLock.js';
import { connect } from './sqliteConnection.js';
import { inSlices } from './sqliteSlices.js';
import { finish, forgetSomeSteps, startLogging, undoer, unfinishedWork } from './undoLog.js';

const RETRY_MS = 1000;

// SQLite's log only grows during long work, and so does taking that back. So it gives up while there is room to.
function roomCheckFor(file) {
  const logBytes = () => fs.statSync(`${file}-wal`).size;
  const atFirst = logBytes();
  return () => {
    const [{ bavail, bsize }, bytes] = [fs.statfsSync(file), logBytes()];
    if (bytes > atFirst && bavail * bsize < bytes)
      throw Object.assign(new Error('The disk is nearly full'), { code: 'ENOSPC' });
  };
}

// SQLite has one writer, so a transaction of many seconds would stop every other firm. Long work is committed in
// slices instead, with a log by which it is taken back if it fails or the process dies. The caller keeps the
// workspace's other readers and writers from seeing it meanwhile.
export function longWork(file, { queue, isWritingMuch }, log) {
  // Shared by work that is under way, so that another process can tell it from work that was cut off.
  const lockFile = `${file}-work`;

  async function withConnection(use) {
    const connection = connect(file);
    // While calls are being answered, copying SQLite's own log into the database is left to a worker.
    if (isWritingMuch()) connection.handle.pragma('wal_autocheckpoint = 0');
    return use(connection).finally(() => connection.handle.close());
  }

  async function inSteps(stepOn) {
    await withConnection(async (connection) => {
      const step = stepOn(connection);
      while (await queue.alone(() => step()));
    });
  }

  const takeBack = (id) => inSteps((connection) => undoer(connection, id));

  async function takeBackAll(connection) {
    log?.warn('Taking back an import or undo that was cut off');
    for (const id of unfinishedWork(connection)) await takeBack(id);
  }

  // The workspace must stay hidden until this is done, even if the disk is full.
  async function insistOnTakingBack(id) {
    for (;;) {
      try {
        return await takeBack(id);
      } catch (error) {
        log?.error({ stack: error.stack }, 'Could not take back unfinished work. Trying again');
        await pause(RETRY_MS);
      }
    }
  }

  async function runLogged(connection, work) {
    const slices = inSlices(connection, queue, roomCheckFor(file));
    const run = (...statement) => slices.within(() => connection.run(...statement));
    let id;
    try {
      const started = await slices.within(() => startLogging(connection));
      // Until it is committed, the id could be given out again.
      await slices.commit();
      id = started;
      const result = await work(run);
      await finish(run, id);
      await slices.commit();
      return result;
    } catch (error) {
      await slices.abandon();
      if (id) await insistOnTakingBack(id);
      throw error;
    }
  }

  return {
    // `work` gets a function that runs a statement.
    run(work) {
      const lock = shareLock(lockFile);
      return withConnection((connection) => runLogged(connection, work)).finally(() => lock.close());
    },

    // What is left if this fails goes after the next long work.
    tidyUp: () => inSteps((connection) => () => forgetSomeSteps(connection)).catch(() => {}),

    // Takes back what was cut off, and waits for what another process is still doing. `connection` is for looking.
    async settle(connection) {
      while (unfinishedWork(connection).length) {
        const lock = tryLock(lockFile);
        await (lock ? takeBackAll(connection).finally(() => lock.close()) : pause(RETRY_MS));
      }
    },
  };
}
