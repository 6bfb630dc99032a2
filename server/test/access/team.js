export async function seed(owner, { client }) {
  const manager = await owner.post('/employees', { name: 'Manager' });
  const employee = await owner.post('/employees', { name: 'Fitter' });
  const shift = await owner.post('/shifts', { employeeId: employee.id, ...HOURS });
  const category = await owner.post('/ticket-categories', { name: 'Repairs' });
  const ticket = await owner.post('/tickets', { subject: 'Leak', clientId: client.id });
  const channel = await owner.post('/channels', { name: 'General' });
  return { manager, employee, shift, category, ticket, channel };
}

const HOURS = { start: '2027-03-01T09:00:00Z', end: '2027-03-01T17:00:00Z' };
const idOf = (name, more) => (it) => ({ id: it[name].id, ...more });
const ticketLinks = (it) => ({ clientId: it.client.id, categoryId: it.category.id, assigneeId: it.user.id });
const reply = (it) => ({ id: it.ticket.id, body: 'On our way', attachmentUrl: it.upload.url });

export const routes = {
  'GET /employees': ['hr:view', (it) => ({ q: 'fit', managerId: it.manager.id })],
  'POST /employees': [
    'hr:create',
    (it) => ({ name: 'New', jobTitle: 'Clerk', hireDate: '2027-01-04', managerId: it.manager.id, userId: it.user.id }),
  ],
  'GET /employees/:id': ['hr:view', idOf('employee')],
  'PATCH /employees/:id': ['hr:edit', (it) => ({ id: it.employee.id, managerId: it.manager.id })],
  'DELETE /employees/:id': ['hr:delete', idOf('employee')],
  'GET /shifts': ['hr:view', (it) => ({ employeeId: it.employee.id, from: '2027-03-01', to: '2027-03-07' })],
  'POST /shifts': ['hr:create', (it) => ({ employeeId: it.employee.id, ...HOURS, note: 'Yard' })],
  'GET /shifts/:id': ['hr:view', idOf('shift')],
  'PATCH /shifts/:id': ['hr:edit', (it) => ({ id: it.shift.id, employeeId: it.manager.id, end: HOURS.end })],
  'DELETE /shifts/:id': ['hr:delete', idOf('shift')],

  'GET /tickets': ['helpdesk:view', (it) => ({ ...ticketLinks(it), priority: 'high', status: 'open' })],
  'POST /tickets': ['helpdesk:create', (it) => ({ ...ticketLinks(it), subject: 'Noise', body: 'At night' })],
  'GET /tickets/:id': ['helpdesk:view', idOf('ticket')],
  'PATCH /tickets/:id': ['helpdesk:edit', (it) => ({ id: it.ticket.id, ...ticketLinks(it), priority: 'urgent' })],
  'DELETE /tickets/:id': ['helpdesk:delete', idOf('ticket')],
  'GET /tickets/:id/replies': ['helpdesk:view', idOf('ticket')],
  'POST /tickets/:id/replies': ['helpdesk:create helpdesk:edit', reply],
  'GET /ticket-categories': ['helpdesk:view', () => ({ q: 'rep' })],
  'POST /ticket-categories': ['helpdesk:create', () => ({ name: 'Billing' })],
  'GET /ticket-categories/:id': ['helpdesk:view', idOf('category')],
  'PATCH /ticket-categories/:id': ['helpdesk:edit', idOf('category', { name: 'Mending' })],
  'DELETE /ticket-categories/:id': ['helpdesk:delete', idOf('category')],
  'GET /portal/tickets': ['portal', () => ({ status: 'open' })],
  'POST /portal/tickets': ['portal', () => ({ subject: 'Noise', body: 'At night' })],
  'GET /portal/tickets/:id': ['portal', idOf('ticket')],
  'GET /portal/tickets/:id/replies': ['portal', idOf('ticket')],
  'POST /portal/tickets/:id/replies': ['portal', reply],

  'GET /channels': ['chat:view', () => ({ q: 'gen' })],
  'POST /channels': ['chat:create', (it) => ({ name: 'Yard', memberIds: [it.user.id] })],
  'GET /channels/:id': ['chat:view', idOf('channel')],
  'PATCH /channels/:id': ['chat:edit', (it) => ({ id: it.channel.id, name: 'All', memberIds: [it.user.id] })],
  'DELETE /channels/:id': ['chat:delete', idOf('channel')],
  'POST /channels/:id/leave': ['chat:view', idOf('channel')],
  'GET /channels/:id/messages': ['chat:view', idOf('channel', { limit: 10 })],
  'POST /channels/:id/messages': ['chat:create', idOf('channel', { text: 'Hello' })],
  'POST /channels/:id/read': ['chat:view', idOf('channel', { seq: 1 })],
  'GET /unread-messages': ['chat:view'],
  'SOCKET message.send': ['chat:create', (it) => ({ channelId: it.channel.id, text: 'Hello', sendId: 'first' })],
  'SOCKET typing': ['chat:create', (it) => ({ channelId: it.channel.id })],
};
