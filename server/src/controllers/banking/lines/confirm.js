import { AREA_OF_SIDE } from '#domain/documents.js';
import { sumOf } from '#domain/money.js';
import { booksAnew } from '#domain/schemas/bankLines.js';
import { conflict, describeRefusal, Refusal } from '#server/errors.js';
import { findActive } from '../../workspace/index.js';
import { voidExpense } from '../../expenses/index.js';
import { changePaymentAccount, reversePayment, reverseRefund } from '../../payments/index.js';
import { deleteOtherMoney } from '../otherMoney.js';
import { deleteBankTransfer } from '../transfers.js';
import { Booking } from './booking.js';
import { partiesBehindLines } from './changes.js';
import { currentRun, forgetRun } from './keptRuns.js';
import { KINDS } from './kinds.js';
import { presentLines } from './list.js';
import { clearLines } from './release.js';
import { continueRun } from './run.js';
import { bookableBy, suggestionsFor } from './suggestions.js';
import { refuseIfClosed, reverseEntries } from '../../books/index.js';

const LISTED_REFUSALS = 20;

const labelOf = (ctx, { counterparty, text, amount }) =>
  `${ctx.money(amount)} ${counterparty || text}`.slice(0, 200).toWellFormed();

// A suggestion is booked only while each invoice has what it counted on: all of the same balance, or room for a part.
// Movements are checked as they are booked.
async function planOf(ctx, line, suggestion) {
  for (const { id, room, amount } of suggestion.kind === 'invoices' ? (suggestion.claims ?? []) : []) {
    const left = (await ctx.db.get('documents', id))?.baseBalance;
    if (amount === room ? left === room : left >= amount) continue;
    forgetRun(line.bankAccountId);
    throw conflict('statements:changedSince');
  }
  return { ...suggestion, keepRest: suggestion.rest > 0 };
}

async function findWaiting(ctx, id) {
  const line = await ctx.db.find('bankLines', id);
  if (line.explained) throw conflict('statements:alreadyExplained');
  return line;
}

async function explain(ctx, line, plan) {
  const bookedOn = plan.asOfToday && booksAnew(plan) && line.date < ctx.today ? ctx.today : null;
  if (booksAnew(plan) && !bookedOn) refuseIfClosed(ctx, line.date, { wayOn: 'bankLine' });
  const booking = new Booking(ctx, line, bookedOn ?? line.date);
  const { partyId, ...outcome } = await KINDS[plan.kind](ctx, booking, plan);
  const setAside = plan.kind === 'setAside';
  if (!setAside && sumOf(booking.parts, 'amount') !== line.amount) throw conflict('statements:doesNotAddUp');
  const own = { lineId: line.id, bankAccountId: line.bankAccountId };
  await ctx.db.insertMany(
    'bankLineParts',
    booking.parts.map(({ recordId, amount }) => ({ ...own, recordId, amount })),
  );
  await ctx.db.deleteFrom('sureMatches').where('lineId', '=', line.id).execute();
  const explanation = { kind: plan.kind, ...outcome, made: booking.made };
  ctx.audit(setAside ? 'setAside' : 'explain', 'bankLine', line, { module: 'banking', label: labelOf(ctx, line) });
  return ctx.db.update('bankLines', line, {
    explained: true,
    setAside,
    bookedOn,
    explainedAt: ctx.now,
    partyId,
    explanation,
  });
}

// With no `kind`, the first suggestion that the caller can see is booked.
export async function confirmLine(ctx, { id, asOfToday, ...chosen }) {
  const line = await findWaiting(ctx, id);
  const isEmpty = Object.values(chosen).every((value) => value == null);
  const first = isEmpty && (await suggestionsFor(ctx, line.bankAccountId)).get(id)?.find(({ area }) => ctx.can(area));
  if (isEmpty && !first) throw conflict('statements:noSuggestion');
  const plan = { kind: 'invoices', ...(first ? await planOf(ctx, line, first) : chosen), asOfToday };
  return (await presentLines(ctx, [await explain(ctx, line, plan)]))[0];
}

// Each line has a transaction of its own, so that one in a closed period holds up no other.
export async function confirmSureLines(ctx, { id }) {
  await findActive(ctx, 'bankAccounts', id);
  const outcome = { confirmed: 0, failed: 0, errors: [] };
  for (const [lineId, [first]] of await suggestionsFor(ctx, id)) {
    if (!first?.sure || !bookableBy(ctx, first)) continue;
    try {
      await ctx.transact(async (tx) => {
        const line = await findWaiting(tx, lineId);
        await explain(tx, line, await planOf(tx, line, first));
      });
      outcome.confirmed += 1;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { message, fields = {} } = describeRefusal(error, ctx.t).error;
      outcome.failed += 1;
      if (outcome.failed <= LISTED_REFUSALS)
        outcome.errors.push({ lineId, message: Object.values(fields)[0] ?? message });
    }
  }
  return outcome;
}

const areaOfRow = (table) => async (ctx, id) => AREA_OF_SIDE[(await ctx.db.find(table, id)).side];

// How each thing that a line made is taken back, and whose `delete` permission that needs.
const UNDOING = {
  payment: [reversePayment, areaOfRow('payments')],
  refund: [reverseRefund, areaOfRow('refunds')],
  expense: [voidExpense, () => 'purchases'],
  transfer: [deleteBankTransfer, () => 'banking'],
  other: [deleteOtherMoney, () => 'banking'],
  exchange: [(ctx, { id }) => reverseEntries(ctx, { id })],
  filing: [(ctx, { id }) => changePaymentAccount(ctx, { id, bankAccountId: null })],
};

export async function undoLine(ctx, { id }) {
  const line = await ctx.db.find('bankLines', id);
  if (!line.explained) throw conflict('statements:notExplained');
  if (line.explanation.made.length && booksAnew(line.explanation)) refuseIfClosed(ctx, line.bookedOn ?? line.date);
  const before = await currentRun(ctx, line.bankAccountId, line.date);
  const changes = { lineIds: [id], partyIds: await partiesBehindLines(ctx, [id]) };
  await clearLines(ctx, [id]);
  for (const made of line.explanation.made.toReversed()) {
    const [undo, areaOf] = UNDOING[made.type];
    if (areaOf) ctx.demand(await areaOf(ctx, made.id), 'delete');
    await undo(ctx, { id: made.id });
  }
  ctx.audit('reverse', 'bankLine', line, { module: 'banking', label: labelOf(ctx, line) });
  const { suggestions } = await continueRun(ctx, before, changes);
  return (await presentLines(ctx, [await ctx.db.find('bankLines', id)], suggestions))[0];
}
