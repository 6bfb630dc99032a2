import { isCounted } from '#domain/totals.js';
import { html } from '../html.js';

// Keeps a very long document's page light. Its PDF has every line, and a line that can be ticked is always shown.
const MOST_CONTENT_BYTES = 32_000;
const FEWEST_LINES = 10;

export const textBlock = (title, text) =>
  text &&
  html`<section class="stack">
    <h2>${title}</h2>
    <p class="text">${text}</p>
  </section>`;

export const pairList = (rows) =>
  html`<dl>
    ${rows.map(
      ([label, value, style]) =>
        html`<div class="row ${style}">
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;

function partyBlock(title, name, details) {
  return html`<section>
    <h2>${title}</h2>
    <strong>${name}</strong>
    <p class="text muted">${details.filter(Boolean).join('\n')}</p>
  </section>`;
}

function lineItem(line, { t, money, decimal, percent }, canChoose) {
  const facts = [
    line.optional && t(canChoose ? 'sharing:optional' : `pdf:optional${isCounted(line) ? 'Included' : 'Excluded'}`),
    `${`${decimal(line.qty)} ${line.unit}`.trim()}\u00a0×\u00a0${money(line.unitPrice)}`,
    line.discount && `${t('pdf:column.discount')} ${percent(line.discount)}`,
    line.taxRate && `${t('pdf:column.tax')} ${percent(line.taxRate)}`,
  ];
  const [words, amount] = [
    html`${line.description}<small>${facts.filter(Boolean).join(' · ')}</small>`,
    money(line.amount),
  ];
  const cells = html`<span class="text">${words}</span
    ><span class="sum${!isCounted(line) && ' left-out'}">${amount}</span>`;
  if (!line.optional || !canChoose) return html`<li class="row">${cells}</li>`;
  const box = html`<input
    type="checkbox"
    form="accept"
    name="lineIds"
    value="${line.id}"
    ${line.selected && 'checked'}
  />`;
  return html`<li><label class="row">${box}${cells}</label></li>`;
}

function lineList({ lines, introduction, notes, terms }, formats, canChoose) {
  let bytes = Buffer.byteLength(introduction + notes + terms);
  const shown = lines.flatMap((line, index) => {
    const item = lineItem(line, formats, canChoose);
    bytes += Buffer.byteLength(item.text);
    return bytes <= MOST_CONTENT_BYTES || index < FEWEST_LINES || line.optional ? [item] : [];
  });
  const count = lines.length - shown.length;
  return html`<ul class="lines">
    ${shown}${count > 0 && html`<li class="muted">${formats.t('sharing:moreLines', { count })}</li>`}
  </ul>`;
}

// The document itself, as its PDF shows it.
export function paper({ document, formats, facts, totals, canChoose }) {
  const { t } = formats;
  const { firm, party } = document.parties;
  const taxNumberOf = ({ taxNumber }) => taxNumber && t('pdf:taxNumber', { taxNumber });
  return html`<article class="groups">
    <div class="pairs">
      ${partyBlock(t('pdf:from'), firm.legalName || firm.name, [firm.address, firm.email, firm.phone, taxNumberOf(firm)])}
      ${partyBlock(t('pdf:to'), party.name, [party.company, party.address, taxNumberOf(party)])}
    </div>
    ${pairList(facts)} ${document.introduction && html`<p class="text">${document.introduction}</p>`}
    <div class="stack">${lineList(document, formats, canChoose)} ${pairList(totals)}</div>
    ${textBlock(t('pdf:notes'), document.notes)} ${textBlock(t('pdf:terms'), document.terms)}
  </article>`;
}
