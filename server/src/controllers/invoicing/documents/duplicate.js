import { addDays, daysBetween } from '#domain/dates.js';
import { returnsInvoice, supplyOf } from '#domain/documents.js';
import { pricingOptionsOf } from '#domain/pricing/index.js';
import { conflict } from '#server/errors.js';
import { findActive } from '../../workspace/index.js';
import { copyDealLines } from './dealLines.js';
import { insertDraft } from './drafts.js';
import { findDocument } from './find.js';
import { linesOf } from '../../books/index.js';
import { withTodaysRecovery } from './lineTaxes.js';
import { filesOf, linkFiles } from './proposalParts.js';
import { warnOfDuplicates } from './warnings.js';

export async function copyAsDraft(ctx, original, overrides) {
  const { type, partyId, warehouseId, restock, orderReference, notes, introduction, terms, depositPercent } = original;
  const fields = {
    type,
    warehouseId,
    currency: original.currency,
    categoryId: original.categoryId,
    restock,
    orderReference,
    notes,
    introduction,
    terms,
    depositPercent,
    ...pricingOptionsOf(original),
    ...supplyOf(original),
    ...overrides,
  };
  const lines = await (original.proposalId
    ? copyDealLines(ctx, original, Boolean(fields.proposalId))
    : linesOf(ctx, original.id));
  // The ticks on an accepted proposal were that client's choice.
  const offered = original.status === 'accepted' ? lines.map((line) => ({ ...line, selected: false })) : lines;
  const draft = await insertDraft(
    ctx,
    await ctx.db.find('clients', partyId),
    fields,
    offered.map((line) => withTodaysRecovery(ctx, line)),
  );
  const urls = (await filesOf(ctx, original)).map(({ url }) => url);
  return urls.length ? { ...draft, files: await linkFiles(ctx, draft, urls) } : draft;
}

export async function duplicateDocument(ctx, { id }) {
  const original = await findDocument(ctx, id);
  ctx.demand(ctx.area, 'view');
  if (returnsInvoice(original)) throw conflict('validation:returnNeedsInvoice');
  await findActive(ctx, 'clients', original.partyId, 'partyId');
  const dueDate = addDays(ctx.today, daysBetween(original.issueDate, original.dueDate));
  const draft = await copyAsDraft(ctx, original, {
    dueDate,
    serviceFrom: null,
    serviceTo: null,
    taxRounding: ctx.workspace.taxRounding,
  });
  await warnOfDuplicates(ctx, draft);
  return draft;
}
