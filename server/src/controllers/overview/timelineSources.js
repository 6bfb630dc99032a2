import { sql } from 'kysely';
import { AREA_OF_SIDE, DOCUMENT_AREAS } from '#domain/documents.js';
import { matching, page } from '#server/db/queries.js';
import { IMPORTED_TIME, viewableTypes } from '../invoicing/index.js';
import { listInteractions, mailsOfClient, repliesToClient, withoutSpam } from '../crm/index.js';
import { searchTickets } from '../helpdesk/index.js';

const FEW_DOCUMENTS = 200;
const PAYMENT_EVENTS = ['payment', 'paymentReversed'];

const newest = (query, paging, table, column) => page(query, paging, [`${table}.${column}`, `${table}.id`], 'desc');

// Rare words are found sooner through their documents. Null when so many match that reading in order fills a page.
async function fewMatchingDocuments(ctx, partyId, q) {
  const documents = ctx.db.selectFrom('documents').select('id').where('partyId', '=', partyId);
  const found = await matching(documents, q)
    .limit(FEW_DOCUMENTS + 1)
    .execute();
  return found.length > FEW_DOCUMENTS ? null : found.map(({ id }) => id);
}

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
    group: 'log',
    areas: ['crm'],
    read(ctx, { id, q, ...paging }) {
      const mails = mailsOfClient(ctx, id)
        .select(['id', 'at', 'isOutgoing', 'subject as title', sql`substr(body, 1, 300)`.as('note')])
        .where('opensInquiry', '=', false)
        .where('area', 'in', ['crm', ...DOCUMENT_AREAS.filter((area) => ctx.can(area))]);
      return newest(matching(mails, q), paging, 'receivedMails', 'at');
    },
    entry: (row) => ({ kind: 'mail', recordId: row.id, event: row.isOutgoing ? 'sent' : 'received' }),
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
      return newest(
        matching(withoutSpam(replies), q, 'inquiryReplies.searchText'),
        paging,
        'inquiryReplies',
        'createdAt',
      );
    },
    entry: (row) => ({ kind: 'inquiry', recordId: row.inquiryId, at: row.createdAt, event: 'replied' }),
  },
  {
    group: 'documents',
    areas: DOCUMENT_AREAS,
    async read(ctx, { id, q, ...paging }) {
      const few = q ? await fewMatchingDocuments(ctx, id, q) : null;
      if (few?.length === 0) return { items: [] };
      const events = ctx.db
        .selectFrom('documentEvents as events')
        .innerJoin('documents', 'documents.id', 'events.documentId')
        .leftJoin('users', 'users.id', 'events.userId')
        .select(['events.id', 'events.at', 'events.kind as event', 'documentId', 'documentType', 'relatedId'])
        .select(['amount', 'documents.currency', 'note', 'number as title', 'users.displayName as userName'])
        .where('documentType', 'in', viewableTypes(ctx));
      const found = few ? events.where('documentId', 'in', few) : matching(events.where('events.partyId', '=', id), q);
      return newest(found, paging, 'events', 'at');
    },
    entry: ({ event, relatedId, documentType, documentId }) =>
      PAYMENT_EVENTS.includes(event) && relatedId
        ? { kind: 'payment', recordId: relatedId }
        : { kind: documentType, recordId: documentId },
  },
  {
    group: 'documents',
    areas: ['invoices', 'purchases'],
    // An import writes no history, so the invoices themselves are read.
    read(ctx, { id, q, ...paging }) {
      const imported = ctx.db
        .selectFrom('documents')
        .select(['id', 'id as documentId', 'type as documentType', 'number as title', 'total as amount', 'issueDate'])
        .select('currency')
        .select(sql`"issueDate" || ${sql.lit(IMPORTED_TIME)}`.as('at'))
        .where('partyId', '=', id)
        .where(sql`imported`)
        .where('type', 'in', viewableTypes(ctx));
      return newest(ctx.db.selectFromQuery(matching(imported, q), 'imports').selectAll(), paging, 'imports', 'at');
    },
    entry: (row) => ({ kind: row.documentType, recordId: row.id, event: 'imported' }),
  },
  {
    group: 'documents',
    areas: ['invoices', 'purchases'],
    // Money that was kept as credit is in no invoice's history.
    read(ctx, { id, q, ...paging }) {
      const sides = Object.keys(AREA_OF_SIDE).filter((side) => ctx.can(AREA_OF_SIDE[side]));
      const kept = ctx.db
        .selectFrom('payments')
        .select(['id', 'at', 'amount', 'currency', 'note', 'reference as title'])
        .where('partyId', '=', id)
        .where(sql`"documentId" is null`)
        .where('reversedAt', 'is', null)
        .where('side', 'in', sides);
      return newest(matching(kept, q, 'ownWords'), paging, 'payments', 'at');
    },
    entry: (row) => ({ kind: 'payment', recordId: row.id, event: 'keptAsCredit' }),
  },
  {
    group: 'tickets',
    areas: ['helpdesk'],
    read(ctx, { id, q, ...paging }) {
      const tickets = searchTickets(ctx, { clientId: id, q }).select(['id', 'createdAt', 'subject']);
      return newest(tickets, paging, 'tickets', 'createdAt');
    },
    entry: (row) => ({ kind: 'ticket', recordId: row.id, at: row.createdAt, event: 'opened', title: row.subject }),
  },
];

export const TIMELINE_GROUPS = [...new Set(TIMELINE_SOURCES.map(({ group }) => group))];
