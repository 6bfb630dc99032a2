import { sql } from 'kysely';
import { DOCUMENT_TYPES, formatNumber } from '#domain/documents.js';
import { isNumberedAtIssue, isYearly, prefixOn } from '#domain/numbering.js';

export const usualNumbering = (type) => ({ type, prefix: DOCUMENT_TYPES[type].prefix, numberAtIssue: false });

const numberingOf = async (ctx, type) =>
  (await ctx.db.rowsWith('documentCounters', { type }))[0] ?? usualNumbering(type);

const counterOf = ({ type, prefix }, date) =>
  isYearly(prefix)
    ? { table: 'yearlyCounters', key: { type, year: date.slice(0, 4) } }
    : { table: 'documentCounters', key: { type }, initial: { prefix } };

// Sets the counter that `prefix` uses on `date` to `first` if it is new, or else to what `next(counter)` answers.
export function writeCounter(ctx, numbering, date, first, next = () => first) {
  const { table, key, initial } = counterOf(numbering, date);
  return ctx.db
    .insertInto(table, { ...key, ...initial, lastSerial: first })
    .onConflict((clash) =>
      clash
        .columns(['workspaceId', ...Object.keys(key)])
        .doUpdateSet({ lastSerial: next(sql.ref(`${table}.lastSerial`)) }),
    )
    .execute();
}

// The counter moves in the caller's transaction, so a failed save uses no number.
async function takeNumber(ctx, numbering, date) {
  const { table, key, initial } = counterOf(numbering, date);
  const lastSerial = await ctx.db.countUp(table, key, 'lastSerial', initial);
  const number = formatNumber(prefixOn(numbering.prefix, date), lastSerial);
  // An imported invoice may have brought this number with it.
  const [taken] = await ctx.db.rowsWith('documents', { type: numbering.type, number });
  return taken ? takeNumber(ctx, numbering, date) : number;
}

export async function numberForDraft(ctx, type) {
  const numbering = await numberingOf(ctx, type);
  return isNumberedAtIssue(numbering) ? null : takeNumber(ctx, numbering, ctx.today);
}

export const numberForIssue = async (ctx, { number, type, issueDate }) =>
  number ?? takeNumber(ctx, await numberingOf(ctx, type), issueDate);
