import { addSeconds } from '#domain/dates.js';
import { LIMITS } from '#domain/limits.js';
import { problemWithEnd } from '#domain/schemas/hr.js';
import { instantsOf } from '#domain/zonedDays.js';
import { exists, filtered, matching, page } from '#server/db/queries.js';
import { invalid } from '#server/errors.js';

const LONGEST_SECONDS = LIMITS.shiftDays * 24 * 3600;

// No shift is longer than the limit, so only a short stretch of the index can reach into the period.
const during = (query, { since, until }) =>
  query
    .$if(Boolean(since), (it) => it.where('end', '>', since).where('start', '>', addSeconds(since, -LONGEST_SECONDS)))
    .$if(Boolean(until), (it) => it.where('start', '<', until));

// Shifts of which any part falls on the dates `from` to `to`, in the workspace's zone.
const searchShifts = (ctx, { employeeId, from, to }) =>
  during(filtered(ctx.db.selectFrom('shifts'), { employeeId }), instantsOf(ctx.workspace.timeZone, { from, to }));

export function listShifts(ctx, input) {
  const named = searchShifts(ctx, input)
    .leftJoin('employees', 'employees.id', 'shifts.employeeId')
    .selectAll('shifts')
    .select('employees.name as employeeName');
  return page(matching(named, input.q, 'employees.searchText'), input, ['shifts.start', 'shifts.id']);
}

export async function showShift(ctx, { id }) {
  const shift = await ctx.db.find('shifts', id);
  return { ...shift, employeeName: (await ctx.db.find('employees', shift.employeeId)).name };
}

// Answers the employee's name.
async function checkShift(ctx, { id = '', employeeId, start, end }) {
  const { name } = await ctx.db.find('employees', employeeId, 'employeeId');
  const problem = problemWithEnd({ start, end });
  if (problem) throw invalid({ end: problem });
  const others = searchShifts(ctx, { employeeId }).where('id', '<>', id);
  if (await exists(during(others, { since: start, until: end }))) ctx.warn('hr:shiftOverlap', { name });
  return name;
}

export async function createShift(ctx, input) {
  const employeeName = await checkShift(ctx, input);
  const shift = await ctx.db.create('shifts', input);
  ctx.audit('create', 'shift', shift, { label: employeeName });
  return { ...shift, employeeName };
}

export async function updateShift(ctx, changes) {
  const before = await ctx.db.find('shifts', changes.id);
  const employeeName = await checkShift(ctx, { ...before, ...changes });
  const shift = await ctx.db.update('shifts', before, changes);
  ctx.audit('edit', 'shift', shift, { before, label: employeeName });
  return { ...shift, employeeName };
}

export async function deleteShift(ctx, { id }) {
  const shift = await showShift(ctx, { id });
  await ctx.db.remove('shifts', id);
  const changes = { start: [shift.start, null], end: [shift.end, null] };
  ctx.audit('delete', 'shift', shift, { label: shift.employeeName, changes });
}
