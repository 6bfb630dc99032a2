import { sql } from 'kysely';
import { DOCUMENT_TYPES, formatNumber } from '#domain/documents.js';

const countOneMore = (db, { type, prefix }) =>
  db
    .insertInto('documentCounters', { type, prefix, lastSerial: 1 })
    .onConflict((clash) =>
      clash.columns(['workspaceId', 'type']).doUpdateSet({ lastSerial: sql`"documentCounters"."lastSerial" + 1` }),
    )
    .returning(['prefix', 'lastSerial']);

const numbered = (db, { type, number }) =>
  db.selectFrom('documents').select('number').where('type', '=', type).where('number', '=', number);

// The counter moves in the caller's transaction, so a failed save uses no number.
export async function takeNumber(ctx, type) {
  const [counter] = await ctx.db.cached(
    'count a document',
    { type, prefix: DOCUMENT_TYPES[type].prefix },
    countOneMore,
  );
  const number = formatNumber(counter.prefix, counter.lastSerial);
  // An imported invoice may have brought this number with it.
  const [taken] = await ctx.db.cached('document by number', { type, number }, numbered);
  return taken ? takeNumber(ctx, type) : number;
}
