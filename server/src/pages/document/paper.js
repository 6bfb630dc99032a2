import { detailsOf, wordingOf } from '#domain/letterhead.js';
import { choiceText, isUntaxedBy, priceText, taxText } from '#domain/lineTexts.js';
import { hasQuantity, isCounted, isHeading } from '#domain/pricing/index.js';
import { html } from '../html.js';
import { fileList } from './files.js';

// Keeps a very long document's page light. Its PDF has every line, and a line that can be ticked is always shown.
const MOST_CONTENT_BYTES = 32_000;
const FEWEST_LINES = 10;
const TEXT_LENGTHS = [Infinity, 12_000, 8000, 4000, 2000, 1000, 400, 150, 50];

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
    ${name && html`<strong>${name}</strong>`}
    <p class="text muted">${details.filter(Boolean).join('\n')}</p>
  </section>`;
}

const offerText = ({ packageName: name }, t) => (name ? t('sharing:inPackage', { name }) : t('sharing:optional'));

function lineItem(line, formats, canChoose) {
  const { t, money, decimal, percent } = formats;
  if (isHeading(line)) return html`<li><strong class="text">${line.description}</strong></li>`;
  const facts = [
    line.optional && (canChoose ? offerText(line, t) : choiceText(line, formats)),
    hasQuantity(line) && `${`${decimal(line.qty)} ${line.unit}`.trim()}\u00a0×\u00a0${priceText(line, formats)}`,
    line.discount && `${t('pdf:column.discount')} ${percent(line.discount)}`,
    line.taxRate
      ? `${t('pdf:column.tax')} ${taxText(line, formats)}`
      : isUntaxedBy(line.taxes[0]) && taxText(line, formats),
  ];
  const [words, amount] = [
    html`${line.description}<small>${facts.filter(Boolean).join(' · ')}</small>`,
    money(line.lineTotal),
  ];
  const cells = html`<span class="text">${words}</span
    ><span class="sum${!isCounted(line) && ' left-out'}">${amount}</span>`;
  if (!line.optional || line.packageName || !canChoose) return html`<li class="row">${cells}</li>`;
  const box = html`<input
    type="checkbox"
    form="accept"
    name="lineIds"
    value="${line.id}"
    ${line.selected && 'checked'}
  />`;
  return html`<li><label class="row">${box}${cells}</label></li>`;
}

const sizeOf = (...values) => Buffer.byteLength(html`${values}`.text);

// The wording and the lines that fit, when no text is longer than `length`.
function contentCutAt(length, document, formats, canChoose, alongside) {
  const cut = (text, ending = '') =>
    text?.length > length ? `${text.slice(0, length).toWellFormed()}…${ending}` : text;
  const [introduction, notes, terms] = [document.introduction, document.notes, document.terms].map((text) =>
    cut(text, `\n${formats.t('sharing:moreText')}`),
  );
  const itemOf = (line) => lineItem({ ...line, description: cut(line.description) }, formats, canChoose);
  const isNeeded = (line, index) => index < FEWEST_LINES || (line.optional && canChoose);
  let bytes = sizeOf(
    alongside,
    document.paymentInstructions,
    wordingOf(document, document.lines, document.parties.firm),
    introduction,
    notes,
    terms,
    document.lines.filter(isNeeded).map(itemOf),
  );
  const fits = bytes <= MOST_CONTENT_BYTES;
  const items = document.lines.flatMap((line, index) => {
    if (isNeeded(line, index)) return [itemOf(line)];
    if (bytes > MOST_CONTENT_BYTES) return [];
    const item = itemOf(line);
    bytes += sizeOf(item);
    return bytes <= MOST_CONTENT_BYTES ? [item] : [];
  });
  return { fits, introduction, notes, terms, items };
}

function fittingContent(...view) {
  let content;
  for (const length of TEXT_LENGTHS) if (!content?.fits) content = contentCutAt(length, ...view);
  return content;
}

function lineList(items, { lines }, { t }) {
  const count = lines.length - items.length;
  return html`<ul class="lines">
    ${items}${count > 0 && html`<li class="muted">${t('sharing:moreLines', { count })}</li>`}
  </ul>`;
}

// The document itself, as its PDF shows it. `alongside` is other markup that it leaves room for.
export function paper(view, alongside) {
  const { document, formats, facts, totals, baseTax, canChoose } = view;
  const files = fileList(view);
  const { t } = formats;
  const { language, firm, party } = document.parties;
  const { introduction, notes, terms, items } = fittingContent(document, formats, canChoose, [files, alongside]);
  const details = detailsOf(document.parties, { t, language });
  const wording = wordingOf(document, document.lines, firm);
  return html`<article class="groups">
    <div class="pairs">
      ${partyBlock(t('pdf:from'), firm.legalName || firm.name, details.firm)}
      ${partyBlock(t('pdf:to'), party.name, [party.company, ...details.party])}
      ${document.deliveryAddress && partyBlock(t('letterhead:deliveryAddress'), '', [document.deliveryAddress])}
    </div>
    ${pairList(facts)} ${introduction && html`<p class="text">${introduction}</p>`}
    <div class="stack">${lineList(items, document, formats)} ${pairList(totals)}</div>
    ${baseTax.length > 0 && pairList(baseTax)} ${wording && html`<p class="text">${wording}</p>`} ${files}
    ${textBlock(t('pdf:notes'), notes)} ${textBlock(t('pdf:terms'), terms)}
    ${document.footer && html`<p class="text muted">${document.footer}</p>`}
  </article>`;
}
