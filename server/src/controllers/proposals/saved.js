import { daysBetween } from '#domain/dates.js';
import { priceDocument, typedPartOf } from '#domain/pricing/index.js';
import { fold } from '#domain/text.js';
import { exists, matching } from '#server/db/queries.js';
import { ascending, tablePage } from '#server/db/sorting.js';
import { conflict } from '#server/errors.js';
import { itemsOn } from '../invoicing/index.js';
import { linesOf } from '../books/index.js';
import { savedTaxes } from '../workspace/index.js';
import { findProposal } from './find.js';

export async function saveProposalForReuse(ctx, { name, documentId }) {
  const proposal = await findProposal(ctx, documentId, 'view', 'documentId');
  const sortName = fold(name);
  if (await exists(ctx.db.selectFrom('savedProposals').where('sortName', '=', sortName))) {
    throw conflict('proposals:nameTaken', {}, 'name');
  }
  const { introduction, terms, notes, depositPercent, issueDate, dueDate } = proposal;
  const { pricesIncludeTax, discountPercent, discountAmount } = proposal;
  // One client's ticks are no guide to the next one's.
  const offered = (await linesOf(ctx, documentId)).map((line) => ({ ...line, selected: false }));
  const { lines, total } = priceDocument(offered, proposal);
  const saved = await ctx.db.create('savedProposals', {
    ...{ name, sortName, introduction, terms, notes, depositPercent, lines },
    ...{ pricesIncludeTax, discountPercent, discountAmount, total, currency: proposal.currency },
    validDays: daysBetween(issueDate, dueDate),
  });
  ctx.audit('create', 'savedProposal', saved);
  return saved;
}

export const SAVED_TABLE = { indexed: { name: ascending('sortName') }, sorted: { total: 'total' } };

export function listSavedProposals(ctx, input) {
  const query = ctx.db.selectFrom('savedProposals').select(['id', 'name', 'sortName', 'total', 'currency']);
  return tablePage(ctx, matching(query, input.q, 'sortName'), input, SAVED_TABLE);
}

// A line whose item has since been deleted becomes free text, and one whose tax has been keeps the bare rate.
export async function showSavedProposal(ctx, { id }) {
  const saved = await ctx.db.find('savedProposals', id);
  const items = await itemsOn(ctx, saved.lines);
  const taxIds = new Set((await savedTaxes(ctx)).map((tax) => tax.id));
  const lines = saved.lines.map((line) => ({
    ...typedPartOf(line),
    itemId: items.has(line.itemId) ? line.itemId : null,
    ...(line.taxIds?.every((taxId) => taxIds.has(taxId)) ? { taxes: line.taxes } : { taxIds: [] }),
  }));
  return { ...saved, lines };
}

export async function deleteSavedProposal(ctx, { id }) {
  const saved = await ctx.db.find('savedProposals', id);
  await ctx.db.remove('savedProposals', id);
  ctx.audit('delete', 'savedProposal', saved);
}
