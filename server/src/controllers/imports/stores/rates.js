import { exchangeRate as rateField } from '#domain/schemas/fields.js';
import { invalid } from '#server/errors.js';
import { latestRateOf, rememberRate } from '../../books/index.js';

function rateIn(pair) {
  const [, currency, digits] = /^([A-Z]{3}):([\d.e-]+)$/.exec(pair) ?? [];
  if (!currency || !rateField().isValidSync(Number(digits))) throw invalid({ rates: 'imports:badRates' });
  return [currency, Number(digits)];
}

// The rates that were typed for a file, as "USD:0.92,JPY:0.006". `needed` gathers the currencies that its rows are in.
export function typedRates(ctx, text) {
  const [typed, needed] = [new Map(text ? text.split(',').map(rateIn) : []), []];
  return {
    needed,
    of(currency) {
      const exchangeRate = typed.get(currency);
      if (!needed.some((it) => it.currency === currency)) needed.push({ currency, exchangeRate });
      return exchangeRate;
    },
    // The rate of old invoices replaces none that is in use.
    async rememberNew() {
      for (const terms of needed)
        if (terms.exchangeRate && !latestRateOf(ctx, terms.currency)) await rememberRate(ctx, terms);
    },
  };
}
