import { flag, integer, json, optionalText, ownedBy, parent, requiredText, text, user } from '../tables.js';

export async function up({ globalTable, table, index }) {
  // Only wording that differs from the default. The id is the event and the language.
  await table('templates', { version: integer(1), subject: requiredText(), body: requiredText() });

  // A password reset belongs to no workspace.
  await globalTable('outbox', {
    id: requiredText(),
    workspaceId: ownedBy('workspaces', { nullable: true }),
    createdAt: requiredText(),
    userId: user(),
    channel: requiredText(),
    event: requiredText(),
    recordId: optionalText(),
    recipients: json([]),
    subject: text(),
    body: text(),
    details: json({}),
    // The day whose allowance this mail uses, and how much of it.
    day: optionalText(),
    weight: integer(),
    status: text('queued'),
    attempts: integer(),
    // The next attempt. Claiming a row moves it past the end of the attempt, which is the lease.
    dueAt: optionalText(),
    sentAt: optionalText(),
    problem: optionalText(),
    problemDetail: text(),
  });
  await index('outbox', ['dueAt'], { where: '"dueAt" is not null' });
  await index('outbox', ['workspaceId', 'day', 'weight']);
  await index('outbox', ['recordId', 'workspaceId', 'id']);
  await index('outbox', ['userId']);

  await table('notifications', {
    userId: ownedBy('users'),
    event: requiredText(),
    title: requiredText(),
    body: text(),
    link: optionalText(),
    area: optionalText(),
    readAt: optionalText(),
  });
  await index('notifications', ['userId', 'id']);
  await index('notifications', ['userId', 'area'], { name: 'unread', where: '"readAt" is null' });

  // A token ends with the session that registered it.
  await globalTable(
    'pushTokens',
    { token: requiredText(), workspaceId: ownedBy('workspaces'), sessionId: ownedBy('sessions') },
    { key: ['token'] },
  );
  await index('pushTokens', ['sessionId']);

  // Steps are days from the due date. `lastRunOn` is the workspace's own date.
  await table('reminderSettings', { enabled: flag(), steps: json([]), lastRunOn: text() }, { key: ['workspaceId'] });
  await table(
    'invoiceReminders',
    { documentId: parent('documents'), paused: flag(), remindedAt: optionalText() },
    { key: ['documentId', 'workspaceId'] },
  );
  await table('clientReminders', { clientId: parent('clients'), paused: flag() }, { key: ['clientId', 'workspaceId'] });
}
