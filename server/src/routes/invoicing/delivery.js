import { DOCUMENT_AREAS } from '#domain/documents.js';
import { LIMITS } from '#domain/limits.js';
import { byId, flag, idList } from '#domain/schemas/fields.js';
import { documentEmailSchema, reminderSettingsSchema } from '#domain/schemas/mail.js';
import * as invoicing from '#server/controllers/invoicing/index.js';
import { either, staff } from '#server/pipeline/access.js';
import { create, get, patch, post } from '#server/pipeline/declare.js';
import { fields, pageOf, RAW } from '#server/pipeline/shapes.js';
import { EMAIL, EMAIL_DRAFT } from '../notifications/shapes.js';
import { DOCUMENT } from './shapes.js';

const SETTINGS = { enabled: 'boolean', remindsOfProposals: 'boolean', steps: ['integer'], stepOptions: 'json' };
const REMINDERS = {
  paused: 'boolean',
  hold: 'string',
  nextOn: 'date',
  remindedAt: 'instant',
  to: ['string'],
  ...fields('integer', 'count amount'),
  amounts: [{ currency: 'string', amount: 'integer' }],
};

const documents = (action) => staff(DOCUMENT_AREAS, action);
const invoices = (action) => staff('invoices', action);
const standing = { input: byId, output: REMINDERS };
const pausing = { input: byId.shape({ paused: flag().required() }), output: REMINDERS };
const reminding = { input: byId, output: { ...EMAIL, documentIds: ['string'] } };

export default [
  get('/documents/:id/pdf', documents('view'), invoicing.showDocumentPdf, { input: byId, output: RAW }),
  get('/documents/:id/email-draft', documents('edit'), invoicing.draftDocumentEmail, {
    input: byId,
    output: EMAIL_DRAFT,
  }),
  create('/documents/:id/email', documents('edit'), invoicing.emailDocument, {
    input: byId.concat(documentEmailSchema),
    output: EMAIL,
  }),
  post('/documents/:id/shared', documents('edit'), invoicing.recordSharing, { input: byId, output: DOCUMENT }),
  get('/documents/:id/emails', documents('view'), invoicing.listDocumentEmails, {
    input: byId,
    output: pageOf(EMAIL),
  }),

  get('/reminder-settings', either(['settings', 'view'], ['invoices', 'view']), invoicing.showReminderSettings, {
    output: SETTINGS,
  }),
  patch('/reminder-settings', staff('settings', 'edit'), invoicing.updateReminderSettings, {
    input: reminderSettingsSchema,
    output: SETTINGS,
  }),
  get('/documents/:id/reminders', invoices('view'), invoicing.showInvoiceReminders, standing),
  patch('/documents/:id/reminders', invoices('edit'), invoicing.pauseInvoiceReminders, pausing),
  create('/documents/:id/reminders', invoices('edit'), invoicing.remindOfInvoice, reminding),
  get('/clients/:id/reminders', invoices('view'), invoicing.showClientReminders, standing),
  patch('/clients/:id/reminders', invoices('edit'), invoicing.pauseClientReminders, pausing),
  create('/clients/:id/reminders', invoices('edit'), invoicing.remindClientNow, {
    ...reminding,
    input: byId.shape({ documentIds: idList(LIMITS.pageSize) }),
  }),
];
