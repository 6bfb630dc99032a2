import { areaOf, daysOverdue, isExpired, TYPE_NAMES } from '#domain/documents.js';
import { conflict } from '#server/pipeline/errors.js';

// Also checks the declared action against the area of this document's type.
export async function findDocument(ctx, id, field) {
  const document = await ctx.db.find('documents', id, field);
  ctx.demand(areaOf(document));
  return document;
}

export async function findDraft(ctx, id) {
  const document = await findDocument(ctx, id);
  if (document.status !== 'draft') throw conflict('documents:notDraft', { number: document.number });
  return document;
}

// The number of the invoice that this one corrects, or of the proposal that it revises. The client still holds that.
export async function replacedNumberOf(ctx, { type, sourceDocId }) {
  const source = sourceDocId && (await ctx.db.get('documents', sourceDocId));
  return source?.type === type ? source.number : null;
}

export const viewableTypes = (ctx) => TYPE_NAMES.filter((type) => ctx.can(areaOf({ type })));

const linesInOrder = (db, { documentId }) =>
  db.selectFrom('documentLines').selectAll().where('documentId', '=', documentId).orderBy('position');

export const linesOf = (ctx, documentId) => ctx.db.cached('lines', { documentId }, linesInOrder);

export const withDerived = (ctx, document) =>
  Object.assign(document, { daysOverdue: daysOverdue(document, ctx.today), expired: isExpired(document, ctx.today) });

export async function presentDocument(ctx, document, lines) {
  return withDerived(ctx, { ...document, lines: lines ?? (await linesOf(ctx, document.id)) });
}
