import { allInPages } from '#server/db/inPages.js';
import { countOf } from '#server/db/queries.js';
import { eachInTurns, forRows, inTurns, mapInTurns } from '#server/formats/slices.js';
import { judge, lineReader, payerIndex } from '#server/matching/index.js';
import { booksFor, payersOf, stillRepeatable, waitingLines } from './books.js';

const KEPT = { accounts: 8, milliseconds: 60_000 };
// A write is logged at the time when it began, which may be this long before it is stored.
const LONGEST_WRITE_MS = 600_000;

const kept = new Map();

function areaOf({ kind, movementIds }, line, movements) {
  if (kind === 'invoices') return line.amount > 0 ? 'invoices' : 'purchases';
  return kind === 'expense' ? 'purchases' : (movements.get(movementIds?.[0])?.area ?? 'banking');
}

// Whether the caller's role may book a suggestion. The bookings check for themselves too.
export function bookableBy(ctx, { kind, area, fee }) {
  const mayExpense = ctx.can('purchases', 'create') && ctx.can('purchases', 'edit');
  const action = { returned: 'delete', transfer: 'create', other: 'create' }[kind] ?? 'edit';
  return ctx.can('banking', 'edit') && ctx.can(area, action) && (mayExpense || !(fee || kind === 'expense'));
}

// The suggestions for each unexplained line of an account, by the line's id. They depend on each other.
export async function matchLines(ctx, accountId) {
  const waiting = waitingLines(ctx)
    .select(['id', 'date', 'amount', 'text', 'counterparty', 'counterpartyAccount'])
    .where('bankAccountId', '=', accountId);
  const lines = await allInPages(waiting, ['date', 'id']);
  if (lines.length === 0) return new Map();
  const { parties, prepayerIds, habits } = await payersOf(ctx);
  const [payersIn, payers] = [await payerIndex(parties, habits), new Map()];
  await eachInTurns(lines, (line) => payers.set(line, payersIn(line)));
  const payerIds = [...new Set([...payers.values()].flatMap(({ knownIds }) => knownIds))];
  const books = await booksFor(ctx, accountId, lines, payerIds);
  const read = await lineReader({ ...books, prepayerIds, habits: await stillRepeatable(ctx, habits, books.accounts) });
  const readings = await mapInTurns(lines, (line) => read(line, payers.get(line)));

  const movements = new Map(books.movements.map((it) => [it.id, it]));
  function complete(suggestion, line) {
    const { type, date } = movements.get(suggestion.movementIds?.[0]) ?? {};
    const about = suggestion.kind === 'recorded' && { recordedAs: type, recordedOn: date };
    return Object.assign(suggestion, about, { area: areaOf(suggestion, line, movements) });
  }
  return new Map(judge(readings).map((own, at) => [lines[at].id, own.map((it) => complete(it, lines[at]))]));
}

const writesSince = (ctx, since) => countOf(ctx.db.selectFrom('auditEntries').where('at', '>=', since));

// The same, for showing. The pages of a list share one run until the audit log shows that anything has changed.
export async function suggestionsFor(ctx, accountId) {
  const [earlier, now] = [kept.get(accountId), Date.parse(ctx.now)];
  const isRecent = earlier && now >= earlier.now && now - earlier.now < KEPT.milliseconds;
  const since = isRecent ? earlier.since : new Date(now - LONGEST_WRITE_MS).toISOString();
  const writes = await writesSince(ctx, since);
  if (isRecent && writes === earlier.writes) return earlier.suggestions;
  const suggestions = matchLines(ctx, accountId);
  kept.delete(accountId);
  kept.set(accountId, { now: isRecent ? earlier.now : now, since, writes, suggestions });
  if (kept.size > KEPT.accounts) kept.delete(kept.keys().next().value);
  suggestions.catch(() => kept.delete(accountId));
  return suggestions;
}

// Writes down which invoices a waiting line surely pays. Reminders read that.
export async function noteSureMatches(ctx) {
  const matches = [];
  for (const { bankAccountId } of await waitingLines(ctx).select('bankAccountId').distinct().execute()) {
    for (const [lineId, [first]] of await suggestionsFor(ctx, bankAccountId)) {
      if (first?.sure && first.kind === 'invoices' && first.area === 'invoices')
        matches.push(...first.documentIds.map((documentId) => ({ documentId, lineId })));
    }
  }
  async function store(tx) {
    await tx.db.deleteFrom('sureMatches').execute();
    for await (const some of inTurns(matches)) {
      // A line may have been explained or removed meanwhile.
      const still = waitingLines(tx)
        .select('id')
        .where(
          'id',
          'in',
          some.map(({ lineId }) => lineId),
        );
      const waiting = new Set((await still.execute()).map(({ id }) => id));
      await tx.db.insertMany(
        'sureMatches',
        some.filter(({ lineId }) => waiting.has(lineId)),
      );
    }
  }
  await ctx.transact(store, forRows(matches.length));
}
