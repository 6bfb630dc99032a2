import {
  integer,
  json,
  optionalInteger,
  optionalReference,
  optionalText,
  ownedBy,
  reference,
  requiredText,
  text,
  user,
} from '../tables.js';

export async function up({ globalTable, table, index, addColumn }) {
  await globalTable('users', {
    id: requiredText(),
    createdAt: requiredText(),
    version: integer(1),
    workspaceId: ownedBy('workspaces', { nullable: true }),
    email: requiredText(),
    passwordHash: requiredText(),
    displayName: requiredText(),
    language: requiredText(),
    kind: text('staff'),
    status: text('active'),
    roleId: optionalReference('roles'),
    clientId: optionalReference('clients'),
    firstStepsHiddenAt: optionalText(),
  });
  await index('users', ['email'], { unique: true });
  await index('users', ['workspaceId', 'kind', 'email']);
  await index('users', ['workspaceId', 'email']);
  await index('users', ['roleId', 'workspaceId']);
  await index('users', ['workspaceId', 'status', 'kind']);
  await index('users', ['clientId', 'workspaceId'], { where: '"clientId" is not null' });
  await addColumn('clients', 'ownerId', user());

  await globalTable('sessions', {
    id: requiredText(),
    userId: ownedBy('users'),
    generation: integer(),
    expiresAt: requiredText(),
  });
  await index('sessions', ['userId']);

  // The columns that rate-limiter-flexible expects.
  await globalTable(
    'rateLimits',
    { key: requiredText(), points: integer(), expire: optionalInteger() },
    { key: ['key'] },
  );

  await table('invites', {
    email: requiredText(),
    codeDigest: requiredText(),
    roleId: reference('roles', { nullable: true, onDelete: 'cascade' }),
    clientId: reference('clients', { nullable: true, onDelete: 'cascade' }),
    byUserId: user(),
    expiresAt: requiredText(),
  });
  await index('invites', ['codeDigest'], { unique: true });
  await index('invites', ['workspaceId', 'id']);
  await index('invites', ['roleId', 'workspaceId']);
  await index('invites', ['clientId', 'workspaceId'], { where: '"clientId" is not null' });

  await globalTable(
    'idempotencyKeys',
    { userId: ownedBy('users'), key: requiredText(), fingerprint: requiredText(), at: requiredText(), answer: json() },
    { key: ['userId', 'key'] },
  );
  await index('idempotencyKeys', ['at']);

  await table(
    'auditEntries',
    {
      id: requiredText(),
      at: requiredText(),
      userId: user(),
      // "user", or "system" and "visitor" for jobs, webhooks and shared links. It tells those from deleted accounts.
      actor: requiredText(),
      module: requiredText(),
      action: requiredText(),
      recordType: requiredText(),
      recordId: optionalText(),
      label: text(),
      changes: json(),
    },
    { key: ['workspaceId', 'at', 'id'] },
  );
  await index('auditEntries', ['userId', 'at', 'id']);
  await index('auditEntries', ['workspaceId', 'module', 'at', 'id']);

  await table('uploads', {
    userId: user(),
    name: requiredText(),
    contentType: requiredText(),
    size: integer(),
    // Who may download it besides the uploader: staff who view this area, and this client's portal users.
    area: optionalText(),
    clientId: optionalReference('clients'),
  });
  await index('uploads', ['clientId', 'workspaceId'], { where: '"clientId" is not null' });
}
