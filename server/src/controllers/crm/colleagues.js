import { roleAllows } from '#domain/permissions.js';
import { fold } from '#domain/text.js';
import { invalid, notFound } from '#server/pipeline/errors.js';

const activeStaff = (ctx) =>
  ctx.db
    .selectFrom('users')
    .select(['id', 'displayName as name', 'roleId'])
    .where('kind', '=', 'staff')
    .where('status', '=', 'active');

// One page, as a firm's staff are few.
export async function listColleagues(ctx, { q = '' }) {
  const items = (await activeStaff(ctx).execute()).filter(({ name }) => fold(name).includes(fold(q)));
  return { items: items.sort((a, b) => a.name.localeCompare(b.name)), nextCursor: null };
}

// Checks a newly chosen owner or assignee. One who has since been disabled may stay on a record.
export async function checkColleague(ctx, input, field, before = {}, area = 'crm') {
  if (!input[field] || input[field] === before[field]) return;
  const colleague = await activeStaff(ctx).where('id', '=', input[field]).executeTakeFirst();
  if (!colleague) throw notFound(field);
  // Work given to someone who cannot open it would be on nobody's list.
  const maySee = colleague.id === ctx.user.id || roleAllows(await ctx.db.get('roles', colleague.roleId), area, 'view');
  if (!maySee) throw invalid({ [field]: 'crm:colleagueCannotSee' });
}

export const nameOfUser = async (ctx, id) => (id && (await ctx.db.get('users', id))?.displayName) ?? null;
