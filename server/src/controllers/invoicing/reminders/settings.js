import { DEFAULT_REMINDER_STEPS } from '#domain/reminders.js';

// Makes the row if it is new. `key` is what identifies it within the workspace.
export const upsert = (ctx, table, key, values) =>
  ctx.db
    .insertInto(table, { ...key, ...values })
    .onConflict((clash) => clash.columns([...Object.keys(key), 'workspaceId']).doUpdateSet(values))
    .execute();

export async function showReminderSettings(ctx) {
  const saved = await ctx.db.selectFrom('reminderSettings').selectAll().executeTakeFirst();
  return saved ?? { enabled: false, remindsOfProposals: false, steps: DEFAULT_REMINDER_STEPS, stepOptions: [] };
}

export async function updateReminderSettings(ctx, changes) {
  const before = await showReminderSettings(ctx);
  const { enabled, remindsOfProposals, steps, stepOptions } = { ...before, ...changes };
  const days = [...new Set(steps)].sort((a, b) => a - b);
  const optionsOf = (step) => stepOptions.findLast((options) => options.days === step) ?? [];
  const settings = { enabled, remindsOfProposals, steps: days, stepOptions: days.flatMap(optionsOf) };
  await upsert(ctx, 'reminderSettings', {}, settings);
  ctx.audit('edit', 'reminderSettings', settings, { before });
  return settings;
}
