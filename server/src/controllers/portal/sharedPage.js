import { amountDue, duePartOf } from '#domain/instalments.js';
import { localeOf } from '#domain/countries/presets.js';
import { amountToText } from '#domain/money.js';
import { whyClosed, withChoice } from '#domain/proposals.js';
import { documentPage } from '#server/pages/document/documentPage.js';
import { PRIVATE_HEADERS } from '#server/pages/frame.js';
import { notFound } from '#server/errors.js';
import { clientsEInvoice } from '../eInvoices/index.js';
import * as invoicing from '../invoicing/index.js';
import * as payments from '../payments/index.js';
import { uploadIdOf } from '../workspace/index.js';
import { clientViewOf, followersOf } from './clientView.js';
import { proposalFile } from './files.js';

// From here on the call speaks the client's language, in its refusals too.
export async function sharedDocumentOf(ctx) {
  const document = await ctx.db.find('documents', ctx.visit.documentId);
  const { language } = await invoicing.partiesOf(ctx, document);
  ctx.language = ctx.request.language = language;
  return document;
}

export const sharedPathOf = (ctx, document) => new URL(invoicing.shareUrlOf(ctx, document)).pathname;

// A proposal's link also opens its revision and its deposits, but not the final invoice.
async function onwardLinksOf(ctx, document) {
  const followers = (await followersOf(ctx, document)).filter((it) => it.type === 'proposal' || it.isDeposit);
  return followers
    .filter((it) => invoicing.shareUrlOf(ctx, it))
    .map((it) => ({
      type: it.type,
      status: it.status,
      number: it.number,
      balance: it.balance,
      url: sharedPathOf(ctx, it),
    }));
}

export async function renderSharedPage(ctx, row, { form = {}, ...extras } = {}) {
  const closedBecause = row.type === 'proposal' && whyClosed(row, ctx.today);
  const canChoose = closedBecause === null;
  const saved = await clientViewOf(ctx, row);
  const document = canChoose && form.intent === 'accept' ? withChoice(saved, form.lineIds ?? []) : saved;
  const formats = invoicing.formatsIn(ctx, ctx.language, { locale: localeOf(saved.parties), currency: row.currency });
  const asked = Math.min(document.payable, amountDue(document, ctx.today));
  return documentPage({
    ...{ document, formats, form, closedBecause, canChoose, ...extras },
    today: ctx.today,
    path: sharedPathOf(ctx, row),
    facts: await invoicing.factsOf(ctx, row, formats),
    totals: invoicing.totalRows({ ...document, duePart: duePartOf(document, ctx.today) }, document.lines, formats),
    baseTax: invoicing.baseTaxRows(ctx, row, document.lines, formats),
    payCode: invoicing.payCodeOf(ctx, row, asked, formats),
    signing: invoicing.signingOf(ctx, { ...row, signature: saved.signature }, formats),
    links: await onwardLinksOf(ctx, row),
    amountText: amountToText(asked, row.currency, ctx.language),
  });
}

async function resultOfCheckout(ctx, document, id) {
  const checkout = id && (await ctx.db.get('checkouts', id));
  return checkout?.documentId === document.id && payments.checkoutResultOf(checkout);
}

// `checkout` is the one that the visitor has just come back from.
export async function showSharedPage(ctx, { accepted, preview, checkout }) {
  const document = await sharedDocumentOf(ctx);
  if (!preview) await invoicing.markViewed(ctx, document);
  return renderSharedPage(ctx, document, {
    checkoutResult: await resultOfCheckout(ctx, document, checkout),
    greeting: accepted && document.isDeposit && ctx.t('sharing:thanksPayDeposit'),
  });
}

export async function showSharedPdf(ctx) {
  const pdf = await invoicing.documentPdf(ctx, await sharedDocumentOf(ctx));
  return { ...pdf, headers: PRIVATE_HEADERS };
}

export const showSharedEInvoice = async (ctx) => ({
  ...(await clientsEInvoice(ctx, await sharedDocumentOf(ctx))),
  headers: PRIVATE_HEADERS,
});

const CACHED = { ...PRIVATE_HEADERS, 'Cache-Control': 'private, max-age=86400' };

export const showSharedFile = async (ctx, { fileId }) => proposalFile(ctx, await sharedDocumentOf(ctx), fileId, CACHED);

export async function showSharedLogo(ctx) {
  const { logoUrl } = (await invoicing.partiesOf(ctx, await sharedDocumentOf(ctx))).firm;
  const upload = logoUrl && (await ctx.db.get('uploads', uploadIdOf(logoUrl)));
  if (!upload?.contentType.startsWith('image/')) throw notFound();
  return { body: ctx.providers.files.stream(upload), type: upload.contentType, headers: CACHED };
}
