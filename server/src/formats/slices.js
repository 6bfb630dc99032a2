import { setImmediate as letOthersRun } from 'node:timers/promises';

const ROWS_PER_TURN = 250;

const FEW_ROWS = 500;

// The options of `ctx.transact` for storing or removing this many records.
export const forRows = (count) => ({ isLong: count > FEW_ROWS });

// A long list in slices, between which other calls are answered.
export async function* inTurns(rows) {
  for (let start = 0; start < rows.length; start += ROWS_PER_TURN) {
    await letOthersRun();
    yield rows.slice(start, start + ROWS_PER_TURN);
  }
}
