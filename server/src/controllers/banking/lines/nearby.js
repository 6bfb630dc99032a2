import { addDays } from '#domain/dates.js';
import { LIMITS } from '#domain/limits.js';
import { DAYS } from '#server/matching/index.js';
import { namer } from './list.js';
import { movementsOf } from './recorded.js';

// What is recorded around a line's day and has no line yet, nearest first: the cheques of one deposit, for instance.
export async function listRecordedNear(ctx, { id }) {
  const { bankAccountId, date } = await ctx.db.find('bankLines', id);
  const days = { from: addDays(date, -DAYS.most), to: addDays(date, DAYS.most) };
  const distanceOf = (it) => Math.abs(Date.parse(it.date) - Date.parse(date));
  const movements = (await movementsOf(ctx, bankAccountId, days, { withoutLine: true }))
    .map((it) => ({ ...it, recordedAs: it.type }))
    .filter((it) => !it.isLinked && (it.provider || !it.isElsewhere) && ctx.can(it.area))
    .sort((a, b) => distanceOf(a) - distanceOf(b))
    .slice(0, LIMITS.pageSize);
  return { movements: movements.map(await namer(ctx, movements)) };
}
