import { isUnpaid } from '#domain/documents.js';
import { html } from '../html.js';
import { field, notice } from '../parts.js';
import { textBlock } from './paper.js';

function payForm({ document, formats: { t, money }, form, amountText }) {
  const { providers, payable } = document;
  const amount = field({
    name: 'amount',
    label: t('sharing:amount'),
    value: form.amount ?? amountText,
    help: t('sharing:amountHelp', { amount: money(payable) }),
    error: form.errors?.amount,
    attributes: html`inputmode="decimal" autocomplete="off" maxlength="30" required`,
  });
  const button = (provider, index) =>
    html`<button class="button ${index > 0 && 'secondary'}" name="provider" value="${provider}">
      ${t(`sharing:payWith.${provider}`)}
    </button>`;
  return html`<form method="post" class="stack">
    <input type="hidden" name="intent" value="pay" />${amount}${providers.map(button)}
  </form>`;
}

function paymentList({ document: { payments }, formats: { t, money, date } }) {
  const received = payments.filter(({ status }) => status === 'succeeded').slice(-10);
  const row = (payment) =>
    html`<li class="row">
      <span>${date(payment.date)}<small>${t(`terms:method.${payment.method}`)}</small></span>
      <span class="sum">${money(payment.amount)}</span>
    </li>`;
  return (
    received.length > 0 &&
    html`<section>
      <h2>${t('sharing:received')}</h2>
      <ul class="lines">
        ${received.map(row)}
      </ul>
    </section>`
  );
}

// What an invoice's page offers: `main` goes in the card with the balance, `more` below it.
export function payPanel(view) {
  const { document, formats } = view;
  const { t, money } = formats;
  const isOwed = isUnpaid(document);
  const last = isOwed && document.payments.at(-1);
  // Someone who comes back from paying a part sees the form again, and must not think that it failed.
  const justPaid = last?.status === 'succeeded' && last.date === view.today;
  const main = [
    document.status === 'void' && notice('', t('sharing:voided')),
    document.status === 'paid' && notice('good', t(document.paidAmount ? 'sharing:paid' : 'sharing:nothingDue')),
    document.pendingAmount > 0 && notice('waiting', t('sharing:pending', { amount: money(document.pendingAmount) })),
    justPaid && notice('good', t('sharing:partPaid', { amount: money(last.amount) })),
    last?.status === 'failed' && notice('bad', t('sharing:failed')),
    document.payable > 0 && document.providers.length > 0 && payForm(view),
  ];
  const instructions =
    document.paymentInstructions && `${document.paymentInstructions}\n${t('sharing:quote', document)}`;
  return { main, more: [isOwed && textBlock(t('pdf:paymentInstructions'), instructions), paymentList(view)] };
}
