import { sql } from 'kysely';
import { DOCUMENT_TYPES, formatNumber } from '#domain/documents.js';
import { exists } from '#server/db/queries.js';

// The counter moves in the caller's transaction, so a failed save uses no number.
export async function takeNumber(ctx, type) {
  const { prefix, lastSerial } = await ctx.db
    .insertInto('documentCounters', { type, prefix: DOCUMENT_TYPES[type].prefix, lastSerial: 1 })
    .onConflict((clash) =>
      clash.columns(['workspaceId', 'type']).doUpdateSet({ lastSerial: sql`"documentCounters"."lastSerial" + 1` }),
    )
    .returning(['prefix', 'lastSerial'])
    .executeTakeFirst();
  const number = formatNumber(prefix, lastSerial);
  // An imported invoice may have brought this number with it.
  const isTaken = await exists(ctx.db.selectFrom('documents').where('type', '=', type).where('number', '=', number));
  return isTaken ? takeNumber(ctx, type) : number;
}
