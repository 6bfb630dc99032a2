import { sql } from 'kysely';
import { addSeconds } from '#domain/dates.js';
import { isExpired } from '#domain/documents.js';
import { medianOf } from '#domain/median.js';
import { countOf, filtered, matching } from '#server/db/queries.js';
import { alphabetical, descending, tablePage } from '#server/db/sorting.js';
import { mailsAbout } from '../../notifications/index.js';
import { lookalikesOf } from '../clients/lookalikes.js';
import { nameOfUser } from '../colleagues.js';

const SUMMARY_DAYS = 90;
const MOST_TIMED_REPLIES = 200;

export const withoutSpam = (query) => query.where((eb) => eb('outcome', 'is', null).or('outcome', '<>', 'spam'));

const secondsToReply = ({ createdAt, firstReplyAt }) =>
  firstReplyAt && Math.round((Date.parse(firstReplyAt) - Date.parse(createdAt)) / 1000);

const present = (inquiry) => ({ ...inquiry, secondsToFirstReply: secondsToReply(inquiry) });

const inquiries = (ctx) =>
  ctx.db
    .selectFrom('inquiries')
    .leftJoin('clients', 'clients.id', 'inquiries.clientId')
    .selectAll('inquiries')
    .select('clients.name as clientName');

const SENDER = sql`coalesce(clients.name, nullif("senderCompany", ''), nullif("senderName", ''), "senderEmail")`;

export const INQUIRY_TABLE = {
  ids: ['inquiries.id'],
  indexed: { createdAt: descending('inquiries.createdAt', 'inquiries.id') },
  sorted: { subject: alphabetical('subject'), from: alphabetical(SENDER) },
};

// Spam shows only when it is asked for.
export async function listInquiries(ctx, { q, status, outcome, source, clientId, assigneeId, ...paging }) {
  const query = filtered(inquiries(ctx), { status, outcome, source, clientId, assigneeId });
  const found = await tablePage(
    ctx,
    matching(outcome ? query : withoutSpam(query), q, 'inquiries.searchText'),
    paging,
    INQUIRY_TABLE,
  );
  return { ...found, items: found.items.map(present) };
}

export const repliesTo = (ctx, inquiryIds) =>
  ctx.db
    .selectFrom('inquiryReplies')
    .leftJoin('users', 'users.id', 'inquiryReplies.byUserId')
    .selectAll('inquiryReplies')
    .select('users.displayName as userName')
    .where('inquiryId', 'in', inquiryIds)
    .orderBy('inquiryReplies.id')
    .execute();

const senderOf = ({ senderName, senderCompany, senderEmail, senderPhone }) => ({
  name: senderName,
  company: senderCompany,
  email: senderEmail,
  phone: senderPhone,
});

// The latest revision of the proposal that was made from it, unless that has been deleted or is now another client's.
export async function proposalOf(ctx, { proposalId, clientId }) {
  const proposal = proposalId && (await ctx.db.get('documents', proposalId));
  if (!proposal || proposal.partyId !== clientId) return null;
  if (proposal.supersededById) return proposalOf(ctx, { proposalId: proposal.supersededById, clientId });
  return { ...proposal, expired: isExpired(proposal, ctx.today) };
}

export async function showInquiry(ctx, { id }) {
  const inquiry = await ctx.db.find('inquiries', id);
  const client = inquiry.clientId && (await ctx.db.find('clients', inquiry.clientId));
  return present({
    ...inquiry,
    clientName: client?.name ?? null,
    replyTo: inquiry.senderEmail || (client?.email ?? ''),
    assigneeName: await nameOfUser(ctx, inquiry.assigneeId),
    proposal: ctx.can('proposals') ? await proposalOf(ctx, inquiry) : undefined,
    replies: await repliesTo(ctx, [id]),
    troubledEmails: (await mailsAbout(ctx, id)).filter(({ problem }) => problem),
    matches: client ? [] : await lookalikesOf(ctx, senderOf(inquiry)),
  });
}

// How many wait, and the median time to a first reply of late.
export async function summarizeInquiries(ctx) {
  const answered = await ctx.db
    .selectFrom('inquiries')
    .select(['createdAt', 'firstReplyAt'])
    .where('createdAt', '>=', addSeconds(ctx.now, -SUMMARY_DAYS * 86_400))
    .where('firstReplyAt', 'is not', null)
    .orderBy('createdAt', 'desc')
    .limit(MOST_TIMED_REPLIES)
    .execute();
  return {
    newCount: await countOf(ctx.db.selectFrom('inquiries').where('status', '=', 'new')),
    usualSecondsToFirstReply: medianOf(answered.map(secondsToReply)),
  };
}
