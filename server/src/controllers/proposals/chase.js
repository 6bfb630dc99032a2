import { sql } from 'kysely';
import { addDays, todayIn } from '#domain/dates.js';
import { chaseDaysOf, whyClosed } from '#domain/proposals.js';
import { finishFollowUpOf, noteToFollowUp } from '../crm/index.js';
import {
  formatsIn,
  isMailingHour,
  mailDocument,
  recordDelivery,
  showReminderSettings,
  upsert,
} from '../invoicing/index.js';
import { draftRevisionOf } from './revise.js';

// Open proposals that have not had both their follow-up and their reminder. Some time zones are a day behind UTC.
const unanswered = (db, now) =>
  db
    .selectFrom('documents')
    .innerJoin('workspaces', 'workspaces.id', 'documents.workspaceId')
    .leftJoin('proposalChases', 'proposalChases.documentId', 'documents.id')
    .leftJoin('reminderSettings', 'reminderSettings.workspaceId', 'documents.workspaceId')
    .select(['documents.workspaceId', 'documents.id', 'sentAt', 'dueDate', 'deliveredAt', 'viewedAt'])
    .select(['timeZone', 'enabledModules', 'noteId', 'remindedAt', 'remindsOfProposals'])
    .where(sql`documents.type = 'proposal' and documents.status = 'sent' and "sentAt" is not null`)
    .where('dueDate', '>=', addDays(now.slice(0, 10), -1));

// A client who never got the proposal is not reminded of it.
function stepsDue(row, now) {
  const { timeZone, dueDate } = row;
  const today = todayIn(timeZone, now);
  const { followUpOn, remindOn } = chaseDaysOf({ sentOn: todayIn(timeZone, row.sentAt), dueDate });
  const hasCome = (day) => day <= today && today <= dueDate;
  const isWanted = row.remindsOfProposals && !row.remindedAt && (row.deliveredAt || row.viewedAt);
  return {
    followUp: !row.noteId && hasCome(followUpOn) && row.enabledModules.includes('crm'),
    reminder: isWanted && hasCome(remindOn) && isMailingHour(timeZone, now),
  };
}

export const proposalsToChase = async (db, now) =>
  (await unanswered(db, now).execute()).filter((row) => Object.values(stepsDue(row, now)).some(Boolean));

const isStillOffered = async (ctx, proposal) =>
  !whyClosed(proposal, ctx.today) && !(await draftRevisionOf(ctx, proposal));

// Each step is written down in its own transaction, so a restart or a second server finds nothing left to do.
export async function chaseProposal(ctx, { id }) {
  const row = await unanswered(ctx.db, ctx.now).where('documents.id', '=', id).executeTakeFirst();
  if (!row) return;
  const [due, proposal] = [stepsDue(row, ctx.now), await ctx.db.find('documents', id)];
  const client = await ctx.db.find('clients', proposal.partyId);
  if (client.archived || !(await isStillOffered(ctx, proposal))) return;
  const remember = (values) => upsert(ctx, 'proposalChases', { documentId: id }, values);
  if (due.followUp) {
    const { t, date } = formatsIn(ctx, ctx.workspace.defaultLanguage);
    // Without its number: staff who may not view proposals read the log too.
    const note = t('proposals:unanswered', { date: date(proposal.dueDate) });
    await remember({ noteId: await noteToFollowUp(ctx, client, { note, assigneeId: proposal.createdById }) });
  }
  if (due.reminder && (await mailDocument(ctx, proposal, { event: 'proposalExpiring', optional: true }))) {
    await remember({ remindedAt: ctx.now });
  }
}

// For a proposal that was answered, replaced or voided.
export async function endChase(ctx, { id }) {
  const [chase] = await ctx.db.rowsWith('proposalChases', { documentId: id });
  if (chase?.noteId) await finishFollowUpOf(ctx, chase.noteId);
}

// A mail can wait for hours, during which the client may answer.
async function check(ctx, { documentIds: [id] }) {
  const { remindsOfProposals } = await showReminderSettings(ctx);
  return remindsOfProposals && (await isStillOffered(ctx, await ctx.db.find('documents', id))) ? {} : null;
}

export const expiryMailHooks = { check, sent: recordDelivery('reminded') };
