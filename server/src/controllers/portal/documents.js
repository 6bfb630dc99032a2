import { sql } from 'kysely';
import { ISSUED_STATUSES, typesBookedOn } from '#domain/documents.js';
import { filtered, matching } from '#server/db/queries.js';
import { tablePage } from '#server/db/sorting.js';
import { notFound } from '#server/errors.js';
import { clientsEInvoice } from '../eInvoices/index.js';
import * as invoicing from '../invoicing/index.js';
import * as payments from '../payments/index.js';
import * as proposals from '../proposals/index.js';
import { clientViewOf, followersOf } from './clientView.js';
import { proposalFile } from './files.js';
import { payOnline } from './pay.js';

// Every portal call for one document starts here. Another client's record, a draft or a purchase does not exist.
async function ownDocument(ctx, id) {
  const document = await ctx.db.find('documents', id);
  if (document.partyId !== ctx.user.clientId || !invoicing.isShownToClient(document)) throw notFound();
  return document;
}

async function listOwn(ctx, types, { q, status, unpaid, writtenOff, ...paging }) {
  const own = filtered(ctx.db.selectFrom('documents'), { partyId: ctx.user.clientId, status, unpaid })
    .select(invoicing.SUMMARY_COLUMNS)
    // Not a plain equality, which would tempt SQLite to read the whole firm's documents by the index of types.
    .where(sql`type || ''`, 'in', types)
    .where('status', 'in', ISSUED_STATUSES);
  const matches = matching(invoicing.byWriteOff(own, writtenOff), q);
  const found = await tablePage(ctx, matches, paging, invoicing.DOCUMENT_TABLE);
  found.items.forEach((document) => invoicing.withDerived(ctx, document));
  return { ...found, items: await payments.withPendingAmounts(ctx, await invoicing.withDueParts(ctx, found.items)) };
}

export const listOwnInvoices = (ctx, { withCreditNotes, ...input }) =>
  listOwn(ctx, withCreditNotes ? typesBookedOn('sales') : ['salesInvoice'], input);
export const listOwnProposals = (ctx, input) => listOwn(ctx, ['proposal'], input);

async function viewOf(ctx, document) {
  const followers = (await followersOf(ctx, document)).map((it) => invoicing.withDerived(ctx, it));
  return { ...(await clientViewOf(ctx, document)), followers };
}

export async function showOwnDocument(ctx, { id }) {
  const document = await ownDocument(ctx, id);
  await invoicing.markViewed(ctx, document);
  return viewOf(ctx, document);
}

export const showOwnPdf = async (ctx, { id }) => invoicing.documentPdf(ctx, await ownDocument(ctx, id));

export const showOwnFile = async (ctx, { id, fileId }) => proposalFile(ctx, await ownDocument(ctx, id), fileId);

export const showOwnEInvoice = async (ctx, { id }) => clientsEInvoice(ctx, await ownDocument(ctx, id));

export async function acceptOwnProposal(ctx, { id, ...answer }) {
  const { proposal } = await proposals.accept(ctx, await ownDocument(ctx, id), answer);
  return viewOf(ctx, proposal);
}

export async function declineOwnProposal(ctx, { id, ...answer }) {
  return viewOf(ctx, await proposals.decline(ctx, await ownDocument(ctx, id), answer));
}

export const payOwnInvoice = async (ctx, { id, ...choice }) => payOnline(ctx, await ownDocument(ctx, id), choice);
