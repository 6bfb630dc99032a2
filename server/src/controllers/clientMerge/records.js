import { areaOf, TYPE_NAMES } from '#domain/documents.js';

// What a merge's preview counts as `name`, and the `area` whose permission moving it needs.
// Rows that only ever accompany one of these, such as the ledger's, are left out.
export const CLIENT_RECORDS = [
  ...TYPE_NAMES.map((type) => ({
    table: 'documents',
    column: 'partyId',
    where: { type },
    name: type,
    area: areaOf({ type }),
  })),
  { table: 'payments', column: 'partyId', where: { side: 'sales' }, name: 'paymentsIn', area: 'invoices' },
  { table: 'payments', column: 'partyId', where: { side: 'purchases' }, name: 'paymentsOut', area: 'purchases' },
  { table: 'recurringInvoices', column: 'partyId', name: 'schedules', area: 'invoices' },
  { table: 'interactions', column: 'clientId', name: 'interactions', area: 'crm' },
  { table: 'receivedMails', column: 'clientId', name: 'mails', area: 'crm' },
  { table: 'followUps', column: 'clientId', name: 'followUps', area: 'crm' },
  { table: 'inquiries', column: 'clientId', name: 'inquiries', area: 'crm' },
  { table: 'clientFiles', column: 'clientId', name: 'files', area: 'crm' },
  { table: 'tickets', column: 'clientId', name: 'tickets', area: 'helpdesk' },
  { table: 'users', column: 'clientId', name: 'portalUsers', area: 'crm' },
  { table: 'invites', column: 'clientId', name: 'invites', area: 'crm' },
];
