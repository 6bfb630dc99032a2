import { encodeCursor } from '#server/db/queries.js';
import { TIMELINE_SOURCES } from './timelineSources.js';

const isLater = (a, b) => (a.at === b.at ? a.id > b.id : a.at > b.at);

// Every source pages by time and id, so one cursor serves them all, and a page reads at most a page of each.
export async function showTimeline(ctx, { group, limit = 50, ...input }) {
  await ctx.db.find('clients', input.id);
  const isWanted = (source) => (!group || source.group === group) && source.areas.some((area) => ctx.can(area));
  const entries = [];
  let hasMore = false;
  for (const source of TIMELINE_SOURCES.filter(isWanted)) {
    const { items, nextCursor } = await source.read(ctx, { ...input, limit });
    entries.push(...items.map((row) => Object.assign(row, source.entry(row))));
    hasMore ||= Boolean(nextCursor);
  }
  const items = entries.sort((a, b) => (isLater(a, b) ? -1 : 1)).slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: hasMore || entries.length > limit ? encodeCursor([last.at, last.id]) : null };
}
