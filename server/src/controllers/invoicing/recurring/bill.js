import { addDays, formatDate } from '#domain/dates.js';
import { formatMoney } from '#domain/money.js';
import { isModuleOn } from '#domain/permissions.js';
import { billedDays, missedPeriods, periodAfter, periodFiller, recurringStatusOf } from '#domain/recurrence.js';
import { nameOf } from '#domain/numbering.js';
import { translator } from '#server/config/translate.js';
import { exists } from '#server/db/queries.js';
import { conflict, Refusal } from '#server/errors.js';
import { notify } from '../../notifications/index.js';
import { insertDraft } from '../documents/drafts.js';
import { prepareLines } from '../documents/lines.js';
import { sendDocument } from '../documents/send.js';
import { mailDocument } from '../emailing/emailDocument.js';
import { postingDate } from '../../books/index.js';
import { pricingOfSchedule, recurringLinesOf } from './read.js';

// No time zone is more than a day ahead of UTC. The task then asks the workspace's own calendar.
export const schedulesDue = (db, now) =>
  db
    .selectFrom('recurringInvoices')
    .select(['workspaceId', 'id'])
    .where('status', '=', 'active')
    .where('nextDate', '<=', addDays(now.slice(0, 10), 1))
    .execute();

async function tellAuthorAndOwners(ctx, schedule, notification) {
  const owners = await ctx.db
    .selectFrom('users')
    .innerJoin('roles', 'roles.id', 'users.roleId')
    .select('users.id')
    .where('isOwner', '=', true)
    .execute();
  await notify(ctx, {
    ...notification,
    area: 'invoices',
    userIds: [schedule.createdById, ...owners.map(({ id }) => id)],
  });
}

function announce(ctx, schedule, event, invoice) {
  const { id, total, partyName } = invoice;
  const values = (language) => ({
    client: { name: partyName },
    invoice: {
      number: nameOf(invoice, translator(language)),
      total: formatMoney(total, invoice.currency, language),
    },
  });
  return tellAuthorAndOwners(ctx, schedule, { event, values, link: `/documents/${id}` });
}

async function makeInvoice(ctx, schedule) {
  const { id: recurringId, nextDate: date, paymentTerms, warehouseId, orderReference, notes, currency } = schedule;
  const party = await ctx.db.find('clients', schedule.partyId);
  if (party.archived) throw conflict('documents:recurring.clientArchived');
  const issueDate = postingDate(ctx, 'recurring', date);
  const dates = { issueDate, dueDate: paymentTerms === null ? undefined : addDays(issueDate, paymentTerms) };
  const fill = periodFiller(schedule, date, party.language ?? ctx.workspace.defaultLanguage);
  const typed = (await recurringLinesOf(ctx, recurringId)).map((line) => ({
    ...line,
    description: fill(line.description),
  }));
  const lines = await prepareLines(ctx, { type: 'salesInvoice', party }, typed);
  const draft = await insertDraft(
    ctx,
    party,
    {
      type: 'salesInvoice',
      ...dates,
      ...pricingOfSchedule(ctx, schedule),
      warehouseId,
      orderReference,
      ...(schedule.servicePeriod && billedDays(schedule, date)),
      deliveryAddress: schedule.deliveryAddress,
      currency,
      notes: fill(notes),
    },
    lines,
  );
  await ctx.db.insertInto('recurringRuns', { recurringId, date, documentId: draft.id }).execute();
  if (schedule.mode === 'draft') return announce(ctx, schedule, 'recurringDrafted', draft);

  const invoice = await sendDocument(ctx, { id: draft.id });
  if (!(await mailDocument(ctx, invoice, { optional: true })))
    await announce(ctx, schedule, 'recurringNotEmailed', invoice);
}

// Read inside the transaction, as another server may just have billed it.
async function findIfDue(ctx, id) {
  const schedule = await ctx.db.get('recurringInvoices', id);
  return schedule?.status === 'active' && schedule.nextDate <= ctx.today ? schedule : null;
}

// The invoice and the step to the next date commit together, so a period is never billed twice or skipped.
async function billOnePeriod(ctx, id) {
  const schedule = await findIfDue(ctx, id);
  if (!schedule) return false;
  if (missedPeriods(schedule, ctx.today)) throw conflict('documents:recurring.farBehind');
  const run = ctx.db.selectFrom('recurringRuns').where('recurringId', '=', id).where('date', '=', schedule.nextDate);
  if (!(await exists(run))) await makeInvoice(ctx, schedule);
  const nextDate = periodAfter(schedule, schedule.nextDate);
  await ctx.db.update('recurringInvoices', schedule, {
    nextDate,
    status: recurringStatusOf({ ...schedule, nextDate }),
    failure: null,
  });
  return true;
}

function failureOf(error) {
  if (!(error instanceof Refusal)) return { key: 'errors:internal' };
  const [problem] = error.status === 400 ? Object.values(error.problems) : [];
  return typeof problem === 'string' && !problem.includes(':')
    ? { key: `validation:${problem}` }
    : { key: error.key, params: error.params };
}

// The period stays due and is tried again on every run. People are told once for each reason.
async function recordFailure(ctx, id, failure) {
  const schedule = await findIfDue(ctx, id);
  if (!schedule || schedule.failure?.key === failure.key) return;
  await ctx.db.update('recurringInvoices', schedule, { failure });
  const { name } = await ctx.db.find('clients', schedule.partyId);
  const values = (language) => ({
    client: { name },
    schedule: {
      date: formatDate(schedule.nextDate, language),
      problem: translator(language)(failure.key, failure.params),
    },
  });
  await tellAuthorAndOwners(ctx, schedule, { event: 'recurringFailed', values, link: `/recurring/${id}` });
}

export async function billSchedule(ctx, { id }) {
  if (!isModuleOn(ctx.workspace, 'accounting')) return;
  try {
    while (await ctx.transact((tx) => billOnePeriod(tx, id)));
  } catch (error) {
    await ctx.transact((tx) => recordFailure(tx, id, failureOf(error)));
    if (!(error instanceof Refusal)) throw error;
  }
}
