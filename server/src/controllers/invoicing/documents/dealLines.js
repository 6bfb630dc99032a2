import { isCarried, isDeduction } from '#domain/pricing/index.js';
import { invalid } from '#server/errors.js';
import { linesOf } from '../../books/index.js';
import { keepingFigures, prepareLines } from './lines.js';
import { deductionsOf, dealBilledBy } from './deal.js';

async function prepareDeposit(ctx, draft, typedLines) {
  const withItem = typedLines.findIndex((line) => line.itemId);
  if (withItem >= 0) throw invalid({ [`lines[${withItem}].itemId`]: 'proposals:depositHasNoItems' });
  return (await prepareLines(ctx, draft, typedLines)).map((line) =>
    keepingFigures(line, draft.savedLines.filter(isCarried)),
  );
}

// The edited lines of a deposit or a final invoice. Deductions are kept as they are, whatever was sent for them.
export async function prepareDealLines(ctx, draft, typedLines) {
  if (draft.isDeposit) return prepareDeposit(ctx, draft, typedLines);
  const deductions = draft.savedLines.filter(isDeduction);
  const isDeducting = (line) => deductions.some((it) => it.id === line.id || it.description === line.description);
  const own = typedLines.filter((line) => !line.sourceLineId && !isDeducting(line));
  return [...(await prepareLines(ctx, draft, own)), ...deductions];
}

// The lines of a copy. One that stays in the deal deducts the deposits as they now stand; any other is a new sale.
export async function copyDealLines(ctx, original, staysInDeal) {
  const lines = (await linesOf(ctx, original.id)).filter((line) => !isDeduction(line));
  if (!staysInDeal) return lines.map((line) => (isCarried(line) ? { ...line, kind: 'item' } : line));
  if (original.isDeposit) return lines;
  return [...lines, ...(await deductionsOf(ctx, await dealBilledBy(ctx, original)))];
}
