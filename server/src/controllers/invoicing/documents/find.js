import { areaOf, daysOverdue, isExpired, isInvoice, isIssued, TYPE_NAMES } from '#domain/documents.js';
import { merged } from '#domain/merged.js';
import { summaryOf } from '#domain/pricing/index.js';
import { conflict } from '#server/errors.js';
import { linesOf } from '../../books/index.js';
import { instalmentsOf } from './instalments.js';
import { proposalPartsOf } from './proposalParts.js';
import { amendsUncountedInvoice } from './stock.js';

// Also checks the declared action against the area of this document's type.
export async function findDocument(ctx, id, field) {
  const document = await ctx.db.find('documents', id, field);
  ctx.demand(areaOf(document));
  return document;
}

export async function findDraft(ctx, id) {
  const document = await findDocument(ctx, id);
  if (document.status !== 'draft') throw conflict('documents:notDraft', { number: document.number });
  return document;
}

// The invoice that this one corrects, or the proposal that it revises. The client still holds that.
export async function replacedDocumentOf(ctx, { type, sourceDocId }) {
  const source = sourceDocId && (await ctx.db.get('documents', sourceDocId));
  return source?.type === type ? source : null;
}

export const replacedNumberOf = async (ctx, document) => (await replacedDocumentOf(ctx, document))?.number ?? null;

export async function findIssuedInvoice(ctx, id, field) {
  const invoice = await findDocument(ctx, id, field);
  if (!isInvoice(invoice) || !isIssued(invoice))
    throw conflict('documents:notIssuedInvoice', { number: invoice.number });
  return invoice;
}

export const viewableTypes = (ctx) => TYPE_NAMES.filter((type) => ctx.can(areaOf({ type })));

export function withDerived(ctx, document) {
  document.daysOverdue = daysOverdue(document, ctx.today);
  document.expired = isExpired(document, ctx.today);
  return document;
}

export async function presentDocument(ctx, document, lines) {
  const shown = lines ?? (await linesOf(ctx, document.id));
  const { taxes, discountTotal } = summaryOf(shown);
  const leavesStock = document.status === 'draft' && (await amendsUncountedInvoice(ctx, document));
  const instalments = await instalmentsOf(ctx, document);
  const parts = document.type === 'proposal' && (await proposalPartsOf(ctx, document));
  return withDerived(ctx, merged(document, parts, { instalments, lines: shown, taxes, discountTotal, leavesStock }));
}
