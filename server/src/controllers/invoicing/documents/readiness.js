import { Refusal } from '#server/errors.js';

// For what is issued with nobody there to add a missing detail. Nothing is written, so the caller can carry on.
export async function isReadyToIssue(ctx, draft) {
  try {
    await ctx.publish('document.issueWanted', draft);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
