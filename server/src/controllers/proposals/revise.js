import { addDays, daysBetween } from '#domain/dates.js';
import { conflict } from '#server/errors.js';
import { copyAsDraft } from '../invoicing/index.js';
import { demandRevisable, findProposal } from './find.js';

export const draftRevisionOf = (ctx, proposal) =>
  ctx.db
    .selectFrom('documents')
    .select(['id', 'number'])
    .where('sourceDocId', '=', proposal.id)
    .where('type', '=', 'proposal')
    .where('status', '=', 'draft')
    .executeTakeFirst();

// The sent proposal stays open until its revision is sent: see supersede.js.
export async function reviseProposal(ctx, { id }) {
  const proposal = await findProposal(ctx, id, 'edit');
  demandRevisable(ctx, proposal);
  const begun = await draftRevisionOf(ctx, proposal);
  if (begun) throw conflict('proposals:revisionBegun', begun);
  return copyAsDraft(ctx, proposal, {
    sourceDocId: id,
    revision: proposal.revision + 1,
    privateNotes: proposal.privateNotes,
    dueDate: addDays(ctx.today, daysBetween(proposal.issueDate, proposal.dueDate)),
  });
}
