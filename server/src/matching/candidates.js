import { sumOf } from '#domain/money.js';
import { groupedBy } from './lists.js';

const MOST_COMBINED = 12;
// Of invoices that nothing but their amount or their client points to, the oldest few stand for the rest.
const MOST_GUESSES = 3;
// This many ways to reach an amount are enough to know that it is ambiguous.
const MOST_WAYS = 4;

export const oldestFirst = (a, b) => ((a.issueDate === b.issueDate ? a.id < b.id : a.issueDate < b.issueDate) ? -1 : 1);

function combinations(invoices, amount) {
  const [found, chosen] = [[], []];
  function extend(from, left, available) {
    if (left === 0 && chosen.length > 2) found.push([...chosen]);
    for (let at = from; at < invoices.length && left > 0 && left <= available && found.length < MOST_WAYS; at += 1) {
      const { balance } = invoices[at];
      available -= balance;
      if (balance > left) continue;
      chosen.push(invoices[at]);
      extend(at + 1, left - balance, available);
      chosen.pop();
    }
  }
  extend(0, amount, sumOf(invoices, 'balance'));
  return found;
}

function pairs(invoices, amount) {
  const [found, seen] = [[], new Map()];
  for (const invoice of invoices) {
    const other = seen.get(amount - invoice.balance);
    if (other && found.push([other, invoice]) === MOST_WAYS) break;
    if (!seen.has(invoice.balance)) seen.set(invoice.balance, invoice);
  }
  return found;
}

function oldestThatAddUp(invoices, amount) {
  let sum = 0;
  const count = invoices.findIndex(({ balance }) => (sum += balance) >= amount) + 1;
  return sum === amount ? [invoices.slice(0, count)] : [];
}

function withFewGuesses(invoices, isPointedTo) {
  let guesses = 0;
  return invoices.filter((it) => isPointedTo(it) || (guesses += 1) <= MOST_GUESSES);
}

function guessesAmong(own, size, quote) {
  const likeliest = own.filter(({ balance }) => balance < size).sort((a, b) => quote(b) - quote(a));
  return [
    ...pairs(likeliest, size),
    ...combinations(likeliest.slice(0, MOST_COMBINED), size),
    ...oldestThatAddUp(own, size),
  ];
}

// The invoices, alone and in sets, that a line may pay. `quote(invoice)` is how well its text names one.
export function candidatesFor({ size, payers }, { quoted, quote, ofSize, ofParty, isFeeApart }) {
  const isPayers = ({ partyId }) => payers.knownIds.includes(partyId);
  const ofPayers = payers.knownIds.flatMap((id) => ofParty.get(id) ?? []);
  const singles = [...quoted, ...ofPayers.filter(({ balance }) => balance === size)];
  const sets = [...groupedBy(quoted, ({ partyId }) => partyId).values()];
  // A parent company may pay for several clients at once.
  if (sumOf(quoted, 'balance') === size) sets.push(quoted);
  // Where number, payer and amount all agree, no guess could come close.
  if (!sets.some((set) => set.every(isPayers) && sumOf(set, 'balance') === size)) {
    singles.push(...withFewGuesses(ofSize, (it) => quote(it) > 0 || payers.of(it.partyId).weight > 0));
    singles.push(...withFewGuesses(ofPayers, (it) => quote(it) > 0 || isFeeApart(it.balance)));
    for (const partyId of new Set([...payers.knownIds, ...quoted.map((it) => it.partyId)]))
      sets.push(...guessesAmong(ofParty.get(partyId) ?? [], size, quote));
  }
  // Each of them must get something.
  const isReached = (set) => set.length > 1 && sumOf(set, 'balance') - set.at(-1).balance < size;
  const several = sets.map((set) => set.sort(oldestFirst)).filter(isReached);
  const distinct = new Map(several.map((set) => [set.map(({ id }) => id).join(), set]));
  return [...[...new Set(singles)].sort(oldestFirst).map((it) => [it]), ...distinct.values()];
}
