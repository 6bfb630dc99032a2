import { isInvoice, isUnpaid, toldStatusOf } from '#domain/documents.js';
import { amountDue, dueBy } from '#domain/instalments.js';
import { comesAsXml, FORMAT_NAMES } from '#domain/eInvoices.js';
import { titleOf } from '#domain/letterhead.js';
import { renderPage, styleSheet } from '../frame.js';
import { html } from '../html.js';
import { notice } from '../parts.js';
import { answerPanel } from './answerPanel.js';
import { paper } from './paper.js';
import { payPanel } from './payPanel.js';
import { SIGNING_SCRIPT } from './signature.js';

const STYLE = styleSheet('document/document.css');
const PROPOSAL_STYLE = [STYLE, styleSheet('document/proposal.css')];
const TONES = { paid: 'good', accepted: 'good', partiallyPaid: 'waiting', expired: 'waiting', declined: 'bad' };

function badge({ document, formats: { t } }) {
  if (document.daysOverdue > 0) return html`<span class="badge bad">${t('terms:status.overdue')}</span>`;
  const status = document.expired ? 'expired' : toldStatusOf(document);
  return status !== 'sent' && html`<span class="badge ${TONES[status]}">${t(`terms:status.${status}`)}</span>`;
}

function headline({ document, formats: { t, money, date }, canChoose, today }) {
  const isOwed = isUnpaid(document);
  const owedLabel = document.instalments.length ? 'terms:instalment.due' : 'pdf:balance';
  const deadline = (isOwed && 'sharing:dueOn') || (canChoose && 'sharing:validUntil');
  return html`<p class="${document.status}">
    <small>${t(isOwed ? owedLabel : 'pdf:total')}</small>
    <strong class="figure">${money(isOwed ? amountDue(document, today) : document.total)}</strong>
    ${deadline && html`<small>${t(deadline, { date: date(dueBy(document, today)) })}</small>`}
  </p>`;
}

function eInvoiceLink({ document, path, formats: { t } }) {
  const label =
    comesAsXml(document) && t('eInvoices:download', { format: FORMAT_NAMES[document.parties.eInvoiceFormat] });
  return label && html`<a class="button secondary" href="${path}/e-invoice">${label}</a>`;
}

function panelOf(view) {
  if (view.document.type === 'proposal') return answerPanel(view);
  return isInvoice(view.document) ? payPanel(view) : {};
}

// `view` comes from controllers/portal/sharedPage.js. `form` is what was typed, when it has to be shown again.
export function documentPage(view) {
  const { document, formats, path, form, status, canChoose } = view;
  const { t } = formats;
  const { language, firm } = document.parties;
  const title = `${titleOf(document, firm, t)} ${document.number}`;
  const { main, more } = panelOf(view);
  const side = html`<div class="side groups" id="answer">
    <div class="stack">
      <div class="card stack">${headline(view)}${form.problem && notice('bad', form.problem)}${main}</div>
      <a class="button secondary" href="${path}/pdf">${t('sharing:download')}</a>
      ${eInvoiceLink(view)}
    </div>
    ${more}
  </div>`;
  // On a phone, an open proposal is read before it is answered. Anything else leads with what is due.
  const [isProposal, script] = [document.type === 'proposal', canChoose ? SIGNING_SCRIPT : undefined];
  const sheet = paper(view, isProposal && [main, script?.markup]);
  const columns = canChoose ? [sheet, side] : [side, sheet];
  const content = html`<div class="row">
      <h1>${titleOf(document, firm, t)} <span class="whole">${document.number}</span></h1>
      ${badge(view)}
    </div>
    ${view.greeting && notice('good', view.greeting)}
    <div class="columns">${columns}</div>`;
  const masthead = { ...firm, logo: firm.logoUrl && `${path}/logo` };
  return renderPage({
    language,
    title: `${title} · ${firm.name}`,
    firm: masthead,
    head: isProposal ? PROPOSAL_STYLE : STYLE,
    script,
    wide: true,
    content,
    status,
  });
}
