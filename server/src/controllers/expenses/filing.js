import { changeDocument, postingDate } from '../books/index.js';
import { checkCategory, findDocument, findIssuedInvoice } from '../invoicing/index.js';
import { conflict } from '#server/errors.js';
import { categoryNamer } from './categories.js';
import { markToPassOn, passingOf } from './passOn.js';

async function demandPurchase(found) {
  const document = await found;
  if (document.type !== 'purchaseInvoice') throw conflict('expenses:notPurchase', { number: document.number });
  return document;
}

// A purchase's category, and the client to whom it is passed on.
export async function showFiling(ctx, { id }) {
  const { categoryId } = await demandPurchase(findDocument(ctx, id));
  const passing = await passingOf(ctx, id);
  const invoice = passing?.invoiceId && ctx.can('invoices') && (await ctx.db.find('documents', passing.invoiceId));
  return {
    categoryId,
    categoryName: (await categoryNamer(ctx))(categoryId),
    clientId: passing?.clientId,
    clientName: passing && (await ctx.db.find('clients', passing.clientId)).name,
    isPassedOn: Boolean(passing?.invoiceId),
    ...(invoice && { invoiceId: invoice.id, invoiceNumber: invoice.number }),
  };
}

export async function changeFiling(ctx, { id, categoryId, clientId }) {
  const before = await demandPurchase(findIssuedInvoice(ctx, id));
  const changes = {};
  if (categoryId !== undefined && categoryId !== before.categoryId) {
    await checkCategory(ctx, before, categoryId);
    postingDate(ctx, 'undoing', before.issueDate);
    await changeDocument(ctx, before, { categoryId });
    changes.categoryId = [before.categoryId, categoryId];
  }
  if (clientId !== undefined) {
    changes.clientId = [(await passingOf(ctx, id))?.clientId ?? null, clientId];
    await markToPassOn(ctx, before, clientId);
  }
  ctx.audit('edit', 'document', before, { changes });
  return showFiling(ctx, { id });
}
