import fs from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { shareLock, tryLock } from './folderLock.js';
import { connect } from './sqliteConnection.js';
import { inSlices } from './sqliteSlices.js';
import { finish, forgetSomeSteps, startLogging, undoer, unfinishedWork } from './undoLog.js';

const RETRY_MS = 1000;
const MOST_LOG_BYTES = 512 * 2 ** 20;

// Long work needs room for SQLite's log, and so does taking it back. So it gives up while there is room to.
function roomCheckFor(file, wal) {
  const atFirst = wal.bytes();
  return () => {
    const [{ bavail, bsize }, bytes] = [fs.statfsSync(file), wal.bytes()];
    if (bytes > atFirst && bavail * bsize < bytes)
      throw Object.assign(new Error('The disk is nearly full'), { code: 'ENOSPC' });
  };
}

// SQLite has one writer, so a transaction of many seconds would stop every other firm. Long work is committed in
// slices instead, with a log by which it is taken back if it fails or the process dies. The caller keeps the
// workspace's other readers and writers from seeing it meanwhile.
export function longWork(file, { queue, wal, isWritingMuch }, log) {
  // Shared by work that is under way, so that another process can tell it from work that was cut off.
  const lockFile = `${file}-work`;

  async function withConnection(use) {
    const connection = connect(file);
    // While calls are being answered, copying SQLite's own log into the database is left to a worker.
    if (isWritingMuch()) connection.handle.pragma('wal_autocheckpoint = 0');
    return use(connection).finally(() => connection.handle.close());
  }

  const keepLogShort = async () => wal.isLong() && wal.copy();

  // A snapshot keeps the log from being reused, so past a limit it is given up.
  async function boundLog(snapshot) {
    if (snapshot.isHeld() && wal.bytes() <= MOST_LOG_BYTES) return;
    await snapshot.release();
    await keepLogShort();
  }

  async function inSteps(stepOn, between = keepLogShort) {
    await withConnection(async (connection) => {
      const step = stepOn(connection);
      while (await queue.alone(() => step())) await between();
    });
  }

  const takeBack = (id, between) => inSteps((connection) => undoer(connection, id), between);

  async function takeBackAll(connection) {
    log?.warn('Taking back an import or undo that was cut off');
    for (const id of unfinishedWork(connection)) await takeBack(id);
  }

  // The workspace must stay hidden until this is done, even if the disk is full.
  async function insistOnTakingBack(id, snapshot) {
    for (;;) {
      try {
        return await takeBack(id, () => boundLog(snapshot));
      } catch (error) {
        log?.error({ stack: error.stack }, 'Could not take back unfinished work. Trying again');
        await pause(RETRY_MS);
      }
    }
  }

  async function runLogged(connection, work, snapshot) {
    const demandRoom = roomCheckFor(file, wal);
    const slices = inSlices(connection, queue, () => boundLog(snapshot).then(demandRoom));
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
      if (id) await insistOnTakingBack(id, snapshot);
      throw error;
    }
  }

  return {
    // `work` gets a function that runs a statement. `snapshot` is what the workspace's readers see meanwhile.
    run(work, snapshot) {
      const lock = shareLock(lockFile);
      return withConnection((connection) => runLogged(connection, work, snapshot)).finally(() => lock.close());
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
