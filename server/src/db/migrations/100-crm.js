import {
  flag,
  integer,
  optionalInteger,
  optionalReference,
  optionalText,
  parent,
  reference,
  requiredText,
  text,
  user,
} from '../tables.js';

export async function up({ table, index }) {
  await index('clients', ['ownerId', 'workspaceId', 'archived', 'sortName', 'id'], { where: '"ownerId" is not null' });
  await index('documents', ['workspaceId', 'partyId', 'type', 'dueDate', 'id', 'balance', 'unpaid'], {
    name: 'unpaid_of_party',
    where: 'unpaid',
  });

  await table('clientFiles', { clientId: reference('clients'), uploadId: parent('uploads') });
  await index('clientFiles', ['clientId', 'workspaceId', 'id']);
  await index('clientFiles', ['uploadId', 'workspaceId'], { unique: true });

  await table('interactions', {
    version: integer(1),
    clientId: reference('clients'),
    type: requiredText(),
    at: requiredText(),
    byUserId: user(),
    // False for a note, and for what had not happened yet when it was written down.
    isContact: flag(),
    promisedDate: optionalText(),
    promisedAmount: optionalInteger(),
    promisedAt: optionalText(),
    // "open" until the promised date has passed, then "kept" or "broken".
    promiseStatus: optionalText(),
    searchText: text(),
    note: text(),
  });
  await index('interactions', ['clientId', 'workspaceId', 'at', 'id']);
  await index('interactions', ['clientId', 'workspaceId', 'promisedDate'], { where: `"promiseStatus" = 'open'` });

  await table('followUps', {
    version: integer(1),
    clientId: reference('clients'),
    interactionId: parent('interactions'),
    // "planned", or "brokenPromise".
    reason: text('planned'),
    assigneeId: user(),
    dueDate: requiredText(),
    done: flag(),
    announced: flag(),
  });
  await index('followUps', ['interactionId', 'workspaceId', 'reason'], { unique: true });
  await index('followUps', ['clientId', 'workspaceId', 'done', 'dueDate', 'id']);
  await index('followUps', ['workspaceId', 'done', 'dueDate', 'id']);
  await index('followUps', ['dueDate'], { where: 'not done and not announced' });

  await table('inquiries', {
    version: integer(1),
    clientId: optionalReference('clients'),
    subject: requiredText(),
    status: text('new'),
    // "won", "lost" or "spam".
    outcome: optionalText(),
    lostReason: text(),
    source: text('staff'),
    senderName: text(),
    senderCompany: text(),
    senderEmail: text(),
    senderPhone: text(),
    language: optionalText(),
    assigneeId: user(),
    byUserId: user(),
    firstReplyAt: optionalText(),
    // No foreign key, as a draft proposal may be deleted.
    proposalId: optionalText(),
    searchText: text(),
    body: text(),
  });
  await index('inquiries', ['workspaceId', 'createdAt', 'id']);
  await index('inquiries', ['workspaceId', 'status', 'createdAt', 'id']);
  await index('inquiries', ['workspaceId', 'outcome', 'createdAt', 'id'], { where: 'outcome is not null' });
  await index('inquiries', ['clientId', 'workspaceId', 'createdAt', 'id']);
  await index('inquiries', ['proposalId', 'workspaceId'], { where: '"proposalId" is not null' });

  await table('inquiryReplies', {
    inquiryId: parent('inquiries'),
    byUserId: user(),
    // True for a record of an answer given some other way, which the sender never sees.
    isNote: flag(),
    sentTo: text(),
    searchText: text(),
    body: text(),
  });
  await index('inquiryReplies', ['inquiryId', 'workspaceId', 'createdAt', 'id']);

  await table(
    'inquiryForms',
    { enabled: flag(), token: requiredText(), introduction: text() },
    { key: ['workspaceId'] },
  );
  await index('inquiryForms', ['token'], { unique: true });
}
