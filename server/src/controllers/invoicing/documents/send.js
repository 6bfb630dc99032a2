import { serviceFromOf } from '#domain/countries/presets.js';
import { areaOf, isReturn, returnsInvoice } from '#domain/documents.js';
import { demandPrintable } from '#server/pdf/index.js';
import { findActive } from '../../workspace/index.js';
import { postingDate, changeDocument, linesOf } from '../../books/index.js';
import { numberForIssue } from '../numbering/takeNumber.js';
import { settleDeal } from './deal.js';
import { warnOfUnreadyProposal } from './proposalWarnings.js';
import { findDraft, presentDocument, findIssuedInvoice } from './find.js';
import { recordEvent } from './history.js';
import { replaceLines } from './lines.js';
import { partiesOf } from './parties.js';
import { repriceReturn } from './returnPricing.js';
import { creditReturn } from './returns.js';
import { moveDocumentStock, planStock } from './stock.js';
import { totalsOf } from './totals.js';
import { warnOfDuplicates } from './warnings.js';

// An issued document cannot be shortened, so it must be printable before.
const checkPrintable = ({ introduction, notes, terms }, lines) =>
  demandPrintable([introduction, notes, terms, lines.map((line) => line.description)], 0.9);

// Another return may have been issued, or the invoice voided, since this one was drafted.
async function finalLinesOf(ctx, draft) {
  const lines = await linesOf(ctx, draft.id);
  if (!returnsInvoice(draft)) return lines;
  await findIssuedInvoice(ctx, draft.sourceDocId);
  return replaceLines(ctx, draft.id, await repriceReturn(ctx, draft, lines));
}

async function draftToSend(ctx, { id, warehouseId }) {
  const draft = await findDraft(ctx, id);
  if (warehouseId) await findActive(ctx, 'warehouses', warehouseId, 'warehouseId');
  return { ...draft, warehouseId: warehouseId ?? draft.warehouseId };
}

// Answers with the warnings, or the refusal, that sending would bring.
export async function checkSend(ctx, input) {
  const draft = await draftToSend(ctx, input);
  const lines = await linesOf(ctx, draft.id);
  checkPrintable(draft, lines);
  const { warehouseId } = await planStock(ctx, draft, lines);
  await warnOfDuplicates(ctx, draft);
  if (draft.type === 'proposal') warnOfUnreadyProposal(ctx, draft, lines);
  return { warehouseId, issueDate: draft.issueDate, dueDate: draft.dueDate };
}

// Checks no permission: a client's acceptance also issues the deposit through here.
export async function issueDraft(ctx, draft, version) {
  if (draft.type !== 'proposal') postingDate(ctx, 'issue', draft.issueDate, { field: 'issueDate' });
  const lines = await finalLinesOf(ctx, draft);
  checkPrintable(draft, lines);
  const totals = totalsOf(draft, lines);
  const parties = await partiesOf(ctx, draft);
  const issued = await changeDocument(ctx, draft, {
    version,
    number: await numberForIssue(ctx, draft),
    status: 'sent',
    sentAt: ctx.now,
    parties,
    serviceFrom: serviceFromOf(draft, ctx.workspace),
    partyName: parties.party.name,
    warehouseId: await moveDocumentStock(ctx, draft, lines),
    ...totals,
    // A return is used up at once, on its invoice or as credit, and so has no balance of its own.
    ...(isReturn(draft) && { creditedAmount: totals.total }),
  });
  await recordEvent(ctx, issued, 'sent', { amount: issued.total });
  if (isReturn(issued)) await creditReturn(ctx, issued);
  await ctx.publish('document.issued', issued);
  await settleDeal(ctx, issued);
  ctx.audit('send', 'document', issued, { before: draft, module: areaOf(issued) });
  return presentDocument(ctx, issued, lines);
}

export const sendDocument = async (ctx, input) => issueDraft(ctx, await draftToSend(ctx, input), input.version);
