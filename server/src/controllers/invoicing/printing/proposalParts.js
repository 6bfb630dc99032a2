import { LIMITS } from '#domain/limits.js';
import { packagesOf } from '#domain/proposals.js';
import { filesOf, signatureOf } from '../documents/proposalParts.js';

const PRINTABLE = ['image/jpeg', 'image/png'];

// Photos are embedded as they are, so only as many as an email can carry. The other files are named.
async function printedFiles(ctx, proposal, t) {
  const items = [];
  let room = LIMITS.printedPhotoBytes;
  for (const file of await filesOf(ctx, proposal)) {
    const isPrinted = PRINTABLE.includes(file.contentType) && file.size <= room;
    if (isPrinted) room -= file.size;
    items.push({ name: file.name, bytes: isPrinted ? await ctx.providers.files.read(file).catch(() => null) : null });
  }
  return items.length ? { items, photosLabel: t('proposals:photos'), othersLabel: t('proposals:filesOnline') } : null;
}

// Who accepted and when: { strokes, label, name, time }. An answer that staff only took down bears no signature.
export function signingOf(ctx, { status, signature, answeredBy, answeredAt, answeredVia }, { t, locale }) {
  if (status !== 'accepted' || !answeredAt || (!signature && answeredVia === 'staff')) return null;
  const format = { dateStyle: 'medium', timeStyle: 'long', timeZone: ctx.workspace.timeZone };
  return {
    strokes: signature,
    label: t(signature ? 'proposals:signedBy' : 'proposals:acceptedOnlineBy'),
    name: answeredBy,
    time: new Date(answeredAt).toLocaleString(locale, format),
  };
}

export function packageSection(document, lines, { t, money }) {
  const offered = document.status === 'accepted' ? [] : packagesOf({ ...document, lines });
  return [t('proposals:packageTotals'), offered.map(({ name, total }) => `${name}: ${money(total)}`).join('\n')];
}

export const printedProposalParts = async (ctx, proposal, formats) => ({
  files: await printedFiles(ctx, proposal, formats.t),
  signing: signingOf(ctx, { ...proposal, signature: await signatureOf(ctx, proposal) }, formats),
});
