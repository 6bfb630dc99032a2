import { carryReminderPause } from '../invoicing/index.js';

// (ctx, fromId, toId) for each table with the client in a unique key, whose rows cannot just change hands.
export const OWN_MOVES = { clientReminders: carryReminderPause };

// The tables come from the database's foreign keys, so a new one is merged without being listed.
export async function repointRecords(ctx, fromId, toId) {
  for (const { child, field } of await ctx.db.keysTo('clients')) {
    if (OWN_MOVES[child]) await OWN_MOVES[child](ctx, fromId, toId);
    else await ctx.db.updateTable(child).set(field, toId).where(field, '=', fromId).execute();
  }
}
