import { epcPng } from '#server/formats/payCodes.js';
import { renderMail } from '#server/pages/mail.js';
import { readLogo } from '#server/pdf/index.js';

const LOGO_CID = 'logo@firm';

// The logo travels inside the mail, so it shows with no public address and tells nobody that the mail was opened.
async function logoFile(ctx) {
  const logo = await readLogo(ctx, ctx.workspace?.logoUrl);
  const upload = logo && (await ctx.db.get('uploads', logo.id));
  return upload && { content: logo.bytes, contentType: upload.contentType, cid: LOGO_CID, filename: false };
}

// Answers { html, inlineFiles }, in the firm's look as it is today.
export async function htmlPartOf(ctx, { senderName, language = 'en', subject, body, card }) {
  const logo = await logoFile(ctx);
  const firm = { name: senderName, brandColor: ctx.workspace?.brandColor, logoCid: logo?.cid };
  const epc = card?.payCode?.epc;
  const code = epc && { content: epcPng(epc), contentType: 'image/png', cid: 'code@payment', filename: false };
  const payCode = code && { ...card.payCode, cid: code.cid };
  const html = renderMail({ language, subject, body, card, payCode, firm, publicUrl: ctx.config.publicUrl });
  return { html, inlineFiles: [logo, code].filter(Boolean) };
}
