import { isInvoice, isIssued } from '#domain/documents.js';
import { bankNamedOn, footerOf, howToPay } from '#domain/letterhead.js';
import { isRefundBooked } from '#domain/ledger.js';
import { translator } from '#server/config/translate.js';
import { fields, shaper } from '#server/pipeline/shapes.js';
import * as invoicing from '../invoicing/index.js';
import { EXCESS, onlineAmountsOf, providersOnOffer, withRefunds } from '../payments/index.js';

export const CLIENT_PAYMENT = {
  ...fields('string', 'id documentId number method status currency'),
  ...fields('integer', 'amount credit refunded'),
  date: 'date',
  testMode: 'boolean',
  refunds: [{ ...fields('string', 'kind status'), amount: 'integer', date: 'date' }],
};

export const CLIENT_VIEW = {
  ...invoicing.CLIENT_DOCUMENT,
  ...fields('integer', 'pendingAmount payable'),
  ...fields('string', 'paymentInstructions footer'),
  providers: ['string'],
  testProviders: ['string'],
  payments: [CLIENT_PAYMENT],
};

const allowed = shaper(CLIENT_VIEW);

// A reversed payment was the firm's own slip, and is none of the client's business.
export const clientPayments = (ctx) =>
  ctx.db.selectFrom('payments').selectAll().select(EXCESS).where('side', '=', 'sales').where('reversedAt', 'is', null);

// So is a refund that moved no money.
export async function withBookedRefunds(ctx, payments) {
  const all = await withRefunds(ctx, payments);
  return all.map((payment) => ({ ...payment, refunds: payment.refunds.filter(isRefundBooked) }));
}

const NO_PROVIDERS = { providers: [], testProviders: [] };

async function paymentStateOf(ctx, invoice) {
  const payments = await clientPayments(ctx).where('documentId', '=', invoice.id).orderBy('id').execute();
  const amounts = await onlineAmountsOf(ctx, invoice);
  const offer = amounts.payable ? await providersOnOffer(ctx, invoice.currency) : NO_PROVIDERS;
  return { payments: await withBookedRefunds(ctx, payments), ...amounts, ...offer };
}

// The shared page and the portal both show this, and nothing else of the document.
export async function clientViewOf(ctx, document) {
  const parties = await invoicing.partiesOf(ctx, document);
  return allowed({
    ...(await invoicing.presentDocument(ctx, document)),
    ...(await paymentStateOf(ctx, document)),
    parties,
    footer: footerOf(parties.firm, translator(parties.language), bankNamedOn(document, parties.firm, ctx.workspace)),
    // Today's, in case the firm has changed banks since.
    paymentInstructions: howToPay(ctx.workspace),
  });
}

async function latestRevisionOf(ctx, proposal) {
  return proposal.supersededById
    ? latestRevisionOf(ctx, await ctx.db.find('documents', proposal.supersededById))
    : proposal;
}

// Where a document leads: to the revision that replaced it, the invoices that bill it, or its credit notes.
export async function followersOf(ctx, document) {
  if (document.supersededById) return [await latestRevisionOf(ctx, document)];
  const isBilled = document.status === 'accepted';
  if (!isBilled && !(isInvoice(document) && isIssued(document))) return [];
  const followers = await ctx.db
    .selectFrom('documents')
    .selectAll()
    .where(isBilled ? 'proposalId' : 'sourceDocId', '=', document.id)
    .orderBy('id')
    .execute();
  return followers.filter((it) => it.status !== 'void' && invoicing.isShownToClient(it));
}
