import { sql } from 'kysely';
import { exists, total } from '#server/db/queries.js';
import { openOfInstalment } from '../invoicing/index.js';

const OPEN = openOfInstalment('owed', 'baseLater', 'baseAmount');

// Takes the rows of `owedOn`, and spreads what each split invoice owed over its instalments' own dates.
export async function byInstalment(ctx, owed) {
  if (!(await exists(ctx.db.selectFrom('instalments')))) return owed;
  const isSplit = sql`coalesce("documentId", '') in ${ctx.db.selectFrom('instalments').select('documentId')}`;
  const split = ctx.db
    .selectFromQuery(owed, 'rows')
    .select(['partyId', 'documentId', total('balance').as('owed')])
    .where(isSplit)
    .groupBy(['partyId', 'documentId']);
  const parts = ctx.db
    .selectFromQuery(split, 'split')
    .innerJoin('instalments', (join) =>
      join
        .onRef('instalments.documentId', '=', 'split.documentId')
        .on('instalments.workspaceId', '=', ctx.workspace.id),
    )
    .select(['partyId', 'dueDate', OPEN.as('balance'), sql`0`.as('credit')]);
  return ctx.db
    .selectFromQuery(owed, 'whole')
    .select(['partyId', 'dueDate', sql`case when ${isSplit} then 0 else balance end`.as('balance'), 'credit'])
    .unionAll(parts);
}
