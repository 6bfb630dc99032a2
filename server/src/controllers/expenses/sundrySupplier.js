import { sql } from 'kysely';
import { translator } from '#server/config/translate.js';
import { clientColumnsOf } from '../crm/index.js';

// Every document has a party, so expenses that name none share one. Being archived, it is in no list or picker.
export async function sundrySupplier(ctx) {
  const found = await ctx.db
    .selectFrom('clients')
    .selectAll()
    .where(sql`"isSundry"`)
    .executeTakeFirst();
  if (found) return found;
  const name = translator(ctx.workspace.defaultLanguage)('expenses:sundrySupplier');
  return ctx.db.create('clients', clientColumnsOf({ name, kind: 'supplier', archived: true, isSundry: true }));
}
