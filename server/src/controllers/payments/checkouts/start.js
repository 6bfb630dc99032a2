import { isUnpaid } from '#domain/documents.js';
import { newId } from '#server/db/scope.js';
import { conflict, unavailable } from '#server/errors.js';
import { when } from '#server/providers/payments/failure.js';
import { clearRefusal, flagRefusal } from '../attention/problems.js';
import { checkStep, explaining, findConnection, providerName } from '../gateways/gateway.js';
import { provingKeys } from '../gateways/keyState.js';
import { findDocument } from '../../invoicing/index.js';
import { nextCheckOf } from './schedule.js';
import { onlineAmountsOf } from './underWay.js';

const CHECKOUTS_PER_INVOICE = { name: 'checkouts', points: 30, seconds: 3600 };

async function amountToAsk(ctx, invoice, wanted) {
  const { number } = invoice;
  if (invoice.type !== 'salesInvoice' || !isUnpaid(invoice)) throw conflict('payments:notPayable', { number });
  const { payable } = await onlineAmountsOf(ctx, invoice);
  if (payable === 0) throw conflict('payments:alreadyUnderWay', { number });
  if (wanted > payable)
    throw conflict('payments:overpayment', { balance: ctx.money(payable, invoice.currency) }, 'amount');
  return wanted ?? payable;
}

// What is wrong with the firm's account is for its staff to read and put right, and not for a client.
const toldToStaff = (ctx, checkout) =>
  when(['keys', 'missing', 'refused'], async (failure) => {
    if (ctx.user?.kind === 'staff') throw failure;
    await ctx.transact((tx) => flagRefusal(tx, checkout, failure.reason === 'keys' ? '' : failure.detail));
    throw unavailable('payments:cannotTakeNow', { provider: providerName(ctx, checkout.provider) });
  });

// Call it outside a transaction. Nobody has the checkout's address until its row is committed, so a call that dies
// half-way leaves nothing that could be paid.
export async function startCheckout(ctx, { document, provider, amount: wanted, returnTo }) {
  const amount = await amountToAsk(ctx, document, wanted);
  const connection = await findConnection(ctx, provider);
  if (!connection.enabled) throw conflict('payments:notConnected', { provider: providerName(ctx, provider) });
  const { currency } = document;
  checkStep(ctx, provider, { amount, currency });
  await ctx.limit(CHECKOUTS_PER_INVOICE, document.id);

  const id = newId();
  const returnUrl = returnTo ? `${returnTo}?checkout=${id}` : `${ctx.config.publicUrl}/p/checkout/${id}`;
  const checkout = { id, provider, documentId: document.id, amount, currency, returnUrl };
  const title = `${document.number} · ${ctx.workspace.name}`;
  const open = () => provingKeys(ctx, connection, (gateway) => gateway.start({ ...checkout, title }), currency);
  const { ref, url } = await explaining(ctx, provider, () => open().catch(toldToStaff(ctx, checkout)));

  await ctx.transact(async (tx) => {
    await amountToAsk(tx, await tx.db.find('documents', document.id), amount);
    // Keys that were replaced during the call could not follow this checkout.
    if ((await findConnection(tx, provider)).sealedSecrets !== connection.sealedSecrets)
      throw unavailable('payments:providerUnreachable', { provider: providerName(tx, provider) });
    await clearRefusal(tx, provider);
    const row = { ...checkout, providerRef: ref, testMode: connection.testMode };
    const timing = { status: 'open', createdAt: tx.now, changedAt: tx.now };
    await tx.db.create('checkouts', { ...row, ...timing, nextCheckAt: nextCheckOf(timing, tx.now) });
    await tx.db.updateTable('documents').set({ hasCheckout: true }).where('id', '=', document.id).execute();
    tx.audit('create', 'checkout', row, { module: 'invoices', label: document.number });
  });
  return { url };
}

export const createPaymentLink = async (ctx, { id, ...choice }) =>
  startCheckout(ctx, { ...choice, document: await findDocument(ctx, id) });
