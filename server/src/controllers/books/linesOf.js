export const linesOf = (ctx, documentId, columns) =>
  ctx.db.rowsWith('documentLines', { documentId }, 'position', columns);
