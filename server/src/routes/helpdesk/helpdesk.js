import { byId, changesTo, choice, flag, id, listOf } from '#domain/schemas/fields.js';
import * as schemas from '#domain/schemas/helpdesk.js';
import * as helpdesk from '#server/controllers/helpdesk/index.js';
import { either, portal, staff } from '#server/pipeline/access.js';
import { create, get, patch, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';

const OWN_TICKET = { ...fields('string', 'id subject status clientId'), ...fields('instant', 'createdAt updatedAt') };
const TICKET = {
  ...OWN_TICKET,
  ...fields('string', 'priority clientName categoryId categoryName assigneeId assigneeName'),
  version: 'integer',
};
const REPLY = {
  at: 'instant',
  ...fields('string', 'id ticketId authorId authorName body attachmentUrl attachmentName attachmentType'),
  fromClient: 'boolean',
};
const CATEGORY = { ...fields('string', 'id name'), version: 'integer' };

const may = (action) => staff('helpdesk', action);
const client = portal('helpdesk');
const byStatus = listOf({ status: choice(schemas.TICKET_STATUSES), open: flag() });
const filters = byStatus.shape({
  priority: choice(schemas.PRIORITIES),
  categoryId: id(),
  clientId: id(),
  assigneeId: id(),
});
const thread = { input: listOf({ newestFirst: flag() }).concat(byId), output: pageOf(REPLY) };
const reply = { input: schemas.ticketReplySchema.concat(byId), output: REPLY };
const CLIENT_WRITES = { name: 'portalTickets', points: 200, seconds: 3600, by: ({ user }) => user.id };

export default [
  get('/tickets', may('view'), helpdesk.listTickets, {
    input: filters,
    output: pageOf(TICKET),
    table: helpdesk.TICKET_TABLE,
  }),
  create('/tickets', may('create'), helpdesk.createTicket, { input: schemas.newTicketSchema, output: TICKET }),
  get('/tickets/:id', may('view'), helpdesk.showTicket, { input: byId, output: TICKET }),
  patch('/tickets/:id', may('edit'), helpdesk.updateTicket, { input: changesTo(schemas.ticketSchema), output: TICKET }),
  remove('/tickets/:id', may('delete'), helpdesk.deleteTicket, { input: byId }),
  get('/tickets/:id/replies', may('view'), helpdesk.listReplies, thread),
  create('/tickets/:id/replies', either(['helpdesk', 'create'], ['helpdesk', 'edit']), helpdesk.replyToTicket, reply),

  get('/ticket-categories', may('view'), helpdesk.listCategories, {
    input: listOf(),
    output: pageOf(CATEGORY),
    table: helpdesk.CATEGORY_TABLE,
  }),
  create('/ticket-categories', may('create'), helpdesk.createCategory, {
    input: schemas.categorySchema,
    output: CATEGORY,
  }),
  get('/ticket-categories/:id', may('view'), helpdesk.showCategory, { input: byId, output: CATEGORY }),
  patch('/ticket-categories/:id', may('edit'), helpdesk.updateCategory, {
    input: changesTo(schemas.categorySchema),
    output: CATEGORY,
  }),
  remove('/ticket-categories/:id', may('delete'), helpdesk.deleteCategory, { input: byId }),

  get('/portal/tickets', client, helpdesk.listOwnTickets, {
    input: byStatus,
    output: pageOf(OWN_TICKET),
    table: helpdesk.OWN_TICKET_TABLE,
  }),
  create('/portal/tickets', client, helpdesk.openOwnTicket, {
    input: schemas.portalTicketSchema,
    output: OWN_TICKET,
    limits: [CLIENT_WRITES],
  }),
  get('/portal/tickets/:id', client, helpdesk.showTicket, { input: byId, output: OWN_TICKET }),
  get('/portal/tickets/:id/replies', client, helpdesk.listReplies, thread),
  create('/portal/tickets/:id/replies', client, helpdesk.replyToTicket, { ...reply, limits: [CLIENT_WRITES] }),
];
