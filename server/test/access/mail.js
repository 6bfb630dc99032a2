import { anyDocuments } from './documents.js';

const invoice = (it) => ({ id: it.invoice.id });
const client = (it) => ({ id: it.client.id });
const template = () => ({ id: 'invoiceSent-en' });
const wording = { subject: 'Your invoice', body: 'Thank you' };

// The tests of mail and of notifications try these with real ids, which need a mail server or a second user.
const unknown = () => ({ id: 'unknown' });

export const routes = {
  'GET /documents/:id/pdf': [anyDocuments('view'), invoice],
  'GET /documents/:id/email-draft': [anyDocuments('edit'), invoice],
  'POST /documents/:id/email': [anyDocuments('edit'), (it) => ({ ...invoice(it), to: ['a@example.com'], ...wording })],
  'GET /documents/:id/emails': [anyDocuments('view'), invoice],
  'POST /documents/:id/shared': [anyDocuments('edit'), invoice],
  'GET /reports/statement/email-draft': ['invoices:edit', (it) => ({ partyId: it.client.id, from: '2027-01-01' })],
  'POST /reports/statement/email': ['invoices:edit', (it) => ({ partyId: it.client.id, period: { to: '2027-01-31' } })],
  'POST /emails/:id/retry': ['staff', unknown],

  'GET /workspace/sample.pdf': ['settings:edit', () => ({ brandColor: '#1d4ed8', pdfLayout: 'letter' })],
  'GET /mailbox': ['settings:view'],
  // With no password, so that no changed host is ever looked up or called. The tests of the mailbox try its owner rule.
  'PUT /mailbox': [
    'settings:edit inPerson',
    () => ({ address: 'a@example.com', smtpHost: '127.0.0.1', smtpPort: 587 }),
  ],
  'DELETE /mailbox': ['settings:edit inPerson'],

  'PUT /mailbox/reading': ['settings:edit inPerson', () => ({ imapHost: '127.0.0.1', imapPort: 993, folder: 'Work' })],
  'DELETE /mailbox/reading': ['settings:edit inPerson'],
  'GET /documents/:id/mails': [anyDocuments('view'), invoice],
  'GET /inquiries/:id/mails': ['crm:view', (it) => ({ id: it.inquiry.id })],
  'GET /tickets/:id/mails': ['helpdesk:view', (it) => ({ id: it.ticket.id })],
  'GET /mails/:id': [`crm:view helpdesk:view ${anyDocuments('view')}`, unknown],
  'DELETE /mails/:id': [`crm:delete helpdesk:delete ${anyDocuments('delete')}`, unknown],
  'GET /reminder-settings': ['settings:view invoices:view'],
  'PATCH /reminder-settings': [
    'settings:edit',
    () => ({
      enabled: false,
      steps: [-3, 7],
      stepOptions: [{ days: 7, tone: 'firm', feeAmount: 500, feePercent: 1, interestRate: 9 }],
    }),
  ],
  'PUT /documents/:id/instalments': ['invoices:edit', (it) => ({ ...invoice(it), instalments: [] })],
  'GET /documents/:id/reminders': ['invoices:view', invoice],
  'PATCH /documents/:id/reminders': ['invoices:edit', (it) => ({ ...invoice(it), paused: true })],
  'POST /documents/:id/reminders': ['invoices:edit', invoice],
  'GET /clients/:id/reminders': ['invoices:view', client],
  'PATCH /clients/:id/reminders': ['invoices:edit', (it) => ({ ...client(it), paused: true })],
  'POST /clients/:id/reminders': ['invoices:edit', client],

  'GET /templates': ['templates:view', () => ({ language: 'en', q: 'invoice' })],
  'POST /templates': ['templates:create', () => ({ kind: 'email', event: 'invoiceSent', language: 'de', ...wording })],
  'GET /templates/:id': ['templates:view', template],
  'PATCH /templates/:id': ['templates:edit', () => ({ ...template(), ...wording })],
  'DELETE /templates/:id': ['templates:delete', template],

  'GET /notifications': ['member inPerson'],
  'GET /notifications/unread': ['member inPerson'],
  'POST /notifications/read': ['member inPerson'],
  'POST /notifications/:id/read': ['member inPerson', unknown],
  'PUT /push-token': ['member inPerson', () => ({ token: 'ExponentPushToken[sample]' })],
  'DELETE /push-token': ['member inPerson'],
};
