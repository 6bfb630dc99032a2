import { PAYMENT_STATUSES } from '#domain/schemas/payments.js';
import { renderPage } from '#server/pages/frame.js';
import { html } from '#server/pages/html.js';
import { notFound } from '#server/errors.js';
import { applyPaymentReport } from './applyPayment.js';
import { trySync } from './sync.js';
import { UNSETTLED } from './underWay.js';

export const locateCheckout = (db, { id }) =>
  db.selectFrom('checkouts').select('workspaceId').where('id', '=', id).executeTakeFirst();

async function checkoutPage(ctx, checkout, key, actions) {
  const invoice = await ctx.db.find('documents', checkout.documentId);
  ctx.language = invoice.parties?.language ?? ctx.language;
  const values = { amount: ctx.money(checkout.amount, checkout.currency), number: invoice.number };
  const title = ctx.t(`payments:page.${key}.title`);
  const content = html`<div class="card stack">
    <h1>${title}</h1>
    <p>${ctx.t(`payments:page.${key}.text`, values)}</p>
    ${actions?.()}
  </div>`;
  return renderPage({ language: ctx.language, title, firm: ctx.workspace, content });
}

const RESULTS = {
  succeeded: 'succeeded',
  pending: 'pending',
  capturing: 'pending',
  foreign: 'pending',
  failed: 'failed',
  closed: 'ended',
  expired: 'ended',
};

// What to tell the payer about a checkout.
export const checkoutResultOf = ({ status }) => RESULTS[status] ?? 'unpaid';

// Where a payment link ends. Arriving proves nothing, so the provider is asked.
export async function showCheckoutResult(ctx, { id }) {
  await trySync(ctx, await ctx.db.find('checkouts', id), { withRefunds: false });
  const checkout = await ctx.db.find('checkouts', id);
  return checkoutPage(ctx, checkout, checkoutResultOf(checkout));
}

async function findLocalCheckout(ctx, id) {
  const checkout = await ctx.db.find('checkouts', id);
  if (!ctx.providers.local || checkout.provider !== 'local') throw notFound();
  return checkout;
}

export async function showLocalCheckout(ctx, { id }) {
  const checkout = await findLocalCheckout(ctx, id);
  if (!UNSETTLED.includes(checkout.status)) return { redirect: checkout.returnUrl };
  const button = (outcome) =>
    html`<button name="outcome" value="${outcome}" class="button ${outcome !== 'succeeded' && 'secondary'}">
      ${ctx.t(`payments:page.local.${outcome}`)}
    </button>`;
  const outcomes = ['succeeded', ...PAYMENT_STATUSES.filter((it) => it !== 'succeeded')];
  return checkoutPage(
    ctx,
    checkout,
    'local',
    () => html`<form method="post" class="stack">${outcomes.map(button)}</form>`,
  );
}

export async function finishLocalCheckout(ctx, { id, outcome }) {
  const checkout = await findLocalCheckout(ctx, id);
  if (UNSETTLED.includes(checkout.status)) await applyPaymentReport(ctx, id, { status: outcome });
  return { redirect: checkout.returnUrl };
}
