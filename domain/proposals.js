import { isExpired } from './documents.js';
import { priceDocument } from './pricing/index.js';

export const STAGES = ['draft', 'sent', 'viewed', 'accepted', 'invoiced', 'declined', 'expired'];

// Why a proposal can no longer be accepted or declined, or null while it can.
export function whyClosed(proposal, today) {
  if (proposal.supersededById) return 'superseded';
  if (proposal.status !== 'sent') return proposal.status;
  return isExpired(proposal, today) ? 'expired' : null;
}

// The lines and totals once exactly these optional lines are ticked.
export function withChoice(proposal, lineIds) {
  const chosen = new Set(lineIds);
  const lines = proposal.lines.map((line) => ({ ...line, selected: line.optional && chosen.has(line.id) }));
  return { ...proposal, ...priceDocument(lines, proposal) };
}

export const chosenLineIds = ({ lines }) => lines.filter((line) => line.selected).map((line) => line.id);

// Won against all that were decided, where expiry decides too. Null until one is.
export function winRateOf({ accepted, invoiced, declined, expired }) {
  const decided = accepted + invoiced + declined + expired;
  return decided ? (accepted + invoiced) / decided : null;
}
