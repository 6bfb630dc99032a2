import { todayIn } from '#domain/dates.js';
import { demandOpenDay, entriesWhere } from '../books/index.js';

const earliest = async (query) => (await query.select((eb) => eb.fn.min('date').as('date')).executeTakeFirst()).date;

// An opening balance counts from the day on which its account was added, or from its first movement if that is earlier.
export async function demandOpeningInOpenPeriod(ctx, { id, createdAt }) {
  const transfers = ctx.db.selectFrom('bankTransfers').where((eb) => eb.or({ fromAccountId: id, toAccountId: id }));
  const days = [
    todayIn(ctx.workspace.timeZone, createdAt),
    await earliest(entriesWhere(ctx, { bankAccountId: id })),
    await earliest(transfers),
    await earliest(ctx.db.selectFrom('otherMoney').where('bankAccountId', '=', id)),
  ];
  await demandOpenDay(ctx, days.filter(Boolean).sort()[0], 'openingBalance');
}
