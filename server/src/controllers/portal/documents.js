import { sql } from 'kysely';
import { ISSUED_STATUSES, typesBookedOn } from '#domain/documents.js';
import { filtered, matching, page } from '#server/db/queries.js';
import { notFound } from '#server/pipeline/errors.js';
import * as accounting from '../accounting/index.js';
import { clientViewOf, followersOf } from './clientView.js';
import { payOnline } from './pay.js';

// Every portal call for one document starts here. Another client's record, a draft or a purchase does not exist.
async function ownDocument(ctx, id) {
  const document = await ctx.db.find('documents', id);
  if (document.partyId !== ctx.user.clientId || !accounting.isShownToClient(document)) throw notFound();
  return document;
}

async function listOwn(ctx, types, { q, status, unpaid, writtenOff, ...paging }) {
  const own = filtered(ctx.db.selectFrom('documents'), { partyId: ctx.user.clientId, status, unpaid })
    .select(accounting.SUMMARY_COLUMNS)
    // Not a plain equality, which would tempt SQLite to read the whole firm's documents by the index of types.
    .where(sql`type || ''`, 'in', types)
    .where('status', 'in', ISSUED_STATUSES);
  const found = await page(matching(accounting.byWriteOff(own, writtenOff), q), paging, ['issueDate', 'id'], 'desc');
  found.items.forEach((document) => accounting.withDerived(ctx, document));
  return { ...found, items: await accounting.withPendingAmounts(ctx, found.items) };
}

export const listOwnInvoices = (ctx, { withCreditNotes, ...input }) =>
  listOwn(ctx, withCreditNotes ? typesBookedOn('sales') : ['salesInvoice'], input);
export const listOwnProposals = (ctx, input) => listOwn(ctx, ['proposal'], input);

async function viewOf(ctx, document) {
  const followers = (await followersOf(ctx, document)).map((it) => accounting.withDerived(ctx, it));
  return { ...(await clientViewOf(ctx, document)), followers };
}

export async function showOwnDocument(ctx, { id }) {
  const document = await ownDocument(ctx, id);
  await accounting.markViewed(ctx, document);
  return viewOf(ctx, document);
}

export const showOwnPdf = async (ctx, { id }) => accounting.documentPdf(ctx, await ownDocument(ctx, id));

export async function acceptOwnProposal(ctx, { id, ...answer }) {
  const { proposal } = await accounting.accept(ctx, await ownDocument(ctx, id), answer);
  return viewOf(ctx, proposal);
}

export async function declineOwnProposal(ctx, { id, ...answer }) {
  return viewOf(ctx, await accounting.decline(ctx, await ownDocument(ctx, id), answer));
}

export const payOwnInvoice = async (ctx, { id, ...choice }) => payOnline(ctx, await ownDocument(ctx, id), choice);
