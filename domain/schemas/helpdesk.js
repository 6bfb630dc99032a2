import { choice, id, longText, object, text, uploadUrl } from './fields.js';

export const PRIORITIES = ['low', 'normal', 'high', 'urgent'];
export const TICKET_STATUSES = ['open', 'pending', 'resolved', 'closed'];
export const OPEN_STATUSES = ['open', 'pending'];

// A ticket's place in the queue, highest first: those that still need work, and among them the most urgent.
export const rankOf = ({ status, priority }) =>
  PRIORITIES.indexOf(priority) + (OPEN_STATUSES.includes(status) ? PRIORITIES.length : 0);

export const ticketSchema = object({
  subject: text().required(),
  priority: choice(PRIORITIES),
  status: choice(TICKET_STATUSES),
  categoryId: id(),
  clientId: id(),
  assigneeId: id(),
});

const message = { body: longText(), attachmentUrl: uploadUrl() };

// The message becomes the first of the thread.
export const newTicketSchema = ticketSchema.shape(message);
export const portalTicketSchema = newTicketSchema.pick(['subject', 'body', 'attachmentUrl']);

export const ticketReplySchema = object({
  ...message,
  body: longText().test('required', 'required', (body, { parent }) => Boolean(body || parent.attachmentUrl)),
});

export const categorySchema = object({ name: text(80).required() });
