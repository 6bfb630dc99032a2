import { publicInquirySchema } from '#domain/schemas/inquiries.js';
import { renderPage } from './frame.js';
import { html } from './html.js';
import { field, notice } from './parts.js';

const FIELDS = [
  { name: 'senderName', autocomplete: 'name' },
  { name: 'senderCompany', autocomplete: 'organization' },
  { name: 'senderEmail', autocomplete: 'email', type: 'email' },
  { name: 'senderPhone', autocomplete: 'tel', type: 'tel' },
  { name: 'subject', autocomplete: 'off' },
  { name: 'body', autocomplete: 'off', rows: 6 },
];

const pageOf = ({ language, workspace }, page) => renderPage({ language, firm: workspace, ...page });

export function inquiryFormPage(ctx, { token, introduction }, { typed = {}, error, status } = {}) {
  const title = ctx.t('crm:form.title', { firm: ctx.workspace.name });
  const inputs = FIELDS.map(({ name, autocomplete, ...kind }) =>
    field({
      name,
      ...kind,
      label: ctx.t(`crm:form.${name}`),
      value: typed[name],
      error: error?.fields?.[name],
      attributes: html`autocomplete="${autocomplete}" ${!publicInquirySchema.fields[name].spec.optional && 'required'}`,
    }),
  );
  const content = html`<div class="stack">
      <h1>${title}</h1>
      <p class="text">${introduction || ctx.t('crm:form.introduction')}</p>
    </div>
    <form class="stack" method="post" action="/p/ask/${token}">
      ${error && notice('bad', error.message)} ${inputs}
      <div style="position: absolute; left: -200vw" aria-hidden="true">
        <label>${ctx.t('crm:form.trap')}<input name="trap" tabindex="-1" autocomplete="off" /></label>
      </div>
      <button class="button">${ctx.t('crm:form.send')}</button>
    </form>`;
  return pageOf(ctx, { title, content, status });
}

export function thanksPage(ctx) {
  const title = ctx.t('crm:form.thanks');
  const content = html`<div class="card stack">
    <h1>${title}</h1>
    <p>${ctx.t('crm:form.thanksHelp', { firm: ctx.workspace.name })}</p>
  </div>`;
  return pageOf(ctx, { title, content });
}
