// What other programs may be told of. Each begins with the kind of its record, and keeps its meaning once released.
export const PUBLIC_EVENTS = [
  'client.created',
  'client.merged',
  'inquiry.received',
  'invoice.issued',
  'invoice.paid',
  'invoice.voided',
  'payment.recorded',
  'payment.refunded',
  'payment.reversed',
  'proposal.issued',
  'proposal.accepted',
  'proposal.declined',
  'ticket.opened',
  'ticket.resolved',
];

// Between modules only. These are not recorded.
export const INTERNAL_EVENTS = [
  'cash.leftAccount',
  'client.creditUsed',
  'document.creditWanted',
  'document.dueDateChanged',
  'document.issued',
  'document.standingChanged',
  'workspace.taxesChosen',
];
