import { sql } from 'kysely';
import { fold } from '#domain/text.js';
import { tagKeysOf } from './searchColumns.js';

const MOST_TAGS = 200;

// A literal, so that SQLite uses the index of tagged clients.
const HAS_TAGS = sql`"tagKeys" <> ''`;

// "VIP" and "vip" are one tag, and its first spelling stays.
export const distinctTags = (tags) => tags.filter((tag, at) => tags.findIndex((it) => fold(it) === fold(tag)) === at);

export const taggedWith = (query, tag) =>
  query.where(HAS_TAGS).where(sql`replace("tagKeys", ${tagKeysOf([tag])}, '') <> "tagKeys"`);

// The tags in use, the commonest first. It reads one client for each tag's spelling.
export async function listTags(ctx) {
  const sets = await ctx.db
    .selectFrom('clients')
    .select(['tagKeys', sql`count(*)`.as('count'), sql`min(id)`.as('exampleId')])
    .where('archived', '=', false)
    .where(HAS_TAGS)
    .groupBy('tagKeys')
    .execute();
  const uses = new Map();
  for (const { tagKeys, count, exampleId } of sets) {
    for (const key of tagKeys.slice(1, -1).split('\n')) {
      uses.set(key, { key, exampleId, count: count + (uses.get(key)?.count ?? 0) });
    }
  }
  const commonest = [...uses.values()].sort((a, b) => b.count - a.count || a.key.localeCompare(b.key));
  const items = [];
  for (const { key, count, exampleId } of commonest.slice(0, MOST_TAGS)) {
    const example = await ctx.db.get('clients', exampleId);
    items.push({ name: example?.tags.find((tag) => fold(tag) === key) ?? key, count });
  }
  return { items, nextCursor: null };
}
