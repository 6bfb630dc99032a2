import { integer, optionalReference, optionalText, parent, requiredText, text, user } from '../tables.js';

export async function up({ table, index }) {
  await table('employees', {
    version: integer(1),
    userId: user(),
    name: requiredText(),
    jobTitle: text(),
    managerId: optionalReference('employees'),
    hireDate: optionalText(),
    phone: text(),
    sortName: requiredText(),
    searchText: text(),
  });
  await index('employees', ['workspaceId', 'sortName', 'id']);
  await index('employees', ['managerId', 'workspaceId', 'sortName', 'id']);
  await index('employees', ['userId', 'workspaceId'], { unique: true, where: '"userId" is not null' });

  await table(
    'shifts',
    { version: integer(1), employeeId: parent('employees'), start: requiredText(), end: requiredText(), note: text() },
    { checks: { ends_after_start: '"end" > "start"' } },
  );
  await index('shifts', ['workspaceId', 'start', 'id', 'end']);
  await index('shifts', ['employeeId', 'workspaceId', 'start', 'id']);
}
