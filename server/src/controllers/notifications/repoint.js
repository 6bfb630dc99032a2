// When one record takes another's place, the mails about it and the notices that open it follow. Each is { id, link }.
export async function repointMessages(ctx, from, to) {
  await ctx.db.updateTable('outbox').set({ recordId: to.id }).where('recordId', '=', from.id).execute();
  await ctx.db.updateTable('notifications').set({ link: to.link }).where('link', '=', from.link).execute();
}
