// Which records can bear on which lines, asked from either end. A reader that compares anything else must add it to both.
import { payerKeysOf } from './payers.js';
import { isPaidOut } from './payouts.js';

const hasAny = (set, values) => values.some((value) => set.has(value));

export function habitsWithinReach(habits, lines) {
  const keys = new Set(lines.flatMap(payerKeysOf));
  return habits.filter((habit) => hasAny(keys, payerKeysOf(habit)));
}

// The invoices and movements that lines with these clues could match. They read the same against these as against all.
export function withinReach({ invoices, movements }, clues) {
  const sizes = new Set(clues.map(({ size }) => size));
  const keys = new Set(clues.flatMap(({ text }) => text.keys));
  const partyIds = new Set(clues.flatMap(({ payers }) => payers.knownIds));
  for (const invoice of invoices) if (hasAny(keys, invoice.keys)) partyIds.add(invoice.partyId);
  const hasPayout = clues.some(({ provider }) => provider);
  return {
    invoices: invoices.filter(({ partyId, balance }) => sizes.has(balance) || partyIds.has(partyId)),
    movements: movements.filter((it) => sizes.has(Math.abs(it.amount)) || (hasPayout && isPaidOut(it))),
  };
}

// Answers a test of a line's clues: whether it may read differently now that these parties' books and these lines have
// changed. `invoices` are all of theirs, and like `movements` both as they were and as they are.
export function affectedBy({ partyIds, invoices, movements, lines }) {
  const sizes = new Set([...invoices.map(({ balance }) => balance), ...movements.map((it) => Math.abs(it.amount))]);
  const keys = new Set(invoices.flatMap((it) => it.keys));
  const payerKeys = new Set(lines.flatMap(payerKeysOf));
  const hasPayout = movements.some(isPaidOut);
  return ({ line, size, text, payers, provider }) =>
    sizes.has(size) ||
    hasAny(keys, text.keys) ||
    hasAny(partyIds, payers.knownIds) ||
    hasAny(payerKeys, payerKeysOf(line)) ||
    Boolean(provider && hasPayout);
}
