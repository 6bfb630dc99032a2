import { isDeduction } from '#domain/proposals.js';
import { priceLines } from '#domain/totals.js';
import { invalid } from '#server/errors.js';
import { linesOf } from '../../books/index.js';
import { prepareLines } from './lines.js';
import { deductionsOf, dealBilledBy } from './deal.js';

const PRICING = ['qty', 'unitPrice', 'taxRate', 'discount'];

async function repriceDeposit(ctx, draft, typedLines, saved) {
  const withItem = typedLines.findIndex((line) => line.itemId);
  if (withItem >= 0) throw invalid({ [`lines[${withItem}].itemId`]: 'proposals:depositHasNoItems' });
  return (await prepareLines(ctx, draft.type, typedLines)).map((line) => {
    const same = saved.find((it) => PRICING.every((name) => it[name] === line[name]));
    return same ? { ...line, tax: same.tax } : line;
  });
}

// Prices the edited lines of a deposit or a final invoice. Deductions are kept as they are, whatever was sent for them.
export async function repriceDealLines(ctx, draft, typedLines) {
  const saved = await linesOf(ctx, draft.id);
  if (draft.isDeposit) return repriceDeposit(ctx, draft, typedLines, saved);
  const deductions = saved.filter((line) => isDeduction(draft, line));
  const isOwn = (line) => !line.sourceLineId && !deductions.some((it) => it.description === line.description);
  return [...(await prepareLines(ctx, draft.type, typedLines.filter(isOwn))), ...deductions];
}

// The lines of a copy. One that stays in the deal deducts the deposits as they now stand; any other is a new sale.
export async function copyDealLines(ctx, original, staysInDeal) {
  const lines = (await linesOf(ctx, original.id)).filter((line) => !isDeduction(original, line));
  if (!staysInDeal) return priceLines(lines);
  if (original.isDeposit) return lines;
  return [...lines, ...(await deductionsOf(ctx, await dealBilledBy(ctx, original)))];
}
