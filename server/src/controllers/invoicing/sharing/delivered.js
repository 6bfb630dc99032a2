import { isIssued } from '#domain/documents.js';
import { conflict } from '#server/errors.js';
import { findDocument, presentDocument } from '../documents/find.js';
import { recordEvent } from '../documents/history.js';

// Only the first time counts. The version stays, so that it makes nobody's open form stale.
export const markDelivered = (ctx, { id }) =>
  ctx.db
    .updateTable('documents')
    .set({ deliveredAt: ctx.now })
    .where('id', '=', id)
    .where('deliveredAt', 'is', null)
    .execute();

// After a bounce, a document is not sent, unless another mail arrived or it was passed on before any was sent.
export async function undoDelivery(ctx, bounced) {
  for (const id of bounced.details.about?.documentIds ?? []) {
    const document = await ctx.db.get('documents', id);
    if (!document) continue;
    await recordEvent(ctx, document, 'bounced', { note: bounced.recipients.join(', ') });
    const { partyId, sourceDocId, deliveredAt } = document;
    const recordIds = [bounced.recordId, id, partyId, sourceDocId].filter(Boolean);
    const mails = await ctx.db.selectFrom('outbox').selectAll().where('recordId', 'in', recordIds).execute();
    const left = mails.filter(({ sentAt, details }) => sentAt && details.about?.documentIds?.includes(id));
    if (left.some(({ status }) => status === 'sent') || left.every(({ sentAt }) => deliveredAt < sentAt)) continue;
    await ctx.db.updateTable('documents').set({ deliveredAt: null }).where('id', '=', id).execute();
  }
}

// The user has passed its PDF or link on herself.
export async function recordSharing(ctx, { id }) {
  const document = await findDocument(ctx, id);
  if (!isIssued(document)) throw conflict('sharing:notShareable', { number: document.number });
  if (!document.deliveredAt) await recordEvent(ctx, document, 'shared');
  await markDelivered(ctx, document);
  ctx.audit('share', 'document', document);
  return presentDocument(ctx, { ...document, deliveredAt: document.deliveredAt ?? ctx.now });
}
