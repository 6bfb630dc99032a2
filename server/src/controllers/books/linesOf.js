const linesInOrder = (db, { documentId }) =>
  db.selectFrom('documentLines').selectAll().where('documentId', '=', documentId).orderBy('position');

export const linesOf = (ctx, documentId) => ctx.db.cached('lines', { documentId }, linesInOrder);
