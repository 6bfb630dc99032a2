import { detailsOf, footerOf } from '#domain/letterhead.js';
import { LIMITS } from '#domain/limits.js';
import { translator } from '../config/translate.js';
import { checkLogo, print } from './printers.js';

export { demandPrintable } from './printers.js';

// A logo that has gone missing must not stop an invoice.
export async function readLogo(ctx, logoUrl) {
  const id = logoUrl?.split('/').at(-1);
  const bytes = id && (await ctx.providers.files.read({ workspaceId: ctx.workspace.id, id }).catch(() => null));
  return bytes && bytes.length <= LIMITS.logoBytes ? { id, bytes } : null;
}

export async function isUsableLogo(ctx, logoUrl) {
  const logo = await readLogo(ctx, logoUrl);
  return Boolean(logo) && checkLogo(ctx, logo);
}

// What a window envelope shows.
const envelopeOf = (firm, party) => ({
  sender: [firm.name, firm.postal]
    .filter(Boolean)
    .join('\n')
    .replace(/[\r\n]+/g, ' · '),
  recipient: [party.name, party.lines[0], party.postal].filter(Boolean).join('\n'),
  details: party.lines.slice(1).filter((line) => line !== party.postal),
});

// A printout on the firm's letterhead. Answers { body, type, fileName }, which a RAW endpoint or a mail can take.
// Give everything as text, already formatted in `language`. Only `title` is required. Call it outside a transaction.
//   title, subtitle     "Statement", and a number or a period
//   firm                the workspace as it stands, unless given
//   party, partyLabel   a client, and the heading above it
//   bank                { iban, bic } for the footer, if not those of `firm`
//   place               [label, address] under the addresses
//   facts               [[label, value]], beside the addresses
//   columns             [{ label; align: 'right', grow: true }]. The growing column, or else the first, wraps its text
//   rows                [[cell]]. A cell is text, or { text; note, style: 'strong' or 'muted' }. A row of one cell
//                       with the style 'heading' stays with the row below it
//   totals              [[label, value; 'strong']]. The last is highlighted
//   introduction, sections   text above the table, and [[heading, text]] below it
//   badge, watermark, link   { text, tone: 'good', 'bad' or 'plain' }; a word; { url, label, hint } as a QR code
//   payCode             what a banking app scans: { epc or swiss, label, hint }
//   files, signing      a proposal's photos and signature: see photos.js and signing.js
//   facturX             { xml, issuedAt }, which makes the file PDF/A-3 with that XML inside
export async function tablePdf(ctx, printout) {
  const { firm = ctx.workspace, party, partyLabel, language = ctx.language, fileName, bank, ...rest } = printout;
  const t = translator(language);
  const heading = [rest.title, rest.subtitle].filter(Boolean).join(' ');
  const legalName = firm.legalName || firm.name;
  const details = detailsOf({ firm, party }, { t, language });
  const addresses = [
    { label: rest.firmLabel ?? t('pdf:from'), name: legalName, lines: details.firm, postal: details.postal.firm },
  ];
  if (party) {
    const name = party.company || party.name;
    addresses.push({
      label: partyLabel ?? t('pdf:to'),
      name,
      lines: [party.name !== name && party.name, ...details.party],
      postal: details.postal.party,
    });
  }
  const content = {
    ...rest,
    language,
    heading,
    addresses,
    firmName: firm.name,
    paperSize: firm.paperSize,
    brandColor: firm.brandColor,
    layout: firm.pdfLayout,
    envelope: party && envelopeOf(...addresses),
    smallPrint: footerOf(firm, t, bank),
    footer: `${heading} · ${legalName}`,
    pageLabel: t('pdf:page', { skipInterpolation: true }),
  };
  const bytes = await print(ctx, content, await readLogo(ctx, firm.logoUrl));
  const body = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    body,
    type: 'application/pdf',
    fileName: (fileName ?? `${heading}.pdf`).replace(/[\p{Cc}/\\:*?"<>|]/gu, '-'),
  };
}
