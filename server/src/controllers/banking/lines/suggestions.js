import { forRows, inTurns } from '#server/formats/slices.js';
import { waitingLines } from './books.js';
import { currentRun } from './keptRuns.js';

// Whether the caller's role may book a suggestion. The bookings check for themselves too.
export function bookableBy(ctx, { kind, area, fee }) {
  const mayExpense = ctx.can('purchases', 'create') && ctx.can('purchases', 'edit');
  const action = { returned: 'delete', transfer: 'create', other: 'create' }[kind] ?? 'edit';
  return ctx.can('banking', 'edit') && ctx.can(area, action) && (mayExpense || !(fee || kind === 'expense'));
}

// The suggestions for each unexplained line of an account, by the line's id, oldest first.
export const suggestionsFor = async (ctx, accountId) => (await currentRun(ctx, accountId)).suggestions;

// Writes down which invoices a waiting line surely pays. Reminders read that.
export async function noteSureMatches(ctx) {
  const matches = [];
  for (const { bankAccountId } of await waitingLines(ctx).select('bankAccountId').distinct().execute()) {
    for (const [lineId, [first]] of await suggestionsFor(ctx, bankAccountId)) {
      if (first?.sure && first.kind === 'invoices' && first.area === 'invoices')
        matches.push(...first.documentIds.map((documentId) => ({ documentId, lineId })));
    }
  }
  async function store(tx) {
    await tx.db.deleteFrom('sureMatches').execute();
    for await (const some of inTurns(matches)) {
      // A line may have been explained or removed meanwhile.
      const still = waitingLines(tx)
        .select('id')
        .where(
          'id',
          'in',
          some.map(({ lineId }) => lineId),
        );
      const waiting = new Set((await still.execute()).map(({ id }) => id));
      await tx.db.insertMany(
        'sureMatches',
        some.filter(({ lineId }) => waiting.has(lineId)),
      );
    }
  }
  await ctx.transact(store, forRows(matches.length));
}
