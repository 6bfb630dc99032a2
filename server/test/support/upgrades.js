import { up as addCashBasis } from '#server/db/migrations/370-cash-basis.js';
import { schemaBuilder } from '#server/db/tables.js';

// Works the cash basis out from the ledger, as an upgrade does after its repairs.
export async function rebuildCashBasis(db, dialect) {
  for (const table of ['cashShares', 'dailyCashTotals']) await db.schema.dropTable(table).execute();
  await db.schema.dropIndex('bookedTaxes_eu').execute();
  await addCashBasis(schemaBuilder(db, dialect));
}
