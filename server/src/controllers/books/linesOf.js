export const linesOf = (ctx, documentId) => ctx.db.rowsWith('documentLines', { documentId }, 'position');
