import { OPEN_STATUSES } from '#domain/schemas/helpdesk.js';
import { exists } from '#server/db/queries.js';
import { conflict } from '#server/errors.js';
import { checkColleague } from '../crm/index.js';
import { notify } from '../notifications/index.js';
import { moveUploads, removeUploads } from '../workspace/index.js';
import { changeTicket, countChange, derivedColumnsOf, tellPortal } from './change.js';
import { showTicket } from './read.js';
import { addReply } from './replies.js';
import { tellClient } from './tellClient.js';

const isOpen = ({ status }) => OPEN_STATUSES.includes(status);
const repliesTo = (ctx, { id }) => ctx.db.selectFrom('ticketReplies').where('ticketId', '=', id);
const uploadIdsOf = (ctx, ticket) => repliesTo(ctx, ticket).select('uploadId').where('uploadId', 'is not', null);

async function checkLinks(ctx, input, before) {
  if (input.clientId) await ctx.db.find('clients', input.clientId, 'clientId');
  if (input.categoryId) await ctx.db.find('ticketCategories', input.categoryId, 'categoryId');
  await checkColleague(ctx, input, 'assigneeId', before, 'helpdesk');
}

function tellStaff(ctx, event, { id, subject, clientName }, audience) {
  const values = { ticket: { subject }, client: { name: clientName } };
  return notify(ctx, { event, values, link: `/tickets/${id}`, area: 'helpdesk', ...audience });
}

const tellAssignee = (ctx, ticket) => tellStaff(ctx, 'ticketAssigned', ticket, { userIds: [ticket.assigneeId] });

export async function createTicket(ctx, { body, attachmentUrl, ...input }) {
  await checkLinks(ctx, input);
  const values = { status: 'open', priority: 'normal', ...input };
  const ticket = await ctx.db.create('tickets', { ...values, ...(await derivedColumnsOf(ctx, values)) });
  await countChange(ctx, null, ticket);
  ctx.audit('create', 'ticket', ticket);
  await ctx.publish('ticket.opened', ticket);
  const first = body || attachmentUrl ? await addReply(ctx, ticket, { body, attachmentUrl }) : null;
  await tellClient(ctx, 'ticketOpenedFor', ticket, first);
  await tellAssignee(ctx, ticket);
  tellPortal(ctx, ticket);
  return showTicket(ctx, ticket);
}

export async function openOwnTicket(ctx, input) {
  const ticket = await createTicket(ctx, { ...input, clientId: ctx.user.clientId });
  await tellStaff(ctx, 'ticketOpened', ticket);
  return ticket;
}

// The thread and its files follow the ticket, so what one client wrote must never pass to another.
async function handOver(ctx, ticket, clientId) {
  if (await exists(repliesTo(ctx, ticket).where('fromClient', '=', true))) {
    throw conflict('helpdesk:clientFixed', {}, 'clientId');
  }
  await moveUploads(ctx, uploadIdsOf(ctx, ticket), clientId);
  tellPortal(ctx, ticket);
}

export async function updateTicket(ctx, changes) {
  const before = await ctx.db.find('tickets', changes.id);
  await checkLinks(ctx, changes, before);
  const ticket = await changeTicket(ctx, before, changes);
  if (ticket.clientId !== before.clientId) await handOver(ctx, before, ticket.clientId);
  const isResolved = isOpen(before) && !isOpen(ticket);
  if (isResolved) await ctx.publish('ticket.resolved', ticket);
  if (isResolved) await tellClient(ctx, 'ticketResolved', ticket);
  else if (ticket.clientId !== before.clientId) await tellClient(ctx, 'ticketOpenedFor', ticket);
  if (ticket.assigneeId !== before.assigneeId) await tellAssignee(ctx, ticket);
  tellPortal(ctx, ticket);
  return showTicket(ctx, ticket);
}

export async function deleteTicket(ctx, { id }) {
  const ticket = await ctx.db.find('tickets', id);
  const uploadIds = (await uploadIdsOf(ctx, ticket).execute()).map(({ uploadId }) => uploadId);
  await ctx.db.remove('tickets', id);
  await removeUploads(ctx, uploadIds);
  await countChange(ctx, ticket, null);
  ctx.audit('delete', 'ticket', ticket);
  tellPortal(ctx, ticket);
}
