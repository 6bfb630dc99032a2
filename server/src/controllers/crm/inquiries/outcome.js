import { translator } from '#server/config/translate.js';

// A revision points at the proposal that it replaces, and the inquiry at the first of them.
async function withEarlierRevisions(ctx, proposal) {
  const source = proposal.sourceDocId && (await ctx.db.get('documents', proposal.sourceDocId));
  return [proposal.id, ...(source ? await withEarlierRevisions(ctx, source) : [])];
}

const inquiryBehind = async (ctx, proposal) =>
  ctx.db
    .selectFrom('inquiries')
    .selectAll()
    .where('proposalId', 'in', await withEarlierRevisions(ctx, proposal))
    .executeTakeFirst();

// Sending the proposal answers an inquiry as well as any email does.
export async function countAsReply(ctx, proposal) {
  const before = await inquiryBehind(ctx, proposal);
  if (!before || before.firstReplyAt) return;
  const inquiry = await ctx.db.update('inquiries', before, { firstReplyAt: ctx.now });
  ctx.audit('edit', 'inquiry', inquiry, { before, module: 'crm' });
}

// Call this when a proposal is accepted or declined. It does nothing for one that no inquiry led to.
// A decline leaves alone an outcome that is already there, and an accepted revision wins a lost inquiry back.
export async function settleInquiry(ctx, proposal) {
  const before = await inquiryBehind(ctx, proposal);
  const isWon = proposal.status === 'accepted';
  if (!before || (before.outcome && !isWon)) return;
  const t = translator(ctx.workspace.defaultLanguage);
  const lostReason = isWon ? '' : proposal.declineReason || t('crm:proposalDeclined', { number: proposal.number });
  const changes = { status: 'handled', outcome: isWon ? 'won' : 'lost', lostReason, proposalId: proposal.id };
  ctx.audit('edit', 'inquiry', await ctx.db.update('inquiries', before, changes), { before, module: 'crm' });
}
