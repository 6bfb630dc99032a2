import { sideOf } from '#domain/documents.js';
import { HAND_METHODS } from '#domain/schemas/payments.js';
import { onlineAmountsOf } from '../checkouts/underWay.js';
import { providersOnOffer } from '../connections/gateway.js';
import { findDocument } from '../documents/find.js';
import { appliedCredit } from '../ledger/sums.js';
import { freeCreditOf } from './credit.js';

const RECENT_PAYMENTS = 50;

// What the payment forms offer. Each method starts with the account that it went to last time.
// Whoever records a payment may name an account, so its name is shown here, and never its balance.
export async function showPaymentOptions(ctx) {
  const accounts = ctx.db.selectFrom('bankAccounts').select(['id', 'name']).where('archived', '=', false);
  const bankAccounts = await accounts.orderBy('sortName').execute();
  const latest = ctx.db
    .selectFrom('payments')
    .select(['method', 'bankAccountId'])
    .orderBy('date', 'desc')
    .orderBy('id', 'desc');
  const recent = await latest.limit(RECENT_PAYMENTS).execute();

  function usualAccountOf(method) {
    const last = recent.find((it) => it.method === method && it.bankAccountId);
    if (last) return bankAccounts.find(({ id }) => id === last.bankAccountId)?.id ?? null;
    return method !== 'cash' && bankAccounts.length === 1 ? bankAccounts[0].id : null;
  }

  return {
    bankAccounts,
    usualAccounts: Object.fromEntries(HAND_METHODS.map((method) => [method, usualAccountOf(method)])),
    providers: (await providersOnOffer(ctx)).providers,
    canEmail: Boolean(ctx.config.smtpUrl),
  };
}

// What could settle this invoice, beside a payment by hand.
export async function showSettlement(ctx, { id }) {
  const invoice = await findDocument(ctx, id);
  const [applied] = await appliedCredit(ctx, { documentId: id });
  const { pendingAmount, payable } = await onlineAmountsOf(ctx, invoice);
  return {
    credit: await freeCreditOf(ctx, { partyId: invoice.partyId, side: sideOf(invoice) }),
    creditApplied: applied?.amount ?? 0,
    payableOnline: payable,
    pendingAmount,
  };
}
