import { flag, integer, json, optionalText, requiredText, text } from '../tables.js';

export async function up({ db, globalTable, table, index }) {
  await globalTable('appSettings', {
    id: integer(),
    minVersion: text('1.0.0'),
    maintenance: flag(),
    maintenanceMessage: text(),
    storeUrl: text(),
  });
  await db.insertInto('appSettings').values({ id: 1 }).execute();

  await globalTable('workspaces', {
    id: requiredText(),
    createdAt: requiredText(),
    version: integer(1),
    name: requiredText(),
    currency: requiredText(),
    currencyFixed: flag(),
    defaultLanguage: requiredText(),
    timeZone: text('UTC'),
    enabledModules: json([]),
    legalName: text(),
    address: text(),
    email: text(),
    phone: text(),
    taxNumber: text(),
    logoUrl: optionalText(),
    paymentInstructions: text(),
    paymentTerms: integer(30),
    defaultNotes: text(),
    paperSize: text('A4'),
    closedAt: optionalText(),
  });

  await table('roles', { version: integer(1), name: requiredText(), permissions: json({}), isOwner: flag() });
  await index('roles', ['workspaceId', 'name', 'id']);
}
