// A run holds the books that an account's open lines were compared with, and how each line reads. It is never changed:
// a later one is made from it.
import { decimalsOf } from '#domain/money.js';
import { allInPages } from '#server/db/inPages.js';
import { mapInTurns } from '#server/formats/slices.js';
import * as matching from '#server/matching/index.js';
import * as books from './books.js';
import { MOST_FOLLOWED } from './changes.js';

const LINE = ['id', 'date', 'amount', 'text', 'counterparty', 'counterpartyAccount', 'payerKey'];

function areaOf({ kind }, line, movement) {
  if (kind === 'invoices') return line.amount > 0 ? 'invoices' : 'purchases';
  return kind === 'expense' ? 'purchases' : (movement?.area ?? 'banking');
}

// Answers { clues, readings } for each line.
async function readLines(ctx, run, lines) {
  if (lines.length === 0) return [];
  const habits = matching.habitsWithinReach(run.habits, lines);
  const payersIn = matching.payerFinder(run.names, habits);
  const allClues = await mapInTurns(lines, (line) => matching.cluesIn(line, payersIn(line)));
  const payerIds = [...new Set(allClues.flatMap(({ payers }) => payers.knownIds))];
  const near = matching.withinReach(run, allClues);
  const read = await matching.lineReader({
    ...{ ...near, accounts: run.accounts, prepayerIds: run.prepayerIds },
    unit: 10 ** decimalsOf(ctx.workspace.currency),
    settled: await books.settledInvoices(ctx, payerIds, run.days),
    habits: await books.stillRepeatable(ctx, habits, run.accounts),
  });
  const movements = new Map(near.movements.map((it) => [it.id, it]));
  function complete(reading, line) {
    const movement = movements.get(reading.movementIds?.[0]);
    const about = reading.kind === 'recorded' && { recordedAs: movement.type, recordedOn: movement.date };
    return Object.assign(reading, about, { area: areaOf(reading, line, movement) });
  }
  return mapInTurns(allClues, (clues) => ({ clues, readings: read(clues).map((it) => complete(it, clues.line)) }));
}

const oldestFirst = ({ clues: { line: a } }, { clues: { line: b } }) =>
  (a.date === b.date ? a.id < b.id : a.date < b.date) ? -1 : 1;

// The suggestions depend on each other, so all lines are judged again.
function judged(run, read) {
  const verdicts = matching.judge(read.sort(oldestFirst).map(({ readings }) => readings));
  return { ...run, read, suggestions: new Map(verdicts.map((own, at) => [read[at].clues.line.id, own])) };
}

const waitingIdsIn = async (ctx) => new Set((await books.waitingLines(ctx).select('id').execute()).map(({ id }) => id));

export const coversDay = ({ days }, date) => Boolean(days) && days.first <= date && date <= days.last;

// `alsoDay` is that of a line which is about to open again.
export async function startRun(ctx, accountId, alsoDay) {
  const waitingIds = await waitingIdsIn(ctx);
  const waiting = books.waitingLines(ctx).select(LINE).where('bankAccountId', '=', accountId);
  const lines = await allInPages(waiting, ['date', 'id']);
  const dates = [lines[0]?.date, lines.at(-1)?.date, alsoDay].filter(Boolean).sort();
  if (dates.length === 0) return judged({ accountId }, []);
  const days = { first: dates[0], last: dates.at(-1) };
  const run = {
    ...{ accountId, days, waitingIds, ...(await books.payersOf(ctx)) },
    habits: await books.habitsOf(ctx),
    invoices: await books.openInvoices(ctx),
    movements: await books.movementsAround(ctx, accountId, days),
    accounts: await books.otherAccounts(ctx, accountId),
  };
  return judged(run, await readLines(ctx, run, lines));
}

// The records with those that `isStale` picks replaced by the `fresh` ones, and as `changed` both of these.
function replaced(records, isStale, fresh) {
  const [left, stale] = [[], []];
  for (const record of records) (isStale(record) ? stale : left).push(record);
  return { all: left.concat(fresh), changed: stale.concat(fresh) };
}

// Reads these lines and the books of these parties again, and then the lines that they bear on.
export async function continueRun(ctx, earlier, changes) {
  const { accountId, days } = earlier;
  if (!days) return startRun(ctx, accountId);
  // A line also opens again, unlogged, when a record behind it goes.
  const waitingIds = await waitingIdsIn(ctx);
  const touched = new Set([...changes.lineIds, ...[...waitingIds].filter((id) => !earlier.waitingIds.has(id))]);
  const lineIds = [...touched];
  if (lineIds.length > MOST_FOLLOWED) return startRun(ctx, accountId);
  const lines = lineIds.length
    ? await ctx.db.getMany('bankLines', lineIds, [...LINE, 'bankAccountId', 'explained'])
    : [];
  const opened = lines.filter(({ explained }) => !explained);
  const isOwn = lines.length === lineIds.length && lines.every((it) => it.bankAccountId === accountId);
  if (!isOwn || !opened.every(({ date }) => coversDay(earlier, date))) return startRun(ctx, accountId);

  const wereLinked = earlier.movements.filter((it) => it.lineIds?.some((id) => touched.has(id)));
  const partyIds = new Set([...changes.partyIds, ...wereLinked.map(({ bookedFor }) => bookedFor)]);
  const open = await books.openInvoices(ctx, [...partyIds]);
  const invoices = replaced(earlier.invoices, ({ partyId }) => partyIds.has(partyId), open);
  // Transfers and other money have no party, and are always read again.
  const moved = await books.movementsAround(ctx, accountId, days, [...partyIds]);
  const movements = replaced(earlier.movements, ({ bookedFor }) => !bookedFor || partyIds.has(bookedFor), moved);
  const habits = replaced(
    earlier.habits,
    ({ id }) => touched.has(id),
    lineIds.length ? await books.habitsOf(ctx, lineIds) : [],
  );
  const run = { ...earlier, waitingIds, invoices: invoices.all, movements: movements.all, habits: habits.all };

  const isAffected = matching.affectedBy({ partyIds, lines, invoices: invoices.changed, movements: movements.changed });
  const others = earlier.read.filter(({ clues }) => !touched.has(clues.line.id));
  const { all: unaffected, changed: affected } = replaced(others, ({ clues }) => isAffected(clues), []);
  const again = await readLines(ctx, run, [...affected.map(({ clues }) => clues.line), ...opened]);
  return judged(run, unaffected.concat(again));
}
