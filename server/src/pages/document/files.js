import { html } from '../html.js';

// Addresses are relative to the page's own folder, which keeps a dozen of them short.
export function fileList({ document: { files = [] }, formats: { t }, path }) {
  const urlOf = ({ id }) => `${path.split('/').at(-1)}/files/${id}`;
  const photo = (file) =>
    html`<a href="${urlOf(file)}"><img src="${urlOf(file)}" alt="${file.name}" loading="lazy" /></a>`;
  const other = (file) => html`<a class="file" href="${urlOf(file)}">${file.name}</a>`;
  const [photos, others] = [true, false].map((wanted) => files.filter(({ isPhoto }) => isPhoto === wanted));
  return (
    files.length > 0 &&
    html`<section class="stack">
      <h2>${t('sharing:files')}</h2>
      ${photos.length > 0 && html`<div class="photos">${photos.map(photo)}</div>`} ${others.map(other)}
    </section>`
  );
}
