import { isSameSecret, keyFor, sign } from '#server/config/secret.js';
import { conflict } from '#server/errors.js';
import { findDocument } from '../documents/find.js';
import { recordEvent } from '../documents/history.js';
import { isShownToClient } from './clientShapes.js';

// 22 characters of base64 are 132 bits, and keep the PDF's QR code coarse enough to scan.
const SIGNATURE_LENGTH = 22;

// The document's id and a signature. Nothing is stored, so a link can be made without a write.
function tokenOf(config, { id, shareVersion }) {
  const signature = sign(keyFor(config.secret, 'shared links'), `${id} ${shareVersion}`);
  return `${id}${signature.slice(0, SIGNATURE_LENGTH)}`;
}

const hasLink = (document) => isShownToClient(document) && !document.shareRevoked;

// `document` is a whole row. A draft, a purchase and a document whose link was revoked have no link.
export const shareUrlOf = (ctx, document) =>
  hasLink(document) ? `${ctx.config.publicUrl}/p/d/${tokenOf(ctx.config, document)}` : null;

// The link for a PDF or an email. One that opens only on the server's own computer is of no use to a client.
export const publishedUrlOf = (ctx, document) => (ctx.config.hasPublicUrl ? shareUrlOf(ctx, document) : null);

export async function locateSharedDocument(db, { token }, config) {
  const document = await db
    .selectFrom('documents')
    .select(['id', 'workspaceId', 'type', 'status', 'sentAt', 'imported', 'shareVersion', 'shareRevoked'])
    .where('id', '=', token.slice(0, -SIGNATURE_LENGTH))
    .executeTakeFirst();
  const isValid = document && hasLink(document) && isSameSecret(token, tokenOf(config, document));
  return isValid ? { workspaceId: document.workspaceId, documentId: document.id } : null;
}

async function findShareable(ctx, id) {
  const document = await findDocument(ctx, id);
  if (!isShownToClient(document)) throw conflict('sharing:notShareable', { number: document.number });
  return document;
}

export async function shareDocument(ctx, { id }) {
  const before = await findShareable(ctx, id);
  const document = before.shareRevoked ? await ctx.db.update('documents', before, { shareRevoked: false }) : before;
  ctx.audit('share', 'document', document);
  if (!ctx.config.hasPublicUrl) ctx.warn('mail:localLink');
  return { url: shareUrlOf(ctx, document) };
}

export async function revokeShareLink(ctx, { id }) {
  const before = await findShareable(ctx, id);
  if (before.shareRevoked) return;
  await ctx.db.update('documents', before, { shareRevoked: true, shareVersion: before.shareVersion + 1 });
  await recordEvent(ctx, before, 'linkRevoked');
  ctx.audit('revokeLink', 'document', before);
}
