import { isUnpaid, toldStatusOf } from '#domain/documents.js';
import { instalmentRows } from '#domain/instalments.js';
import { html } from '../html.js';
import { field, notice } from '../parts.js';
import { pairList, textBlock } from './paper.js';
import { payCodeBlock } from './payCode.js';

// The local provider's own name already says that it is a test.
const marked = (t, name, provider, isTest) =>
  isTest && provider !== 'local' ? t('sharing:inTestMode', { name }) : name;

function payForm({ document, formats: { t, money }, form, amountText }) {
  const { providers, testProviders, payable } = document;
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
      ${marked(t, t(`sharing:payWith.${provider}`), provider, testProviders.includes(provider))}
    </button>`;
  return html`<form method="post" class="stack">
    <input type="hidden" name="intent" value="pay" />${amount}${providers.map(button)}
    ${testProviders.length > 0 && html`<p class="muted">${t('sharing:testHelp')}</p>`}
  </form>`;
}

function paymentList({ document: { payments }, formats: { t, money, date } }) {
  const received = payments.filter(({ status }) => status === 'succeeded').slice(-10);
  const row = (day, amount, ...notes) =>
    html`<li class="row">
      <span>${date(day)}${notes.map((note) => note && html`<small>${note}</small>`)}</span>
      <span class="sum">${money(amount)}</span>
    </li>`;
  const rowsOf = ({ method, testMode, amount, credit, refunds, ...payment }) => [
    row(
      payment.date,
      amount,
      marked(t, t(`terms:method.${method}`), method, testMode),
      credit > 0 && t('payments:toCredit', { amount: money(credit) }),
    ),
    refunds.map((refund) => row(refund.date, -refund.amount, t(`terms:ledger.${refund.kind}`))),
  ];
  return (
    received.length > 0 &&
    html`<section>
      <h2>${t('sharing:received')}</h2>
      <ul class="lines">
        ${received.map(rowsOf)}
      </ul>
    </section>`
  );
}

const instalmentList = ({ document: { instalments }, formats }) =>
  instalments.length > 0 &&
  html`<section class="stack">
    <h2>${formats.t('terms:instalment.title')}</h2>
    ${pairList(instalmentRows(instalments, formats))}
  </section>`;

const settledNotice = (invoice, t) =>
  toldStatusOf(invoice) === 'paid' && invoice.paidAmount > 0
    ? notice('good', t('sharing:paid'))
    : notice('', t('sharing:nothingDue'));

// What an invoice's page offers: `main` goes in the card with the balance, `more` below it.
export function payPanel(view) {
  const { document, formats, checkoutResult } = view;
  const { t, money } = formats;
  const isOwed = isUnpaid(document);
  const last = isOwed && document.payments.at(-1);
  // Someone who comes back from paying a part sees the form again, and must not think that it failed.
  const justPaid = last?.status === 'succeeded' && last.date === view.today && !last.refunded;
  const cameBackEmpty = checkoutResult === 'ended' || (checkoutResult === 'unpaid' && isOwed);
  const main = [
    document.status === 'void' && notice('', t('sharing:voided')),
    document.status === 'paid' && settledNotice(document, t),
    document.pendingAmount > 0 && notice('waiting', t('sharing:pending', { amount: money(document.pendingAmount) })),
    cameBackEmpty && notice('waiting', t(`sharing:checkout.${checkoutResult}`)),
    !cameBackEmpty && justPaid && notice('good', t('sharing:partPaid', { amount: money(last.amount) })),
    !cameBackEmpty && last?.status === 'failed' && notice('bad', t('sharing:failed')),
    document.payable > 0 && document.providers.length > 0 && payForm(view),
  ];
  const instructions =
    document.paymentInstructions && `${document.paymentInstructions}\n${t('sharing:quote', document)}`;
  return {
    main,
    more: [
      payCodeBlock(view),
      isOwed && instalmentList(view),
      document.payable > 0 && textBlock(t('pdf:paymentInstructions'), instructions),
      paymentList(view),
    ],
  };
}
