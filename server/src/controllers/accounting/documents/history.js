import { newId } from '#server/db/scope.js';
import { findDocument, viewableTypes, withDerived } from './find.js';

// One line of the document's history and of its party's timeline.
export function recordEvent(ctx, document, kind, details) {
  const { id: documentId, type: documentType, partyId } = document;
  const event = { id: newId(), createdAt: ctx.now, at: ctx.now, userId: ctx.user?.id ?? null, kind, ...details };
  return ctx.db.insert('documentEvents', { documentId, documentType, partyId, ...event });
}

const eventsOf = (ctx, document) =>
  ctx.db
    .selectFrom('documentEvents')
    .leftJoin('users', 'users.id', 'documentEvents.userId')
    .selectAll('documentEvents')
    .select('users.displayName as userName')
    .where('documentId', '=', document.id)
    .orderBy('documentEvents.id', 'desc')
    .execute();

export async function showHistory(ctx, { id }) {
  const document = await findDocument(ctx, id);
  const author = document.createdById && (await ctx.db.get('users', document.createdById));
  const created = { id, kind: 'created', at: document.createdAt, userName: author?.displayName ?? null };
  const source = document.sourceDocId ? [await ctx.db.get('documents', document.sourceDocId)] : [];
  const made = await ctx.db.selectFrom('documents').selectAll().where('sourceDocId', '=', id).execute();
  const related = [...source, ...made].filter(({ type }) => viewableTypes(ctx).includes(type));
  const run = await ctx.db
    .selectFrom('recurringRuns')
    .select('recurringId')
    .where('documentId', '=', id)
    .executeTakeFirst();
  return {
    events: [...(await eventsOf(ctx, document)), created],
    related: related.map((other) => withDerived(ctx, other)),
    recurringId: run?.recurringId ?? null,
    writtenOff: document.writtenOff,
  };
}
