import { isAboutWorth } from '#domain/exchange.js';
import { dayNumberOf, groupedBy } from './lists.js';
import { DAYS } from './recorded.js';

const PROVIDERS = { stripe: /\bstripe/, paypal: /\bpay ?pal/ };
// Providers keep a share of each payment and a fixed amount.
const FEE = { least: 0.005, usual: 0.03, most: 0.065, unitsEach: 0.5 };
const MOST_PAYMENTS = 500;

export const isPaidOut = ({ method }) => method in PROVIDERS;
export const providerIn = (words) => Object.keys(PROVIDERS).find((name) => PROVIDERS[name].test(words));

// A payout holds payments and refunds that followed each other, less a fee. Usually it starts with the oldest.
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
  const inOrder = movements.toSorted((a, b) => (a.date + a.id < b.date + b.id ? -1 : 1));
  const ofMethod = groupedBy(inOrder, ({ method }) => method);
  return ({ line, provider }) => {
    if (!provider) return [];
    const isDue = ({ date }) => date <= line.date && dayNumberOf(line.date) - dayNumberOf(date) <= DAYS.most;
    const waiting = (ofMethod.get(provider) ?? []).filter(isDue).slice(0, MOST_PAYMENTS);
    const runs = runsFor(line.amount, waiting, unit);
    const scoreOf = ({ first, share }) => 16 + (first === 0 ? 2 : 0) - Math.min(1, Math.abs(share - FEE.usual) * 20);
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
