import { todayIn } from '#domain/dates.js';
import { isClosable } from '#domain/closedPeriods.js';
import { forbidden, invalid } from '#server/errors.js';

export function checkLockDate(ctx, before, changes) {
  const { lockDate, timeZone } = { ...before, ...changes };
  const moves = lockDate !== before.lockDate;
  if (moves && !ctx.role.isOwner) throw forbidden('periods:ownerOnly');
  if (!lockDate || isClosable(lockDate, todayIn(timeZone, ctx.now))) return;
  throw invalid(moves ? { lockDate: 'periods:notOver' } : { timeZone: 'periods:zoneInClosedDay' });
}
