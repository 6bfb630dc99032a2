import { sql } from 'kysely';
import { AGEING_BANDS, dueDatesOf } from '#domain/figures.js';
import { total } from '#server/db/queries.js';
import { byInstalment } from './byInstalment.js';
import { owedOn } from './owedOn.js';
import { ranked } from './paging.js';

function owedIn(band, date) {
  const { dueFrom, dueTo } = dueDatesOf(band, date);
  const limits = [dueFrom && sql`"dueDate" >= ${dueFrom}`, dueTo && sql`"dueDate" <= ${dueTo}`].filter(Boolean);
  return sql`coalesce(sum(balance) filter (where ${sql.join(limits, sql` and `)}), 0)`.as(band.name);
}

// Each band, their `total`, unused `credit` and `net`, in all and for each of `rows`, which add partyId and name.
// `net` is what the party's statement closes at on that day. Largest total first.
export async function ageingOf(ctx, { side = 'sales', asOf, ...paging } = {}) {
  const date = asOf ?? ctx.today;
  const grouped = ctx.db
    .selectFromQuery(await byInstalment(ctx, owedOn(ctx, side, date)), 'owed')
    .select(['partyId', total('balance').as('total'), ...AGEING_BANDS.map((band) => owedIn(band, date))])
    .select([total('credit').as('credit'), sql`sum(balance - credit)`.as('net')])
    .groupBy('partyId')
    .having(sql`sum(balance) <> 0 or sum(credit) <> 0`);
  const sums = ['total', 'credit', 'net', ...AGEING_BANDS.map(({ name }) => name)];
  return { date, ...(await ranked(ctx, grouped, { table: 'clients', key: 'partyId', by: 'total', sums }, paging)) };
}
