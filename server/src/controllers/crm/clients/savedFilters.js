import { LIMITS } from '#domain/limits.js';
import { fold } from '#domain/text.js';
import { conflict, notFound } from '#server/errors.js';

// Each person has their own.
const ownFilters = (ctx) => ctx.db.rowsWith('clientFilters', { userId: ctx.user.id }, 'id');

export const listSavedFilters = async (ctx) => ({ saved: await ownFilters(ctx) });

// A name that is in use gets the new filters.
export async function saveFilter(ctx, { name, filters }) {
  const saved = await ownFilters(ctx);
  const namesake = saved.find((it) => fold(it.name) === fold(name));
  if (namesake) return ctx.db.update('clientFilters', namesake, { name, filters });
  if (saved.length >= LIMITS.savedFilters) throw conflict('crm:tooManyFilters', { most: LIMITS.savedFilters });
  return ctx.db.create('clientFilters', { userId: ctx.user.id, name, filters });
}

export async function deleteSavedFilter(ctx, { id }) {
  if ((await ctx.db.find('clientFilters', id)).userId !== ctx.user.id) throw notFound();
  await ctx.db.remove('clientFilters', id);
}
