import { addSeconds, todayIn } from '#domain/dates.js';
import { isInvoice } from '#domain/documents.js';
import { startOfDay } from '#domain/zonedDays.js';
import { newId } from '#server/db/scope.js';
import { findDocument, viewableTypes, withDerived } from './find.js';

// An imported invoice has only a date, which this makes an instant.
export const IMPORTED_TIME = 'T00:00:00.000Z';

// Where an invoice stands in time. One that was entered late stands on its own date, as its payments do.
function issuedAt({ workspace: { timeZone } }, { issueDate, sentAt }) {
  if (!sentAt) return issueDate + IMPORTED_TIME;
  return issueDate < todayIn(timeZone, sentAt) ? addSeconds(startOfDay(issueDate, timeZone), 12 * 3600) : sentAt;
}

// Only what is dated before an invoice's day comes before the invoice.
function timeOf(ctx, document, kind, at) {
  if (kind === 'sent' && isInvoice(document)) return issuedAt(ctx, document);
  if (!at) return ctx.now;
  const isIssueDay = todayIn(ctx.workspace.timeZone, at) === document.issueDate;
  return isIssueDay ? [at, issuedAt(ctx, document)].sort()[1] : at;
}

// One line of the document's history and of its party's timeline.
export function recordEvent(ctx, document, kind, details) {
  const { id: documentId, type: documentType, partyId } = document;
  const event = { id: newId(), createdAt: ctx.now, userId: ctx.user?.id ?? null, kind, ...details };
  const at = timeOf(ctx, document, kind, details?.at);
  return ctx.db.insert('documentEvents', { documentId, documentType, partyId, ...event, at });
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
