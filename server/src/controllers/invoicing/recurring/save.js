import { anchorOf, firstPeriodFrom, recurringStatusOf } from '#domain/recurrence.js';
import { exists } from '#server/db/queries.js';
import { conflict, invalid, notFound } from '#server/errors.js';
import { findActive } from '../../workspace/index.js';
import { prepareLines, totalsOf } from '../documents/lines.js';
import { warehouseFor } from '../documents/stock.js';
import { recurringLinesOf, showRecurring } from './read.js';

const TYPE = 'salesInvoice';

function timingOf(ctx, before, next) {
  const isMoved = next.nextDate !== before.nextDate;
  if (isMoved && next.nextDate < ctx.today) throw invalid({ nextDate: 'pastDate' });
  if (isMoved && next.endDate && next.endDate < next.nextDate) throw invalid({ endDate: 'beforeNextDate' });
  const anchorDate = anchorOf(next);
  // Periods that went by while it was paused or ended are not billed afterwards.
  const restarts = before.status !== 'active' && recurringStatusOf(next) === 'active';
  const nextDate = restarts ? firstPeriodFrom({ ...next, anchorDate }, ctx.today) : next.nextDate;
  return { anchorDate, nextDate, status: recurringStatusOf({ ...next, nextDate }) };
}

// Refuses now, to the person at the form, what would otherwise fail on the day.
async function checkedValues(ctx, before, fields, lines) {
  const next = { ...before, ...fields };
  if (next.mode === 'send') ctx.demand('invoices', 'edit');
  if (next.partyId !== before.partyId) await findActive(ctx, 'clients', next.partyId, 'partyId');
  if (next.warehouseId && next.warehouseId !== before.warehouseId) {
    await findActive(ctx, 'warehouses', next.warehouseId, 'warehouseId');
  }
  const timing = timingOf(ctx, before, next);
  if (next.mode === 'send' && timing.status === 'active') await warehouseFor(ctx, { ...next, type: TYPE }, lines);
  return { ...fields, ...timing, failure: null };
}

async function storeLines(ctx, recurringId, lines) {
  await ctx.db.deleteFrom('recurringLines').where('recurringId', '=', recurringId).execute();
  const rows = lines.map(({ itemId, description, qty, unit, unitPrice, discount, taxRate }, position) => ({
    ...{ recurringId, position },
    ...{ itemId, description, qty, unit, unitPrice, discount, taxRate },
  }));
  await ctx.db.insertMany('recurringLines', rows);
}

export async function finishSaving(ctx, action, schedule, before) {
  const shown = await showRecurring(ctx, schedule);
  ctx.audit(action, 'recurringInvoice', schedule, { before, label: shown.partyName });
  if (schedule.nextDate <= ctx.today) ctx.wake('billRecurring');
  return shown;
}

// The invoice that a schedule starts from counts as its first, so that it can start no second one.
async function adopt(ctx, schedule, documentId) {
  const invoice = await ctx.db.find('documents', documentId, 'documentId');
  if (invoice.type !== TYPE) throw notFound('documentId');
  if (await exists(ctx.db.selectFrom('recurringRuns').where('documentId', '=', documentId))) {
    throw conflict('documents:recurring.alreadyRecurring', { number: invoice.number });
  }
  if (invoice.partyId !== schedule.partyId) return;
  await ctx.db.insertInto('recurringRuns', { recurringId: schedule.id, date: invoice.issueDate, documentId }).execute();
}

export async function createRecurring(ctx, { lines: typed, documentId, ...fields }) {
  const lines = await prepareLines(ctx, TYPE, typed);
  const schedule = await ctx.db.create('recurringInvoices', {
    notes: ctx.workspace.defaultNotes,
    ...(await checkedValues(ctx, {}, fields, lines)),
    total: totalsOf(lines).total,
    createdById: ctx.user.id,
  });
  await storeLines(ctx, schedule.id, lines);
  if (documentId) await adopt(ctx, schedule, documentId);
  return finishSaving(ctx, 'create', schedule);
}

export async function updateRecurring(ctx, { id, lines: typed, ...fields }) {
  const before = await ctx.db.find('recurringInvoices', id);
  const lines = typed ? await prepareLines(ctx, TYPE, typed) : await recurringLinesOf(ctx, id);
  const schedule = await ctx.db.update('recurringInvoices', before, {
    ...(await checkedValues(ctx, before, fields, lines)),
    total: typed ? totalsOf(lines).total : before.total,
  });
  if (typed) await storeLines(ctx, id, lines);
  return finishSaving(ctx, 'edit', schedule, before);
}

// The invoices that it made stay.
export async function deleteRecurring(ctx, input) {
  const schedule = await showRecurring(ctx, input);
  await ctx.db.remove('recurringInvoices', schedule.id);
  ctx.audit('delete', 'recurringInvoice', schedule, { label: schedule.partyName });
}
