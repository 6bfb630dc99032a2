import { sql } from 'kysely';
import { isIssued } from '#domain/documents.js';
import { conflict, notFound } from '#server/errors.js';
import { findActive } from '../workspace/index.js';
import { linesOf } from '../books/index.js';
import { FIRST_LINE } from './list.js';

// An expense is billed for as long as its line is on an invoice that is not void.
const BILLED_ON = sql`(select invoices.id from "documentLines" as lines
  join documents as invoices on invoices.id = lines."documentId" and invoices."workspaceId" = lines."workspaceId"
  where lines."documentId" = passed."lineDocumentId" and lines."workspaceId" = passed."workspaceId"
    and lines.id = passed."lineId" and invoices.status <> 'void')`;

const passedOn = (ctx) => ctx.db.selectFrom('passedOnExpenses as passed');

export const passingOf = (ctx, documentId) =>
  passedOn(ctx).selectAll().select(BILLED_ON.as('invoiceId')).where('documentId', '=', documentId).executeTakeFirst();

async function refuseIfBilled(ctx, passing, field) {
  if (!passing?.invoiceId) return;
  const { number } = await ctx.db.find('documents', passing.documentId);
  throw conflict('expenses:alreadyPassedOn', { number }, field);
}

// With no client, it is not to be passed on after all.
export async function markToPassOn(ctx, expense, clientId) {
  const before = await passingOf(ctx, expense.id);
  if (clientId === (before?.clientId ?? null)) return;
  await refuseIfBilled(ctx, before, 'clientId');
  if (before) await ctx.db.remove('passedOnExpenses', before.id);
  if (!clientId) return;
  await findActive(ctx, 'clients', clientId, 'clientId');
  await ctx.db.create('passedOnExpenses', { documentId: expense.id, clientId });
}

const RETURNED = sql`(select coalesce(sum("baseSubtotal" + "baseTaxExpense"), 0) from documents as returned
  where returned."sourceDocId" = documents.id and returned.type = 'purchaseReturn' and returned.status not in ('draft', 'void'))`;
const COST = sql`"baseSubtotal" + "baseTaxExpense" - ${RETURNED}`;

// What waits for this client's next invoice, each at what it cost the firm.
export async function listToPassOn(ctx, { id }) {
  await ctx.db.find('clients', id);
  const items = await passedOn(ctx)
    .innerJoin('documents', 'documents.id', 'passed.documentId')
    .select(['documents.id', 'issueDate as date', FIRST_LINE.as('description'), COST.as('amount')])
    .where('clientId', '=', id)
    .where('status', '<>', 'void')
    .where(BILLED_ON, 'is', null)
    .where(COST, '>', 0)
    .orderBy('issueDate')
    .orderBy('documents.id')
    .execute();
  return { items, nextCursor: null };
}

async function claim(ctx, invoice, lineId, expenseId, field) {
  const passing = await passingOf(ctx, expenseId);
  const isForThisInvoice = passing?.clientId === invoice.partyId && invoice.type === 'salesInvoice';
  if (!passing) throw notFound(field);
  if (!isForThisInvoice || !isIssued(await ctx.db.find('documents', expenseId)))
    throw conflict('expenses:notForThisInvoice', {}, field);
  if (passing.lineId === lineId) return;
  await refuseIfBilled(ctx, passing, field);
  await ctx.db.update('passedOnExpenses', passing, { lineId, lineDocumentId: invoice.id });
}

// Lets an action that saves a draft take an `expenseId` on its lines.
export const passingOnExpenses = (save) => async (ctx, input) => {
  const draft = await save(ctx, input);
  for (const [index, { expenseId }] of (input.lines ?? []).entries())
    if (expenseId) await claim(ctx, draft, draft.lines[index].id, expenseId, `lines[${index}].description`);
  return draft;
};

// The copy that corrects an invoice takes over its expenses, line for line.
export const keepingExpenses = (correct) => async (ctx, input) => {
  const copy = await correct(ctx, input);
  const lineIds = (await linesOf(ctx, input.id)).map(({ id }) => id);
  for (const passing of await passedOn(ctx).selectAll().where('clientId', '=', copy.partyId).execute()) {
    const line = copy.lines[lineIds.indexOf(passing.lineId)];
    if (line) await ctx.db.update('passedOnExpenses', passing, { lineId: line.id, lineDocumentId: copy.id });
  }
  return copy;
};

// A bill that was to be passed on still is once it has been corrected.
export const carryOverPassing = (ctx, original, copy) =>
  ctx.db.updateTable('passedOnExpenses').set('documentId', copy.id).where('documentId', '=', original.id).execute();
