import { changeDocument } from '../books/index.js';
import { recordEvent } from '../invoicing/index.js';
import { demandRevisable } from './find.js';

// Sending a revision closes the proposal that it replaces, unless the client accepted that one in the meantime.
export async function supersedeEarlier(ctx, revision) {
  const before = await ctx.db.find('documents', revision.sourceDocId);
  if (before.status !== 'void') demandRevisable(ctx, before);
  const after = await changeDocument(ctx, before, { status: 'void', supersededById: revision.id });
  await recordEvent(ctx, after, 'revised', { amount: revision.total, relatedId: revision.id, note: revision.number });
  ctx.audit('revise', 'document', after, { before });
}
