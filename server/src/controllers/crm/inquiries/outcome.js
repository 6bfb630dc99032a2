import { translator } from '#server/config/translate.js';
import { proposalOf } from './read.js';

const UNDECIDED = { outcome: null, lostReason: '' };

// A revision points at the proposal that it replaces, and the inquiry at any one of them.
async function withEarlierRevisions(ctx, proposal) {
  const source = proposal.sourceDocId && (await ctx.db.get('documents', proposal.sourceDocId));
  return [proposal.id, ...(source ? await withEarlierRevisions(ctx, source) : [])];
}

const inquiryBehind = async (ctx, proposal) =>
  ctx.db
    .selectFrom('inquiries')
    .selectAll()
    .where('proposalId', 'in', await withEarlierRevisions(ctx, proposal))
    .where('clientId', '=', proposal.partyId)
    .executeTakeFirst();

// What a proposal's answer makes of its inquiry. Null while it has none.
function outcomeBy(ctx, proposal) {
  if (proposal?.status === 'accepted') return { status: 'handled', outcome: 'won', lostReason: '' };
  if (proposal?.status !== 'declined') return null;
  const t = translator(ctx.workspace.defaultLanguage);
  const lostReason = proposal.declineReason || t('crm:proposalDeclined');
  return { status: 'handled', outcome: 'lost', lostReason };
}

function changesBy(ctx, inquiry, was, proposal) {
  // Sending it answers the inquiry as well as any email does, and a new offer is not lost yet.
  if (proposal.status === 'sent') {
    return { ...(!inquiry.firstReplyAt && { firstReplyAt: ctx.now }), ...(inquiry.outcome === 'lost' && UNDECIDED) };
  }
  if (was.status === 'accepted') return inquiry.outcome === 'won' ? UNDECIDED : {};
  // A decline leaves alone an outcome that someone chose.
  return inquiry.outcome && proposal.status !== 'accepted' ? {} : { ...outcomeBy(ctx, proposal) };
}

// Call this when a proposal's status has changed. It does nothing for one that no inquiry of its client led to.
export async function followProposal(ctx, was, proposal) {
  const before = await inquiryBehind(ctx, proposal);
  const changes = before ? changesBy(ctx, before, was, proposal) : {};
  if (Object.keys(changes).length === 0) return;
  ctx.audit('edit', 'inquiry', await ctx.db.update('inquiries', before, changes), { before, module: 'crm' });
}

// An inquiry that moves to another client leaves behind the answer that the earlier one gave.
export async function outcomeOnMoving(ctx, inquiry, clientId) {
  if (clientId === undefined || clientId === inquiry.clientId) return {};
  const left = outcomeBy(ctx, await proposalOf(ctx, inquiry));
  const joined = outcomeBy(ctx, await proposalOf(ctx, { ...inquiry, clientId }));
  return joined ?? (left?.outcome === inquiry.outcome ? UNDECIDED : {});
}
