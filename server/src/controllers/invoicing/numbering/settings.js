import { DOCUMENT_TYPES, formatNumber, TYPE_NAMES } from '#domain/documents.js';
import { conflict } from '#server/errors.js';

const describe = ({ type, prefix, lastSerial }) => ({
  type,
  prefix,
  nextSerial: lastSerial + 1,
  nextNumber: formatNumber(prefix, lastSerial + 1),
});

export async function listNumbering(ctx) {
  const counters = await ctx.db.selectFrom('documentCounters').selectAll().execute();
  const counterOf = (type) =>
    counters.find((it) => it.type === type) ?? { type, prefix: DOCUMENT_TYPES[type].prefix, lastSerial: 0 };
  return { items: TYPE_NAMES.map(counterOf).map(describe), nextCursor: null };
}

// A counter only rises, whatever the prefix, so no number comes round twice.
export async function changeNumbering(ctx, { type, ...changes }) {
  const { items } = await listNumbering(ctx);
  const before = items.find((it) => it.type === type);
  const { prefix, nextSerial } = { ...before, ...changes };
  if (nextSerial < before.nextSerial)
    throw conflict('documents:counterOnlyRises', { least: before.nextSerial }, 'nextSerial');
  if (items.some((other) => other.type !== type && other.prefix.toUpperCase() === prefix.toUpperCase())) {
    throw conflict('documents:prefixTaken', {}, 'prefix');
  }
  const counter = { prefix, lastSerial: nextSerial - 1 };
  await ctx.db
    .insertInto('documentCounters', { type, ...counter })
    .onConflict((clash) => clash.columns(['workspaceId', 'type']).doUpdateSet(counter))
    .execute();
  const after = describe({ type, ...counter });
  ctx.audit('edit', 'numbering', { id: type, ...after }, { before, label: after.nextNumber });
  return after;
}
