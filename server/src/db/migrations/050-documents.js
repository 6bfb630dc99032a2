import {
  decimal,
  flag,
  integer,
  json,
  optionalDecimal,
  optionalInteger,
  optionalReference,
  optionalText,
  parent,
  reference,
  requiredText,
  text,
  user,
} from '../tables.js';

export async function up({ table, index }) {
  await table(
    'documentCounters',
    { type: requiredText(), prefix: requiredText(), lastSerial: integer() },
    { key: ['workspaceId', 'type'] },
  );

  await table(
    'documents',
    {
      version: integer(1),
      type: requiredText(),
      number: requiredText(),
      status: text('draft'),
      partyId: reference('clients'),
      partyName: requiredText(),
      issueDate: requiredText(),
      dueDate: requiredText(),
      subtotal: integer(),
      taxTotal: integer(),
      total: integer(),
      paidAmount: integer(),
      creditedAmount: integer(),
      balance: integer(),
      // True for an issued invoice with a balance. Its own column gives unpaid lists a small index.
      unpaid: flag(),
      paidOn: optionalText(),
      imported: flag(),
      // Spares every other invoice the search for checkouts to close.
      hasCheckout: flag(),
      sourceDocId: optionalReference('documents'),
      warehouseId: optionalReference('warehouses'),
      createdById: user(),
      sentAt: optionalText(),
      viewedAt: optionalText(),
      orderReference: text(),
      supplierNumber: text(),
      attachmentUrl: optionalText(),
      searchText: text(),
      notes: text(),
      privateNotes: text(),
      // A proposal's wording, and the share of its total that is billed when it is accepted.
      introduction: text(),
      terms: text(),
      depositPercent: optionalDecimal(),
      // A revision's sourceDocId is the proposal that it replaces, which is voided when the revision is sent.
      revision: integer(1),
      supersededById: optionalText(),
      // Who accepted or declined, when, and whether by link, portal or staff.
      answeredAt: optionalText(),
      answeredBy: text(),
      answeredVia: optionalText(),
      declineReason: text(),
      // The proposal that an invoice bills: as a deposit, or else as the final invoice.
      proposalId: optionalReference('documents'),
      isDeposit: flag(),
      // Signed into the shared link, so raising it ends every earlier link.
      shareVersion: integer(),
      shareRevoked: flag(),
      // Both parties as they stood when the document was issued.
      parties: json(),
    },
    {
      checks: {
        adds_up: 'total = subtotal + "taxTotal" and balance = total - "paidAmount" - "creditedAmount"',
        never_overpaid: 'balance >= 0 and "paidAmount" >= 0 and "creditedAmount" >= 0',
      },
    },
  );
  await index('documents', ['workspaceId', 'type', 'number'], { unique: true });
  await index('documents', ['workspaceId', 'issueDate', 'id']);
  await index('documents', ['workspaceId', 'type', 'issueDate', 'id']);
  await index('documents', ['workspaceId', 'status', 'issueDate', 'id', 'type']);
  await index('documents', ['workspaceId', 'dueDate', 'id'], { name: 'unpaid_of_any_type', where: 'unpaid' });
  await index('documents', ['partyId', 'workspaceId', 'issueDate', 'id']);
  await index('documents', ['sourceDocId', 'workspaceId'], { where: '"sourceDocId" is not null' });
  await index('documents', ['proposalId', 'workspaceId'], { where: '"proposalId" is not null' });
  await index('documents', ['workspaceId', 'type', 'dueDate', 'id', 'partyId', 'balance'], {
    name: 'unpaid',
    where: 'unpaid',
  });

  await table(
    'documentLines',
    {
      id: requiredText(),
      documentId: parent('documents'),
      position: integer(),
      itemId: optionalReference('items'),
      description: text(),
      qty: decimal(),
      unit: text(),
      unitPrice: integer(),
      discount: decimal(),
      taxRate: decimal(),
      amount: integer(),
      tax: integer(),
      optional: flag(),
      selected: flag(),
      sourceLineId: optionalText(),
    },
    { key: ['documentId', 'workspaceId', 'position'] },
  );
  await index('documentLines', ['itemId', 'workspaceId'], { where: '"itemId" is not null' });

  await table('documentEvents', {
    documentId: parent('documents'),
    documentType: requiredText(),
    partyId: reference('clients'),
    kind: requiredText(),
    at: requiredText(),
    userId: user(),
    amount: optionalInteger(),
    // The payment or other document that the event is about.
    relatedId: optionalText(),
    note: text(),
  });
  await index('documentEvents', ['documentId', 'workspaceId']);
  await index('documentEvents', ['partyId', 'workspaceId', 'at', 'id']);

  // `unpaid` and `payable` are today's balances of the invoices issued on that date.
  await table(
    'dailyTotals',
    {
      date: requiredText(),
      revenue: integer(),
      expenses: integer(),
      collected: integer(),
      unpaid: integer(),
      payable: integer(),
    },
    { key: ['workspaceId', 'date'] },
  );
}
