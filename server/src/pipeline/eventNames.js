export { PUBLIC_EVENTS } from '#domain/publicEvents.js';

// Between modules only. These are not recorded.
export const INTERNAL_EVENTS = [
  'cash.leftAccount',
  'client.creditUsed',
  'document.corrected',
  'document.creditWanted',
  'document.dueDateChanged',
  'document.issued',
  'document.issuedWithCredit',
  'document.issueWanted',
  'document.standingChanged',
  'mail.bounced',
  'workspace.taxesChosen',
];
