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

// The user has passed its PDF or link on herself.
export async function recordSharing(ctx, { id }) {
  const document = await findDocument(ctx, id);
  if (!isIssued(document)) throw conflict('sharing:notShareable', { number: document.number });
  if (!document.deliveredAt) await recordEvent(ctx, document, 'shared');
  await markDelivered(ctx, document);
  ctx.audit('share', 'document', document);
  return presentDocument(ctx, { ...document, deliveredAt: document.deliveredAt ?? ctx.now });
}
