import { supplyOf } from '#domain/documents.js';
import { formatDecimal, percentOf } from '#domain/money.js';
import { negated, splitDeposit } from '#domain/pricing/index.js';
import { conflict, invalid } from '#server/errors.js';
import { insertDraft, recordEvent, carriedLine, clientWordsFor, dealOf } from '../invoicing/index.js';
import { linesOf } from '../books/index.js';
import { findProposal } from './find.js';

export async function unconvertedDealOf(ctx, proposal) {
  if (proposal.status !== 'accepted') throw conflict('proposals:notAccepted', { number: proposal.number });
  const deal = await dealOf(ctx, proposal);
  if (deal.invoice)
    throw conflict('proposals:alreadyConverted', { number: deal.invoice.number, proposal: proposal.number });
  return deal;
}

export async function insertDealInvoice(ctx, proposal, fields, lines) {
  const { id, partyId, orderReference, currency } = proposal;
  const link = { type: 'salesInvoice', sourceDocId: id, proposalId: id, orderReference, ...supplyOf(proposal) };
  return insertDraft(ctx, await ctx.db.find('clients', partyId), { ...link, currency, ...fields }, lines);
}

// Each earlier line may be a rounding off its share, so a percentage that is as near as that to the rest means the rest.
function shareOf({ proposal, deposits, unbilled }, percent) {
  const share = percentOf(proposal.total, percent);
  const roundings = deposits.reduce((count, { lines }) => count + lines.length + 1, 0);
  return unbilled > 0 && Math.abs(share - unbilled) <= roundings ? unbilled : share;
}

export async function draftDeposit(ctx, proposal, { percent, amount, dueDate }) {
  const deal = await unconvertedDealOf(ctx, proposal);
  const { deposits, unbilled } = deal;
  const [field, gross] = percent ? ['percent', shareOf(deal, percent)] : ['amount', amount];
  if (gross > unbilled)
    throw conflict('proposals:depositTooLarge', { left: ctx.money(unbilled, proposal.currency) }, field);
  if (gross === 0) throw invalid({ [field]: 'positive' });

  const { pricesIncludeTax, taxRounding } = proposal;
  const billed = deposits.flatMap(({ lines }) => lines).map((line) => ({ ...line, ...negated(line) }));
  const unbilledLines = [...(await linesOf(ctx, proposal.id)), ...billed];
  const parts = splitDeposit(unbilledLines, gross, { isShare: Boolean(percent), pricesIncludeTax });
  const t = await clientWordsFor(ctx, proposal);
  const description = t(percent ? 'proposals:depositShareLine' : 'proposals:depositLine', {
    number: proposal.number,
    percent: formatDecimal(percent ?? 0, t.lng),
  });
  const lines = parts.map((part) => carriedLine(part, { kind: 'deposit', description }));
  const fields = { isDeposit: true, notes: ctx.workspace.defaultNotes, dueDate, pricesIncludeTax, taxRounding };
  const draft = await insertDealInvoice(ctx, proposal, fields, lines);
  await recordEvent(ctx, proposal, 'deposit', { relatedId: draft.id });
  return draft;
}

export async function createDeposit(ctx, { id, percent, amount }) {
  const proposal = await findProposal(ctx, id, 'view');
  if (Boolean(percent) === Boolean(amount)) throw invalid({ percent: 'proposals:percentOrAmount' });
  return draftDeposit(ctx, proposal, { percent, amount });
}
