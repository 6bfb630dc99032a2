import { exists, page } from '#server/db/queries.js';
import { conflict } from '#server/errors.js';
import { stillWorksIn } from '../crm/index.js';
import { notify } from '../notifications/index.js';
import { attachUpload } from '../workspace/index.js';
import { changeTicket, tellPortal } from './change.js';
import { showTicket } from './read.js';
import { tellClient } from './tellClient.js';

export async function listReplies(ctx, { id, newestFirst, ...paging }) {
  await showTicket(ctx, { id });
  const replies = ctx.db
    .selectFrom('ticketReplies as replies')
    .leftJoin('users', 'users.id', 'replies.authorId')
    .leftJoin('uploads', 'uploads.id', 'replies.uploadId')
    .selectAll('replies')
    .select(['displayName as authorName', 'uploads.name as attachmentName', 'contentType as attachmentType'])
    .where('ticketId', '=', id);
  return page(replies, paging, ['replies.at', 'replies.id'], newestFirst ? 'desc' : 'asc');
}

// A file belongs to one reply, so that it can follow that ticket to another client or into the bin.
async function takeUpload(ctx, url, { clientId }) {
  const upload = await attachUpload(ctx, url, { area: 'helpdesk', clientId, field: 'attachmentUrl' });
  if (await exists(ctx.db.selectFrom('ticketReplies').where('uploadId', '=', upload.id))) {
    throw conflict('helpdesk:fileAttached', {}, 'attachmentUrl');
  }
  return upload;
}

export async function addReply(ctx, ticket, { body, attachmentUrl }) {
  const upload = attachmentUrl ? await takeUpload(ctx, attachmentUrl, ticket) : { id: null, name: null };
  const reply = await ctx.db.create('ticketReplies', {
    ticketId: ticket.id,
    authorId: ctx.user.id,
    fromClient: ctx.user.kind === 'client',
    at: ctx.now,
    uploadId: upload.id,
    attachmentUrl,
    body,
  });
  ctx.audit('create', 'ticketReply', reply, { label: ticket.subject });
  return {
    ...reply,
    authorName: ctx.user.displayName,
    attachmentName: upload.name,
    attachmentType: upload.contentType,
  };
}

async function tellStaff(ctx, { id, subject, assigneeId }, reply) {
  const values = {
    ticket: { subject },
    sender: { name: reply.authorName },
    reply: { body: reply.body || reply.attachmentName },
  };
  // With nobody at work on the ticket, a client's reply goes to the whole helpdesk.
  const userIds = (await stillWorksIn(ctx, assigneeId, 'helpdesk')) ? [assigneeId] : undefined;
  if (reply.fromClient || userIds) {
    await notify(ctx, { event: 'ticketReplied', values, link: `/tickets/${id}`, area: 'helpdesk', userIds });
  }
}

// A client's reply puts the ticket back among the open ones.
export async function replyToTicket(ctx, { id, ...message }) {
  const ticket = await showTicket(ctx, { id });
  const reply = await addReply(ctx, ticket, message);
  if (reply.fromClient && ticket.status !== 'open') await changeTicket(ctx, ticket, { status: 'open' });
  else await ctx.db.updateTable('tickets').set({ updatedAt: ctx.now }).where('id', '=', id).execute();
  await tellStaff(ctx, ticket, reply);
  await tellClient(ctx, 'ticketAnswered', ticket, reply);
  tellPortal(ctx, ticket);
  return reply;
}
