import { comesAsXml } from '#domain/eInvoices.js';
import { formatSums, sumsByCurrency } from '#domain/money.js';
import { OVERDUE_TONES, TONE_EVENTS } from '#domain/reminders.js';
import { compose, sendMail } from '../../notifications/index.js';
import { recordDelivery } from '../emailing/emailDocument.js';
import { billingAddressesOf } from '../emailing/recipients.js';
import { formatsIn } from '../formatsIn.js';
import { payCodeOf } from '../printing/payCode.js';
import { publishedUrlOf } from '../sharing/links.js';
import { upsert } from './settings.js';
import { standingOf } from './standing.js';

// Every invoice has its link; only the oldest come as files too.
const MOST_ATTACHED = 5;

// The sternest among the steps of the invoices that are still late. `tones` has those by invoice.
function toneOf(invoices, tones = {}) {
  const late = invoices.filter((invoice) => invoice.isOverdue);
  if (late.length === 0) return 'upcoming';
  return OVERDUE_TONES.findLast((tone) => late.some(({ id }) => tones[id] === tone)) ?? 'friendly';
}

// A late fee has no mail of its own, so its XML goes with the reminder.
async function attachmentsOf(ctx, invoices) {
  const attachments = invoices.map(({ id }) => ({ kind: 'document', id }));
  for (const { id } of invoices.filter(({ lateInvoiceId }) => lateInvoiceId)) {
    if (comesAsXml(await ctx.db.find('documents', id))) attachments.push({ kind: 'eInvoice', id });
  }
  return attachments;
}

async function contentOf(ctx, client, invoices, { byHand, tones }) {
  const language = client.language ?? ctx.workspace.defaultLanguage;
  const { t, money, date } = formatsIn(ctx, language);
  const entryOf = (invoice) => {
    const balance = money(invoice.balance, invoice.currency);
    const replace = { number: invoice.number, balance, dueDate: date(invoice.dueBy) };
    return [
      t(invoice.lateInvoiceId ? 'mail:lateFee.line' : 'mail:reminderLine', { replace }),
      publishedUrlOf(ctx, invoice),
    ]
      .filter(Boolean)
      .join('\n');
  };
  const covered = invoices.map((it) => ({ ...it, credit: it.balance - it.owed })).filter(({ credit }) => credit > 0);
  const sumText = (rows, field) => formatSums(sumsByCurrency(rows, field), language, ctx.workspace.currency);
  const creditLines = covered.length ? [t('mail:reminderCredit', { credit: sumText(covered, 'credit') })] : [];
  const reminder = {
    invoices: [...invoices.map(entryOf), ...creditLines].join('\n\n'),
    total: sumText(invoices, 'owed'),
  };
  const event = TONE_EVENTS[toneOf(invoices, tones)];
  const link = invoices.length === 1 && publishedUrlOf(ctx, invoices[0]);
  // With several invoices, each PDF has its own code.
  const only = invoices.length === 1 && ctx.workspace.iban && (await ctx.db.find('documents', invoices[0].id));
  const card = {
    amount: { label: t('mail:card.due'), value: reminder.total },
    dueDate: invoices.length === 1 && { label: t('pdf:dueDate'), value: date(invoices[0].dueBy) },
    action: link && { label: t('mail:card.pay'), url: link },
    linkLabel: t('mail:card.pay'),
    payCode: only && payCodeOf(ctx, only, invoices[0].owed, { t, money }),
  };
  return {
    event,
    language,
    card,
    wording: await compose(ctx, { event, language, values: { client: { name: client.name }, reminder } }),
    attachments: await attachmentsOf(ctx, invoices.slice(0, MOST_ATTACHED)),
    about: { documentIds: invoices.map(({ id }) => id), byHand, tones },
  };
}

export async function queueReminder(ctx, client, invoices, manner) {
  for (const { id } of invoices) await upsert(ctx, 'invoiceReminders', { documentId: id }, { remindedAt: ctx.now });
  return sendMail(ctx, {
    ...(await contentOf(ctx, client, invoices, manner)),
    to: billingAddressesOf(client),
    recordId: client.id,
    link: `/documents/${invoices[0].id}`,
    area: 'invoices',
  });
}

// Someone who presses "remind now" overrides a pause, but nobody duns money that is on its way or already here.
export const mayRemind = ({ hold }, byHand) => (byHand ? !['paymentPending', 'credit'].includes(hold) : !hold);

// A mail can wait for hours, so it is written afresh from what is still owed, and still near, when it leaves.
async function check(ctx, { documentIds, byHand, tones }) {
  const { partyId } = await ctx.db.find('documents', documentIds[0]);
  const { client, invoices } = await standingOf(ctx, partyId);
  const named = new Set(documentIds);
  const isWanted = (invoice) => mayRemind(invoice, byHand) && (byHand || !invoice.isFarOff);
  const left = invoices.filter((invoice) => named.has(invoice.id) && isWanted(invoice));
  if (left.length === 0) return null;
  const { wording, card, attachments, about } = await contentOf(ctx, client, left, { byHand, tones });
  return { ...wording, card, attachments, about };
}

export const reminderMailHooks = { check, sent: recordDelivery('reminded') };
