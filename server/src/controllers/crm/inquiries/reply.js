import { searchTextOf } from '#domain/text.js';
import { conflict } from '#server/errors.js';
import { notify, sendMail } from '../../notifications/index.js';
import { refreshLastContact } from '../log/lastContact.js';
import { showInquiry } from './read.js';
import { changeInquiry } from './save.js';

// Answers with the address that the mail went to. A portal user reads the reply there, with or without mail.
async function deliver(ctx, inquiry, body) {
  const client = inquiry.clientId && (await ctx.db.find('clients', inquiry.clientId));
  const to = inquiry.senderEmail || client?.email;
  const inPortal = inquiry.source === 'portal';
  if (!to && !inPortal) throw conflict('crm:noReplyAddress');
  const values = {
    sender: { name: inquiry.senderName },
    inquiry: { subject: inquiry.subject },
    reply: { body },
    user: { name: ctx.user.displayName },
  };
  if (inPortal) {
    await notify(ctx, { event: 'inquiryAnswered', values, link: '/my-inquiries', clientId: inquiry.clientId });
  }
  const mail = await sendMail(ctx, {
    to,
    event: 'inquiryReply',
    language: inquiry.language ?? client?.language,
    values,
    replyTo: ctx.user.email,
    recordId: inquiry.id,
    link: `/inquiries/${inquiry.id}`,
    area: 'crm',
    optional: inPortal,
  });
  return mail ? to : '';
}

export async function replyToInquiry(ctx, { id, body, isNote = false }) {
  const inquiry = await ctx.db.find('inquiries', id);
  const sentTo = isNote ? '' : await deliver(ctx, inquiry, body);
  const reply = await ctx.db.create('inquiryReplies', {
    inquiryId: id,
    byUserId: ctx.user.id,
    body,
    isNote,
    sentTo,
    searchText: searchTextOf(inquiry.subject, body),
  });
  ctx.audit('create', 'inquiryReply', reply, { label: inquiry.subject });
  await changeInquiry(ctx, inquiry, {
    status: 'handled',
    firstReplyAt: inquiry.firstReplyAt ?? ctx.now,
    assigneeId: inquiry.assigneeId ?? ctx.user.id,
  });
  if (inquiry.clientId) await refreshLastContact(ctx, inquiry.clientId);
  return showInquiry(ctx, inquiry);
}
