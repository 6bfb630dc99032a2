import { flag, integer, optionalReference, optionalText, parent, requiredText, text, user } from '../tables.js';

const QUEUE_ORDER = ['rank', 'updatedAt', 'id'];

export async function up({ table, index }) {
  await table('ticketCategories', { version: integer(1), name: requiredText(), sortName: requiredText() });
  await index('ticketCategories', ['workspaceId', 'sortName'], { unique: true });

  await table('tickets', {
    version: integer(1),
    clientId: optionalReference('clients'),
    subject: requiredText(),
    categoryId: optionalReference('ticketCategories'),
    priority: text('normal'),
    status: text('open'),
    assigneeId: user(),
    // Status and priority as one number, by `rankOf`. The queue lists the highest first.
    rank: integer(),
    updatedAt: requiredText(),
    searchText: text(),
  });
  await index('tickets', ['workspaceId', ...QUEUE_ORDER]);
  await index('tickets', ['workspaceId', 'status', ...QUEUE_ORDER]);
  await index('tickets', ['categoryId', 'workspaceId', ...QUEUE_ORDER]);
  await index('tickets', ['assigneeId', 'workspaceId', ...QUEUE_ORDER]);
  await index('tickets', ['clientId', 'workspaceId', 'createdAt', 'id']);
  await index('tickets', ['workspaceId', 'createdAt']);

  await table('ticketTotals', { status: requiredText(), count: integer() }, { key: ['workspaceId', 'status'] });

  await table('ticketReplies', {
    ticketId: parent('tickets'),
    authorId: user(),
    fromClient: flag(),
    at: requiredText(),
    attachmentUrl: optionalText(),
    uploadId: optionalReference('uploads'),
    body: text(),
  });
  await index('ticketReplies', ['ticketId', 'workspaceId', 'at', 'id']);
  await index('ticketReplies', ['uploadId', 'workspaceId'], { unique: true, where: '"uploadId" is not null' });
}
