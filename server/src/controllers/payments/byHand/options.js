import { canSendMail } from '../../notifications/index.js';
import { sideOf } from '#domain/documents.js';
import { HAND_METHODS } from '#domain/schemas/payments.js';
import { usualAccountsOf } from '../records/usualAccounts.js';
import { onlineAmountsOf } from '../checkouts/underWay.js';
import { providersOnOffer } from '../gateways/gateway.js';
import { findDocument } from '../../invoicing/index.js';
import { appliedCredit, freeCreditOf } from '../../books/index.js';

// What the payment forms offer. Each method starts with the account that it went to last time.
// Whoever records a payment may name an account, so its name is shown here, and never its balance.
export async function showPaymentOptions(ctx) {
  const { bankAccounts, usualAccountOf } = await usualAccountsOf(ctx);
  return {
    bankAccounts,
    usualAccounts: Object.fromEntries(HAND_METHODS.map((method) => [method, usualAccountOf(method)])),
    providers: (await providersOnOffer(ctx)).providers,
    canEmail: canSendMail(ctx),
  };
}

// What could settle this invoice, beside a payment by hand.
export async function showSettlement(ctx, { id }) {
  const invoice = await findDocument(ctx, id);
  const [applied] = await appliedCredit(ctx, { documentId: id });
  const { pendingAmount, payable } = await onlineAmountsOf(ctx, invoice);
  return {
    credit: await freeCreditOf(ctx, { ...invoice, side: sideOf(invoice) }),
    providers: invoice.unpaid ? (await providersOnOffer(ctx, invoice.currency)).providers : [],
    creditApplied: applied?.amount ?? 0,
    payableOnline: payable,
    pendingAmount,
  };
}
