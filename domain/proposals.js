import Big from 'big.js';
import { isExpired } from './documents.js';
import { percentOf, roundToMinor } from './money.js';
import { sumLines, taxByRate } from './totals.js';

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
  return { ...proposal, lines, ...sumLines(lines) };
}

export const chosenLineIds = ({ lines }) => lines.filter((line) => line.selected).map((line) => line.id);

// A line of a final invoice that takes off a deposit. The server writes these; nobody edits them.
export const isDeduction = (document, line) => Boolean(document.proposalId && !document.isDeposit && line.sourceLineId);

// Won against all that were decided, where expiry decides too. Null until one is.
export function winRateOf({ accepted, invoiced, declined, expired }) {
  const decided = accepted + invoiced + declined + expired;
  return decided ? (accepted + invoiced) / decided : null;
}

const middleOf = (...three) => three.sort((a, b) => a - b)[1];
const grossOf = ({ amount, tax }) => amount + tax;

// Spreads a deposit, tax included, over what is unbilled at each rate: [{ taxRate, amount, tax }] in and out.
// The parts add up to exactly `gross`, and none takes more net or more tax than its rate has left.
export function splitDeposit(unbilled, gross) {
  const whole = unbilled.reduce((sum, rate) => sum + grossOf(rate), 0);
  let [passed, placed] = [0, 0];
  const parts = unbilled.map((rate) => {
    passed += grossOf(rate);
    const share = roundToMinor(Big(gross).times(passed).div(whole)) - placed;
    placed += share;
    const net = roundToMinor(Big(share).times(100).div(Big(100).plus(rate.taxRate)));
    const amount = middleOf(net, rate.amount, share - rate.tax);
    return { taxRate: rate.taxRate, amount, tax: share - amount };
  });
  return parts.filter(({ amount, tax }) => amount || tax);
}

// A percentage need not be met to the cent, so its lines take the tax of any other line: the rate times the net.
// Only a part that uses up its rate keeps the tax that is left, which is what makes the job add up.
export function splitShare(unbilled, gross) {
  return splitDeposit(unbilled, gross).map((part) => {
    const left = unbilled.find(({ taxRate }) => taxRate === part.taxRate);
    return part.amount === left.amount
      ? part
      : { ...part, tax: middleOf(0, percentOf(part.amount, part.taxRate), left.tax) };
  });
}

export function depositAskedFor({ total, lines, depositPercent }) {
  const share = percentOf(total, depositPercent ?? 0);
  return share > 0 ? sumLines(splitShare(taxByRate(lines), share)).total : 0;
}
