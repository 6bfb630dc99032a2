import {
  decimal,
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
  user,
} from '../tables.js';

export async function up({ table, index }) {
  await table('taxRates', { version: integer(1), name: requiredText(), rate: decimal(), isDefault: flag() });
  await index('taxRates', ['workspaceId', 'name', 'id']);

  await table(
    'stockTransfers',
    {
      itemId: reference('items'),
      fromId: reference('warehouses'),
      toId: reference('warehouses'),
      qty: integer(),
      status: text('done'),
      byUserId: user(),
      at: requiredText(),
    },
    { checks: { moves_something: 'qty > 0 and "fromId" <> "toId"' } },
  );
  await index('stockTransfers', ['workspaceId', 'id']);
  await index('stockTransfers', ['itemId', 'workspaceId', 'id']);
  await index('stockTransfers', ['fromId', 'workspaceId']);
  await index('stockTransfers', ['toId', 'workspaceId']);

  await table('recurringInvoices', {
    version: integer(1),
    partyId: reference('clients'),
    frequency: requiredText(),
    mode: text('draft'),
    // The date whose day of the month every later period keeps.
    anchorDate: requiredText(),
    nextDate: requiredText(),
    endDate: optionalText(),
    paused: flag(),
    status: requiredText(),
    paymentTerms: optionalInteger(),
    warehouseId: optionalReference('warehouses'),
    orderReference: text(),
    notes: text(),
    total: integer(),
    // Why the next period could not be billed: the key of a translation, and its params.
    failure: json(),
    createdById: user(),
  });
  await index('recurringInvoices', ['workspaceId', 'nextDate', 'id']);
  await index('recurringInvoices', ['workspaceId', 'status', 'nextDate', 'id']);
  await index('recurringInvoices', ['status', 'nextDate']);
  await index('recurringInvoices', ['partyId', 'workspaceId']);

  await table(
    'recurringLines',
    {
      recurringId: parent('recurringInvoices'),
      position: integer(),
      itemId: optionalReference('items'),
      description: text(),
      qty: decimal(),
      unit: text(),
      unitPrice: integer(),
      discount: decimal(),
      taxRate: decimal(),
    },
    { key: ['recurringId', 'workspaceId', 'position'] },
  );
  await index('recurringLines', ['itemId', 'workspaceId']);

  // One row for each period that was billed. Its key makes a second invoice for that date impossible.
  await table(
    'recurringRuns',
    { recurringId: parent('recurringInvoices'), date: requiredText(), documentId: parent('documents') },
    { key: ['recurringId', 'workspaceId', 'date'] },
  );
  await index('recurringRuns', ['documentId', 'workspaceId']);
}
