import { measureWorkspace } from '../db/storedBytes.js';
import { conflict, Refusal } from '../errors.js';

export const MB = 2 ** 20;
// Past its limit a workspace adds no records or files, and has this much more room to settle those that it has.
const WITH_RESERVE = 1.1;
const BYTES_PER_UPDATE = 64 * 1024;
const MEASUREMENTS = { name: 'measurements', points: 6, seconds: 60, perServer: true };
// Measuring reads every row. To show it, a large workspace that has room to spare is measured only now and then.
const SHOWN = { measuredBelow: 16 * MB, measuredFromShare: 0.9, milliseconds: 3600_000 };
const NEVER_REFUSED = ['system', 'user', 'public'];

export const limitMbOf = (config, workspace) => Math.max(config.storageLimitMb, workspace.storageLimitMb);

// How much of the limit may be in use when this call runs.
function shareFor({ method, event, access, upload, whenFull }) {
  const isWrite = event || (method && method !== 'GET');
  if (!isWrite || whenFull || NEVER_REFUSED.includes(access.audience)) return Infinity;
  return upload || access.action === 'create' ? 1 : WITH_RESERVE;
}

export async function remeasure(database, id) {
  const storedBytes = await measureWorkspace(database, id);
  await database.transaction(id, (db) =>
    db.updateTable('workspaces').set({ storedBytes }).where('id', '=', id).execute(),
  );
  return storedBytes;
}

// `storedBytes` only counts up, which costs a write nothing but a sum. What was deleted or overwritten comes off when
// the workspace is measured, and that happens before anyone is refused.
export function createStorage({ config, database, limiter }) {
  const uncounted = new Map();
  const measuring = new Map();
  const measuredAt = new Map();

  const isFull = (workspace, declaration, bytes) => bytes >= limitMbOf(config, workspace) * MB * shareFor(declaration);
  const refusal = (workspace) => conflict('errors:storageFull', { megabytes: limitMbOf(config, workspace) });

  function bytesUsedBy({ id, storedBytes }) {
    const measure = () => (uncounted.delete(id), remeasure(database, id));
    const lastKnown = (error) => (error instanceof Refusal ? storedBytes : Promise.reject(error));
    if (!measuring.has(id)) {
      const measured = limiter.consume(MEASUREMENTS, id).then(measure, lastKnown);
      measuring.set(
        id,
        measured.finally(() => measuring.delete(id)),
      );
    }
    return measuring.get(id);
  }

  async function bytesShownFor(workspace, now) {
    const { id, storedBytes } = workspace;
    const hasRoom = storedBytes < limitMbOf(config, workspace) * MB * SHOWN.measuredFromShare;
    const isRecent = Date.parse(now) - measuredAt.get(id) < SHOWN.milliseconds;
    if (storedBytes >= SHOWN.measuredBelow && hasRoom && isRecent) return storedBytes;
    const bytes = await bytesUsedBy(workspace);
    measuredAt.set(id, Date.parse(now));
    return bytes;
  }

  async function isRepeat({ actor: { keyOwnerId } }, { idempotencyKey }) {
    if (keyOwnerId === null || !idempotencyKey) return false;
    const earlier = database.reader.selectFrom('idempotencyKeys').select('key').where('userId', '=', keyOwnerId);
    return Boolean(await earlier.where('key', '=', idempotencyKey).executeTakeFirst());
  }

  return {
    bytesShownFor,

    async demandRoom(declaration, caller, request) {
      const { workspace } = caller;
      if (!workspace || !isFull(workspace, declaration, workspace.storedBytes)) return;
      if (await isRepeat(caller, request)) return;
      if (isFull(workspace, declaration, await bytesUsedBy(workspace))) throw refusal(workspace);
    },

    // Ends each transaction. `bytesRemembered` is the size of the answer that it stored for a repeat.
    async count({ db, workspace }, declaration, bytesRemembered = 0) {
      const bytes = (uncounted.get(workspace.id) ?? 0) + db.bytesWritten + bytesRemembered;
      if (bytes < BYTES_PER_UPDATE) return void uncounted.set(workspace.id, bytes);
      uncounted.delete(workspace.id);
      const { storedBytes } = await db
        .updateTable('workspaces')
        .set((eb) => ({ storedBytes: eb('storedBytes', '+', bytes) }))
        .returning('storedBytes')
        .executeTakeFirst();
      // Calls that arrive together all find room. One with several transactions may have moved money, and must finish.
      const mayBeUndone = declaration.transaction && db.bytesWritten >= BYTES_PER_UPDATE;
      if (mayBeUndone && isFull(workspace, declaration, storedBytes - bytes)) throw refusal(workspace);
    },
  };
}
