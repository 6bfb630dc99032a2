import { fold } from '#domain/text.js';
import { advanceReader } from './advances.js';
import { invoiceReader } from './invoices.js';
import { groupedBy } from './lists.js';
import { numbersIn } from './numbers.js';
import { habitReader, transferReader } from './own.js';
import { payoutReader, providerIn } from './payouts.js';
import { recordedReader, returnReader } from './recorded.js';

export { nameIndex } from './nameIndex.js';
export { payerKeyOf } from './names.js';
export { withShapes } from './numbers.js';
export { payerFinder } from './payers.js';
export { affectedBy, habitsWithinReach, withinReach } from './reach.js';
export { DAYS } from './recorded.js';
export { judge } from './verdicts.js';

const MOST_READINGS = 12;

// What a line says, in the forms that the readers compare.
export function cluesIn(line, payers) {
  const written = `${line.text} | ${line.counterparty}`;
  const words = fold(written);
  const provider = line.amount > 0 && providerIn(words);
  return { line, payers, words, provider, size: Math.abs(line.amount), text: numbersIn(written) };
}

// Answers a function from a line's clues to its readings, best first. All amounts are in minor units, of which `unit`
// make a whole one. Invoices, open or `settled`, and movements come `withShapes`.
export async function lineReader({ unit, invoices, settled, movements, habits, accounts, prepayerIds }) {
  const settledOf = groupedBy(settled, ({ partyId }) => partyId);
  const onSide = (side) => invoices.filter((it) => it.side === side);
  const sales = await invoiceReader(onSide('sales'), { unit });
  const purchases = await invoiceReader(onSide('purchases'), { unit });
  const waiting = movements.filter(({ isLinked }) => !isLinked);
  const readers = [
    recordedReader(waiting.filter(({ isElsewhere }) => !isElsewhere)),
    payoutReader(waiting, { unit }),
    returnReader(movements.filter(({ mayReturn }) => mayReturn)),
    transferReader(accounts),
    habitReader(habits),
    advanceReader(prepayerIds, invoices),
  ];

  return (clues) => {
    const known = { ...clues, settled: clues.payers.knownIds.flatMap((id) => settledOf.get(id) ?? []) };
    const readings = [clues.line.amount > 0 ? sales : purchases, ...readers].flatMap((read) => read(known));
    return oneTransferEach(readings.sort((a, b) => b.score - a.score).slice(0, MOST_READINGS));
  };
}

// A transfer that is recorded already, or that is suggested twice, is no rival of itself.
function oneTransferEach(readings) {
  const accountsOf = (list) => list.map(({ accountId }) => accountId);
  const recorded = accountsOf(readings.filter(({ kind }) => kind === 'recorded'));
  return readings.filter(
    ({ kind, accountId }, at) =>
      kind !== 'transfer' || ![...recorded, ...accountsOf(readings.slice(0, at))].includes(accountId),
  );
}
