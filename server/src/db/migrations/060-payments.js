import { flag, integer, optionalReference, optionalText, reference, requiredText, text, user } from '../tables.js';

export async function up({ table, index }) {
  await table('bankAccounts', {
    version: integer(1),
    name: requiredText(),
    openingBalance: integer(),
    balance: integer(),
    archived: flag(),
  });

  await table(
    'payments',
    {
      side: requiredText(),
      partyId: reference('clients'),
      documentId: reference('documents'),
      amount: integer(),
      method: requiredText(),
      providerRef: optionalText(),
      status: requiredText(),
      at: requiredText(),
      date: requiredText(),
      bankAccountId: optionalReference('bankAccounts'),
      note: text(),
      reversedAt: optionalText(),
    },
    { checks: { positive: 'amount > 0' } },
  );
  await index('payments', ['documentId', 'workspaceId']);
  await index('payments', ['workspaceId', 'date', 'id']);
  await index('payments', ['partyId', 'workspaceId', 'date', 'id']);
  await index('payments', ['workspaceId', 'method', 'providerRef'], {
    unique: true,
    where: '"providerRef" is not null',
  });

  // Everything that settles an invoice or changes a party's credit. Rows are only ever added.
  await table(
    'ledgerEntries',
    {
      kind: requiredText(),
      side: requiredText(),
      date: requiredText(),
      partyId: reference('clients'),
      documentId: optionalReference('documents'),
      paymentId: optionalReference('payments'),
      returnId: optionalReference('documents'),
      reversesId: optionalReference('ledgerEntries'),
      bankAccountId: optionalReference('bankAccounts'),
      // Money that moved: received on the sales side, paid out on the purchases side.
      cash: integer(),
      // The changes to the invoice's paidAmount and creditedAmount, and to the party's credit.
      paid: integer(),
      credited: integer(),
      credit: integer(),
      note: text(),
      byUserId: user(),
    },
    { checks: { cash_is_placed: 'cash = 0 or cash = paid + credited + credit' } },
  );
  await index('ledgerEntries', ['partyId', 'workspaceId', 'date', 'id']);
  await index('ledgerEntries', ['documentId', 'workspaceId']);
  await index('ledgerEntries', ['paymentId', 'workspaceId']);
  await index('ledgerEntries', ['returnId', 'workspaceId'], { where: '"returnId" is not null' });
  await index('ledgerEntries', ['reversesId', 'workspaceId'], { unique: true, where: '"reversesId" is not null' });
  await index('ledgerEntries', ['bankAccountId', 'workspaceId', 'date', 'id'], {
    where: '"bankAccountId" is not null',
  });
}
