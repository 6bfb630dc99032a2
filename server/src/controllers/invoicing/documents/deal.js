import { isIssued, ISSUED_STATUSES, returnsInvoice } from '#domain/documents.js';
import { sumOf } from '#domain/money.js';
import { BLANK_LINE, isDeduction, minus, negated, priceDocument, sumLines } from '#domain/pricing/index.js';
import { translator } from '#server/config/translate.js';
import { total } from '#server/db/queries.js';
import { conflict } from '#server/errors.js';
import { changeDocument, linesOf } from '../../books/index.js';
import { replaceLines } from './lines.js';
import { partiesOf } from './parties.js';
import { returnableLines } from './returnPricing.js';

// A deal is an accepted proposal with the invoices that bill it: any deposits, and at most one final invoice.

async function withStandingLines(ctx, deposit) {
  const billed = await returnableLines(ctx, deposit.id);
  const lines = billed.map((line) => ({ id: line.id, taxRate: line.taxRate, ...minus(line, line.returned) }));
  return { ...deposit, lines, standing: sumLines(lines).total };
}

// Void invoices are left out. A deposit's `lines` and `standing` are what credit notes have left of it.
export async function dealOf(ctx, proposal) {
  const invoices = await ctx.db
    .selectFrom('documents')
    .selectAll()
    .where('proposalId', '=', proposal.id)
    .where('status', '<>', 'void')
    .orderBy('id')
    .execute();
  const deposits = [];
  for (const deposit of invoices.filter((it) => it.isDeposit)) deposits.push(await withStandingLines(ctx, deposit));
  const invoice = invoices.find((it) => !it.isDeposit) ?? null;
  return { proposal, deposits, invoice, unbilled: proposal.total - sumOf(deposits, 'standing') };
}

// The tax is carried and not worked out, so that a deposit and its deduction cancel to the cent.
export function carriedLine({ amount, tax, taxes }, details) {
  return { ...BLANK_LINE, qty: 1, amount, tax, taxes, ...details };
}

export const clientWordsFor = async (ctx, document) => translator((await partiesOf(ctx, document)).language);

export async function deductionsOf(ctx, { proposal, deposits }) {
  const t = await clientWordsFor(ctx, proposal);
  return deposits.filter(isIssued).flatMap(({ number, lines }) =>
    lines
      .filter(({ amount, tax }) => amount || tax)
      .map((line) =>
        carriedLine(negated(line), {
          kind: 'deduction',
          description: t('proposals:deductionLine', { number }),
          sourceLineId: line.id,
        }),
      ),
  );
}

async function keepDeductionsTrue(ctx, deal) {
  const { invoice } = deal;
  const [lines, deductions] = [await linesOf(ctx, invoice.id), await deductionsOf(ctx, deal)];
  const { lines: wanted } = priceDocument([...lines.filter((line) => !isDeduction(line)), ...deductions], invoice);
  const totals = sumLines(wanted);
  if (isIssued(invoice)) {
    // More is now billed in deposits than the invoice took off.
    if (totals.total < invoice.total) throw conflict('proposals:alreadyInvoiced', { number: invoice.number });
    return;
  }
  if (totals.total < 0) throw conflict('proposals:depositsExceedInvoice', { number: invoice.number });
  await replaceLines(ctx, invoice.id, wanted);
  const after = await changeDocument(ctx, invoice, totals);
  ctx.audit('edit', 'document', after, { before: invoice, module: 'invoices' });
}

export const dealBilledBy = async (ctx, { proposalId }) => dealOf(ctx, await ctx.db.find('documents', proposalId));

// Goods come back on the final invoice at their whole price, so only the deal as a whole can limit its credit notes.
async function demandCreditWithinDeal(ctx, { deposits, invoice }) {
  if (!invoice) return;
  const issued = [...deposits, invoice].filter(isIssued);
  const billed = sumOf(issued, 'total') - sumOf(issued, 'writtenOff');
  const ids = issued.map(({ id }) => id);
  const { credited } = await ctx.db
    .selectFrom('documents')
    .select(total('total').as('credited'))
    .where('sourceDocId', 'in', ids)
    .where('type', '=', 'salesReturn')
    .where('status', 'in', ISSUED_STATUSES)
    .executeTakeFirst();
  if (credited > billed) throw conflict('proposals:creditExceedsJob', { total: ctx.money(billed, invoice.currency) });
}

// Call this after a document has changed. It refuses what would bill a deal twice, leave part of it unbilled or credit
// more than it billed, and brings a draft final invoice up to date.
export async function settleDeal(ctx, changed) {
  const billing = returnsInvoice(changed) ? await ctx.db.find('documents', changed.sourceDocId) : changed;
  const isNewCredit = changed !== billing && isIssued(changed);
  if (!billing.isDeposit && !(billing.proposalId && isNewCredit)) return;
  const deal = await dealBilledBy(ctx, billing);
  if (isNewCredit) await demandCreditWithinDeal(ctx, deal);
  if (!billing.isDeposit) return;
  const { invoice, unbilled, proposal } = deal;
  if (unbilled < 0)
    throw conflict('proposals:depositsExceedJob', { total: ctx.money(proposal.total, proposal.currency) });
  // A draft was never deducted.
  if (!invoice || !changed.sentAt) return;
  if (changed === billing && isIssued(invoice)) throw conflict('proposals:alreadyInvoiced', { number: invoice.number });
  await keepDeductionsTrue(ctx, deal);
}

export async function demandNothingBilled(ctx, proposal) {
  const { deposits, invoice } = await dealOf(ctx, proposal);
  const billed = invoice ?? deposits.find(({ standing }) => standing > 0);
  if (billed) throw conflict('proposals:hasInvoices', { number: proposal.number });
}
