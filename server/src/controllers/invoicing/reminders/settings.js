import { DEFAULT_REMINDER_STEPS } from '#domain/reminders.js';

// Makes the row if it is new. `key` is what identifies it within the workspace.
export const upsert = (ctx, table, key, values) =>
  ctx.db
    .insertInto(table, { ...key, ...values })
    .onConflict((clash) => clash.columns([...Object.keys(key), 'workspaceId']).doUpdateSet(values))
    .execute();

export async function showReminderSettings(ctx) {
  const saved = await ctx.db.selectFrom('reminderSettings').selectAll().executeTakeFirst();
  return saved ?? { enabled: false, steps: DEFAULT_REMINDER_STEPS };
}

export async function updateReminderSettings(ctx, changes) {
  const before = await showReminderSettings(ctx);
  const { enabled, steps } = { ...before, ...changes };
  const settings = { enabled, steps: [...new Set(steps)].sort((a, b) => a - b) };
  await upsert(ctx, 'reminderSettings', {}, settings);
  ctx.audit('edit', 'reminderSettings', settings, { before });
  return settings;
}
