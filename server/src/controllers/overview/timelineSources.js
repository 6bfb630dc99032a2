import { DOCUMENT_AREAS } from '#domain/documents.js';
import { matching, page } from '#server/db/queries.js';
import { viewableTypes } from '../accounting/index.js';
import { listInteractions, repliesToClient, withoutSpam } from '../crm/index.js';

const PAYMENT_EVENTS = ['payment', 'paymentReversed'];

const newest = (query, paging, table, column) => page(query, paging, [`${table}.${column}`, `${table}.id`], 'desc');

// What a client's timeline is made of. A module joins it with one more declaration:
//   group  the filter that shows it
//   areas  the role needs view on one of them
//   read   (ctx, { id, q, limit, cursor }) → one page for that client, newest first by a time and then the row's id
//   entry  turns a row into { kind, recordId, at; event, title, note, amount }. `kind` is the type of that record
export const TIMELINE_SOURCES = [
  {
    group: 'log',
    areas: ['crm'],
    read: listInteractions,
    entry: (row) => ({ kind: 'interaction', recordId: row.id, event: row.type }),
  },
  {
    group: 'inquiries',
    areas: ['crm'],
    read(ctx, { id, q, ...paging }) {
      const inquiries = ctx.db.selectFrom('inquiries').select(['id', 'createdAt', 'subject']);
      return newest(matching(withoutSpam(inquiries.where('clientId', '=', id)), q), paging, 'inquiries', 'createdAt');
    },
    entry: (row) => ({ kind: 'inquiry', recordId: row.id, at: row.createdAt, event: 'received', title: row.subject }),
  },
  {
    group: 'inquiries',
    areas: ['crm'],
    read(ctx, { id, q, ...paging }) {
      const replies = repliesToClient(ctx, id)
        .leftJoin('users', 'users.id', 'inquiryReplies.byUserId')
        .select(['inquiryReplies.id', 'inquiryReplies.createdAt', 'inquiryReplies.body as note'])
        .select(['inquiryId', 'subject as title', 'users.displayName as userName']);
      return newest(matching(withoutSpam(replies), q), paging, 'inquiryReplies', 'createdAt');
    },
    entry: (row) => ({ kind: 'inquiry', recordId: row.inquiryId, at: row.createdAt, event: 'replied' }),
  },
  {
    group: 'documents',
    areas: DOCUMENT_AREAS,
    read(ctx, { id, q, ...paging }) {
      const events = ctx.db
        .selectFrom('documentEvents as events')
        .innerJoin('documents', 'documents.id', 'events.documentId')
        .leftJoin('users', 'users.id', 'events.userId')
        .select(['events.id', 'events.at', 'events.kind as event', 'documentId', 'documentType', 'relatedId'])
        .select(['amount', 'note', 'number as title', 'users.displayName as userName'])
        .where('events.partyId', '=', id)
        .where('documentType', 'in', viewableTypes(ctx));
      return newest(matching(events, q), paging, 'events', 'at');
    },
    entry: ({ event, relatedId, documentType, documentId }) =>
      PAYMENT_EVENTS.includes(event) && relatedId
        ? { kind: 'payment', recordId: relatedId }
        : { kind: documentType, recordId: documentId },
  },
];

export const TIMELINE_GROUPS = [...new Set(TIMELINE_SOURCES.map(({ group }) => group))];
