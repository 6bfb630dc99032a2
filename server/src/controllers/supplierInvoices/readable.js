import { serviceFact } from '#domain/letterhead.js';
import { decimalsOf, formatDecimal, formatMoney } from '#domain/money.js';
import { notFound } from '#server/errors.js';
import { tablePdf } from '#server/pdf/index.js';
import * as invoicing from '../invoicing/index.js';
import { findReceived } from './received.js';

// A price may have more decimals than its currency.
const priceText = (price, currency, language) =>
  Number.isInteger(price)
    ? formatMoney(price, currency, language)
    : `${formatDecimal(price / 10 ** decimalsOf(currency), language)} ${currency}`;

// The file's own figures as a page that people can read.
export async function showReceivedPdf(ctx, { id }) {
  const { stated } = await findReceived(ctx, id);
  if (!stated) throw notFound();
  const { t, date, percent } = invoicing.formatsIn(ctx, ctx.language);
  const money = (amount) => formatMoney(amount, stated.currency, ctx.language);
  const { payment, totals } = stated;
  const filled = (rows) => rows.filter((row) => row?.[1]);
  const pdf = await tablePdf(ctx, {
    firm: { ...stated.seller, paperSize: ctx.workspace.paperSize },
    party: stated.buyer,
    title: t(`terms:type.${stated.isCredit ? 'salesReturn' : 'salesInvoice'}`),
    subtitle: stated.number,
    badge: { text: t('eInvoices:reading'), tone: 'plain' },
    facts: filled([
      [t('pdf:issueDate'), date(stated.issueDate)],
      [t('pdf:dueDate'), stated.dueDate && date(stated.dueDate)],
      serviceFact(stated, { t, date }),
      [t('pdf:orderReference'), stated.orderReference],
      [t('pdf:forInvoice'), stated.earlier],
    ]),
    columns: ['description', 'qty', 'unitPrice', 'tax', 'amount'].map((name, at) => ({
      label: t(`pdf:column.${name}`),
      align: at ? 'right' : 'left',
    })),
    rows: stated.lines.map(({ description, qty, unit, price, rate, net, isAdjustment }) => [
      description || t(`eInvoices:line.${net < 0 ? 'allowance' : 'charge'}`),
      isAdjustment ? '' : `${formatDecimal(qty, ctx.language)} ${unit}`,
      isAdjustment ? '' : priceText(price, stated.currency, ctx.language),
      percent(rate),
      money(net),
    ]),
    totals: filled([
      [t('pdf:subtotal'), money(totals.net)],
      ...stated.taxes.map(({ rate, amount }) => [`${t('pdf:taxName')} ${percent(rate)}`, money(amount)]),
      [t('pdf:total'), money(totals.total), 'strong'],
      [t('eInvoices:line.difference'), totals.rounding && money(totals.rounding)],
      [t('eInvoices:prepaid'), totals.prepaid && money(-totals.prepaid)],
      [t('pdf:balance'), money(totals.due)],
    ]),
    sections: [
      [
        '',
        stated.taxes
          .map(({ reason }) => reason)
          .filter(Boolean)
          .join('\n'),
      ],
      [
        t('pdf:paymentInstructions'),
        [payment.terms, payment.payee, ...payment.accounts, payment.bic, payment.reference].filter(Boolean).join('\n'),
      ],
      [t('pdf:notes'), stated.notes],
    ],
  });
  return { ...pdf, inline: true };
}
