import { fold } from '#domain/text.js';
import { dayNumberOf, groupedBy } from './lists.js';
import { payerKeysOf } from './payers.js';
import { DAYS } from './recorded.js';

const TRANSFER_WORDS = /\b(transfer|tfr|xfer|umbuchung|ue?bertrag|virement interne|traspaso|overboeking)\b/;

// `accounts` are the firm's other ones, { id, name, numbers, lines }, with their unexplained lines.
export function transferReader(accounts) {
  const others = accounts.map((it) => ({
    ...it,
    name: fold(it.name),
    twins: groupedBy(it.lines, ({ amount }) => -amount),
  }));
  return ({ line, words }) =>
    others.flatMap(({ id, name, numbers, twins }) => {
      const isNear = ({ date }) => Math.abs(dayNumberOf(date) - dayNumberOf(line.date)) <= DAYS.close;
      const hasTwin = twins.get(line.amount)?.some(isNear);
      const hasNumber = numbers.some(
        (it) => it === line.counterpartyAccount || (it.length > 9 && words.includes(it.toLowerCase())),
      );
      const saysSo = TRANSFER_WORDS.test(words);
      const hasName = (saysSo && ` ${words} `.includes(` ${name} `)) || fold(line.counterparty ?? '') === name;
      if (!hasTwin && !hasNumber && !hasName) return [];
      return {
        ...{ kind: 'transfer', accountId: id, score: (hasNumber ? 7 : 0) + (hasTwin ? 7.4 : 0) + (hasName ? 5 : 0) },
        reasons: [(hasNumber || hasName) && 'ownAccount', hasTwin && 'twin'],
        isConvincing: hasNumber || (hasTwin && hasName),
      };
    });
}

// How the same payer or payee was explained last time. `habits` come oldest first.
export function habitReader(habits) {
  const keysOf = (it) => payerKeysOf(it).map((key) => `${it.amount > 0}${key}`);
  const latest = new Map(habits.flatMap((habit) => keysOf(habit).map((key) => [key, habit])));
  return ({ line }) => {
    const habit = keysOf(line)
      .map((key) => latest.get(key))
      .find(Boolean);
    if (!habit?.repeatable) return [];
    const isSame = habit.amount === line.amount;
    const reasons = ['lastTime', isSame && 'sameAsLastTime'];
    return [{ ...habit.repeatable, score: isSame ? 7.4 : 7, reasons, isConvincing: isSame }];
  };
}
