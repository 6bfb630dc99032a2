import { invalid } from '#server/errors.js';

export function latestRateOf({ workspace }, currency) {
  return currency === workspace.currency ? 1 : workspace.exchangeRates[currency];
}

// A document's { currency, exchangeRate }: the workspace's own unless another is named, at the latest rate unless one is.
export function exchangeTermsOf(ctx, fields) {
  const currency = fields.currency ?? ctx.workspace.currency;
  const exchangeRate = fields.exchangeRate ?? latestRateOf(ctx, currency);
  if (!exchangeRate) throw invalid({ exchangeRate: 'required' });
  if (currency === ctx.workspace.currency && exchangeRate !== 1) throw invalid({ exchangeRate: 'ownCurrency' });
  return { currency, exchangeRate };
}

// The workspace is read afresh, as another call may have added a rate while this one waited for its turn.
export async function rememberRate(ctx, { currency, exchangeRate }) {
  if (currency === ctx.workspace.currency) return;
  const { exchangeRates } = await ctx.db.find('workspaces', ctx.workspace.id);
  if (exchangeRates[currency] === exchangeRate) return;
  const changes = { exchangeRates: { ...exchangeRates, [currency]: exchangeRate } };
  await ctx.db.updateTable('workspaces').set(changes).execute();
}

// The terms that a person chose. A rate is never assumed for them, and the one that they type becomes the latest.
export async function typedTermsOf(ctx, { currency, exchangeRate }) {
  if (currency !== ctx.workspace.currency && !exchangeRate) throw invalid({ exchangeRate: 'required' });
  const terms = exchangeTermsOf(ctx, { currency, exchangeRate });
  await rememberRate(ctx, terms);
  return terms;
}
