const listed = (names) => names.trim().split(/\s+/);

// The test files that `npm test` repeats on PostgreSQL. With --all, as in CI, it repeats every file that uses a database.
export const ON_POSTGRES = [
  // Code that is written once for each database.
  ...listed('accountDeletion exports operations postgres search severalServers storage tables'),
  // Migrations.
  ...listed('documentRepairs moneyGoingBack people released taxReport uploadNames'),
  // Calls that race, and locks.
  ...listed('chat checkouts hr idempotency imports incomingMail inventory invoicing mail numbering paymentChaos'),
  ...listed('payments pipeline proposals recurring refunds settings writeTurns'),
  // Quick files that send many statements which those above do not.
  ...listed('assistantReadings clients desk events expenses firstSteps helpdesk notifications paymentList'),
  ...listed('profitAndCash receipts reports timeline'),
];
