import { sql } from 'kysely';
import { INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { AGEING_BANDS, dueDatesOf } from '#domain/figures.js';
import { total } from '#server/db/queries.js';
import { IS_UNPAID } from '../documents/read.js';
import { ranked } from './paging.js';

// What is owed now, and for a day in the past also what has been settled since.
function balancesOf(ctx, side, asOf) {
  const invoices = ctx.db
    .selectFrom('documents')
    .select(['documents.partyId', 'dueDate'])
    .where('type', '=', INVOICE_TYPE_OF_SIDE[side]);
  const open = invoices.select('balance').where(IS_UNPAID);
  if (!asOf) return open;
  const settledSince = invoices
    .innerJoin('ledgerEntries as entries', (join) =>
      join.onRef('entries.documentId', '=', 'documents.id').onRef('entries.workspaceId', '=', 'documents.workspaceId'),
    )
    .select(sql`paid + credited`.as('balance'))
    .where('entries.date', '>', asOf)
    .where('status', '<>', 'void');
  return open.where('issueDate', '<=', asOf).unionAll(settledSince.where('issueDate', '<=', asOf));
}

function owedIn(band, date) {
  const { dueFrom, dueTo } = dueDatesOf(band, date);
  const limits = [dueFrom && sql`"dueDate" >= ${dueFrom}`, dueTo && sql`"dueDate" <= ${dueTo}`].filter(Boolean);
  return sql`coalesce(sum(balance) filter (where ${sql.join(limits, sql` and `)}), 0)`.as(band.name);
}

// Each band and `total`, in all and for each of `rows`, which add partyId and name. Largest first.
export async function ageingOf(ctx, { side = 'sales', asOf, ...paging } = {}) {
  const date = asOf ?? ctx.today;
  const grouped = ctx.db
    .selectFromQuery(balancesOf(ctx, side, asOf), 'owed')
    .select(['partyId', total('balance').as('total'), ...AGEING_BANDS.map((band) => owedIn(band, date))])
    .groupBy('partyId')
    .having(sql`sum(balance) <> 0`);
  const sums = ['total', ...AGEING_BANDS.map(({ name }) => name)];
  return { date, ...(await ranked(ctx, grouped, { table: 'clients', key: 'partyId', by: 'total', sums }, paging)) };
}
