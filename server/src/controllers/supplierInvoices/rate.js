import { rateBetween, rateText } from '#domain/exchange.js';
import { exchangeRate } from '#domain/schemas/fields.js';
import { Refusal } from '#server/errors.js';
import { latestRateOf, typedTermsOf } from '../books/index.js';

function rateOfTax({ currency, totals, homeTax }, base) {
  const rate =
    homeTax?.currency === base &&
    totals.tax &&
    rateBetween({ currency, amount: totals.tax, baseAmount: homeTax.amount }, base);
  return rate && exchangeRate().isValidSync(rate) && rate;
}

// A file states no rate. One that was typed comes first, then what its tax in our currency implies, then the last used.
export async function termsFor(ctx, stated, typedRate) {
  const [{ currency }, base] = [stated, ctx.workspace.currency];
  if (currency === base) return { currency };
  if (typedRate) return typedTermsOf(ctx, { currency, exchangeRate: typedRate });
  const terms = { currency, exchangeRate: rateOfTax(stated, base) || latestRateOf(ctx, currency) };
  const asking = { key: 'eInvoices:needsRate', params: { currency, base } };
  if (!terms.exchangeRate) throw new Refusal(400, asking.key, { ...asking, problems: { exchangeRate: asking } });
  ctx.warn('eInvoices:assumedRate', { rate: rateText(terms, base, ctx.language) });
  return terms;
}
