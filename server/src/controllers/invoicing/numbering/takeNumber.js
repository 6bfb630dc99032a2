import { sql } from 'kysely';
import { DOCUMENT_TYPES, formatNumber } from '#domain/documents.js';

const countOneMore = (db, type) =>
  db
    .insertInto('documentCounters', { type, prefix: DOCUMENT_TYPES[type].prefix, lastSerial: 1 })
    .onConflict((clash) =>
      clash.columns(['workspaceId', 'type']).doUpdateSet({ lastSerial: sql`"documentCounters"."lastSerial" + 1` }),
    )
    .returning(['prefix', 'lastSerial']);

// The counter moves in the caller's transaction, so a failed save uses no number.
export async function takeNumber(ctx, type) {
  const counter = await countOneMore(ctx.db, type).executeTakeFirst();
  const number = formatNumber(counter.prefix, counter.lastSerial);
  // An imported invoice may have brought this number with it.
  const [taken] = await ctx.db.rowsWith('documents', { type, number });
  return taken ? takeNumber(ctx, type) : number;
}
