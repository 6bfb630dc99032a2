import { roleAllows } from '#domain/permissions.js';
import { fold } from '#domain/text.js';
import { invalid, notFound } from '#server/errors.js';

const activeStaff = (ctx) =>
  ctx.db
    .selectFrom('users')
    .innerJoin('roles', 'roles.id', 'users.roleId')
    .select(['users.id', 'displayName as name', 'isOwner', 'permissions'])
    .where('kind', '=', 'staff')
    .where('status', '=', 'active');

const activeColleague = (ctx, id) => activeStaff(ctx).where('users.id', '=', id).executeTakeFirst();

// One page, as a firm's staff are few. `area` keeps those who may view it.
export async function listColleagues(ctx, { q = '', area }) {
  const isWanted = (it) => fold(it.name).includes(fold(q)) && (!area || roleAllows(it, area, 'view'));
  const items = (await activeStaff(ctx).execute()).filter(isWanted);
  return { items: items.sort((a, b) => a.name.localeCompare(b.name)), nextCursor: null };
}

// Checks a newly chosen owner or assignee. One who has since been disabled may stay on a record.
export async function checkColleague(ctx, input, field, before = {}, area = 'crm') {
  if (!input[field] || input[field] === before[field]) return;
  const colleague = await activeColleague(ctx, input[field]);
  if (!colleague) throw notFound(field);
  // Work given to someone who cannot open it would be on nobody's list.
  const maySee = colleague.id === ctx.user.id || roleAllows(colleague, area, 'view');
  if (!maySee) throw invalid({ [field]: 'crm:colleagueCannotSee' });
}

// False once someone has left, or lost the area. News of their work then goes to everyone who has it.
export const stillWorksIn = async (ctx, id, area) =>
  Boolean(id) && roleAllows(await activeColleague(ctx, id), area, 'view');

export const nameOfUser = async (ctx, id) => (id && (await ctx.db.get('users', id))?.displayName) ?? null;
