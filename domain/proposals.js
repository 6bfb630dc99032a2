import { addDays } from './dates.js';
import { isExpired } from './documents.js';
import { countedPackageOf, packageNamesOf, priceDocument, withPackage } from './pricing/index.js';

export const STAGES = ['draft', 'sent', 'viewed', 'accepted', 'invoiced', 'declined', 'expired'];

// Why a proposal can no longer be accepted or declined, or null while it can.
export function whyClosed(proposal, today) {
  if (proposal.supersededById) return 'superseded';
  if (proposal.status !== 'sent') return proposal.status;
  return isExpired(proposal, today) ? 'expired' : null;
}

// The lines and totals once exactly these optional lines are ticked. Any line of a package stands for all of it, and
// with none of them the package stays.
export function withChoice(proposal, lineIds) {
  const chosen = new Set(lineIds);
  const lines = proposal.lines.map((line) => ({ ...line, selected: line.optional && chosen.has(line.id) }));
  const [picked = countedPackageOf(proposal.lines)] = packagesAmong(proposal.lines, lineIds);
  return { ...proposal, ...priceDocument(withPackage(lines, picked), proposal) };
}

export const packagesAmong = (lines, lineIds) => packageNamesOf(lines.filter((line) => lineIds.includes(line.id)));

// Each package with the whole proposal's total if it is picked, and a `lineId` that picks it.
export function packagesOf({ lines, ...pricing }) {
  return packageNamesOf(lines).map((name) => ({
    name,
    lineId: lines.find((line) => line.packageName?.trim() === name).id,
    isCounted: name === countedPackageOf(lines),
    total: priceDocument(withPackage(lines, name), pricing).total,
  }));
}

export const chosenLineIds = ({ lines }) => lines.filter((line) => line.selected).map((line) => line.id);

// Won against all that were decided, where expiry decides too. Null until one is.
export function winRateOf({ accepted, invoiced, declined, expired }) {
  const decided = accepted + invoiced + declined + expired;
  return decided ? (accepted + invoiced) / decided : null;
}

const [DAYS_TO_FOLLOW_UP, DAYS_OF_WARNING] = [7, 3];

// The days from which an unanswered proposal is chased: never that of its sending, and before it expires.
export function chaseDaysOf({ sentOn, dueDate }) {
  const remindOn = [addDays(dueDate, -DAYS_OF_WARNING), addDays(sentOn, 1)].sort()[1];
  return { remindOn, followUpOn: [addDays(sentOn, DAYS_TO_FOLLOW_UP), remindOn].sort()[0] };
}
