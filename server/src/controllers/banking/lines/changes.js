// What has been written since an earlier look, as the audit log tells it. Whatever stores an amount is in that log.
import { sql } from 'kysely';
import { OTHER_MONEY } from '#domain/otherMoney.js';

// A write is logged at the time when it began, which may be this long before it is stored.
const LONGEST_WRITE_MS = 600_000;
// After more changes than this it is as quick to start again.
export const MOST_FOLLOWED = 500;
// A write to one of these changes the invoices and cash of its own party, and of no other.
const TABLE_OF_TYPE = { document: 'documents', payment: 'payments', refund: 'refunds' };
const FOLLOWED_TYPES = ['bankLine', 'bankTransfer', ...Object.keys(OTHER_MONEY), ...Object.keys(TABLE_OF_TYPE)];
const UNRELATED = { modules: ['hr', 'helpdesk', 'inventory'], types: ['interaction', 'followUp', 'inquiry'] };

const isUnderstood = ({ module, recordType }) =>
  FOLLOWED_TYPES.includes(recordType) || UNRELATED.modules.includes(module) || UNRELATED.types.includes(recordType);

const entriesSince = (ctx, since) => ctx.db.selectFrom('auditEntries').where('at', '>=', since);

// Where the log stands. It can be compared with an `earlier` place if that is given.
export async function placeInLog(ctx, earlier) {
  const since = earlier?.since ?? new Date(Date.parse(ctx.now) - LONGEST_WRITE_MS).toISOString();
  const { count, lastId } = await entriesSince(ctx, since)
    .select([sql`count(*)`.as('count'), sql`coalesce(max(id), '')`.as('lastId')])
    .executeTakeFirst();
  return { since, count, lastId };
}

export const isSamePlace = (a, b) => a.count === b.count && a.lastId === b.lastId;

export async function partiesBehindLines(ctx, lineIds) {
  if (lineIds.length === 0) return [];
  const entries = ctx.db
    .selectFrom('bankLineParts')
    .innerJoin('ledgerEntries', 'ledgerEntries.id', 'bankLineParts.recordId')
    .select('partyId')
    .where('lineId', 'in', lineIds);
  return (await entries.execute()).map(({ partyId }) => partyId);
}

// Answers the { lineIds, partyIds } that were written to between two places, or null if anything may have changed.
export async function changesBetween(ctx, earlier, later) {
  const count = later.count - earlier.count;
  if (count <= 0 || count > MOST_FOLLOWED) return null;
  const entries = await entriesSince(ctx, later.since)
    .select(['module', 'recordType', 'recordId'])
    .where('id', '>', earlier.lastId)
    .where('id', '<=', later.lastId)
    .execute();
  // Ids rise with time. The counts differ where a commit failed, or another server's clock is behind.
  if (entries.length !== count || !entries.every(isUnderstood)) return null;
  const idsOf = (type) => [...new Set(entries.filter((it) => it.recordType === type).map((it) => it.recordId))];
  const lineIds = idsOf('bankLine');
  const partyIds = await partiesBehindLines(ctx, lineIds);
  for (const [type, table] of Object.entries(TABLE_OF_TYPE)) {
    const records = idsOf(type).length ? await ctx.db.getMany(table, idsOf(type), ['partyId']) : [];
    partyIds.push(...records.map(({ partyId }) => partyId));
  }
  return { lineIds, partyIds };
}
