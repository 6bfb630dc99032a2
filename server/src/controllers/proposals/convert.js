import { isCounted, isHeading, pricingOptionsOf, summaryOf } from '#domain/pricing/index.js';
import { recordEvent, deductionsOf, dealOf } from '../invoicing/index.js';
import { linesOf } from '../books/index.js';
import { markAccepted } from './answer.js';
import { insertDealInvoice, unconvertedDealOf } from './deposits.js';
import { findProposal } from './find.js';
import { draftRevisionOf } from './revise.js';

// Converting a proposal that is still open records its acceptance. It is billed whole, so no deposit is asked for.
async function acceptedProposal(ctx, id) {
  const proposal = await findProposal(ctx, id, 'view');
  if (proposal.status === 'accepted') return proposal;
  ctx.demand('proposals', 'edit');
  return markAccepted(ctx, proposal, {});
}

// A heading goes too when all the lines under it were left out.
function agreedLines(offered) {
  const kept = offered.filter((line) => isCounted(line) || isHeading(line));
  const isEmptied = (line, at) => {
    const next = offered[line.position + 1];
    return isHeading(line) && next?.optional && (!kept[at + 1] || isHeading(kept[at + 1]));
  };
  return kept
    .filter((line, at) => !isEmptied(line, at))
    .map((it) => ({ ...it, optional: false, selected: false, packageName: '' }));
}

export async function convertProposal(ctx, { id }) {
  const proposal = await acceptedProposal(ctx, id);
  const deal = await unconvertedDealOf(ctx, proposal);
  const agreed = agreedLines(await linesOf(ctx, id));
  // The client's choice may have left less to take the discount off.
  const discountAmount = proposal.discountAmount && summaryOf(agreed).discountTotal;
  const { warehouseId, notes, privateNotes } = proposal;
  const lines = [...agreed, ...(await deductionsOf(ctx, deal))];
  const invoice = await insertDealInvoice(
    ctx,
    proposal,
    { ...pricingOptionsOf(proposal), discountAmount, warehouseId, notes, privateNotes },
    lines,
  );
  await recordEvent(ctx, proposal, 'converted', { relatedId: invoice.id });
  ctx.audit('convert', 'document', proposal, { module: 'proposals' });
  for (const { number } of deal.deposits.filter(({ status }) => status === 'draft')) {
    ctx.warn('proposals:draftDeposit', { number });
  }
  return invoice;
}

// What has become of a proposal. What its invoices are, and what they come to, is only for those who work with them.
export async function showDeal(ctx, { id }) {
  const proposal = await findProposal(ctx, id, 'view');
  const { invoice, unbilled } = await dealOf(ctx, proposal);
  const mayKnowAmounts = ctx.can('invoices') || ctx.can('invoices', 'create');
  return {
    converted: Boolean(invoice),
    invoiceId: (ctx.can('invoices') && invoice?.id) || null,
    ...(mayKnowAmounts && { unbilled: invoice ? 0 : unbilled }),
    draftRevisionId: (await draftRevisionOf(ctx, proposal))?.id ?? null,
  };
}
