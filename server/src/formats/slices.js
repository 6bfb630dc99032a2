import { setImmediate as letOthersRun } from 'node:timers/promises';

const ROWS_PER_TURN = 250;

const FEW_ROWS = 1000;

// The options of `ctx.transact` for storing or removing this many records.
export const forRows = (count) => ({ isLong: count > FEW_ROWS });

// A long list in slices, between which other calls are answered.
export async function* inTurns(rows) {
  for (let start = 0; start < rows.length; start += ROWS_PER_TURN) {
    await letOthersRun();
    yield rows.slice(start, start + ROWS_PER_TURN);
  }
}

export async function mapInTurns(rows, change) {
  const changed = [];
  for await (const slice of inTurns(rows)) changed.push(...slice.map((row) => change(row)));
  return changed;
}

export async function eachInTurns(rows, use) {
  for await (const slice of inTurns(rows)) for (const row of slice) use(row);
}
