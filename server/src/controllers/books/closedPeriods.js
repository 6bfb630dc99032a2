import { formatDate } from '#domain/dates.js';
import { isClosable, isClosed } from '#domain/closedPeriods.js';
import { conflict } from '#server/errors.js';

// `wayOn` names the sentence that tells the user what to do instead.
export function refuseIfClosed(ctx, date, { wayOn = 'reopen', field, workspace = ctx.workspace } = {}) {
  if (!isClosed(workspace, date)) return;
  const params = { lockDate: formatDate(workspace.lockDate, ctx.language) };
  throw conflict(`periods:${wayOn}.periodLocked`, params, field);
}

// Whatever writes a dated figure calls this, so a booking that skipped postingDate is still refused.
// The lock is read in the transaction, as it may have moved while this call waited for its turn.
export async function demandOpenDay(ctx, date, field) {
  if (!isClosable(date, ctx.today)) return;
  refuseIfClosed(ctx, date, { field, workspace: await ctx.db.find('workspaces', ctx.workspace.id) });
}
