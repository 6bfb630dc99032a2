const latest = (query, column) => query.select(`${column} as at`).orderBy(column, 'desc').limit(1).executeTakeFirst();

export const repliesToClient = (ctx, clientId) =>
  ctx.db
    .selectFrom('inquiries')
    .innerJoin('inquiryReplies', 'inquiryReplies.inquiryId', 'inquiries.id')
    .where('inquiries.clientId', '=', clientId);

// The one writer of a client's lastContactAt: their latest call, meeting, email or reply to an inquiry.
export async function refreshLastContact(ctx, clientId) {
  const contacts = ctx.db.selectFrom('interactions').where('clientId', '=', clientId).where('isContact', '=', true);
  const found = [
    await latest(contacts, 'at'),
    await latest(repliesToClient(ctx, clientId), 'inquiryReplies.createdAt'),
  ];
  const [, lastContactAt] = found.map((row) => row?.at ?? '').sort();
  await ctx.db.updateTable('clients').set({ lastContactAt }).where('id', '=', clientId).execute();
}
