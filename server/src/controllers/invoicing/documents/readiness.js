import { Refusal } from '#server/errors.js';
import { notify } from '../../notifications/index.js';
import { issueDraft } from './send.js';

// Nothing is written, so the caller can carry on.
async function isReadyToIssue(ctx, draft) {
  try {
    await ctx.publish('document.issueWanted', draft);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

// For what is issued with nobody there to add a missing detail: it then stays a draft, staff get `event`, and this answers null.
export async function issueOrAnnounce(ctx, draft, event) {
  if (await isReadyToIssue(ctx, draft)) return issueDraft(ctx, draft);
  const values = { client: { name: draft.partyName } };
  await notify(ctx, { event, values, link: `/documents/${draft.id}`, area: 'invoices', evenTheCause: true });
  return null;
}
