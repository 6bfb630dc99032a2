import { addDays } from '#domain/dates.js';
import { areaOf, isReturn, returnsInvoice, usualNotesOf, usualTermsOf } from '#domain/documents.js';
import { merged } from '#domain/merged.js';
import { pricingOptionsOf, usualPricing } from '#domain/pricing/index.js';
import { invalid } from '#server/errors.js';
import { attachUpload, findActive } from '../../workspace/index.js';
import { checkCategory } from './category.js';
import { settleDeal } from './deal.js';
import { prepareDealLines } from './dealLines.js';
import {
  baseFiguresOf,
  changeDocument,
  documentSearchText,
  exchangeTermsOf,
  linesOf,
  typedTermsOf,
} from '../../books/index.js';
import { findDraft, presentDocument } from './find.js';
import { insertLines, prepareLines, replaceLines } from './lines.js';
import { numberForDraft } from '../numbering/takeNumber.js';
import { saveFiles } from './proposalParts.js';
import { checkReturnDate, repriceReturn } from './returnPricing.js';
import { optionsAfter, priceToSave } from './totals.js';
import { warnOfDuplicates } from './warnings.js';

function datesOf(ctx, party, { type, issueDate, dueDate, serviceFrom, serviceTo }) {
  if (serviceTo && !serviceFrom) throw invalid({ serviceFrom: 'required' });
  if (serviceTo && serviceTo < serviceFrom) throw invalid({ serviceTo: 'beforeStart' });
  const issued = issueDate ?? ctx.today;
  const due = (!isReturn({ type }) && dueDate) || addDays(issued, usualTermsOf(type, party, ctx.workspace));
  if (due < issued) throw invalid({ dueDate: 'beforeIssueDate' });
  return { issueDate: issued, dueDate: due };
}

export async function checkChoices(ctx, input, before = {}) {
  const isNew = (field) => input[field] && input[field] !== before[field];
  if (isNew('warehouseId')) await findActive(ctx, 'warehouses', input.warehouseId, 'warehouseId');
  if (isNew('categoryId')) await checkCategory(ctx, { ...before, ...input }, input.categoryId);
  if (isNew('attachmentUrl')) await attachUpload(ctx, input.attachmentUrl, { area: ctx.area, field: 'attachmentUrl' });
}

// Every new document starts here, whatever made it.
export async function insertDraft(ctx, party, fields, preparedLines) {
  const options = optionsAfter(usualPricing(ctx.workspace, fields), fields);
  const { lines: pricedLines, totals } = priceToSave(merged(fields, options), preparedLines);
  const terms = exchangeTermsOf(ctx, fields);
  const baseFigures = baseFiguresOf(ctx, merged(terms, totals));
  const values = merged(
    fields,
    terms,
    baseFigures,
    { baseBalance: baseFigures.baseTotal },
    datesOf(ctx, party, fields),
    options,
    totals,
    {
      balance: totals.total,
      number: await numberForDraft(ctx, fields.type),
      partyId: party.id,
      partyName: party.name,
      createdById: ctx.user?.id ?? null,
    },
  );
  const draft = await ctx.db.create('documents', merged(values, { searchText: documentSearchText(values) }));
  const lines = await insertLines(ctx, draft.id, pricedLines);
  ctx.audit('create', 'document', draft, { module: areaOf(draft) });
  return presentDocument(ctx, draft, lines);
}

export async function createDocument(ctx, { lines, restock, files, ...fields }) {
  ctx.demand(areaOf(fields));
  const party = await findActive(ctx, 'clients', fields.partyId, 'partyId');
  await checkChoices(ctx, fields);
  const notes = fields.notes ?? usualNotesOf(fields, ctx.workspace);
  const currency = fields.currency ?? party.currency ?? ctx.workspace.currency;
  const terms = await typedTermsOf(ctx, merged(fields, { currency }));
  const draft = await insertDraft(
    ctx,
    party,
    merged(fields, terms, { notes }, isReturn(fields) && { restock }),
    await prepareLines(ctx, merged(fields, { party }), lines),
  );
  if (files?.length) draft.files = await saveFiles(ctx, draft, files);
  await warnOfDuplicates(ctx, draft);
  return draft;
}

async function editedLines(ctx, draft, party, lines) {
  const savedLines = await linesOf(ctx, draft.id);
  if (!lines) return savedLines;
  if (returnsInvoice(draft)) return repriceReturn(ctx, draft, lines, savedLines);
  return (draft.proposalId ? prepareDealLines : prepareLines)(ctx, { ...draft, party, savedLines }, lines);
}

// Answers { options }, and { lines, totals } too if the changes touch the price. A return is priced as its invoice was.
async function repriced(ctx, draft, party, fields, lines) {
  const options = optionsAfter(draft, fields);
  const [changed] = Object.entries(pricingOptionsOf(draft)).find(([name, value]) => value !== options[name]) ?? [];
  if (changed && returnsInvoice(draft)) throw invalid({ [changed]: 'documents:fixedField' });
  if (!changed && !lines) return { options };
  return { options, ...priceToSave({ ...draft, ...options }, await editedLines(ctx, draft, party, lines)) };
}

// A credit note keeps its invoice's currency and rate, and an invoice of a deal its proposal's currency.
function termsAfter(ctx, before, fields) {
  const currency = fields.currency ?? before.currency;
  const isSame = currency === before.currency;
  const exchangeRate = fields.exchangeRate ?? (isSame ? before.exchangeRate : undefined);
  if (isSame && exchangeRate === before.exchangeRate) return { currency, exchangeRate };
  if (returnsInvoice(before) || (before.proposalId && !isSame)) {
    throw invalid({ [isSame ? 'exchangeRate' : 'currency']: 'documents:fixedField' });
  }
  return typedTermsOf(ctx, { currency, exchangeRate });
}

export async function updateDocument(ctx, { id, type, lines, files, ...fields }) {
  const before = await findDraft(ctx, id);
  const changesParty = Boolean(fields.partyId) && fields.partyId !== before.partyId;
  if (type && type !== before.type) throw invalid({ type: 'documents:fixedField' });
  if (changesParty && (returnsInvoice(before) || before.proposalId || before.revision > 1))
    throw invalid({ partyId: 'documents:fixedField' });
  const party = await (changesParty
    ? findActive(ctx, 'clients', fields.partyId, 'partyId')
    : ctx.db.find('clients', before.partyId));
  await checkChoices(ctx, fields, before);

  if (fields.restock === false && !isReturn(before)) throw invalid({ restock: 'documents:fixedField' });
  const { options, lines: pricedLines, totals } = await repriced(ctx, before, party, fields, lines);
  const dates = datesOf(ctx, party, { ...before, ...fields });
  if (returnsInvoice(before)) checkReturnDate(await ctx.db.find('documents', before.sourceDocId), dates.issueDate);
  const terms = await termsAfter(ctx, before, fields);
  const changes = { ...fields, ...terms, ...dates, partyName: party.name, ...options, ...totals };
  const draft = await changeDocument(ctx, before, changes);
  ctx.audit('edit', 'document', draft, { before });
  await warnOfDuplicates(ctx, draft);
  const savedLines = pricedLines && (await replaceLines(ctx, id, pricedLines));
  if (files) await saveFiles(ctx, draft, files);
  if (draft.isDeposit) await settleDeal(ctx, draft);
  return presentDocument(ctx, draft, savedLines);
}

export async function deleteDocument(ctx, { id }) {
  const draft = await findDraft(ctx, id);
  await ctx.db.remove('documents', id);
  ctx.audit('delete', 'document', draft);
}
