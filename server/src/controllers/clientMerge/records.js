import { areaOf, TYPE_NAMES } from '#domain/documents.js';
import { carryReminderPause } from '../invoicing/index.js';

// Every column that points at a client. A test reads the schema and fails on one that is missing here.
//   name, area  what the preview counts it as, and the permission that moving it needs
//   where       narrows the count and the permission, not the move
//   move        (ctx, fromId, toId), for a table with one row a client, whose rows cannot just change hands
// Those with no name, such as the ledger, only ever accompany a record that has one.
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
  { table: 'clientReminders', column: 'clientId', move: carryReminderPause },
  { table: 'refunds', column: 'partyId' },
  { table: 'ledgerEntries', column: 'partyId' },
  { table: 'documentEvents', column: 'partyId' },
  { table: 'interactions', column: 'clientId', name: 'interactions', area: 'crm' },
  { table: 'followUps', column: 'clientId', name: 'followUps', area: 'crm' },
  { table: 'inquiries', column: 'clientId', name: 'inquiries', area: 'crm' },
  { table: 'clientFiles', column: 'clientId', name: 'files', area: 'crm' },
  { table: 'tickets', column: 'clientId', name: 'tickets', area: 'helpdesk' },
  { table: 'users', column: 'clientId', name: 'portalUsers', area: 'crm' },
  { table: 'invites', column: 'clientId', name: 'invites', area: 'crm' },
  { table: 'uploads', column: 'clientId' },
];
