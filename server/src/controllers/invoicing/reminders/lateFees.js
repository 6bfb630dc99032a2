import { daysBetween } from '#domain/dates.js';
import { fromBase } from '#domain/exchange.js';
import { percentOf, sumOf } from '#domain/money.js';
import { unnamedTax } from '#domain/pricing/index.js';
import { interestOn } from '#domain/reminders.js';
import { translator } from '#server/config/translate.js';
import { exists } from '#server/db/queries.js';
import { exchangeTermsOf, postingDate } from '../../books/index.js';
import { insertDraft } from '../documents/drafts.js';
import { recordEvent } from '../documents/history.js';
import { prepareLines } from '../documents/lines.js';
import { issueOrAnnounce } from '../documents/readiness.js';
import { formatsIn } from '../formatsIn.js';

const feesOn = (ctx, { id }) => ctx.db.selectFrom('lateFees').where('documentId', '=', id);

// Each late part bears interest from its own due date, for the days that no earlier fee has covered.
async function interestLines(ctx, invoice, rate, { t, money, percent, date }) {
  const { until } = await feesOn(ctx, invoice)
    .select((eb) => eb.fn.max('interestTo').as('until'))
    .executeTakeFirst();
  return invoice.owedParts.map(({ dueDate, amount }) => {
    const since = until > dueDate ? until : dueDate;
    const days = Math.max(0, daysBetween(since, ctx.today));
    const words = {
      number: invoice.number,
      amount: money(amount),
      rate: percent(rate),
      count: days,
      until: date(ctx.today),
    };
    return { description: t('mail:lateFee.interest', words), unitPrice: interestOn(amount, rate, days) };
  });
}

async function linesFor(ctx, client, invoice) {
  const { feeAmount, feePercent, interestRate } = invoice.step;
  const formats = formatsIn(ctx, client.language ?? ctx.workspace.defaultLanguage, { currency: invoice.currency });
  // A fixed fee is set in the workspace's currency.
  const fixed = fromBase(feeAmount ?? 0, exchangeTermsOf(ctx, { currency: invoice.currency }), ctx.workspace.currency);
  const fee = {
    description: formats.t('mail:lateFee.fee', { number: invoice.number }),
    unitPrice: fixed + percentOf(invoice.owed, feePercent ?? 0),
  };
  const interest = interestRate ? await interestLines(ctx, invoice, interestRate, formats) : [];
  return {
    lines: [fee, ...interest].filter(({ unitPrice }) => unitPrice > 0),
    hasInterest: sumOf(interest, 'unitPrice') > 0,
  };
}

// A charge for paying late is no sale, so the tax report keeps it apart from what is sold at 0%.
function outsideTax(ctx, client) {
  const name = translator(client.language ?? ctx.workspace.defaultLanguage)('mail:lateFee.untaxed');
  return { ...unnamedTax(0), category: 'outOfScope', name, reason: name };
}

// Bills the fee of the step that has come as an invoice of its own, due at once and with no tax. Answers its id, if any.
export async function chargeLateFee(ctx, client, invoice) {
  const { step, lateInvoiceId, hasInstalments, dueDate } = invoice;
  if (lateInvoiceId || !(step.feeAmount || step.feePercent || step.interestRate)) return null;
  const key = { instalment: hasInstalments ? dueDate : '', step: step.days };
  if (await exists(feesOn(ctx, invoice).where((eb) => eb.and(key)))) return null;
  const { lines, hasInterest } = await linesFor(ctx, client, invoice);
  if (lines.length === 0) return null;

  const [type, issueDate] = ['salesInvoice', postingDate(ctx, 'recurring', ctx.today)];
  const typed = lines.map((line) => ({ ...line, qty: 1, taxRate: 0 }));
  const draft = await insertDraft(
    ctx,
    client,
    { type, issueDate, dueDate: issueDate, currency: invoice.currency },
    (await prepareLines(ctx, { type }, typed)).map((line) => ({ ...line, taxes: [outsideTax(ctx, client)] })),
  );
  const saved = await ctx.db.find('documents', draft.id);
  // A fee whose e-invoice lacks a detail waits as a draft, and the reminder goes without it.
  const fee = await issueOrAnnounce(ctx, saved, 'lateFeeDrafted');
  await ctx.db.insert('lateFees', {
    ...key,
    documentId: invoice.id,
    feeId: saved.id,
    interestTo: hasInterest ? ctx.today : null,
  });
  if (!fee) return null;
  await recordEvent(ctx, { ...invoice, partyId: client.id }, 'lateFee', { note: fee.number, amount: fee.total });
  return fee.id;
}
