import { fold } from '#domain/text.js';
import { exists } from '#server/db/queries.js';
import { conflict } from '#server/errors.js';

// For records that pickers show by name alone. An archived one holds no name.
export const isNameInUse = (ctx, table, name) =>
  exists(ctx.db.selectFrom(table).where('archived', '=', false).where('sortName', '=', fold(name)));

// Only a record that takes a name, or comes back with one, is checked, so that stored namesakes can still be edited.
export async function demandFreeName(ctx, table, changes, before) {
  const { name, archived } = { ...before, ...changes };
  const keepsName = before && !before.archived && fold(name) === before.sortName;
  if (archived || keepsName || !(await isNameInUse(ctx, table, name))) return;
  throw conflict('errors:nameInUse', { name }, 'name');
}
