import { chosenLineIds, packagesAmong, withChoice } from '#domain/proposals.js';
import { depositAskedFor, sumLines } from '#domain/pricing/index.js';
import { conflict, notFound } from '#server/errors.js';
import { changeDocument, linesOf } from '../books/index.js';
import { issueOrAnnounce, presentDocument, recordEvent, replaceLines, totalsOf } from '../invoicing/index.js';
import { confirmAcceptance } from './confirmation.js';
import { draftDeposit } from './deposits.js';
import { demandOpen, findProposal } from './find.js';

const channelOf = ({ user }) => (user ? { staff: 'staff', client: 'portal' }[user.kind] : 'link');

async function saveAnswer(ctx, before, name, changes) {
  const answeredVia = channelOf(ctx);
  const answeredBy = name || (answeredVia === 'portal' ? ctx.user.displayName : before.partyName);
  const after = await changeDocument(ctx, before, { ...changes, answeredAt: ctx.now, answeredBy, answeredVia });
  const note = [answeredBy, after.declineReason].filter(Boolean).join(': ');
  await recordEvent(ctx, after, after.status, { amount: after.total, note });
  ctx.audit(after.status === 'accepted' ? 'accept' : 'decline', 'document', after, { before, module: 'proposals' });
  await ctx.publish(`proposal.${after.status}`, after);
  return after;
}

async function saveChoice(ctx, proposal, lineIds) {
  const saved = await linesOf(ctx, proposal.id);
  const known = new Set(saved.map((line) => line.id));
  const stray = lineIds?.findIndex((id) => !known.has(id)) ?? -1;
  if (stray >= 0) throw notFound(`lineIds[${stray}]`);
  if (packagesAmong(saved, lineIds ?? []).length > 1) throw conflict('proposals:onePackage');
  // A discount or a tax on the total is shared anew, so a tick can move every line.
  const { lines } = withChoice({ ...proposal, lines: saved }, lineIds ?? chosenLineIds({ lines: saved }));
  const isAsSent = lines.every((line, index) => line.selected === saved[index].selected);
  return isAsSent ? saved : replaceLines(ctx, proposal.id, lines);
}

// Where all that is priced is optional, accepting none of it would close the proposal for nothing, and for good.
function demandSomethingChosen(lines) {
  const options = lines.filter((line) => line.optional);
  const isNoneTicked = options.length > 0 && !options.some((line) => line.selected);
  if (isNoneTicked && sumLines(lines).total <= 0) throw conflict('proposals:nothingChosen');
}

export async function markAccepted(ctx, proposal, { name, lineIds, signature }) {
  demandOpen(ctx, proposal);
  const lines = await saveChoice(ctx, proposal, lineIds);
  demandSomethingChosen(lines);
  if (signature?.length) await ctx.db.insert('proposalSignatures', { documentId: proposal.id, strokes: signature });
  return saveAnswer(ctx, proposal, name, { status: 'accepted', ...totalsOf(proposal, lines) });
}

// The deposit that the proposal asks for is issued at once, so that the client can pay it in the same visit.
async function issueDepositAskedFor(ctx, accepted) {
  const asked = depositAskedFor({ ...accepted, lines: await linesOf(ctx, accepted.id) });
  if (asked === 0) return null;
  const share = { percent: accepted.depositPercent, dueDate: ctx.today };
  const { lines: _lines, ...draft } = await draftDeposit(ctx, accepted, share);
  // A detail that its e-invoice lacks is not the client's to mend, so the deposit then waits as a draft.
  return issueOrAnnounce(ctx, draft, 'depositDrafted');
}

// The shared page, the portal and staff all accept and decline through these two.
export async function accept(ctx, proposal, { emailClient = true, ...answer }) {
  const accepted = await markAccepted(ctx, proposal, answer);
  const deposit = await issueDepositAskedFor(ctx, accepted);
  if (emailClient) await confirmAcceptance(ctx, accepted, deposit);
  return { proposal: accepted, deposit };
}

export function decline(ctx, proposal, { name, reason = '' }) {
  // An expired proposal may still be turned down, which records why it was lost.
  demandOpen(ctx, { ...proposal, dueDate: ctx.today });
  return saveAnswer(ctx, proposal, name, { status: 'declined', declineReason: reason });
}

export async function acceptProposal(ctx, { id, ...answer }) {
  const { proposal } = await accept(ctx, await findProposal(ctx, id, 'edit'), answer);
  return presentDocument(ctx, proposal);
}

export async function declineProposal(ctx, { id, ...answer }) {
  return presentDocument(ctx, await decline(ctx, await findProposal(ctx, id, 'edit'), answer));
}
