import { filtered, page } from '#server/db/queries.js';
import { repliesTo } from './read.js';
import { receiveInquiry } from './save.js';

// Only what was asked in the portal. What staff wrote down about this client, or a stranger typed, stays inside.
export async function listOwnInquiries(ctx, input) {
  const own = filtered(ctx.db.selectFrom('inquiries').selectAll(), { clientId: ctx.user.clientId, source: 'portal' });
  const { items, nextCursor } = await page(own, input, ['createdAt', 'id'], 'desc');
  const replies = items.length
    ? await repliesTo(
        ctx,
        items.map(({ id }) => id),
      )
    : [];
  const shownOn = ({ id }) => replies.filter((reply) => reply.inquiryId === id && !reply.isNote);
  return { items: items.map((inquiry) => ({ ...inquiry, replies: shownOn(inquiry) })), nextCursor };
}

export async function sendOwnInquiry(ctx, input) {
  const { clientId, displayName: senderName, email: senderEmail, language } = ctx.user;
  const inquiry = await receiveInquiry(ctx, {
    ...input,
    clientId,
    senderName,
    senderEmail,
    language,
    source: 'portal',
  });
  return { ...inquiry, replies: [] };
}
