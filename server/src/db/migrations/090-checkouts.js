import { flag, integer, optionalReference, optionalText, reference, requiredText, text } from '../tables.js';

export async function up({ table, index }) {
  await table('paymentConnections', {
    provider: requiredText(),
    sealedSecrets: requiredText(),
    testMode: flag(),
    hasWebhook: flag(),
    enabled: flag(true),
    bankAccountId: optionalReference('bankAccounts'),
  });
  await index('paymentConnections', ['workspaceId', 'provider'], { unique: true });

  // One visit to a provider's checkout, and then the payment that it led to.
  await table('checkouts', {
    provider: requiredText(),
    providerRef: requiredText(),
    documentId: reference('documents'),
    paymentId: optionalReference('payments'),
    amount: integer(),
    status: text('open'),
    // The invoice changed after the checkout was opened.
    outdated: flag(),
    testMode: flag(),
    returnUrl: requiredText(),
    changedAt: requiredText(),
    nextCheckAt: optionalText(),
  });
  await index('checkouts', ['workspaceId', 'provider', 'providerRef'], { unique: true });
  await index('checkouts', ['documentId', 'workspaceId']);
  await index('checkouts', ['paymentId', 'workspaceId']);
  await index('checkouts', ['nextCheckAt']);

  // A row stands until the problem is put right or dismissed.
  await table('moneyProblems', {
    kind: requiredText(),
    documentId: reference('documents'),
    paymentId: optionalReference('payments'),
    refundId: optionalReference('refunds'),
    amount: integer(),
    provider: optionalText(),
    // The provider's own reason.
    note: text(),
  });
  await index('moneyProblems', ['workspaceId', 'id']);
  await index('moneyProblems', ['documentId', 'workspaceId']);
  await index('moneyProblems', ['paymentId', 'workspaceId']);
  await index('moneyProblems', ['refundId', 'workspaceId']);
}
