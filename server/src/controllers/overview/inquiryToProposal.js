import { conflict } from '#server/errors.js';
import { createDocument } from '../invoicing/index.js';
import { changeInquiry, clientForInquiry, proposalOf, showInquiry } from '../crm/index.js';
import { latestRateOf } from '../books/index.js';

// Makes the client, if the sender is not one yet, and a draft that is ready to be priced.
export async function makeProposalFromInquiry(ctx, { id }) {
  const inquiry = await ctx.db.find('inquiries', id);
  ctx.demand('crm', 'edit');
  const earlier = await proposalOf(ctx, inquiry);
  if (earlier && earlier.status !== 'void') throw conflict('crm:hasProposal', { number: earlier.number });
  const client = await clientForInquiry(ctx, inquiry);
  // With no rate known yet, the editor is where the client's currency is chosen.
  const exchangeRate = latestRateOf(ctx, client.currency);
  const proposal = await createDocument(ctx, {
    type: 'proposal',
    partyId: client.id,
    currency: exchangeRate ? client.currency : ctx.workspace.currency,
    exchangeRate,
    lines: [{ description: inquiry.subject, qty: 1, unitPrice: 0 }],
    privateNotes: inquiry.body,
  });
  await changeInquiry(ctx, inquiry, {
    clientId: client.id,
    proposalId: proposal.id,
    status: 'handled',
    outcome: null,
    assigneeId: inquiry.assigneeId ?? ctx.user.id,
  });
  return { ...(await showInquiry(ctx, inquiry)), proposal };
}
