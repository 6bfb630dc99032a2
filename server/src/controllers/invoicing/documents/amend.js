import { isInvoice, isIssued } from '#domain/documents.js';
import { amendmentSchema } from '#domain/schemas/documents.js';
import { conflict, invalid } from '#server/errors.js';
import { changeDocument } from '../../books/index.js';
import { checkChoices, updateDocument } from './drafts.js';
import { findDocument, presentDocument } from './find.js';
import { recordEvent } from './history.js';

// A proposal's due date is part of the offer, which takes a revision to change.
const mayChange = (document, field) =>
  field in amendmentSchema.fields && (field !== 'dueDate' || (isInvoice(document) && isIssued(document)));

// The text of private notes stays out of the history, which also feeds the client's timeline.
async function recordChanges(ctx, before, after) {
  const differs = (field) => before[field] !== after[field];
  if (differs('dueDate'))
    await recordEvent(ctx, after, 'dueDateChanged', { note: `${before.dueDate} → ${after.dueDate}` });
  if (differs('privateNotes')) await recordEvent(ctx, after, 'privateNotesChanged');
  if (differs('attachmentUrl')) await recordEvent(ctx, after, after.attachmentUrl ? 'fileAttached' : 'fileRemoved');
}

async function amendDocument(ctx, before, { version, ...fields }) {
  const isAmendment = Object.keys(fields).every((field) => mayChange(before, field));
  if (!isAmendment) throw conflict('documents:notDraft', { number: before.number });
  if (fields.dueDate !== before.dueDate && fields.dueDate < before.issueDate)
    throw invalid({ dueDate: 'beforeIssueDate' });
  if (before.hasInstalments && fields.dueDate && fields.dueDate !== before.dueDate)
    throw invalid({ dueDate: 'documents:instalments.setTheDate' });
  await checkChoices(ctx, fields, before);
  const after = await changeDocument(ctx, before, { version, ...fields });
  await recordChanges(ctx, before, after);
  ctx.audit('edit', 'document', after, { before });
  if (after.dueDate !== before.dueDate) await ctx.publish('document.dueDateChanged', after);
  return presentDocument(ctx, after);
}

// Anything on a draft may change. After that, only what is neither a figure nor a party.
export async function editDocument(ctx, { id, ...changes }) {
  const before = await findDocument(ctx, id);
  return before.status === 'draft' ? updateDocument(ctx, { id, ...changes }) : amendDocument(ctx, before, changes);
}
