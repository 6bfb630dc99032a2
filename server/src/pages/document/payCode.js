import { epcPng } from '../../formats/payCodes.js';
import { html } from '../html.js';

// A QR-bill is a slip of fixed size, which only the PDF can hold.
export function payCodeBlock({ payCode, formats: { t } }) {
  if (!payCode) return null;
  const source = payCode.epc && `data:image/png;base64,${epcPng(payCode.epc).toString('base64')}`;
  return html`<section class="stack">
    <h2>${payCode.label}</h2>
    ${source && html`<img src="${source}" width="196" height="196" alt="${t('eInvoices:pay.code')}" />`}
    <p class="muted">${source ? payCode.hint : t('eInvoices:pay.inPdf')}</p>
  </section>`;
}
