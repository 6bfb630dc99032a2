import { TZDate } from '@date-fns/tz';
import { formatDate } from '#domain/dates.js';
import { between, filtered } from '#server/db/queries.js';
import { alphabetical, ascending, tablePage } from '#server/db/sorting.js';
import { notify } from '../../notifications/index.js';
import { checkColleague, stillWorksIn } from '../colleagues.js';
import { outcomeOf } from './promiseOutcome.js';
import { promiseStatusOf } from './promises.js';

// Nobody's phone should ring at midnight for a follow-up.
const FIRST_HOUR = 8;
const isDaytime = ({ now, workspace }) => new TZDate(now, workspace.timeZone).getHours() >= FIRST_HOUR;

const followUps = (ctx) =>
  ctx.db
    .selectFrom('followUps')
    .innerJoin('clients', 'clients.id', 'followUps.clientId')
    .innerJoin('interactions', 'interactions.id', 'followUps.interactionId')
    .leftJoin('users', 'users.id', 'followUps.assigneeId')
    .selectAll('followUps')
    .select(['clients.name as clientName', 'interactions.note', 'users.displayName as assigneeName']);

const showFollowUp = (ctx, id) => followUps(ctx).where('followUps.id', '=', id).executeTakeFirst();

const followUpOf = (ctx, interaction, reason) =>
  filtered(ctx.db.selectFrom('followUps').selectAll(), { interactionId: interaction.id, reason }).executeTakeFirst();

async function tellAssignee(ctx, id, event) {
  const { assigneeId, clientId, clientName, note, dueDate } = await showFollowUp(ctx, id);
  await notify(ctx, {
    event,
    values: (language) => ({ client: { name: clientName }, followUp: { note, date: formatDate(dueDate, language) } }),
    link: `/clients/${clientId}`,
    area: event === 'promiseBroken' ? 'invoices' : 'crm',
    ...(assigneeId && { userIds: [assigneeId] }),
  });
}

// One that is due already needs no second notice on its day.
async function saveFollowUp(ctx, before, changes) {
  const isMoved = changes.dueDate && changes.dueDate !== before.dueDate;
  const values = isMoved ? { ...changes, announced: changes.dueDate <= ctx.today } : changes;
  const saved = await (before.id ? ctx.db.update('followUps', before, values) : ctx.db.create('followUps', values));
  const isHandedOver = saved.assigneeId && ![before.assigneeId, ctx.user.id].includes(saved.assigneeId);
  if (isHandedOver) await tellAssignee(ctx, saved.id, 'followUpAssigned');
  return saved;
}

// Sets, changes or drops the follow-up of a log entry. With nobody named, it is the caller's own.
export async function planFollowUp(ctx, interaction, { followUpDate, followUpAssigneeId }) {
  if (followUpDate === undefined && followUpAssigneeId === undefined) return;
  const before = (await followUpOf(ctx, interaction, 'planned')) ?? {};
  await checkColleague(ctx, { followUpAssigneeId }, 'followUpAssigneeId', { followUpAssigneeId: before.assigneeId });
  const dueDate = followUpDate === undefined ? before.dueDate : followUpDate;
  if (!dueDate) return before.id && ctx.db.remove('followUps', before.id);
  await saveFollowUp(ctx, before, {
    clientId: interaction.clientId,
    interactionId: interaction.id,
    assigneeId: followUpAssigneeId ?? before.assigneeId ?? ctx.user.id,
    dueDate,
    done: dueDate === before.dueDate && before.done,
  });
}

export const FOLLOW_UP_TABLE = {
  ids: ['followUps.id'],
  indexed: { dueDate: ascending('followUps.dueDate', 'followUps.id') },
  sorted: { clientName: 'clients.sortName', assigneeName: alphabetical('users.displayName') },
};

// `today` keeps the caller's own that are due or late, and those whose assignee has left.
export async function listFollowUps(ctx, { clientId, assigneeId, done = false, today, ...paging }) {
  let query = filtered(followUps(ctx), { 'followUps.clientId': clientId, assigneeId, done });
  if (!ctx.can('invoices')) query = query.where('reason', '=', 'planned');
  if (today) {
    query = between(query, 'dueDate', null, ctx.today).where((eb) =>
      eb.or([eb('assigneeId', '=', ctx.user.id), eb('assigneeId', 'is', null), eb('users.status', '<>', 'active')]),
    );
  }
  const order = { direction: done && !paging.sort ? 'desc' : 'asc', ...paging };
  const found = await tablePage(ctx, query.select(['promisedAt', 'promisedAmount']), order, FOLLOW_UP_TABLE);
  // So that nobody chases a client who has paid late.
  for (const it of found.items) {
    if (done || it.reason !== 'brokenPromise' || !it.promisedAt) continue;
    it.promiseStatus = (await outcomeOf(ctx, { ...it, id: it.interactionId })) === 'kept' ? 'paidLate' : 'broken';
  }
  return found;
}

export async function updateFollowUp(ctx, changes) {
  const before = await ctx.db.find('followUps', changes.id);
  // Anyone may tick off or put off their own.
  if (before.assigneeId !== ctx.user.id) ctx.demand('crm', 'edit');
  await checkColleague(ctx, changes, 'assigneeId', before);
  await saveFollowUp(ctx, before, changes);
  const followUp = await showFollowUp(ctx, before.id);
  ctx.audit('edit', 'followUp', followUp, { before, label: followUp.clientName });
  return followUp;
}

export async function announceFollowUp(ctx, { id }) {
  const followUp = await ctx.db.get('followUps', id);
  if (!followUp || followUp.done || followUp.announced || followUp.dueDate > ctx.today || !isDaytime(ctx)) return;
  const isBroken = followUp.reason === 'brokenPromise';
  const sees = (area) => stillWorksIn(ctx, followUp.assigneeId, area);
  // One that its assignee can no longer open becomes everyone's.
  const assigneeId = (await sees('crm')) && (!isBroken || (await sees('invoices'))) ? followUp.assigneeId : null;
  await ctx.db.updateTable('followUps').set({ announced: true, assigneeId }).where('id', '=', id).execute();
  await tellAssignee(ctx, id, isBroken ? 'promiseBroken' : 'followUpDue');
}

// A promise that was given a new date, or taken back, is no longer one that the client failed to keep.
export async function dropBrokenPromiseFollowUp(ctx, interaction) {
  const followUp = interaction.promiseStatus !== 'broken' && (await followUpOf(ctx, interaction, 'brokenPromise'));
  if (followUp) await ctx.db.remove('followUps', followUp.id);
}

// Once its date has passed, a promise is kept, lapsed or broken for good. A broken one returns to whoever took it.
export async function closePromise(ctx, { id }) {
  const before = await ctx.db.get('interactions', id);
  if (before?.promiseStatus !== 'open' || before.promisedDate >= ctx.today) return;
  const promise = await ctx.db.update('interactions', before, { promiseStatus: await promiseStatusOf(ctx, before) });
  const client = await ctx.db.find('clients', promise.clientId);
  ctx.audit('edit', 'interaction', promise, { before, label: client.name });
  if (promise.promiseStatus !== 'broken') return;

  const followUp = await ctx.db.create('followUps', {
    clientId: client.id,
    interactionId: id,
    reason: 'brokenPromise',
    assigneeId: promise.byUserId ?? client.ownerId,
    dueDate: ctx.today,
  });
  await announceFollowUp(ctx, followUp);
}
