import { flag, integer, json, optionalText, parent, requiredText, text } from '../tables.js';

export async function up({ db, table, index, addColumn }) {
  // [{ days; tone, feeAmount, feePercent, interestRate }]
  await addColumn('reminderSettings', 'stepOptions', json([]));
  // A firm that already reminds keeps its one wording for every step.
  for (const { workspaceId, steps } of await db.selectFrom('reminderSettings').selectAll().execute()) {
    const stepOptions = steps.filter((days) => days > 0).map((days) => ({ days, tone: 'friendly' }));
    await db.updateTable('reminderSettings').set({ stepOptions }).where('workspaceId', '=', workspaceId).execute();
  }

  // `instalment` is the due date of the instalment that was late, or blank.
  await table(
    'lateFees',
    {
      documentId: parent('documents'),
      instalment: text(),
      step: integer(),
      feeId: parent('documents'),
      interestTo: optionalText(),
    },
    { key: ['documentId', 'instalment', 'step', 'workspaceId'] },
  );
  await index('lateFees', ['feeId']);

  // `later` is the sum of the instalments after this one, so that what is open of it follows from the balance alone.
  await table(
    'instalments',
    { documentId: parent('documents'), dueDate: requiredText(), amount: integer(), later: integer(), isFirst: flag() },
    { key: ['documentId', 'dueDate', 'workspaceId'] },
  );
  await index('instalments', ['workspaceId']);
  await addColumn('documents', 'hasInstalments', flag());
}
