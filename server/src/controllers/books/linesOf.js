export const linesOf = (ctx, documentId) =>
  ctx.db.selectFrom('documentLines').selectAll().where('documentId', '=', documentId).orderBy('position').execute();
