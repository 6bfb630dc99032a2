import { html } from './html.js';

// `tone` is good, waiting or bad.
export const notice = (tone, text) =>
  html`<p class="notice ${tone}" role="${tone === 'bad' ? 'alert' : 'status'}">${text}</p>`;

// A labelled input with its error. With `rows` it takes several lines. `attributes` is html`required maxlength="80"`.
export function field({ name, id = name, label, value, help, error, rows, type = 'text', attributes }) {
  const hint = error ?? help;
  const described = hint && html`aria-describedby="${id}-hint" aria-invalid="${String(Boolean(error))}"`;
  const common = html`class="input" id="${id}" name="${name}" ${described} ${attributes}`;
  const control = rows
    ? html`<textarea ${common} rows="${rows}">${value}</textarea>`
    : html`<input ${common} type="${type}" value="${value}" />`;
  return html`<div>
    <label class="label" for="${id}">${label}</label>${control}
    ${hint && html`<p id="${id}-hint" class="${error ? 'error' : 'muted'}">${hint}</p>`}
  </div>`;
}
