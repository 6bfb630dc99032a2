import { applyAnyCredit, followInvoice, trimCreditProblems } from '#server/controllers/payments/index.js';

export default {
  'document.standingChanged': (ctx, document) => document.hasCheckout && followInvoice(ctx, document),
  'document.creditWanted': applyAnyCredit,
  'client.creditUsed': (ctx, { id }) => trimCreditProblems(ctx, id),
};
