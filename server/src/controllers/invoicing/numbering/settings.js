import { sql } from 'kysely';
import { addMonths } from '#domain/dates.js';
import { formatNumber, TYPE_NAMES } from '#domain/documents.js';
import { isNumberedAtIssue, isYearly, nextSerialUnder, prefixOn } from '#domain/numbering.js';
import { conflict } from '#server/errors.js';
import { usualNumbering, writeCounter } from './takeNumber.js';

function describe(ctx, { type, prefix, numberAtIssue, lastSerial = 0 }, thisYear) {
  const nextSerials = { running: lastSerial + 1, yearly: (thisYear?.lastSerial ?? 0) + 1 };
  const nextSerial = isYearly(prefix) ? nextSerials.yearly : nextSerials.running;
  const nextNumber = formatNumber(prefixOn(prefix, ctx.today), nextSerial);
  return {
    type,
    prefix,
    numberAtIssue: isNumberedAtIssue({ prefix, numberAtIssue }),
    nextSerial,
    nextSerials,
    nextNumber,
  };
}

export async function listNumbering(ctx) {
  const counters = await ctx.db.selectFrom('documentCounters').selectAll().execute();
  const yearly = await ctx.db
    .selectFrom('yearlyCounters')
    .selectAll()
    .where('year', '=', ctx.today.slice(0, 4))
    .execute();
  const items = TYPE_NAMES.map((type) => {
    const isOwn = (counter) => counter.type === type;
    return describe(ctx, counters.find(isOwn) ?? usualNumbering(type), yearly.find(isOwn));
  });
  return { items, nextCursor: null };
}

function demandOwnPrefix(ctx, others, prefix) {
  const printed = (it) => prefixOn(it, ctx.today).toUpperCase();
  if (others.some((other) => printed(other.prefix) === printed(prefix)))
    throw conflict('documents:prefixTaken', {}, 'prefix');
}

// "RE-2026-" often becomes "RE-{YYYY}-" in January, with December's invoices still to come.
async function continueLastYear(ctx, before, prefix) {
  const lastYear = addMonths(ctx.today, -12);
  if (!isYearly(prefix) || prefixOn(prefix, lastYear) !== before.prefix) return;
  const used = before.nextSerial - 1;
  const higher = (counter) => sql`case when ${counter} > ${used} then ${counter} else ${used} end`;
  await writeCounter(ctx, { type: before.type, prefix }, lastYear, used, higher);
}

// A counter only rises, whatever the prefix, so no number comes round twice.
export async function changeNumbering(ctx, { type, ...changes }) {
  const { items } = await listNumbering(ctx);
  const before = items.find((it) => it.type === type);
  const { prefix, numberAtIssue } = { ...before, ...changes };
  const least = nextSerialUnder(prefix, before, ctx.today);
  const { nextSerial = least } = changes;
  if (nextSerial < least) throw conflict('documents:counterOnlyRises', { least }, 'nextSerial');
  demandOwnPrefix(
    ctx,
    items.filter((it) => it !== before),
    prefix,
  );

  await ctx.db
    .insertInto('documentCounters', { type, prefix, numberAtIssue })
    .onConflict((clash) => clash.columns(['workspaceId', 'type']).doUpdateSet({ prefix, numberAtIssue }))
    .execute();
  await writeCounter(ctx, { type, prefix }, ctx.today, nextSerial - 1);
  await continueLastYear(ctx, before, prefix);
  const after = (await listNumbering(ctx)).items.find((it) => it.type === type);
  const audited = { id: type, prefix, nextSerial, numberAtIssue: after.numberAtIssue };
  ctx.audit('edit', 'numbering', audited, { before, label: after.nextNumber });
  return after;
}
