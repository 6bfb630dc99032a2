import { translator } from '#server/config/translate.js';

// A revision points at the proposal that it replaces, and the inquiry at the first of them.
async function withEarlierRevisions(ctx, proposal) {
  const source = proposal.sourceDocId && (await ctx.db.get('documents', proposal.sourceDocId));
  return [proposal.id, ...(source ? await withEarlierRevisions(ctx, source) : [])];
}

// Call this when a proposal is accepted or declined. It does nothing for one that no inquiry led to.
// A decline leaves alone an outcome that is already there, and an accepted revision wins a lost inquiry back.
export async function settleInquiry(ctx, proposal) {
  const ids = await withEarlierRevisions(ctx, proposal);
  const before = await ctx.db.selectFrom('inquiries').selectAll().where('proposalId', 'in', ids).executeTakeFirst();
  const isWon = proposal.status === 'accepted';
  if (!before || (before.outcome && !isWon)) return;
  const t = translator(ctx.workspace.defaultLanguage);
  const lostReason = isWon ? '' : proposal.declineReason || t('crm:proposalDeclined', { number: proposal.number });
  const changes = { status: 'handled', outcome: isWon ? 'won' : 'lost', lostReason, proposalId: proposal.id };
  ctx.audit('edit', 'inquiry', await ctx.db.update('inquiries', before, changes), { before, module: 'crm' });
}
