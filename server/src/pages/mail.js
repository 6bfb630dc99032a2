import { paletteOf } from '#domain/look.js';
import { html } from './html.js';

// Mail programs drop style sheets, so every style is on its element, and tables do the layout.
const FONT = 'font-family:-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';

// Only a link to this server becomes one. Any other address that someone typed stays text.
function linked(line, { publicUrl, brand, linkLabel }) {
  return line.split(/(\s+)/).map((word) => {
    if (!word.startsWith(`${publicUrl}/`)) return word;
    const label = word === line && linkLabel ? linkLabel : word;
    return html`<a href="${word}" style="color:${brand.text};font-weight:600;word-break:break-all">${label}</a>`;
  });
}

// A line that only labels one of the card's figures, or its link, would say it twice.
function paragraphsOf(body, { amount, dueDate, action }, linking) {
  const values = [amount?.value, dueDate?.value, action?.url].filter(Boolean);
  const isOnCard = (line) => values.some((value) => line === value || line.replace(/^[^:\d]{1,40}:\s*/, '') === value);
  return body
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.split(/\r?\n/).filter((line) => !isOnCard(line)))
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.map((line, at) => html`${at > 0 && html`<br />`}${linked(line, linking)}`))
    .map((lines) => html`<p style="margin:0 0 16px">${lines}</p>`);
}

const button = ({ label, url }, brand) =>
  html`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:16px">
    <tr>
      <td align="center" bgcolor="${brand.fill}" style="border-radius:8px">
        <a
          href="${url}"
          style="display:block;padding:14px 20px;color:${brand.onFill};font-weight:600;text-decoration:none"
          >${label}</a
        >
      </td>
    </tr>
  </table>`;

const cardOf = ({ amount, dueDate, action }, brand) =>
  amount &&
  html`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:0 0 24px">
    <tr>
      <td bgcolor="${brand.tint}" style="padding:20px;border-radius:12px;${FONT};color:#334155">
        <div style="font-size:14px">${amount.label}</div>
        <div style="font-size:32px;line-height:1.25;font-weight:700;color:#0f172a">${amount.value}</div>
        ${dueDate && html`<div style="font-size:14px">${dueDate.label}: ${dueDate.value}</div>`}
        ${action && button(action, brand)}
      </td>
    </tr>
  </table>`;

const payCodeOf = ({ label, hint, cid }) =>
  html`<p style="margin:0 0 16px">
    <strong>${label}</strong><br /><img src="cid:${cid}" alt="${label}" width="196" height="196" /><br />${hint}
  </p>`;

// The HTML part of a mail, from its text. `firm` is { name; brandColor, logoCid }, and `card` is as sendMail describes it.
export function renderMail({ language, subject, body, card = {}, payCode, firm, publicUrl }) {
  const brand = paletteOf(firm.brandColor).light;
  const mark = firm.logoCid
    ? html`<img
        src="cid:${firm.logoCid}"
        alt="${firm.name}"
        height="56"
        style="height:auto;max-height:56px;max-width:220px"
      />`
    : html`<span style="font-size:20px;line-height:1.3;font-weight:700;color:${brand.text}">${firm.name}</span>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="margin:0;padding:16px 8px;background:#f1f5f9">
        <table
          role="presentation"
          align="center"
          width="100%"
          cellpadding="0"
          cellspacing="0"
          style="max-width:560px;table-layout:fixed"
        >
          <tr>
            <td
              bgcolor="#ffffff"
              style="padding:28px 24px 12px;border-top:6px solid ${brand.fill};border-radius:8px;${FONT};font-size:16px;line-height:1.5;color:#334155;overflow-wrap:break-word"
            >
              <div style="margin:0 0 24px">${mark}</div>
              ${cardOf(card, brand)}${paragraphsOf(body, card, { publicUrl, brand, linkLabel: card.linkLabel })}
              ${payCode && payCodeOf(payCode)}
            </td>
          </tr>
        </table>
      </body>
    </html>`.text;
}
