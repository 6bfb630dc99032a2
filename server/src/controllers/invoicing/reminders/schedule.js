import { addDays, todayIn } from '#domain/dates.js';
import { memoize } from '#domain/memoize.js';
import { canSendMail } from '../../notifications/index.js';
import { chargeLateFee } from './lateFees.js';
import { queueReminder } from './reminderMail.js';
import { showReminderSettings } from './settings.js';
import { standingOf, unpaidInvoices } from './standing.js';

// Nobody is dunned at night.
const [FIRST_HOUR, LAST_HOUR] = [9, 19];
const hourFormat = memoize(
  (timeZone) => new Intl.DateTimeFormat('en', { timeZone, hour: 'numeric', hourCycle: 'h23' }),
);

export function isMailingHour(timeZone, now) {
  const hour = Number(hourFormat(timeZone).format(new Date(now)));
  return hour >= FIRST_HOUR && hour <= LAST_HOUR;
}

export async function workspacesToRemind(db, now) {
  const rows = await db
    .selectFrom('reminderSettings')
    .innerJoin('workspaces', 'workspaces.id', 'reminderSettings.workspaceId')
    .select(['workspaceId', 'lastRunOn', 'timeZone'])
    .where('enabled', '=', true)
    .execute();
  return rows.filter(({ lastRunOn, timeZone }) => lastRunOn !== todayIn(timeZone, now) && isMailingHour(timeZone, now));
}

// One mail names every invoice whose step has come, and all else of this client's that is overdue.
async function remindClient(ctx, clientId) {
  const { client, invoices } = await standingOf(ctx, clientId);
  const reached = invoices.filter(({ step }) => step);
  if (reached.length === 0) return;
  const feeIds = [];
  for (const invoice of reached) feeIds.push(await chargeLateFee(ctx, client, invoice));
  const withFees = feeIds.some(Boolean) ? (await standingOf(ctx, clientId)).invoices : invoices;
  const named = withFees.filter(({ id, step, hold, isOverdue }) => step || feeIds.includes(id) || (isOverdue && !hold));
  const tones = Object.fromEntries(reached.map(({ id, step }) => [id, step.tone]));
  await queueReminder(ctx, client, named, { byHand: false, tones });
}

// Each client has a transaction of their own, in which a second server finds nothing left to do.
export async function sendDueReminders(ctx) {
  if (!canSendMail(ctx)) return;
  const { steps } = await showReminderSettings(ctx);
  const owing = await unpaidInvoices(ctx)
    .select('partyId')
    .distinct()
    .where('dueDate', '<=', addDays(ctx.today, -steps[0]))
    .execute();
  for (const { partyId } of owing) await ctx.transact((tx) => remindClient(tx, partyId));
  await ctx.transact((tx) => tx.db.updateTable('reminderSettings').set({ lastRunOn: ctx.today }).execute());
}
