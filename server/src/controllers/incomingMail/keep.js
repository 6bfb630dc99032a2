import { searchTextOf } from '#domain/text.js';
import { translator } from '#server/config/translate.js';
import { receiveInquiry, refreshLastContact } from '../crm/index.js';
import { notify } from '../notifications/index.js';

function openInquiry(ctx, { from, subject }, { body }) {
  const t = translator(ctx.workspace.defaultLanguage);
  return receiveInquiry(ctx, {
    subject: subject || t('incomingMail:noSubject'),
    body: body || t('incomingMail:noText'),
    source: 'email',
    senderName: from.name,
    senderEmail: from.address,
  });
}

const linkTo = ({ id, documentId, inquiryId, ticketId }) =>
  (documentId && `/documents/${documentId}`) ||
  (inquiryId && `/inquiries/${inquiryId}`) ||
  (ticketId && `/tickets/${ticketId}`) ||
  `/mails/${id}`;

// The record that it lands on stays as it is.
export async function keepMail(ctx, place, message, content) {
  const { person, clientId, documentId, ticketId, opensInquiry = false } = place;
  const { messageId, subject, isAutomatic, arrivedAt } = message;
  const mail = await ctx.db.create('receivedMails', {
    ...content,
    ...person,
    ...{ clientId, documentId, ticketId, opensInquiry, messageId, subject, isAutomatic },
    inquiryId: opensInquiry ? (await openInquiry(ctx, message, content)).id : place.inquiryId,
    at: arrivedAt < ctx.now ? arrivedAt : ctx.now,
    searchText: searchTextOf(subject, person.name, person.address, content.body),
  });
  ctx.audit('create', 'email', mail, { label: person.address });
  if (place.partyId) await refreshLastContact(ctx, place.partyId);
  if (place.isAnswer && !isAutomatic && !mail.isOutgoing) {
    const values = { sender: { name: person.name || person.address }, mail: { subject } };
    await notify(ctx, { event: 'answerReceived', values, link: linkTo(mail), area: mail.area });
  }
}
