import { SIGNATURE_VIEW, signaturePath } from '#domain/signature.js';
import { pageScript } from '../frame.js';
import { html } from '../html.js';

export const SIGNING_SCRIPT = pageScript(
  import.meta.resolve('#domain/signature.js'),
  import.meta.resolve('./signaturePad.browser.js'),
);

const ink = (label, strokes = []) =>
  html`<svg class="ink" viewBox="${SIGNATURE_VIEW}" role="img" aria-label="${label}">
    <path d="${signaturePath(strokes)}" />
  </svg>`;

// Hidden until its script has run: without one, the typed name alone accepts.
export const signaturePad = ({ form: { strokes }, formats: { t } }) =>
  html`<div id="signing" hidden>
    <div class="row">
      <span class="label">${t('sharing:sign')}</span>
      <button type="button" class="plain">${t('sharing:clearSignature')}</button>
    </div>
    ${ink(t('sharing:signature'))}
    <input type="hidden" name="signature" value="${strokes && JSON.stringify(strokes)}" />
  </div>`;

export const signedBlock = ({ signing, formats: { t } }) =>
  signing?.strokes &&
  html`<div>${ink(t('sharing:signature'), signing.strokes)}<small>${signing.name} · ${signing.time}</small></div>`;
