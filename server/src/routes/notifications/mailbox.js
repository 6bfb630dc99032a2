import { mailboxSchema } from '#domain/schemas/mail.js';
import * as notifications from '#server/controllers/notifications/index.js';
import { inPerson, staff } from '#server/pipeline/access.js';
import { get, put, remove } from '#server/pipeline/declare.js';
import { fields } from '#server/pipeline/shapes.js';

export const MAILBOX = {
  ...fields('boolean', 'connected needsPassword serverSends makesInquiries'),
  ...fields('string', 'address username smtpHost imapHost folder readProblem'),
  ...fields('integer', 'smtpPort imapPort'),
  ...fields('instant', 'testedAt readAt'),
};

export const MAILBOX_TRIES = { name: 'mailboxTries', points: 20, seconds: 3600, by: ({ user }) => user.id };

// Only an owner changes it.
export default [
  get('/mailbox', staff('settings', 'view'), notifications.showMailbox, { output: MAILBOX }),
  put('/mailbox', inPerson(staff('settings', 'edit')), notifications.connectMailbox, {
    input: mailboxSchema,
    output: MAILBOX,
    transaction: false,
    limits: [MAILBOX_TRIES],
  }),
  remove('/mailbox', inPerson(staff('settings', 'edit')), notifications.disconnectMailbox),
];
