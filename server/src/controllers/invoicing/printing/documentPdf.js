import { localeOf, serviceFromOf } from '#domain/countries/presets.js';
import { todayIn } from '#domain/dates.js';
import { isInvoice, isUnpaid, returnsInvoice, sideOf, toldStatusOf } from '#domain/documents.js';
import { duePartOf, instalmentRows } from '#domain/instalments.js';
import { nameOf } from '#domain/numbering.js';
import { bankNamedOn, howToPay, serviceFact, titleOf, wordingOf } from '#domain/letterhead.js';
import { tablePdf } from '#server/pdf/index.js';
import { findDocument, replacedNumberOf } from '../documents/find.js';
import { linesOf } from '../../books/index.js';
import { instalmentsOf } from '../documents/instalments.js';
import { partiesOf } from '../documents/parties.js';
import { publishedUrlOf } from '../sharing/links.js';
import { facturXOf } from './facturX.js';
import { payCodeOf } from './payCode.js';
import { packageSection, printedProposalParts } from './proposalParts.js';
import { baseTaxRows, lineTable, totalRows } from './figures.js';
import { formatsIn } from '../formatsIn.js';

const BADGE_TONES = { draft: 'plain', void: 'bad', declined: 'bad', paid: 'good', accepted: 'good' };
const PARTY_LABELS = { salesInvoice: 'billTo', proposal: 'preparedFor', salesReturn: 'to' };

export async function factsOf(ctx, document, { t, date, percent }) {
  const numberOf = async (id) => id && (await ctx.db.get('documents', id)).number;
  const source = document.sourceDocId && (await ctx.db.get('documents', document.sourceDocId));
  const isProposal = document.type === 'proposal';
  const acceptedOn = document.status === 'accepted' && document.answeredAt;
  const { party, customFacts = [] } = sideOf(document) === 'sales' ? await partiesOf(ctx, document) : {};
  const facts = {
    issueDate: date(document.issueDate),
    dueDate: isInvoice(document) && [
      t(document.hasInstalments ? 'terms:instalment.due' : 'pdf:dueDate'),
      date(document.dueDate),
    ],
    validUntil: isProposal && date(document.dueDate),
    service: serviceFact({ ...document, serviceFrom: serviceFromOf(document, ctx.workspace) }, { t, date }),
    orderReference: document.orderReference,
    buyerReference: party?.buyerReference,
    forInvoice: returnsInvoice(document) && source.number,
    supplierNumber: (returnsInvoice(document) ? source : document).supplierNumber,
    replaces: await replacedNumberOf(ctx, document),
    [document.isDeposit ? 'depositOn' : 'forProposal']: await numberOf(document.proposalId),
    deposit: isProposal && document.depositPercent && percent(document.depositPercent),
    accepted:
      acceptedOn && [date(todayIn(ctx.workspace.timeZone, acceptedOn)), document.answeredBy].filter(Boolean).join(', '),
  };
  const labelled = ([name, value]) => (Array.isArray(value) ? value : [t(`pdf:${name}`), value]);
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(labelled)
    .concat(customFacts);
}

const asLines = (rows, language) => rows.map((row) => row.join(language === 'fr' ? '\u00a0: ' : ': ')).join('\n');

function linkOf(ctx, document, t) {
  const url = document.status !== 'void' && publishedUrlOf(ctx, document);
  const isOpenProposal = document.type === 'proposal' && document.status === 'sent';
  return url && { url, label: t(isOpenProposal ? 'pdf:acceptOnline' : 'pdf:viewOnline'), hint: t('pdf:scanHint') };
}

// A debt that was given up or credited must not become the client's proof of having paid it.
function badgeOf(document, t) {
  const status = toldStatusOf(document);
  return BADGE_TONES[status] && { text: t(`terms:status.${status}`), tone: BADGE_TONES[status] };
}

// Answers { body, type, fileName } for a whole row of `documents`. Call it outside a transaction.
export async function documentPdf(ctx, document) {
  const [{ language, firm, party }, lines] = [await partiesOf(ctx, document), await linesOf(ctx, document.id)];
  const formats = formatsIn(ctx, language, {
    locale: localeOf({ language, firm, party }),
    currency: document.currency,
  });
  const { t } = formats;
  const { type, status, number } = document;
  const asksForPayment = type === 'salesInvoice' && (status === 'draft' || isUnpaid(document));
  const instalments = await instalmentsOf(ctx, document);
  const duePart = duePartOf({ ...document, instalments }, ctx.today);
  const plan = instalmentRows(instalments, formats);
  return tablePdf(ctx, {
    language,
    firm,
    party,
    title: titleOf(document, firm, t),
    subtitle: number,
    fileName: `${nameOf(document, t)}.pdf`,
    firmLabel: sideOf(document) === 'purchases' ? t('pdf:buyer') : undefined,
    partyLabel: t(`pdf:${PARTY_LABELS[type] ?? 'supplier'}`),
    badge: badgeOf(document, t),
    watermark: ['draft', 'void'].includes(status) && t(`terms:status.${status}`),
    facts: await factsOf(ctx, document, formats),
    place: document.deliveryAddress && [t('letterhead:deliveryAddress'), document.deliveryAddress],
    bank: bankNamedOn(document, firm, ctx.workspace),
    introduction: document.introduction,
    ...lineTable(document, lines, formats),
    totals: totalRows({ ...document, duePart }, lines, formats),
    link: linkOf(ctx, document, t),
    payCode: payCodeOf(ctx, document, duePart?.amount ?? document.balance, formats),
    facturX: await facturXOf(ctx, document),
    ...(type === 'proposal' && (await printedProposalParts(ctx, document, formats))),
    sections: [
      type === 'proposal' ? packageSection(document, lines, formats) : [],
      ['', asLines(baseTaxRows(ctx, document, lines, formats), language)],
      ['', wordingOf(document, lines, firm)],
      [t('terms:instalment.title'), asksForPayment && asLines(plan, language)],
      // Today's, as on the shared page, in case the firm has changed banks since.
      [t('pdf:paymentInstructions'), asksForPayment && howToPay(ctx.workspace)],
      [t('pdf:notes'), document.notes],
      [t('pdf:terms'), document.terms],
    ],
  });
}

export const showDocumentPdf = async (ctx, { id }) => ({
  ...(await documentPdf(ctx, await findDocument(ctx, id))),
  inline: true,
});
