import { flag, integer, json, optionalReference, optionalText, reference, requiredText, text } from '../tables.js';

const optionalParent = (target) => reference(target, { nullable: true, onDelete: 'cascade' });

export async function up({ table, index, addColumn }) {
  const reading = {
    // Null while the mailbox is not read.
    imapHost: optionalText(),
    imapPort: integer(),
    // Empty for the inbox and the sent mail.
    folder: text(),
    makesInquiries: flag(),
    readingSince: optionalText(),
    // By folder: { uidValidity, lastUid; notBefore, failing }.
    positions: json({}),
    // The next reading. Claiming it moves this past the reading's end, which is the lease.
    readDueAt: optionalText(),
    readAt: optionalText(),
    readProblem: optionalText(),
  };
  for (const [name, column] of Object.entries(reading)) await addColumn('mailboxes', name, column);

  // A mail on an inquiry or a ticket has no client of its own, so that it follows that record to another.
  await table('receivedMails', {
    clientId: optionalReference('clients'),
    inquiryId: optionalParent('inquiries'),
    ticketId: optionalParent('tickets'),
    documentId: optionalParent('documents'),
    area: requiredText(),
    messageId: text(),
    isOutgoing: flag(),
    isAutomatic: flag(),
    opensInquiry: flag(),
    // The other side: the sender, or whom the firm wrote to.
    address: requiredText(),
    name: text(),
    at: requiredText(),
    subject: text(),
    body: text(),
    quoted: text(),
    isCut: flag(),
    filesLeftOut: json([]),
    searchText: text(),
  });
  for (const column of ['clientId', 'inquiryId', 'ticketId', 'documentId']) {
    await index('receivedMails', [column, 'workspaceId', 'at', 'id'], { where: `"${column}" is not null` });
  }
  await index('receivedMails', ['workspaceId', 'messageId']);

  // Outlives the mail, so that one which was deleted does not come back.
  await table('countedMails', { digest: requiredText(), at: requiredText() }, { key: ['workspaceId', 'digest'] });

  // No foreign key: the files are stored before their mail, and swept up after it.
  await addColumn('uploads', 'mailId', optionalText());
  await index('uploads', ['mailId', 'workspaceId'], { where: '"mailId" is not null' });
}
