import { PROVIDERS } from '#domain/schemas/payments.js';
import { conflict, unavailable } from '#server/errors.js';
import { ProviderFailure } from '#server/providers/payments/failure.js';
import { unseal } from '#server/config/sealing.js';

const LOCAL_CONNECTION = { provider: 'local', enabled: true, testMode: true, bankAccountId: null };

export const providerName = (ctx, provider) => ctx.t(`terms:method.${provider}`);

async function connectionsOf(ctx) {
  const saved = await ctx.db.selectFrom('paymentConnections').selectAll().execute();
  return ctx.providers.local ? [...saved, LOCAL_CONNECTION] : saved;
}

export const connectionTo = async (ctx, provider) => (await connectionsOf(ctx)).find((it) => it.provider === provider);

export async function findConnection(ctx, provider) {
  const connection = await connectionTo(ctx, provider);
  if (!connection) throw conflict('payments:notConnected', { provider: providerName(ctx, provider) });
  return connection;
}

// Live keys do not reach a test payment, nor test keys a live one.
export async function connectionOfPayment(ctx, { method, testMode }) {
  const connection = await findConnection(ctx, method);
  if (connection.testMode !== testMode) throw conflict('payments:otherMode', { provider: providerName(ctx, method) });
  return connection;
}

// The names of the providers that a client can pay through, and of those among them that are in test mode.
export async function providersOnOffer(ctx, currency = ctx.workspace.currency) {
  const usable = (await connectionsOf(ctx)).filter(
    ({ provider, enabled, keyState }) => enabled && keyState !== 'rejected' && ctx.providers[provider].stepOf(currency),
  );
  const namesOf = (connections) => PROVIDERS.filter((name) => connections.some(({ provider }) => provider === name));
  return { providers: namesOf(usable), testProviders: namesOf(usable.filter(({ testMode }) => testMode)) };
}

// The provider's calls, made with this workspace's keys. Never use them inside a transaction.
export function gatewayOf(ctx, { provider, sealedSecrets, testMode }, currency = ctx.workspace.currency) {
  const secrets = sealedSecrets ? unseal(ctx, sealedSecrets) : {};
  if (!secrets) throw new ProviderFailure('keys');
  const setting = { currency, publicUrl: ctx.config.publicUrl, testMode };
  return ctx.providers[provider].connect(secrets, setting);
}

// What to tell a person about a provider's failure. Any other error is thrown on.
export function refusalFor(ctx, provider, error) {
  if (!(error instanceof ProviderFailure)) throw error;
  const params = { provider: providerName(ctx, provider), reason: error.detail };
  if (error.reason === 'unreachable') return unavailable('payments:providerUnreachable', params);
  if (error.reason === 'keys') return unavailable('payments:keysRefused', params);
  if (error.reason === 'amount') return conflict('payments:amountNotTaken', params, 'amount');
  return conflict('payments:providerRefused', params);
}

export async function explaining(ctx, provider, work) {
  try {
    return await work();
  } catch (error) {
    throw refusalFor(ctx, provider, error);
  }
}

// Some providers take fewer decimals than the currency has.
export function checkStep(ctx, provider, { amount, currency }) {
  const step = ctx.providers[provider].stepOf(currency);
  const params = { provider: providerName(ctx, provider), currency };
  if (!step) throw conflict('payments:currencyNotTaken', params);
  if (amount % step) throw conflict('payments:amountTooFine', { ...params, step: ctx.money(step, currency) }, 'amount');
}
