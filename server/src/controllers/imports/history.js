import { setImmediate as letOthersRun } from 'node:timers/promises';
import { page } from '#server/db/queries.js';
import { writeAudit } from '#server/pipeline/audit.js';
import { conflict } from '#server/errors.js';
import { forRows } from '#server/formats/slices.js';
import { STORES } from './stores/index.js';

export const IMPORT_AREAS = ['crm', 'inventory', 'invoices', 'purchases'];

export function listImports(ctx, input) {
  const areas = IMPORT_AREAS.filter((area) => ctx.can(area, 'create'));
  return page(ctx.db.selectFrom('imports').selectAll().where('area', 'in', areas), input, ['id'], 'desc');
}

async function removeMade(ctx, importId, removers = {}, onUsed = () => {}) {
  for (const [recordType, remove] of Object.entries(removers)) {
    const made = ctx.db
      .selectFrom('importBatches')
      .where('importId', '=', importId)
      .where('recordType', '=', recordType);
    for (const { position } of await made.select('position').execute()) {
      await letOthersRun();
      const { ids } = await made.select('ids').where('position', '=', position).executeTakeFirst();
      const { removed, used } = await remove(ctx, ids);
      await writeAudit(
        ctx,
        removed.map((record) => ({ action: 'delete', recordType, record, module: ctx.area })),
      );
      used.forEach(onUsed);
    }
  }
}

async function undoWhole(ctx, id) {
  const before = await ctx.db.find('imports', id);
  if (before.undoneAt) throw conflict('imports:alreadyUndone');
  const { undo, undoIfUnused } = STORES[before.kind];
  await removeMade(ctx, id, undo, ({ number, name }) => {
    throw conflict('imports:inUse', { name: number ?? name });
  });
  // A client or warehouse that was made along the way stays if it has found another use.
  await removeMade(ctx, id, undoIfUnused);
  await ctx.db.deleteFrom('importBatches').where('importId', '=', id).execute();
  const undone = await ctx.db.update('imports', before, { undoneAt: ctx.now });
  ctx.audit('reverse', 'import', undone, { label: undone.fileName });
  await ctx.publish('import.undone', undone);
  return undone;
}

export async function undoImport(ctx, { id }) {
  const { area, count } = await ctx.db.find('imports', id);
  ctx.demand(area);
  return ctx.conclude((tx) => undoWhole(tx, id), forRows(count));
}
