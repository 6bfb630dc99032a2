import { hasStuckWriter } from '#server/db/postgresLocks.js';
import { unavailable } from '#server/errors.js';

const readSettings = (ctx) => ctx.unscoped.selectFrom('appSettings').selectAll().executeTakeFirst();

export const showAppSettings = async (ctx) => ({ ...(await readSettings(ctx)), signUpOpen: ctx.config.signUpOpen });

// A server that has lost its database, or cannot write to it, stops looking healthy.
export async function checkHealth(ctx) {
  await readSettings(ctx);
  if (ctx.config.databaseUrl && (await hasStuckWriter(ctx.unscoped))) throw unavailable('errors:storageUnavailable');
  return { status: 'ok' };
}
