import { AREA_OF_SIDE, isUnpaid, sideOf } from '#domain/documents.js';
import { filtered } from '#server/db/queries.js';
import { conflict } from '#server/errors.js';
import { presentDocument, recordEvent, findIssuedInvoice } from '../../invoicing/index.js';
import { appliedCredit, creditsOf, freeCreditOf, postEntry, postingDate, reclaimCredit } from '../../books/index.js';
import { namedPayments, withRefunds } from '../records/read.js';

const LATEST = 20;

// Unless one is named: the party's own currency if they hold credit in it, or else any in which they do.
export async function creditAccountOf(ctx, { id: partyId, side = 'sales', currency }) {
  const own = (await ctx.db.find('clients', partyId)).currency ?? ctx.workspace.currency;
  const credits = await creditsOf(ctx, { partyId, side });
  const usual = credits.find((it) => it.currency === own) ?? credits[0];
  return { account: { partyId, side, currency: currency ?? usual?.currency ?? own }, credits };
}

// A party's credit in one currency, the online payments that it could go back through, and its latest refunds.
export async function showCredit(ctx, input) {
  const { account, credits } = await creditAccountOf(ctx, input);
  const { partyId, side, currency } = account;
  const credit = await freeCreditOf(ctx, account);
  ctx.demand(AREA_OF_SIDE[side]);
  const latest = (query, table) =>
    query.orderBy(`${table}.date`, 'desc').orderBy(`${table}.id`, 'desc').limit(LATEST).execute();
  const online = filtered(namedPayments(ctx), {
    'payments.partyId': partyId,
    side,
    'payments.currency': currency,
  }).where('providerRef', 'is not', null);
  const payments = credit > 0 ? await withRefunds(ctx, await latest(online, 'payments')) : [];
  const ofCredit = filtered(ctx.db.selectFrom('refunds').selectAll(), { partyId, side, kind: 'creditRefund' });
  const refunds = await latest(ofCredit, 'refunds');
  return { currency, credit, credits, payments: payments.filter(({ refundable }) => refundable > 0), refunds };
}

async function moveCredit(ctx, before, kind, credited) {
  const date = postingDate(ctx, 'credit');
  await postEntry(ctx, { kind, date, document: before, credited, credit: -credited });
  if (credited < 0) await reclaimCredit(ctx, before.id, { date });
  const document = await ctx.db.find('documents', before.id);
  await recordEvent(ctx, document, kind, { amount: Math.abs(credited) });
  ctx.audit('edit', 'document', document, { before });
  return presentDocument(ctx, document);
}

export async function applyCredit(ctx, { id, amount }) {
  const invoice = await findIssuedInvoice(ctx, id);
  if (invoice.balance === 0) throw conflict('documents:nothingDue', { number: invoice.number });
  const credit = await freeCreditOf(ctx, { ...invoice, side: sideOf(invoice) });
  if (credit === 0) throw conflict('payments:noCredit');
  if (amount > credit)
    throw conflict('payments:notEnoughCredit', { credit: ctx.money(credit, invoice.currency) }, 'amount');
  return moveCredit(ctx, invoice, 'creditApplied', amount ?? Math.min(credit, invoice.balance));
}

// For an invoice that is being sent, which goes out all the same if the credit has gone meanwhile.
export async function applyAnyCredit(ctx, document) {
  const credit = isUnpaid(document) && (await freeCreditOf(ctx, { ...document, side: sideOf(document) }));
  if (credit) await applyCredit(ctx, { id: document.id });
}

export async function withdrawCredit(ctx, { id }) {
  const invoice = await findIssuedInvoice(ctx, id);
  const [applied] = await appliedCredit(ctx, { documentId: id });
  if (!applied) throw conflict('payments:noCreditApplied', { number: invoice.number });
  return moveCredit(ctx, invoice, 'creditWithdrawn', -applied.amount);
}
