import { setImmediate as letOthersRun } from 'node:timers/promises';
import { writeAudit } from '#server/pipeline/audit.js';
import { Refusal } from '#server/errors.js';
import { forRows } from '#server/formats/slices.js';
import { fileNameOf, readingInTurns } from '#server/workers/files.js';
import { savedTaxes } from '../workspace/index.js';
import { Report } from './report.js';
import { STORES } from './stores/index.js';

const PROGRESS_EVERY_MS = 150;
// PostgreSQL keeps the plans that it made for a small table until the table is analysed again.
const ANALYZED_AFTER_BATCHES = [5, 20, 80, 320];

const readInWorker = readingInTurns(new URL('readWorker.js', import.meta.url));

async function readUpload(ctx, kind, options) {
  const [{ language, today }, { currency, pricesIncludeTax }] = [ctx, ctx.workspace];
  const task = {
    bytes: ctx.request.file.buffer,
    kind,
    language,
    currency,
    today,
    pricesIncludeTax,
    taxes: await savedTaxes(ctx),
  };
  return readInWorker(ctx, { ...task, options });
}

// On SQLite nothing in an import ever waits, so it has to make way for other calls itself.
async function* parsedInTurns(batches) {
  for (const batch of batches) {
    await letOthersRun();
    yield JSON.parse(batch);
  }
}

// Every row is compared with the workspace before any is saved, so that a file is never compared with itself.
async function sift(session, report, { records }) {
  const batches = [];
  for await (const batch of parsedInTurns(records)) {
    const fresh = await session.sift(batch);
    report.made(fresh, session.describe);
    if (fresh.length) batches.push(fresh.map(({ values }) => values));
  }
  return batches;
}

function progressTeller(ctx, total) {
  let [done, toldAt] = [0, -Infinity];
  return (count) => {
    done += count;
    if (done < total && performance.now() - toldAt < PROGRESS_EVERY_MS) return;
    toldAt = performance.now();
    ctx.emit([`session:${ctx.sessionId}`], 'import.progress', { done, total });
  };
}

async function save(tx, session, batches, details, advance) {
  const made = await tx.db.create('imports', { ...details, area: tx.area, byUserId: tx.user.id });
  for (const [position, batch] of batches.entries()) {
    await letOthersRun();
    for (const [recordType, records] of Object.entries(await session.save(batch))) {
      if (records.length === 0) continue;
      await tx.db.insert('importBatches', {
        importId: made.id,
        recordType,
        position,
        ids: records.map(({ id }) => id),
      });
      // Written here, as leaving thousands of entries to the end of the call would hold up the server.
      const entries = records.map((record) => ({ action: 'import', recordType, record, module: tx.area }));
      await writeAudit(tx, entries);
    }
    advance(batch.length);
    const isLast = position === batches.length - 1;
    if (ANALYZED_AFTER_BATCHES.includes(position) || (isLast && position > ANALYZED_AFTER_BATCHES[0]))
      await tx.db.refreshStatistics(STORES[details.kind].tables);
  }
  await session.close?.();
  tx.audit('create', 'import', made, { label: made.fileName });
  await tx.publish('import.completed', made);
  return made.id;
}

export const importer =
  (kind) =>
  async (ctx, { dryRun = false, ...options }) => {
    const store = STORES[kind];
    const { batches, count, facts, layout } = await readUpload(ctx, kind, {
      ...options,
      ...(await store.optionsFor?.(ctx)),
    });
    const report = new Report(ctx.t);
    if (layout.missing.length) {
      const params = { fields: layout.missing.join(', ') };
      if (!dryRun) throw new Refusal(400, 'imports:row.missingColumns', { params });
      report.error(layout.headerRow, 'missingColumns', params);
      return { ...layout, ...report.answer };
    }
    ctx.demand(store.area(facts));
    for (const outcome of ['errors', 'skips', 'notices']) {
      for await (const batch of parsedInTurns(batches[outcome])) for (const it of batch) report.add(outcome, () => it);
    }

    async function work(tx) {
      const session = await store.open(tx, report, { ...options, ...facts });
      const fresh = await sift(session, report, batches);
      if (dryRun || fresh.length === 0) return null;
      const fileName = fileNameOf(ctx.request.file);
      return save(tx, session, fresh, { kind, fileName, count: report.created }, progressTeller(ctx, report.created));
    }
    const answer = async (tx) => ({ id: await work(tx), ...facts, ...layout, ...report.answer });
    return dryRun ? answer(ctx) : ctx.conclude(answer, forRows(count));
  };
