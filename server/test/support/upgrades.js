import { up as addCashBasis } from '#server/db/migrations/370-cash-basis.js';
import { valueStoredRows } from '#server/db/migrations/530-currencies.js';
import { schemaBuilder } from '#server/db/tables.js';

// Works the cash basis out from the ledger, as an upgrade does after its repairs.
export async function rebuildCashBasis(db, dialect) {
  for (const table of ['cashShares', 'dailyCashTotals']) await db.schema.dropTable(table).execute();
  await db.schema.dropIndex('bookedTaxes_eu').execute();
  await addCashBasis(schemaBuilder(db, dialect));
}

// Runs `work` on the books as they were before other currencies, and then values their rows as that upgrade does.
export const beforeCurrencies = (work) => async (db) => {
  await db.schema.alterTable('ledgerEntries').dropConstraint('cash_is_placed').execute();
  await work(db);
  await valueStoredRows(db);
};

// Today's answer, cut down to the fields that the release gave.
export function asReleased(now, then) {
  if (Array.isArray(then) && Array.isArray(now)) return now.map((it, at) => asReleased(it, then[at]));
  if (!then || !now || typeof then !== 'object') return now;
  return Object.fromEntries(Object.keys(then).map((name) => [name, asReleased(now[name], then[name])]));
}
