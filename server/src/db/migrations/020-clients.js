import { flag, integer, json, optionalInteger, optionalText, requiredText, text } from '../tables.js';

export async function up({ table, index }) {
  await table(
    'clients',
    {
      version: integer(1),
      name: requiredText(),
      sortName: requiredText(),
      kind: text('customer'),
      archived: flag(),
      company: text(),
      email: text(),
      phone: text(),
      address: text(),
      taxNumber: text(),
      language: optionalText(),
      paymentTerms: optionalInteger(),
      tags: json([]),
      contacts: json([]),
      revenue: integer(),
      balance: integer(),
      credit: integer(),
      payable: integer(),
      supplierCredit: integer(),
      // Empty until the first contact, as a list sorts by it.
      lastContactAt: text(),
      // The folded tags, each between two line breaks.
      tagKeys: text(),
      searchText: text(),
      notes: text(),
    },
    { checks: { never_negative: 'balance >= 0 and credit >= 0 and payable >= 0 and "supplierCredit" >= 0' } },
  );
  await index('clients', ['workspaceId', 'archived', 'sortName', 'id', 'searchText'], { name: 'by_name' });
  await index('clients', ['workspaceId', 'archived', 'balance', 'id']);
  await index('clients', ['workspaceId', 'archived', 'lastContactAt', 'id']);
  await index('clients', ['workspaceId', 'archived', 'sortName', 'id', 'tagKeys'], { where: `"tagKeys" <> ''` });
}
