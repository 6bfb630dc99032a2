import { conflict } from '#server/errors.js';

// A record that others point at is archived instead, so that history keeps its names.
export async function removeOrArchive(ctx, table, recordType, id) {
  const record = await ctx.db.find(table, id);
  const removed = await ctx.db.removeUnlessUsed(table, id);
  if (!removed) await ctx.db.update(table, record, { archived: true });
  ctx.audit(removed ? 'delete' : 'archive', recordType, record);
}

// For a record that is being newly chosen in `field`.
export async function findActive(ctx, table, id, field) {
  const record = await ctx.db.find(table, id, field);
  if (record.archived) throw conflict('errors:archived', {}, field);
  return record;
}

// Removes those of these records that are as they were made, and that nothing points at. Answers { removed, used }.
// `release(records)` may first take away what they were made with, and answers the ids that turn out to be in use.
export async function removeUnused(ctx, table, ids, release = () => []) {
  const records = await ctx.db.selectFrom(table).selectAll().where('id', 'in', ids).execute();
  const busy = new Set(records.length ? await release(records) : []);
  const idle = records.filter(({ id, version }) => version === 1 && !busy.has(id));
  const idleIds = idle.map(({ id }) => id);
  const removed = [];
  if (idle.length && (await ctx.db.removeUnlessUsed(table, idleIds))) removed.push(...idle);
  else for (const record of idle) if (await ctx.db.removeUnlessUsed(table, record.id)) removed.push(record);
  return { removed, used: records.filter((record) => !removed.includes(record)) };
}
