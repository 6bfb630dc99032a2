import { localeOf } from '#domain/countries/presets.js';
import { areaOf, isIssued, isUnpaid } from '#domain/documents.js';
import { amountDue, dueBy } from '#domain/instalments.js';
import { comesAsXml } from '#domain/eInvoices.js';
import { conflict } from '#server/errors.js';
import { compose, mailsAbout, presentMail, sendMail } from '../../notifications/index.js';
import { findDocument, replacedNumberOf } from '../documents/find.js';
import { recordEvent } from '../documents/history.js';
import { instalmentsOf } from '../documents/instalments.js';
import { partiesOf } from '../documents/parties.js';
import { documentPdf } from '../printing/documentPdf.js';
import { formatsIn } from '../formatsIn.js';
import { markDelivered } from '../sharing/delivered.js';
import { publishedUrlOf } from '../sharing/links.js';
import { billingAddressesOf } from './recipients.js';

const EVENTS = { salesInvoice: 'invoiceSent', proposal: 'proposalSent' };

function cardOf(document, { due, dueDate, link }, { t, money }) {
  const isOwed = document.type === 'salesInvoice' && isUnpaid(document);
  const isOffer = document.type === 'proposal' && document.status === 'sent';
  const [action, deadline] = isOwed ? ['pay', 'pdf:dueDate'] : isOffer ? ['answer', 'pdf:validUntil'] : ['view'];
  return {
    amount: { label: t(isOwed ? 'mail:card.due' : 'pdf:total'), value: money(isOwed ? due : document.total) },
    dueDate: deadline && { label: t(deadline), value: dueDate },
    action: link && { label: t(`mail:card.${action}`), url: link },
  };
}

async function draftOf(ctx, document, { event = EVENTS[document.type] ?? 'documentSent', proposalValues } = {}) {
  const parties = await partiesOf(ctx, document);
  const { language, party } = parties;
  const { t, money, date } = formatsIn(ctx, language, { locale: localeOf(parties), currency: document.currency });
  const link = publishedUrlOf(ctx, document);
  const replaced = await replacedNumberOf(ctx, document);
  const replacement = replaced && t('mail:replaces', { number: replaced });
  const common = { number: document.number, total: money(document.total), link, replacement };
  const split = { ...document, instalments: await instalmentsOf(ctx, document) };
  const [due, dueDate] = [amountDue(split, ctx.today), date(dueBy(split, ctx.today))];
  const values = {
    client: { name: party.name },
    invoice: { ...common, balance: money(due), issueDate: date(document.issueDate), dueDate },
    proposal: { ...common, expiryDate: dueDate, ...proposalValues },
    document: { ...common, type: t(`terms:type.${document.type}`) },
  };
  const to = billingAddressesOf(await ctx.db.find('clients', document.partyId));
  // What must be said whatever the wording, each after the text that shows it has been.
  const essentials = [
    [replaced, replacement],
    [link, link && t('mail:viewOnline', { link })],
  ];
  const card = cardOf(document, { due, dueDate, link }, { t, money });
  return { event, language, essentials, card, to, ...(await compose(ctx, { event, language, values })) };
}

async function findIssued(ctx, id) {
  const document = await findDocument(ctx, id);
  if (!isIssued(document)) throw conflict('mail:notIssued');
  return document;
}

export const draftDocumentEmail = async (ctx, { id }) => draftOf(ctx, await findIssued(ctx, id));

// For an issued document. Whatever of `to`, `subject` and `body` is left out comes from the client and the template.
// A `note` goes after the greeting. `enclosedIds` are further documents to attach, and `event` names another template.
export async function mailDocument(
  ctx,
  document,
  { to, subject, body, note, optional, enclosedIds = [], ...template } = {},
) {
  const draft = await draftOf(ctx, document, template);
  const [greeting, ...rest] = (body || draft.body).split('\n\n');
  const text = [greeting, note, ...rest].filter(Boolean).join('\n\n');
  const missing = draft.essentials.filter(([sign]) => sign && !text.includes(sign)).map(([, line]) => line);
  return sendMail(ctx, {
    to: to ?? draft.to,
    event: draft.event,
    wording: { subject: subject || draft.subject, body: [text, ...missing].join('\n\n') },
    attachments: [
      ...['document', ...(comesAsXml(document) ? ['eInvoice'] : [])].map((kind) => ({ kind, id: document.id })),
      ...enclosedIds.map((id) => ({ kind: 'document', id })),
    ],
    language: draft.language,
    card: draft.card,
    recordId: document.id,
    about: { documentIds: [document.id, ...enclosedIds] },
    link: `/documents/${document.id}`,
    area: areaOf(document),
    optional,
  });
}

export async function emailDocument(ctx, { id, ...wording }) {
  const document = await findIssued(ctx, id);
  const mail = await mailDocument(ctx, document, wording);
  ctx.audit('email', 'document', document);
  return presentMail(mail);
}

// Its own mails, receipts among them, and the reminders that named it.
export async function listDocumentEmails(ctx, { id }) {
  const { partyId } = await findDocument(ctx, id);
  const reminders = (await mailsAbout(ctx, partyId)).filter((mail) => mail.details.about?.documentIds?.includes(id));
  const items = [...(await mailsAbout(ctx, id)), ...reminders].sort((a, b) => b.id.localeCompare(a.id));
  return { items, nextCursor: null };
}

export const attachDocument = async (ctx, { id }) => documentPdf(ctx, await ctx.db.find('documents', id));

// The history says "emailed" only once a mail server has taken the mail.
export const recordDelivery =
  (kind) =>
  async (ctx, { documentIds }, { userId, recipients, problemDetail: refused }) => {
    const note = recipients.filter((address) => !refused.split(', ').includes(address)).join(', ');
    for (const id of documentIds) {
      await recordEvent(ctx, await ctx.db.find('documents', id), kind, { userId, note });
      await markDelivered(ctx, { id });
    }
  };

export const documentMailHooks = {
  check: async (ctx, { documentIds: [id] }) => (isIssued(await ctx.db.find('documents', id)) ? {} : null),
  sent: recordDelivery('emailed'),
};
