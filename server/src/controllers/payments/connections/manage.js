import { CONNECTABLE_PROVIDERS } from '#domain/schemas/payments.js';
import { findActive, tellOwners } from '../../workspace/index.js';
import { clearRefusal } from '../attention/problems.js';
import { connectionTo, findConnection, gatewayOf, providerName, refusalFor } from '../gateways/gateway.js';
import { abandonUnfinished, askAgainAbout, prepareHandOver } from './handOver.js';
import { provingKeys } from '../gateways/keyState.js';
import { seal, unseal } from '#server/config/sealing.js';

const WEBHOOK_FIELD = { stripe: 'webhookSecret', paypal: 'webhookId' };
const ACCOUNT_FIELD = { stripe: 'secretKey', paypal: 'clientId' };

const webhookUrlOf = (ctx, provider) => `${ctx.config.publicUrl}/api/webhooks/${provider}/${ctx.workspace.id}`;

const present = (ctx, provider, connection) => ({
  ...connection,
  provider,
  connected: Boolean(connection),
  webhookUrl: webhookUrlOf(ctx, provider),
  takesCurrency: Boolean(ctx.providers[provider].stepOf(ctx.workspace.currency)),
});

export async function listConnections(ctx) {
  const items = [];
  for (const provider of CONNECTABLE_PROVIDERS) items.push(present(ctx, provider, await connectionTo(ctx, provider)));
  return { items, nextCursor: null };
}

async function store(ctx, provider, before, { secrets, ...changes }) {
  const sealed = secrets && {
    sealedSecrets: seal(ctx, secrets),
    hasWebhook: Boolean(secrets[WEBHOOK_FIELD[provider]]),
  };
  const values = { ...changes, ...sealed, provider };
  const connection = await (before
    ? ctx.db.update('paymentConnections', before, values)
    : ctx.db.create('paymentConnections', values));
  ctx.audit(before ? 'edit' : 'create', 'paymentConnection', connection, {
    before,
    label: providerName(ctx, provider),
  });
  return present(ctx, provider, connection);
}

function announceKeys(ctx, provider, before) {
  const values = { provider: { name: providerName(ctx, provider) } };
  return tellOwners(ctx, { event: 'paymentKeysChanged', values, link: '/settings/payments', isFirst: !before });
}

const secretsOf = (ctx, connection) => (connection && unseal(ctx, connection.sealedSecrets)) ?? {};

// Unless money is under way, saving depends on no answer from the provider: the test and the webhook's registration
// are calls of their own.
export const saveConnection =
  (provider) =>
  async (ctx, { testMode: chosenMode, ...typed }) => {
    const testMode = provider === 'stripe' ? typed.secretKey.includes('_test_') : Boolean(chosenMode);
    const [webhookField, accountField] = [WEBHOOK_FIELD[provider], ACCOUNT_FIELD[provider]];
    const earlier = await connectionTo(ctx, provider);
    const isSameMode = earlier?.testMode === testMode;
    const isSame = isSameMode && secretsOf(ctx, earlier)[accountField] === typed[accountField];
    const next = { provider, testMode, sealedSecrets: seal(ctx, typed) };
    const abandons = earlier && !isSame && (await prepareHandOver(ctx, earlier, next));
    // Stripe's webhook belongs to the account and outlives a key. PayPal's belongs to the app.
    const keepsWebhook = provider === 'stripe' ? isSameMode : isSame;

    return ctx.transact(async (tx) => {
      const before = await connectionTo(tx, provider);
      if (abandons) await abandonUnfinished(tx, earlier);
      await clearRefusal(tx, provider);
      await askAgainAbout(tx, provider);
      await announceKeys(tx, provider, before);
      const kept = keepsWebhook ? secretsOf(tx, before)[webhookField] : undefined;
      const secrets = { ...typed, [webhookField]: typed[webhookField] || kept };
      return store(tx, provider, before, { testMode, secrets, keyState: 'untested' });
    });
  };

// `webhook` is Stripe's signing secret, or PayPal's webhook id.
export async function updateConnection(ctx, { provider, webhook, ...changes }) {
  if (changes.bankAccountId) await findActive(ctx, 'bankAccounts', changes.bankAccountId, 'bankAccountId');
  const before = await findConnection(ctx, provider);
  const secrets = webhook ? { ...secretsOf(ctx, before), [WEBHOOK_FIELD[provider]]: webhook } : undefined;
  return store(ctx, provider, before, { ...changes, secrets });
}

async function outcomeOf(ctx, provider, [successKey, keysKey], work) {
  const connection = await findConnection(ctx, provider);
  try {
    await work(connection);
    return { ok: true, message: ctx.t(successKey, { provider: providerName(ctx, provider) }) };
  } catch (error) {
    const { key, params } = refusalFor(ctx, provider, error);
    return { ok: false, message: ctx.t(error.reason === 'keys' ? keysKey : key, params) };
  }
}

export const testConnection = (ctx, { provider }) =>
  outcomeOf(ctx, provider, ['payments:connectionWorks', `payments:checkKeys.${provider}`], (connection) =>
    provingKeys(ctx, connection, (gateway) => gateway.test()),
  );

export async function registerWebhook(ctx, { provider }) {
  if (!ctx.config.publicUrl.startsWith('https:')) return { ok: false, message: ctx.t('payments:noPublicAddress') };
  return outcomeOf(ctx, provider, ['payments:webhookRegistered', 'payments:webhookNotAllowed'], async (connection) => {
    const webhook = await gatewayOf(ctx, connection).registerWebhook(webhookUrlOf(ctx, provider));
    await ctx.transact((tx) => updateConnection(tx, { provider, webhook }));
  });
}

export async function removeConnection(ctx, { provider }) {
  await prepareHandOver(ctx, await findConnection(ctx, provider));
  await ctx.transact(async (tx) => {
    const connection = await findConnection(tx, provider);
    await abandonUnfinished(tx, connection);
    await clearRefusal(tx, provider);
    await tx.db.remove('paymentConnections', connection.id);
    await announceKeys(tx, provider, connection);
    tx.audit('delete', 'paymentConnection', connection, { label: providerName(tx, provider) });
  });
}
