import { areaOf } from '#domain/documents.js';
import { whyClosed } from '#domain/proposals.js';
import { conflict } from '#server/errors.js';

export async function findProposal(ctx, id, action, field) {
  const document = await ctx.db.find('documents', id, field);
  if (document.type === 'proposal') {
    ctx.demand('proposals', action);
    return document;
  }
  ctx.demand(areaOf(document), 'view');
  throw conflict('proposals:notProposal', { number: document.number });
}

const CODES = {
  draft: 'notSent',
  accepted: 'alreadyAccepted',
  declined: 'alreadyDeclined',
  void: 'withdrawn',
  superseded: 'superseded',
  expired: 'expired',
};

export function demandOpen(ctx, proposal) {
  if (proposal.type !== 'proposal') throw conflict('proposals:notProposal', { number: proposal.number });
  const reason = whyClosed(proposal, ctx.today);
  if (reason) throw conflict(`proposals:${CODES[reason]}`, { number: proposal.number });
}

// An expired or declined proposal may be offered again.
export function demandRevisable(ctx, proposal) {
  if (proposal.status !== 'sent' && proposal.status !== 'declined') demandOpen(ctx, proposal);
}
