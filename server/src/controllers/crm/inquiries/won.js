// A revision points at the proposal that it replaces, and the inquiry at the first of them.
async function withEarlierRevisions(ctx, proposal) {
  const source = proposal.sourceDocId && (await ctx.db.get('documents', proposal.sourceDocId));
  return [proposal.id, ...(source ? await withEarlierRevisions(ctx, source) : [])];
}

// Call this when a proposal is accepted. It does nothing for one that no inquiry led to.
export async function markInquiryWon(ctx, proposal) {
  const ids = await withEarlierRevisions(ctx, proposal);
  const before = await ctx.db.selectFrom('inquiries').selectAll().where('proposalId', 'in', ids).executeTakeFirst();
  if (!before) return;
  const won = { status: 'handled', outcome: 'won', lostReason: '', proposalId: proposal.id };
  ctx.audit('edit', 'inquiry', await ctx.db.update('inquiries', before, won), { before, module: 'crm' });
}
