const readSettings = (ctx) => ctx.unscoped.selectFrom('appSettings').selectAll().executeTakeFirst();

export const showAppSettings = async (ctx) => ({ ...(await readSettings(ctx)), signUpOpen: ctx.config.signUpOpen });

// Reads the database, so that a server that has lost it stops looking healthy.
export const checkHealth = async (ctx) => (await readSettings(ctx)) && { status: 'ok' };
