const latest = (query, column) => query.select(`${column} as at`).orderBy(column, 'desc').limit(1).executeTakeFirst();

export const repliesToClient = (ctx, clientId) =>
  ctx.db
    .selectFrom('inquiries')
    .innerJoin('inquiryReplies', 'inquiryReplies.inquiryId', 'inquiries.id')
    .where('inquiries.clientId', '=', clientId);

// What came from the mailbox: in their log, on their documents and on their inquiries.
export function mailsOfClient(ctx, clientId) {
  const mails = ctx.db.selectFrom('receivedMails');
  const inquiryIds = ctx.db.selectFrom('inquiries').select('id').where('clientId', '=', clientId);
  return mails.where((eb) => eb('clientId', '=', clientId).or('inquiryId', 'in', inquiryIds));
}

// The one writer of a client's lastContactAt: their latest call, meeting, email or reply to an inquiry.
export async function refreshLastContact(ctx, clientId) {
  const contacts = ctx.db.selectFrom('interactions').where('clientId', '=', clientId).where('isContact', '=', true);
  const found = [
    await latest(contacts, 'at'),
    await latest(repliesToClient(ctx, clientId), 'inquiryReplies.createdAt'),
    await latest(mailsOfClient(ctx, clientId).where('isAutomatic', '=', false), 'at'),
  ];
  const lastContactAt = found
    .map((row) => row?.at ?? '')
    .sort()
    .at(-1);
  await ctx.db.updateTable('clients').set({ lastContactAt }).where('id', '=', clientId).execute();
}
