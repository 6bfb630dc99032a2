import { addDays } from '#domain/dates.js';
import { howToPay } from '#domain/letterhead.js';
import { fromMajorText } from '#domain/money.js';
import { tablePdf } from '#server/pdf/index.js';
import { formatsIn } from '../formatsIn.js';

// The firm's letterhead in a look that is not saved yet, around made-up content.
export async function showSamplePdf(ctx, look) {
  const { t, money, date } = formatsIn(ctx, ctx.language);
  const amountOf = (major) => money(fromMajorText(major, ctx.workspace.currency));
  const pdf = await tablePdf(ctx, {
    firm: { ...ctx.workspace, brandColor: null, ...look },
    party: { name: t('pdf:sample.client'), address: t('pdf:sample.address') },
    partyLabel: t('pdf:billTo'),
    title: ctx.workspace.invoiceTitle || t('terms:type.salesInvoice'),
    subtitle: t('pdf:sample.title'),
    facts: [
      [t('pdf:issueDate'), date(ctx.today)],
      [t('pdf:dueDate'), date(addDays(ctx.today, ctx.workspace.paymentTerms))],
    ],
    columns: [{ label: t('pdf:column.description') }, { label: t('pdf:column.amount'), align: 'right' }],
    rows: [
      [t('pdf:sample.work'), amountOf('800')],
      [t('pdf:sample.materials'), amountOf('200')],
    ],
    totals: [[t('pdf:total'), amountOf('1000')]],
    sections: [[t('pdf:paymentInstructions'), howToPay(ctx.workspace)]],
  });
  return { ...pdf, inline: true };
}
