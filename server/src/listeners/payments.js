import { followInvoice, trimCreditProblems } from '#server/controllers/payments/index.js';

export default {
  'document.standingChanged': (ctx, document) => document.hasCheckout && followInvoice(ctx, document),
  'client.creditUsed': (ctx, { id }) => trimCreditProblems(ctx, id),
};
