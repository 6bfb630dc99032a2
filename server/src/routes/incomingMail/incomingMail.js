import { DOCUMENT_AREAS } from '#domain/documents.js';
import { byId, listOf } from '#domain/schemas/fields.js';
import { readingSchema } from '#domain/schemas/mail.js';
import * as incomingMail from '#server/controllers/incomingMail/index.js';
import { inPerson, staff } from '#server/pipeline/access.js';
import { get, put, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';
import { MAILBOX, MAILBOX_TRIES } from '../notifications/mailbox.js';

const MAIL = {
  ...fields('string', 'id clientId inquiryId ticketId documentId area address name subject body quoted'),
  ...fields('boolean', 'isOutgoing isAutomatic opensInquiry isCut'),
  at: 'instant',
  files: [{ ...fields('string', 'name url'), size: 'integer' }],
  filesLeftOut: ['string'],
};

const MAIL_AREAS = ['crm', 'helpdesk', ...DOCUMENT_AREAS];

const mailsOn = (records, areas) =>
  get(`/${records}/:id/mails`, staff(areas, 'view'), incomingMail.listMails(records), {
    input: listOf().concat(byId),
    output: pageOf(MAIL),
  });

export default [
  put('/mailbox/reading', inPerson(staff('settings', 'edit')), incomingMail.startReading, {
    input: readingSchema,
    output: MAILBOX,
    transaction: false,
    limits: [MAILBOX_TRIES],
  }),
  remove('/mailbox/reading', inPerson(staff('settings', 'edit')), incomingMail.stopReading),
  mailsOn('documents', DOCUMENT_AREAS),
  mailsOn('inquiries', 'crm'),
  mailsOn('tickets', 'helpdesk'),
  get('/mails/:id', staff(MAIL_AREAS, 'view'), incomingMail.showMail, { input: byId, output: MAIL }),
  remove('/mails/:id', staff(MAIL_AREAS, 'delete'), incomingMail.deleteMail, { input: byId }),
];
