import {
  flag,
  integer,
  json,
  optionalInteger,
  optionalReference,
  optionalText,
  parent,
  reference,
  requiredText,
  text,
} from '../tables.js';

export async function up({ table, index }) {
  // One import. `count` is the lines that it added.
  await table('bankStatements', {
    bankAccountId: reference('bankAccounts'),
    fileName: text(),
    accountNumber: text(),
    count: integer(),
    firstDate: requiredText(),
    lastDate: requiredText(),
    closingDate: optionalText(),
    closingBalance: optionalInteger(),
  });
  await index('bankStatements', ['bankAccountId', 'workspaceId', 'id']);

  await table(
    'bankLines',
    {
      bankAccountId: reference('bankAccounts'),
      statementId: reference('bankStatements'),
      date: requiredText(),
      amount: integer(),
      text: text(),
      counterparty: text(),
      counterpartyAccount: text(),
      // The format that it came in, and its id there.
      source: requiredText(),
      bankId: text(),
      payerKey: text(),
      explained: flag(),
      explainedAt: optionalText(),
      partyId: optionalReference('clients'),
      // What was chosen, and in `made` what that booked.
      explanation: json(),
    },
    { checks: { moves_money: 'amount <> 0' } },
  );
  await index('bankLines', ['bankAccountId', 'workspaceId', 'date', 'id']);
  await index('bankLines', ['workspaceId', 'bankAccountId', 'date', 'id'], { name: 'waiting', where: 'not explained' });
  await index('bankLines', ['workspaceId', 'explainedAt', 'id'], { name: 'explained', where: 'explained' });
  await index('bankLines', ['statementId', 'workspaceId']);
  await index('bankLines', ['partyId', 'workspaceId'], { where: '"partyId" is not null' });

  // The ledger entries, transfers and other money that add up to a line. Each explains one line of an account.
  // An amount of 0 marks a payment that a payout brought over from another account.
  await table(
    'bankLineParts',
    {
      recordId: requiredText(),
      bankAccountId: reference('bankAccounts'),
      lineId: parent('bankLines'),
      amount: integer(),
    },
    { key: ['workspaceId', 'recordId', 'bankAccountId'] },
  );
  await index('bankLineParts', ['lineId', 'workspaceId']);
  await index('bankLineParts', ['bankAccountId', 'workspaceId']);

  // Invoices that an unexplained line surely pays, so that no reminder goes out for them.
  await table(
    'sureMatches',
    { documentId: parent('documents'), lineId: parent('bankLines') },
    { key: ['workspaceId', 'documentId', 'lineId'] },
  );
  await index('sureMatches', ['lineId', 'workspaceId']);
}
