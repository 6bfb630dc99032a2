import { fold } from '#domain/text.js';
import { mapInTurns } from '../formats/slices.js';
import { advanceReader } from './advances.js';
import { invoiceReader } from './invoices.js';
import { groupedBy } from './lists.js';
import { numbersIn, shapeOf } from './numbers.js';
import { habitReader, transferReader } from './own.js';
import { payoutReader } from './payouts.js';
import { recordedReader, returnReader } from './recorded.js';

export { payerIndex, payerKeyOf } from './payers.js';
export { DAYS } from './recorded.js';
export { judge } from './verdicts.js';

const MOST_READINGS = 12;

const shaped = (records = []) =>
  mapInTurns(records, (it) => Object.assign(it, { shapes: (it.numbers ?? []).filter(Boolean).map(shapeOf) }));

// Answers a function from a line and its payers to its readings, best first. All amounts are in minor units, of which
// `unit` make a whole one. docs/developing/statements.md describes the lists in `books`.
export async function lineReader({ unit, habits = [], accounts = [], prepayerIds = new Set(), ...books }) {
  const [invoices, movements] = [await shaped(books.invoices), await shaped(books.movements)];
  const settledOf = groupedBy(await shaped(books.settled), ({ partyId }) => partyId);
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

  return (line, payers) => {
    const written = `${line.text} | ${line.counterparty}`;
    const known = {
      line,
      payers,
      size: Math.abs(line.amount),
      words: fold(written),
      text: numbersIn(written),
      settled: payers.knownIds.flatMap((id) => settledOf.get(id) ?? []),
    };
    const readings = [line.amount > 0 ? sales : purchases, ...readers].flatMap((read) => read(known));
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
