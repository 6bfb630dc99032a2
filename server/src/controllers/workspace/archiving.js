import { conflict } from '#server/pipeline/errors.js';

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
