import { typedPartOf, usualPricing } from '#domain/pricing/index.js';
import { anchorOf, firstPeriodFrom, recurringStatusOf } from '#domain/recurrence.js';
import { exists } from '#server/db/queries.js';
import { conflict, invalid, notFound } from '#server/errors.js';
import { findActive } from '../../workspace/index.js';
import { prepareLines } from '../documents/lines.js';
import { namingTax } from '../documents/lineTaxes.js';
import { warehouseFor } from '../documents/stock.js';
import { optionsAfter, priceToSave } from '../documents/totals.js';
import { priceSchedule, showRecurring } from './read.js';
import { exchangeTermsOf, rememberRate } from '../../books/index.js';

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
async function checkedValues(ctx, before, { exchangeRate: _rate, ...fields }, lines) {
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
  const rows = lines.map((line, position) => {
    const {
      optional: _optional,
      selected: _selected,
      packageName: _package,
      sourceLineId: _source,
      ...typed
    } = typedPartOf(line);
    return { ...typed, recurringId, position };
  });
  await ctx.db.insertMany('recurringLines', rows);
}

// Answers the priced lines, and the schedule's columns that go with them.
async function priced(ctx, before, fields, typed) {
  const { taxRounding, ...options } = optionsAfter(
    { ...usualPricing(ctx.workspace, { type: TYPE }), ...before },
    fields,
  );
  const party = await ctx.db.find('clients', fields.partyId ?? before.partyId, 'partyId');
  const prepared = typed
    ? await prepareLines(ctx, { type: TYPE, party }, typed)
    : (await priceSchedule(ctx, before)).lines;
  const { lines, totals } = priceToSave({ type: TYPE, taxRounding, ...options }, prepared);
  // It keeps no rate: each invoice takes the latest, which one that is typed here becomes.
  const terms = exchangeTermsOf(ctx, { ...fields, currency: fields.currency ?? before.currency ?? party.currency });
  if (fields.exchangeRate) await rememberRate(ctx, terms);
  return { lines, columns: { ...options, currency: terms.currency, total: totals.total } };
}

export async function repriceSchedulesWith(ctx, taxId) {
  const ids = namingTax(ctx, 'recurringLines', taxId).select('recurringId');
  for (const schedule of await ctx.db.selectFrom('recurringInvoices').selectAll().where('id', 'in', ids).execute()) {
    await ctx.db.update('recurringInvoices', schedule, { total: (await priceSchedule(ctx, schedule)).total });
  }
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
  const { lines, columns } = await priced(ctx, {}, fields, typed);
  const schedule = await ctx.db.create('recurringInvoices', {
    notes: ctx.workspace.defaultNotes,
    ...(await checkedValues(ctx, {}, fields, lines)),
    ...columns,
    createdById: ctx.user.id,
  });
  await storeLines(ctx, schedule.id, lines);
  if (documentId) await adopt(ctx, schedule, documentId);
  return finishSaving(ctx, 'create', schedule);
}

export async function updateRecurring(ctx, { id, lines: typed, ...fields }) {
  const before = await ctx.db.find('recurringInvoices', id);
  const { lines, columns } = await priced(ctx, before, fields, typed);
  const schedule = await ctx.db.update('recurringInvoices', before, {
    ...(await checkedValues(ctx, before, fields, lines)),
    ...columns,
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
