import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { paletteOf } from '#domain/look.js';
import { translator } from '#server/config/translate.js';
import { html, trusted } from './html.js';

export const styleSheet = (name) =>
  trusted(`<style>${readFileSync(new URL(name, import.meta.url), 'utf8').replace(/\n\s*/g, ' ')}</style>`);

// Joins the project's own modules, each after those that it imports, into the one script that a page may run.
export function pageScript(...urls) {
  const source = urls.map((url) => readFileSync(new URL(url), 'utf8').replace(/^(import |\/\/).*\n/gm, '')).join('');
  const hash = createHash('sha256').update(source).digest('base64');
  return { markup: trusted(`<script type="module">${source}</script>`), policy: `; script-src 'sha256-${hash}'` };
}

const STYLE = styleSheet('page.css');

// A page's address is its secret, so it is neither indexed nor passed on. No script runs but its own `script`.
export const PRIVATE_HEADERS = { 'X-Robots-Tag': 'noindex, nofollow', 'Referrer-Policy': 'no-referrer' };
const POLICY =
  "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'self'";

function brandStyle(brandColor) {
  const { light, dark } = paletteOf(brandColor);
  const root = ({ fill, onFill, text }) => `:root{--accent:${fill};--on-accent:${onFill};--accent-text:${text}}`;
  // The palette writes these colours itself.
  return trusted(`<style>${root(light)}@media screen and (prefers-color-scheme:dark){${root(dark)}}</style>`);
}

function masthead({ name, logo }) {
  const mark = logo
    ? html`<img src="${logo}" alt="" />`
    : html`<span class="disc" aria-hidden="true">${[...name][0].toUpperCase()}</span>`;
  return html`<header>${mark}<span>${name}</span></header>`;
}

// The answer of a RAW endpoint. `content` is an html`…` result, and `firm` is { name; logo, brandColor }. page.css has the classes.
export function renderPage({ language = 'en', title, firm, content, head, script, wide, status }) {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${STYLE}${brandStyle(firm?.brandColor)}${head}
      </head>
      <body class="${wide && 'wide'}">
        ${firm && masthead(firm)}
        <main class="groups">${content}</main>
        ${script?.markup}
      </body>
    </html>`;
  const headers = { ...PRIVATE_HEADERS, 'Content-Security-Policy': POLICY + (script?.policy ?? '') };
  return { body: page.text, type: 'html', status, headers };
}

const REASONS = { 403: 'gone', 404: 'gone', 429: 'later', 500: 'later', 503: 'later' };

// The `onError` of a page: `page: { onError: errorPage }`.
export function errorPage({ status, message, language = 'en' }) {
  const t = translator(language);
  const reason = REASONS[status] ?? 'refused';
  const title = t(`pages:${reason}`);
  const content = html`<div class="card stack">
    <h1>${title}</h1>
    <p>${reason === 'gone' ? t('pages:goneHelp') : message}</p>
  </div>`;
  return renderPage({ language, title, content, status });
}
