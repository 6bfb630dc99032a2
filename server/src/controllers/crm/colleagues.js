import { fold } from '#domain/text.js';
import { notFound } from '#server/pipeline/errors.js';

const activeStaff = (ctx) =>
  ctx.db
    .selectFrom('users')
    .select(['id', 'displayName as name'])
    .where('kind', '=', 'staff')
    .where('status', '=', 'active');

// One page, as a firm's staff are few.
export async function listColleagues(ctx, { q = '' }) {
  const items = (await activeStaff(ctx).execute()).filter(({ name }) => fold(name).includes(fold(q)));
  return { items: items.sort((a, b) => a.name.localeCompare(b.name)), nextCursor: null };
}

// Checks a newly chosen owner or assignee. One who has since been disabled may stay on a record.
export async function checkColleague(ctx, input, field, before = {}) {
  if (!input[field] || input[field] === before[field]) return;
  if (!(await activeStaff(ctx).where('id', '=', input[field]).executeTakeFirst())) throw notFound(field);
}

export const nameOfUser = async (ctx, id) => (id && (await ctx.db.get('users', id))?.displayName) ?? null;
