import { firstPeriodFrom, missedPeriods, recurringStatusOf } from '#domain/recurrence.js';
import { conflict } from '#server/errors.js';
import { finishSaving } from './save.js';

// A person's answer to a long catch-up: bill every period that was missed, or go on from the next one.
export async function catchUpRecurring(ctx, { id, version, skip }) {
  const before = await ctx.db.find('recurringInvoices', id);
  if (missedPeriods(before, ctx.today) === 0) throw conflict('documents:recurring.nothingMissed');
  const nextDate = skip ? firstPeriodFrom(before, ctx.today) : before.nextDate;
  const schedule = await ctx.db.update('recurringInvoices', before, {
    version,
    nextDate,
    catchUpTo: skip ? null : ctx.today,
    status: recurringStatusOf({ ...before, nextDate }),
    failure: null,
  });
  return finishSaving(ctx, 'edit', schedule, before);
}
