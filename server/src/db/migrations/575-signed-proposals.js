import { flag, integer, json, optionalText, parent, text } from '../tables.js';

export async function up({ table, index, addColumn }) {
  await table(
    'proposalSignatures',
    { documentId: parent('documents'), strokes: json([]) },
    { key: ['documentId', 'workspaceId'] },
  );
  await index('proposalSignatures', ['workspaceId']);

  await table(
    'proposalFiles',
    { documentId: parent('documents'), uploadId: parent('uploads'), position: integer() },
    { key: ['documentId', 'uploadId', 'workspaceId'] },
  );
  await index('proposalFiles', ['uploadId', 'workspaceId']);
  await index('proposalFiles', ['workspaceId']);

  // `noteId` is the log entry of the follow-up. It has no foreign key, so that deleting the entry brings no second one.
  await table(
    'proposalChases',
    { documentId: parent('documents'), noteId: optionalText(), remindedAt: optionalText() },
    { key: ['documentId', 'workspaceId'] },
  );
  await index('proposalChases', ['workspaceId']);
  await addColumn('reminderSettings', 'remindsOfProposals', flag());

  await addColumn('documentLines', 'packageName', text());
}
