import { attachEInvoice } from '../controllers/eInvoices/index.js';
import * as invoicing from '../controllers/invoicing/index.js';
import * as payments from '../controllers/payments/index.js';
import { drainOutbox } from '../controllers/notifications/index.js';
import { inviteMailHooks } from '../controllers/workspace/index.js';
import { attachFile } from '../controllers/helpdesk/index.js';
import { expiryMailHooks } from '../controllers/proposals/index.js';
import { attachStatement } from '../controllers/reports/index.js';

// Each kind of attachment, as (ctx, attachment, mail) → { fileName, body }. They are made at sending, outside any transaction.
const ATTACHMENTS = {
  document: invoicing.attachDocument,
  eInvoice: attachEInvoice,
  receipt: payments.attachReceipt,
  statement: attachStatement,
  upload: attachFile,
};

// `check(ctx, about, mail)` runs just before sending, and answers changes to the mail, or null to drop it.
// `sent(ctx, about, mail)` runs in the transaction that marks it sent.
const EVENT_HOOKS = {
  staffInvite: inviteMailHooks,
  portalInvite: inviteMailHooks,
  invoiceSent: invoicing.documentMailHooks,
  proposalSent: invoicing.documentMailHooks,
  proposalConfirmed: invoicing.documentMailHooks,
  proposalConfirmedWithDeposit: invoicing.documentMailHooks,
  proposalExpiring: expiryMailHooks,
  documentSent: invoicing.documentMailHooks,
  paymentReceipt: payments.receiptMailHooks,
  reminderUpcoming: invoicing.reminderMailHooks,
  reminderOverdue: invoicing.reminderMailHooks,
  reminderFirm: invoicing.reminderMailHooks,
  reminderFinal: invoicing.reminderMailHooks,
};

const hooks = { attachments: ATTACHMENTS, events: EVENT_HOOKS };
const schedule = '*/15 * * * * *';

export default [
  { name: 'outbox', schedule, chore: (services) => drainOutbox(services, ['mail'], hooks) },
  { name: 'push', schedule, chore: (services) => drainOutbox(services, ['push', 'pushReceipt']) },
];
