import { isClosed } from '#domain/closedPeriods.js';
import { areaOf } from '#domain/documents.js';
import { changesEarlierMonth } from '#domain/sending.js';
import { findDraft, presentDocument } from '../documents/find.js';
import { missingDetailsOf } from '../documents/missingDetails.js';
import { checkSend, sendDocument } from '../documents/send.js';
import { mailDocument } from '../emailing/emailDocument.js';

// The current month can be partly closed too.
const hasDoubtfulDate = (ctx, draft) =>
  changesEarlierMonth(draft, ctx.today) || (draft.type !== 'proposal' && isClosed(ctx.workspace, draft.issueDate));

async function firstQuestion(ctx, draft, { askAbout, warehouseId }) {
  try {
    await checkSend(ctx, { id: draft.id, warehouseId });
  } catch (error) {
    if (error.code === 'warehouseRequired' && askAbout.includes('warehouse')) return { question: 'warehouse' };
    throw error;
  }
  const missing = askAbout.includes('details') ? await missingDetailsOf(ctx, draft) : [];
  if (missing.length) return { question: 'details', missing };
  if (askAbout.includes('earlierMonth') && hasDoubtfulDate(ctx, draft)) return { question: 'earlierMonth' };
  return askAbout.includes('warnings') && ctx.warnings.length ? { question: 'warnings' } : null;
}

// Before it goes out, so that the client is asked only for what is left.
async function withCreditApplied(ctx, issued) {
  await ctx.publish('document.creditWanted', issued);
  const document = await ctx.db.find('documents', issued.id);
  if (document.balance < issued.balance) await ctx.publish('document.issuedWithCredit', document);
  return presentDocument(ctx, document);
}

async function issueAndEmail(ctx, input) {
  const issued = await sendDocument(ctx, input);
  const document = input.applyCredit ? await withCreditApplied(ctx, issued) : issued;
  if (input.email) {
    await mailDocument(ctx, document, input.email);
    ctx.audit('email', 'document', document);
  }
  return document;
}

// Issues the draft, unless one of `askAbout` applies. Then it stays a draft, and the answer names that `question`.
export async function sendOrAsk(ctx, input) {
  if (!input.askAbout?.length) return issueAndEmail(ctx, input);
  const draft = await findDraft(ctx, input.id);
  // The check repeats the warnings of saving, and issuing repeats those of the check.
  ctx.warnings.length = 0;
  const asked = await firstQuestion(ctx, draft, input);
  if (asked) return { ...(await presentDocument(ctx, draft)), ...asked };
  ctx.warnings.length = 0;
  return issueAndEmail(ctx, input);
}

// Lets an action that saves a draft take `send` too. If sending is refused, nothing is saved.
export const thenSend =
  (save) =>
  async (ctx, { send, ...input }) => {
    const draft = await save(ctx, input);
    if (!send) return draft;
    ctx.demand(areaOf(draft), 'edit');
    return sendOrAsk(ctx, { ...send, id: draft.id, version: draft.version });
  };
