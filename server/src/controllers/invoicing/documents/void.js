import { canVoid, isIssued, isReturn } from '#domain/documents.js';
import { conflict } from '#server/errors.js';
import { reverseStock } from '../../inventory/index.js';
import { postingDate, reverseEntries, changeDocument } from '../../books/index.js';
import { demandNothingBilled, settleDeal } from './deal.js';
import { copyAsDraft } from './duplicate.js';
import { findDocument, presentDocument, findIssuedInvoice } from './find.js';
import { recordEvent } from './history.js';

const returnsOn = (ctx, { id }) =>
  ctx.db
    .selectFrom('documents')
    .select(['id', 'status'])
    .where('sourceDocId', '=', id)
    .where('type', 'in', ['salesReturn', 'purchaseReturn'])
    .where('status', '<>', 'void')
    .execute();

export async function voidDocument(ctx, { id }) {
  const before = await findDocument(ctx, id);
  if (before.status === 'void') throw conflict('documents:alreadyVoid', { number: before.number });
  const returns = await returnsOn(ctx, before);
  if (!canVoid(before) || returns.some(isIssued)) throw conflict('documents:cannotVoid', { number: before.number });
  if (isIssued(before) && before.type !== 'proposal')
    postingDate(ctx, isReturn(before) ? 'undoing' : 'voiding', before.issueDate);
  if (before.status === 'accepted') await demandNothingBilled(ctx, before);
  if (isReturn(before)) await reverseEntries(ctx, { returnId: id });
  // A draft return could never be sent now.
  for (const draft of returns) await voidDocument(ctx, draft);
  await reverseStock(ctx, { cause: 'void', causeId: id });
  const voided = await changeDocument(ctx, before, { status: 'void', creditedAmount: 0 });
  await settleDeal(ctx, voided);
  await recordEvent(ctx, voided, 'voided');
  ctx.audit('void', 'document', voided, { before });
  return presentDocument(ctx, voided);
}

export async function correctDocument(ctx, { id }) {
  const invoice = await findIssuedInvoice(ctx, id);
  ctx.demand(ctx.area, 'create');
  await voidDocument(ctx, { id });
  const { issueDate, dueDate, supplierNumber, attachmentUrl, privateNotes, proposalId, isDeposit } = invoice;
  const copy = await copyAsDraft(ctx, invoice, {
    sourceDocId: id,
    exchangeRate: invoice.exchangeRate,
    issueDate,
    dueDate,
    supplierNumber,
    attachmentUrl,
    privateNotes,
    proposalId,
    isDeposit,
  });
  await ctx.publish('document.corrected', invoice, { copy });
  return copy;
}
