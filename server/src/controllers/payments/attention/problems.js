import { formatMoney } from '#domain/money.js';
import { exists, filtered } from '#server/db/queries.js';
import { notify } from '../../notifications/index.js';
import { creditsOf } from '../../books/index.js';

// The values of a payment's templates.
export const paymentValues = (invoice, amount) => (language) => {
  const money = (minor) => formatMoney(minor, invoice.currency, language);
  return {
    client: { name: invoice.partyName },
    invoice: { number: invoice.number, balance: money(invoice.unpaid ? invoice.balance : 0) },
    payment: { amount: money(amount) },
  };
};

// A problem's kind is also its notification's event.
export async function flagProblem(ctx, kind, invoice, details) {
  await ctx.db.create('moneyProblems', { kind, documentId: invoice.id, ...details });
  await notify(ctx, {
    event: kind,
    area: 'invoices',
    link: '/attention',
    values: paymentValues(invoice, details.amount),
  });
}

// One stands for all that a provider refuses, until it takes a checkout again or its keys change.
export async function flagRefusal(ctx, { provider, documentId, amount }, note) {
  if (await exists(filtered(ctx.db.selectFrom('moneyProblems'), { kind: 'providerRefused', provider }))) return;
  await flagProblem(ctx, 'providerRefused', await ctx.db.find('documents', documentId), { provider, amount, note });
}

const problems = (ctx, kinds) => ctx.db.deleteFrom('moneyProblems').where('kind', 'in', kinds);

// The invoice was paid after all, or closed.
export const clearInvoiceProblems = (ctx, documentId) =>
  problems(ctx, ['paymentFailed', 'chargedBack', 'foreignCurrency']).where('documentId', '=', documentId).execute();

export const clearRefusal = (ctx, provider) =>
  problems(ctx, ['providerRefused']).where('provider', '=', provider).execute();

export const clearUnconfirmed = (ctx, { provider, documentId, amount, paymentId }) =>
  filtered(problems(ctx, ['unconfirmed']), { provider, documentId, amount })
    .where('paymentId', paymentId ? '=' : 'is', paymentId)
    .execute();

export const clearChargebackProblems = (ctx, refundId) =>
  problems(ctx, ['chargedBack', 'unrecovered']).where('refundId', '=', refundId).execute();

export const clearRefundProblems = (ctx, paymentId) =>
  problems(ctx, ['refundFailed', 'unconfirmed']).where('paymentId', '=', paymentId).execute();

// A test payment was reversed, with all that followed from it.
export const clearPaymentProblems = (ctx, paymentId) =>
  ctx.db.deleteFrom('moneyProblems').where('paymentId', '=', paymentId).execute();

// Money waits for a decision only while it is still in the client's credit. The oldest is taken to be spent first.
export async function trimCreditProblems(ctx, partyId) {
  const waiting = await ctx.db
    .selectFrom('moneyProblems')
    .innerJoin('documents', 'documents.id', 'moneyProblems.documentId')
    .leftJoin('refunds', 'refunds.id', 'moneyProblems.refundId')
    .select(['moneyProblems.id', 'moneyProblems.amount', 'documents.currency'])
    .where('documents.partyId', '=', partyId)
    .where((eb) =>
      eb.or([
        eb('moneyProblems.kind', '=', 'overpaid'),
        eb('moneyProblems.kind', '=', 'refundFailed').and('refunds.kind', '=', 'creditRefund'),
      ]),
    )
    .orderBy('moneyProblems.id', 'desc')
    .execute();
  const credits = waiting.length ? await creditsOf(ctx, { partyId, side: 'sales' }) : [];
  for (const problem of waiting) {
    const left = credits.find(({ currency }) => currency === problem.currency) ?? { amount: 0 };
    const amount = Math.min(problem.amount, left.amount);
    left.amount -= amount;
    if (amount === 0) await ctx.db.remove('moneyProblems', problem.id);
    else if (amount < problem.amount) await ctx.db.update('moneyProblems', problem, { amount });
  }
}
