import { isAboutWorth } from '#domain/exchange.js';
import { LIMITS } from '#domain/limits.js';
import { dayNumberOf, groupedBy } from './lists.js';
import { DAYS } from './recorded.js';

// The firms behind card terminals. "Square" counts only as a payer's whole name, since streets have it too.
const ACQUIRERS =
  /\b(sum ?up|i?zettle|worldpay|worldline|dojo|paymentsense|barclaycard|elavon|adyen|teya|payone|concardis|nexi|moneris|first data|global payments|square ?(inc|up))\b|(^|\| )square *(\||$)/;
// Zettle belongs to PayPal, and its lines may name both.
const PROVIDERS = { card: ACQUIRERS, stripe: /\bstripe/, paypal: /\bpay ?pal/ };
// Providers keep a share of each payment and a fixed amount.
const FEE = { least: 0.005, usual: 0.03, most: 0.065, unitsEach: 0.5 };

export const isPaidOut = ({ provider }) => Boolean(provider);
export const providerIn = (words) => Object.keys(PROVIDERS).find((name) => PROVIDERS[name].test(words));

// A payout holds payments and refunds that followed each other, less a fee. Usually it starts with the oldest,
// and holds whole days.
function runsFor(amount, movements, unit) {
  const runs = [];
  for (let first = 0; first < movements.length; first += 1) {
    let [sum, taken, foreign] = [0, 0, 0];
    for (let last = first; last < movements.length; last += 1) {
      sum += movements[last].amount;
      taken += Math.max(movements[last].amount, 0);
      if (movements[last].isForeign) foreign += movements[last].amount;
      const fee = sum - amount;
      const most = taken * FEE.most + (last - first + 1) * FEE.unitsEach * unit;
      const isRate = foreign > 0 && isAboutWorth(foreign - fee, foreign);
      const fits = fee === 0 || (fee >= taken * FEE.least && fee <= most) || isRate;
      if (fits) runs.push({ first, last, fee: Math.max(0, fee), share: fee / taken });
    }
  }
  return runs;
}

export function payoutReader(movements, { unit }) {
  const inOrder = movements.filter(isPaidOut).sort((a, b) => (a.date + a.id < b.date + b.id ? -1 : 1));
  const ofMethod = groupedBy(inOrder, ({ method }) => method);
  return ({ line, provider }) => {
    if (!provider) return [];
    const isDue = ({ date }) => date <= line.date && dayNumberOf(line.date) - dayNumberOf(date) <= DAYS.most;
    const waiting = (ofMethod.get(provider) ?? []).filter(isDue).slice(0, LIMITS.bankLineMovements);
    const runs = runsFor(line.amount, waiting, unit);
    const splitsDayAfter = (at) => waiting[at]?.date === waiting[at + 1]?.date;
    const scoreOf = ({ first, last, share }) =>
      (first === 0 ? 18 : 16) -
      (splitsDayAfter(first - 1) || splitsDayAfter(last) ? 1.5 : 0) -
      Math.min(1, Math.abs(share - FEE.usual) * 20);
    return runs
      .sort((a, b) => scoreOf(b) - scoreOf(a))
      .slice(0, 3)
      .map((run) => {
        const held = waiting.slice(run.first, run.last + 1);
        return {
          ...{ kind: 'payout', provider, fee: run.fee, score: scoreOf(run), reasons: ['provider', 'lessFees'] },
          movementIds: held.map(({ id }) => id),
          documentIds: [...new Set(held.flatMap(({ documentIds }) => documentIds))],
          isConvincing: runs.length === 1,
          claims: held.map(({ id }) => ({ id, room: 1, amount: 1 })),
        };
      });
  };
}
