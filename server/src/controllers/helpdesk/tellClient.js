import { isModuleOn } from '#domain/permissions.js';
import { exists } from '#server/db/queries.js';
import { notify, sendMail } from '../notifications/index.js';

const hasPortal = async (ctx, clientId) =>
  isModuleOn(ctx.workspace, 'portal') &&
  exists(ctx.db.selectFrom('users').where('clientId', '=', clientId).where('status', '=', 'active'));

const valuesOf = ({ subject }, reply) => ({
  ticket: { subject },
  ...(reply && { sender: { name: reply.authorName }, reply: { body: reply.body || reply.attachmentName } }),
});

async function mailReply(ctx, ticket, reply) {
  const client = await ctx.db.find('clients', ticket.clientId);
  const mail = await sendMail(ctx, {
    event: 'ticketReplyMail',
    to: client.email,
    language: client.language || undefined,
    values: { ...valuesOf(ticket, reply), client: { name: client.name } },
    attachments: reply.uploadId ? [{ kind: 'upload', id: reply.uploadId }] : [],
    recordId: ticket.id,
    link: `/tickets/${ticket.id}`,
    optional: true,
  });
  if (!mail) ctx.warn(client.email ? 'helpdesk:noMailServer' : 'helpdesk:noAddress', { name: client.name });
}

// What staff do on a client's ticket reaches them in the portal. Without the portal, what staff write is emailed.
export async function tellClient(ctx, event, ticket, reply) {
  const { id, clientId } = ticket;
  if (!clientId || ctx.user.kind === 'client') return;
  if (await hasPortal(ctx, clientId)) {
    await notify(ctx, { event, values: valuesOf(ticket, reply), link: `/my-tickets/${id}`, clientId });
  } else if (reply) await mailReply(ctx, ticket, reply);
}

export async function attachFile(ctx, { id }) {
  const upload = await ctx.db.find('uploads', id);
  return { fileName: upload.name, type: upload.contentType, body: await ctx.providers.files.read(upload) };
}
