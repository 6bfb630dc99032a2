import { areaOf } from '#domain/documents.js';
import { recordEvent } from '../documents/history.js';
import { tellStaff } from './news.js';

// Only the first look is recorded. The version stays, so that it makes nobody's open form stale.
export async function markViewed(ctx, document) {
  if (document.viewedAt || document.status === 'void') return;
  await ctx.transact(async (tx) => {
    const unseen = tx.db.updateTable('documents').where('id', '=', document.id).where('viewedAt', 'is', null);
    const { numUpdatedRows } = await unseen.set({ viewedAt: ctx.now }).executeTakeFirst();
    if (!numUpdatedRows) return;
    await recordEvent(tx, document, 'viewed');
    tx.audit('view', 'document', document, { module: areaOf(document) });
    await tellStaff(tx, document, 'viewed');
  });
}
