import { isUnpaid } from '#domain/documents.js';
import { depositAskedFor } from '#domain/pricing/index.js';
import { packagesOf } from '#domain/proposals.js';
import { html } from '../html.js';
import { field, notice } from '../parts.js';
import { signaturePad, signedBlock } from './signature.js';

function nameField({ form, formats: { t } }, intent) {
  const isThisForm = form.intent === intent;
  return field({
    id: `${intent}-name`,
    name: 'name',
    label: t('sharing:yourName'),
    value: isThisForm ? form.name : '',
    error: isThisForm ? form.errors?.name : undefined,
    attributes: html`autocomplete="name" maxlength="200" required`,
  });
}

function packageChoice({ document, formats: { t, money } }) {
  const option = ({ name, lineId, isCounted, total }) =>
    html`<label class="row package">
      <input type="radio" name="lineIds" value="${lineId}" ${isCounted && 'checked'} />
      <span class="text">${name}</span><span class="sum">${money(total)}</span>
    </label>`;
  const options = packagesOf(document).map(option);
  return (
    options.length > 0 &&
    html`<fieldset class="lines">
      <legend class="label">${t('sharing:pickPackage')}</legend>
      ${options}
    </fieldset>`
  );
}

// With no script to add up the ticks, the form carries the total that it showed, and the server asks again if it moved.
function acceptForm(view) {
  const { document, formats, form } = view;
  const { t, money } = formats;
  const deposit = depositAskedFor(document);
  const hasChoice = document.lines.some((line) => line.optional && !line.packageName);
  return html`<form id="accept" method="post" action="#answer" class="stack">
    <input type="hidden" name="intent" value="accept" />
    <input type="hidden" name="shownTotal" value="${document.total}" />
    ${packageChoice(view)}
    ${
      form.isConfirming
        ? notice('waiting', t('sharing:confirmTotal', { amount: money(document.total) }))
        : hasChoice && html`<p class="muted">${t('sharing:choiceHelp')}</p>`
    }
    ${deposit > 0 && html`<p>${t('sharing:depositAsked', { amount: money(deposit) })}</p>`} ${nameField(view, 'accept')}
    ${signaturePad(view)}
    <button class="button">${t(form.isConfirming ? 'sharing:confirmAccept' : 'sharing:accept')}</button>
    ${document.terms && html`<p class="muted">${t('sharing:agreesToTerms')}</p>`}
  </form>`;
}

function declineForm(view) {
  const { form, formats } = view;
  const { t } = formats;
  const reason = { name: 'reason', label: t('sharing:reason'), value: form.reason, error: form.errors?.reason };
  return html`<details ${form.intent === 'decline' && 'open'}>
    <summary>${t('sharing:notForYou')}</summary>
    <form method="post" action="#answer" class="stack">
      <input type="hidden" name="intent" value="decline" />
      ${nameField(view, 'decline')} ${field({ ...reason, rows: 3, attributes: html`maxlength="1000"` })}
      <button class="button danger">${t('sharing:decline')}</button>
    </form>
  </details>`;
}

const CLOSED_TONES = { accepted: 'good', declined: 'bad', expired: 'waiting', superseded: 'waiting', void: '' };

// What a proposal's page offers: the answer while it is open, and afterwards the way on.
export function answerPanel(view) {
  const { document, formats, closedBecause, links } = view;
  const { t, money } = formats;
  if (!closedBecause) return { main: [acceptForm(view), declineForm(view)] };
  const onward = ({ url, ...other }) =>
    other.type === 'proposal'
      ? html`<a class="button" href="${url}">${t('sharing:openRevision', other)}</a>`
      : isUnpaid(other) &&
        html`<a class="button" href="${url}">${t('sharing:payDeposit', { amount: money(other.balance) })}</a>`;
  const story = t(`sharing:closed.${closedBecause}`, { name: document.answeredBy });
  return { main: [notice(CLOSED_TONES[closedBecause], story), signedBlock(view), links.map(onward)] };
}
