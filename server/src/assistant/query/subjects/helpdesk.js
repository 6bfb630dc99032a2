import { sql } from 'kysely';
import { OPEN_TICKET_STATUSES } from '#domain/figures.js';
import { rankOf } from '#domain/schemas/helpdesk.js';
import { dayOf } from './crm.js';
import { listWith } from './lists.js';
import { clientRefs, details, duration, instant, lookUp, state, statesOf } from './parts.js';

const statusName = (ctx, status) => ctx.t([`assistant:ticketStatus.${status}`, `assistant:state.${status}`]);

const FIRST_REPLY = sql`(select min(at) from "ticketReplies" as reply
  where reply."ticketId" = tickets.id and not "fromClient" and at > tickets."createdAt")`;

// The rank is in the index of statuses, and the priority is not.
const ofPriority = (priority) =>
  state(
    sql`rank in (${sql.join(['open', 'closed'].map((status) => rankOf({ status, priority })))}) and priority = ${priority}`,
    { family: 'priority' },
  );

export const tickets = {
  areas: ['helpdesk'],
  from: (ctx) => ctx.db.selectFrom('tickets'),
  measures: {
    hoursToReply: duration('hours', 'createdAt', FIRST_REPLY, { state: 'replied', cues: 'is.handled verb.reply' }),
    daysToResolve: duration('days', 'createdAt', 'resolvedAt', {
      state: 'finished',
      cues: 'is.resolved is.closed is.done verb.get',
    }),
  },
  unmeasured: true,
  dates: { received: instant('createdAt'), resolved: instant('resolvedAt') },
  states: {
    finished: state(sql`"resolvedAt" is not null`, { family: 'status' }),
    replied: state(sql`${FIRST_REPLY} is not null`),
    open: state(sql`status in (${sql.join(OPEN_TICKET_STATUSES)})`, { family: 'status' }),
    ...statesOf('status', ['pending'], { within: 'open' }),
    waitingOnUs: state(sql`status = 'open'`, { family: 'status', within: 'open' }),
    ...statesOf('status', ['resolved', 'closed']),
    ...Object.fromEntries(['urgent', 'high', 'normal', 'low'].map((it) => [it, ofPriority(it)])),
    assigned: state(sql`"assigneeId" is not null`),
    mine: state((ctx) => sql`"assigneeId" = ${ctx.user.id}`),
  },
  means: {
    '!handled': 'waitingOnUs',
    unpaid: 'open',
    active: 'open',
    '!resolved': 'open',
    lowStock: 'low',
    done: 'resolved',
  },
  refs: { ...clientRefs('clientId'), user: 'assigneeId', category: 'categoryId' },
  groups: {
    status: { column: 'status', label: statusName },
    priority: { column: 'priority', label: (ctx, priority) => ctx.t(`assistant:state.${priority}`) },
  },
  searchable: true,
  row: {
    columns: [
      ...['id', 'subject', 'status', 'priority', 'createdAt', 'clientId'],
      lookUp('clients', 'name', 'tickets.clientId').as('clientName'),
    ],
    present: (ctx, row) => ({
      type: 'ticket',
      id: row.id,
      party: row.clientId ? { id: row.clientId, name: row.clientName } : undefined,
      label: row.subject,
      detail: details(
        row.clientName,
        statusName(ctx, row.status),
        ctx.t(`assistant:state.${row.priority}`),
        dayOf(ctx, row.createdAt),
      ),
    }),
  },
  seeAll: listWith('/tickets', { all: {} }),
};
