import { page } from '#server/db/queries.js';
import { findDocument } from '../documents/find.js';

export async function listDocumentPayments(ctx, { id, ...input }) {
  await findDocument(ctx, id);
  return page(ctx.db.selectFrom('payments').selectAll().where('documentId', '=', id), input, ['id']);
}
