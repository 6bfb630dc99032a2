import { flag, integer, optionalReference, optionalText, reference, requiredText, text, user } from '../tables.js';

export async function up({ table, index }) {
  await table('bankAccounts', {
    version: integer(1),
    name: requiredText(),
    sortName: requiredText(),
    openingBalance: integer(),
    balance: integer(),
    archived: flag(),
  });
  await index('bankAccounts', ['workspaceId', 'archived', 'sortName', 'id']);

  await table(
    'bankTransfers',
    {
      fromAccountId: reference('bankAccounts'),
      toAccountId: reference('bankAccounts'),
      amount: integer(),
      date: requiredText(),
      note: text(),
      searchText: text(),
    },
    { checks: { moves_money: 'amount > 0 and "fromAccountId" <> "toAccountId"' } },
  );
  await index('bankTransfers', ['workspaceId', 'date', 'id']);
  await index('bankTransfers', ['fromAccountId', 'workspaceId', 'date', 'id']);
  await index('bankTransfers', ['toAccountId', 'workspaceId', 'date', 'id']);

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
      // Shared by the payments of one sum that was spread over several invoices.
      receiptId: optionalText(),
      testMode: flag(),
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
  // The usual payment, received by bank transfer, is in none of these and so costs nothing more to record.
  await index('payments', ['workspaceId', 'status', 'date', 'id'], { where: "status <> 'succeeded'" });
  await index('payments', ['workspaceId', 'side', 'date', 'id'], { where: "side <> 'sales'" });
  await index('payments', ['workspaceId', 'method', 'date', 'id'], { where: "method <> 'bank'" });
  await index('payments', ['receiptId', 'workspaceId'], { where: '"receiptId" is not null' });
  await index('payments', ['bankAccountId', 'workspaceId'], { where: '"bankAccountId" is not null' });

  // Money going back to whoever paid it: a refund, a creditRefund or a chargeback.
  await table(
    'refunds',
    {
      kind: requiredText(),
      side: requiredText(),
      partyId: reference('clients'),
      paymentId: optionalReference('payments'),
      amount: integer(),
      method: requiredText(),
      status: requiredText(),
      // How far the provider's reports have come, so that a late one is recognised.
      step: integer(),
      providerRef: optionalText(),
      requestKey: optionalText(),
      date: requiredText(),
      bankAccountId: optionalReference('bankAccounts'),
      note: text(),
    },
    { checks: { positive: 'amount > 0' } },
  );
  await index('refunds', ['paymentId', 'workspaceId', 'providerRef'], { unique: true });
  await index('refunds', ['partyId', 'workspaceId', 'id']);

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
      refundId: optionalReference('refunds'),
      returnId: optionalReference('documents'),
      reversesId: optionalReference('ledgerEntries'),
      bankAccountId: optionalReference('bankAccounts'),
      // Money that moved: received on the sales side, paid out on the purchases side.
      cash: integer(),
      // The changes to the invoice's paidAmount and creditedAmount, and to the party's credit.
      paid: integer(),
      credited: integer(),
      credit: integer(),
      // Cash that a provider took back when the client had no credit or payment left to set it against.
      unrecovered: integer(),
      note: text(),
      byUserId: user(),
    },
    { checks: { cash_is_placed: 'cash = 0 or cash = paid + credited + credit + unrecovered' } },
  );
  await index('ledgerEntries', ['partyId', 'workspaceId', 'date', 'id']);
  await index('ledgerEntries', ['documentId', 'workspaceId']);
  await index('ledgerEntries', ['paymentId', 'workspaceId']);
  await index('ledgerEntries', ['refundId', 'workspaceId'], { where: '"refundId" is not null' });
  await index('ledgerEntries', ['returnId', 'workspaceId'], { where: '"returnId" is not null' });
  await index('ledgerEntries', ['reversesId', 'workspaceId'], { unique: true, where: '"reversesId" is not null' });
  await index('ledgerEntries', ['bankAccountId', 'workspaceId', 'date', 'id'], {
    where: '"bankAccountId" is not null',
  });
}
